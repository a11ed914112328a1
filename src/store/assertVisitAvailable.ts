// Stops an editor's save that the server would refuse, while the typed text is still on screen.
import type { Session } from './session';

class VisitUnavailableError extends Error {
  constructor(readonly code: 'visit_deleted' | 'not_found') {
    super(`The visit cannot be written to: ${code}.`);
  }
}

/** Throws if the visit is deleted or the user can no longer read it. */
export function assertVisitAvailable(session: Session, visitId: string): void {
  const visit = session.store.getState().records.visits.get(visitId);
  if (!visit || visit.deleted) {
    throw new VisitUnavailableError(visit ? 'visit_deleted' : 'not_found');
  }
}
