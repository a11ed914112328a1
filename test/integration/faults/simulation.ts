// The state of one schedule: two members, three devices, the saved writes and the model.
import { randomUUID } from 'node:crypto';

import { type ApiClient, createApiClient } from '@/lib/api/client';
import * as api from '@/lib/api/generated/sdk.gen';
import type { MutationResult, SignInRequest } from '@/lib/api/generated/types.gen';
import type { MutationInput } from '@/models/mutations';
import { createClientAddressHeader } from '@test/startServer';

import { FaultyDevice } from './FaultyDevice';
import { RecordModel } from './RecordModel';

export interface Member {
  id: string;
  credentials: SignInRequest;
  /** Has a token of its own and no faults. */
  client: ApiClient;
  inviteCode?: string;
  /** The expected content of each pending snapshot, oldest first. */
  snapshots: string[][];
}

/** A write whose save succeeded. */
interface SavedWrite {
  input: MutationInput;
  member: Member;
  device: FaultyDevice;
  /** The server's first answer. */
  result?: MutationResult;
  /** Whether the user has retried or discarded its rejection. */
  isDismissed?: boolean;
}

export interface Simulation {
  members: Member[];
  devices: FaultyDevice[];
  model: RecordModel;
  /** By mutation id. */
  savedWrites: Map<string, SavedWrite>;
  membersByToken: Map<string, Member>;
}

async function createMember(apiUrl: string, displayName: string): Promise<Member> {
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  const { data } = await api.signUp({
    client: createApiClient({ apiUrl }),
    headers: createClientAddressHeader(),
    body: { ...credentials, displayName },
  });
  return {
    id: data.user.id,
    credentials,
    client: createApiClient({ apiUrl }, data),
    snapshots: [],
  };
}

/** The devices are not signed in yet. The first and the third are Ruth's. */
export async function createSimulation(apiUrl: string): Promise<Simulation> {
  const ruth = await createMember(apiUrl, 'Ruth');
  const daniel = await createMember(apiUrl, 'Daniel');
  return {
    members: [ruth, daniel],
    devices: [ruth, daniel, ruth].map(({ credentials }) => new FaultyDevice(apiUrl, credentials)),
    model: new RecordModel(),
    savedWrites: new Map(),
    membersByToken: new Map(),
  };
}

export function getSignedInMember({ members }: Simulation, device: FaultyDevice): Member {
  return members.find(({ id }) => id === device.state.user.id)!;
}

export function getOtherMember({ members }: Simulation, member: Member): Member {
  return members.find((candidate) => candidate !== member)!;
}

/** A schedule has too few records for a second page. */
export async function pullFromBeginning({ client }: Member) {
  return (await api.pullChanges({ client, body: { cursors: {} } })).data;
}
