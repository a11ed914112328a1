// Says which permission this device's reminders lack, and leads to granting it.
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/NoticeBanner';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useReminderPermissions } from '@/hooks/useReminderPermissions';
import { t } from '@/i18n';

interface ReminderPermissionNoticeProps {
  /** Omits "Notifications off" while the system can still prompt, because saving will. */
  isPromptPending?: boolean;
}

export function ReminderPermissionNotice({
  isPromptPending = false,
}: ReminderPermissionNoticeProps): ReactElement | null {
  const { permission, hasExactAlarmPermission, requestExactAlarmPermission } =
    useReminderPermissions();
  const { run } = useAsyncAction();

  if (permission === 'denied' || (permission === 'undetermined' && !isPromptPending)) {
    return (
      <NoticeBanner
        tone="warning"
        icon="notifications-off-outline"
        message={t('reminders.notificationsOff')}
        action={{ label: t('common.openSettings'), onPress: () => run(openSettings) }}
      />
    );
  }
  if (permission === 'granted' && !hasExactAlarmPermission) {
    return (
      <NoticeBanner
        tone="warning"
        icon="time-outline"
        message={t('reminders.exactAlarmsOff')}
        action={{ label: t('reminders.allowExactAlarms'), onPress: requestExactAlarmPermission }}
      />
    );
  }
  return null;
}
