import '@/i18n';

import {
  buildDate,
  buildPlannedSummary,
  buildTimestamp,
  NOW,
  PLAN_WITH_REMINDER,
} from '@test/reminderFixtures';

import {
  findPlanReminder,
  getDefaultFireAt,
  getMovedFireAt,
  getOpenReminders,
  reminderFormSchema,
} from './reminders';

jest.useFakeTimers({ now: NOW });

describe('reminderFormSchema', () => {
  it.each([
    ['a past time', { fireAt: buildDate(8, 11, 59), message: '' }, 'Choose a future time'],
    ['the current time', { fireAt: NOW, message: '' }, 'Choose a future time'],
    [
      'a long message',
      { fireAt: buildDate(9), message: 'a'.repeat(121) },
      'Use 120 characters or fewer',
    ],
  ])('refuses %s', (_description, values, expectedMessage) => {
    expect(reminderFormSchema.safeParse(values).error?.issues).toMatchObject([
      { message: expectedMessage },
    ]);
  });

  it('trims the message', () => {
    expect(reminderFormSchema.parse({ fireAt: buildDate(9), message: ' Ring ' }).message).toBe(
      'Ring',
    );
  });
});

describe('getOpenReminders', () => {
  const firedReminder = { id: 'fired', fireAt: buildTimestamp(5) };

  it('keeps a fired reminder after a "Not at home"', () => {
    const summary = buildPlannedSummary({
      entries: [{ at: buildTimestamp(6), outcome: 'not_at_home' }],
      reminders: [firedReminder],
    });

    expect(getOpenReminders(summary, NOW)).toMatchObject([firedReminder]);
  });

  it('drops a fired reminder after a later conversation', () => {
    const summary = buildPlannedSummary({
      entries: [{ at: buildTimestamp(6) }],
      reminders: [firedReminder],
    });

    expect(getOpenReminders(summary, NOW)).toEqual([]);
  });

  it('drops a fired reminder whose plan was settled ahead of time', () => {
    const summary = buildPlannedSummary({
      entries: [{ nextVisitAt: firedReminder.fireAt }, { at: buildTimestamp(4) }],
      reminders: [firedReminder],
    });

    expect(getOpenReminders(summary, NOW)).toEqual([]);
  });

  it('drops a reminder of an earlier day once there is a later one', () => {
    const summary = buildPlannedSummary({ reminders: [firedReminder, { id: 'later' }] });

    expect(getOpenReminders(summary, NOW)).toMatchObject([{ id: 'later' }]);
  });

  it('keeps a reminder that fired today beside a later one', () => {
    const summary = buildPlannedSummary({ reminders: [{ fireAt: buildTimestamp(8) }, {}] });

    expect(getOpenReminders(summary, NOW)).toHaveLength(2);
  });
});

describe('findPlanReminder', () => {
  const { entries } = PLAN_WITH_REMINDER;

  it('returns the reminder closest to the next visit', () => {
    const { reminders, openPlan } = buildPlannedSummary({
      entries,
      reminders: [
        { fireAt: buildTimestamp(14, 19) },
        { id: 'closest', fireAt: buildTimestamp(15, 9) },
        { fireAt: buildTimestamp(15, 18) },
      ],
    });

    expect(findPlanReminder(reminders, openPlan)?.id).toBe('closest');
  });

  it('ignores a reminder more than a day from the next visit', () => {
    const { reminders, openPlan } = buildPlannedSummary({
      entries,
      reminders: [{ fireAt: buildTimestamp(13) }],
    });

    expect(findPlanReminder(reminders, openPlan)).toBeNull();
  });

  it('ignores a reminder from before the conversation', () => {
    const { reminders, openPlan } = buildPlannedSummary({
      entries: [{ at: buildTimestamp(8, 11), nextVisitAt: buildTimestamp(8, 17) }],
      reminders: [{ fireAt: buildTimestamp(8, 10) }],
    });

    expect(findPlanReminder(reminders, openPlan)).toBeNull();
  });
});

describe('getMovedFireAt', () => {
  it.each([
    ['keeps the lead time', buildTimestamp(15, 9), buildDate(22, 16), buildDate(22, 15)],
    [
      'drops a lead time that has passed',
      buildTimestamp(15, 9),
      buildDate(8, 12),
      buildDate(8, 12),
    ],
    [
      'moves a distant reminder to the visit itself',
      buildTimestamp(10),
      buildDate(22),
      buildDate(22),
    ],
  ])('%s', (_description, fireAt, nextVisitAt, expected) => {
    const { reminders, openPlan } = buildPlannedSummary({
      ...PLAN_WITH_REMINDER,
      reminders: [{ fireAt }],
    });

    expect(getMovedFireAt(reminders[0]!, openPlan, nextVisitAt, NOW)).toEqual(expected);
  });
});

describe('getDefaultFireAt', () => {
  it('suggests the time of a plan that has no reminder', () => {
    const summary = buildPlannedSummary({ entries: PLAN_WITH_REMINDER.entries });

    expect(getDefaultFireAt(summary, NOW)).toEqual(buildDate(15));
  });

  it('suggests tomorrow morning for an overdue plan', () => {
    const summary = buildPlannedSummary({ entries: [{ nextVisitAt: buildTimestamp(5) }] });

    expect(getDefaultFireAt(summary, NOW)).toEqual(buildDate(9, 10, 0));
  });
});
