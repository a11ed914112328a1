// A tablet is offline for 45 days, during which a deleted visit is purged.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { addDays } from 'date-fns/addDays';

import { createJournalEntry } from '@/store/journalActions';
import { createVisit, deleteVisit, setFavourite } from '@/store/visitActions';
import { BACKEND_DIRECTORY, PYTHON_PATH } from '@test/startServer';

import { signInDevice, signUpDevice, type TestDevice } from './devices';
import { setUpFakeClock } from './setUpFakeClock';
import { setUpServer } from './setUpServer';

const server = setUpServer();
setUpFakeClock();

const OFFLINE_DAY_COUNT = 45;
const MARTA = { name: 'Marta Okafor', firstContactAt: '2027-01-08' };
const TANAKA = { ...MARTA, name: 'Mr Tanaka' };
const AT = '2027-01-08T10:40:00.000Z';

let phone: TestDevice;
let tablet: TestDevice;
let visitId: string;

beforeEach(async () => {
  phone = await signUpDevice(server.url);
  visitId = await createVisit(phone.session, MARTA);
  await createJournalEntry(phone.session, { visitId, at: AT, topics: 'Psalm 37' });
  await setFavourite(phone.session, visitId, true);
  await phone.syncNow();
  tablet = await signInDevice(phone);
  tablet.network = 'offline';
});

async function purgeVisit(purgedVisitId: string) {
  await deleteVisit(phone.session, purgedVisitId);
  await phone.syncNow();
  const options = ['--database-url', server.databaseUrl, '--days', String(OFFLINE_DAY_COUNT)];
  await promisify(execFile)(PYTHON_PATH, ['-m', 'dev.advance_time', ...options], {
    cwd: BACKEND_DIRECTORY,
  });
  jest.setSystemTime(addDays(new Date(), OFFLINE_DAY_COUNT));
}

async function reconnectTablet() {
  await tablet.restartApp();
  tablet.network = 'online';
  await tablet.syncNow();
}

it('removes every record of the purged visit from the tablet', async () => {
  await purgeVisit(visitId);

  await reconnectTablet();

  expect(tablet.state.records.visits.size).toBe(0);
  expect(tablet.storage.containsText(visitId)).toBe(false);
});

it('sends the tablet’s outbox', async () => {
  await createVisit(tablet.session, TANAKA);
  await purgeVisit(visitId);

  await reconnectTablet();
  await phone.syncNow();

  expect(phone.visitNames).toEqual(['Mr Tanaka']);
  expect(tablet.state.records).toEqual(phone.state.records);
});

it('keeps the text of a pending entry for the purged visit', async () => {
  await createJournalEntry(tablet.session, { visitId, at: AT, topics: 'Matthew 5' });
  await purgeVisit(visitId);

  await reconnectTablet();

  expect(tablet.state.rejections).toMatchObject([
    { subjectName: 'Marta Okafor', mutation: { fields: { topics: 'Matthew 5' } } },
  ]);
});

it('does not create a purged visit again from a push whose reply was lost', async () => {
  tablet.network = 'losingReplies';
  const tanakaId = await createVisit(tablet.session, TANAKA);
  await tablet.session.sync.waitUntilIdle();
  await purgeVisit(tanakaId);

  await reconnectTablet();

  expect(tablet.visitNames).toEqual(['Marta Okafor']);
  expect(tablet.state).toMatchObject({ pendingCount: 0, rejections: [] });
});
