// Lists the visits that the map's "N without location" chip counts, and leads to placing each.
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { VisitRow } from '@/components/map/VisitRow';
import { StackScreen } from '@/components/StackScreen';
import { useSessionState } from '@/hooks/useSession';
import { useFilteredVisits } from '@/hooks/useVisits';
import { t } from '@/i18n';
import { isFilterActive } from '@/models/filter';
import { getVisitsWithoutLocation } from '@/models/mapPins';
import type { StackScreenProps } from '@/navigation/routes';
import { readableWidth, spacing } from '@/ui/tokens';

export function VisitsWithoutLocationScreen({
  navigation,
}: StackScreenProps<'VisitsWithoutLocation'>): ReactElement {
  const insets = useSafeAreaInsets();
  const summaries = getVisitsWithoutLocation(useFilteredVisits());
  const isFiltered = useSessionState((state) => isFilterActive(state.filter));

  if (summaries.length === 0) {
    return (
      <StackScreen title={t('map.withoutLocation.title')}>
        <EmptyState
          icon="checkmark-circle"
          swatch="green"
          title={t('map.withoutLocation.emptyTitle')}
          message={t('map.withoutLocation.emptyMessage')}
          action={{ label: t('map.withoutLocation.backToMap'), onPress: navigation.goBack }}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen title={t('map.withoutLocation.title')} isScrollable={false}>
      <View style={styles.list}>
        <FlashList
          data={summaries}
          keyExtractor={({ visit }) => visit.id}
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.md }}
          ListHeaderComponent={
            <AppText color="textSecondary" style={styles.item}>
              {t(isFiltered ? 'map.withoutLocation.filteredHint' : 'map.withoutLocation.hint')}
            </AppText>
          }
          renderItem={({ item }) => (
            <Card isList style={styles.item}>
              <VisitRow
                summary={item}
                onPress={() => navigation.navigate('VisitLocation', { visitId: item.visit.id })}
              />
            </Card>
          )}
        />
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { ...readableWidth, flex: 1 },
  item: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
