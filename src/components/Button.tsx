// A labelled button.
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAppTheme } from '@/ui/theme';
import { radii, sizes, spacing } from '@/ui/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  text: { background: null, foreground: 'primary' },
  destructive: { background: 'errorContainer', foreground: 'error' },
  onGradient: { background: 'gradientControl', foreground: 'onGradient' },
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={18} color={colors[foreground]} />}
      <AppText variant="bodyStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
