// Confirms a family action, and stays open to show its progress or its failure.
import type { ReactElement, ReactNode } from 'react';

import { AppDialog } from '@/components/AppDialog';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSnackbar } from '@/hooks/useSnackbar';
import { t } from '@/i18n';
import { playSaveHaptic } from '@/ui/haptics';

interface FamilyActionDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Shown in a snackbar once `onConfirm` has resolved. */
  successMessage?: string;
  /** Without it, the confirm button is disabled. */
  onConfirm?: () => Promise<void>;
  /** Opens the next dialog on success, instead of closing with a snackbar that would cover it. */
  onContinue?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function FamilyActionDialog({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  successMessage,
  onConfirm,
  onContinue,
  onClose,
  children,
}: FamilyActionDialogProps): ReactElement {
  const showSnackbar = useSnackbar();
  const { run, isPending, errorMessage } = useAsyncAction('inline');

  async function confirmAction(): Promise<void> {
    await onConfirm?.();
    playSaveHaptic();
    if (onContinue) {
      return onContinue();
    }
    if (successMessage) {
      showSnackbar(successMessage);
    }
    onClose();
  }

  return (
    <AppDialog
      title={title}
      message={message}
      errorMessage={errorMessage}
      onDismiss={isPending ? undefined : onClose}
      actions={[
        { label: t('common.cancel'), variant: 'tonal', disabled: isPending, onPress: onClose },
        {
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'primary',
          disabled: !onConfirm,
          isLoading: isPending,
          onPress: () => run(confirmAction),
        },
      ]}
    >
      {children}
      {!errorMessage && <OfflineNotice message={t('family.offline')} />}
    </AppDialog>
  );
}
