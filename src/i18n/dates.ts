// Formats dates and times for display. The examples are for en-GB with a 12-hour clock.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { getDateTimeFormat } from './dateTimeFormats';
import { t } from './translate';

/** A Date, epoch milliseconds, an ISO timestamp, or a calendar date such as `2027-01-08`. */
type DateInput = Date | number | string;

const MAX_RELATIVE_DAYS = 6;
const MAX_DAYS_WITHOUT_YEAR = 31;

// Unlike the Date constructor, parseISO reads a calendar date as local midnight.
function parseDate(value: DateInput): Date {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

function isYearImplied(date: Date, now: Date): boolean {
  return (
    isSameYear(date, now) || Math.abs(differenceInCalendarDays(date, now)) <= MAX_DAYS_WITHOUT_YEAR
  );
}

function getRelativeDayName(date: Date, now: Date): string | null {
  switch (differenceInCalendarDays(date, now)) {
    case -1:
      return t('common.dates.yesterday');
    case 0:
      return t('common.dates.today');
    case 1:
      return t('common.dates.tomorrow');
    default:
      return null;
  }
}

/** "10:30 am" */
export function formatTime(value: DateInput): string {
  return getDateTimeFormat('time').format(parseDate(value));
}

/** "28 Dec" or "12 Sep 2026" */
export function formatDate(value: DateInput, now: Date): string {
  const date = parseDate(value);
  return getDateTimeFormat(isYearImplied(date, now) ? 'date' : 'dateWithYear').format(date);
}

/** "Today", "Yesterday", "Tomorrow", "4 days ago", or else the result of `formatDate`. */
export function formatRelativeDate(value: DateInput, now: Date): string {
  const date = parseDate(value);
  const elapsedDays = differenceInCalendarDays(now, date);
  if (elapsedDays > 1 && elapsedDays <= MAX_RELATIVE_DAYS) {
    return t('common.dates.daysAgo', { count: elapsedDays });
  }
  return getRelativeDayName(date, now) ?? formatDate(date, now);
}

/** "Fri 15 Jan" or "Sat 12 Sep 2026" */
export function formatWeekdayDate(value: DateInput, now: Date): string {
  const date = parseDate(value);
  const formatName = isYearImplied(date, now) ? 'weekdayDate' : 'weekdayDateWithYear';
  return getDateTimeFormat(formatName).format(date);
}

/** "Today", "Yesterday", "Tomorrow", or else the result of `formatWeekdayDate`. */
export function formatDay(value: DateInput, now: Date): string {
  return getRelativeDayName(parseDate(value), now) ?? formatWeekdayDate(value, now);
}

/** "Today, 10:40 am" or "Fri 18 Dec, 10:30 am" */
export function formatDateTime(value: DateInput, now: Date): string {
  return t('common.dates.dateTime', { date: formatDay(value, now), time: formatTime(value) });
}
