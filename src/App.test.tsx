import { act, fireEvent, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { loadDevice } from '@/store/device';
import { changeAppState } from '@test/changeAppState';
import { createSignedInDevice, createTestDevice } from '@test/createTestDevice';
import { renderDevice, renderSignedInApp } from '@test/renderApp';

it('keeps the splash screen up until the stored state is loaded', async () => {
  await renderDevice(createTestDevice());

  expect(hideSplashScreen).not.toHaveBeenCalled();
});

it('opens the Visits tab from a stored session with no network', async () => {
  await renderSignedInApp();

  expect(screen.getByRole('tab', { name: 'Visits' })).toBeSelected();
});

it('offers another try when storage cannot be read at launch', async () => {
  const testDevice = createTestDevice((await createSignedInDevice()).storage);
  jest.spyOn(testDevice.storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await loadDevice(testDevice.device);
  await renderDevice(testDevice);

  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Visits' })).toBeOnTheScreen();
});

it('syncs on returning to the foreground', async () => {
  const { server } = await renderSignedInApp();
  server.requests.length = 0;

  await changeAppState('active');

  expect(server.getRequestBodies('POST /sync/pull')).toHaveLength(1);
});

it('syncs on reconnecting', async () => {
  const { server, services } = await renderSignedInApp();
  await act(() => services.networkMonitor.setOnline(false));
  server.requests.length = 0;

  await act(() => services.networkMonitor.setOnline(true));

  expect(server.getRequestBodies('POST /sync/pull')).toHaveLength(1);
});
