// A card that floats above the map, and scrolls if it is taller than the space left for it.
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { useAppTheme } from '@/ui/theme';
import { radii, shadows, spacing } from '@/ui/tokens';

export function MapCard({ children, ...viewProps }: Omit<ViewProps, 'style'>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]} {...viewProps}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, borderRadius: radii.overlay, boxShadow: shadows.floating },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
