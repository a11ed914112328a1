// Changes to family membership. Each needs a connection, and resolves once the store shows it.
import { ApiError } from '@/lib/api/client';
import * as api from '@/lib/api/generated/sdk.gen';
import type {
  CopyChoiceRequest,
  CreateFamilyRequest,
  JoinFamilyRequest,
} from '@/lib/api/generated/types.gen';
import { countPersonalVisits } from '@/models/family';
import { normalizeInviteCode } from '@/models/familyForms';

import type { Session, SessionState } from './session';

export interface MoveResult {
  /** Visits that the user chose to move and that stay personal, since the family has them. */
  skippedVisitCount: number;
}

interface FamilyAction {
  sendRequest(): Promise<unknown>;
  isApplied(state: SessionState): boolean;
}

class OutcomeUnknownError extends Error {
  readonly code = 'outcome_unknown';

  constructor(cause: unknown) {
    super('The pull after a family request failed.', { cause });
  }
}

/** Only a 4xx reply from our server proves that the request changed nothing. */
function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status !== undefined;
}

async function pullOutcome({ sync, store }: Session): Promise<SessionState> {
  try {
    await sync.syncNow();
  } catch (error) {
    throw error instanceof ApiError ? new OutcomeUnknownError(error) : error;
  }
  return store.getState();
}

/** Family routes are not idempotent, so the pulled state decides whether a request is needed. */
async function runFamilyAction(session: Session, action: FamilyAction): Promise<void> {
  // Delivers the outbox under the current membership, and reveals an earlier attempt's effect.
  await session.sync.syncNow();
  if (action.isApplied(session.store.getState())) {
    return;
  }
  try {
    await action.sendRequest();
  } catch (error) {
    if (!isRefusal(error) && action.isApplied(await pullOutcome(session))) {
      return;
    }
    throw error;
  }
  await pullOutcome(session);
}

/**
 * A user without personal visits is not asked, which leaves `choice` undefined. The move then
 * carries only their labels, and is withheld if the sync has just brought visits from elsewhere.
 */
function resolveMoveChoice({ store }: Session, choice: boolean | undefined): boolean {
  return choice ?? countPersonalVisits(store.getState()) === 0;
}

/** Counts in the store, since the reply with the server's count can be lost. */
function getMoveResult({ store }: Session, choice: boolean | undefined): MoveResult {
  return { skippedVisitCount: choice ? countPersonalVisits(store.getState()) : 0 };
}

export async function createFamily(
  session: Session,
  { name, shouldMoveVisits }: CreateFamilyRequest,
): Promise<MoveResult> {
  await runFamilyAction(session, {
    sendRequest: () =>
      api.createFamily({
        client: session.client,
        body: { name, shouldMoveVisits: resolveMoveChoice(session, shouldMoveVisits) },
      }),
    isApplied: ({ family, user }) => family?.ownerId === user.id && family.name === name,
  });
  return getMoveResult(session, shouldMoveVisits);
}

export async function joinFamily(
  session: Session,
  { inviteCode, shouldMoveVisits }: JoinFamilyRequest,
): Promise<MoveResult> {
  await runFamilyAction(session, {
    sendRequest: () =>
      api.joinFamily({
        client: session.client,
        body: { inviteCode, shouldMoveVisits: resolveMoveChoice(session, shouldMoveVisits) },
      }),
    isApplied: ({ family }) => family?.inviteCode === normalizeInviteCode(inviteCode),
  });
  return getMoveResult(session, shouldMoveVisits);
}

/** Sends nothing if the user is by now in a family other than the one on their screen. */
function endMembership(session: Session, sendRequest: FamilyAction['sendRequest']): Promise<void> {
  const { familyId } = session.store.getState().user;
  return runFamilyAction(session, {
    sendRequest,
    isApplied: ({ user }) => user.familyId !== familyId,
  });
}

export function leaveFamily(session: Session, body: CopyChoiceRequest): Promise<void> {
  return endMembership(session, () => api.leaveFamily({ client: session.client, body }));
}

export function dissolveFamily(session: Session): Promise<void> {
  return endMembership(session, () => api.dissolveFamily({ client: session.client }));
}

export function removeMember(session: Session, userId: string): Promise<void> {
  return runFamilyAction(session, {
    sendRequest: () => api.removeMember({ client: session.client, path: { userId } }),
    isApplied: ({ family }) => family !== null && !family.memberIds.includes(userId),
  });
}

export function regenerateInviteCode(session: Session): Promise<void> {
  const previousCode = session.store.getState().family?.inviteCode;
  return runFamilyAction(session, {
    sendRequest: () => api.regenerateInviteCode({ client: session.client }),
    isApplied: ({ family }) => family !== null && family.inviteCode !== previousCode,
  });
}

export function transferOwnership(session: Session, userId: string): Promise<void> {
  return runFamilyAction(session, {
    sendRequest: () => api.transferOwnership({ client: session.client, body: { userId } }),
    isApplied: ({ family }) => family?.ownerId === userId,
  });
}

/** Copies or discards the visits that were frozen when the user's membership ended. */
export function resolveSnapshot(
  session: Session,
  snapshotId: string,
  body: CopyChoiceRequest,
): Promise<void> {
  return runFamilyAction(session, {
    sendRequest: () => api.resolveSnapshot({ client: session.client, path: { snapshotId }, body }),
    isApplied: ({ pendingSnapshots }) => pendingSnapshots.every(({ id }) => id !== snapshotId),
  });
}
