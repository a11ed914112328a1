// The layout of a tab: a large title above content that extends behind the floating tab bar.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTabBarInset } from '@/hooks/useTabBarInset';
import { readableWidth, sizes, spacing } from '@/ui/tokens';

import { AddButton, type AddButtonProps } from './AddButton';
import { AppText } from './AppText';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

interface TabScreenProps {
  title: string;
  headerRight?: ReactNode;
  addButton?: AddButtonProps;
  /** Pass false when the content is a list, which then sets its own padding and width. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function TabScreen({
  title,
  headerRight,
  addButton,
  isScrollable = true,
  children,
}: TabScreenProps): ReactElement {
  const bottomInset = useTabBarInset({ hasAddButton: addButton !== undefined });

  return (
    <Screen>
      <View style={[styles.header, isScrollable && readableWidth]}>
        <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {headerRight && <View style={styles.headerRight}>{headerRight}</View>}
      </View>
      {isScrollable ? (
        <ScreenScrollView bottomInset={bottomInset}>{children}</ScreenScrollView>
      ) : (
        children
      )}
      {addButton && <AddButton {...addButton} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
  headerRight: { maxWidth: '55%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
