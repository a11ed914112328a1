// Explains why the map has no pins, and offers the next action.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DashboardEmptyState } from '@/components/dashboard/DashboardEmptyState';
import { EmptyState } from '@/components/EmptyState';
import { t } from '@/i18n';
import type { StackNavigation } from '@/navigation/routes';

export function MapEmptyState({ hasMatchingVisits }: { hasMatchingVisits: boolean }): ReactElement {
  const navigation = useNavigation<StackNavigation>();

  if (!hasMatchingVisits) {
    return <DashboardEmptyState />;
  }
  return (
    <EmptyState
      icon="location"
      swatch="blue"
      title={t('map.noPins.title')}
      message={t('map.noPins.message')}
      action={{
        label: t('map.noPins.action'),
        onPress: () => navigation.navigate('VisitsWithoutLocation'),
      }}
    />
  );
}
