// A card that floats above the map, and scrolls if it is taller than the space left for it.
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/ui/theme';
import { radii, shadows, spacing } from '@/ui/tokens';

export function MapCard({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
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
  card: { flexShrink: 1, borderWidth: 1, borderRadius: radii.overlay, boxShadow: shadows.floating },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
