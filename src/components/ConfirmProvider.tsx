// Hosts the dialog behind `useConfirm`.
import { type ReactElement, type ReactNode, useCallback, useRef, useState } from 'react';

import {
  CancelConfirmContext,
  type Confirm,
  ConfirmContext,
  type ConfirmOptions,
} from '@/hooks/useConfirm';
import { t } from '@/i18n';

import { AppDialog } from './AppDialog';

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>((nextOptions) => {
    resolveRef.current?.(false);
    setOptions(nextOptions);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <CancelConfirmContext value={() => closeDialog(false)}>{children}</CancelConfirmContext>
      {options && (
        <AppDialog
          title={options.title}
          message={options.message}
          onDismiss={() => closeDialog(false)}
          actions={[
            {
              label: options.cancelLabel ?? t('common.cancel'),
              variant: 'tonal',
              onPress: () => closeDialog(false),
            },
            {
              label: options.confirmLabel,
              variant: options.isDestructive ? 'destructive' : 'primary',
              onPress: () => closeDialog(true),
            },
          ]}
        />
      )}
    </ConfirmContext>
  );
}
