// The values of the form that gives a follow-up a new date, and the times that it suggests.
import { addHours } from 'date-fns/addHours';
import { endOfDay } from 'date-fns/endOfDay';
import { min } from 'date-fns/min';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfMinute } from 'date-fns/startOfMinute';
import { z } from 'zod';

import type { FollowUp } from './followUps';
import { getQuickDate } from './nextVisit';
import type { JournalEntry } from './records';
import { futureDateSchema } from './reminders';

export interface RescheduleValues {
  dueAt: Date;
  shouldRemind: boolean;
}

export function createRescheduleSchema(
  plan: JournalEntry | null,
): z.ZodType<RescheduleValues, RescheduleValues> {
  return z.object({
    // An entry from a device whose clock is ahead can be in the future.
    dueAt: futureDateSchema.refine((dueAt) => !plan || dueAt >= new Date(plan.at), {
      params: { messageKey: 'journal.editor.earlyNextVisit' },
    }),
    shouldRemind: z.boolean(),
  });
}

/** A follow-up that is past or has no date starts at tomorrow, at its usual time of day. */
export function getRescheduleValues(
  { plan, reminder, dueTime }: FollowUp,
  now: Date,
): RescheduleValues {
  const time = new Date(dueTime ?? plan?.at ?? now);
  return {
    dueAt: time > now ? time : getQuickDate(1, time, now),
    // A first date offers a reminder, as it does in the entry editor.
    shouldRemind: reminder !== null || dueTime === null,
  };
}

/** Today at the clock time of `time`, or at the next full hour if that has passed. */
export function getLaterToday(time: Date, now: Date): Date {
  const sameTime = getQuickDate(0, time, now);
  return sameTime > now
    ? sameTime
    : min([startOfHour(addHours(now, 1)), startOfMinute(endOfDay(now))]);
}
