// Asks for the password and a confirmation, then deletes the account.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { CURRENT_PASSWORD_INPUT_PROPS } from '@/components/auth/accountFields';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { createSubmitHandler } from '@/hooks/createSubmitHandler';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useDevice } from '@/hooks/useDevice';
import { useSession, useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import { accountDeletionFormSchema } from '@/models/accountForms';
import { deleteAccount } from '@/store/accountActions';

export function AccountDeletionForm(): ReactElement {
  const device = useDevice();
  const session = useSession();
  const email = useSessionState((state) => state.user.email);
  const confirm = useConfirm();
  const action = useAsyncAction('inline');
  const form = useForm({
    resolver: zodResolver(accountDeletionFormSchema),
    defaultValues: { password: '' },
  });

  async function confirmDeletion({ password }: { password: string }): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage', { email }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount(device, session, password);
    }
  }

  const submitForm = createSubmitHandler(form, confirmDeletion, {
    invalid_credentials: { name: 'password', message: t('settings.account.incorrectPassword') },
  });

  return (
    <Card>
      <FormTextField
        {...CURRENT_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        hint={t('settings.deletion.passwordHint')}
        returnKeyType="done"
        onSubmitEditing={() => action.run(submitForm)}
      />
      <SubmitButton
        variant="destructive"
        icon="trash-outline"
        label={t('settings.deletion.action')}
        action={action}
        onSubmit={submitForm}
      />
    </Card>
  );
}
