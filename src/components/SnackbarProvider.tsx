// Hosts the snackbar behind `useSnackbar`. A new message replaces the visible one.
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import {
  HideSnackbarContext,
  type ShowSnackbar,
  type SnackbarAction,
  SnackbarContext,
  SnackbarHeightContext,
} from '@/hooks/useSnackbar';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { getErrorMessage } from '@/i18n';
import { radii, sizes, spacing } from '@/ui/tokens';

interface SnackbarState {
  /** Differs from the replaced snackbar's key, which restarts the timeout. */
  key: number;
  message: string;
  action?: SnackbarAction;
}

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [snackbar, setSnackbar] = useState<SnackbarState | null>(null);
  const [height, setHeight] = useState(0);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottom = Math.max(useTabBarInset(), keyboardHeight + spacing.md);
  const action = snackbar?.action;
  useAnnouncement(snackbar?.message);

  const showSnackbar = useCallback<ShowSnackbar>((message, nextAction) => {
    setSnackbar((previous) => ({ key: (previous?.key ?? 0) + 1, message, action: nextAction }));
  }, []);

  const hideSnackbar = useCallback(() => setSnackbar(null), []);

  async function runAction(): Promise<void> {
    try {
      await action?.onPress();
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    }
  }

  // Paper dismisses after running the action, which may already have shown another snackbar.
  function dismissSnackbar(): void {
    setSnackbar((current) => (current === snackbar ? null : current));
  }

  return (
    <SnackbarContext value={showSnackbar}>
      <SnackbarHeightContext value={snackbar ? height + spacing.md : 0}>
        <HideSnackbarContext value={hideSnackbar}>{children}</HideSnackbarContext>
      </SnackbarHeightContext>
      {snackbar && (
        <Snackbar
          key={snackbar.key}
          visible
          duration={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
          action={
            action && { label: action.label, onPress: runAction, contentStyle: styles.action }
          }
          onDismiss={dismissSnackbar}
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
          wrapperStyle={[styles.wrapper, { bottom }]}
          style={styles.snackbar}
        >
          {snackbar.message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    maxWidth: sizes.maxOverlayWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: 0,
  },
  snackbar: { margin: 0, borderRadius: radii.button },
  action: { minHeight: sizes.touchTarget },
});
