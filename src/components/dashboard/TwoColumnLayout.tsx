// The Dashboard on a tablet: Newest and Oldest side by side, each with its own scroll.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useFilteredVisits } from '@/hooks/useVisits';
import { t } from '@/i18n';
import { SORT_ORDERS } from '@/models/filter';
import { spacing } from '@/ui/tokens';

import { DashboardControls } from './DashboardControls';
import { FollowUpsSection } from './FollowUpsSection';
import { VisitColumn } from './VisitColumn';

interface TwoColumnLayoutProps {
  /** Makes the follow-ups card scroll with the Newest column. */
  isHeightLimited: boolean;
}

// Two adjacent column gutters add up to one page gutter.
const COLUMN_GUTTER = spacing.lg / 2;

export function TwoColumnLayout({ isHeightLimited }: TwoColumnLayoutProps): ReactElement {
  const summaries = useFilteredVisits();
  const newestHeader = isHeightLimited ? <FollowUpsSection gutter={COLUMN_GUTTER} /> : null;

  return (
    <>
      <DashboardControls />
      {!isHeightLimited && (
        <View style={styles.followUps}>
          <FollowUpsSection gutter={spacing.lg} />
        </View>
      )}
      {summaries.length === 0 ? (
        <VisitColumn summaries={summaries} sortOrder="newest" />
      ) : (
        <View style={styles.columns}>
          {SORT_ORDERS.map((sortOrder) => (
            <View key={sortOrder} style={styles.column}>
              <AppText role="heading" variant="heading" style={styles.heading}>
                {t(`dashboard.${sortOrder}`)}
              </AppText>
              <VisitColumn
                summaries={summaries}
                sortOrder={sortOrder}
                gutter={COLUMN_GUTTER}
                header={sortOrder === 'newest' ? newestHeader : null}
              />
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Offsets the blank space beneath the chips.
  followUps: { marginTop: -spacing.xs },
  columns: {
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: COLUMN_GUTTER,
    paddingTop: spacing.md,
  },
  column: { flex: 1 },
  heading: { paddingHorizontal: COLUMN_GUTTER },
});
