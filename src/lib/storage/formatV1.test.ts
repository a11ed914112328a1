// storageV1.json is a device's storage in format v1. Never regenerate it: if a change fails these
// tests, it needs a migration.
import { revokeQueuedTokens } from '@/store/authActions';
import { loadDrafts } from '@/store/journalDraftActions';
import { answerPushes, launchDevice, syncOnce } from '@test/createTestDevice';
import { buildPullResponse, buildScopeChanges } from '@test/factories';
import { MemoryStorage } from '@test/fakes/MemoryStorage';
import storedValues from '@test/fixtures/storageV1.json';

const PERSONAL_SCOPE_ID = 'user:a1160c23-230c-4da8-8fdc-189cffd52576';
const FAMILY_ID = 'abca8ef6-9b27-49f1-a556-3e10563eea03';
const MARTA_ID = 'e5862812-5974-4718-9439-417549eaa614';
const TANAKA_ID = '21c83831-81a3-4d64-b2fe-941fd05d1528';
const CURSOR = '2027-01-08T07:10:25.652568Z';

function launchFixture() {
  return launchDevice(new MemoryStorage(new Map(Object.entries(storedValues))));
}

it('finds the device id, the appearance and the token', async () => {
  const { device } = await launchFixture();

  expect(device.store.getState()).toMatchObject({
    appearance: 'dark',
    session: { deviceId: '7bf2a22f-9d1f-4a0d-a8e4-26d559bf387e', token: 'current-token' },
  });
});

it('finds the profile', async () => {
  const { getState } = await launchFixture();

  expect(getState()).toMatchObject({
    user: { email: 'ruth@example.com', displayName: 'Ruth', familyId: FAMILY_ID },
    family: { name: 'Bennett family', inviteCode: 'OZ9JYZ', members: [{ displayName: 'Ruth' }] },
    pendingSnapshots: [],
    lastSyncedAt: expect.stringContaining('2027-01-08T07:10'),
  });
});

it('finds a family visit with its journal, label, star and reminder', async () => {
  const { getState } = await launchFixture();

  expect(getState().summariesById.get(MARTA_ID)).toMatchObject({
    visit: {
      scopeId: FAMILY_ID,
      name: 'Marta Okafor',
      address: '14 Linden Road',
      lat: 51.147,
      lng: 0.874,
      phone: '555 0100',
      type: 'followup',
      notes: 'Side door',
      firstContactAt: '2026-12-01',
    },
    journal: [
      {
        at: '2027-01-02T10:40:00Z',
        authorName: 'Ruth',
        outcome: 'conversation',
        topics: 'Psalm 37',
        publications: ['Tract'],
        followUpPlan: 'Ask about her son',
        nextVisitAt: '2027-01-16T10:30:00Z',
      },
    ],
    labels: [{ name: 'Interested', color: '#17753F' }],
    isFavourite: true,
    reminders: [{ fireAt: '2027-01-16T10:00:00Z', message: 'Bring the brochure' }],
  });
});

it('finds a deleted visit', async () => {
  const { getState } = await launchFixture();

  const deletedVisits = [...getState().records.visits.values()].filter((visit) => visit.deleted);

  expect(deletedVisits).toMatchObject([{ name: 'Corner bakery' }]);
});

it('shows the outbox on a personal visit', async () => {
  const { getState } = await launchFixture();

  expect(getState().summariesById.get(TANAKA_ID)).toMatchObject({
    visit: { scopeId: PERSONAL_SCOPE_ID, name: 'Mr Tanaka', notes: 'Works nights' },
    journal: [{ topics: 'Matthew 5' }],
  });
});

it('pushes the outbox in order under the stored mutation ids', async () => {
  const phone = await launchFixture();

  await syncOnce(phone);

  const ids = ['7c9e2b37-ea02-42f5-8f93-a6a687200731', '6e8b182e-4f6c-4041-9aa9-60b541726e3e'];
  expect(phone.server.getRequestBodies('POST /sync/push')).toMatchObject([
    { mutations: ids.map((id) => ({ id })) },
  ]);
});

it('pulls from the stored cursors', async () => {
  const phone = await launchFixture();

  await syncOnce(phone);

  expect(phone.server.getRequestBodies('POST /sync/pull')).toEqual([
    { cursors: { [PERSONAL_SCOPE_ID]: CURSOR, [FAMILY_ID]: CURSOR } },
  ]);
});

it('removes a tombstoned record from the shard in which it was stored', async () => {
  const { server, session, storage } = await launchFixture();
  const tombstones = [{ recordType: 'visit' as const, recordId: MARTA_ID }];
  const scopes = [buildScopeChanges({ scopeId: FAMILY_ID, tombstones })];
  answerPushes(server);
  server.setReply('POST /sync/pull', { ...buildPullResponse(), scopes });

  await session.sync.syncNow();

  expect(storage.containsText('Marta Okafor')).toBe(false);
});

it('finds the rejection with its text', async () => {
  const { getState } = await launchFixture();

  expect(getState().rejections).toMatchObject([
    {
      errorCode: 'validation_failed',
      visitId: TANAKA_ID,
      subjectName: 'Mr Tanaka',
      mutation: { type: 'visit.update', fields: { phone: 'ask his son' } },
    },
  ]);
});

it('finds the draft', async () => {
  const { session } = await launchFixture();

  expect(await loadDrafts(session)).toMatchObject([
    { visitId: MARTA_ID, editedEntryId: null, values: { topics: 'She asked about' } },
  ]);
});

it('revokes the token of an earlier sign-out', async () => {
  const { device, server } = await launchFixture();

  await revokeQueuedTokens(device);

  expect(server.requests).toMatchObject([
    { route: 'POST /auth/sign-out', authorization: 'Bearer previous-token' },
  ]);
});
