// Says that account changes need a connection. Renders nothing while there is one.
import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/NoticeBanner';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';

export function AccountOfflineNotice(): ReactElement | null {
  const isOffline = useSessionState((state) => state.syncStatus === 'offline');
  return isOffline ? (
    <NoticeBanner
      tone="warning"
      icon="cloud-offline-outline"
      message={t('settings.account.offline')}
    />
  ) : null;
}
