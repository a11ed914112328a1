// The layout of a pushed screen: a round back button, an optional title and actions.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { readableWidth, spacing } from '@/ui/tokens';

import { AppText } from './AppText';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

interface StackScreenProps {
  title?: string;
  headerRight?: ReactNode;
  /** Pass false when the content is a list, which then sets its own padding and width. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function StackScreen({
  title,
  headerRight,
  isScrollable = true,
  children,
}: StackScreenProps): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
        <View style={styles.title}>
          {title ? (
            <AppText role="heading" variant="subtitle" numberOfLines={2}>
              {title}
            </AppText>
          ) : null}
        </View>
        {headerRight}
        {/* These buttons are where a closing editor had Close and Save. */}
        {isFocused ? <DoubleTapGuard /> : null}
      </View>
      {isScrollable ? <ScreenScrollView>{children}</ScreenScrollView> : children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    ...readableWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, marginLeft: spacing.xs },
});
