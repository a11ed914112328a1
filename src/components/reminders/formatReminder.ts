// A reminder's label, which does not repeat a time that is shown beside it.
import { t } from '@/i18n';
import { formatDateTime } from '@/i18n/dates';
import type { Reminder } from '@/models/records';

/** "Reminder" if it fires at `displayedTime`, and otherwise "Reminder Fri 15 Jan, 10:30 am". */
export function formatReminder(
  { fireAt }: Reminder,
  displayedTime: number | null,
  now: Date,
): string {
  return Date.parse(fireAt) === displayedTime
    ? t('reminders.title')
    : t('reminders.reminderAt', { dateTime: formatDateTime(fireAt, now) });
}
