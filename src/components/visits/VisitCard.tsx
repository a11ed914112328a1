// A visit in a Dashboard column. It opens Visit Detail.
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { DuePill } from '@/components/reminders/DuePill';
import { useNow } from '@/hooks/useNow';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import { formatRelativeDate } from '@/i18n/dates';
import type { VisitSummary } from '@/models/visitSummary';
import type { StackNavigation } from '@/navigation/routes';
import { spacing } from '@/ui/tokens';

import { isLastVisitNotAtHome } from './isLastVisitNotAtHome';
import { RejectionPill } from './RejectionPill';
import { StarButton } from './StarButton';
import { VisitCardHeader } from './VisitCardHeader';
import { VisitCardLine } from './VisitCardLine';
import { VisitPills } from './VisitPills';

interface VisitCardProps {
  summary: VisitSummary;
  /** The journal line that matches the current search. */
  journalMatch: string | null;
}

const MAX_LABEL_COUNT = 4;

export const VisitCard = memo(function VisitCard({
  summary,
  journalMatch,
}: VisitCardProps): ReactElement {
  const { visit, openPlan, lastVisitTime } = summary;
  const navigation = useNavigation<StackNavigation>();
  const now = useNow();
  const hasRejection = useSessionState(({ rejections }) =>
    rejections.some((rejection) => rejection.visitId === visit.id),
  );
  const plan = openPlan?.followUpPlan;

  return (
    <PressableCard
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
      cornerAction={<StarButton summary={summary} variant="plain" />}
    >
      <VisitCardHeader summary={summary} paddingRight={spacing.xxl} />
      {plan ? <VisitCardLine icon="return-down-forward" text={plan} /> : null}
      {journalMatch && journalMatch !== plan ? (
        <VisitCardLine icon="search" text={journalMatch} />
      ) : null}
      <VisitPills summary={summary} maxLabelCount={MAX_LABEL_COUNT}>
        <DuePill summary={summary} />
        {hasRejection && <RejectionPill />}
        {isLastVisitNotAtHome(summary) && (
          <Pill label={t('journal.outcomes.not_at_home')} swatch="slate" icon="home-outline" />
        )}
        <AppText variant="caption" color="textSecondary" style={styles.date}>
          {formatRelativeDate(lastVisitTime, now)}
        </AppText>
      </VisitPills>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  date: { marginLeft: 'auto', paddingVertical: 2 },
});
