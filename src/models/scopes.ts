// Every record belongs to one scope: its user's personal scope or a family's.
import type { User } from './records';

export function getPersonalScopeId(user: User): string {
  return `user:${user.id}`;
}

/** The scope that receives the user's new visits and labels. */
export function getDefaultScopeId(user: User): string {
  return user.familyId ?? getPersonalScopeId(user);
}

/** Whether the user is in a family that cannot see `record` ("Only me"). */
export function isHiddenFromFamily(record: { scopeId: string }, user: User): boolean {
  return record.scopeId !== getDefaultScopeId(user);
}
