// Writes to visits and stars.
import type { VisitCreateFields, VisitUpdateFields } from '@/lib/api/generated/types.gen';
import { getDefaultScopeId } from '@/models/scopes';

import { saveMutation } from './saveMutation';
import type { Session } from './session';

/** Creates the visit in the user's family, if they have one, and returns its id. */
export async function createVisit(
  session: Session,
  input: Omit<VisitCreateFields, 'scopeId' | 'createdAt'>,
): Promise<string> {
  const visitId = session.createId();
  const scopeId = getDefaultScopeId(session.store.getState().user);
  const fields = { ...input, scopeId, createdAt: new Date().toISOString() };
  await saveMutation(session, { type: 'visit.create', recordId: visitId, fields }, visitId);
  return visitId;
}

/** `fields` holds only what the user changed. `lat` and `lng` must be given together. */
export function updateVisit(
  session: Session,
  visitId: string,
  fields: VisitUpdateFields,
): Promise<void> {
  return saveMutation(session, { type: 'visit.update', recordId: visitId, fields }, visitId);
}

export function deleteVisit(session: Session, visitId: string): Promise<void> {
  return saveMutation(session, { type: 'visit.delete', recordId: visitId }, visitId);
}

export function restoreVisit(session: Session, visitId: string): Promise<void> {
  return saveMutation(session, { type: 'visit.restore', recordId: visitId }, visitId);
}

export function moveVisitToFamily(session: Session, visitId: string): Promise<void> {
  const fields = { scopeId: getDefaultScopeId(session.store.getState().user) };
  return saveMutation(session, { type: 'visit.move', recordId: visitId, fields }, visitId);
}

export function setFavourite(
  session: Session,
  visitId: string,
  isFavourite: boolean,
): Promise<void> {
  const type = isFavourite ? 'favourite.create' : 'favourite.delete';
  return saveMutation(session, { type, recordId: visitId }, visitId);
}
