import { createApiClient } from '@/lib/api/client';
import * as api from '@/lib/api/generated/sdk.gen';
import { deleteAccount } from '@/store/accountActions';
import { revokeQueuedTokens, signIn, signOut } from '@/store/authActions';
import { createVisit } from '@/store/visitActions';

import { signInDevice, signUpDevice, type TestDevice } from './devices';
import { setUpServer } from './setUpServer';

const server = setUpServer();

async function signUpWithPendingVisit() {
  const phone = await signUpDevice(server.url);
  phone.network = 'offline';
  await createVisit(phone.session, { name: 'Marta Okafor', firstContactAt: '2027-01-08' });
  await phone.session.sync.waitUntilIdle();
  return phone;
}

async function expireToken(phone: TestDevice) {
  const signedOut = new Promise((resolve) => phone.device.store.subscribe(resolve));
  phone.network = 'online';
  await api.signOut({ client: phone.session.client });
  phone.session.sync.requestSync();
  await signedOut;
}

it('sends the queue after a refused token and a new sign-in', async () => {
  const phone = await signUpWithPendingVisit();
  await expireToken(phone);

  await signIn(phone.device, phone.credentials);
  await phone.syncNow();

  expect((await signInDevice(phone)).visitNames).toEqual(['Marta Okafor']);
});

it('neither shows nor sends one user’s queue to the next user of the device', async () => {
  const phone = await signUpWithPendingVisit();
  const daniel = await signUpDevice(server.url, 'Daniel');
  await expireToken(phone);

  await signIn(phone.device, daniel.credentials);
  await phone.syncNow();

  expect(phone.visitNames).toEqual([]);
});

it('sends writes that were pending at sign-out after the next sign-in', async () => {
  const phone = await signUpWithPendingVisit();
  await signOut(phone.device, phone.session);

  phone.network = 'online';
  await signIn(phone.device, phone.credentials);
  await phone.syncNow();

  expect((await signInDevice(phone)).visitNames).toEqual(['Marta Okafor']);
});

it('revokes the token of an offline sign-out after reconnecting', async () => {
  const phone = await signUpDevice(server.url);
  const client = createApiClient({ apiUrl: server.url }, { token: phone.session.token });
  phone.network = 'offline';
  await signOut(phone.device, phone.session);

  phone.network = 'online';
  await revokeQueuedTokens(phone.device);

  const pull = api.pullChanges({ client, body: { cursors: {} } });
  await expect(pull).rejects.toMatchObject({ status: 401 });
});

it('erases a deleted account from its other device', async () => {
  const phone = await signUpWithPendingVisit();
  const tablet = await signInDevice(phone);
  await deleteAccount(tablet.device, tablet.session, tablet.credentials.password);
  const signedOut = new Promise((resolve) => phone.device.store.subscribe(resolve));

  phone.network = 'online';
  phone.session.sync.requestSync();
  await signedOut;

  expect(phone.storage.containsText('Marta Okafor')).toBe(false);
});
