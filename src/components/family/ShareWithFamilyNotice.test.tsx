import { screen } from '@testing-library/react-native';

import type { Visit } from '@/models/records';
import { getPendingMutations } from '@test/createTestDevice';
import { buildFamily, buildVisit, FAMILY_ID, type ServerData } from '@test/factories';
import { navigateTo, renderSignedInApp } from '@test/renderApp';
import { setWindowSize } from '@test/setWindowSize';
import { pressButton } from '@test/userActions';

const personalVisit = buildVisit();
const familyVisit = buildVisit({ scopeId: FAMILY_ID, name: 'Mr Tanaka' });
const copy = buildVisit({ originId: familyVisit.id });

async function openVisit(visit: Visit, data: ServerData = { family: buildFamily() }) {
  const app = await renderSignedInApp({ visits: [personalVisit, familyVisit, copy], ...data });
  await navigateTo('VisitDetail', { visitId: visit.id });
  return app;
}

beforeEach(() => setWindowSize());

it('moves a personal visit to the family after a confirmation', async () => {
  const app = await openVisit(personalVisit);

  await pressButton('Share with family');
  await pressButton('Share');

  await screen.findByText('Shared with your family');
  expect(getPendingMutations(app)).toMatchObject([
    { type: 'visit.move', recordId: personalVisit.id, fields: { scopeId: FAMILY_ID } },
  ]);
});

it('moves nothing when the confirmation is cancelled', async () => {
  const app = await openVisit(personalVisit);

  await pressButton('Share with family');
  await pressButton('Cancel');

  expect(getPendingMutations(app)).toEqual([]);
});

it.each([
  ['a family visit', familyVisit, undefined],
  ['a copy whose origin the family holds', copy, undefined],
  ['a user without a family', personalVisit, {}],
])('offers no move for %s', async (_description, visit, data) => {
  await openVisit(visit, data);

  expect(screen.getByRole('heading', { name: visit.name })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share with family' })).toBeNull();
});

it('leads from a copy to the family’s visit', async () => {
  await openVisit(copy);
  expect(screen.getByText(/Your family already has this visit/)).toBeOnTheScreen();

  await pressButton('Open the family’s visit');

  expect(screen.getByRole('heading', { name: 'Mr Tanaka' })).toBeOnTheScreen();
});
