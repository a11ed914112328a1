// Text with a small icon beside its first line.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { useAppTheme } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

interface IconLineProps {
  icon: IconName;
  children: ReactNode;
}

export function IconLine({ icon, children }: IconLineProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={colors.textSecondary} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 2 },
  content: { flex: 1 },
});
