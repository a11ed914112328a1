// Lays the controls out above the map. Touches between them reach the map.
import { type ReactElement, type ReactNode, use, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SnackbarHeightContext } from '@/hooks/useSnackbar';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import type { EdgePadding } from '@/services/MapView';
import { sizes, spacing } from '@/ui/tokens';

interface MapOverlayProps {
  header: ReactNode;
  /** Placed above the tab bar. */
  children: ReactNode;
  /** Lets `children` grow over the header, as a callout with large text needs to. */
  canCoverHeader: boolean;
}

// The search field, the filter chips and the toolbar.
const HEADER_HEIGHT = 3 * (sizes.touchTarget + spacing.sm);

/** The edges of the map that the header and the tab bar cover. */
export function useMapEdgePadding(): EdgePadding {
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useTabBarInset();
  return useMemo(
    () => ({ top: top + HEADER_HEIGHT, right, bottom, left }),
    [top, right, bottom, left],
  );
}

export function MapOverlay({ header, children, canCoverHeader }: MapOverlayProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useTabBarInset() + use(SnackbarHeightContext);
  return (
    <View style={[styles.overlay, { top, left, right, bottom }]}>
      {header}
      <View style={[styles.footer, canCoverHeader && styles.fullHeight]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    gap: spacing.xs,
    paddingTop: spacing.md,
    pointerEvents: 'box-none',
  },
  footer: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxOverlayWidth + 2 * spacing.md,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  fullHeight: { position: 'absolute', bottom: 0, height: '100%' },
});
