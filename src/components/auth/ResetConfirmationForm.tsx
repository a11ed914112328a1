// The second step of a password reset: takes the code and a new password, then signs in.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from '@/components/FormTextField';
import { createSubmitHandler } from '@/hooks/createSubmitHandler';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDevice } from '@/hooks/useDevice';
import { useSnackbar } from '@/hooks/useSnackbar';
import { t } from '@/i18n';
import { resetConfirmationFormSchema } from '@/models/accountForms';
import { confirmPasswordReset, requestPasswordReset, signIn } from '@/store/authActions';

import { NEW_PASSWORD_INPUT_PROPS, NEXT_KEY_PROPS } from './accountFields';
import { SubmitButton } from './SubmitButton';
import { TextLink } from './TextLink';

interface ResetConfirmationFormProps {
  email: string;
  onChangeEmail: () => void;
  /** The password has changed and the code is spent, so this form cannot be sent again. */
  onSignInFailure: () => void;
}

export function ResetConfirmationForm({
  email,
  onChangeEmail,
  onSignInFailure,
}: ResetConfirmationFormProps): ReactElement {
  const device = useDevice();
  const showSnackbar = useSnackbar();
  const saveAction = useAsyncAction('inline');
  const resendAction = useAsyncAction();
  const form = useForm({
    resolver: zodResolver(resetConfirmationFormSchema),
    defaultValues: { email, resetCode: '', password: '' },
  });

  const savePassword = createSubmitHandler(
    form,
    async (values) => {
      await confirmPasswordReset(device, values);
      await signIn(device, { email, password: values.password }).catch(onSignInFailure);
    },
    { invalid_reset_code: { name: 'resetCode', message: t('errors.invalid_reset_code') } },
  );

  async function resendCode(): Promise<void> {
    await requestPasswordReset(device, email);
    form.resetField('resetCode');
    showSnackbar(t('auth.reset.resent'));
  }

  return (
    <>
      <FormTextField
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="resetCode"
        label={t('auth.reset.code')}
        hint={t('auth.reset.codeHint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={() => saveAction.run(savePassword)}
      />
      <SubmitButton label={t('auth.reset.action')} action={saveAction} onSubmit={savePassword} />
      <View>
        <TextLink
          prompt={t('auth.reset.resendPrompt')}
          label={t('auth.reset.resend')}
          disabled={resendAction.isPending}
          onPress={() => resendAction.run(resendCode)}
        />
        <TextLink label={t('auth.reset.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}
