// Counts refused changes and leads to them. Renders nothing if there are none.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/NoticeBanner';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import { filterRejections } from '@/models/rejections';
import type { StackNavigation } from '@/navigation/routes';

interface RejectionNoticeProps {
  /** The id of a visit or label. Without it, every refused change counts. */
  subjectId?: string;
}

export function RejectionNotice({ subjectId }: RejectionNoticeProps): ReactElement | null {
  const navigation = useNavigation<StackNavigation>();
  const rejectionCount = useSessionState(
    (state) => filterRejections(state.rejections, subjectId).length,
  );

  if (rejectionCount === 0) {
    return null;
  }
  return (
    <NoticeBanner
      tone="error"
      message={t('sync.rejections.notice', { count: rejectionCount })}
      action={{
        label: t('sync.rejections.review'),
        onPress: () => navigation.navigate('Rejections', { subjectId }),
      }}
    />
  );
}
