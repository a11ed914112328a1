// A pushed screen with a virtualised list of cards under a hint, or an empty state.
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/StackScreen';
import { t } from '@/i18n';
import { readableWidth, spacing } from '@/ui/tokens';

interface CardListScreenProps<Item> {
  title: string;
  hint: string;
  emptyState: Omit<ComponentProps<typeof EmptyState>, 'action'>;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
}

export function CardListScreen<Item>({
  title,
  hint,
  emptyState,
  items,
  getKey,
  renderCard,
}: CardListScreenProps<Item>): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  if (items.length === 0) {
    return (
      <StackScreen title={title}>
        <EmptyState
          {...emptyState}
          action={{ variant: 'tonal', label: t('common.done'), onPress: navigation.goBack }}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen title={title} isScrollable={false}>
      <View style={styles.list}>
        <FlashList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
          // Anchoring to the first card would scroll the hint away when that card is removed.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.md }}
          ListHeaderComponent={
            <AppText variant="bodySmall" color="textSecondary" style={styles.item}>
              {hint}
            </AppText>
          }
        />
        <DoubleTapGuard key={items.length} />
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { ...readableWidth, flex: 1 },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
