// Changes to the signed-in user's account. Each needs a connection.
import { ApiError, createApiClient } from '@/lib/api/client';
import * as api from '@/lib/api/generated/sdk.gen';
import type { ChangePasswordRequest } from '@/lib/api/generated/types.gen';
import { DEVICE_KEYS, getUserKeys } from '@/lib/storage/keys';

import type { Device } from './device';
import { closeSession, type Session } from './session';

export async function changeDisplayName(session: Session, displayName: string): Promise<void> {
  await api.updateAccount({ client: session.client, body: { displayName } });
  await session.sync.syncNow();
}

export async function changePassword(session: Session, body: ChangePasswordRequest): Promise<void> {
  await api.changePassword({ client: session.client, body });
}

function rethrowUnlessCode(error: unknown, code: ApiError['code']): void {
  if (!(error instanceof ApiError && error.code === code)) {
    throw error;
  }
}

/** `token` must be known to be valid, since its refusal is taken as proof of the deletion. */
async function requestDeletion(device: Device, token: string, password: string): Promise<void> {
  // Unlike the session's client, this one does not report a 401 as an expired session.
  const options = { client: createApiClient(device, { token }), body: { password } };
  try {
    await api.deleteAccount(options);
  } catch (error) {
    rethrowUnlessCode(error, 'unreachable');
    // If only the reply was lost, the token has gone with the account.
    await api
      .deleteAccount(options)
      .catch((retryError) => rethrowUnlessCode(retryError, 'invalid_token'));
  }
}

async function removeUserData({ storage }: Device, userId: string): Promise<void> {
  for (const prefix of Object.values(getUserKeys(userId))) {
    await storage.removeKeys(await storage.listKeys(prefix));
  }
  await storage.removeKeys([DEVICE_KEYS.credentials]);
}

/** Deletes the account on the server, then everything of the user's on the device. */
export async function deleteAccount(
  device: Device,
  session: Session,
  password: string,
): Promise<void> {
  // The server ends the stream before it replies, which would start a sync that gets a 401.
  session.sync.stopListening();
  try {
    // Delivers the writes that belong to the family, and confirms that the token is valid.
    await session.sync.syncNow();
    await requestDeletion(device, session.token, password);
  } catch (error) {
    if (!session.abortController.signal.aborted) {
      session.sync.startListening();
    }
    throw error;
  }

  await closeSession(session);
  try {
    await removeUserData(device, session.store.getState().user.id);
  } finally {
    // A sync that a foreground or reconnect event started meanwhile can have set `expiredEmail`.
    device.store.setState({ session: null, expiredEmail: null });
  }
}
