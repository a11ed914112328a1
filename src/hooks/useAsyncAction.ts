// Runs a user's asynchronous action one at a time and reports its failure.
import { useCallback, useRef, useState } from 'react';

import { getErrorMessage, isKnownError } from '@/i18n';

import { useSnackbar } from './useSnackbar';

export interface AsyncAction {
  /** Ignores the call while an earlier task is pending. Never rejects. */
  run: (task: () => unknown) => Promise<void>;
  isPending: boolean;
  /** The last task's failure. Set only when `errorDisplay` is `inline`. */
  errorMessage: string | null;
}

export function useAsyncAction(errorDisplay: 'snackbar' | 'inline' = 'snackbar'): AsyncAction {
  const showSnackbar = useSnackbar();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A second tap can arrive before `isPending` has rendered.
  const isRunningRef = useRef(false);

  const run = useCallback(
    async (task: () => unknown) => {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      setIsPending(true);
      setErrorMessage(null);
      try {
        await task();
      } catch (error) {
        if (!isKnownError(error)) {
          console.error(error);
        }
        const showError = errorDisplay === 'inline' ? setErrorMessage : showSnackbar;
        showError(getErrorMessage(error));
      } finally {
        isRunningRef.current = false;
        setIsPending(false);
      }
    },
    [errorDisplay, showSnackbar],
  );

  return { run, isPending, errorMessage };
}
