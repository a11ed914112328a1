// On the "Next time" card, marks a reminder that does not fire on this device.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { useSession } from '@/hooks/useSession';
import { t } from '@/i18n';
import type { Reminder } from '@/models/records';
import { spacing } from '@/ui/tokens';

export function OtherDeviceNote({ reminder }: { reminder: Reminder }): ReactElement | null {
  const { deviceId } = useSession();
  if (reminder.deviceId === deviceId) {
    return null;
  }

  return (
    <AppText variant="caption" color="onGradient" style={styles.note}>
      {t('reminders.otherDevice')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingLeft: spacing.xl },
});
