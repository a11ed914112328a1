// A compact control: an action, a choice (`isSelected`) or a removable value (`isRemovable`).
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import type { SwatchName } from '@/ui/swatches';
import { useAppTheme, useSwatch } from '@/ui/theme';
import { radii, sizes, spacing } from '@/ui/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'onPress' | 'style'> {
  label: string;
  onPress: () => void;
  secondaryText?: string;
  icon?: IconName;
  /** The colour of the dot and of the selected or removable state. Defaults to primary. */
  swatch?: SwatchName;
  hasDot?: boolean;
  /** Makes the chip a checkbox. Add `role="radio"` for a single choice. */
  isSelected?: boolean;
  /** Adds a cross and names the chip "Remove <label>". */
  isRemovable?: boolean;
}

export function Chip({
  label,
  onPress,
  secondaryText,
  icon,
  swatch,
  hasDot = false,
  isSelected,
  isRemovable = false,
  ...touchableProps
}: ChipProps): ReactElement {
  const { colors } = useAppTheme();
  const accent = useSwatch(swatch);
  const isHighlighted = isSelected || isRemovable;
  const color = isHighlighted ? accent.color : colors.text;
  const stateStyle = isHighlighted
    ? [styles.highlighted, { backgroundColor: accent.tint, borderColor: accent.color }]
    : { backgroundColor: colors.surface, borderColor: colors.divider };

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={isRemovable ? t('common.removeItem', { name: label }) : undefined}
      onPress={onPress}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, stateStyle]}>
        {hasDot && <View style={[styles.dot, { backgroundColor: accent.color }]} />}
        {icon && <Icon name={icon} size={16} color={color} />}
        <View style={styles.texts}>
          <AppText variant="control" style={[styles.text, { color }]}>
            {label}
          </AppText>
          {secondaryText ? (
            <AppText variant="caption" color="textSecondary" style={styles.text}>
              {secondaryText}
            </AppText>
          ) : null}
        </View>
        {isRemovable && <Icon name="close" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The padding extends the 36-point chip to a full touch target.
  target: { maxWidth: '100%', minWidth: sizes.touchTarget, paddingVertical: spacing.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.overlay,
  },
  // The thicker border marks the state without colour. The padding shrinks to keep the size.
  highlighted: {
    borderWidth: 2,
    paddingHorizontal: spacing.md - 1,
    paddingVertical: spacing.xs - 1,
  },
  dot: { width: 8, height: 8, borderRadius: radii.round },
  texts: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  text: { maxWidth: '100%' },
});
