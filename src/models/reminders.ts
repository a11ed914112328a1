// When a reminder counts, which plan it belongs to, and what the reminder form accepts.
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

import { zReminderUpdateFields } from '@/lib/api/generated/zod.gen';

import type { JournalEntry, Reminder } from './records';
import type { VisitSummary } from './visitSummary';

/** iOS keeps at most this many pending notifications. The server enforces the same limit. */
export const MAX_UPCOMING_REMINDER_COUNT = 64;

const DEFAULT_HOUR = 10;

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

function getLastConversationTime(journal: readonly JournalEntry[]): number {
  return journal.reduce(
    (time, { outcome, at }) => (outcome === 'conversation' ? Math.max(time, Date.parse(at)) : time),
    -Infinity,
  );
}

/** Whether a conversation followed `fireTime`, or followed the entry that planned that time. */
function isSettled(fireTime: number, journal: readonly JournalEntry[]): boolean {
  const conversationTime = getLastConversationTime(journal);
  return (
    conversationTime >= fireTime ||
    journal.some(
      ({ at, nextVisitAt }) =>
        nextVisitAt !== null &&
        Date.parse(nextVisitAt) === fireTime &&
        Date.parse(at) < conversationTime,
    )
  );
}

/**
 * The visit's reminders that are not settled, earliest first. One that has fired is settled by a later
 * conversation, and from the next day also by a later reminder.
 */
export function getOpenReminders({ reminders, journal }: VisitSummary, now: Date): Reminder[] {
  return reminders.filter((reminder) => {
    if (isUpcomingReminder(reminder, now)) {
      return true;
    }
    const fireTime = Date.parse(reminder.fireAt);
    const isSuperseded = reminder !== reminders.at(-1) && !isSameDay(fireTime, now);
    return !isSuperseded && !isSettled(fireTime, journal);
  });
}

export function findFiredReminder(summary: VisitSummary, now: Date): Reminder | undefined {
  return getOpenReminders(summary, now).find((reminder) => !isUpcomingReminder(reminder, now));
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

/** The time that a new reminder starts with: the plan's, if it lacks one, or tomorrow morning. */
export function getDefaultFireAt({ openPlan, reminders }: VisitSummary, now: Date): Date {
  const nextVisitAt = openPlan?.nextVisitAt ? new Date(openPlan.nextVisitAt) : null;
  return nextVisitAt && nextVisitAt > now && !findPlanReminder(reminders, openPlan)
    ? nextVisitAt
    : setHours(startOfDay(addDays(now, 1)), DEFAULT_HOUR);
}
