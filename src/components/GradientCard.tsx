// The teal card for what needs attention now. Its content uses the `onGradient` colour.
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { GRADIENT_COLORS } from '@/ui/palettes';
import { radii, shadows, spacing } from '@/ui/tokens';

import { Touchable } from './Touchable';

interface GradientCardProps {
  children: ReactNode;
  /** Makes the whole card a button, which must then contain no other control. */
  onPress?: () => void;
  contentStyle?: ViewProps['style'];
}

export function GradientCard({ children, onPress, contentStyle }: GradientCardProps): ReactElement {
  const gradient = (
    <LinearGradient
      colors={GRADIENT_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.content, contentStyle]}
    >
      {children}
    </LinearGradient>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={styles.card}>
      {gradient}
    </Touchable>
  ) : (
    <View style={styles.card}>{gradient}</View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, boxShadow: shadows.raised },
  content: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
