import { buildDate, buildPlannedSummary, buildTimestamp, NOW } from '@test/reminderFixtures';

import { findFollowUp } from './followUps';
import { getQuickDate } from './nextVisit';
import { getMovedFireAt } from './reminders';
import { createRescheduleSchema, getLaterToday, getRescheduleValues } from './rescheduling';

jest.useFakeTimers({ now: NOW });

describe('getRescheduleValues', () => {
  it.each([
    ['its own date for an upcoming plan', { nextVisitAt: buildTimestamp(15) }, buildDate(15)],
    [
      'tomorrow at the same time for an overdue plan',
      { nextVisitAt: buildTimestamp(5, 18) },
      buildDate(9, 18),
    ],
    [
      'tomorrow at the entry’s time for an undated plan',
      { at: buildTimestamp(1, 15), followUpPlan: 'Call' },
      buildDate(9, 15),
    ],
  ])('suggests %s', (_description, entry, expected) => {
    const followUp = findFollowUp(buildPlannedSummary({ entries: [entry] }), NOW)!;

    expect(getRescheduleValues(followUp, NOW).dueAt).toEqual(expected);
  });

  it.each([
    [true, 'a plan’s first date', null],
    [false, 'a dated plan without a reminder', buildTimestamp(15)],
  ])('sets shouldRemind to %s for %s', (expected, _description, nextVisitAt) => {
    const summary = buildPlannedSummary({ entries: [{ followUpPlan: 'Call', nextVisitAt }] });

    expect(getRescheduleValues(findFollowUp(summary, NOW)!, NOW).shouldRemind).toBe(expected);
  });
});

describe('getLaterToday', () => {
  it.each([
    ['keeps a clock time that is still to come', buildDate(9, 16), NOW, buildDate(8, 16)],
    [
      'replaces a past clock time with the next hour',
      buildDate(9, 9),
      buildDate(8, 12, 20),
      buildDate(8, 13, 0),
    ],
    [
      'stays within the last hour of the day',
      buildDate(9, 9),
      buildDate(8, 23, 20),
      buildDate(8, 23, 59),
    ],
  ])('%s', (_description, time, now, expected) => {
    expect(getLaterToday(time, now)).toEqual(expected);
  });
});

it('refuses a next visit that precedes its entry', () => {
  const { openPlan } = buildPlannedSummary({
    entries: [{ at: buildTimestamp(10), followUpPlan: 'Call' }],
  });

  const { error } = createRescheduleSchema(openPlan).safeParse({
    dueAt: buildDate(9),
    shouldRemind: false,
  });

  expect(error?.issues).toMatchObject([{ path: ['dueAt'] }]);
});

// Pacific/Auckland changes its clocks on 4 April and 26 September 2027.
describe.each([
  ['April', new Date(2027, 3, 1, 10, 30), new Date(2027, 3, 8, 10, 30)],
  ['September', new Date(2027, 8, 23, 10, 30), new Date(2027, 8, 30, 10, 30)],
])('across the clock change in %s', (_month, dueAt, expected) => {
  it('keeps 10:30 for a reminder that moves one week with its plan', () => {
    const { reminders, openPlan } = buildPlannedSummary({
      entries: [{ nextVisitAt: dueAt.toISOString() }],
      reminders: [{ fireAt: dueAt.toISOString() }],
    });

    const fireAt = getMovedFireAt(reminders[0]!, openPlan, getQuickDate(7, dueAt, dueAt), dueAt);

    expect(fireAt).toEqual(expected);
  });
});
