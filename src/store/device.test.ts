import { DEVICE_KEYS, getUserKeys } from '@/lib/storage/keys';
import { createSignedInDevice, createTestDevice, launchDevice } from '@test/createTestDevice';
import { buildVisit, USER_ID } from '@test/factories';

import { signIn } from './authActions';
import { loadDevice } from './device';

it('stores nothing when a captive portal answers a sign-in with JSON', async () => {
  const { device, server, storage } = createTestDevice();
  server.setReply('POST /auth/sign-in', { captive: true });

  const request = signIn(device, { email: 'ruth@example.com', password: 'correct horse' });

  await expect(request).rejects.toMatchObject({ code: 'unreachable' });
  expect(storage.changedKeys).toEqual([]);
});

it('launches signed out when the stored credentials are damaged', async () => {
  const { storage } = await createSignedInDevice();
  storage.values.set(DEVICE_KEYS.credentials, '{}');
  const { device } = createTestDevice(storage);

  await loadDevice(device);

  expect(device.store.getState()).toMatchObject({ loadStatus: 'loaded', session: null });
});

it('launches with the records when the stored profile is damaged', async () => {
  const visit = buildVisit();
  const { storage } = await createSignedInDevice({ visits: [visit] });
  storage.values.set(getUserKeys(USER_ID).profile, '{}');

  const { getState } = await launchDevice(storage);

  expect(getState()).toMatchObject({ user: { id: USER_ID }, summaries: [{ visit }] });
});
