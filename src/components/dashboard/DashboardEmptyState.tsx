// Explains why the Dashboard lists no visits, and offers the next action.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession, useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import type { StackNavigation } from '@/navigation/routes';
import { clearFilter } from '@/store/filterActions';

export function DashboardEmptyState(): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const session = useSession();
  const hasVisits = useSessionState((state) => state.summaries.length > 0);
  const hasSynced = useSessionState((state) => state.lastSyncedAt !== null);
  const hasSyncFailed = useSessionState((state) => state.syncStatus !== 'online');
  const retry = useAsyncAction();

  if (hasVisits) {
    return (
      <EmptyState
        icon="search"
        swatch="slate"
        title={t('dashboard.noMatch.title')}
        message={t('dashboard.noMatch.message')}
        action={{
          label: t('dashboard.filters.clear'),
          variant: 'tonal',
          onPress: () => clearFilter(session),
        }}
      />
    );
  }
  if (hasSynced) {
    return (
      <EmptyState
        icon="home"
        title={t('dashboard.empty.title')}
        message={t('dashboard.empty.message')}
        action={{
          label: t('dashboard.empty.action'),
          icon: 'add',
          onPress: () => navigation.navigate('VisitEditor'),
        }}
      />
    );
  }
  if (hasSyncFailed) {
    return (
      <EmptyState
        icon="cloud-offline"
        swatch="amber"
        title={t('dashboard.firstSyncFailure.title')}
        message={t('dashboard.firstSyncFailure.message')}
        action={{
          label: t('common.tryAgain'),
          isLoading: retry.isPending,
          onPress: () => void retry.run(() => session.sync.syncNow()),
        }}
      />
    );
  }
  return <LoadingState message={t('dashboard.loading')} />;
}
