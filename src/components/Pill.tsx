// A small tinted tag that is not interactive.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SwatchName } from '@/ui/swatches';
import { useSwatch } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  swatch?: SwatchName;
  icon?: IconName;
  /** Wraps a long label instead of truncating it. */
  isMultiline?: boolean;
}

export function Pill({
  label,
  swatch = 'teal',
  icon,
  isMultiline = false,
}: PillProps): ReactElement {
  const { color, tint } = useSwatch(swatch);
  return (
    <View style={[styles.pill, isMultiline && styles.multiline, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText
        variant="pill"
        numberOfLines={isMultiline ? undefined : 1}
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.round,
  },
  multiline: { borderRadius: radii.input },
  label: { flexShrink: 1 },
});
