// When a reminder counts, which plan it belongs to, and what the reminder form accepts.
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { zReminderUpdateFields } from '@/lib/api/generated/zod.gen';

import type { JournalEntry, Reminder } from './records';
import type { VisitSummary } from './visitSummary';

/** iOS keeps at most this many pending notifications. The server enforces the same limit. */
export const MAX_UPCOMING_REMINDER_COUNT = 64;

/** Reads the clock when it parses, so a time that passed while the form was open is refused. */
export const futureDateSchema = z
  .date()
  .refine((date) => date > new Date(), { params: { messageKey: 'errors.reminder_in_past' } });

export const reminderFormSchema = z.object({
  fireAt: futureDateSchema,
  message: z.string().trim().pipe(zReminderUpdateFields.shape.message.unwrap()),
});

export type ReminderValues = z.output<typeof reminderFormSchema>;

export function isUpcomingReminder(reminder: Reminder, now: Date): boolean {
  return reminder.state === 'scheduled' && Date.parse(reminder.fireAt) > now.getTime();
}

/** The visit's reminders, earliest first, without those that fired before a conversation. */
export function getOpenReminders({ reminders, journal }: VisitSummary, now: Date): Reminder[] {
  return reminders.filter(
    (reminder) =>
      isUpcomingReminder(reminder, now) ||
      !journal.some(
        ({ outcome, at }) =>
          outcome === 'conversation' && Date.parse(at) >= Date.parse(reminder.fireAt),
      ),
  );
}

/** The milliseconds by which `reminder` precedes `nextVisitAt`. */
function getLeadTime(reminder: Reminder, nextVisitAt: string): number {
  return Date.parse(nextVisitAt) - Date.parse(reminder.fireAt);
}

/**
 * The reminder closest to the entry's next-visit date, within a day of it. The link is by time,
 * because an entry is shared with the family and cannot refer to a private record.
 */
export function findPlanReminder(
  reminders: readonly Reminder[],
  entry: JournalEntry | null | undefined,
): Reminder | null {
  if (!entry?.nextVisitAt) {
    return null;
  }
  let closestReminder: Reminder | null = null;
  let closestDistance = millisecondsInDay;
  for (const reminder of reminders) {
    const distance = Math.abs(getLeadTime(reminder, entry.nextVisitAt));
    if (distance <= closestDistance && Date.parse(reminder.fireAt) > Date.parse(entry.at)) {
      closestReminder = reminder;
      closestDistance = distance;
    }
  }
  return closestReminder;
}

/** The time of `reminder` once `plan` moves to `nextVisitAt`. It keeps its lead time if it can. */
export function getMovedFireAt(
  reminder: Reminder,
  plan: JournalEntry | null | undefined,
  nextVisitAt: Date,
  now: Date,
): Date {
  if (!plan?.nextVisitAt || !findPlanReminder([reminder], plan)) {
    return nextVisitAt;
  }
  const leadTime = Math.max(0, getLeadTime(reminder, plan.nextVisitAt));
  const fireAt = new Date(nextVisitAt.getTime() - leadTime);
  return fireAt > now ? fireAt : nextVisitAt;
}
