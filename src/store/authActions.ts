// Signing up, in and out, and resetting a password.
import { ApiError, createApiClient, isTokenRefusal } from '@/lib/api/client';
import * as api from '@/lib/api/generated/sdk.gen';
import type {
  ConfirmPasswordResetRequest,
  SignInRequest,
  SignUpRequest,
} from '@/lib/api/generated/types.gen';
import { DEVICE_KEYS, getUserKeys } from '@/lib/storage/keys';

import { type Device, loadDevice, saveCredentials } from './device';
import { closeSession, type Session } from './session';

export async function signUp(device: Device, body: SignUpRequest): Promise<void> {
  const { data } = await api.signUp({ client: createApiClient(device), body });
  await saveCredentials(device, data);
}

export async function signIn(device: Device, body: SignInRequest): Promise<void> {
  const { data } = await api.signIn({ client: createApiClient(device), body });
  await saveCredentials(device, data);
}

/** Resolves for known and unknown addresses alike. */
export async function requestPasswordReset(device: Device, email: string): Promise<void> {
  await api.requestPasswordReset({ client: createApiClient(device), body: { email } });
}

export async function confirmPasswordReset(
  device: Device,
  body: ConfirmPasswordResetRequest,
): Promise<void> {
  await api.confirmPasswordReset({ client: createApiClient(device), body });
}

async function revokeToken(device: Device, token: string): Promise<void> {
  try {
    await api.signOut({ client: createApiClient(device, { token }) });
  } catch (error) {
    const isAlreadyRevoked = error instanceof ApiError && isTokenRefusal(error.code);
    if (!isAlreadyRevoked) {
      throw error;
    }
  }
}

/** Revokes the tokens of earlier sign-outs. It never rejects. */
export async function revokeQueuedTokens(device: Device): Promise<void> {
  try {
    for (const key of await device.storage.listKeys(DEVICE_KEYS.revocationPrefix)) {
      const token = await device.storage.readValue<string>(key);
      if (token) {
        await revokeToken(device, token);
      }
      await device.storage.removeKeys([key]);
    }
  } catch {
    // The remaining tokens stay queued for the next launch or reconnect.
  }
}

/**
 * Clears the user's data from the device, except the writes that the server does not have: those
 * wait for the same user's next sign-in. It works offline.
 */
export async function signOut(device: Device, session: Session): Promise<void> {
  const { storage } = device;
  const { draftPrefix } = getUserKeys(session.store.getState().user.id);
  await closeSession(session);
  try {
    await session.replica.removeFromStorage();
    await storage.removeKeys(await storage.listKeys(draftPrefix));
    await storage.writeValue(DEVICE_KEYS.revocationPrefix + device.createId(), session.token);
    await storage.removeKeys([DEVICE_KEYS.credentials]);
  } catch (error) {
    // The user is still signed in, and a closed session cannot sync.
    await loadDevice(device);
    throw error;
  }
  device.store.setState({ session: null });
  void revokeQueuedTokens(device);
}
