// What a timeline entry says: its date and author, topics, publications and plan.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PillGroup } from '@/components/ChipGroup';
import { Pill } from '@/components/Pill';
import { RejectionPill } from '@/components/visits/RejectionPill';
import { useAuthorName } from '@/hooks/useAuthorName';
import { useNow } from '@/hooks/useNow';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import { formatDate, formatDateTime, formatTime, formatWeekdayDate } from '@/i18n/dates';
import { isBlankConversation } from '@/models/journalEntryForm';
import type { JournalEntry } from '@/models/records';
import { spacing } from '@/ui/tokens';

import { IconLine } from './IconLine';

/** An attempt always names its weekday, which helps to choose a different one next time. */
function formatTitle({ at, outcome }: JournalEntry, now: Date): string {
  if (outcome === 'conversation') {
    return formatDateTime(at, now);
  }
  const date = formatWeekdayDate(at, now);
  return t('journal.timeline.notAtHomeAt', { date, time: formatTime(at) });
}

function formatPlan({ followUpPlan, nextVisitAt }: JournalEntry, now: Date): string {
  if (!nextVisitAt) {
    return followUpPlan;
  }
  const date = formatDate(nextVisitAt, now);
  return followUpPlan
    ? t('journal.timeline.datedPlan', { plan: followUpPlan, date })
    : t('journal.timeline.nextVisit', { date });
}

export function EntryContent({ entry }: { entry: JournalEntry }): ReactElement {
  const now = useNow();
  const authorName = useAuthorName(entry);
  const isRejected = useSessionState(({ rejections }) =>
    rejections.some(({ mutation }) => mutation.recordId === entry.id),
  );
  const { topics, publications } = entry;
  const plan = formatPlan(entry, now);
  const isConversation = entry.outcome === 'conversation';

  return (
    <>
      <View style={styles.header}>
        <AppText
          variant={isConversation ? 'control' : 'bodySmall'}
          color={isConversation ? 'text' : 'textSecondary'}
          style={styles.headerText}
        >
          {formatTitle(entry, now)}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.headerText}
        >
          {authorName}
        </AppText>
      </View>
      {isRejected && (
        <PillGroup>
          <RejectionPill />
        </PillGroup>
      )}
      {topics ? <AppText>{topics}</AppText> : null}
      {isBlankConversation(entry) && (
        <AppText color="textSecondary">{t('journal.timeline.noText')}</AppText>
      )}
      {publications.length > 0 && (
        <PillGroup>
          {publications.map((title, index) => (
            <Pill key={index} isMultiline swatch="blue" icon="book-outline" label={title} />
          ))}
        </PillGroup>
      )}
      {plan ? (
        <IconLine icon="return-down-forward-outline">
          <AppText variant="bodySmall" color="textSecondary">
            {plan}
          </AppText>
        </IconLine>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  headerText: { maxWidth: '100%' },
});
