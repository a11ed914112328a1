// The order of a visit's journal, and what follows from its latest entries.
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';

import type { JournalEntry, Visit } from './records';

/** An entry with its parsed `at`. Parsing in each comparison would dominate launch and search. */
interface TimedEntry {
  entry: JournalEntry;
  time: number;
}

function buildTimedEntry(entry: JournalEntry): TimedEntry {
  return { entry, time: Date.parse(entry.at) };
}

function compareNewestFirst(first: TimedEntry, second: TimedEntry): number {
  return (
    second.time - first.time ||
    Date.parse(second.entry.updatedAt) - Date.parse(first.entry.updatedAt)
  );
}

export function sortJournal(journal: readonly JournalEntry[]): JournalEntry[] {
  return journal
    .map(buildTimedEntry)
    .sort(compareNewestFirst)
    .map(({ entry }) => entry);
}

function findLatestEntry(journal: readonly JournalEntry[]): JournalEntry | null {
  let latest: TimedEntry | null = null;
  for (const entry of journal) {
    const candidate = buildTimedEntry(entry);
    if (!latest || compareNewestFirst(candidate, latest) < 0) {
      latest = candidate;
    }
  }
  return latest?.entry ?? null;
}

/** The latest conversation, if it has a plan or a next-visit date. "Not at home" leaves it open. */
export function findOpenPlan(journal: readonly JournalEntry[]): JournalEntry | null {
  const latest = findLatestEntry(journal.filter((entry) => entry.outcome === 'conversation'));
  return latest && (latest.followUpPlan || latest.nextVisitAt) ? latest : null;
}

/** The entry whose plan was open at the timestamp `at`. */
export function findPreviousPlan(
  journal: readonly JournalEntry[],
  at: string,
): JournalEntry | null {
  const entry = findOpenPlan(journal.filter((other) => Date.parse(other.at) <= Date.parse(at)));
  return entry?.followUpPlan ? entry : null;
}

/** First contact counts as `createdAt` if that is on the same local day, else as local midnight. */
function getFirstContactTime(visit: Visit): number {
  const localMidnight = parseISO(visit.firstContactAt);
  const createdAt = new Date(visit.createdAt);
  return (isSameDay(createdAt, localMidnight) ? createdAt : localMidnight).getTime();
}

/** The later of first contact and the latest entry, in epoch milliseconds. */
export function getLastVisitTime(visit: Visit, journal: readonly JournalEntry[]): number {
  const latest = findLatestEntry(journal);
  return Math.max(getFirstContactTime(visit), latest ? Date.parse(latest.at) : -Infinity);
}
