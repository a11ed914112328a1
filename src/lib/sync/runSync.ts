// One sync: push the outbox, pull to the end, store the records, then remove what was answered.
import { type ApiClient, ApiError } from '@/lib/api/client';
import { pullChanges, pushMutations } from '@/lib/api/generated/sdk.gen';
import type { MutationResult, PullResponse, ScopeChanges } from '@/lib/api/generated/types.gen';
import type { Outbox } from '@/lib/storage/Outbox';
import type { CompletedPull, Replica } from '@/lib/storage/Replica';
import { groupBy } from '@/models/collections';
import type { OutboxItem } from '@/models/mutations';

const MAX_BATCH_SIZE = 100;

async function pushItems(
  client: ApiClient,
  items: readonly OutboxItem[],
): Promise<MutationResult[]> {
  const results: MutationResult[] = [];
  for (let start = 0; start < items.length; start += MAX_BATCH_SIZE) {
    const mutations = items.slice(start, start + MAX_BATCH_SIZE).map((item) => item.mutation);
    const { data } = await pushMutations({ client, body: { mutations } });
    if (data.results?.length !== mutations.length) {
      throw new ApiError('unreachable');
    }
    results.push(...data.results);
  }
  return results;
}

async function pullPage(client: ApiClient, cursors: Record<string, string>): Promise<PullResponse> {
  const { data } = await pullChanges({ client, body: { cursors } });
  // Our server always lists the personal scope. Other JSON must not make the device drop it.
  if (!data.user || !data.scopes?.length) {
    throw new ApiError('unreachable');
  }
  return data;
}

async function pullToEnd(
  client: ApiClient,
  cursors: Record<string, string>,
): Promise<CompletedPull> {
  let response = await pullPage(client, cursors);
  let pages: ScopeChanges[] = response.scopes;
  while (response.scopes.some((scope) => scope.hasMore)) {
    const nextCursors = response.scopes.map((scope) => [scope.scopeId, scope.cursor]);
    response = await pullPage(client, Object.fromEntries(nextCursors));
    // The user can leave a family between two pages.
    const scopeIds = response.scopes.map((scope) => scope.scopeId);
    pages = [...pages.filter((page) => scopeIds.includes(page.scopeId)), ...response.scopes];
  }

  const { user, family, pendingSnapshots } = response;
  return {
    profile: { user, family, pendingSnapshots, lastSyncedAt: new Date().toISOString() },
    pagesByScopeId: groupBy(pages, (page) => page.scopeId),
  };
}

/** A damaged cursor would fail every pull. One from the beginning has all tombstones too. */
async function pullReplica(client: ApiClient, replica: Replica): Promise<CompletedPull> {
  try {
    return await pullToEnd(client, replica.getCursors());
  } catch (error) {
    if (error instanceof ApiError && error.code === 'validation_failed') {
      return pullToEnd(client, {});
    }
    throw error;
  }
}

/** A failure at any step leaves the mutations queued. The server ignores their repetition. */
export async function runSync(client: ApiClient, outbox: Outbox, replica: Replica): Promise<void> {
  const results = await pushItems(client, outbox.items);
  await replica.savePull(await pullReplica(client, replica));
  await outbox.applyResults(results);
}
