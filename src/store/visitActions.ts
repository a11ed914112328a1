// Writes to visits and stars.
import type { VisitCreateFields, VisitUpdateFields } from '@/lib/api/generated/types.gen';
import { isUpcomingReminder } from '@/models/reminders';
import { getDefaultScopeId } from '@/models/scopes';
import type { VisitSummary } from '@/models/visitSummary';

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

/**
 * Restores the visit, and creates the user's star and upcoming reminders again, since a restore
 * does not. `summary` is the visit as it was before the deletion.
 */
export async function undoVisitDeletion(session: Session, summary: VisitSummary): Promise<void> {
  const visitId = summary.visit.id;
  await restoreVisit(session, visitId);
  if (summary.isFavourite) {
    await setFavourite(session, visitId, true);
  }
  const reminders = summary.reminders.filter((reminder) =>
    isUpcomingReminder(reminder, new Date()),
  );
  for (const { fireAt, message, deviceId } of reminders) {
    const recordId = session.createId();
    const fields = { visitId, fireAt, message, deviceId };
    await saveMutation(session, { type: 'reminder.create', recordId, fields }, visitId);
  }
}
