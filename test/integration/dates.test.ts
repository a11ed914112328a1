// jest.config.js runs this file at UTC-10 and at UTC+13.
import { format } from 'date-fns/format';

import { createJournalEntry } from '@/store/journalActions';
import { createVisit, updateVisit } from '@/store/visitActions';

import { signInDevice, signUpDevice, type TestDevice } from './devices';
import { setUpServer } from './setUpServer';

const server = setUpServer();
const MARTA = { name: 'Marta Okafor', firstContactAt: '2026-06-15' };
// Both ends of a year, a leap day, and the days on which Auckland changes its clocks.
const CALENDAR_DATES = ['2026-01-01', '2025-12-31', '2024-02-29', '2026-04-05', '2026-09-27'];

/** Returns the visit as a second device reads it from its storage. */
async function readOnSecondDevice(phone: TestDevice) {
  await phone.syncNow();
  const tablet = await signInDevice(phone);
  await tablet.restartApp();
  return tablet.state.summaries[0]!;
}

it.each(CALENDAR_DATES)('keeps a first contact on %s on that day', async (firstContactAt) => {
  const phone = await signUpDevice(server.url);

  await createVisit(phone.session, { ...MARTA, firstContactAt });

  const { visit, lastVisitTime } = await readOnSecondDevice(phone);
  expect(visit.firstContactAt).toBe(firstContactAt);
  expect(format(lastVisitTime, 'yyyy-MM-dd')).toBe(firstContactAt);
});

it('keeps an edited first contact on its day', async () => {
  const phone = await signUpDevice(server.url);
  const visitId = await createVisit(phone.session, MARTA);

  await updateVisit(phone.session, visitId, { firstContactAt: '2025-12-31' });

  expect((await readOnSecondDevice(phone)).visit.firstContactAt).toBe('2025-12-31');
});

it.each(['2026-12-31T23:59:59.999', '2027-01-01T00:00:00.000'])(
  'keeps an entry at the local time %s',
  async (localTime) => {
    const phone = await signUpDevice(server.url);
    const visitId = await createVisit(phone.session, MARTA);
    const at = new Date(localTime);

    await createJournalEntry(phone.session, { visitId, at: at.toISOString() });

    const { journal } = await readOnSecondDevice(phone);
    expect(journal.map((entry) => new Date(entry.at))).toEqual([at]);
  },
);
