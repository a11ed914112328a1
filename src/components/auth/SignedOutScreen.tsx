// The layout of the sign-in screens: a narrow column under an emblem, a title and a sentence.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { t } from '@/i18n';
import { spacing } from '@/ui/tokens';

interface SignedOutScreenProps {
  emblem: ReactNode;
  title: string;
  message: string;
  onBack?: () => void;
  children: ReactNode;
}

export function SignedOutScreen({
  emblem,
  title,
  message,
  onBack,
  children,
}: SignedOutScreenProps): ReactElement {
  return (
    <Screen>
      {onBack && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <ScreenScrollView contentStyle={styles.content}>
        <View style={styles.topSpacer} />
        <View style={styles.header}>
          {emblem}
          <AppText role="heading" variant="title" style={[styles.text, styles.title]}>
            {title}
          </AppText>
          <AppText color="textSecondary" style={styles.text}>
            {message}
          </AppText>
        </View>
        {children}
        <View style={styles.bottomSpacer} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backButton: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  content: { maxWidth: 440, paddingHorizontal: spacing.xl },
  topSpacer: { flexGrow: 2 },
  bottomSpacer: { flexGrow: 3 },
  header: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xl },
  text: { maxWidth: '100%', textAlign: 'center' },
  title: { marginTop: spacing.sm },
});
