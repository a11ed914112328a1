import type { PullRequest } from '@/lib/api/generated/types.gen';
import { createVisit, updateVisit } from '@/store/visitActions';
import { answerPushes, createSignedInDevice, launchDevice, syncOnce } from '@test/createTestDevice';
import {
  buildFamily,
  buildJournalEntry,
  buildPullResponse,
  buildScopeChanges,
  buildVisit,
  FAMILY_ID,
  PERSONAL_SCOPE_ID,
} from '@test/factories';

const visit = buildVisit();
const familyVisit = { ...visit, scopeId: FAMILY_ID };

async function createDeviceWithPendingEdit() {
  const phone = await createSignedInDevice({ visits: [visit] });
  await updateVisit(phone.session, visit.id, { notes: 'Side door' });
  await phone.session.sync.waitUntilIdle();
  return phone;
}

it('pushes in batches of at most 100', async () => {
  const phone = await createSignedInDevice();
  for (let index = 0; index < 130; index += 1) {
    await createVisit(phone.session, { name: 'Marta', firstContactAt: '2027-01-08' });
  }

  await syncOnce(phone);

  expect(phone.server.getRequestBodies('POST /sync/push').slice(-2)).toMatchObject([
    { mutations: { length: 100 } },
    { mutations: { length: 30 } },
  ]);
});

it('joins an entry to a visit that arrives a page later', async () => {
  const { server, session, getState } = await createSignedInDevice();
  const entry = buildJournalEntry({ visitId: visit.id });
  server.setHandler('POST /sync/pull', ({ cursors }: PullRequest) => {
    const page =
      cursors[PERSONAL_SCOPE_ID] === 'page-1'
        ? buildScopeChanges({ visits: [visit] })
        : buildScopeChanges({ journalEntries: [entry], cursor: 'page-1', hasMore: true });
    return { status: 200, data: { ...buildPullResponse(), scopes: [page] } };
  });

  await session.sync.syncNow();

  expect(getState().summaries).toMatchObject([{ visit, journal: [entry] }]);
});

it('discards the pages of a family that the user left during the pull', async () => {
  const { server, session, storage } = await createSignedInDevice();
  const firstResponse = buildPullResponse();
  firstResponse.scopes.push(
    buildScopeChanges({ scopeId: FAMILY_ID, visits: [familyVisit], hasMore: true }),
  );
  server.setHandler('POST /sync/pull', ({ cursors }: PullRequest) => ({
    status: 200,
    data: cursors[FAMILY_ID] ? buildPullResponse() : firstResponse,
  }));

  await session.sync.syncNow();

  expect(storage.containsText(visit.name)).toBe(false);
});

it('stores a moved visit in the family’s scope before removing it from the personal one', async () => {
  const family = buildFamily();
  const { server, session, storage } = await createSignedInDevice({ family, visits: [visit] });
  const scopes = [
    buildScopeChanges({ tombstones: [{ recordType: 'visit', recordId: visit.id }] }),
    buildScopeChanges({ scopeId: FAMILY_ID, visits: [familyVisit] }),
  ];
  server.setReply('POST /sync/pull', { ...buildPullResponse({ family }), scopes });
  storage.changedKeys = [];

  await session.sync.syncNow();

  expect(storage.changedKeys.slice(0, 2)).toEqual([
    expect.stringContaining(FAMILY_ID),
    expect.stringContaining(PERSONAL_SCOPE_ID),
  ]);
});

it('stores records, then the cursor, then rejections, and removes the mutation last', async () => {
  const phone = await createDeviceWithPendingEdit();
  phone.storage.changedKeys = [];

  await syncOnce(phone, { visits: [buildVisit()] }, 'validation_failed');

  expect(phone.storage.changedKeys).toEqual([
    expect.stringMatching(/:scope:.*:\d+$/),
    expect.stringMatching(/:cursor$/),
    expect.stringMatching(/:profile$/),
    expect.stringContaining(':rejection:'),
    expect.stringContaining(':outbox:'),
  ]);
});

it('keeps a pushed mutation queued when the pull fails', async () => {
  const { server, session, getState } = await createDeviceWithPendingEdit();
  answerPushes(server);

  await session.sync.syncNow().catch(() => {});

  expect(getState().pendingCount).toBe(1);
});

it.each([
  ['a web page', '<html>Sign in to Wi-Fi</html>'],
  ['foreign JSON', { captive: true }],
])('keeps the queue when a captive portal answers a push with %s', async (_description, reply) => {
  const { server, session, getState } = await createDeviceWithPendingEdit();
  server.setReply('POST /sync/push', reply);

  await session.sync.syncNow().catch(() => {});

  expect(getState()).toMatchObject({ pendingCount: 1, syncStatus: 'offline' });
});

it('keeps the records when a pull is answered with foreign JSON', async () => {
  const { server, session, getState } = await createSignedInDevice({ visits: [visit] });
  server.setReply('POST /sync/pull', { scopes: [] });

  await session.sync.syncNow().catch(() => {});

  expect(getState().summaries).toMatchObject([{ visit }]);
});

it('keeps the queue while storage is too full for the pulled records', async () => {
  const phone = await createDeviceWithPendingEdit();
  phone.storage.setFull(true);

  await syncOnce(phone, { visits: [buildVisit()] }).catch(() => {});

  expect(phone.getState()).toMatchObject({ pendingCount: 1, syncStatus: 'storageError' });
});

it('stores the records of a failed write on the next sync', async () => {
  const phone = await createSignedInDevice();
  phone.storage.setFull(true);
  await syncOnce(phone, { visits: [visit] }).catch(() => {});

  phone.storage.setFull(false);
  await syncOnce(phone);

  expect((await launchDevice(phone.storage)).getState().summaries).toMatchObject([{ visit }]);
});

it('pulls from the beginning when the server refuses a cursor', async () => {
  const { server, session, getState } = await createSignedInDevice();
  server.setHandler('POST /sync/pull', ({ cursors }: PullRequest) =>
    cursors[PERSONAL_SCOPE_ID]
      ? { status: 422, data: { code: 'validation_failed', message: 'Invalid cursor' } }
      : { status: 200, data: buildPullResponse({ visits: [visit] }) },
  );

  await session.sync.syncNow();

  expect(getState().summaries).toMatchObject([{ visit }]);
});
