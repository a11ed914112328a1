// Renders the whole app on fake services, in-memory storage and a FakeServer.
import { CommonActions } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';

import { App } from '@/App';
import type { ErrorCode } from '@/lib/api/generated/types.gen';
import { navigationRef } from '@/navigation/navigationRef';
import type { StackParamList } from '@/navigation/routes';
import { type Device, loadDevice } from '@/store/device';

import {
  createSignedInDevice,
  createTestDevice,
  type SignedInDevice,
  syncOnce,
} from './createTestDevice';
import type { ServerData } from './factories';
import { createFakeServices } from './fakes/createFakeServices';

export async function renderDevice<TestDevice extends { device: Device }>(
  testDevice: TestDevice,
  services = createFakeServices(),
) {
  await render(<App device={testDevice.device} services={services} />);
  await act(async () => testDevice.device.store.getState().session?.sync.waitUntilIdle());
  return { ...testDevice, services };
}

/** Opens the Dashboard of Ruth, who has synced `data`. The server is unreachable. */
export async function renderSignedInApp(data: ServerData = {}, services = createFakeServices()) {
  return renderDevice(await createSignedInDevice(data), services);
}

export async function renderSignedOutApp(services = createFakeServices()) {
  const testDevice = createTestDevice();
  await loadDevice(testDevice.device);
  return renderDevice(testDevice, services);
}

export function navigateTo(name: keyof StackParamList, params?: object) {
  return act(() => navigationRef.dispatch(CommonActions.navigate(name, params)));
}

/** `syncOnce` for a rendered app: delivers changes as if another device had made them. */
export function receiveChanges(app: SignedInDevice, data: ServerData, rejectionCode?: ErrorCode) {
  return act(() => syncOnce(app, data, rejectionCode));
}
