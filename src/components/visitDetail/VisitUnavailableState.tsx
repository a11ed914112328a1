// Replaces Visit Detail when its visit is deleted, no longer shared, or not yet synced.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useSession';
import { useVisitAvailability } from '@/hooks/useVisitAvailability';
import { t } from '@/i18n';
import type { StackNavigation } from '@/navigation/routes';
import { restoreVisit } from '@/store/visitActions';

export function VisitUnavailableState({ visitId }: { visitId: string }): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const session = useSession();
  const availability = useVisitAvailability(visitId);
  const { run } = useAsyncAction();

  if (availability === 'loading') {
    return <LoadingState />;
  }
  if (availability === 'deleted') {
    return (
      <EmptyState
        icon="trash-outline"
        swatch="slate"
        title={t('journal.unavailable.deletedTitle')}
        message={t('journal.unavailable.deletedMessage')}
        action={{
          label: t('journal.unavailable.restore'),
          icon: 'arrow-undo-outline',
          onPress: () => void run(() => restoreVisit(session, visitId)),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="eye-off-outline"
      swatch="slate"
      title={t('journal.unavailable.missingTitle')}
      message={t('journal.unavailable.missingMessage')}
      action={{
        label: t('journal.unavailable.backToVisits'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Dashboard' }),
      }}
    />
  );
}
