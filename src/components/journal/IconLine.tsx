// Text with a small icon beside its first line.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { useAppTheme } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { typography } from '@/ui/typography';

interface IconLineProps {
  icon: IconName;
  children: ReactNode;
}

export function IconLine({ icon, children }: IconLineProps): ReactElement {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.line}>
      <View style={[styles.icon, { height: typography.bodySmall.lineHeight * fontScale }]}>
        <Icon name={icon} size={16} color={colors.textSecondary} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  icon: { justifyContent: 'center' },
  content: { flex: 1 },
});
