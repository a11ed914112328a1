// Asks whether to discard unsaved changes.
import { t } from '@/i18n';

import { useConfirm } from './useConfirm';

export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discardDialog.title'),
      message: t('common.discardDialog.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.discardDialog.cancel'),
      isDestructive: true,
    });
}
