// The layout of a pushed screen: a round back button, an optional title and actions.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { readableWidth, spacing } from '@/ui/tokens';

import { AppText } from './AppText';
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
