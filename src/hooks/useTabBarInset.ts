// Distances from the bottom of the screen that keep content clear of the floating tab bar.
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/ui/tokens';

/** Returns the gap beneath the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns the bottom padding that clears the tab bar, and optionally the add button. */
export function useTabBarInset({ hasAddButton = false } = {}): number {
  const inset = useTabBarOffset() + sizes.tabBar + spacing.md;
  return hasAddButton ? inset + sizes.addButton + spacing.md : inset;
}
