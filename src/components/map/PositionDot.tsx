// The marker for where the device was when the user tapped "Use my location".
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/ui/theme';
import { radii } from '@/ui/tokens';

export function PositionDot(): ReactElement {
  const { colors, swatches } = useAppTheme();
  const backgroundColor = swatches.blue.color;
  return (
    <View style={styles.frame}>
      <View style={[StyleSheet.absoluteFill, styles.ring, { backgroundColor }]} />
      <View style={[styles.dot, { backgroundColor, borderColor: colors.surface }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  ring: { borderRadius: radii.round, opacity: 0.2 },
  dot: { width: 20, height: 20, borderWidth: 3, borderRadius: radii.round },
});
