import { buildRejection } from '@test/buildRejection';
import { buildLabel, buildRecordSet, buildVisit } from '@test/factories';

import { canRetryRejection } from './rejections';

it.each([
  ['visible', true, [buildVisit({ id: 'visit' })]],
  ['deleted', false, [buildVisit({ id: 'visit', deleted: true })]],
  ['missing', false, []],
])('for a change to a %s visit, returns %s', (_state, expected, visits) => {
  const rejection = buildRejection(
    { type: 'favourite.create', recordId: 'visit' },
    { visitId: 'visit' },
  );

  expect(canRetryRejection(rejection, buildRecordSet({ visits }))).toBe(expected);
});

it.each([
  ['visible', true, [buildLabel({ id: 'label' })]],
  ['deleted', false, []],
])('for a change to a %s label, returns %s', (_state, expected, labels) => {
  const rejection = buildRejection({
    type: 'label.update',
    recordId: 'label',
    fields: { name: 'Evenings' },
  });

  expect(canRetryRejection(rejection, buildRecordSet({ labels }))).toBe(expected);
});
