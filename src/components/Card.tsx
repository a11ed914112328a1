// Rounded surfaces that group content, static or pressable.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useAppTheme } from '@/ui/theme';
import { radii, shadows, spacing } from '@/ui/tokens';

import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends ViewProps {
  /** Tightens the spacing for `ListRow` and `SwitchRow` children, which bring their own. */
  isList?: boolean;
}

interface PressableCardProps extends TouchableProps {
  /** A 44-point control drawn over the top right corner. The content must leave room for it. */
  cornerAction?: ReactNode;
}

export function Card({ isList = false, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.card, isList && styles.list, { backgroundColor: colors.surface }, style]}
      {...viewProps}
    />
  );
}

export function PressableCard({
  cornerAction,
  style,
  ...touchableProps
}: PressableCardProps): ReactElement {
  const { colors } = useAppTheme();
  // The corner action is a sibling, because screen readers cannot reach a control inside a button.
  return (
    <View style={style}>
      <Touchable
        style={[styles.card, styles.pressable, { backgroundColor: colors.surface }]}
        {...touchableProps}
      />
      {cornerAction && <View style={styles.cornerAction}>{cornerAction}</View>}
    </View>
  );
}

const VERTICAL_PADDING = 14;

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  list: { gap: 0, paddingVertical: spacing.xs },
  pressable: { gap: spacing.sm },
  cornerAction: { position: 'absolute', top: spacing.md, right: spacing.xs },
});
