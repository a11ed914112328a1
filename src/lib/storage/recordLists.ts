// Records as plain lists: the shape of a pulled page and of a stored shard.
import type { ScopeChanges, Tombstone } from '@/lib/api/generated/types.gen';
import { groupBy } from '@/models/collections';
import type { JournalEntry, RecordSet } from '@/models/records';

export const LIST_NAMES = {
  visit: 'visits',
  journalEntry: 'journalEntries',
  label: 'labels',
  favourite: 'favourites',
  reminder: 'reminders',
} as const satisfies Record<Tombstone['recordType'], keyof ScopeChanges>;

export type ListName = (typeof LIST_NAMES)[keyof typeof LIST_NAMES];
export type ListItem<Name extends ListName = ListName> = ScopeChanges[Name][number];
export type RecordLists = { [Name in ListName]: ListItem<Name>[] };

export function createRecordLists(): RecordLists {
  return { visits: [], journalEntries: [], labels: [], favourites: [], reminders: [] };
}

/** A favourite has no id of its own and goes by its visit's. */
export function getRecordId(record: ListItem): string {
  return 'id' in record ? record.id : record.visitId;
}

/** Returns `current` and `incoming` as one list, in which `incoming` wins on equal ids. */
export function mergeRecords<Item extends ListItem>(
  current: readonly Item[],
  incoming: readonly Item[],
): Item[] {
  const incomingIds = new Set(incoming.map(getRecordId));
  return [...current.filter((record) => !incomingIds.has(getRecordId(record))), ...incoming];
}

function addJournals(target: RecordSet, journals: Map<string, readonly JournalEntry[]>): void {
  journals.forEach((entries, visitId) => {
    const current = target.journals.get(visitId);
    target.journals.set(visitId, current ? mergeRecords(current, entries) : entries);
  });
}

/** Adds the records of `sources`, which hold no id twice, to `target`. */
export function addRecordLists(target: RecordSet, sources: RecordLists[]): void {
  for (const { visits, labels, favourites, reminders } of sources) {
    visits.forEach((visit) => target.visits.set(visit.id, visit));
    labels.forEach((label) => target.labels.set(label.id, label));
    favourites.forEach((favourite) => target.favourites.set(favourite.visitId, favourite));
    reminders.forEach((reminder) => target.reminders.set(reminder.id, reminder));
  }
  const entries = sources.flatMap((source) => source.journalEntries);
  const journals = groupBy(entries, (entry) => entry.visitId);
  addJournals(target, journals);
}

/** Adds the records of `source` to `target`, replacing those with equal ids. */
export function addRecordSet(target: RecordSet, source: RecordSet): void {
  source.visits.forEach((visit, id) => target.visits.set(id, visit));
  source.labels.forEach((label, id) => target.labels.set(id, label));
  source.favourites.forEach((favourite, id) => target.favourites.set(id, favourite));
  source.reminders.forEach((reminder, id) => target.reminders.set(id, reminder));
  addJournals(target, source.journals);
}
