// Everything that the device holds for a user, as JSON.
import { getLastVisitTime } from '@/models/journal';
import type { Rejection } from '@/models/mutations';
import type { Family, RecordSet, User } from '@/models/records';

interface JsonExportSource {
  user: User;
  family: Family | null;
  /** With the pending mutations applied. */
  records: RecordSet;
  rejections: readonly Rejection[];
}

const FORMAT_VERSION = 1;

export function buildJsonExport(
  { user, family, records, rejections }: JsonExportSource,
  now: Date,
): string {
  const content = {
    formatVersion: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    user,
    // The invite code is omitted: it would let any reader of the file join the family.
    family: family && {
      id: family.id,
      name: family.name,
      ownerId: family.ownerId,
      members: family.members,
    },
    visits: [...records.visits.values()].map((visit) => ({
      ...visit,
      // The server's value does not reflect pending entries.
      lastVisitAt: new Date(getLastVisitTime(visit, records.journals.get(visit.id) ?? [])),
    })),
    journalEntries: [...records.journals.values()].flat(),
    labels: [...records.labels.values()],
    favourites: [...records.favourites.values()],
    reminders: [...records.reminders.values()],
    rejectedChanges: rejections,
  };
  return JSON.stringify(content);
}
