// Changes the name that family members see.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { NAME_INPUT_PROPS } from '@/components/auth/accountFields';
import { Card } from '@/components/Card';
import { EditorScreen } from '@/components/EditorScreen';
import { FormTextField } from '@/components/FormTextField';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { useEditor } from '@/hooks/useEditor';
import { useSession } from '@/hooks/useSession';
import { t } from '@/i18n';
import { nameFormSchema } from '@/models/accountForms';
import { changeDisplayName } from '@/store/accountActions';

export function ChangeNameScreen(): ReactElement {
  const session = useSession();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { displayName: session.store.getState().user.displayName },
  });
  const editor = useEditor({ isDirty: formState.isDirty });

  const saveName = handleSubmit(async ({ displayName }) => {
    await changeDisplayName(session, displayName);
    editor.finish();
  });

  return (
    <EditorScreen editor={editor} title={t('settings.account.changeName')} onSave={saveName}>
      {!editor.errorMessage && <OfflineNotice message={t('settings.account.offline')} />}
      <Card>
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="displayName"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={() => editor.run(saveName)}
        />
      </Card>
    </EditorScreen>
  );
}
