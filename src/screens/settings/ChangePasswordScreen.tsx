// Changes the password, which signs the user's other devices out.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import {
  CURRENT_PASSWORD_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
  NEXT_KEY_PROPS,
} from '@/components/auth/accountFields';
import { Card } from '@/components/Card';
import { EditorScreen } from '@/components/EditorScreen';
import { FormTextField } from '@/components/FormTextField';
import { NoticeBanner } from '@/components/NoticeBanner';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { createSubmitHandler } from '@/hooks/createSubmitHandler';
import { useEditor } from '@/hooks/useEditor';
import { useSession } from '@/hooks/useSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { t } from '@/i18n';
import { passwordFormSchema } from '@/models/accountForms';
import { changePassword } from '@/store/accountActions';

export function ChangePasswordScreen(): ReactElement {
  const session = useSession();
  const showSnackbar = useSnackbar();
  const form = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const editor = useEditor({ isDirty: form.formState.isDirty });

  const savePassword = createSubmitHandler(
    form,
    async (values) => {
      await changePassword(session, values);
      showSnackbar(t('settings.account.passwordChanged'));
      editor.finish();
    },
    {
      invalid_credentials: {
        name: 'currentPassword',
        message: t('settings.account.incorrectPassword'),
      },
    },
  );

  return (
    <EditorScreen
      editor={editor}
      title={t('settings.account.changePassword')}
      onSave={savePassword}
    >
      {!editor.errorMessage && <OfflineNotice message={t('settings.account.offline')} />}
      <Card>
        <FormTextField
          {...CURRENT_PASSWORD_INPUT_PROPS}
          {...NEXT_KEY_PROPS}
          control={form.control}
          name="currentPassword"
          label={t('settings.account.currentPassword')}
          autoFocus
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormTextField
          {...NEW_PASSWORD_INPUT_PROPS}
          control={form.control}
          name="newPassword"
          returnKeyType="done"
          onSubmitEditing={() => editor.run(savePassword)}
        />
      </Card>
      <NoticeBanner message={t('settings.account.passwordNote')} />
    </EditorScreen>
  );
}
