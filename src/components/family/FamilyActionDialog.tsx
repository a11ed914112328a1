// Confirms a family action, and stays open to show its progress or its failure.
import { type ReactElement, type ReactNode, useState } from 'react';

import { AppDialog } from '@/components/AppDialog';
import { SwitchRow } from '@/components/SwitchRow';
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
  /** The text of a switch that must be on before the user can confirm. */
  acknowledgement?: string;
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
  acknowledgement,
  successMessage,
  onConfirm,
  onContinue,
  onClose,
  children,
}: FamilyActionDialogProps): ReactElement {
  const showSnackbar = useSnackbar();
  const { run, isPending, errorMessage } = useAsyncAction('inline');
  const [isAcknowledged, setIsAcknowledged] = useState(acknowledgement === undefined);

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
          disabled: !onConfirm || !isAcknowledged,
          isLoading: isPending,
          onPress: () => run(confirmAction),
        },
      ]}
    >
      {children}
      {acknowledgement !== undefined && (
        <SwitchRow title={acknowledgement} value={isAcknowledged} onChange={setIsAcknowledged} />
      )}
      {!errorMessage && <OfflineNotice message={t('family.offline')} />}
    </AppDialog>
  );
}
