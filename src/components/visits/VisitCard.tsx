// A visit in a Dashboard column. It opens Visit Detail.
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { IconLine } from '@/components/journal/IconLine';
import { Pill } from '@/components/Pill';
import { DuePill } from '@/components/reminders/DuePill';
import { useNow } from '@/hooks/useNow';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import { formatRelativeDate } from '@/i18n/dates';
import { getShortAddress } from '@/models/address';
import type { VisitSummary } from '@/models/visitSummary';
import type { StackNavigation } from '@/navigation/routes';
import { spacing } from '@/ui/tokens';

import { StarButton } from './StarButton';
import { getVisitAppearance } from './visitAppearance';
import { VisitPills } from './VisitPills';

interface VisitCardProps {
  summary: VisitSummary;
  /** The journal line that matches the current search. */
  journalMatch: string | null;
}

function JournalLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <IconLine icon={icon}>
      <AppText variant="bodySmall" numberOfLines={2}>
        {text}
      </AppText>
    </IconLine>
  );
}

export const VisitCard = memo(function VisitCard({
  summary,
  journalMatch,
}: VisitCardProps): ReactElement {
  const { visit, labels, openPlan, lastVisitTime } = summary;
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
      <View style={styles.header}>
        <IconTile {...getVisitAppearance(visit.type, labels)} />
        <View style={styles.fill}>
          <AppText variant="cardTitle" numberOfLines={3}>
            {visit.name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {getShortAddress(visit.address) || t('visits.noAddress')}
          </AppText>
        </View>
      </View>
      {plan ? <JournalLine icon="return-down-forward" text={plan} /> : null}
      {journalMatch && journalMatch !== plan ? (
        <JournalLine icon="search" text={journalMatch} />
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
  fill: { flex: 1 },
  header: { flexDirection: 'row', gap: spacing.md, paddingRight: spacing.xxl },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.sm },
  // The date stays beside the pills unless large text makes it too wide.
  pills: { flexGrow: 1, flexBasis: '55%' },
  date: { marginLeft: 'auto', paddingVertical: 2 },
});
