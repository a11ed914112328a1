// "Couldn't sync": the changes that the server refused, for one visit or label, or for all.
import type { ReactElement } from 'react';

import { CardListScreen } from '@/components/settings/CardListScreen';
import { RejectionCard } from '@/components/sync/RejectionCard';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import { filterRejections } from '@/models/rejections';
import type { StackScreenProps } from '@/navigation/routes';

export function RejectionsScreen({ route }: StackScreenProps<'Rejections'>): ReactElement {
  // Oldest first, so that retrying from the top creates a record before it is edited.
  const rejections = useSessionState((state) => state.rejections);

  return (
    <CardListScreen
      title={t('sync.rejections.title')}
      hint={t('sync.rejections.hint')}
      emptyState={{
        icon: 'checkmark-circle',
        swatch: 'green',
        title: t('sync.rejections.emptyTitle'),
        message: t('sync.rejections.emptyMessage'),
      }}
      items={filterRejections(rejections, route.params?.subjectId)}
      getKey={(rejection) => rejection.mutation.id}
      renderCard={(rejection) => <RejectionCard rejection={rejection} />}
    />
  );
}
