// Publications are free text. Titles that differ only in case, accents or spacing are the same one.
import { groupBy } from './collections';
import { sortJournal } from './journal';
import type { JournalEntry } from './records';
import { normalizeText, parseSearchTerms } from './search';

export interface Publication {
  /** The form in which titles are compared. */
  key: string;
  title: string;
}

interface PlacedPublication extends Publication {
  /** The timestamp of the latest entry that placed it. */
  placedAt: string;
}

const MAX_SUGGESTION_COUNT = 8;

function normalizeSpacing(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

function getPublicationKey(title: string): string {
  return normalizeSpacing(normalizeText(title));
}

/** Appends `text` with its spacing cleaned, unless it is blank or already in `titles`. */
export function addPublication(titles: string[], text: string): string[] {
  const key = getPublicationKey(text);
  if (key === '' || titles.some((title) => getPublicationKey(title) === key)) {
    return titles;
  }
  return [...titles, normalizeSpacing(text)];
}

/** The distinct publications in `journal`, most recently placed first. */
export function getPlacedPublications(journal: readonly JournalEntry[]): PlacedPublication[] {
  const publicationsByKey = new Map<string, PlacedPublication>();
  for (const entry of sortJournal(journal)) {
    for (const title of entry.publications) {
      const key = getPublicationKey(title);
      if (!publicationsByKey.has(key)) {
        publicationsByKey.set(key, { key, title, placedAt: entry.at });
      }
    }
  }
  return [...publicationsByKey.values()];
}

function sortByCount<Item extends { count: number }>(items: Item[]): Item[] {
  return items.sort((first, second) => second.count - first.count);
}

/** The distinct publications in `journals`, most used first, each in its most used spelling. */
export function rankPublications(journals: (readonly JournalEntry[])[]): Publication[] {
  // Exact titles are counted first, so that only the distinct ones are normalized.
  const titles = journals.flat().flatMap((entry) => entry.publications);
  const spellings = [...groupBy(titles, (title) => title)].map(([title, occurrences]) => ({
    key: getPublicationKey(title),
    title,
    count: occurrences.length,
  }));
  const spellingsByKey = groupBy(sortByCount(spellings), (spelling) => spelling.key);
  const publications = [...spellingsByKey.values()].map((group) =>
    group.reduce((first, next) => ({ ...first, count: first.count + next.count })),
  );
  return sortByCount(publications);
}

/** The first few of `ranking` that contain every word of `query` and are not in `addedTitles`. */
export function suggestPublications(
  ranking: readonly Publication[],
  query: string,
  addedTitles: readonly string[],
): Publication[] {
  const terms = parseSearchTerms(query);
  const addedKeys = new Set(addedTitles.map(getPublicationKey));
  return ranking
    .filter(({ key }) => !addedKeys.has(key) && terms.every((term) => key.includes(term)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
