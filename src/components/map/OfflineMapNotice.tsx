// Explains a blank map while the device is offline.
import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/NoticeBanner';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';

export function OfflineMapNotice(): ReactElement | null {
  const isOffline = useSessionState((state) => state.syncStatus === 'offline');
  return isOffline ? (
    <NoticeBanner tone="warning" icon="cloud-offline-outline" message={t('map.offline')} />
  ) : null;
}
