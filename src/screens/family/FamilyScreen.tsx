// The Family tab: the user's group, or the ways to start one.
import type { ReactElement } from 'react';

import { FamilyIntroduction } from '@/components/family/FamilyIntroduction';
import { FamilyOverview } from '@/components/family/FamilyOverview';
import { SnapshotCard } from '@/components/family/SnapshotCard';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { TabScreen } from '@/components/TabScreen';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';

export function FamilyScreen(): ReactElement {
  const family = useSessionState((state) => state.family);
  const snapshots = useSessionState((state) => state.pendingSnapshots);
  const hasSynced = useSessionState((state) => state.lastSyncedAt !== null);

  if (!hasSynced) {
    return (
      <TabScreen title={t('family.title')}>
        <FirstSyncState section="family" />
      </TabScreen>
    );
  }
  // When the membership changes, the key resets the scroll offset and closes any dialog.
  return (
    <TabScreen key={family?.id} title={family?.name ?? t('family.title')}>
      <OfflineNotice message={t('family.offline')} />
      {snapshots.map((snapshot) => (
        <SnapshotCard key={snapshot.id} snapshot={snapshot} />
      ))}
      {family ? <FamilyOverview family={family} /> : <FamilyIntroduction />}
    </TabScreen>
  );
}
