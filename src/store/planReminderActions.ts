// Updates a visit's reminders to match a journal entry that was saved or deleted.
import type { JournalEntry, Reminder } from '@/models/records';
import { findPlanReminder, getMovedFireAt } from '@/models/reminders';
import type { VisitSummary } from '@/models/visitSummary';

import { cancelReminder, createReminder, restoreReminder, updateReminder } from './reminderActions';
import type { Session } from './session';

export interface EntryChange {
  /** The visit as it was before the entry was saved or deleted. */
  previousSummary: VisitSummary;
  entryId: string;
  /** The "Remind me" switch. Ignored if the entry is deleted or has no next-visit date. */
  shouldRemind: boolean;
}

/** Cancels the reminder of another entry's plan, if the changed entry has settled that plan. */
async function cancelSettledReminder(
  session: Session,
  { previousSummary: { openPlan, reminders }, entryId }: EntryChange,
  summary: VisitSummary,
): Promise<void> {
  const isSettled = openPlan?.id !== entryId && openPlan?.id !== summary.openPlan?.id;
  const reminder = findPlanReminder(reminders, openPlan);
  if (isSettled && reminder) {
    await cancelReminder(session, reminder);
  }
}

/** A reminder near the dates of both the open plan and `entry` belongs to the open plan. */
function findEntryReminder(
  { reminders, openPlan }: VisitSummary,
  entry?: JournalEntry,
): Reminder | null {
  const reminder = findPlanReminder(reminders, entry);
  return entry !== openPlan && reminder === findPlanReminder(reminders, openPlan) ? null : reminder;
}

async function updateEntryReminder(
  session: Session,
  { previousSummary, entryId, shouldRemind }: EntryChange,
  summary: VisitSummary,
): Promise<void> {
  const previousEntry = previousSummary.journal.find(({ id }) => id === entryId);
  const entry = summary.journal.find(({ id }) => id === entryId);
  const reminder = findEntryReminder(previousSummary, previousEntry);
  const nextVisitAt = shouldRemind && entry?.nextVisitAt ? new Date(entry.nextVisitAt) : null;
  const now = new Date();

  if (reminder && previousEntry?.nextVisitAt) {
    if (nextVisitAt?.getTime() === Date.parse(previousEntry.nextVisitAt)) {
      return;
    }
    if (nextVisitAt && nextVisitAt > now) {
      const fireAt = getMovedFireAt(reminder, previousEntry, nextVisitAt, now);
      return updateReminder(session, reminder, { fireAt, message: reminder.message });
    }
    await cancelReminder(session, reminder);
  }
  if (nextVisitAt) {
    // Without a message, the notification shows the plan's current text.
    await createReminder(session, summary.visit.id, { fireAt: nextVisitAt, message: '' });
  }
}

/** Reverses `cancelSettledReminder`, if the changed entry no longer settles the previous plan. */
async function restoreSettledReminder(
  session: Session,
  { previousSummary, entryId }: EntryChange,
  { visit, openPlan }: VisitSummary,
): Promise<void> {
  if (openPlan?.id === entryId || openPlan?.id === previousSummary.openPlan?.id) {
    return;
  }
  const reminders = [...session.store.getState().records.reminders.values()].filter(
    ({ visitId, fireAt }) => visitId === visit.id && Date.parse(fireAt) > Date.now(),
  );
  const scheduledReminders = reminders.filter(({ state }) => state === 'scheduled');
  const reminder = findPlanReminder(reminders, openPlan);
  if (reminder && !findPlanReminder(scheduledReminders, openPlan)) {
    await restoreReminder(session, { ...reminder, state: 'scheduled' });
  }
}

/** Creates, moves, cancels or restores reminders. Rejects with ReminderError if one cannot be set. */
export async function updatePlanReminder(session: Session, change: EntryChange): Promise<void> {
  const summary = session.store.getState().summariesById.get(change.previousSummary.visit.id);
  if (summary) {
    await cancelSettledReminder(session, change, summary);
    await updateEntryReminder(session, change, summary);
    await restoreSettledReminder(session, change, summary);
  }
}
