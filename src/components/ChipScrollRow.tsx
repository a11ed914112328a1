// A single row of chips that scrolls horizontally, with a gutter at each end.
import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { spacing } from '@/ui/tokens';

export function ChipScrollRow(props: Pick<ScrollViewProps, 'children' | 'style'>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      // iOS ignores a status bar tap unless exactly one scroll view accepts it.
      scrollsToTop={false}
      contentContainerStyle={styles.chips}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
