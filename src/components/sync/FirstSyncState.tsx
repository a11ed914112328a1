// Replaces a tab's content until the first sync on this device has completed.
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession, useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';

interface FirstSyncStateProps {
  /** The translation section that holds `loading` and `firstSyncFailure`. */
  section: 'dashboard' | 'family' | 'labels';
}

export function FirstSyncState({ section }: FirstSyncStateProps): ReactElement {
  const session = useSession();
  const hasSyncFailed = useSessionState((state) => state.syncStatus !== 'online');
  const retry = useAsyncAction();

  if (!hasSyncFailed) {
    return <LoadingState message={t(`${section}.loading`)} />;
  }
  return (
    <EmptyState
      icon="cloud-offline"
      swatch="amber"
      title={t(`${section}.firstSyncFailure.title`)}
      message={t(`${section}.firstSyncFailure.message`)}
      action={{
        label: t('common.tryAgain'),
        isLoading: retry.isPending,
        onPress: () => void retry.run(() => session.sync.syncNow()),
      }}
    />
  );
}
