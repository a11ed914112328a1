import type { JournalEntryValues } from '@/models/journalEntryForm';
import {
  createSignedInDevice,
  getPendingMutations,
  launchDevice,
  syncOnce,
} from '@test/createTestDevice';
import { buildJournalEntry, buildVisit } from '@test/factories';

import { loadDrafts, openDraft, saveDraftAsEntry, writeDraft } from './journalDraftActions';

const visit = buildVisit();
const entry = buildJournalEntry({ visitId: visit.id, topics: 'Psalm 37' });

async function storeDraft(editedEntryId: string | null, changes: Partial<JournalEntryValues>) {
  const device = await createSignedInDevice({ visits: [visit], journalEntries: [entry] });
  const blankDraft = await openDraft(device.session, visit.id, editedEntryId);
  const draft = { ...blankDraft, values: { ...blankDraft.values, ...changes } };
  await writeDraft(device.session, draft);
  return { ...device, draft };
}

it('opens the stored draft after a restart', async () => {
  const { storage, draft } = await storeDraft(null, { topics: 'Half a sentence' });

  const { session } = await launchDevice(storage);

  expect(await openDraft(session, visit.id, null)).toEqual(draft);
});

it('keeps the draft of a new entry apart from an edit of the same visit', async () => {
  const { session } = await storeDraft(null, { topics: 'Half a sentence' });

  expect((await openDraft(session, visit.id, entry.id)).values.topics).toBe('Psalm 37');
});

it.each([
  ['a new entry', null],
  ['an edit', entry.id],
  ['an edit of a deleted entry', buildJournalEntry().id],
])('drops the draft of %s that was saved just before a crash', async (_name, editedEntryId) => {
  const { session, storage, draft } = await storeDraft(editedEntryId, { topics: 'Lesson 4 ' });
  await saveDraftAsEntry(session, draft);

  const restartedDevice = await launchDevice(storage);

  expect(await loadDrafts(restartedDevice.session)).toEqual([]);
});

it('opens a new draft when storage cannot be read', async () => {
  const { session, storage } = await createSignedInDevice({ visits: [visit] });
  jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('I/O error'));

  expect(await openDraft(session, visit.id, null)).toMatchObject({ visitId: visit.id });
});

it('sends only the fields that the draft changed, after the entry changed elsewhere', async () => {
  const device = await storeDraft(entry.id, { followUpPlan: 'Bring a Bible' });
  await syncOnce(device, { journalEntries: [{ ...entry, topics: 'Psalm 83' }] });

  await saveDraftAsEntry(device.session, device.draft);

  expect(getPendingMutations(device)[0]?.fields).toEqual({ followUpPlan: 'Bring a Bible' });
});

it('updates the entry when the draft of a new entry is saved again', async () => {
  const { session, draft, getState } = await storeDraft(null, { topics: 'Lesson 4' });
  await saveDraftAsEntry(session, draft);

  await saveDraftAsEntry(session, { ...draft, values: { ...draft.values, topics: 'Lesson 5' } });

  expect(getState().records.journals.get(visit.id)).toMatchObject([entry, { topics: 'Lesson 5' }]);
});

it('refuses to save into a deleted visit', async () => {
  const device = await storeDraft(null, { topics: 'Lesson 4' });
  await syncOnce(device, { visits: [{ ...visit, deleted: true }] });

  await expect(saveDraftAsEntry(device.session, device.draft)).rejects.toMatchObject({
    code: 'visit_deleted',
  });
});
