import { createJournalEntry } from '@/store/journalActions';
import { createVisit, updateVisit } from '@/store/visitActions';

import { signInDevice, signUpDevice, type TestDevice } from './devices';
import { setUpServer } from './setUpServer';

const server = setUpServer();
const MARTA = { name: 'Marta Okafor', firstContactAt: '2027-01-08' };
const ENTRY = { at: '2027-01-08T10:40:00Z', topics: 'Psalm 37' };
const SYNCED_STATE = {
  summaries: [{ visit: { ...MARTA, notes: 'Side door' }, journal: [ENTRY] }],
  pendingCount: 0,
  rejections: [],
};

let phone: TestDevice;
let tablet: TestDevice;
let visitId: string;

// The phone has one entry to push, and the tablet's notes to pull.
beforeEach(async () => {
  tablet = await signUpDevice(server.url);
  visitId = await createVisit(tablet.session, MARTA);
  await tablet.syncNow();
  phone = await signInDevice(tablet);
  await updateVisit(tablet.session, visitId, { notes: 'Side door' });
  await tablet.syncNow();

  phone.network = 'offline';
  await createJournalEntry(phone.session, { visitId, ...ENTRY });
  await phone.session.sync.waitUntilIdle();
  phone.network = 'online';
});

async function restartAndSyncDevices() {
  for (const device of [phone, tablet]) {
    await device.restartApp();
    await device.syncNow();
    await device.restartApp();
  }
}

it('loses nothing when storage is full during a sync', async () => {
  phone.storage.setFull(true);
  await expect(phone.syncNow()).rejects.toMatchObject({ code: 'storage_failed' });

  phone.storage.setFull(false);
  await restartAndSyncDevices();

  expect([phone.state, tablet.state]).toMatchObject([SYNCED_STATE, SYNCED_STATE]);
});

it('loses nothing when the shard of a visit is corrupt', async () => {
  phone.storage.values.set(phone.findShardKey(visitId)!, '{"visits":[{"id');

  await restartAndSyncDevices();

  expect([phone.state, tablet.state]).toMatchObject([SYNCED_STATE, SYNCED_STATE]);
});

it('recovers a record that is older than the cursor from a corrupt shard', async () => {
  await phone.syncNow();
  phone.storage.values.set(phone.findShardKey(visitId)!, '{"visits":[{"id');

  await restartAndSyncDevices();

  expect(phone.state).toMatchObject(SYNCED_STATE);
});

it('loses nothing when a captive portal answers with a web page', async () => {
  phone.network = 'htmlPortal';
  await expect(phone.syncNow()).rejects.toMatchObject({ code: 'unreachable' });

  phone.network = 'online';
  await restartAndSyncDevices();

  expect([phone.state, tablet.state]).toMatchObject([SYNCED_STATE, SYNCED_STATE]);
});
