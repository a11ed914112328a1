// Counts what the schedules really did, so that the property cannot pass without exercising it.
import { MUTATION_WEIGHTS, NETWORK_FAULTS } from './schedules';

const REQUIRED_EVENTS = [
  ...Object.keys(MUTATION_WEIGHTS).map((type) => `applied ${type}`),
  ...['validation_failed', 'not_found', 'visit_deleted'].map((code) => `rejected ${code}`),
  ...['shard', 'cursor', 'profile', 'rejection', 'outbox'].map((type) => `crash before ${type}`),
  ...NETWORK_FAULTS,
  'duplicatePush',
  'repeatPush',
  'fullStorage',
  'failedFlush',
  'corruptStorage',
  'refusedToken',
  'switchUser',
  'retryRejection',
  'discardRejection',
  'POST /auth/sign-out',
  'POST /family',
  'POST /family/join',
  'POST /family/leave',
  'POST /family/transfer',
  'POST /family/snapshots/{id}/resolve',
  'DELETE /family/members/{id}',
  'DELETE /family',
];

export const eventCounts = new Map<string, number>();

export function countEvent(name: string): void {
  eventCounts.set(name, (eventCounts.get(name) ?? 0) + 1);
}

export function listMissingEvents(): string[] {
  return REQUIRED_EVENTS.filter((name) => !eventCounts.has(name));
}
