// Text of any length. A long one starts collapsed, so that what follows stays within reach.
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';
import type { ColorName } from '@/ui/palettes';
import { sizes, spacing } from '@/ui/tokens';
import type { TextVariant } from '@/ui/typography';

interface ExpandableTextProps {
  text: string;
  variant?: TextVariant;
  color?: ColorName;
}

const COLLAPSED_LINE_COUNT = 3;
// More than COLLAPSED_LINE_COUNT lines hold at the widest layout.
const MAX_UNCOLLAPSED_LENGTH = 260;

export function ExpandableText({
  text,
  variant = 'bodySmall',
  color,
}: ExpandableTextProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > 2 * COLLAPSED_LINE_COUNT;

  return (
    <View>
      <AppText
        variant={variant}
        color={color}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </AppText>
      {isLong && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <AppText variant="control" color="primary">
            {t(isExpanded ? 'journal.detail.showLess' : 'journal.detail.showMore')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
});
