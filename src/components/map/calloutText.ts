// The phrases that describe a visit in the map's callout.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getLocales } from 'expo-localization';

import { isLastVisitNotAtHome } from '@/components/visits/isLastVisitNotAtHome';
import { t } from '@/i18n';
import { formatRelativeDate } from '@/i18n/dates';
import { convertDistance } from '@/models/distances';
import type { VisitSummary } from '@/models/visitSummary';

/** "Visited today", "Visited 4 days ago" or "Not at home 28 Dec" */
export function formatLastVisit(summary: VisitSummary, now: Date): string {
  const { lastVisitTime } = summary;
  const outcome = isLastVisitNotAtHome(summary) ? 'notAtHome' : 'visited';
  switch (differenceInCalendarDays(now, lastVisitTime)) {
    case 0:
      return t(`map.${outcome}.today`);
    case 1:
      return t(`map.${outcome}.yesterday`);
    default:
      return t(`map.${outcome}.date`, { date: formatRelativeDate(lastVisitTime, now) });
  }
}

/** "350 m away" or "0.4 mi away", in the device's measurement system. */
export function formatDistance(metres: number): string {
  const { measurementSystem, languageTag } = getLocales()[0];
  const { value, unit } = convertDistance(metres, measurementSystem ?? 'metric');
  return t(`map.distance.${unit}`, { value: value.toLocaleString(languageTag) });
}
