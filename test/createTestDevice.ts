// A real device store on in-memory storage and a FakeServer.
import { randomUUID } from 'node:crypto';

import type { ErrorCode, PushRequest } from '@/lib/api/generated/types.gen';
import { DEVICE_KEYS } from '@/lib/storage/keys';
import { createDevice, loadDevice } from '@/store/device';

import { buildPullResponse, buildUser, DEVICE_ID, type ServerData } from './factories';
import { FakeServer } from './fakes/FakeServer';
import { MemoryStorage } from './fakes/MemoryStorage';

export type SignedInDevice = Awaited<ReturnType<typeof launchDevice>>;

/** The device is not loaded, and its event stream never connects. */
export function createTestDevice(storage = new MemoryStorage()) {
  const server = new FakeServer();
  const device = createDevice({
    apiUrl: 'https://api.example.com',
    adapter: server.adapter,
    fetchStream: () => Promise.reject(new TypeError('Network request failed')),
    storage,
    createId: randomUUID,
  });
  return { device, server, storage };
}

/** Launches the app, offline, on the storage of a signed-in user. */
export async function launchDevice(previousStorage: MemoryStorage) {
  const testDevice = createTestDevice(new MemoryStorage(new Map(previousStorage.values)));
  await loadDevice(testDevice.device);
  const session = testDevice.device.store.getState().session!;
  return { ...testDevice, session, getState: session.store.getState };
}

/** Answers each pushed mutation: applied, or rejected with `errorCode`. */
export function answerPushes(server: FakeServer, errorCode?: ErrorCode) {
  const result = errorCode
    ? { status: 'rejected', error: { code: errorCode, message: errorCode } }
    : { status: 'applied', error: null };
  server.setHandler('POST /sync/push', ({ mutations }: PushRequest) => ({
    status: 200,
    data: { results: mutations.map(({ id }) => ({ id, ...result })) },
  }));
}

/**
 * Runs one sync that answers the outbox and pulls `data`. The user and family stay as they are
 * unless `data` sets them. Afterwards the server is unreachable again.
 */
export async function syncOnce(
  { server, session }: Pick<SignedInDevice, 'server' | 'session'>,
  data: ServerData = {},
  rejectionCode?: ErrorCode,
) {
  await session.sync.waitUntilIdle();
  answerPushes(server, rejectionCode);
  const { family } = session.store.getState();
  server.setReply('POST /sync/pull', buildPullResponse({ family, ...data }));
  await session.sync.syncNow().finally(() => server.clearHandlers());
}

/** Ruth's device after it has synced `data`. The server is unreachable, so saves stay pending. */
export async function createSignedInDevice(data: ServerData = {}) {
  const storage = new MemoryStorage();
  await storage.multiSet([
    [DEVICE_KEYS.deviceId, JSON.stringify(DEVICE_ID)],
    [DEVICE_KEYS.credentials, JSON.stringify({ token: 'ruth-token', user: buildUser() })],
  ]);
  const testDevice = await launchDevice(storage);
  await syncOnce(testDevice, data);
  return testDevice;
}

/** The pending mutations, oldest first. */
export function getPendingMutations({ session }: Pick<SignedInDevice, 'session'>) {
  return session.outbox.items.map((item) => item.mutation);
}
