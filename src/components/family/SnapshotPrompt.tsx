// Opens the copy choice over any screen when a snapshot arrives, and again at each launch.
import { type ReactElement, useState } from 'react';

import { useSessionState } from '@/hooks/useSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { t } from '@/i18n';

import { SnapshotDialog } from './SnapshotDialog';

export function SnapshotPrompt(): ReactElement | null {
  const showSnackbar = useSnackbar();
  const snapshots = useSessionState((state) => state.pendingSnapshots);
  const [postponedIds, setPostponedIds] = useState<string[]>([]);
  const snapshot = snapshots.find(({ id }) => !postponedIds.includes(id));

  function postponeSnapshots(): void {
    setPostponedIds(snapshots.map(({ id }) => id));
    showSnackbar(t('family.snapshot.postponed'));
  }

  return snapshot ? (
    <SnapshotDialog key={snapshot.id} snapshot={snapshot} onPostpone={postponeSnapshots} />
  ) : null;
}
