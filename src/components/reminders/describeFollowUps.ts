// The two lines of the Dashboard's follow-ups card. They lead with what is most urgent.
import { t } from '@/i18n';
import { formatDate, formatDateTime, formatTime } from '@/i18n/dates';
import type { FollowUpGroups, FollowUpViews } from '@/models/followUps';

interface Description {
  title: string;
  detail: string;
}

/** Names today's next follow-up, or the earliest once all of their times have passed. */
function describeToday({ today, overdue }: FollowUpGroups, now: Date): Description | null {
  const next = today.find(({ dueTime }) => dueTime >= now.getTime());
  const followUp = next ?? today[0];
  if (!followUp) {
    return null;
  }
  const detail = t(next ? 'followUps.card.nextToday' : 'followUps.card.earlierToday', {
    name: followUp.summary.visit.name,
    time: formatTime(followUp.dueTime),
  });
  const count = overdue.length;
  return {
    title: t('followUps.counts.today', { count: today.length }),
    detail: count > 0 ? t('followUps.card.withOverdueCount', { detail, count }) : detail,
  };
}

function describeOtherDays(
  { overdue, upcoming, undated }: FollowUpGroups,
  now: Date,
): Description | null {
  if (overdue[0]) {
    const { summary, dueTime } = overdue[0];
    const date = formatDate(dueTime, now);
    return {
      title: t('followUps.counts.overdue', { count: overdue.length }),
      detail: t('followUps.card.waitingSince', { name: summary.visit.name, date }),
    };
  }
  if (upcoming[0]) {
    const { summary, dueTime } = upcoming[0];
    const dateTime = formatDateTime(dueTime, now);
    return {
      title: t('followUps.counts.upcoming', { count: upcoming.length }),
      detail: t('followUps.card.next', { name: summary.visit.name, dateTime }),
    };
  }
  if (undated.length > 0) {
    return {
      title: t('followUps.counts.undated', { count: undated.length }),
      detail: t('followUps.card.undated'),
    };
  }
  return null;
}

function describeGroups(groups: FollowUpGroups, now: Date): Description | null {
  return describeToday(groups, now) ?? describeOtherDays(groups, now);
}

/** The user's own follow-ups, else the family's. Null when nobody has any. */
export function describeFollowUps(views: FollowUpViews, now: Date): Description | null {
  const ownDescription = describeGroups(views.mine, now);
  if (ownDescription) {
    return ownDescription;
  }
  const family = describeGroups(views.everyone, now);
  return family && { title: t('followUps.card.family'), detail: family.title };
}
