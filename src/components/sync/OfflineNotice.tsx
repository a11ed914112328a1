// Says what does not work without a connection. Renders nothing while there is one.
import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/NoticeBanner';
import { useSessionState } from '@/hooks/useSession';

export function OfflineNotice({ message }: { message: string }): ReactElement | null {
  const isOffline = useSessionState((state) => state.syncStatus === 'offline');
  return isOffline ? (
    <NoticeBanner tone="warning" icon="cloud-offline-outline" message={message} />
  ) : null;
}
