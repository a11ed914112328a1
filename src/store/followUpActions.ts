// Rescheduling and clearing a follow-up, which is a plan's date, a reminder or both.
import type { FollowUp } from '@/models/followUps';
import { getMovedFireAt } from '@/models/reminders';
import type { RescheduleValues } from '@/models/rescheduling';

import { updateJournalEntry } from './journalActions';
import { cancelReminder, createReminder, restoreReminder, updateReminder } from './reminderActions';
import type { Session } from './session';

export type Undo = () => Promise<void>;

async function setPlanDate(
  session: Session,
  { plan }: FollowUp,
  nextVisitAt: string | null,
): Promise<void> {
  if (plan) {
    await updateJournalEntry(session, plan, { nextVisitAt });
  }
}

async function restoreFollowUp(session: Session, followUp: FollowUp): Promise<void> {
  await setPlanDate(session, followUp, followUp.plan?.nextVisitAt ?? null);
  if (followUp.reminder) {
    await restoreReminder(session, followUp.reminder);
  }
}

/** The reminder is written first, so a ReminderError leaves the follow-up as it was. */
export async function rescheduleFollowUp(
  session: Session,
  followUp: FollowUp,
  { dueAt, shouldRemind }: RescheduleValues,
): Promise<Undo> {
  const { summary, plan, reminder } = followUp;
  const createdReminder =
    shouldRemind && !reminder
      ? await createReminder(session, summary.visit.id, { fireAt: dueAt, message: '' })
      : null;
  if (reminder && shouldRemind) {
    const fireAt = getMovedFireAt(reminder, plan, dueAt, new Date());
    await updateReminder(session, reminder, { fireAt, message: reminder.message });
  } else if (reminder) {
    await cancelReminder(session, reminder);
  }
  await setPlanDate(session, followUp, dueAt.toISOString());

  return async () => {
    await restoreFollowUp(session, followUp);
    if (createdReminder) {
      await cancelReminder(session, createdReminder);
    }
  };
}

/** Removes the date and the reminder. The plan's text stays in its journal entry. */
export async function clearFollowUp(session: Session, followUp: FollowUp): Promise<Undo> {
  if (followUp.reminder) {
    await cancelReminder(session, followUp.reminder);
  }
  await setPlanDate(session, followUp, null);
  return () => restoreFollowUp(session, followUp);
}
