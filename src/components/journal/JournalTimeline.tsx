// A visit's journal as a virtualized list, newest first. `children` scroll above it.
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { t } from '@/i18n';
import { sortJournal } from '@/models/journal';
import type { VisitSummary } from '@/models/visitSummary';
import type { StackNavigation } from '@/navigation/routes';
import { readableWidth, spacing } from '@/ui/tokens';

import { JournalHeading } from './JournalHeading';
import { TimelineEntry } from './TimelineEntry';

interface JournalTimelineProps {
  summary: VisitSummary;
  onScroll: (offset: number) => void;
  children: ReactNode;
}

function EmptyJournal({ visitId }: { visitId: string }): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('journal.timeline.emptyTitle')}
      message={t('journal.timeline.emptyMessage')}
      action={{
        variant: 'tonal',
        icon: 'create-outline',
        label: t('journal.timeline.emptyAction'),
        onPress: () => navigation.navigate('JournalEntryEditor', { visitId }),
      }}
    />
  );
}

export function JournalTimeline({
  summary,
  onScroll,
  children,
}: JournalTimelineProps): ReactElement {
  const { visit, journal } = summary;
  const insets = useSafeAreaInsets();
  const entries = useMemo(() => sortJournal(journal), [journal]);

  return (
    <View style={styles.list}>
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => entry.outcome}
        renderItem={({ item, index }) => (
          <TimelineEntry entry={item} isLast={index === entries.length - 1} />
        )}
        // Anchoring to the first entry would scroll the header away when a newer one is added.
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={(event) => onScroll(event.nativeEvent.contentOffset.y)}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            <JournalHeading visitId={visit.id} entryCount={entries.length} />
          </View>
        }
        ListEmptyComponent={<EmptyJournal visitId={visit.id} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { ...readableWidth, flex: 1 },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
