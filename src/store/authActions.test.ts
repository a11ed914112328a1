import { DEVICE_KEYS } from '@/lib/storage/keys';
import { createSignedInDevice } from '@test/createTestDevice';
import { buildVisit } from '@test/factories';

import { revokeQueuedTokens, signOut } from './authActions';
import { openDraft, writeDraft } from './journalDraftActions';

it('leaves only the device id in storage after signing out', async () => {
  const visit = buildVisit();
  const { device, session, server, storage } = await createSignedInDevice({ visits: [visit] });
  await writeDraft(session, await openDraft(session, visit.id, null));
  server.setReply('POST /auth/sign-out');

  await signOut(device, session);
  await revokeQueuedTokens(device);

  expect([...storage.values.keys()]).toEqual([DEVICE_KEYS.deviceId]);
});

it('signs out with no network', async () => {
  const { device, session } = await createSignedInDevice();

  await signOut(device, session);

  expect(device.store.getState().session).toBeNull();
});

it('forgets a queued token that the server has already revoked', async () => {
  const { device, session, server, storage } = await createSignedInDevice();
  await signOut(device, session);
  server.setError('POST /auth/sign-out', 401, 'invalid_token');

  await revokeQueuedTokens(device);

  expect(storage.containsText(session.token)).toBe(false);
});

it('keeps a token queued when a gateway answers its revocation with 401', async () => {
  const { device, session, server, storage } = await createSignedInDevice();
  await signOut(device, session);
  server.setError('POST /auth/sign-out', 401, 'unauthorized');

  await revokeQueuedTokens(device);

  expect(storage.containsText(session.token)).toBe(true);
});
