// What a step can do to a device. Each command calls the app's own actions.
import { createApiClient } from '@/lib/api/client';
import * as api from '@/lib/api/generated/sdk.gen';
import { getScopeKey, getUserKeys } from '@/lib/storage/keys';
import { signIn, signOut } from '@/store/authActions';
import * as familyActions from '@/store/familyActions';
import { discardRejection, retryRejection } from '@/store/rejectionActions';
import { saveMutation } from '@/store/saveMutation';

import { buildWrite } from './buildWrite';
import { countEvent } from './coverage';
import type { FaultyDevice } from './FaultyDevice';
import { selectItem, type Step } from './schedules';
import { getOtherMember, getSignedInMember, type Simulation } from './simulation';

type Command = (device: FaultyDevice, step: Step, simulation: Simulation) => Promise<unknown>;

const CORRUPT_VALUES = ['', '{"visits":[{"id', '{"visits":7}', '7', 'null'];

/** Each save starts a sync, so all but the first run during one. */
const saveWrites: Command = async (device, { writes }, simulation) => {
  const { savedWrites } = simulation;
  const member = getSignedInMember(simulation, device);
  for (const write of writes) {
    const [input, visitId] = buildWrite(device.state, write, `Write ${savedWrites.size}`);
    await saveMutation(device.session, input, visitId);
    savedWrites.set(device.lastCreatedId, { input, member, device });
  }
};

const resolveRejection: Command = async (device, { isAccepted }, { savedWrites }) => {
  const { session } = device;
  const [rejection] = device.state.rejections;
  if (!rejection) {
    return;
  }
  const write = savedWrites.get(rejection.mutation.id)!;
  const resolve = isAccepted ? retryRejection : discardRejection;
  const previousPendingCount = device.state.pendingCount;
  countEvent(resolve.name);
  try {
    await resolve(session, rejection);
    write.isDismissed = true;
  } finally {
    // A retry can fail after it has saved the new mutation.
    if (device.state.pendingCount > previousPendingCount) {
      savedWrites.set(device.lastCreatedId, { input: write.input, member: write.member, device });
    }
  }
};

/** Takes one of the actions that the Family tab offers in the device's state, which may be stale. */
const changeMembership: Command = (device, { selector, isAccepted }, simulation) => {
  const { session } = device;
  const { user, family, pendingSnapshots } = device.state;
  const otherMember = getOtherMember(simulation, getSignedInMember(simulation, device));
  const { inviteCode } = otherMember;
  const moveChoice = { shouldMoveVisits: isAccepted };
  const copyChoice = { shouldCopyVisits: isAccepted };

  if (pendingSnapshots[0]) {
    return familyActions.resolveSnapshot(session, pendingSnapshots[0].id, copyChoice);
  }
  if (!family) {
    return inviteCode
      ? familyActions.joinFamily(session, { inviteCode, ...moveChoice })
      : familyActions.createFamily(session, { name: 'Bennett family', ...moveChoice });
  }
  if (family.ownerId !== user.id) {
    return familyActions.leaveFamily(session, copyChoice);
  }
  const ownerActions = [
    () => familyActions.removeMember(session, otherMember.id),
    () => familyActions.transferOwnership(session, otherMember.id),
    () => familyActions.dissolveFamily(session),
  ];
  return selectItem(ownerActions, selector)!();
};

/** Damages the shard of a visit, its scope's cursor or the profile while the app is not running. */
const corruptStorage: Command = async (device, { selector }) => {
  const { values } = device.storage;
  const keys = getUserKeys(device.state.user.id);
  const visit = selectItem(device.state.summaries, selector)?.visit;
  if (!visit) {
    return;
  }
  const shardKey = device.findShardKey(visit.id);
  const cursorKey = getScopeKey(keys, visit.scopeId, 'cursor');
  const key = selectItem([shardKey, shardKey, cursorKey, keys.profile], selector);
  if (key && values.has(key)) {
    countEvent('corruptStorage');
    values.set(key, selectItem(CORRUPT_VALUES, selector)!);
    await device.restartApp();
  }
};

/** Revokes the token without the app's knowledge. Its next request is refused. */
const revokeToken: Command = ({ apiUrl, session }) =>
  api.signOut({ client: createApiClient({ apiUrl }, { token: session.token }) });

const reconnectDevice: Command = (device) => {
  device.network = 'online';
  return device.syncNow();
};

const disconnectDevice: Command = async (device) => {
  device.network = 'offline';
};

/** One sign-in in four is by the member who does not own the device. */
const signInMember: Command = (device, { selector }, { members }) => {
  const otherMember = members.find(({ credentials }) => credentials !== device.credentials)!;
  const isOtherMember = selector % 4 === 3;
  if (isOtherMember) {
    countEvent('switchUser');
  }
  device.network = 'online';
  return signIn(device.device, isOtherMember ? otherMember.credentials : device.credentials);
};

const COMMANDS: Record<Step['command'], Command> = {
  saveWrites,
  resolveRejection,
  changeMembership,
  corruptStorage,
  revokeToken,
  reconnectDevice,
  disconnectDevice,
  repeatPush: (device, { selector }) => device.repeatPush(selector),
  restartApp: (device) => device.restartApp(),
  signOut: (device) => signOut(device.device, device.session),
};

/** On a device that is signed out, every command is a sign-in. */
export const runCommand: Command = (device, step, simulation) => {
  const command = device.isSignedIn ? COMMANDS[step.command] : signInMember;
  return command(device, step, simulation);
};
