// A row of a list card: a setting, an action or a person.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppTheme } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';
import type { TextVariant } from '@/ui/typography';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'disabled'
> {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  /** Truncates the title and the subtitle. For text that another screen shows in full. */
  numberOfLines?: number;
  value?: string;
  /** A `Pill`, laid out like `value`. */
  badge?: ReactNode;
  icon?: IconName;
  /** A decoration before the title, such as an `Avatar`. Omitted at very large text sizes. */
  leading?: ReactNode;
  /** Shown after the title, inside the row's touch target. Must not be interactive. */
  trailing?: ReactNode;
  /** A separate control at the end of the row, outside the row's touch target. */
  action?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
}

// Below this window width per unit of font scale, `leading` would make titles break inside words.
const MIN_WIDTH_WITH_LEADING = 190;

export function ListRow({
  title,
  titleVariant = 'body',
  subtitle,
  numberOfLines,
  value,
  badge,
  icon,
  leading,
  trailing,
  action,
  hasChevron = false,
  isDestructive = false,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const titleColor = isDestructive ? 'error' : 'text';

  const content = (
    <>
      {icon && <Icon name={icon} color={colors[titleColor]} />}
      {width / fontScale >= MIN_WIDTH_WITH_LEADING && leading}
      <View style={styles.texts}>
        <View style={styles.text}>
          <AppText variant={titleVariant} color={titleColor} numberOfLines={numberOfLines}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={numberOfLines}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText variant="bodySmall" color="textSecondary" style={styles.text}>
            {value}
          </AppText>
        ) : null}
        {badge}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color={colors.outline} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  // The value or badge moves beneath the title when they do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { maxWidth: '100%' },
});
