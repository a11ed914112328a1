import {
  buildPlannedSummary,
  buildTimestamp,
  NOW,
  PLAN_WITH_REMINDER,
} from '@test/reminderFixtures';

import { settlesPlanWithBlankEntry, shouldHaveReminder } from './journalDraft';
import { getNewEntryValues, type JournalEntryValues } from './journalEntryForm';

const plannedSummary = buildPlannedSummary(PLAN_WITH_REMINDER);

function buildDraft(
  editedEntryId: string | null,
  changes: Partial<JournalEntryValues>,
  initialOverrides: Partial<JournalEntryValues> = {},
) {
  const initialValues = { ...getNewEntryValues(NOW), ...initialOverrides };
  const values = { ...initialValues, ...changes };
  return { visitId: 'visit', editedEntryId, newEntryId: 'new', initialValues, values };
}

describe('settlesPlanWithBlankEntry', () => {
  it.each([
    [true, 'only spaces', buildDraft(null, { topics: '  ' })],
    [false, 'topics', buildDraft(null, { topics: 'Hope' })],
    [false, 'a title in the publication input', buildDraft(null, { publicationInput: 'Bible' })],
    [false, 'a next-visit date', buildDraft(null, { nextVisitAt: buildTimestamp(22) })],
    [false, 'a date before the plan', buildDraft(null, { at: buildTimestamp(1, 8) })],
    [false, 'an existing entry', buildDraft('plan', {})],
  ])('is %s for a draft with %s', (expected, _description, draft) => {
    expect(settlesPlanWithBlankEntry(draft, plannedSummary)).toBe(expected);
  });

  it('is false for a visit without an open plan', () => {
    expect(settlesPlanWithBlankEntry(buildDraft(null, {}), buildPlannedSummary({}))).toBe(false);
  });
});

describe('shouldHaveReminder', () => {
  const datedValues = { nextVisitAt: buildTimestamp(15) };

  it('keeps a reminder that was set after the editor opened', () => {
    const draft = buildDraft('plan', { topics: 'Hope' });

    expect(shouldHaveReminder(draft, plannedSummary)).toBe(true);
  });

  it('does not restore a reminder that was cancelled after the editor opened', () => {
    const draft = buildDraft('plan', { topics: 'Hope' }, datedValues);
    const summary = buildPlannedSummary({ entries: PLAN_WITH_REMINDER.entries });

    expect(shouldHaveReminder(draft, summary)).toBe(false);
  });

  it('follows a switch that the user changed', () => {
    const draft = buildDraft('plan', { shouldRemind: false }, datedValues);

    expect(shouldHaveReminder(draft, plannedSummary)).toBe(false);
  });
});
