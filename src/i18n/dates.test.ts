import { getCalendars, getLocales } from 'expo-localization';

import { formatDate, formatDateTime, formatDay, formatRelativeDate, formatTime } from './dates';
import { clearDateTimeFormats } from './dateTimeFormats';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const NOW = new Date(2027, 0, 8, 0, 5);

function setDeviceSettings({ languageTag = 'en-GB', uses24hourClock = false } = {}) {
  (getLocales as jest.Mock).mockReturnValue([{ languageTag }]);
  (getCalendars as jest.Mock).mockReturnValue([{ uses24hourClock }]);
  clearDateTimeFormats();
}

beforeEach(() => setDeviceSettings());

describe('formatRelativeDate', () => {
  it.each([
    ['Today', new Date(2027, 0, 8, 23, 59)],
    ['Yesterday', new Date(2027, 0, 7, 23, 59)],
    ['Tomorrow', new Date(2027, 0, 9)],
    ['2 days ago', new Date(2027, 0, 6, 23, 59)],
    ['6 days ago', new Date(2027, 0, 2)],
    ['1 Jan', new Date(2027, 0, 1)],
    ['10 Jan', new Date(2027, 0, 10)],
  ])('returns "%s"', (expected, date) => {
    expect(formatRelativeDate(date, NOW)).toBe(expected);
  });

  it('counts calendar days across a clock change', () => {
    expect(formatRelativeDate(new Date(2026, 8, 26), new Date(2026, 8, 28))).toBe('2 days ago');
  });
});

describe('formatDate', () => {
  it('shows a calendar date as that day in every time zone', () => {
    expect(formatDate('2027-01-08', NOW)).toBe('8 Jan');
  });

  it('shows a timestamp on its local day', () => {
    expect(formatDate(NOW.toISOString(), NOW)).toBe('8 Jan');
  });

  it('omits the current year', () => {
    expect(formatDate('2027-11-20', NOW)).toBe('20 Nov');
  });

  it('omits the year of a recent date across New Year', () => {
    expect(formatDate('2026-12-28', NOW)).toBe('28 Dec');
  });

  it('includes any other year', () => {
    expect(formatDate('2026-11-20', NOW)).toBe('20 Nov 2026');
  });

  it("follows the device's locale", () => {
    setDeviceSettings({ languageTag: 'en-US' });

    expect(formatDate('2026-11-20', NOW)).toBe('Nov 20, 2026');
  });
});

describe('formatTime', () => {
  it('shows the hour after noon as 12 on a 12-hour clock', () => {
    expect(formatTime(new Date(2027, 0, 8, 12, 30))).toMatch(/^12:30\spm$/);
  });

  it("follows the device's 24-hour setting over its locale", () => {
    setDeviceSettings({ languageTag: 'en-US', uses24hourClock: true });

    expect(formatTime(new Date(2027, 0, 8, 14, 30))).toBe('14:30');
  });
});

describe('formatDay', () => {
  it('includes the weekday of a day after tomorrow', () => {
    expect(formatDay('2027-01-15', NOW)).toBe('Fri 15 Jan');
  });
});

describe('formatDateTime', () => {
  it('joins the day and the time', () => {
    expect(formatDateTime(new Date(2027, 0, 8, 10, 40), NOW)).toMatch(/^Today, 10:40\sam$/);
  });
});
