// Deletes the visit after a confirmation, returns to the Dashboard and offers Undo.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useConfirm } from '@/hooks/useConfirm';
import type { Editor } from '@/hooks/useEditor';
import { useSession, useSessionState } from '@/hooks/useSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { t } from '@/i18n';
import type { VisitSummary } from '@/models/visitSummary';
import type { StackNavigation } from '@/navigation/routes';
import { deleteVisit, undoVisitDeletion } from '@/store/visitActions';

interface DeleteVisitButtonProps {
  summary: VisitSummary;
  editor: Editor;
}

export function DeleteVisitButton({ summary, editor }: DeleteVisitButtonProps): ReactElement {
  const { visit } = summary;
  const navigation = useNavigation<StackNavigation>();
  const session = useSession();
  const isShared = useSessionState(({ user }) => user.familyId === visit.scopeId);
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();

  async function completeDeletion(): Promise<void> {
    await deleteVisit(session, visit.id);
    editor.finish(() => navigation.popTo('Tabs', { screen: 'Dashboard' }));
    showSnackbar(t('visits.deletion.confirmation'), {
      label: t('common.undo'),
      onPress: () => undoVisitDeletion(session, summary),
    });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('visits.deletion.title', { name: visit.name }),
      message: t(isShared ? 'visits.deletion.familyMessage' : 'visits.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await editor.run(completeDeletion);
    }
  }

  return (
    <Button
      variant="destructive"
      icon="trash-outline"
      label={t('visits.deletion.action')}
      onPress={confirmDeletion}
    />
  );
}
