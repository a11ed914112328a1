// Tells the user of an open editor that its visit was deleted or is no longer shared.
import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/NoticeBanner';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useSession';
import { useVisitAvailability } from '@/hooks/useVisitAvailability';
import { t } from '@/i18n';
import { restoreVisit } from '@/store/visitActions';

export function VisitUnavailableNotice({ visitId }: { visitId: string }): ReactElement | null {
  const session = useSession();
  const availability = useVisitAvailability(visitId);
  const { run } = useAsyncAction();

  if (availability === 'deleted') {
    return (
      <NoticeBanner
        tone="error"
        icon="trash-outline"
        message={t('journal.unavailable.deletedNotice')}
        action={{
          label: t('journal.unavailable.restore'),
          onPress: () => void run(() => restoreVisit(session, visitId)),
        }}
      />
    );
  }
  if (availability === 'missing') {
    return <NoticeBanner tone="error" message={t('journal.unavailable.missingNotice')} />;
  }
  return null;
}
