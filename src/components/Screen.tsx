// The root of a screen: the page colour, inset from the status bar and the side notches.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '@/ui/palettes';
import { useAppTheme } from '@/ui/theme';

interface ScreenProps {
  statusBarColor?: ColorName;
  children: ReactNode;
}

export function Screen({ statusBarColor = 'background', children }: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={{ height: top, backgroundColor: colors[statusBarColor] }} />
      <View style={[styles.fill, { marginLeft: left, marginRight: right }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
