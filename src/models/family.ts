// Rules of family membership, and of the visits that a member keeps outside the family.
import { zFamily } from '@/lib/api/generated/zod.gen';

import type { Family, RecordSet, User, Visit } from './records';
import { getPersonalScopeId } from './scopes';
import type { VisitSummary } from './visitSummary';

export const MAX_MEMBER_COUNT = Number(zFamily.shape.members.toJSONSchema().maxItems);

export function isFamilyFull(family: Family): boolean {
  return family.members.length >= MAX_MEMBER_COUNT;
}

export function countScopeVisits(summaries: readonly VisitSummary[], scopeId: string): number {
  return summaries.filter(({ visit }) => visit.scopeId === scopeId).length;
}

export function countPersonalVisits(state: {
  summaries: readonly VisitSummary[];
  user: User;
}): number {
  return countScopeVisits(state.summaries, getPersonalScopeId(state.user));
}

function getRootId(visit: Visit): string {
  return visit.originId ?? visit.id;
}

/**
 * Returns the family's visit that has the same origin as `visit`. The server refuses to move
 * `visit` while there is one, even a soft-deleted one.
 */
export function findFamilyDuplicate(
  visit: Visit,
  visits: RecordSet['visits'],
  familyId: string,
): Visit | undefined {
  return [...visits.values()].find(
    (other) => other.scopeId === familyId && getRootId(other) === getRootId(visit),
  );
}
