// Hosts the snackbar behind `useSnackbar`. A new message replaces the visible one.
import { type ReactElement, type ReactNode, useCallback, useRef, useState } from 'react';

import {
  HideSnackbarContext,
  SetTabBarVisibleContext,
  type ShowSnackbar,
  type SnackbarAction,
  SnackbarContext,
  SnackbarHeightContext,
} from '@/hooks/useSnackbar';
import { getErrorMessage } from '@/i18n';
import { spacing } from '@/ui/tokens';

import { AppSnackbar } from './AppSnackbar';

interface SnackbarState {
  /** Differs from the replaced snackbar's key, which restarts the timeout. */
  key: number;
  message: string;
  action?: SnackbarAction;
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [snackbar, setSnackbar] = useState<SnackbarState | null>(null);
  const [height, setHeight] = useState(0);
  const [isTabBarVisible, setIsTabBarVisible] = useState(false);
  const lastKeyRef = useRef(0);
  const action = snackbar?.action;

  const showSnackbar = useCallback<ShowSnackbar>((message, nextAction) => {
    lastKeyRef.current += 1;
    setSnackbar({ key: lastKeyRef.current, message, action: nextAction });
  }, []);

  const hideSnackbar = useCallback(() => setSnackbar(null), []);

  async function runAction(): Promise<void> {
    hideSnackbar();
    try {
      await action?.onPress();
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    }
  }

  return (
    <SnackbarContext value={showSnackbar}>
      <SnackbarHeightContext value={snackbar ? height + spacing.md : 0}>
        <SetTabBarVisibleContext value={setIsTabBarVisible}>
          <HideSnackbarContext value={hideSnackbar}>{children}</HideSnackbarContext>
        </SetTabBarVisibleContext>
      </SnackbarHeightContext>
      {snackbar && (
        <AppSnackbar
          key={snackbar.key}
          message={snackbar.message}
          action={action && { label: action.label, onPress: runAction }}
          isTabBarVisible={isTabBarVisible}
          onTimeout={hideSnackbar}
          onHeightChange={setHeight}
        />
      )}
    </SnackbarContext>
  );
}
