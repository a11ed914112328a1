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

function groupReminders(records: RecordSet): Map<string, Reminder[]> {
  const reminders = [...records.reminders.values()]
    .filter((reminder) => reminder.state !== 'cancelled')
    .sort((first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt));
  return groupBy(reminders, (reminder) => reminder.visitId);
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

function summarizeVisit(visitRecords: VisitRecords): VisitSummary {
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

/** Reuses each unchanged summary of `previous`, so that memoized cards skip their render. */
export function buildVisitList(records: RecordSet, previous?: VisitList): VisitList {
  const remindersByVisitId = groupReminders(records);
  const summariesById = new Map<string, VisitSummary>();
  for (const visit of records.visits.values()) {
    if (visit.deleted) {
      continue;
    }
    const visitRecords = {
      visit,
      journal: records.journals.get(visit.id) ?? EMPTY_LIST,
      labels: visit.labelIds.flatMap((labelId) => records.labels.get(labelId) ?? []),
      reminders: remindersByVisitId.get(visit.id) ?? EMPTY_LIST,
      isFavourite: records.favourites.has(visit.id),
    };
    const previousSummary = previous?.summariesById.get(visit.id);
    const isUnchanged = previousSummary && hasSameRecords(previousSummary, visitRecords);
    summariesById.set(visit.id, isUnchanged ? previousSummary : summarizeVisit(visitRecords));
  }

  const summaries = [...summariesById.values()].sort(compareNewestFirst);
  const isListUnchanged = previous && hasSameItems(previous.summaries, summaries);
  return { summaries: isListUnchanged ? previous.summaries : summaries, summariesById };
}
