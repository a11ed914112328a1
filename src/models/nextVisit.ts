// The quick choices for a next-visit date.
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

export const QUICK_DATES = [
  { name: 'tomorrow', dayCount: 1 },
  { name: 'oneWeek', dayCount: 7 },
  { name: 'twoWeeks', dayCount: 14 },
] as const;

/** `dayCount` calendar days after `now`, at the clock time of `time`, also across a clock change. */
export function getQuickDate(dayCount: number, time: Date, now: Date): Date {
  return set(addDays(now, dayCount), {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}
