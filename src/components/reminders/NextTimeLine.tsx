// A line of the "Next time" card: an icon, a date, and a chevron that marks it as changeable.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { useAppTheme } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import type { TextVariant } from '@/ui/typography';

interface NextTimeLineProps {
  icon: IconName;
  text: string;
  variant?: TextVariant;
}

export function NextTimeLine({
  icon,
  text,
  variant = 'bodySmall',
}: NextTimeLineProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={colors.onGradient} />
      <AppText variant={variant} color="onGradient" style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-forward" size={16} color={colors.onGradient} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
