// A virtualized list of visit cards in one sort order, with pull to refresh.
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { VisitCard } from '@/components/visits/VisitCard';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession, useSessionState } from '@/hooks/useSession';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { t } from '@/i18n';
import type { SortOrder } from '@/models/filter';
import { findJournalMatch, parseSearchTerms } from '@/models/search';
import type { VisitSummary } from '@/models/visitSummary';
import { useAppTheme } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { DashboardEmptyState } from './DashboardEmptyState';
import { useColumnScroll } from './useColumnScroll';

interface VisitColumnProps {
  /** Most recently visited first, whatever `sortOrder` is. */
  summaries: readonly VisitSummary[];
  sortOrder: SortOrder;
  /** The padding on each side of a card. It is inside the list, which would clip the shadows. */
  gutter?: number;
  /** Scrolls with the cards, at the full width of the column. */
  header?: ReactElement | null;
}

// By default FlashList anchors the first visible card. That would hide a visit inserted above it,
// and would follow the card to the other end of the list when its date changes.
const NO_SCROLL_ANCHOR = { disabled: true };

function getVisitId(summary: VisitSummary): string {
  return summary.visit.id;
}

export function VisitColumn({
  summaries,
  sortOrder,
  gutter = spacing.lg,
  header,
}: VisitColumnProps): ReactElement {
  const { colors } = useAppTheme();
  const session = useSession();
  const query = useSessionState((state) => state.filter.query);
  const listRef = useColumnScroll(sortOrder);
  const paddingBottom = useTabBarInset({ hasAddButton: true });
  const refresh = useAsyncAction();

  const sortedSummaries = useMemo(
    () => (sortOrder === 'newest' ? summaries : [...summaries].reverse()),
    [summaries, sortOrder],
  );

  const renderCard = useCallback(
    ({ item }: ListRenderItemInfo<VisitSummary>) => (
      <View style={[styles.row, { paddingHorizontal: gutter }]}>
        <VisitCard summary={item} journalMatch={findJournalMatch(item, parseSearchTerms(query))} />
      </View>
    ),
    [gutter, query],
  );

  return (
    <View role="region" aria-label={t(`dashboard.${sortOrder}`)} style={styles.column}>
      <FlashList
        ref={listRef}
        data={sortedSummaries}
        keyExtractor={getVisitId}
        renderItem={renderCard}
        ListHeaderComponent={header}
        ListEmptyComponent={DashboardEmptyState}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={() => refresh.run(() => session.sync.syncNow())}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  content: { flexGrow: 1 },
  row: { paddingTop: spacing.md },
});
