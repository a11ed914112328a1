// The "Next time" card of Visit Detail: the open plan and the user's reminders.
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientCard } from '@/components/GradientCard';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import { t } from '@/i18n';
import type { Reminder } from '@/models/records';
import { getOpenReminders, isUpcomingReminder } from '@/models/reminders';
import type { VisitSummary } from '@/models/visitSummary';
import { spacing } from '@/ui/tokens';

import { NextTimePlan } from './NextTimePlan';
import { NextTimeReminder } from './NextTimeReminder';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';
import { ReminderSheet } from './ReminderSheet';

/** Renders nothing for a visit with neither a plan nor a reminder. */
export function NextTimeSection({ summary }: { summary: VisitSummary }): ReactElement | null {
  const { openPlan } = summary;
  const { deviceId } = useSession();
  const now = useNow();
  const [editedReminder, setEditedReminder] = useState<Reminder | null>(null);
  const reminders = getOpenReminders(summary, now);
  const needsPermission = reminders.some(
    (reminder) => reminder.deviceId === deviceId && isUpcomingReminder(reminder, now),
  );
  const planTime = openPlan?.nextVisitAt ? Date.parse(openPlan.nextVisitAt) : null;
  const inlineReminder = reminders.find(
    ({ fireAt, message }) => Date.parse(fireAt) === planTime && !message,
  );
  const separateReminders = reminders.filter((reminder) => reminder !== inlineReminder);

  if (!openPlan && reminders.length === 0 && !editedReminder) {
    return null;
  }

  return (
    <View style={styles.section}>
      <GradientCard contentStyle={styles.card}>
        {openPlan ? (
          <NextTimePlan summary={summary} plan={openPlan} reminder={inlineReminder} />
        ) : (
          <AppText variant="label" color="gradientAccent" style={styles.title}>
            {t('followUps.nextTime')}
          </AppText>
        )}
        {separateReminders.map((reminder, index) => (
          <NextTimeReminder
            key={reminder.id}
            reminder={reminder}
            planTime={planTime}
            hasDivider={openPlan !== null || index > 0}
            onPress={() => setEditedReminder(reminder)}
          />
        ))}
      </GradientCard>
      {needsPermission && <ReminderPermissionNotice />}
      {editedReminder && (
        <ReminderSheet
          summary={summary}
          reminder={editedReminder}
          onClose={() => setEditedReminder(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  // The rows carry the padding, so that it is part of their touch targets.
  card: { gap: 0, paddingBottom: 0 },
  title: { marginBottom: -spacing.sm },
});
