// A mutation is one user action on one record. It waits in the outbox until the server answers.
import type { ErrorCode, PushRequest } from '@/lib/api/generated/types.gen';

export type Mutation = PushRequest['mutations'][number];

type WithoutId<Union> = Union extends unknown ? Omit<Union, 'id'> : never;

/** A mutation before it is saved and given its id. */
export type MutationInput = WithoutId<Mutation>;

export interface OutboxItem {
  /** The item's index in the queue order. */
  sequence: number;
  mutation: Mutation;
  savedAt: string;
  /** The visit that the mutation concerns, or null for a label mutation. */
  visitId: string | null;
  /** The name of that visit or label when saved, which outlives the user's access to it. */
  subjectName: string;
}

/** A mutation that the server refused. It is kept until the user retries or discards it. */
export interface Rejection extends OutboxItem {
  errorCode: ErrorCode;
}

/** Returns the fields of `current` that differ from `initial`, compared by JSON value. */
export function getChangedFields<Fields extends object>(
  initial: Fields,
  current: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const name in current) {
    if (JSON.stringify(current[name]) !== JSON.stringify(initial[name])) {
      changedFields[name] = current[name];
    }
  }
  return changedFields;
}
