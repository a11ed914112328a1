// Writes to reminders. The notification reconciler follows them; nothing here schedules.
import type { Reminder } from '@/models/records';
import {
  isUpcomingReminder,
  MAX_UPCOMING_REMINDER_COUNT,
  type ReminderValues,
} from '@/models/reminders';

import { saveMutation } from './saveMutation';
import type { Session } from './session';

type ReminderReference = Pick<Reminder, 'id' | 'visitId'>;

export class ReminderError extends Error {
  constructor(readonly code: 'reminder_in_past' | 'reminder_limit') {
    super(`The reminder was refused with code ${code}.`);
  }
}

function checkReminderLimit(session: Session, reminderId: string): void {
  const now = new Date();
  const otherReminders = [...session.store.getState().records.reminders.values()].filter(
    (reminder) => reminder.id !== reminderId && isUpcomingReminder(reminder, now),
  );
  if (otherReminders.length >= MAX_UPCOMING_REMINDER_COUNT) {
    throw new ReminderError('reminder_limit');
  }
}

function checkSchedulable(session: Session, reminderId: string, fireAt: Date): void {
  if (fireAt <= new Date()) {
    throw new ReminderError('reminder_in_past');
  }
  checkReminderLimit(session, reminderId);
}

/** Rejects with ReminderError if `fireAt` has passed or the limit is reached. */
export async function createReminder(
  session: Session,
  visitId: string,
  { fireAt, message }: ReminderValues,
): Promise<ReminderReference> {
  const id = session.createId();
  checkSchedulable(session, id, fireAt);
  const fields = { visitId, fireAt: fireAt.toISOString(), message, deviceId: session.deviceId };
  await saveMutation(session, { type: 'reminder.create', recordId: id, fields }, visitId);
  return { id, visitId };
}

/**
 * Rejects like `createReminder`. The reminder passes to this device, because the previous one
 * learns of the change only when its app is next opened.
 */
export async function updateReminder(
  session: Session,
  reminder: Reminder,
  { fireAt, message }: ReminderValues,
): Promise<void> {
  const { id, visitId } = reminder;
  checkSchedulable(session, id, fireAt);
  const fields = {
    ...(fireAt.getTime() !== Date.parse(reminder.fireAt) && { fireAt: fireAt.toISOString() }),
    ...(message !== reminder.message && { message }),
    deviceId: session.deviceId,
    state: 'scheduled' as const,
  };
  await saveMutation(session, { type: 'reminder.update', recordId: id, fields }, visitId);
}

export function cancelReminder(
  session: Session,
  { id, visitId }: ReminderReference,
): Promise<void> {
  const fields = { state: 'cancelled' as const };
  return saveMutation(session, { type: 'reminder.update', recordId: id, fields }, visitId);
}

/** Undoes a move or cancellation. `reminder` is the record as it was before. */
export async function restoreReminder(session: Session, reminder: Reminder): Promise<void> {
  const { id, visitId, fireAt, deviceId, state } = reminder;
  if (isUpcomingReminder(reminder, new Date())) {
    checkReminderLimit(session, id);
  }
  const fields = { fireAt, deviceId, state };
  await saveMutation(session, { type: 'reminder.update', recordId: id, fields }, visitId);
}
