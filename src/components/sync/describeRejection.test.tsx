import type { MutationInput } from '@/models/mutations';
import { buildRejection } from '@test/buildRejection';
import { buildLabel, buildRecordSet } from '@test/factories';

import { describeRejection } from './describeRejection';

const NOW = new Date('2027-01-08T12:00:00Z');
const TIMESTAMP = '2027-01-08T10:30:00Z';
const { labels } = buildRecordSet({ labels: [buildLabel({ id: 'label', name: 'Interested' })] });
const [recordId, scopeId, visitId] = ['record', 'scope', 'visit'];

it.each<[string, MutationInput, Record<string, string>]>([
  [
    'New visit',
    {
      type: 'visit.create',
      recordId,
      fields: {
        scopeId,
        name: 'Marta',
        firstContactAt: '2027-01-08',
        labelIds: ['label'],
        notes: '',
      },
    },
    { Name: 'Marta', Labels: 'Interested', 'First contact': '8 Jan' },
  ],
  [
    'Edited visit',
    { type: 'visit.update', recordId, fields: { notes: 'Side door', lat: null, lng: null } },
    { Notes: 'Side door', Location: '(removed)' },
  ],
  ['Sharing with family', { type: 'visit.move', recordId, fields: { scopeId } }, {}],
  ['Deleting the visit', { type: 'visit.delete', recordId }, {}],
  ['Restoring the visit', { type: 'visit.restore', recordId }, {}],
  [
    'New entry',
    {
      type: 'journalEntry.create',
      recordId,
      fields: { visitId, at: TIMESTAMP, publications: ['Bible', 'Tract'] },
    },
    { 'Entry date': '8 Jan, 10:30 am', 'Publications placed': 'Bible, Tract' },
  ],
  [
    'Edited entry',
    { type: 'journalEntry.update', recordId, fields: { followUpPlan: 'Lesson 5' } },
    { 'Follow-up plan': 'Lesson 5' },
  ],
  ['Deleting an entry', { type: 'journalEntry.delete', recordId }, {}],
  [
    'New label',
    { type: 'label.create', recordId, fields: { scopeId, name: 'Evenings', color: '#17753F' } },
    { Name: 'Evenings', Colour: 'Green' },
  ],
  ['Edited label', { type: 'label.update', recordId, fields: { name: 'Late' } }, { Name: 'Late' }],
  ['Deleting the label', { type: 'label.delete', recordId }, {}],
  ['Adding a star', { type: 'favourite.create', recordId }, {}],
  ['Removing a star', { type: 'favourite.delete', recordId }, {}],
  [
    'New reminder',
    {
      type: 'reminder.create',
      recordId,
      fields: { visitId, deviceId: 'device', fireAt: TIMESTAMP, message: 'Call first' },
    },
    { 'Reminder time': '8 Jan, 10:30 am', Message: 'Call first' },
  ],
  [
    'Edited reminder',
    { type: 'reminder.update', recordId, fields: { state: 'cancelled' } },
    { 'Reminder time': '(removed)' },
  ],
])(
  'describes "%s" with the fields that the user entered',
  (expectedChange, input, expectedTexts) => {
    const { change, fields } = describeRejection(buildRejection(input), labels, NOW);

    const texts = fields.map(({ label, text }) => [label, text.normalize('NFKC')]);
    expect([change, Object.fromEntries(texts)]).toEqual([expectedChange, expectedTexts]);
  },
);

it.each([
  ['not_found', 'It was deleted, or is no longer shared with you.'],
  ['visit_deleted', 'The visit had been deleted.'],
  ['validation_failed', 'Some of these details were not accepted.'],
  ['already_shared', 'Your family already has this visit.'],
] as const)('explains the code %s', (errorCode, expected) => {
  const rejection = buildRejection({ type: 'visit.restore', recordId }, { errorCode });

  expect(describeRejection(rejection, labels, NOW).reason).toBe(expected);
});
