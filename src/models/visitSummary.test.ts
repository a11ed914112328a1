import {
  buildFavourite,
  buildJournalEntry,
  buildLabel,
  buildRecordSet,
  buildReminder,
  buildSummaries,
  buildVisit,
} from '@test/factories';

import { createRecordSet } from './records';
import { buildVisitList, updateVisitList } from './visitSummary';

const older = buildVisit({ firstContactAt: '2026-03-01' });
const newer = buildVisit({ firstContactAt: '2026-04-01' });

it('sorts a visit by its latest entry', () => {
  const entry = buildJournalEntry({ visitId: older.id, at: '2026-05-01T10:00:00Z' });

  const summaries = buildSummaries({ visits: [newer, older], journalEntries: [entry] });

  expect(summaries.map((summary) => summary.visit)).toEqual([older, newer]);
});

it('leaves out a deleted visit', () => {
  expect(buildSummaries({ visits: [buildVisit({ deleted: true })] })).toEqual([]);
});

it('skips a label that no longer exists', () => {
  const label = buildLabel();
  const visit = buildVisit({ labelIds: ['deleted-label', label.id] });

  expect(buildSummaries({ visits: [visit], labels: [label] })[0]?.labels).toEqual([label]);
});

it('leaves out a cancelled reminder', () => {
  const reminders = [buildReminder({ visitId: older.id, state: 'cancelled' })];

  expect(buildSummaries({ visits: [older], reminders })[0]?.reminders).toEqual([]);
});

it('replaces only the summary of the visit that changed', () => {
  const records = buildRecordSet({ visits: [older, newer] });
  const previous = buildVisitList(records);
  const changedRecords = createRecordSet(records);
  changedRecords.favourites.set(older.id, buildFavourite({ visitId: older.id }));

  const { summariesById } = buildVisitList(changedRecords, previous);

  expect(summariesById.get(older.id)?.isFavourite).toBe(true);
  expect(summariesById.get(newer.id)).toBe(previous.summariesById.get(newer.id));
});

it('sorts several new visits among the unchanged ones', () => {
  const previous = buildVisitList(buildRecordSet({ visits: [older, newer] }));
  const middle = buildVisit({ firstContactAt: '2026-03-15' });
  const oldest = buildVisit({ firstContactAt: '2026-02-01' });
  const newest = buildVisit({ firstContactAt: '2026-05-01' });
  const records = buildRecordSet({ visits: [older, newer, middle, oldest, newest] });

  const { summaries } = buildVisitList(records, previous);

  expect(summaries.map(({ visit }) => visit)).toEqual([newest, newer, middle, older, oldest]);
});

describe('updateVisitList', () => {
  const visitId = older.id;
  const records = buildRecordSet({ visits: [older, newer] });
  const previous = buildVisitList(records);

  it.each([
    [
      'a new entry',
      { journalEntries: [buildJournalEntry({ visitId, at: '2026-05-01T10:00:00Z' })] },
    ],
    ['a star', { favourites: [buildFavourite({ visitId })] }],
    ['a new reminder', { reminders: [buildReminder({ visitId })] }],
    ['a rename', { visits: [{ ...older, name: 'Renamed' }, newer] }],
    ['a deletion', { visits: [{ ...older, deleted: true }, newer] }],
  ])('equals a full build after %s', (_description, lists) => {
    const changedRecords = buildRecordSet({ visits: [older, newer], ...lists });

    const list = updateVisitList(changedRecords, previous, visitId);

    expect(list).toEqual(buildVisitList(changedRecords));
  });

  it('inserts a new visit in order', () => {
    const visit = buildVisit({ firstContactAt: '2026-03-15' });
    const changedRecords = buildRecordSet({ visits: [older, newer, visit] });

    const { summaries } = updateVisitList(changedRecords, previous, visit.id);

    expect(summaries.map((summary) => summary.visit)).toEqual([newer, visit, older]);
  });

  it('keeps the same array when the visit is unchanged', () => {
    expect(updateVisitList(records, previous, visitId).summaries).toBe(previous.summaries);
  });
});
