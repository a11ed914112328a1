// Whether a visit can be shown, and if not, why.
import { useSessionState } from './useSession';

/** `deleted` can be restored. `missing` is purged or unshared. `loading` awaits the first sync. */
type VisitAvailability = 'visible' | 'deleted' | 'missing' | 'loading';

export function useVisitAvailability(visitId: string): VisitAvailability {
  return useSessionState(({ records, lastSyncedAt }) => {
    const visit = records.visits.get(visitId);
    if (visit) {
      return visit.deleted ? 'deleted' : 'visible';
    }
    return lastSyncedAt === null ? 'loading' : 'missing';
  });
}
