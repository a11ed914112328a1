// Shows a brief message at the bottom of the screen. It outlives the screen that requested it.
import { createContext, use } from 'react';

export interface SnackbarAction {
  label: string;
  /** If this returns a promise that rejects, the error is shown in a new snackbar. */
  onPress: () => unknown;
}

export type ShowSnackbar = (message: string, action?: SnackbarAction) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

/** Removes the visible snackbar, if there is one. */
export const HideSnackbarContext = createContext<() => void>(() => undefined);

/** Tells the snackbar whether it must stay clear of the tab bar. */
export const SetTabBarVisibleContext = createContext<(isVisible: boolean) => void>(() => undefined);

/** The height that the visible snackbar occupies above the tab bar, or 0. */
export const SnackbarHeightContext = createContext(0);

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (showSnackbar === null) {
    throw new Error('useSnackbar() requires a UiProvider.');
  }
  return showSnackbar;
}
