// The plan on the "Next time" card: its date, text and author. It opens rescheduling.
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useAuthorName } from '@/hooks/useAuthorName';
import { useNow } from '@/hooks/useNow';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import { formatDateTime } from '@/i18n/dates';
import { type FollowUp, getPlanFollowUp } from '@/models/followUps';
import type { JournalEntry, Reminder } from '@/models/records';
import type { VisitSummary } from '@/models/visitSummary';
import { sizes, spacing } from '@/ui/tokens';

import { NextTimeLine } from './NextTimeLine';
import { OtherDeviceNote } from './OtherDeviceNote';
import { RescheduleSheet } from './RescheduleSheet';

interface NextTimePlanProps {
  summary: VisitSummary;
  plan: JournalEntry;
  /** A reminder at the plan's own time. It shares the date's line. */
  reminder?: Reminder;
}

function formatPlanDate({ plan, status }: FollowUp, hasReminder: boolean, now: Date): string {
  if (!plan?.nextVisitAt) {
    return t('followUps.chooseDay');
  }
  const dateTime = formatDateTime(plan.nextVisitAt, now);
  if (status === 'overdue') {
    return t('followUps.overdueDate', { dateTime });
  }
  return hasReminder ? t('reminders.reminderAt', { dateTime }) : dateTime;
}

export function NextTimePlan({ summary, plan, reminder }: NextTimePlanProps): ReactElement {
  const now = useNow();
  const user = useSessionState((state) => state.user);
  const authorName = useAuthorName(plan);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const followUp = getPlanFollowUp(summary, plan, now);
  const isOwnPlan = plan.authorId === user.id;

  return (
    <>
      <Touchable
        accessibilityHint={t('followUps.reschedule')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.plan}
      >
        <View style={styles.header}>
          <AppText variant="label" color="gradientAccent">
            {t('followUps.nextTime')}
          </AppText>
          {(!isOwnPlan || user.familyId !== null) && (
            <AppText variant="caption" color="onGradient" numberOfLines={1}>
              {isOwnPlan
                ? t('followUps.plannedByYou')
                : t('followUps.plannedBy', { name: authorName })}
            </AppText>
          )}
        </View>
        {plan.followUpPlan ? (
          <AppText variant="cardTitle" color="onGradient" numberOfLines={6}>
            {plan.followUpPlan}
          </AppText>
        ) : null}
        <NextTimeLine
          icon={reminder ? 'alarm-outline' : 'calendar-outline'}
          text={formatPlanDate(followUp, reminder !== undefined, now)}
          variant={plan.followUpPlan ? 'bodySmall' : 'cardTitle'}
        />
        {reminder && <OtherDeviceNote reminder={reminder} />}
      </Touchable>
      {isSheetOpen && <RescheduleSheet followUp={followUp} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  plan: { minHeight: sizes.touchTarget, gap: spacing.xs, paddingBottom: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
