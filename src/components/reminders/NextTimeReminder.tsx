// A reminder on the "Next time" card.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import { t } from '@/i18n';
import { formatDateTime } from '@/i18n/dates';
import type { Reminder } from '@/models/records';
import { useAppTheme } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';

interface NextTimeReminderProps {
  reminder: Reminder;
  hasDivider: boolean;
  onPress: () => void;
}

export function NextTimeReminder({
  reminder,
  hasDivider,
  onPress,
}: NextTimeReminderProps): ReactElement {
  const { colors } = useAppTheme();
  const { deviceId } = useSession();
  const dateTime = formatDateTime(reminder.fireAt, useNow());

  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, hasDivider && styles.divider, { borderColor: colors.gradientControl }]}
    >
      <Icon name="alarm-outline" size={16} color={colors.onGradient} />
      <View style={styles.texts}>
        <AppText variant="bodySmall" color="onGradient">
          {t('reminders.reminderAt', { dateTime })}
        </AppText>
        {reminder.message ? (
          <AppText variant="bodyStrong" color="onGradient">
            {reminder.message}
          </AppText>
        ) : null}
        {reminder.deviceId !== deviceId && (
          <AppText variant="caption" color="onGradient">
            {t('reminders.otherDevice')}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={16} color={colors.onGradient} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  divider: { borderTopWidth: 1 },
  texts: { flex: 1 },
});
