// Counts a visit's refused changes and leads to them. Renders nothing if there are none.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/NoticeBanner';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import type { StackNavigation } from '@/navigation/routes';

export function RejectionNotice({ visitId }: { visitId: string }): ReactElement | null {
  const navigation = useNavigation<StackNavigation>();
  const rejectionCount = useSessionState(
    ({ rejections }) => rejections.filter((rejection) => rejection.visitId === visitId).length,
  );

  if (rejectionCount === 0) {
    return null;
  }
  return (
    <NoticeBanner
      tone="error"
      message={t('sync.rejections.notice', { count: rejectionCount })}
      action={{
        label: t('dashboard.sync.review'),
        onPress: () => navigation.navigate('Rejections', { visitId }),
      }}
    />
  );
}
