// Prepares accounts and their data through the real API.
import { randomUUID } from 'node:crypto';

import { format } from 'date-fns/format';

import { createApiClient } from '@/lib/api/client';
import * as api from '@/lib/api/generated/sdk.gen';
import type { JournalEntryCreateFields, VisitCreateFields } from '@/lib/api/generated/types.gen';
import type { MutationInput } from '@/models/mutations';
import { getDefaultScopeId } from '@/models/scopes';
import { createClientAddressHeader } from '@test/startServer';

export type Account = Awaited<ReturnType<typeof createAccount>>;

export async function createAccount(displayName = 'Ruth') {
  const connection = { apiUrl: process.env.API_URL! };
  const body = { email: `${randomUUID()}@example.com`, password: randomUUID(), displayName };
  const headers = createClientAddressHeader();
  const { data } = await api.signUp({ client: createApiClient(connection), body, headers });
  return { ...body, ...data, client: createApiClient(connection, { token: data.token }) };
}

export async function pushMutation({ client }: Account, input: MutationInput) {
  const mutations = [{ ...input, id: randomUUID() }];
  const { data } = await api.pushMutations({ client, body: { mutations } });
  const error = data.results[0]?.error;
  if (error) {
    throw new Error(`${input.type} was rejected with ${error.code}: ${error.message}`);
  }
  return input.recordId;
}

/** Creates a visit in the account's family or personal scope, and returns its id. */
export async function seedVisit(
  account: Account,
  { labelNames = [], ...overrides }: Partial<VisitCreateFields> & { labelNames?: string[] } = {},
) {
  const { data } = await api.pullChanges({ client: account.client, body: { cursors: {} } });
  const scopeId = getDefaultScopeId(data.user);
  const { labels } = data.scopes.find((scope) => scope.scopeId === scopeId)!;
  const fields = {
    scopeId,
    name: 'Marta Okafor',
    firstContactAt: format(new Date(), 'yyyy-MM-dd'),
    labelIds: labelNames.map((name) => labels.find((label) => label.name === name)!.id),
    ...overrides,
  };
  return pushMutation(account, { type: 'visit.create', recordId: randomUUID(), fields });
}

export function seedJournalEntry(account: Account, fields: JournalEntryCreateFields) {
  return pushMutation(account, { type: 'journalEntry.create', recordId: randomUUID(), fields });
}

/** Creates the "Bennett family" with `members` in it, and returns its invite code. */
export async function seedFamily(owner: Account, members: Account[] = []) {
  const body = { name: 'Bennett family', shouldMoveVisits: true };
  const { inviteCode } = (await api.createFamily({ client: owner.client, body })).data;
  for (const { client } of members) {
    await api.joinFamily({ client, body: { inviteCode, shouldMoveVisits: true } });
  }
  return inviteCode;
}
