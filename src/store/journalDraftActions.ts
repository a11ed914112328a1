// Stores the entry editor's drafts: one for a visit's new entry, and one for each edited entry.
import { getUserKeys } from '@/lib/storage/keys';
import { getDraftChanges, isDraftSaved, type JournalDraft } from '@/models/journalDraft';
import { getEntryFields, getEntryValues, getNewEntryValues } from '@/models/journalEntryForm';
import type { JournalEntry } from '@/models/records';
import { findPlanReminder } from '@/models/reminders';

import { assertVisitAvailable } from './assertVisitAvailable';
import { createJournalEntry, updateJournalEntry } from './journalActions';
import type { Session } from './session';

function getDraftPrefix(session: Session): string {
  return getUserKeys(session.store.getState().user.id).draftPrefix;
}

function getDraftKey(session: Session, { visitId, editedEntryId }: JournalDraft): string {
  return `${getDraftPrefix(session)}${visitId}:${editedEntryId ?? 'new'}`;
}

function getJournal(session: Session, visitId: string): readonly JournalEntry[] {
  return session.store.getState().records.journals.get(visitId) ?? [];
}

export function writeDraft(session: Session, draft: JournalDraft): Promise<void> {
  return session.storage.writeValue(getDraftKey(session, draft), draft);
}

export function removeDraft(session: Session, draft: JournalDraft): Promise<void> {
  return session.storage.removeKeys([getDraftKey(session, draft)]);
}

/** Returns the drafts that hold unsaved work, and removes the others. */
export async function loadDrafts(session: Session): Promise<JournalDraft[]> {
  const drafts = await session.storage.readValues<JournalDraft>(getDraftPrefix(session));
  const savedDrafts = drafts.filter((draft) =>
    isDraftSaved(draft, getJournal(session, draft.visitId)),
  );
  await session.storage.removeKeys(savedDrafts.map((draft) => getDraftKey(session, draft)));
  return drafts.filter((draft) => !savedDrafts.includes(draft));
}

function createDraft(
  session: Session,
  visitId: string,
  editedEntryId: string | null,
): JournalDraft {
  const entry = getJournal(session, visitId).find(({ id }) => id === editedEntryId);
  const reminders = session.store.getState().summariesById.get(visitId)?.reminders ?? [];
  const values = entry
    ? getEntryValues(entry, !entry.nextVisitAt || findPlanReminder(reminders, entry) !== null)
    : getNewEntryValues(new Date());
  return { visitId, editedEntryId, newEntryId: session.createId(), initialValues: values, values };
}

/** The stored draft, or a new one. It never rejects, so unreadable storage cannot block writing. */
export async function openDraft(
  session: Session,
  visitId: string,
  editedEntryId: string | null,
): Promise<JournalDraft> {
  const drafts = await loadDrafts(session).catch(() => []);
  const storedDraft = drafts.find(
    (draft) => draft.visitId === visitId && draft.editedEntryId === editedEntryId,
  );
  return storedDraft ?? createDraft(session, visitId, editedEntryId);
}

/** Creates or updates the entry and returns its id. One deleted meanwhile is created again. */
export async function saveDraftAsEntry(session: Session, draft: JournalDraft): Promise<string> {
  const { visitId, editedEntryId, newEntryId, values } = draft;
  assertVisitAvailable(session, visitId);

  // `newEntryId` exists if a second editor, opened from a notification, has saved the same draft.
  const entry = getJournal(session, visitId).find(
    ({ id }) => id === editedEntryId || id === newEntryId,
  );
  if (entry) {
    await updateJournalEntry(session, entry, getDraftChanges(draft));
    return entry.id;
  }
  await createJournalEntry(session, { visitId, ...getEntryFields(values) }, newEntryId);
  return newEntryId;
}
