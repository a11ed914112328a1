// What belongs to the device and outlives a sign-in: its id, its appearance and who is signed in.
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/lib/api/client';
import type { AuthResponse } from '@/lib/api/generated/types.gen';
import { JsonStorage, type KeyValueStorage } from '@/lib/storage/JsonStorage';
import { DEVICE_KEYS, getUserKeys } from '@/lib/storage/keys';

import { closeSession, openSession, type Session, type SessionDependencies } from './session';

export type Appearance = 'system' | 'light' | 'dark';

export interface DeviceState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  session: Session | null;
  appearance: Appearance;
  /** The email of the user whose token the server refused, until the next sign-in. */
  expiredEmail: string | null;
  /** Whether the last session ended because its account was deleted. */
  wasAccountDeleted: boolean;
}

export interface Device extends SessionDependencies {
  store: StoreApi<DeviceState>;
}

interface DeviceOptions extends Omit<SessionDependencies, 'storage'> {
  storage: KeyValueStorage;
}

const credentialsSchema = z.object({ token: z.string(), user: z.object({ id: z.string() }) });

export function createDevice(options: DeviceOptions): Device {
  return {
    ...options,
    storage: new JsonStorage(options.storage),
    store: createStore<DeviceState>(() => ({
      loadStatus: 'loading',
      session: null,
      appearance: 'system',
      expiredEmail: null,
      wasAccountDeleted: false,
    })),
  };
}

async function loadDeviceId({ storage, createId }: Device): Promise<string> {
  let deviceId = await storage.readValue<string>(DEVICE_KEYS.deviceId);
  if (!deviceId) {
    deviceId = createId();
    await storage.writeValue(DEVICE_KEYS.deviceId, deviceId);
  }
  return deviceId;
}

/** Leads to Sign-in. The user's records and outbox stay in storage. */
async function expireSession({ storage, store }: Device, session: Session): Promise<void> {
  const expiredEmail = session.store.getState().user.email;
  await closeSession(session);
  try {
    await storage.writeValue(DEVICE_KEYS.expiredEmail, expiredEmail);
    await storage.removeKeys([DEVICE_KEYS.credentials]);
  } catch {
    // The credentials remain, so the next launch is refused too and repeats this.
  }
  store.setState({ session: null, expiredEmail });
}

/** Leads to Sign-in, and removes everything of the user's from storage, the outbox included. */
export async function eraseDeletedAccount(
  { storage, store }: Device,
  session: Session,
): Promise<void> {
  await closeSession(session);
  try {
    for (const prefix of Object.values(getUserKeys(session.store.getState().user.id))) {
      await storage.removeKeys(await storage.listKeys(prefix));
    }
    await storage.removeKeys([DEVICE_KEYS.credentials]);
  } catch {
    // The credentials remain, so the next launch is refused too and repeats this.
  }
  store.setState({ session: null, wasAccountDeleted: true });
}

async function startSession(device: Device, credentials: AuthResponse): Promise<void> {
  const session = await openSession(device, {
    ...credentials,
    deviceId: await loadDeviceId(device),
    onTokenRefused: (refusedSession, code) => {
      const endSession = code === 'account_deleted' ? eraseDeletedAccount : expireSession;
      void endSession(device, refusedSession);
    },
  });
  device.store.setState({ session, expiredEmail: null, wasAccountDeleted: false });
}

/** Stores the reply to a sign-up or sign-in, and starts its session. */
export async function saveCredentials(device: Device, credentials: AuthResponse): Promise<void> {
  // A captive portal can answer 200 with JSON of its own.
  if (!credentialsSchema.safeParse(credentials).success) {
    throw new ApiError('unreachable');
  }
  await device.storage.removeKeys([DEVICE_KEYS.expiredEmail]);
  await device.storage.writeValue(DEVICE_KEYS.credentials, credentials);
  await startSession(device, credentials);
}

/** Reads the stored state at launch. It needs no network. */
export async function loadDevice(device: Device): Promise<void> {
  try {
    const appearance = await device.storage.readValue<Appearance>(DEVICE_KEYS.appearance);
    const credentials = await device.storage.readValue<AuthResponse>(
      DEVICE_KEYS.credentials,
      credentialsSchema,
    );
    if (credentials) {
      await startSession(device, credentials);
    } else {
      const expiredEmail = await device.storage.readValue<string>(DEVICE_KEYS.expiredEmail);
      device.store.setState({ expiredEmail });
    }
    device.store.setState({ loadStatus: 'loaded', appearance: appearance ?? 'system' });
  } catch {
    device.store.setState({ loadStatus: 'failed' });
  }
}

export async function setAppearance(device: Device, appearance: Appearance): Promise<void> {
  await device.storage.writeValue(DEVICE_KEYS.appearance, appearance);
  device.store.setState({ appearance });
}
