// The phrases that describe a visit in the map's callout.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getLocales } from 'expo-localization';

import { t } from '@/i18n';
import { formatRelativeDate } from '@/i18n/dates';
import { convertDistance } from '@/models/distances';

/** "Visited today", "Visited 4 days ago" or "Visited 28 Dec" */
export function formatLastVisit(lastVisitTime: number, now: Date): string {
  switch (differenceInCalendarDays(now, lastVisitTime)) {
    case 0:
      return t('map.visited.today');
    case 1:
      return t('map.visited.yesterday');
    default:
      return t('map.visited.date', { date: formatRelativeDate(lastVisitTime, now) });
  }
}

/** "350 m away" or "0.4 mi away", in the device's measurement system. */
export function formatDistance(metres: number): string {
  const { measurementSystem, languageTag } = getLocales()[0];
  const { value, unit } = convertDistance(metres, measurementSystem ?? 'metric');
  return t(`map.distance.${unit}`, { value: value.toLocaleString(languageTag) });
}
