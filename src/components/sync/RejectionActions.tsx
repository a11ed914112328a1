// The buttons of a refused change: Copy text, Discard and Retry, which can restore its visit first.
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useSession, useSessionState } from '@/hooks/useSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { t } from '@/i18n';
import type { Rejection } from '@/models/mutations';
import { canRetryRejection } from '@/models/rejections';
import { discardRejection, retryRejection } from '@/store/rejectionActions';
import { restoreVisit } from '@/store/visitActions';

import type { FieldText } from './describeRejection';

interface RejectionActionsProps {
  rejection: Rejection;
  fields: FieldText[];
}

export function RejectionActions({ rejection, fields }: RejectionActionsProps): ReactElement {
  const { visitId, subjectName } = rejection;
  const session = useSession();
  const canRetry = useSessionState(({ records }) => canRetryRejection(rejection, records));
  const visit = useSessionState(({ records }) => (visitId ? records.visits.get(visitId) : null));
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { run } = useAsyncAction();

  async function copyText(): Promise<void> {
    const lines = fields.map(({ label, text }) => `${label}: ${text}`);
    await setStringAsync([subjectName, ...lines].join('\n'));
    showSnackbar(t('sync.rejections.copied'));
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sync.rejections.discardTitle'),
      message: t('sync.rejections.discardMessage', { name: subjectName }),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardRejection(session, rejection);
    }
  }

  async function retryChange(): Promise<void> {
    await retryRejection(session, rejection);
    showSnackbar(t('sync.rejections.retried'));
  }

  async function restoreVisitAndRetry(deletedVisitId: string): Promise<void> {
    await restoreVisit(session, deletedVisitId);
    await retryChange();
  }

  return (
    <ButtonRow>
      {fields.length > 0 && (
        <Button
          variant="tonal"
          icon="copy-outline"
          label={t('sync.rejections.copyText')}
          onPress={() => run(copyText)}
        />
      )}
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('common.discard')}
        onPress={() => run(confirmDiscard)}
      />
      {canRetry && (
        <Button
          icon="refresh"
          label={t('sync.rejections.retry')}
          onPress={() => run(retryChange)}
        />
      )}
      {visit?.deleted && (
        <Button
          icon="arrow-undo-outline"
          label={t('sync.rejections.restoreAndRetry')}
          onPress={() => run(() => restoreVisitAndRetry(visit.id))}
        />
      )}
    </ButtonRow>
  );
}
