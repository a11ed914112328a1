// Soft-deleted visits that can still be restored.
import { millisecondsInDay } from 'date-fns/constants';

import type { RecordSet, Visit } from './records';

/** The server purges a visit this long after its deletion. */
export const RETENTION_DAY_COUNT = 30;

export interface DeletedVisit {
  visit: Visit;
  entryCount: number;
  /** Rounded up, from 1 to RETENTION_DAY_COUNT. */
  remainingDayCount: number;
}

/** Most recently deleted first. Omits expired visits, whose purge an offline device has not seen. */
export function listDeletedVisits(records: RecordSet, now: Date): DeletedVisit[] {
  return [...records.visits.values()]
    .flatMap((visit) =>
      visit.deletedAt ? { visit, deletionTime: Date.parse(visit.deletedAt) } : [],
    )
    .sort((first, second) => second.deletionTime - first.deletionTime)
    .map(({ visit, deletionTime }) => {
      // The server's clock can be ahead of `now`.
      const elapsedMs = Math.max(0, now.getTime() - deletionTime);
      return {
        visit,
        entryCount: records.journals.get(visit.id)?.length ?? 0,
        remainingDayCount: RETENTION_DAY_COUNT - Math.floor(elapsedMs / millisecondsInDay),
      };
    })
    .filter(({ remainingDayCount }) => remainingDayCount > 0);
}
