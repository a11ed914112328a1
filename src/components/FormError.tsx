// An inline error message. Renders nothing without one.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppTheme } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function FormError({ message }: { message?: string | null }): ReactElement | null {
  const { colors } = useAppTheme();
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={17} color={colors.error} />
      <AppText role="alert" variant="caption" color="error" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  text: { flex: 1 },
});
