// A visit joined with everything that its card, pin and detail screen show.
import { groupBy, hasSameItems } from './collections';
import { findOpenPlan, getLastVisitTime } from './journal';
import type { JournalEntry, Label, RecordSet, Reminder, Visit } from './records';

interface VisitRecords {
  visit: Visit;
  /** Unsorted; see `sortJournal`. */
  journal: readonly JournalEntry[];
  /** In the order of `visit.labelIds`. */
  labels: readonly Label[];
  /** The user's reminders that are not cancelled, earliest first. */
  reminders: readonly Reminder[];
  isFavourite: boolean;
}

export interface VisitSummary extends VisitRecords {
  /** Epoch milliseconds. Derived on the device, unlike `visit.lastVisitAt`, so it holds offline. */
  lastVisitTime: number;
  /** The entry whose plan shows as "Next time". */
  openPlan: JournalEntry | null;
}

export interface VisitList {
  /** Visits that are not deleted, most recently visited first. */
  summaries: readonly VisitSummary[];
  summariesById: ReadonlyMap<string, VisitSummary>;
}

const EMPTY_LIST: readonly never[] = [];

function getVisitRecords(
  records: RecordSet,
  visit: Visit,
  reminders: readonly Reminder[] = EMPTY_LIST,
): VisitRecords {
  return {
    visit,
    journal: records.journals.get(visit.id) ?? EMPTY_LIST,
    labels: visit.labelIds
      .map((labelId) => records.labels.get(labelId))
      .filter((label) => label !== undefined),
    reminders,
    isFavourite: records.favourites.has(visit.id),
  };
}

function groupReminders(records: RecordSet): Map<string, Reminder[]> {
  const reminders = [...records.reminders.values()].filter(({ state }) => state !== 'cancelled');
  const groups = groupBy(reminders, (reminder) => reminder.visitId);
  for (const group of groups.values()) {
    group.sort((first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt));
  }
  return groups;
}

function hasSameRecords(first: VisitRecords, second: VisitRecords): boolean {
  return (
    first.visit === second.visit &&
    first.journal === second.journal &&
    first.isFavourite === second.isFavourite &&
    hasSameItems(first.labels, second.labels) &&
    hasSameItems(first.reminders, second.reminders)
  );
}

/** Returns `previous` itself if nothing changed, so that its memoized card skips the render. */
function summarizeVisit(visitRecords: VisitRecords, previous?: VisitSummary): VisitSummary {
  if (previous && hasSameRecords(previous, visitRecords)) {
    return previous;
  }
  const { visit, journal } = visitRecords;
  return {
    ...visitRecords,
    lastVisitTime: getLastVisitTime(visit, journal),
    openPlan: findOpenPlan(journal),
  };
}

function compareNewestFirst(first: VisitSummary, second: VisitSummary): number {
  // The id breaks ties, so that every device shows the same order.
  return second.lastVisitTime - first.lastVisitTime || (first.visit.id < second.visit.id ? -1 : 1);
}

/**
 * Inserts `changed` into the sorted `summaries`, which is faster than sorting them all again.
 * Returns the array of `previous` if that has the same items.
 */
function mergeSummaries(
  summaries: VisitSummary[],
  changed: VisitSummary[],
  previous?: VisitList,
): readonly VisitSummary[] {
  let index = 0;
  for (const summary of changed.sort(compareNewestFirst)) {
    while (index < summaries.length && compareNewestFirst(summaries[index]!, summary) < 0) {
      index += 1;
    }
    summaries.splice(index, 0, summary);
  }
  return previous && hasSameItems(previous.summaries, summaries) ? previous.summaries : summaries;
}

/** Reuses each unchanged summary of `previous`. */
export function buildVisitList(records: RecordSet, previous?: VisitList): VisitList {
  const remindersByVisitId = groupReminders(records);
  const summariesById = new Map<string, VisitSummary>();
  const changed: VisitSummary[] = [];
  records.visits.forEach((visit, visitId) => {
    if (!visit.deleted) {
      const previousSummary = previous?.summariesById.get(visitId);
      const visitRecords = getVisitRecords(records, visit, remindersByVisitId.get(visitId));
      const summary = summarizeVisit(visitRecords, previousSummary);
      summariesById.set(visitId, summary);
      if (summary !== previousSummary) {
        changed.push(summary);
      }
    }
  });
  const unchanged =
    previous?.summaries.filter((summary) => summariesById.get(summary.visit.id) === summary) ?? [];
  return { summaries: mergeSummaries(unchanged, changed, previous), summariesById };
}

/** A faster `buildVisitList`, for when only the records of `visitId` changed since `previous`. */
export function updateVisitList(
  records: RecordSet,
  previous: VisitList,
  visitId: string,
): VisitList {
  const previousSummary = previous.summariesById.get(visitId);
  const unchanged = previous.summaries.filter((summary) => summary !== previousSummary);
  const changed: VisitSummary[] = [];
  const summariesById = new Map(previous.summariesById);
  const visit = records.visits.get(visitId);
  if (visit && !visit.deleted) {
    const visitRecords = getVisitRecords(records, visit, groupReminders(records).get(visitId));
    const summary = summarizeVisit(visitRecords, previousSummary);
    changed.push(summary);
    summariesById.set(visitId, summary);
  } else {
    summariesById.delete(visitId);
  }
  return { summaries: mergeSummaries(unchanged, changed, previous), summariesById };
}
