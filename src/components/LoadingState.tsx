// Fills the space of content that is on its way.
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { useAppTheme } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { AppText } from './AppText';

export function LoadingState({
  message = t('common.loading'),
}: {
  message?: string;
}): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View accessible role="progressbar" aria-label={message} style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  message: { textAlign: 'center' },
});
