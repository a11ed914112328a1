// Search is a substring scan of normalized text, so it also works in scripts without spaces.
import { sortJournal } from './journal';
import { memoizeByIdentity } from './memoizeByIdentity';
import type { JournalEntry, Visit } from './records';
import type { VisitSummary } from './visitSummary';

// Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic.
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;

// Characters that Unicode decomposition does not reduce to what people type for them.
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  "'": '',
  '‘': '',
  '’': '',
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

// Spaces, punctuation, dashes and direction marks. Without the colon, so that "3:16" is one term.
const TERM_SEPARATORS = /[\s,.;!?"()、。\p{Pd}\p{Cf}]+/u;

/** Removes differences of case, accents, apostrophes and character width. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}

export function parseSearchTerms(query: string): string[] {
  return normalizeText(query).split(TERM_SEPARATORS).filter(Boolean);
}

function getEntryTexts(entry: JournalEntry): string[] {
  return [entry.topics, ...entry.publications, entry.followUpPlan];
}

const getVisitText = memoizeByIdentity((visit: Visit) => {
  const phone = visit.phone ?? '';
  const lines = [visit.name, visit.address, visit.notes, phone, phone.replace(/\D/g, '')];
  return normalizeText(lines.join('\n'));
});

const getJournalText = memoizeByIdentity((journal: readonly JournalEntry[]) =>
  normalizeText(journal.flatMap(getEntryTexts).join('\n')),
);

/** Whether each of `terms` occurs somewhere in the visit or its journal. */
export function matchesSearch({ visit, journal }: VisitSummary, terms: string[]): boolean {
  return terms.every(
    (term) => getVisitText(visit).includes(term) || getJournalText(journal).includes(term),
  );
}

const getSortedJournal = memoizeByIdentity(sortJournal);

const getEntryLines = memoizeByIdentity((entry: JournalEntry) => {
  const lines = getEntryTexts(entry).join('\n').split('\n').filter(Boolean);
  return lines.map((line) => ({ line, normalizedLine: normalizeText(line) }));
});

const LAST_ASCII_CHARACTER = '\x7f';
const WORDS_BEFORE_MATCH = 3;
const CHARACTERS_BEFORE_MATCH = 12;

/** Cuts the start of a long `line`, so that `term` is visible in a card's two lines of text. */
function trimBeforeTerm(line: string, term: string): string {
  const characters = [...line];
  let remainingOffset = normalizeText(line).indexOf(term);
  const matchIndex = characters.findIndex((character) => {
    remainingOffset -= character <= LAST_ASCII_CHARACTER ? 1 : normalizeText(character).length;
    return remainingOffset < 0;
  });
  const before = characters.slice(0, matchIndex);
  const context = before.includes(' ')
    ? before
        .join('')
        .split(' ')
        .slice(-WORDS_BEFORE_MATCH - 1)
        .join(' ')
    : before.slice(-CHARACTERS_BEFORE_MATCH).join('');
  const excerpt = context + characters.slice(matchIndex).join('');
  return excerpt === line ? line : `…${excerpt}`;
}

/**
 * The journal line that explains a match: the newest one with the most terms that the visit's own
 * fields lack. Null when those fields hold every term.
 */
export function findJournalMatch({ visit, journal }: VisitSummary, terms: string[]): string | null {
  const journalTerms = terms.filter((term) => !getVisitText(visit).includes(term));
  if (journalTerms.length === 0) {
    return null;
  }
  let best = { line: '', terms: [] as string[] };
  for (const entry of getSortedJournal(journal)) {
    for (const { line, normalizedLine } of getEntryLines(entry)) {
      const lineTerms = journalTerms.filter((term) => normalizedLine.includes(term));
      if (lineTerms.length > best.terms.length) {
        best = { line, terms: lineTerms };
      }
    }
    if (best.terms.length === journalTerms.length) {
      break;
    }
  }
  return best.terms[0] ? trimBeforeTerm(best.line, best.terms[0]) : null;
}
