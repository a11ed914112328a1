// Asks a former member whether to keep a copy of the family's visits.
import { type ReactElement, useState } from 'react';

import { AppDialog } from '@/components/AppDialog';
import type { ButtonProps } from '@/components/Button';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { t } from '@/i18n';
import { countPersonalVisits } from '@/models/family';
import type { PendingSnapshot } from '@/models/records';
import { resolveSnapshot } from '@/store/familyActions';
import { playSaveHaptic } from '@/ui/haptics';

import { FamilyActionDialog } from './FamilyActionDialog';

interface SnapshotDialogProps {
  snapshot: PendingSnapshot;
  onPostpone: () => void;
}

/** An answer removes `snapshot` from the store. The parent must then unmount the dialog. */
export function SnapshotDialog({ snapshot, onPostpone }: SnapshotDialogProps): ReactElement {
  const { id, reason, familyName: name, visitCount: count } = snapshot;
  const session = useSession();
  const showSnackbar = useSnackbar();
  const { run, isPending, errorMessage } = useAsyncAction('inline');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasVisits = count > 0;

  async function copyVisits(): Promise<void> {
    const previousCount = countPersonalVisits(session.store.getState());
    await resolveSnapshot(session, id, { shouldCopyVisits: true });
    // Less than `count` if copies merged into earlier ones, or another device discarded the snapshot.
    const addedCount = countPersonalVisits(session.store.getState()) - previousCount;
    if (addedCount > 0) {
      playSaveHaptic();
      showSnackbar(t('family.snapshot.copied', { count: addedCount }));
    }
  }

  if (isConfirmingDiscard) {
    return (
      <FamilyActionDialog
        title={t('family.snapshot.discardTitle', { count })}
        message={t('family.snapshot.discardMessage', { name })}
        acknowledgement={t('family.snapshot.discardAcknowledgement')}
        confirmLabel={t('family.snapshot.discardConfirm')}
        isDestructive
        onConfirm={() => resolveSnapshot(session, id, { shouldCopyVisits: false })}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  }

  const discardAction: ButtonProps = {
    label: t('common.discard'),
    variant: 'destructive',
    disabled: isPending,
    onPress: () => setIsConfirmingDiscard(true),
  };
  const safeActions: ButtonProps[] = [
    { label: t('family.snapshot.postpone'), variant: 'tonal', onPress: onPostpone },
    {
      label: t(hasVisits ? 'family.snapshot.copy' : 'common.ok'),
      isLoading: isPending,
      onPress: () => run(copyVisits),
    },
  ];

  return (
    <AppDialog
      title={t(`family.snapshot.${reason}`, { name })}
      message={
        hasVisits ? t('family.snapshot.message', { count }) : t('family.snapshot.emptyMessage')
      }
      actions={hasVisits ? [discardAction, ...safeActions] : safeActions}
      errorMessage={errorMessage}
      onDismiss={onPostpone}
    >
      {!errorMessage && <OfflineNotice message={t('family.offline')} />}
    </AppDialog>
  );
}
