import { fireEvent, screen } from '@testing-library/react-native';

import { buildFamily, buildVisit, type ServerData } from '@test/factories';
import { answerFamilyRequest, answerSyncs, SNAPSHOT } from '@test/familyFixtures';
import { navigateTo, receiveChanges, renderSignedInApp } from '@test/renderApp';
import { setWindowSize } from '@test/setWindowSize';
import { fillField, pressButton, pressTab } from '@test/userActions';

const RESOLVE_ROUTE = `POST /family/snapshots/${SNAPSHOT.id}/resolve`;
const TITLE = 'You were removed from “Bennett family”';

async function launchWithSnapshot(result: ServerData = {}) {
  const app = await renderSignedInApp({ pendingSnapshots: [SNAPSHOT] });
  answerFamilyRequest(app, RESOLVE_ROUTE, { pendingSnapshots: [], ...result });
  return app;
}

function waitUntilDialogCloses() {
  return screen.findByRole('tab', { name: 'Visits' });
}

beforeEach(() => setWindowSize());

it('asks at launch', async () => {
  await launchWithSnapshot();

  expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
});

it('asks at once over an open editor, which keeps its text', async () => {
  const app = await renderSignedInApp({ family: buildFamily() });
  await navigateTo('VisitEditor');
  await fillField('Name or description', 'Mr Tanaka');

  await receiveChanges(app, { family: null, pendingSnapshots: [SNAPSHOT] });
  await pressButton('Not now');

  expect(screen.getByLabelText('Name or description')).toHaveDisplayValue('Mr Tanaka');
});

it('keeps a copy', async () => {
  const { server } = await launchWithSnapshot();

  await pressButton('Keep a copy');

  await waitUntilDialogCloses();
  expect(server.getRequestBodies(RESOLVE_ROUTE)).toEqual([{ shouldCopyVisits: true }]);
});

it('announces only the visits that the copy added', async () => {
  await launchWithSnapshot({ visits: [buildVisit(), buildVisit()] });

  await pressButton('Keep a copy');

  expect(await screen.findByText('2 visits added to your own list')).toBeOnTheScreen();
});

it('announces no copy of a snapshot that another device has discarded', async () => {
  const app = await launchWithSnapshot();
  answerSyncs(app, { pendingSnapshots: [] });

  await pressButton('Keep a copy');

  await waitUntilDialogCloses();
  expect(screen.queryByText(/added to your own list/)).toBeNull();
});

it('disables the discard until the user acknowledges the loss', async () => {
  await launchWithSnapshot();

  await pressButton('Discard');

  expect(screen.getByRole('button', { name: 'Discard for good' })).toBeDisabled();
});

it('discards after the acknowledgement', async () => {
  const { server } = await launchWithSnapshot();
  await pressButton('Discard');
  await fireEvent.press(screen.getByRole('switch', { name: 'I don’t need a copy' }));

  await pressButton('Discard for good');

  await waitUntilDialogCloses();
  expect(server.getRequestBodies(RESOLVE_ROUTE)).toEqual([{ shouldCopyVisits: false }]);
});

it('returns to the choice when the discard is cancelled', async () => {
  await launchWithSnapshot();
  await pressButton('Discard');

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Keep a copy' })).toBeOnTheScreen();
});

it('can be postponed after it fails offline', async () => {
  await renderSignedInApp({ pendingSnapshots: [SNAPSHOT] });
  await pressButton('Keep a copy');
  await screen.findByText(/Couldn’t connect/);

  await pressButton('Not now');

  expect(screen.getByRole('button', { name: 'Add visit' })).toBeOnTheScreen();
});

it('stays reachable on the Family tab once postponed', async () => {
  await launchWithSnapshot();
  await pressButton('Not now');

  await pressTab('Family');
  await pressButton(/Keep a copy of its 12 visits/);

  expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
});

it('offers no choice for a family that had no visits', async () => {
  await renderSignedInApp({ pendingSnapshots: [{ ...SNAPSHOT, visitCount: 0 }] });

  expect(screen.getByRole('button', { name: 'OK' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
});
