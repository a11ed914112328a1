// Modal layers for sheets and dialogs. They are Paper portals, because on iOS a native modal would
// cover Paper's dialogs and snackbars.
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useReducer,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useIsScreenBlurred } from '@/hooks/useIsScreenBlurred';
import { HideSnackbarContext } from '@/hooks/useSnackbar';

import { DoubleTapGuard } from './DoubleTapGuard';

const OverlayCountContext = createContext<(delta: number) => void>(() => {});

/** Draws overlays above `children`, and meanwhile hides `children` from screen readers. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, changeOverlayCount] = useReducer((count, delta: number) => count + delta, 0);

  return (
    <OverlayCountContext value={changeOverlayCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

/**
 * Renders `children` in the nearest OverlayHost, except while another screen is above the calling
 * one, as after a notification tap.
 */
export function Overlay({ children }: { children: ReactNode }): ReactElement | null {
  const changeOverlayCount = use(OverlayCountContext);
  const hideSnackbar = use(HideSnackbarContext);
  const isHidden = useIsScreenBlurred();

  useEffect(() => {
    if (isHidden) {
      return;
    }
    // The keyboard, or the snackbar of an earlier action, would cover the overlay's buttons.
    Keyboard.dismiss();
    hideSnackbar();
    changeOverlayCount(1);
    return () => changeOverlayCount(-1);
  }, [changeOverlayCount, hideSnackbar, isHidden]);

  return isHidden ? null : (
    <Portal>
      {children}
      <DoubleTapGuard />
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
