import type { RecordLists } from '@/lib/storage/recordLists';
import type { MutationInput } from '@/models/mutations';
import {
  buildFavourite,
  buildJournalEntry,
  buildRecordSet,
  buildReminder,
  buildUser,
  buildVisit,
  FAMILY_ID,
  PERSONAL_SCOPE_ID,
} from '@test/factories';

import { applyOutbox } from './applyOutbox';

const visit = buildVisit({ name: 'Marta', notes: 'Side door' });
const recordId = visit.id;
const createFields = { scopeId: FAMILY_ID, name: 'Pending name', firstContactAt: '2027-01-08' };

function applyMutation(lists: Partial<RecordLists>, input: MutationInput) {
  const records = buildRecordSet(lists);
  const item = {
    sequence: 0,
    mutation: { ...input, id: 'mutation' },
    savedAt: '2027-01-08T10:00:00Z',
    visitId: visit.id,
    subjectName: visit.name,
  };
  applyOutbox(records, [item], buildUser());
  return records;
}

it('changes only the fields of an update', () => {
  const fields = { name: 'Marta Okafor' };

  const records = applyMutation({ visits: [visit] }, { type: 'visit.update', recordId, fields });

  expect(records.visits.get(recordId)).toEqual({ ...visit, ...fields });
});

it('ignores a pending create whose visit has arrived', () => {
  const records = applyMutation(
    { visits: [visit] },
    { type: 'visit.create', recordId, fields: createFields },
  );

  expect(records.visits.get(recordId)).toBe(visit);
});

it('ignores a pending create whose entry has arrived', () => {
  const entry = buildJournalEntry({ visitId: visit.id, topics: 'From the server' });

  const records = applyMutation(
    { visits: [visit], journalEntries: [entry] },
    {
      type: 'journalEntry.create',
      recordId: entry.id,
      fields: { visitId: visit.id, at: entry.at },
    },
  );

  expect(records.journals.get(visit.id)).toEqual([entry]);
});

it('shows a visit created for a former family as personal', () => {
  const records = applyMutation({}, { type: 'visit.create', recordId, fields: createFields });

  expect(records.visits.get(recordId)?.scopeId).toBe(PERSONAL_SCOPE_ID);
});

it('removes the star and reminders of a deleted visit', () => {
  const records = applyMutation(
    {
      visits: [visit],
      favourites: [buildFavourite({ visitId: visit.id })],
      reminders: [buildReminder({ visitId: visit.id })],
    },
    { type: 'visit.delete', recordId },
  );

  expect([records.favourites.size, records.reminders.size]).toEqual([0, 0]);
});

it('does not star a visit that was deleted meanwhile', () => {
  const records = applyMutation(
    { visits: [{ ...visit, deleted: true }] },
    { type: 'favourite.create', recordId },
  );

  expect(records.favourites.size).toBe(0);
});
