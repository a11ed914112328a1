// Intl formatters for the device's locale and clock, cached because they are slow to construct.
import { getCalendars, getLocales } from 'expo-localization';

const FORMAT_OPTIONS = {
  date: { day: 'numeric', month: 'short' },
  dateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayDateWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;

const formatCache = new Map<FormatName, Intl.DateTimeFormat>();

function getClockOptions(): Intl.DateTimeFormatOptions {
  const { uses24hourClock } = getCalendars()[0];
  return uses24hourClock === null ? {} : { hourCycle: uses24hourClock ? 'h23' : 'h12' };
}

export function getDateTimeFormat(name: FormatName): Intl.DateTimeFormat {
  let format = formatCache.get(name);
  if (!format) {
    const options = { ...FORMAT_OPTIONS[name], ...getClockOptions() };
    format = new Intl.DateTimeFormat(getLocales()[0].languageTag, options);
    formatCache.set(name, format);
  }
  return format;
}

/** A formatter keeps the locale, clock and time zone that were current when it was constructed. */
export function clearDateTimeFormats(): void {
  formatCache.clear();
}
