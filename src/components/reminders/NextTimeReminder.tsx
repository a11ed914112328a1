// A reminder on the "Next time" card.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/hooks/useNow';
import type { Reminder } from '@/models/records';
import { useAppTheme } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';

import { formatReminder } from './formatReminder';
import { NextTimeLine } from './NextTimeLine';
import { OtherDeviceNote } from './OtherDeviceNote';

interface NextTimeReminderProps {
  reminder: Reminder;
  /** The next-visit time that the card shows above the reminder. */
  planTime: number | null;
  hasDivider: boolean;
  onPress: () => void;
}

export function NextTimeReminder({
  reminder,
  planTime,
  hasDivider,
  onPress,
}: NextTimeReminderProps): ReactElement {
  const { colors } = useAppTheme();
  const now = useNow();

  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, hasDivider && styles.divider, { borderColor: colors.gradientControl }]}
    >
      <NextTimeLine icon="alarm-outline" text={formatReminder(reminder, planTime, now)} />
      {reminder.message ? (
        <AppText variant="control" color="onGradient" style={styles.message}>
          {reminder.message}
        </AppText>
      ) : null}
      <OtherDeviceNote reminder={reminder} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.md },
  divider: { borderTopWidth: 1 },
  message: { paddingLeft: spacing.xl },
});
