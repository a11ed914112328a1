// Opens the app's confirmation dialog and resolves with the user's choice.
import { createContext, use } from 'react';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to false when the dialog is cancelled, dismissed or replaced by another. */
export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Cancels the open confirmation, if there is one. */
export const CancelConfirmContext = createContext<() => void>(() => undefined);

export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (confirm === null) {
    throw new Error('useConfirm() requires a UiProvider.');
  }
  return confirm;
}
