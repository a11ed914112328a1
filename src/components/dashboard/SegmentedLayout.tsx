// The Dashboard on a phone: one column, with a toggle between Newest and Oldest.
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import { useSessionState } from '@/hooks/useSession';
import { useFilteredVisits } from '@/hooks/useVisits';
import { t } from '@/i18n';
import { SORT_ORDERS, type SortOrder } from '@/models/filter';
import { spacing } from '@/ui/tokens';

import { DashboardControls } from './DashboardControls';
import { FollowUpsSection } from './FollowUpsSection';
import { VisitColumn } from './VisitColumn';

interface SegmentedLayoutProps {
  /** Makes the controls scroll with the cards. */
  isHeightLimited: boolean;
}

export function SegmentedLayout({ isHeightLimited }: SegmentedLayoutProps): ReactElement {
  const summaries = useFilteredVisits();
  const hasVisits = useSessionState((state) => state.summaries.length > 0);
  const [sortOrder, setSortOrder] = useState<SortOrder>('newest');

  const controls = (
    <>
      <DashboardControls />
      {hasVisits && (
        <View style={styles.segments}>
          <SegmentedControl
            label={t('dashboard.sortOrder')}
            options={SORT_ORDERS.map((value) => ({ value, label: t(`dashboard.${value}`) }))}
            value={sortOrder}
            onChange={setSortOrder}
          />
        </View>
      )}
    </>
  );

  return (
    <>
      {!isHeightLimited && controls}
      <VisitColumn
        summaries={summaries}
        sortOrder={sortOrder}
        header={
          <>
            {isHeightLimited && controls}
            {sortOrder === 'newest' && <FollowUpsSection gutter={spacing.lg} />}
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg },
});
