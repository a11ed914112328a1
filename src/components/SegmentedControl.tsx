// A single choice between a few options, with the selected one underlined.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

// Above this scale, three labels on a 320-point screen break inside their words.
const MAX_LABEL_SCALE = 1.5;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, { borderColor: colors.divider }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { borderColor: isSelected ? colors.primary : 'transparent' }]}
          >
            <AppText
              variant="control"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              color={isSelected ? 'primary' : 'textSecondary'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginBottom: -1,
    paddingVertical: spacing.xs,
    borderBottomWidth: 2,
  },
  label: { textAlign: 'center' },
});
