// The deleted visits that can still be restored.
import { type ReactElement, useMemo } from 'react';

import { CardListScreen } from '@/components/settings/CardListScreen';
import { DeletedVisitCard } from '@/components/settings/DeletedVisitCard';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNow } from '@/hooks/useNow';
import { useSession, useSessionState } from '@/hooks/useSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { t } from '@/i18n';
import { listDeletedVisits, RETENTION_DAY_COUNT } from '@/models/deletedVisits';
import type { StackScreenProps } from '@/navigation/routes';
import { restoreVisit } from '@/store/visitActions';
import { playSaveHaptic } from '@/ui/haptics';

export function RecentlyDeletedScreen({
  navigation,
}: StackScreenProps<'RecentlyDeleted'>): ReactElement {
  const session = useSession();
  const records = useSessionState((state) => state.records);
  const now = useNow();
  const deletedVisits = useMemo(() => listDeletedVisits(records, now), [records, now]);
  const showSnackbar = useSnackbar();
  const { run } = useAsyncAction();

  async function restoreDeletedVisit(visitId: string): Promise<void> {
    await restoreVisit(session, visitId);
    playSaveHaptic();
    showSnackbar(t('settings.recentlyDeleted.restored'), {
      label: t('common.open'),
      onPress: () => navigation.navigate('VisitDetail', { visitId }),
    });
  }

  return (
    <CardListScreen
      title={t('settings.recentlyDeleted.title')}
      hint={t('settings.recentlyDeleted.hint', { dayCount: RETENTION_DAY_COUNT })}
      emptyState={{
        icon: 'trash',
        swatch: 'orange',
        title: t('settings.recentlyDeleted.emptyTitle'),
        message: t('settings.recentlyDeleted.emptyMessage', { dayCount: RETENTION_DAY_COUNT }),
      }}
      items={deletedVisits}
      getKey={({ visit }) => visit.id}
      renderCard={(deletedVisit) => (
        <DeletedVisitCard
          {...deletedVisit}
          onRestore={() => run(() => restoreDeletedVisit(deletedVisit.visit.id))}
        />
      )}
    />
  );
}
