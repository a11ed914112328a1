// Chooses one of the 12 label colours. Each is named, and the selected one has a tick.
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';
import type { LabelColor } from '@/models/records';
import { SWATCH_COLORS, SWATCH_NAMES } from '@/ui/swatches';
import { useAppTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

interface SwatchPickerProps {
  value: LabelColor;
  onChange: (color: LabelColor) => void;
}

// Above this scale, a colour's name does not fit a quarter of a 320-point screen.
const MAX_FOUR_COLUMN_FONT_SCALE = 1.3;

export function SwatchPicker({ value, onChange }: SwatchPickerProps): ReactElement {
  const { colors, swatches } = useAppTheme();
  const width = useWindowDimensions().fontScale > MAX_FOUR_COLUMN_FONT_SCALE ? '50%' : '25%';

  return (
    <View role="radiogroup" aria-label={t('labels.editor.color')} style={styles.grid}>
      {SWATCH_NAMES.map((name) => {
        const { color, tint } = swatches[name];
        const isSelected = SWATCH_COLORS[name].light === value;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(SWATCH_COLORS[name].light)}
            style={[styles.option, { width }, isSelected && { backgroundColor: tint }]}
          >
            <View style={[styles.circle, { backgroundColor: color }]}>
              {isSelected && <Icon name="checkmark" size={22} color={colors.surface} />}
            </View>
            <AppText variant="pill" style={{ color: isSelected ? color : colors.textSecondary }}>
              {t(`common.swatches.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
