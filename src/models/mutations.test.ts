import { getChangedFields } from './mutations';

it('returns only the fields whose values differ', () => {
  const initial = { name: 'Marta', labelIds: ['study'], phone: '555' as string | null };

  const fields = getChangedFields(initial, { name: 'Marta', labelIds: ['study'], phone: null });

  expect(fields).toEqual({ phone: null });
});
