// A button with its icon above its label, in a row of equal widths.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { useAppTheme } from '@/ui/theme';
import { radii, shadows, spacing } from '@/ui/tokens';

interface ActionTileProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
}

export function ActionTile({
  icon,
  label,
  isPrimary = false,
  style,
  ...touchableProps
}: ActionTileProps): ReactElement {
  const { colors } = useAppTheme();
  const color = isPrimary ? 'onPrimary' : 'primary';
  const backgroundColor = isPrimary ? colors.primary : colors.surface;

  return (
    <Touchable style={[styles.tile, { backgroundColor }, style]} {...touchableProps}>
      <Icon name={icon} size={22} color={colors[color]} />
      <AppText variant="pill" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    boxShadow: shadows.card,
  },
  label: { textAlign: 'center' },
});
