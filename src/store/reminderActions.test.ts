import { createSignedInDevice, getPendingMutations } from '@test/createTestDevice';
import { DEVICE_ID } from '@test/factories';
import {
  buildDate,
  buildPlannedVisits,
  buildTimestamp,
  buildVisitWithReminders,
  getPlannedSummary,
  NOW,
  PLAN_WITH_REMINDER,
  VISIT_ID,
} from '@test/reminderFixtures';

import { cancelReminder, createReminder, restoreReminder, updateReminder } from './reminderActions';

jest.useFakeTimers({ now: NOW });

const values = { fireAt: buildDate(9), message: 'Ring first' };

it('creates a reminder for this device', async () => {
  const app = await createSignedInDevice(buildPlannedVisits({}));

  await createReminder(app.session, VISIT_ID, values);

  expect(getPendingMutations(app)).toMatchObject([
    {
      type: 'reminder.create',
      fields: { fireAt: buildTimestamp(9), message: 'Ring first', deviceId: DEVICE_ID },
    },
  ]);
});

it('passes a changed reminder to this device', async () => {
  const app = await createSignedInDevice(
    buildPlannedVisits({ reminders: [{ deviceId: 'tablet' }] }),
  );

  await updateReminder(app.session, getPlannedSummary(app).reminders[0]!, values);

  expect(getPlannedSummary(app).reminders).toMatchObject([{ deviceId: DEVICE_ID }]);
});

describe('the limit of 64', () => {
  it('refuses the 65th reminder', async () => {
    const app = await createSignedInDevice(buildPlannedVisits({}, buildVisitWithReminders(64)));

    await expect(createReminder(app.session, VISIT_ID, values)).rejects.toMatchObject({
      code: 'reminder_limit',
    });
  });

  it.each([
    ['63 upcoming', buildVisitWithReminders(63)],
    ['64 past', buildVisitWithReminders(64, { fireAt: buildTimestamp(5) })],
    ['64 cancelled', buildVisitWithReminders(64, { state: 'cancelled' })],
  ])('accepts a reminder beside %s ones', async (_description, otherVisit) => {
    const app = await createSignedInDevice(buildPlannedVisits({}, otherVisit));

    await createReminder(app.session, VISIT_ID, values);

    expect(getPlannedSummary(app).reminders).toHaveLength(1);
  });

  it('allows moving the 64th reminder', async () => {
    const app = await createSignedInDevice(
      buildPlannedVisits(PLAN_WITH_REMINDER, buildVisitWithReminders(63)),
    );

    await updateReminder(app.session, getPlannedSummary(app).reminders[0]!, values);

    expect(getPlannedSummary(app).reminders).toMatchObject([{ fireAt: buildTimestamp(9) }]);
  });

  it('refuses to restore a reminder as the 65th', async () => {
    const app = await createSignedInDevice(
      buildPlannedVisits(PLAN_WITH_REMINDER, buildVisitWithReminders(63)),
    );
    const reminder = getPlannedSummary(app).reminders[0]!;
    await cancelReminder(app.session, reminder);
    await createReminder(app.session, VISIT_ID, values);

    await expect(restoreReminder(app.session, reminder)).rejects.toMatchObject({
      code: 'reminder_limit',
    });
  });
});
