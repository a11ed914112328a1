import { buildSummaries, buildUser, FAMILY_ID, OTHER_USER_ID } from '@test/factories';
import {
  buildDate,
  buildPlannedSummary,
  buildPlannedVisits,
  buildTimestamp,
  NOW,
  PLAN_WITH_REMINDER,
} from '@test/reminderFixtures';

import { countFollowUps, findFollowUp, getFollowUpText, groupFollowUps } from './followUps';

describe('findFollowUp', () => {
  it.each([
    ['overdue', 'the last minute of yesterday', buildTimestamp(7, 23, 59)],
    ['today', 'the first minute of today', buildTimestamp(8, 0, 0)],
    ['today', 'the last minute of today', buildTimestamp(8, 23, 59)],
    ['upcoming', 'the first minute of tomorrow', buildTimestamp(9, 0, 0)],
    ['undated', 'no date', null],
  ])('has the status %s for %s', (expectedStatus, _description, nextVisitAt) => {
    const summary = buildPlannedSummary({ entries: [{ followUpPlan: 'Call', nextVisitAt }] });

    expect(findFollowUp(summary, NOW)?.status).toBe(expectedStatus);
  });

  it('counts the whole of a 25-hour day as today', () => {
    const nextVisitAt = new Date(2027, 3, 4, 23, 45).toISOString();
    const summary = buildPlannedSummary({ entries: [{ nextVisitAt }] });

    expect(findFollowUp(summary, new Date(2027, 3, 4, 0, 5))?.status).toBe('today');
  });

  it('is settled by a later conversation', () => {
    const summary = buildPlannedSummary({
      entries: [{ nextVisitAt: buildTimestamp(5) }, { at: buildTimestamp(6) }],
      reminders: [{ fireAt: buildTimestamp(5) }],
    });

    expect(findFollowUp(summary, NOW)).toBeNull();
  });

  it('stays overdue after a "Not at home"', () => {
    const summary = buildPlannedSummary({
      entries: [
        { nextVisitAt: buildTimestamp(5) },
        { at: buildTimestamp(6), outcome: 'not_at_home' },
      ],
    });

    expect(findFollowUp(summary, NOW)?.status).toBe('overdue');
  });

  it.each([
    ['no plan', []],
    ['an undated plan', [{ followUpPlan: 'Call' }]],
  ])('takes its time from the reminder of a visit with %s', (_description, entries) => {
    const summary = buildPlannedSummary({ entries, reminders: [{ fireAt: buildTimestamp(12) }] });

    expect(findFollowUp(summary, NOW)?.dueTime).toBe(buildDate(12).getTime());
  });

  it('prefers a reminder that is due today to a plan for a later day', () => {
    const summary = buildPlannedSummary({
      ...PLAN_WITH_REMINDER,
      reminders: [{ fireAt: buildTimestamp(8, 16) }],
    });

    expect(findFollowUp(summary, NOW)).toMatchObject({ status: 'today', plan: null });
  });

  it('describes a reminder without a plan by its message', () => {
    const summary = buildPlannedSummary({ reminders: [{ message: 'Ring first' }] });

    expect(getFollowUpText(findFollowUp(summary, NOW)!)).toBe('Ring first');
  });
});

describe('groupFollowUps', () => {
  it('sorts a group earliest first', () => {
    const summaries = buildSummaries(
      buildPlannedVisits(
        { entries: [{ nextVisitAt: buildTimestamp(20) }] },
        { reminders: [{ fireAt: buildTimestamp(10) }] },
      ),
    );

    const { upcoming } = groupFollowUps(summaries, NOW);

    expect(upcoming.map(({ dueTime }) => new Date(dueTime))).toEqual([
      buildDate(10),
      buildDate(20),
    ]);
  });

  it('lists a visit with a plan and several reminders once', () => {
    const summary = buildPlannedSummary({ ...PLAN_WITH_REMINDER, reminders: [{}, {}] });

    expect(countFollowUps(groupFollowUps([summary], NOW))).toBe(1);
  });

  it('moves an unchanged plan to today when its day comes', () => {
    const summary = buildPlannedSummary({ entries: [{ nextVisitAt: buildTimestamp(15) }] });
    groupFollowUps([summary], NOW);

    expect(groupFollowUps([summary], buildDate(15)).today).toHaveLength(1);
  });

  describe('for one member of a family', () => {
    const planner = buildUser({ familyId: FAMILY_ID });
    const visit = { scopeId: FAMILY_ID };
    const entries = [{ authorId: OTHER_USER_ID, nextVisitAt: buildTimestamp(15) }];

    it('leaves out another member’s plan', () => {
      const summary = buildPlannedSummary({ visit, entries });

      expect(countFollowUps(groupFollowUps([summary], NOW, planner))).toBe(0);
    });

    it('keeps the user’s reminder for another member’s plan', () => {
      const summary = buildPlannedSummary({
        visit,
        entries,
        reminders: PLAN_WITH_REMINDER.reminders,
      });

      expect(groupFollowUps([summary], NOW, planner).upcoming).toMatchObject([
        { plan: null, reminder: { id: 'reminder' } },
      ]);
    });

    it('keeps any plan on a personal visit', () => {
      const summary = buildPlannedSummary({ entries });

      expect(countFollowUps(groupFollowUps([summary], NOW, planner))).toBe(1);
    });
  });
});
