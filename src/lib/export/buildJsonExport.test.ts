import { createJournalEntry } from '@/store/journalActions';
import { updateVisit } from '@/store/visitActions';
import { createSignedInDevice, type SignedInDevice, syncOnce } from '@test/createTestDevice';
import {
  buildFamily,
  buildFavourite,
  buildJournalEntry,
  buildLabel,
  buildReminder,
  buildUser,
  buildVisit,
} from '@test/factories';

import { buildJsonExport } from './buildJsonExport';

const visit = buildVisit();
const visitId = visit.id;

function exportContent({ getState }: SignedInDevice) {
  return JSON.parse(buildJsonExport(getState(), new Date()));
}

it('holds the user and every type of record', async () => {
  const data = {
    user: buildUser(),
    journalEntries: [buildJournalEntry({ visitId })],
    labels: [buildLabel()],
    favourites: [buildFavourite({ visitId })],
    reminders: [buildReminder({ visitId })],
  };
  const phone = await createSignedInDevice({ ...data, visits: [visit] });

  expect(exportContent(phone)).toMatchObject({
    ...data,
    visits: [{ ...visit, lastVisitAt: expect.any(String) }],
  });
});

it('applies pending writes', async () => {
  const phone = await createSignedInDevice({ visits: [visit] });
  const at = '2027-01-08T10:00:00.000Z';

  await createJournalEntry(phone.session, { visitId, at, topics: 'Lesson 4' });

  expect(exportContent(phone)).toMatchObject({
    visits: [{ lastVisitAt: at }],
    journalEntries: [{ topics: 'Lesson 4' }],
  });
});

it('holds the text of refused writes', async () => {
  const phone = await createSignedInDevice({ visits: [visit] });
  await updateVisit(phone.session, visitId, { notes: 'Side door' });

  await syncOnce(phone, {}, 'not_found');

  expect(exportContent(phone).rejectedChanges).toMatchObject([
    { mutation: { fields: { notes: 'Side door' } } },
  ]);
});

it('holds a deleted visit and its journal', async () => {
  const phone = await createSignedInDevice({
    visits: [{ ...visit, deleted: true, deletedAt: new Date().toISOString() }],
    journalEntries: [buildJournalEntry({ visitId })],
  });

  expect(exportContent(phone)).toMatchObject({
    visits: [{ deleted: true }],
    journalEntries: [{ visitId }],
  });
});

it('omits the family’s invite code', async () => {
  const { getState } = await createSignedInDevice({
    family: buildFamily({ inviteCode: 'K7M4QX' }),
  });

  expect(buildJsonExport(getState(), new Date())).not.toContain('K7M4QX');
});
