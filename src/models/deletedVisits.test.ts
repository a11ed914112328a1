import { subHours } from 'date-fns/subHours';

import { buildJournalEntry, buildRecordSet, buildVisit } from '@test/factories';

import { listDeletedVisits } from './deletedVisits';

const NOW = new Date('2027-04-10T10:00:00Z');

function buildDeletedVisit(elapsedHours: number) {
  return buildVisit({ deleted: true, deletedAt: subHours(NOW, elapsedHours).toISOString() });
}

it('omits a visit that is not deleted', () => {
  expect(listDeletedVisits(buildRecordSet({ visits: [buildVisit()] }), NOW)).toEqual([]);
});

it('omits a visit 30 days after its deletion', () => {
  const records = buildRecordSet({ visits: [buildDeletedVisit(30 * 24)] });

  expect(listDeletedVisits(records, NOW)).toEqual([]);
});

it.each([
  [30, -1],
  [30, 23],
  [29, 24],
  [1, 30 * 24 - 1],
])('has %i days remaining %i hours after the deletion', (remainingDayCount, elapsedHours) => {
  const records = buildRecordSet({ visits: [buildDeletedVisit(elapsedHours)] });

  expect(listDeletedVisits(records, NOW)).toMatchObject([{ remainingDayCount }]);
});

it('lists the latest deletion first', () => {
  const [older, newer] = [buildDeletedVisit(2), buildDeletedVisit(1)];

  const deletedVisits = listDeletedVisits(buildRecordSet({ visits: [older, newer] }), NOW);

  expect(deletedVisits.map(({ visit }) => visit)).toEqual([newer, older]);
});

it('counts the entries of the visit’s own journal', () => {
  const visit = buildDeletedVisit(1);
  const journalEntries = [buildJournalEntry({ visitId: visit.id }), buildJournalEntry()];

  const deletedVisits = listDeletedVisits(buildRecordSet({ visits: [visit], journalEntries }), NOW);

  expect(deletedVisits).toMatchObject([{ entryCount: 1 }]);
});
