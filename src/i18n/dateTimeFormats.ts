// Intl formatters for the device's locale and clock, cached because they are slow to construct.
import { getCalendars, getLocales } from 'expo-localization';

const DATE_OPTIONS = {
  date: { day: 'numeric', month: 'short' },
  dateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayDateWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof DATE_OPTIONS | 'time';

const formatCache = new Map<FormatName, Intl.DateTimeFormat>();

function getFormatOptions(name: FormatName): Intl.DateTimeFormatOptions {
  if (name !== 'time') {
    return DATE_OPTIONS[name];
  }
  return getCalendars()[0].uses24hourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

export function getDateTimeFormat(name: FormatName): Intl.DateTimeFormat {
  let format = formatCache.get(name);
  if (!format) {
    format = new Intl.DateTimeFormat(getLocales()[0].languageTag, getFormatOptions(name));
    formatCache.set(name, format);
  }
  return format;
}

/** A formatter keeps the locale, clock and time zone that were current when it was constructed. */
export function clearDateTimeFormats(): void {
  formatCache.clear();
}
