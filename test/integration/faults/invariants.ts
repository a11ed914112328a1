// What must hold after every step, and once all devices have synced.
import type { AuthResponse, PullResponse, PushResponse } from '@/lib/api/generated/types.gen';
import { getRecordId, LIST_NAMES, type ListItem } from '@/lib/storage/recordLists';

import { countEvent } from './coverage';
import type { Exchange, FaultyDevice } from './FaultyDevice';
import { applyFamilyRequest } from './membershipModel';
import { getSignedInMember, type Member, type Simulation } from './simulation';

/** The model applies a write at its first delivery, as the user saved it, and never again. */
function applyPush({ model, savedWrites }: Simulation, member: Member, { results }: PushResponse) {
  for (const result of results) {
    const write = savedWrites.get(result.id);
    if (write?.member !== member) {
      throw new Error(`Mutation ${result.id} was pushed by a user who did not save it.`);
    }
    if (!write.result) {
      write.result = result;
      countEvent(`${result.status} ${result.error?.code ?? write.input.type}`);
      if (result.status === 'applied') {
        model.applyMutation(member.id, write.input);
      }
    }
    expect(result).toEqual(write.result);
  }
}

/** Fails on a write that took effect twice, a deleted record, and another user's private record. */
function checkPull({ model }: Simulation, member: Member, pull: PullResponse) {
  const readableRecords = model.getReadableRecords(member.id);
  expect(pull.scopes.map(({ scopeId }) => scopeId).sort()).toEqual(model.listScopeIds(member.id));
  for (const [key, record] of Object.entries(model.convertPull(pull))) {
    expect(record).toEqual(readableRecords[key]);
  }
}

/** Exchanges must be passed in the order in which the server handled them. */
export async function checkExchange(simulation: Simulation, exchange: Exchange) {
  const { route, status, responseBody } = exchange;
  const { members, membersByToken } = simulation;
  const member = membersByToken.get(exchange.token)!;
  if (status >= 500) {
    throw new Error(`${route} failed with status ${status}.`);
  }
  if (status >= 400) {
    return countEvent(status === 401 ? 'refusedToken' : 'refusedRequest');
  }
  countEvent(route);
  if (route === 'POST /auth/sign-in') {
    const { token, user }: AuthResponse = JSON.parse(responseBody);
    membersByToken.set(
      token,
      members.find(({ id }) => id === user.id)!,
    );
  } else if (route === 'POST /sync/push') {
    applyPush(simulation, member, JSON.parse(responseBody));
  } else if (route === 'POST /sync/pull') {
    checkPull(simulation, member, JSON.parse(responseBody));
  } else if (route.includes('/family')) {
    await applyFamilyRequest(simulation, member, exchange);
  }
}

export function checkPrivacy(simulation: Simulation, device: FaultyDevice) {
  const { user, records, rejections } = device.state;
  const personalScopeIds = [...records.visits.values(), ...records.labels.values()]
    .map(({ scopeId }) => scopeId)
    .filter((scopeId) => scopeId.startsWith('user:'));
  const ownerIds = [
    ...personalScopeIds.map((scopeId) => scopeId.replace('user:', '')),
    ...[...records.favourites.values(), ...records.reminders.values()].map(({ userId }) => userId),
    ...[...device.session.outbox.items, ...rejections].map(
      ({ mutation }) => simulation.savedWrites.get(mutation.id)?.member.id ?? 'a failed save',
    ),
  ];
  expect(ownerIds.filter((ownerId) => ownerId !== user.id)).toEqual([]);
}

export function checkDeviceEqualsPull(
  { state }: FaultyDevice,
  { scopes, ...profile }: PullResponse,
) {
  const indexRecords = (records: Iterable<ListItem>) =>
    Object.fromEntries([...records].map((record) => [getRecordId(record), record]));
  const { journals, ...recordMaps } = state.records;
  const collections = { ...recordMaps, journalEntries: [...journals.values()].flat() };

  for (const name of Object.values(LIST_NAMES)) {
    const records = [...collections[name].values()];
    const expectedRecords = scopes.flatMap<ListItem>((scope) => scope[name]);
    expect(indexRecords(records)).toEqual(indexRecords(expectedRecords));
    expect(records).toHaveLength(expectedRecords.length);
  }
  expect(state).toMatchObject({ ...profile, pendingCount: 0 });
}

/** "Couldn't sync" lists, with their text, the refused writes that the user has not dismissed. */
export function checkRejections(simulation: Simulation, device: FaultyDevice) {
  const member = getSignedInMember(simulation, device);
  const expectedMutations = [...simulation.savedWrites]
    .filter(([, write]) => write.device === device && write.member === member)
    .filter(([, write]) => write.result?.status === 'rejected' && !write.isDismissed)
    .map(([id, write]) => ({ ...write.input, id }));
  const mutations = device.state.rejections.map(({ mutation }) => mutation);
  expect(new Set(mutations)).toEqual(new Set(expectedMutations));
}

export function checkWritesDelivered({ savedWrites }: Simulation) {
  const lostWrites = [...savedWrites.values()].filter((write) => !write.result);
  expect(lostWrites.map((write) => write.input)).toEqual([]);
}

/** Each applied write shows its effect, nothing deleted exists, and nothing else is readable. */
export function checkServerEqualsModel({ model }: Simulation, pull: PullResponse) {
  expect(model.convertPull(pull)).toEqual(model.getReadableRecords(pull.user.id));
  for (const { visits, labels } of pull.scopes) {
    const assignedLabelIds = visits.flatMap(({ labelIds }) => labelIds);
    expect(labels.map(({ id }) => id)).toEqual(expect.arrayContaining(assignedLabelIds));
  }
}
