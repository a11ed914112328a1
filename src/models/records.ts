// The records that a device replicates, and the indexed set in which the app reads them.
import type {
  Favourite,
  JournalEntry,
  Label,
  Reminder,
  Visit,
} from '@/lib/api/generated/types.gen';

export type {
  Family,
  FamilyMember,
  Favourite,
  JournalEntry,
  Label,
  LabelColor,
  PendingSnapshot,
  Reminder,
  User,
  Visit,
  VisitType,
} from '@/lib/api/generated/types.gen';

export interface RecordSet {
  /** By id, soft-deleted visits included. */
  visits: Map<string, Visit>;
  /** By visit id, unsorted. An array is replaced on change, so its identity is a cache key. */
  journals: Map<string, readonly JournalEntry[]>;
  labels: Map<string, Label>;
  /** By visit id. */
  favourites: Map<string, Favourite>;
  reminders: Map<string, Reminder>;
}

/** Returns an empty set, or a copy of `source` that can be changed without affecting it. */
export function createRecordSet(source?: RecordSet): RecordSet {
  return {
    visits: new Map(source?.visits),
    journals: new Map(source?.journals),
    labels: new Map(source?.labels),
    favourites: new Map(source?.favourites),
    reminders: new Map(source?.reminders),
  };
}
