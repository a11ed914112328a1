// The notification permission. Leads to the system prompt, or to Settings once that is answered.
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';

import { ReminderPermissionNotice } from '@/components/reminders/ReminderPermissionNotice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useReminderPermissions } from '@/hooks/useReminderPermissions';
import { t } from '@/i18n';

import { SettingsRow } from './SettingsRow';

export function NotificationsRow(): ReactElement {
  const { permission, requestPermission } = useReminderPermissions();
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
      {isGranted && <ReminderPermissionNotice />}
    </>
  );
}
