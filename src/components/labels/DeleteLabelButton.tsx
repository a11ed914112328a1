// Deletes the label after a confirmation that gives its usage count.
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useConfirm } from '@/hooks/useConfirm';
import type { Editor } from '@/hooks/useEditor';
import { useSession } from '@/hooks/useSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { t } from '@/i18n';
import { countLabelVisits } from '@/models/labelUsage';
import type { Label } from '@/models/records';
import { deleteLabel } from '@/store/labelActions';

interface DeleteLabelButtonProps {
  label: Label;
  editor: Editor;
}

export function DeleteLabelButton({ label, editor }: DeleteLabelButtonProps): ReactElement {
  const session = useSession();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();

  async function completeDeletion(): Promise<void> {
    await deleteLabel(session, label.id);
    editor.finish();
    showSnackbar(t('labels.deletion.confirmation'));
  }

  async function confirmDeletion(): Promise<void> {
    const { summaries, user } = session.store.getState();
    const count = countLabelVisits(summaries, [label.id]);
    const titleKey = label.scopeId === user.familyId ? 'familyTitle' : 'title';
    const isConfirmed = await confirm({
      title: t(`labels.deletion.${titleKey}`, { name: label.name }),
      message:
        count > 0 ? t('labels.deletion.message', { count }) : t('labels.deletion.unusedMessage'),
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
      label={t('labels.deletion.action')}
      onPress={confirmDeletion}
    />
  );
}
