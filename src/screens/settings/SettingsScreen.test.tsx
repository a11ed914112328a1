import { act, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { openDraft, writeDraft } from '@/store/journalDraftActions';
import { updateVisit } from '@/store/visitActions';
import { changeAppState } from '@test/changeAppState';
import { answerPushes, launchDevice, type SignedInDevice } from '@test/createTestDevice';
import { buildPullResponse, buildVisit } from '@test/factories';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { navigateTo, receiveChanges, renderSignedInApp } from '@test/renderApp';
import { setWindowSize } from '@test/setWindowSize';
import { pressButton, pressRadio } from '@test/userActions';

const visit = buildVisit({ name: 'José Álvarez' });

beforeEach(() => setWindowSize());

async function renderSettings(permission: 'undetermined' | 'denied' = 'undetermined') {
  const services = createFakeServices();
  services.notifier.permission = permission;
  const app = await renderSignedInApp({ visits: [visit] }, services);
  await navigateTo('Tabs', { screen: 'Settings' });
  return app;
}

function saveChange({ session }: SignedInDevice) {
  return act(() => updateVisit(session, visit.id, { notes: 'Side door' }));
}

describe('sync status', () => {
  it('counts the pending changes while offline', async () => {
    await saveChange(await renderSettings());

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  });

  it('is up to date after Sync now', async () => {
    const app = await renderSettings();
    await saveChange(app);
    answerPushes(app.server);
    app.server.setReply('POST /sync/pull', buildPullResponse());

    await pressButton('Sync now');

    expect(screen.getByText('Online')).toBeOnTheScreen();
    expect(screen.getByText('No changes waiting')).toBeOnTheScreen();
    expect(screen.getByText(/^Last synced: /)).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  it('prompts while the permission is undetermined', async () => {
    await renderSettings();

    await pressButton(/Notifications.*Off/);

    expect(screen.getByRole('button', { name: /Notifications.*On/ })).toBeOnTheScreen();
  });

  it('opens the system settings once the permission is denied', async () => {
    await renderSettings('denied');

    await pressButton(/Notifications.*Off/);

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('reads the permission again on foreground', async () => {
    const { services } = await renderSettings('denied');
    services.notifier.permission = 'granted';

    await changeAppState('active');

    expect(screen.getByRole('button', { name: /Notifications.*On/ })).toBeOnTheScreen();
  });
});

it('keeps the chosen appearance across a restart', async () => {
  const { storage } = await renderSettings();

  await pressRadio('Dark');

  const { device } = await launchDevice(storage);
  expect(device.store.getState().appearance).toBe('dark');
});

it('says on the privacy page that the operator can read the data', async () => {
  await renderSettings();

  await pressButton('Privacy');

  expect(screen.getByText(/Whoever runs the server can read it/)).toBeOnTheScreen();
});

describe('export', () => {
  it.each([
    [/CSV/, 'text/csv'],
    [/JSON/, 'application/json'],
  ])('shares %s while offline', async (buttonName, mimeType) => {
    const { services } = await renderSettings();

    await pressButton('Export my data');
    await pressButton(buttonName);

    expect(services.fileSharer.sharedFiles).toMatchObject([
      { mimeType, content: expect.stringContaining('José Álvarez') },
    ]);
  });

  it('reports a file that could not be shared', async () => {
    const { services } = await renderSettings();
    services.fileSharer.error = new Error('No space left on device');

    await pressButton('Export my data');
    await pressButton(/CSV/);

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t share the file/);
  });
});

describe('sign-out', () => {
  it('leads to Sign-in while offline', async () => {
    await renderSettings();

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('says how many pending and refused changes are kept', async () => {
    const app = await renderSettings();
    await saveChange(app);
    await receiveChanges(app, {}, 'not_found');
    await saveChange(app);
    await saveChange(app);

    await pressButton('Sign out');

    expect(screen.getByText(/2 changes are waiting to sync. They are kept/)).toBeOnTheScreen();
    expect(screen.getByText(/1 change couldn’t sync. It is kept/)).toBeOnTheScreen();
  });

  it('warns that an unsaved entry is discarded', async () => {
    const { session } = await renderSettings();
    const draft = await openDraft(session, visit.id, null);
    await writeDraft(session, { ...draft, values: { ...draft.values, topics: 'Lesson 4' } });

    await pressButton('Sign out');

    expect(screen.getByText(/1 journal entry .* will be discarded/)).toBeOnTheScreen();
  });
});
