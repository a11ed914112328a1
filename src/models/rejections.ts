// Rules for mutations that the server refused.
import type { Rejection } from './mutations';
import type { RecordSet } from './records';

/** The rejections that concern the visit or label `subjectId`, or all if it is undefined. */
export function filterRejections(
  rejections: readonly Rejection[],
  subjectId?: string,
): readonly Rejection[] {
  return subjectId === undefined
    ? rejections
    : rejections.filter(({ visitId, mutation }) => (visitId ?? mutation.recordId) === subjectId);
}

/** A retry is offered while the user can see the visit or label that the mutation concerns. */
export function canRetryRejection({ mutation, visitId }: Rejection, records: RecordSet): boolean {
  return visitId === null
    ? records.labels.has(mutation.recordId)
    : records.visits.get(visitId)?.deleted === false;
}
