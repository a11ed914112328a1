import { buildRecordSet, buildVisit, FAMILY_ID } from '@test/factories';

import { findFamilyDuplicate } from './family';
import type { Visit } from './records';

const original = buildVisit({ scopeId: FAMILY_ID });
const copy = buildVisit({ originId: original.id });

function findDuplicateOfCopy(otherVisit: Visit) {
  return findFamilyDuplicate(
    copy,
    buildRecordSet({ visits: [copy, otherVisit] }).visits,
    FAMILY_ID,
  );
}

it.each([
  ['the visit that was copied', original],
  [
    'another copy that was moved to the family',
    buildVisit({ scopeId: FAMILY_ID, originId: original.id }),
  ],
  ['a soft-deleted original', { ...original, deleted: true }],
])('counts %s as a duplicate', (_description, visit) => {
  expect(findDuplicateOfCopy(visit)).toEqual(visit);
});

it.each([
  ['an unrelated family visit of the same name', buildVisit({ scopeId: FAMILY_ID })],
  ['another personal copy', buildVisit({ originId: original.id })],
])('does not count %s as a duplicate', (_description, visit) => {
  expect(findDuplicateOfCopy(visit)).toBeUndefined();
});
