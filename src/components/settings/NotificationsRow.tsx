// The notification permission. Leads to the system prompt, or to Settings once that is answered.
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/NoticeBanner';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useReminderPermissions } from '@/hooks/useReminderPermissions';
import { t } from '@/i18n';

import { SettingsRow } from './SettingsRow';

export function NotificationsRow(): ReactElement {
  const { permission, hasExactAlarmPermission, requestPermission, requestExactAlarmPermission } =
    useReminderPermissions();
  const { run } = useAsyncAction();
  const isGranted = permission === 'granted';
  const statusText = t(isGranted ? 'settings.notifications.on' : 'settings.notifications.off');

  return (
    <>
      <SettingsRow
        icon="notifications"
        swatch="amber"
        title={t('settings.notifications.title')}
        value={permission === null ? undefined : statusText}
        onPress={() => run(permission === 'undetermined' ? requestPermission : openSettings)}
      />
      {isGranted && !hasExactAlarmPermission && (
        <NoticeBanner
          tone="warning"
          message={t('reminders.exactAlarmsOff')}
          action={{ label: t('reminders.allowExactAlarms'), onPress: requestExactAlarmPermission }}
        />
      )}
    </>
  );
}
