// A signed-in user's data on this device: the store that screens read, and the sync behind it.
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type ApiClient,
  type ApiConnection,
  ApiError,
  createApiClient,
  type TokenRefusalCode,
} from '@/lib/api/client';
import { openEventStream, type StreamingFetch } from '@/lib/api/eventStream';
import type { AuthResponse } from '@/lib/api/generated/types.gen';
import { type JsonStorage, StorageError } from '@/lib/storage/JsonStorage';
import { Outbox } from '@/lib/storage/Outbox';
import { type Profile, Replica } from '@/lib/storage/Replica';
import { applyOutbox } from '@/lib/sync/applyOutbox';
import { runSync } from '@/lib/sync/runSync';
import { SyncScheduler } from '@/lib/sync/SyncScheduler';
import { EMPTY_FILTER, removeMissingLabels, type VisitFilter } from '@/models/filter';
import type { Rejection } from '@/models/mutations';
import { createRecordSet, type RecordSet } from '@/models/records';
import { buildVisitList, updateVisitList, type VisitList } from '@/models/visitSummary';

/** The result of the latest sync, or `offline` since the network was lost. */
export type SyncStatus = 'online' | 'offline' | 'serverError' | 'storageError';

export interface SessionState extends Profile, VisitList {
  /** The server's records with the outbox applied. Replaced on change, never mutated. */
  records: RecordSet;
  pendingCount: number;
  rejections: readonly Rejection[];
  syncStatus: SyncStatus;
  filter: VisitFilter;
}

export interface SessionDependencies extends ApiConnection {
  storage: JsonStorage;
  fetchStream: StreamingFetch;
  /** Returns a random UUID. */
  createId(): string;
}

export interface Session extends Pick<SessionDependencies, 'storage' | 'createId'> {
  store: StoreApi<SessionState>;
  deviceId: string;
  token: string;
  client: ApiClient;
  outbox: Outbox;
  replica: Replica;
  sync: SyncScheduler;
  abortController: AbortController;
}

interface SessionOptions extends AuthResponse {
  deviceId: string;
  onTokenRefused(session: Session, code: TokenRefusalCode): void;
}

/** Shows `records` on every screen. Pass `changedVisitId` if only that visit's records changed. */
export function publishRecords(
  { store, outbox, replica }: Session,
  records: RecordSet,
  changedVisitId: string | null = null,
): void {
  store.setState((state) => ({
    ...replica.profile,
    ...(changedVisitId
      ? updateVisitList(records, state, changedVisitId)
      : buildVisitList(records, state)),
    records,
    pendingCount: outbox.items.length,
    rejections: outbox.rejections,
    filter: removeMissingLabels(state.filter, records.labels),
  }));
}

function publishReplica(session: Session): void {
  const records = session.replica.copyRecords();
  applyOutbox(records, session.outbox.items, session.replica.profile.user);
  publishRecords(session, records);
}

function getFailureStatus(error: unknown): SyncStatus {
  if (error instanceof StorageError) {
    return 'storageError';
  }
  return error instanceof ApiError && error.code === 'unreachable' ? 'offline' : 'serverError';
}

async function syncSession(session: Session): Promise<void> {
  try {
    await runSync(session.client, session.outbox, session.replica);
    publishReplica(session);
    session.store.setState({ syncStatus: 'online' });
  } catch (error) {
    if (error instanceof StorageError) {
      // The pulled records are in memory, and the next sync stores them.
      publishReplica(session);
    }
    session.store.setState({ syncStatus: getFailureStatus(error) });
    throw error;
  }
}

/** Loads the user's stored data. It makes no request, so it works offline. */
export async function openSession(
  dependencies: SessionDependencies,
  { token, user, deviceId, onTokenRefused }: SessionOptions,
): Promise<Session> {
  const { storage, createId } = dependencies;
  const outbox = new Outbox(storage, user.id);
  const replica = new Replica(storage, user);
  await Promise.all([outbox.loadFromStorage(), replica.loadFromStorage()]);

  const abortController = new AbortController();
  const session: Session = {
    store: createStore<SessionState>(() => ({
      ...replica.profile,
      records: createRecordSet(),
      summaries: [],
      summariesById: new Map(),
      pendingCount: 0,
      rejections: [],
      syncStatus: 'online',
      filter: EMPTY_FILTER,
    })),
    client: createApiClient(dependencies, {
      token,
      signal: abortController.signal,
      onTokenRefused: (code) => onTokenRefused(session, code),
    }),
    sync: new SyncScheduler({
      runSync: () => syncSession(session),
      openStream: (listener) => openEventStream({ ...dependencies, token }, listener),
    }),
    deviceId,
    token,
    storage,
    createId,
    outbox,
    replica,
    abortController,
  };
  publishReplica(session);
  return session;
}

/** Resolves once no save or sync of this session can write to storage any more. */
export async function closeSession(session: Session): Promise<void> {
  session.sync.stopListening();
  session.abortController.abort();
  await session.outbox.closeQueue();
  await session.sync.waitUntilIdle();
}

export function markOffline(session: Session): void {
  session.store.setState({ syncStatus: 'offline' });
}
