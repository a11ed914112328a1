import type { Reminder } from '@/models/records';
import { createSignedInDevice } from '@test/createTestDevice';
import {
  buildPlannedVisits,
  buildTimestamp,
  getPlannedSummary,
  NOW,
  PLAN_WITH_REMINDER,
  VISIT_ID,
} from '@test/reminderFixtures';

import { createJournalEntry, deleteJournalEntry, updateJournalEntry } from './journalActions';
import { updatePlanReminder } from './planReminderActions';

jest.useFakeTimers({ now: NOW });

const plan = { id: 'plan', visitId: VISIT_ID };
const newEntry = { visitId: VISIT_ID, at: NOW.toISOString() };

async function openVisit(data = buildPlannedVisits(PLAN_WITH_REMINDER)) {
  const app = await createSignedInDevice(data);
  const previousSummary = getPlannedSummary(app);
  return {
    session: app.session,
    getReminders: () => getPlannedSummary(app).reminders,
    updateReminders: (entryId: string, shouldRemind = true) =>
      updatePlanReminder(app.session, { previousSummary, entryId, shouldRemind }),
  };
}

it.each([
  [true, [{ fireAt: buildTimestamp(22) }]],
  [false, []],
])('follows shouldRemind=%s for a new entry with a next visit', async (shouldRemind, expected) => {
  const { session, getReminders, updateReminders } = await openVisit(buildPlannedVisits({}));
  const { id } = await createJournalEntry(session, {
    ...newEntry,
    nextVisitAt: buildTimestamp(22),
  });

  await updateReminders(id, shouldRemind);

  expect(getReminders()).toMatchObject(expected);
});

it.each([
  [
    'moves the reminder with the date',
    { nextVisitAt: buildTimestamp(22) },
    [{ id: 'reminder', fireAt: buildTimestamp(22) }],
  ],
  ['cancels the reminder when the date is removed', { nextVisitAt: null }, []],
  ['keeps the reminder when only text changes', { topics: 'Hope' }, PLAN_WITH_REMINDER.reminders],
])('%s', async (_description, fields, expected) => {
  const { session, getReminders, updateReminders } = await openVisit();
  await updateJournalEntry(session, plan, fields);

  await updateReminders(plan.id);

  expect(getReminders()).toMatchObject(expected);
});

it('cancels the reminder when the switch is turned off', async () => {
  const { getReminders, updateReminders } = await openVisit();

  await updateReminders(plan.id, false);

  expect(getReminders()).toEqual([]);
});

it('cancels the reminder of a deleted entry', async () => {
  const { session, getReminders, updateReminders } = await openVisit();
  await deleteJournalEntry(session, plan);

  await updateReminders(plan.id);

  expect(getReminders()).toEqual([]);
});

it('cancels the reminder and reports it when the date moves into the past', async () => {
  const { session, getReminders, updateReminders } = await openVisit();
  await updateJournalEntry(session, plan, { nextVisitAt: buildTimestamp(5) });

  await expect(updateReminders(plan.id)).rejects.toMatchObject({ code: 'reminder_in_past' });

  expect(getReminders()).toEqual([]);
});

it('cancels the reminder of the plan that a new conversation settles', async () => {
  const { session, getReminders, updateReminders } = await openVisit();
  const { id } = await createJournalEntry(session, newEntry);

  await updateReminders(id);

  expect(getReminders()).toEqual([]);
});

it.each([
  ['a backdated conversation', { at: buildTimestamp(1, 8) }],
  ['a "Not at home"', { outcome: 'not_at_home' as const }],
])('keeps the open plan’s reminder after %s', async (_description, fields) => {
  const { session, getReminders, updateReminders } = await openVisit();
  const { id } = await createJournalEntry(session, { ...newEntry, ...fields });

  await updateReminders(id);

  expect(getReminders()).toMatchObject(PLAN_WITH_REMINDER.reminders);
});

it('keeps the open plan’s reminder when an earlier entry with the same date is deleted', async () => {
  const earlierEntry = {
    id: 'earlier',
    visitId: VISIT_ID,
    at: buildTimestamp(1, 8),
    nextVisitAt: buildTimestamp(15),
  };
  const entries = [earlierEntry, ...PLAN_WITH_REMINDER.entries];
  const { session, getReminders, updateReminders } = await openVisit(
    buildPlannedVisits({ ...PLAN_WITH_REMINDER, entries }),
  );
  await deleteJournalEntry(session, earlierEntry);

  await updateReminders(earlierEntry.id);

  expect(getReminders()).toMatchObject(PLAN_WITH_REMINDER.reminders);
});

describe('deleting the conversation that settled a plan', () => {
  const laterEntry = { ...newEntry, id: 'later' };
  const cancelledReminder = { id: 'reminder', state: 'cancelled' as const };

  async function deleteLaterEntry(nextVisitAt: string, overrides: Partial<Reminder>[]) {
    const reminders = overrides.map((reminder) => ({ fireAt: nextVisitAt, ...reminder }));
    const { session, getReminders, updateReminders } = await openVisit(
      buildPlannedVisits({ entries: [{ nextVisitAt }, laterEntry], reminders }),
    );
    await deleteJournalEntry(session, laterEntry);
    await updateReminders(laterEntry.id);
    return getReminders();
  }

  it('restores the plan’s reminder', async () => {
    expect(await deleteLaterEntry(buildTimestamp(15), [cancelledReminder])).toMatchObject([
      { id: 'reminder', state: 'scheduled' },
    ]);
  });

  it('does not restore a reminder whose time has passed', async () => {
    expect(await deleteLaterEntry(buildTimestamp(5), [cancelledReminder])).toEqual([]);
  });

  it('does not give the plan a second reminder', async () => {
    const reminders = [cancelledReminder, { id: 'other', fireAt: buildTimestamp(15, 9) }];

    expect(await deleteLaterEntry(buildTimestamp(15), reminders)).toMatchObject([{ id: 'other' }]);
  });
});

it('leaves the open plan’s reminder cancelled after a "Not at home"', async () => {
  const reminders = [{ fireAt: buildTimestamp(15), state: 'cancelled' as const }];
  const { session, getReminders, updateReminders } = await openVisit(
    buildPlannedVisits({ ...PLAN_WITH_REMINDER, reminders }),
  );
  const { id } = await createJournalEntry(session, { ...newEntry, outcome: 'not_at_home' });

  await updateReminders(id);

  expect(getReminders()).toEqual([]);
});
