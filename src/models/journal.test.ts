import { buildJournalEntry, buildVisit } from '@test/factories';

import { findOpenPlan, findPreviousPlan, getLastVisitTime, sortJournal } from './journal';

describe('sortJournal', () => {
  it('puts a backdated entry in position, newest first', () => {
    const journal = ['2027-01-01T09:00:00Z', '2027-01-08T09:00:00Z', '2027-01-04T09:00:00Z'].map(
      (at) => buildJournalEntry({ at }),
    );

    expect(sortJournal(journal)).toEqual([journal[1], journal[2], journal[0]]);
  });

  it('compares timestamps of different precision by time', () => {
    const earlier = buildJournalEntry({ at: '2027-01-08T09:00:00Z' });
    const later = buildJournalEntry({ at: '2027-01-08T09:00:00.250000Z' });

    expect(sortJournal([earlier, later])).toEqual([later, earlier]);
  });
});

describe('findOpenPlan', () => {
  const plan = buildJournalEntry({ at: '2027-01-01T09:00:00Z', followUpPlan: 'Bring a Bible' });

  it('keeps the plan open after a not-at-home entry', () => {
    const attempt = buildJournalEntry({ at: '2027-01-08T09:00:00Z', outcome: 'not_at_home' });

    expect(findOpenPlan([plan, attempt])).toBe(plan);
  });

  it('treats a later conversation as settling the plan', () => {
    const conversation = buildJournalEntry({ at: '2027-01-08T09:00:00Z' });

    expect(findOpenPlan([plan, conversation])).toBeNull();
  });

  it('counts a next-visit date without text as a plan', () => {
    const entry = buildJournalEntry({ nextVisitAt: '2027-01-15T09:00:00Z' });

    expect(findOpenPlan([entry])).toBe(entry);
  });
});

describe('getLastVisitTime', () => {
  it.each([0, 23])('uses createdAt for a visit created on its first day at hour %i', (hour) => {
    const createdAt = new Date(2027, 0, 8, hour, 30);
    const visit = buildVisit({ firstContactAt: '2027-01-08', createdAt: createdAt.toISOString() });

    expect(getLastVisitTime(visit, [])).toBe(createdAt.getTime());
  });

  it('uses local midnight for an earlier first contact', () => {
    const visit = buildVisit({ firstContactAt: '2026-12-29', createdAt: '2027-01-08T09:00:00Z' });

    expect(getLastVisitTime(visit, [])).toBe(new Date(2026, 11, 29).getTime());
  });

  it('follows the latest entry of any outcome', () => {
    const attempt = buildJournalEntry({ at: '2027-01-08T09:00:00Z', outcome: 'not_at_home' });

    expect(getLastVisitTime(buildVisit(), [attempt])).toBe(Date.parse(attempt.at));
  });

  it('ignores an entry dated before first contact', () => {
    const visit = buildVisit({ firstContactAt: '2026-12-29' });
    const entry = buildJournalEntry({ at: '2026-06-01T09:00:00Z' });

    expect(getLastVisitTime(visit, [entry])).toBe(new Date(2026, 11, 29).getTime());
  });
});

describe('findPreviousPlan', () => {
  const plannedEntry = buildJournalEntry({ at: '2026-03-01T10:00:00Z', followUpPlan: 'Lesson 4' });
  const journal = [plannedEntry, buildJournalEntry({ at: '2026-03-15T10:00:00Z' })];

  it('finds the plan that was open at the time of a backdated entry', () => {
    expect(findPreviousPlan(journal, '2026-03-08T10:00:00Z')).toBe(plannedEntry);
  });

  it('ignores a plan that a later conversation settled', () => {
    expect(findPreviousPlan(journal, '2026-03-20T10:00:00Z')).toBeNull();
  });
});
