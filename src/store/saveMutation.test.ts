import {
  createSignedInDevice,
  getPendingMutations,
  launchDevice,
  syncOnce,
} from '@test/createTestDevice';
import { buildJournalEntry, buildLabel, buildVisit } from '@test/factories';

import { toggleLabelFilter } from './filterActions';
import { createJournalEntry, deleteJournalEntry } from './journalActions';
import { deleteLabel } from './labelActions';
import { createVisit, updateVisit } from './visitActions';

const MARTA = { name: 'Marta Okafor', firstContactAt: '2027-01-08' };
const AT = '2027-01-08T10:40:00.000Z';
const visit = buildVisit();

it('counts a new visit and its entry as two pending writes', async () => {
  const { session, getState } = await createSignedInDevice();

  const visitId = await createVisit(session, MARTA);
  await createJournalEntry(session, { visitId, at: AT });

  expect(getState().pendingCount).toBe(2);
});

it('keeps a visit when the app is killed straight after the save', async () => {
  const phone = await createSignedInDevice();

  await createVisit(phone.session, MARTA);

  const { getState } = await launchDevice(phone.storage);
  expect(getState().summaries).toMatchObject([{ visit: MARTA }]);
});

it('keeps the order of more than ten saves across a restart', async () => {
  const phone = await createSignedInDevice({ visits: [visit] });
  const notes = Array.from({ length: 12 }, (_, index) => `Note ${index}`);

  await Promise.all(notes.map((text) => updateVisit(phone.session, visit.id, { notes: text })));

  const mutations = getPendingMutations(await launchDevice(phone.storage));
  expect(mutations).toMatchObject(notes.map((text) => ({ fields: { notes: text } })));
});

it('rejects and shows nothing when storage is full', async () => {
  const { session, storage, getState } = await createSignedInDevice();
  storage.setFull(true);

  await expect(createVisit(session, MARTA)).rejects.toMatchObject({ code: 'storage_failed' });
  expect(getState()).toMatchObject({ summaries: [], pendingCount: 0 });
});

it('queues nothing for an update without changes', async () => {
  const { session, getState } = await createSignedInDevice({ visits: [visit] });

  await updateVisit(session, visit.id, {});

  expect(getState().pendingCount).toBe(0);
});

it('keeps a save that is made during a sync', async () => {
  const phone = await createSignedInDevice();
  let save: Promise<string> | undefined;
  phone.storage.beforeWrite = () => {
    save ??= createVisit(phone.session, MARTA);
  };

  await syncOnce(phone);
  await save;

  expect(phone.getState().summaries).toMatchObject([{ visit: MARTA }]);
});

it('moves the last visit back when the latest entry is deleted', async () => {
  const earlier = buildJournalEntry({ visitId: visit.id, at: '2026-06-01T10:00:00Z' });
  const latest = buildJournalEntry({ visitId: visit.id, at: AT });
  const phone = await createSignedInDevice({ visits: [visit], journalEntries: [earlier, latest] });

  await deleteJournalEntry(phone.session, latest);

  expect(phone.getState().summaries[0]?.lastVisitTime).toBe(Date.parse(earlier.at));
});

it('removes a deleted label from the active filter', async () => {
  const label = buildLabel();
  const { session, getState } = await createSignedInDevice({ labels: [label] });
  toggleLabelFilter(session, label.id);

  await deleteLabel(session, label.id);

  expect(getState().filter.labelIds).toEqual([]);
});

it('writes under 10 KB for a save among 3,000 visits and 30,000 entries', async () => {
  const visits = Array.from({ length: 3000 }, () => buildVisit());
  const journalEntries = visits.flatMap(({ id }) =>
    Array.from({ length: 10 }, () => buildJournalEntry({ visitId: id })),
  );
  const { session, storage } = await createSignedInDevice({ visits, journalEntries });
  storage.changedKeys = [];

  await createJournalEntry(session, { visitId: visits[0]!.id, at: AT, topics: 'a'.repeat(2000) });

  const writtenValues = storage.changedKeys.map((key) => storage.values.get(key));
  expect(Buffer.byteLength(writtenValues.join(''))).toBeLessThan(10_000);
});
