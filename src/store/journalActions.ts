// Writes to journal entries.
import type {
  JournalEntryCreateFields,
  JournalEntryUpdateFields,
} from '@/lib/api/generated/types.gen';
import type { JournalEntry } from '@/models/records';

import { saveMutation } from './saveMutation';
import type { Session } from './session';

type EntryReference = Pick<JournalEntry, 'id' | 'visitId'>;

export async function createJournalEntry(
  session: Session,
  fields: JournalEntryCreateFields,
  id = session.createId(),
): Promise<EntryReference> {
  const { visitId } = fields;
  await saveMutation(session, { type: 'journalEntry.create', recordId: id, fields }, visitId);
  return { id, visitId };
}

/** `fields` holds only what the user changed. */
export function updateJournalEntry(
  session: Session,
  { id, visitId }: EntryReference,
  fields: JournalEntryUpdateFields,
): Promise<void> {
  return saveMutation(session, { type: 'journalEntry.update', recordId: id, fields }, visitId);
}

export function deleteJournalEntry(
  session: Session,
  { id, visitId }: EntryReference,
): Promise<void> {
  return saveMutation(session, { type: 'journalEntry.delete', recordId: id }, visitId);
}
