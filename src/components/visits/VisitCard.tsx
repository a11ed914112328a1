// A visit in a Dashboard column. It opens Visit Detail.
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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

import { StarButton } from './StarButton';
import { VisitCardHeader } from './VisitCardHeader';
import { VisitCardLine } from './VisitCardLine';
import { VisitPills } from './VisitPills';

interface VisitCardProps {
  summary: VisitSummary;
  /** The journal line that matches the current search. */
  journalMatch: string | null;
}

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
      <View style={styles.footer}>
        <View style={styles.pills}>
          <VisitPills summary={summary}>
            <DuePill summary={summary} />
            {hasRejection && (
              <Pill label={t('dashboard.sync.rejected')} swatch="red" icon="alert-circle" />
            )}
          </VisitPills>
        </View>
        <AppText variant="caption" color="textSecondary" style={styles.date}>
          {formatRelativeDate(lastVisitTime, now)}
        </AppText>
      </View>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.sm },
  // The date stays beside the pills unless large text makes it too wide.
  pills: { flexGrow: 1, flexBasis: '55%' },
  date: { marginLeft: 'auto', paddingVertical: 2 },
});
