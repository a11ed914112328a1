import { findFollowUp } from '@/models/followUps';
import { createSignedInDevice, getPendingMutations } from '@test/createTestDevice';
import {
  buildDate,
  buildPlannedVisits,
  buildTimestamp,
  buildVisitWithReminders,
  getPlannedSummary,
  NOW,
  PLAN_WITH_REMINDER,
} from '@test/reminderFixtures';

import { clearFollowUp, rescheduleFollowUp } from './followUpActions';

jest.useFakeTimers({ now: NOW });

const PLAN_WITHOUT_REMINDER = { entries: PLAN_WITH_REMINDER.entries };
const values = { dueAt: buildDate(22), shouldRemind: true };

async function openFollowUp(data = buildPlannedVisits(PLAN_WITH_REMINDER)) {
  const app = await createSignedInDevice(data);
  return { app, followUp: findFollowUp(getPlannedSummary(app), NOW)! };
}

describe('rescheduleFollowUp', () => {
  it('moves the plan together with its reminder', async () => {
    const { app, followUp } = await openFollowUp();

    await rescheduleFollowUp(app.session, followUp, values);

    expect(getPlannedSummary(app)).toMatchObject({
      openPlan: { nextVisitAt: buildTimestamp(22) },
      reminders: [{ id: 'reminder', fireAt: buildTimestamp(22) }],
    });
  });

  it('keeps a reminder that has its own message and day', async () => {
    const reminders = [{ fireAt: buildTimestamp(28), message: 'Send a card' }];
    const { app, followUp } = await openFollowUp(
      buildPlannedVisits({ ...PLAN_WITHOUT_REMINDER, reminders }),
    );

    await rescheduleFollowUp(app.session, followUp, { ...values, shouldRemind: false });

    expect(getPlannedSummary(app).reminders).toMatchObject(reminders);
  });

  it('cancels the reminder if shouldRemind is false', async () => {
    const { app, followUp } = await openFollowUp();

    await rescheduleFollowUp(app.session, followUp, { ...values, shouldRemind: false });

    expect(getPlannedSummary(app).reminders).toEqual([]);
  });

  it('creates a missing reminder if shouldRemind is true', async () => {
    const { app, followUp } = await openFollowUp(buildPlannedVisits(PLAN_WITHOUT_REMINDER));

    await rescheduleFollowUp(app.session, followUp, values);

    expect(getPlannedSummary(app).reminders).toMatchObject([{ fireAt: buildTimestamp(22) }]);
  });

  it('changes nothing if the reminder is refused', async () => {
    const { app, followUp } = await openFollowUp(
      buildPlannedVisits(PLAN_WITHOUT_REMINDER, buildVisitWithReminders(64)),
    );

    await expect(rescheduleFollowUp(app.session, followUp, values)).rejects.toMatchObject({
      code: 'reminder_limit',
    });

    expect(getPendingMutations(app)).toEqual([]);
  });

  it.each([
    ['a moved reminder', PLAN_WITH_REMINDER],
    ['a created reminder', PLAN_WITHOUT_REMINDER],
    [
      'an overdue reminder of another device',
      { reminders: [{ fireAt: buildTimestamp(5), deviceId: 'tablet' }] },
    ],
  ])('can be undone with %s', async (_description, plannedVisit) => {
    const { app, followUp } = await openFollowUp(buildPlannedVisits(plannedVisit));
    const undoChange = await rescheduleFollowUp(app.session, followUp, values);

    await undoChange();

    expect(getPlannedSummary(app)).toEqual(followUp.summary);
  });
});

describe('clearFollowUp', () => {
  it('removes the date and reminder but not the plan’s text', async () => {
    const { app, followUp } = await openFollowUp();

    await clearFollowUp(app.session, followUp);

    expect(getPlannedSummary(app)).toMatchObject({
      journal: [{ followUpPlan: 'Bring the brochure', nextVisitAt: null }],
      reminders: [],
    });
  });

  it('can be undone', async () => {
    const { app, followUp } = await openFollowUp();
    const undoChange = await clearFollowUp(app.session, followUp);

    await undoChange();

    expect(getPlannedSummary(app)).toEqual(followUp.summary);
  });
});
