import { act, screen } from '@testing-library/react-native';

import { createSignedInDevice, launchDevice, type SignedInDevice } from '@test/createTestDevice';
import { buildPullResponse, buildVisit } from '@test/factories';
import { receiveChanges, renderDevice, renderSignedInApp } from '@test/renderApp';
import { setWindowSize } from '@test/setWindowSize';
import { pressButton, toggleCheckbox } from '@test/userActions';

const visits = [buildVisit({ name: 'Marta' })];

function toggleStar() {
  return toggleCheckbox('Favourite: Marta');
}

async function pullToRefresh({ session }: SignedInDevice) {
  const [scrollView] = screen.container.queryAll(({ props }) => Boolean(props.refreshControl));
  await act(async () => {
    scrollView!.props.refreshControl.props.onRefresh();
    await session.sync.waitUntilIdle();
  });
}

beforeEach(() => setWindowSize());

describe('before the first sync', () => {
  async function renderUnsyncedApp() {
    const { session, storage } = await createSignedInDevice();
    await session.replica.removeFromStorage();
    return renderDevice(await launchDevice(storage));
  }

  it('shows progress until the sync fails or completes', async () => {
    const { session } = await renderUnsyncedApp();

    await act(() => session.store.setState({ syncStatus: 'online' }));

    expect(screen.getByRole('progressbar', { name: 'Fetching your visits…' })).toBeOnTheScreen();
  });

  it('reports a failure instead of an empty account', async () => {
    await renderUnsyncedApp();

    expect(screen.getByRole('heading', { name: 'Couldn’t fetch your visits' })).toBeOnTheScreen();
  });

  it('fetches the visits on another try', async () => {
    const { server } = await renderUnsyncedApp();
    server.setReply('POST /sync/pull', buildPullResponse({ visits }));

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /^Marta/ })).toBeOnTheScreen();
  });
});

it('leads from an empty account to the Visit Editor', async () => {
  await renderSignedInApp();

  await pressButton('Add a visit');

  expect(screen.getByRole('heading', { name: 'New visit' })).toBeOnTheScreen();
});

it('fetches changes on pull to refresh', async () => {
  const app = await renderSignedInApp();
  app.server.setReply('POST /sync/pull', buildPullResponse({ visits }));

  await pullToRefresh(app);

  expect(screen.getByRole('button', { name: /^Marta/ })).toBeOnTheScreen();
});

describe('the sync banner', () => {
  it('counts pending changes while offline', async () => {
    await renderSignedInApp({ visits });

    await toggleStar();

    expect(screen.getByText('Offline. Saved on this phone.')).toBeOnTheScreen();
    expect(screen.getByText('1 pending')).toBeOnTheScreen();
  });

  it('disappears after a successful sync', async () => {
    const app = await renderSignedInApp({ visits });
    await toggleStar();

    await receiveChanges(app, {});

    expect(screen.queryByText(/Offline|pending/)).not.toBeOnTheScreen();
  });

  it('reports a server error', async () => {
    const app = await renderSignedInApp();
    app.server.setError('POST /sync/pull', 503, 'service_unavailable');

    await pullToRefresh(app);

    expect(screen.getByText('Server trouble. Saved on this phone.')).toBeOnTheScreen();
  });

  it('reports full storage', async () => {
    const app = await renderSignedInApp();
    app.server.setReply('POST /sync/pull', buildPullResponse({ visits }));
    app.storage.setFull(true);

    await pullToRefresh(app);

    expect(screen.getByText('Free up space on this phone to sync.')).toBeOnTheScreen();
  });
});

describe('an online save', () => {
  async function saveWithoutReply() {
    const app = await renderSignedInApp({ visits });
    await receiveChanges(app, {});
    app.server.setHandler('POST /sync/push', () => new Promise(() => {}));
    await toggleStar();
  }

  it('shows no banner for three seconds', async () => {
    await saveWithoutReply();

    await act(() => jest.advanceTimersByTime(2_999));

    expect(screen.queryByText('1 pending')).not.toBeOnTheScreen();
  });

  it('shows the pending count after three seconds', async () => {
    await saveWithoutReply();

    await act(() => jest.advanceTimersByTime(3_000));

    expect(screen.getByText('1 pending')).toBeOnTheScreen();
  });
});

describe('a refused change', () => {
  async function renderRejection() {
    const app = await renderSignedInApp({ visits: [...visits, buildVisit({ name: 'Tanaka' })] });
    await toggleStar();
    await receiveChanges(app, {}, 'validation_failed');
  }

  it('marks only the card of its visit', async () => {
    await renderRejection();

    expect(screen.getByRole('button', { name: /^Marta/ })).toHaveTextContent(/Couldn’t sync/);
    expect(screen.getByRole('button', { name: /^Tanaka/ })).not.toHaveTextContent(/Couldn’t sync/);
  });

  it('leads from the banner to the list of refused changes', async () => {
    await renderRejection();

    await pressButton('Review');

    expect(screen.getByRole('heading', { name: 'Couldn’t sync' })).toBeOnTheScreen();
  });
});
