// Confirms discarding a snapshot, which can be the last copy of a family's visits.
import { type ReactElement, useState } from 'react';

import { SwitchRow } from '@/components/SwitchRow';
import { useSession } from '@/hooks/useSession';
import { t } from '@/i18n';
import type { PendingSnapshot } from '@/models/records';
import { resolveSnapshot } from '@/store/familyActions';

import { FamilyActionDialog } from './FamilyActionDialog';

interface DiscardSnapshotDialogProps {
  snapshot: PendingSnapshot;
  onClose: () => void;
}

export function DiscardSnapshotDialog({
  snapshot,
  onClose,
}: DiscardSnapshotDialogProps): ReactElement {
  const session = useSession();
  // The confirm button can appear where "Keep a copy" was, so it starts disabled.
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  function discardSnapshot(): Promise<void> {
    return resolveSnapshot(session, snapshot.id, { shouldCopyVisits: false });
  }

  return (
    <FamilyActionDialog
      title={t('family.snapshot.discardTitle', { count: snapshot.visitCount })}
      message={t('family.snapshot.discardMessage', { name: snapshot.familyName })}
      confirmLabel={t('family.snapshot.discardConfirm')}
      isDestructive
      onConfirm={isAcknowledged ? discardSnapshot : undefined}
      onClose={onClose}
    >
      <SwitchRow
        title={t('family.snapshot.discardAcknowledgement')}
        value={isAcknowledged}
        onChange={setIsAcknowledged}
      />
    </FamilyActionDialog>
  );
}
