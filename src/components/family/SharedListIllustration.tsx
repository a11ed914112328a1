// A drawing for the gradient card: two people connected to one list.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { SWATCH_COLORS, type SwatchName } from '@/ui/swatches';
import { useAppTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

const LIST_ROWS = [
  { swatch: 'purple', width: 56 },
  { swatch: 'green', width: 40 },
  { swatch: 'amber', width: 48 },
] as const;

// The gradient is dark in both themes, so the drawing always uses the swatches' dark values.
function PersonBadge({ swatch }: { swatch: SwatchName }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.person, { backgroundColor: colors.gradientControl }]}>
      <Icon name="person" size={24} color={SWATCH_COLORS[swatch].dark} />
    </View>
  );
}

export function SharedListIllustration(): ReactElement {
  const { colors } = useAppTheme();
  const connector = <Icon name="swap-horizontal" size={18} color={colors.gradientAccent} />;

  return (
    <View aria-hidden style={styles.illustration}>
      <PersonBadge swatch="pink" />
      {connector}
      <View style={[styles.list, { backgroundColor: colors.gradientControl }]}>
        {LIST_ROWS.map(({ swatch, width }) => (
          <View key={swatch} style={styles.row}>
            <View style={[styles.tile, { backgroundColor: SWATCH_COLORS[swatch].dark }]} />
            <View style={[styles.line, { width, backgroundColor: colors.onGradient }]} />
          </View>
        ))}
      </View>
      {connector}
      <PersonBadge swatch="blue" />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  person: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  list: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.button },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tile: { width: 16, height: 16, borderRadius: 5 },
  line: { height: 6, borderRadius: radii.round, opacity: 0.85 },
});
