// Reports why changes are waiting and how many, and any changes that the server refused.
import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/NoticeBanner';
import { useDelayedFlag } from '@/hooks/useDelayedFlag';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';

import { RejectionNotice } from './RejectionNotice';

const STATUS_APPEARANCES = {
  online: { tone: 'neutral', icon: 'sync-outline' },
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
  serverError: { tone: 'warning', icon: 'warning-outline' },
  storageError: { tone: 'error', icon: 'alert-circle-outline' },
} as const;

// An ordinary online save completes sooner, so it shows no banner and shifts no content.
const SLOW_SYNC_DELAY_MS = 3_000;

export function SyncBanner(): ReactElement {
  const syncStatus = useSessionState((state) => state.syncStatus);
  const pendingCount = useSessionState((state) => state.pendingCount);
  const isOnline = syncStatus === 'online';
  const isSyncSlow = useDelayedFlag(isOnline && pendingCount > 0, SLOW_SYNC_DELAY_MS);

  return (
    <>
      {(!isOnline || isSyncSlow) && (
        <NoticeBanner
          {...STATUS_APPEARANCES[syncStatus]}
          message={t(`sync.banner.${syncStatus}`)}
          detail={
            pendingCount > 0 ? t('sync.banner.pendingCount', { count: pendingCount }) : undefined
          }
        />
      )}
      <RejectionNotice />
    </>
  );
}
