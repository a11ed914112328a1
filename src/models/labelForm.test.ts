import { buildLabel, FAMILY_ID, PERSONAL_SCOPE_ID } from '@test/factories';

import { createLabelFormSchema, getNewLabelValues, type LabelFormValues } from './labelForm';

const label = buildLabel({ name: 'Café' });

function parseForm(values: Partial<LabelFormValues>, labelId?: string) {
  const defaults = getNewLabelValues([], PERSONAL_SCOPE_ID);
  return createLabelFormSchema([label], labelId).safeParse({ ...defaults, ...values });
}

it('trims the name', () => {
  expect(parseForm({ name: ' Evenings ' }).data?.name).toBe('Evenings');
});

it.each(['  ', 'x'.repeat(25)])('refuses the name %j for its length', (name) => {
  expect(parseForm({ name }).error?.issues).toMatchObject([{ path: ['name'] }]);
});

it.each(['Café', ' CAFÉ ', 'cafe\u0301'])('refuses %j as a name that the scope has', (name) => {
  expect(parseForm({ name }).error?.issues).toMatchObject([
    { path: ['name'], params: { messageKey: 'errors.label_name_taken' } },
  ]);
});

it('accepts a name that only the other scope has', () => {
  expect(parseForm({ name: 'Café', scopeId: FAMILY_ID }).success).toBe(true);
});

it('lets a label change the case of its own name', () => {
  expect(parseForm({ name: 'CAFÉ' }, label.id).success).toBe(true);
});

it('suggests a colour that the scope does not use', () => {
  const { color } = getNewLabelValues([], PERSONAL_SCOPE_ID);

  expect(getNewLabelValues([buildLabel({ color })], PERSONAL_SCOPE_ID).color).not.toBe(color);
});
