// A visit on the Follow-ups screen. The card opens the visit, and its button reschedules.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PressableCard } from '@/components/Card';
import { PillGroup } from '@/components/ChipGroup';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { VisitCardHeader } from '@/components/visits/VisitCardHeader';
import { VisitCardLine } from '@/components/visits/VisitCardLine';
import { useAuthorName } from '@/hooks/useAuthorName';
import { useNow } from '@/hooks/useNow';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import { formatDateTime } from '@/i18n/dates';
import { type FollowUp, getFollowUpText } from '@/models/followUps';
import type { JournalEntry } from '@/models/records';
import { getOpenReminders } from '@/models/reminders';
import type { StackNavigation } from '@/navigation/routes';
import { useAppTheme } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';

import { formatReminder } from './formatReminder';

interface FollowUpRowProps {
  followUp: FollowUp;
  onReschedule: (visitId: string) => void;
}

const STATUS_SWATCHES = { overdue: 'red', today: 'amber', upcoming: 'teal' } as const;

function AuthorPill({ plan }: { plan: JournalEntry }): ReactElement {
  return <Pill swatch="slate" icon="person" label={useAuthorName(plan)} />;
}

export function FollowUpRow({ followUp, onReschedule }: FollowUpRowProps): ReactElement {
  const { summary, plan, status, dueTime } = followUp;
  const { visit } = summary;
  const navigation = useNavigation<StackNavigation>();
  const { colors } = useAppTheme();
  const now = useNow();
  const userId = useSessionState((state) => state.user.id);
  const hasOtherAuthor = plan !== null && plan.authorId !== userId;
  const reminder = followUp.reminder ?? getOpenReminders(summary, now)[0];
  const text = getFollowUpText(followUp);

  return (
    <PressableCard
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
      cornerAction={
        <IconButton
          variant="muted"
          icon="calendar-outline"
          iconColor={colors.primary}
          label={t('followUps.rescheduleVisit', { name: visit.name })}
          onPress={() => onReschedule(visit.id)}
          style={styles.action}
        />
      }
    >
      <VisitCardHeader summary={summary} paddingRight={sizes.touchTarget} />
      {text ? <VisitCardLine icon="return-down-forward" text={text} /> : null}
      {(status !== 'undated' || hasOtherAuthor) && (
        <PillGroup>
          {status !== 'undated' && (
            <Pill
              isMultiline
              swatch={STATUS_SWATCHES[status]}
              icon="time"
              label={formatDateTime(dueTime, now)}
            />
          )}
          {reminder && (
            <Pill
              isMultiline
              swatch="slate"
              icon="alarm"
              label={formatReminder(reminder, dueTime, now)}
            />
          )}
          {hasOtherAuthor && <AuthorPill plan={plan} />}
        </PillGroup>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  action: { marginRight: spacing.sm },
});
