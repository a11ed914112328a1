import { createSignedInDevice } from '@test/createTestDevice';
import { buildVisit } from '@test/factories';

import { revealVisit, updateFilter } from './filterActions';

const visit = buildVisit({ name: 'Marta Okafor' });

it('reveals a visit by clearing a filter that hides it', async () => {
  const { session, getState } = await createSignedInDevice({ visits: [visit] });
  updateFilter(session, { query: 'bakery' });

  revealVisit(session, visit.id);

  expect(getState().filter.query).toBe('');
});

it('keeps a filter that the revealed visit matches', async () => {
  const { session, getState } = await createSignedInDevice({ visits: [visit] });
  updateFilter(session, { query: 'marta' });

  revealVisit(session, visit.id);

  expect(getState().filter.query).toBe('marta');
});
