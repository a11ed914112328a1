// Makes the system's notification schedule equal to this device's reminders.
import { t } from '@/i18n';
import type { Reminder } from '@/models/records';
import { getOpenReminders, MAX_UPCOMING_REMINDER_COUNT } from '@/models/reminders';
import type { VisitSummary } from '@/models/visitSummary';
import type { Notifier, ScheduledNotification } from '@/services/Notifier';

/** `all` also replaces notifications that the system lists already. */
type SchedulingMode = 'none' | 'missing' | 'all';

// iOS truncates fireAt to seconds and rejects it unless it is still in the future.
const MIN_DELAY_MS = 1000;

function buildNotification(
  reminder: Reminder,
  { visit, openPlan }: VisitSummary,
): ScheduledNotification {
  return {
    id: reminder.id,
    fireAt: new Date(reminder.fireAt),
    title: visit.name,
    message: reminder.message || openPlan?.followUpPlan || t('reminders.defaultMessage'),
    visitId: visit.id,
  };
}

/**
 * The notifications of the open reminders that were set on `deviceId`, earliest first. Past ones
 * are included, so that an alarm which Android has delayed is not cancelled before it fires.
 */
export function listExpectedNotifications(
  summaries: readonly VisitSummary[],
  deviceId: string,
): ScheduledNotification[] {
  const now = new Date();
  return summaries
    .flatMap((summary) =>
      getOpenReminders(summary, now)
        .filter((reminder) => reminder.deviceId === deviceId && reminder.state === 'scheduled')
        .map((reminder) => buildNotification(reminder, summary)),
    )
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
}

function getContentKey({ id, fireAt, title, message, visitId }: ScheduledNotification): string {
  return JSON.stringify([id, fireAt, title, message, visitId]);
}

function isSchedulable({ fireAt }: ScheduledNotification): boolean {
  return fireAt.getTime() - Date.now() >= MIN_DELAY_MS;
}

export async function reconcileNotifications(
  notifier: Notifier,
  expected: readonly ScheduledNotification[],
  mode: SchedulingMode,
): Promise<void> {
  const scheduled = await notifier.listScheduled();
  const expectedKeys = new Set(expected.map(getContentKey));
  for (const notification of scheduled) {
    if (!expectedKeys.has(getContentKey(notification))) {
      await notifier.cancel(notification.id);
    }
  }
  if (mode === 'none') {
    return;
  }

  const scheduledKeys = new Set(scheduled.map(getContentKey));
  const upcoming = expected.filter(isSchedulable).slice(0, MAX_UPCOMING_REMINDER_COUNT);
  for (const notification of upcoming) {
    if (mode === 'all' || !scheduledKeys.has(getContentKey(notification))) {
      const { id, fireAt, message, visitId, title } = notification;
      await notifier.schedule(id, fireAt, message, visitId, title);
    }
  }
}
