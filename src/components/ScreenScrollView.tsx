// A screen's scrolling column of cards. It keeps the focused field above the keyboard.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { readableWidth, spacing } from '@/ui/tokens';

interface ScreenScrollViewProps {
  /** Defaults to a distance that clears the home indicator. */
  bottomInset?: number;
  contentStyle?: ViewProps['style'];
  children: ReactNode;
}

// Leaves room for the error or hint beneath the focused field.
const KEYBOARD_OFFSET = 72;

export function ScreenScrollView({
  bottomInset,
  contentStyle,
  children,
}: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = bottomInset ?? insets.bottom + spacing.xl;

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={[styles.content, { paddingBottom }, contentStyle]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    ...readableWidth,
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
