// The floating add (+) button of a tab screen. It sits above the tab bar and any snackbar.
import { type ReactElement, use } from 'react';
import { StyleSheet } from 'react-native';

import { SnackbarHeightContext } from '@/hooks/useSnackbar';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { useAppTheme } from '@/ui/theme';
import { radii, shadows, sizes, spacing } from '@/ui/tokens';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface AddButtonProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

export function AddButton({ label, onPress }: AddButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const bottom = useTabBarInset() + use(SnackbarHeightContext);

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { bottom, backgroundColor: colors.primary }]}
    >
      <Icon name="add" size={28} color={colors.onPrimary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
});
