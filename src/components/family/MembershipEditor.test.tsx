import { screen } from '@testing-library/react-native';

import { buildFamily, buildVisit, type ServerData } from '@test/factories';
import { answerFamilyRequest } from '@test/familyFixtures';
import { renderSignedInApp } from '@test/renderApp';
import { setWindowSize } from '@test/setWindowSize';
import { fillField, pressButton, pressRadio, pressTab } from '@test/userActions';

const ROUTES = { 'Create group': 'POST /family', 'Join group': 'POST /family/join' };
const visits = [buildVisit(), buildVisit()];

async function openEditor(action: keyof typeof ROUTES, data: ServerData = {}) {
  const app = await renderSignedInApp(data);
  answerFamilyRequest(app, ROUTES[action], { family: buildFamily() });
  await pressTab('Family');
  await pressButton(action);
  return app;
}

function findFamilyHeading() {
  return screen.findByRole('heading', { name: 'Bennett family' });
}

beforeEach(() => setWindowSize());

it('creates a family under the trimmed name', async () => {
  const { server } = await openEditor('Create group');

  await fillField('Family name', ' Bennett family ');
  await pressButton('Create group');

  await findFamilyHeading();
  expect(server.getRequestBodies('POST /family')).toMatchObject([{ name: 'Bennett family' }]);
});

it('joins with a code in lower case and with a hyphen', async () => {
  const { server } = await openEditor('Join group');

  await fillField('Invite code', 'k7m-4qx ');
  await pressButton('Join group');

  await findFamilyHeading();
  expect(server.getRequestBodies('POST /family/join')).toMatchObject([{ inviteCode: 'K7M4QX' }]);
});

it('refuses an incomplete code without a request', async () => {
  const { server } = await openEditor('Join group');

  await fillField('Invite code', 'K7M');
  await pressButton('Join group');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter the code’s 6 letters and numbers',
  );
  expect(server.getRequestBodies('POST /family/join')).toEqual([]);
});

it.each([
  ['family_full', 409, 'Family is full'],
  ['code_not_found', 404, 'Code not found'],
  ['rate_limited', 429, 'Too many attempts. Wait a while, then try again.'],
])('shows the refusal %s with the typed code', async (code, status, message) => {
  const { server } = await openEditor('Join group');
  server.setError('POST /family/join', status, code);

  await fillField('Invite code', 'K7M4QX');
  await pressButton('Join group');

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M4QX');
});

it('offers no move choice without personal visits', async () => {
  await openEditor('Create group');

  expect(screen.queryAllByRole('radio')).toEqual([]);
});

it('offers to move the counted visits by default', async () => {
  await openEditor('Create group', { visits });

  expect(screen.getByRole('heading', { name: 'You have 2 visits of your own' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Move to the family/ })).toBeChecked();
});

it('sends the choice to keep the visits personal', async () => {
  const { server } = await openEditor('Join group', { visits });
  await fillField('Invite code', 'K7M4QX');

  await pressRadio(/Keep to myself/);
  await pressButton('Join group');

  await findFamilyHeading();
  expect(server.getRequestBodies('POST /family/join')).toMatchObject([{ shouldMoveVisits: false }]);
});

it('says how many visits the move skipped before it closes', async () => {
  await openEditor('Join group', { visits });
  await fillField('Invite code', 'K7M4QX');

  await pressButton('Join group');

  expect(await screen.findByRole('heading', { name: '2 visits were not moved' })).toBeOnTheScreen();
  await pressButton('OK');
  expect(await findFamilyHeading()).toBeOnTheScreen();
});
