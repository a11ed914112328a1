// Shows why a family action failed or, before an attempt, that it needs a connection.
import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/NoticeBanner';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { t } from '@/i18n';

export function FamilyActionNotice({
  errorMessage,
}: {
  errorMessage: string | null;
}): ReactElement {
  return errorMessage ? (
    <NoticeBanner tone="error" message={errorMessage} />
  ) : (
    <OfflineNotice message={t('family.offline')} />
  );
}
