import { createJournalEntry, deleteJournalEntry } from '@/store/journalActions';
import { createLabel } from '@/store/labelActions';
import { closeSession } from '@/store/session';
import {
  createVisit,
  deleteVisit,
  restoreVisit,
  setFavourite,
  updateVisit,
} from '@/store/visitActions';

import { signInDevice, signUpDevice, type TestDevice } from './devices';
import { setUpServer } from './setUpServer';

const server = setUpServer();
const MARTA = { name: 'Marta Okafor', firstContactAt: '2027-01-08' };
const AT = '2027-01-08T10:40:00.000Z';

let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  phone = await signUpDevice(server.url);
  tablet = await signInDevice(phone);
});

afterEach(() => Promise.all([closeSession(phone.session), closeSession(tablet.session)]));

async function syncBothDevices() {
  phone.network = tablet.network = 'online';
  for (const device of [phone, tablet, phone]) {
    await device.syncNow();
  }
}

async function createSharedVisit() {
  const visitId = await createVisit(phone.session, MARTA);
  await syncBothDevices();
  return visitId;
}

it('gives a new account the four default labels', () => {
  const names = [...phone.state.records.labels.values()].map((label) => label.name);

  expect(names.sort()).toEqual(['Bible Study', 'Interested', 'Pending', 'Publication']);
});

it('brings a visit and an entry saved offline to a second device', async () => {
  phone.network = 'offline';
  const visitId = await createVisit(phone.session, MARTA);
  await createJournalEntry(phone.session, { visitId, at: AT, topics: 'Psalm 37' });
  await phone.restartApp();

  await syncBothDevices();

  expect(phone.state.pendingCount).toBe(0);
  expect(tablet.state.summaries).toMatchObject([
    { visit: MARTA, journal: [{ topics: 'Psalm 37', authorName: 'Ruth' }] },
  ]);
});

describe('with the polling timer stopped', () => {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  });
  afterEach(() => {
    jest.useRealTimers();
  });

  it('delivers visits to a listening device through the event stream', async () => {
    tablet.session.sync.startListening();

    // Starting and connecting each cause one sync, so the third visit needs an event of its own.
    for (let index = 0; index < 3; index += 1) {
      const visitId = await createVisit(phone.session, MARTA);
      await tablet.waitUntil((state) => state.summariesById.has(visitId));
    }

    expect(tablet.visitNames).toHaveLength(3);
  });
});

it('does not apply a push again after its reply was lost', async () => {
  const visitId = await createSharedVisit();
  phone.network = 'losingReplies';
  await updateVisit(phone.session, visitId, { name: 'Earlier name' });
  await phone.session.sync.waitUntilIdle();
  await updateVisit(tablet.session, visitId, { name: 'Later name' });
  await tablet.syncNow();

  await syncBothDevices();

  expect(phone.visitNames).toEqual(['Later name']);
});

it('keeps offline edits of different fields from both devices', async () => {
  const visitId = await createSharedVisit();
  phone.network = tablet.network = 'offline';
  await updateVisit(phone.session, visitId, { phone: '555 0100' });
  await updateVisit(tablet.session, visitId, { notes: 'Side door' });

  await syncBothDevices();

  expect(phone.state.summaries[0]?.visit).toMatchObject({ phone: '555 0100', notes: 'Side door' });
});

it('keeps a refused write and sends the one behind it', async () => {
  phone.network = 'offline';
  await createVisit(phone.session, { ...MARTA, phone: 'ask her son' });
  await createVisit(phone.session, { ...MARTA, name: 'Mr Tanaka' });

  await syncBothDevices();

  expect(phone.state.rejections).toMatchObject([
    { errorCode: 'validation_failed', mutation: { fields: { phone: 'ask her son' } } },
  ]);
  expect(tablet.visitNames).toEqual(['Mr Tanaka']);
});

it('does not bring back a deleted visit through an offline edit', async () => {
  const visitId = await createSharedVisit();
  tablet.network = 'offline';
  await updateVisit(tablet.session, visitId, { notes: 'Side door' });
  await tablet.session.sync.waitUntilIdle();
  await deleteVisit(phone.session, visitId);

  await syncBothDevices();

  expect(tablet.visitNames).toEqual([]);
  expect(tablet.state.rejections).toMatchObject([{ errorCode: 'visit_deleted' }]);
});

it('removes a deleted entry from the other device', async () => {
  const visitId = await createSharedVisit();
  const entry = await createJournalEntry(phone.session, { visitId, at: AT, topics: 'Psalm 37' });
  await syncBothDevices();

  await deleteJournalEntry(phone.session, entry);
  await syncBothDevices();

  expect(tablet.state.summaries[0]?.journal).toEqual([]);
});

it('restores a visit with its journal and without its star', async () => {
  const visitId = await createSharedVisit();
  await createJournalEntry(phone.session, { visitId, at: AT, topics: 'Psalm 37' });
  await setFavourite(phone.session, visitId, true);
  await deleteVisit(phone.session, visitId);
  await syncBothDevices();

  await restoreVisit(tablet.session, visitId);
  await syncBothDevices();

  expect(phone.state.summaries).toMatchObject([
    { isFavourite: false, journal: [{ topics: 'Psalm 37' }] },
  ]);
});

it('merges a label that two devices created offline, on the visits of both', async () => {
  const scopeId = `user:${phone.state.user.id}`;
  phone.network = tablet.network = 'offline';
  for (const [{ session }, name] of [
    [phone, 'Evenings'],
    [tablet, ' evenings '],
  ] as const) {
    const labelId = await createLabel(session, { scopeId, name, color: '#BE2F2A' });
    await createVisit(session, { ...MARTA, labelIds: [labelId] });
    await session.sync.waitUntilIdle();
  }

  await syncBothDevices();

  const labels = phone.state.summaries.flatMap((summary) => summary.labels);
  expect(labels.map((label) => label.name)).toEqual(['Evenings', 'Evenings']);
  expect(tablet.state.records.labels.size).toBe(5);
});

it('syncs more records than fit in one push or one pull', async () => {
  phone.network = 'offline';
  for (let index = 0; index < 2100; index += 1) {
    await createVisit(phone.session, MARTA);
  }

  await syncBothDevices();

  expect(tablet.state.summaries).toHaveLength(2100);
});
