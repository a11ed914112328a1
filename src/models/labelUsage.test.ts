import {
  buildLabel,
  buildSummaries,
  buildUser,
  buildVisit,
  FAMILY_ID,
  PERSONAL_SCOPE_ID,
} from '@test/factories';

import { buildLabelSections, countLabelVisits } from './labelUsage';
import type { Visit } from './records';

function listMemberScopeIds(visits: Visit[]) {
  const labels = [buildLabel(), buildLabel({ scopeId: FAMILY_ID })];
  const state = { user: buildUser({ familyId: FAMILY_ID }), summaries: buildSummaries({ visits }) };
  return buildLabelSections(labels, state).map((section) => section.scopeId);
}

it('counts the visits that have the label and are not deleted', () => {
  const label = buildLabel();
  const labelIds = [label.id];
  const visits = [buildVisit({ labelIds }), buildVisit({ labelIds, deleted: true }), buildVisit()];

  expect(countLabelVisits(buildSummaries({ visits, labels: [label] }), [label.id])).toBe(1);
});

it('sorts the labels by name, ignoring case', () => {
  const labels = ['Pending', 'evenings', 'Bible Study'].map((name) => buildLabel({ name }));

  const [section] = buildLabelSections(labels, { user: buildUser(), summaries: [] });

  expect(section?.usages.map(({ label }) => label.name)).toEqual([
    'Bible Study',
    'evenings',
    'Pending',
  ]);
});

it('lists a member’s personal labels after the family’s while there is a personal visit', () => {
  expect(listMemberScopeIds([buildVisit()])).toEqual([FAMILY_ID, PERSONAL_SCOPE_ID]);
});

it('omits a member’s personal labels once the last personal visit is deleted', () => {
  const visits = [buildVisit({ deleted: true }), buildVisit({ scopeId: FAMILY_ID })];

  expect(listMemberScopeIds(visits)).toEqual([FAMILY_ID]);
});
