// Explains why the Dashboard lists no visits, and offers the next action.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { useSession, useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import type { StackNavigation } from '@/navigation/routes';
import { clearFilter } from '@/store/filterActions';

export function DashboardEmptyState(): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const session = useSession();
  const hasVisits = useSessionState((state) => state.summaries.length > 0);
  const hasSynced = useSessionState((state) => state.lastSyncedAt !== null);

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
  return <FirstSyncState section="dashboard" />;
}
