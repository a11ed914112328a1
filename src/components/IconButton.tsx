// A round button that shows only an icon.
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAppTheme } from '@/ui/theme';
import { radii, sizes } from '@/ui/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  surface: { background: 'surface', foreground: 'text' },
  muted: { background: 'background', foreground: 'text' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  plain: { background: null, foreground: 'textSecondary' },
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** A colour value that overrides the variant's icon colour. */
  iconColor?: string;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  iconColor,
  isLoading = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  const color = iconColor ?? colors[foreground];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
