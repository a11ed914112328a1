// The first step of a password reset: asks for the email and sends the code.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '@/components/FormTextField';
import { createSubmitHandler } from '@/hooks/createSubmitHandler';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDevice } from '@/hooks/useDevice';
import { t } from '@/i18n';
import { resetRequestFormSchema } from '@/models/accountForms';
import { requestPasswordReset } from '@/store/authActions';

import { EMAIL_ERRORS_BY_CODE, EMAIL_INPUT_PROPS } from './accountFields';
import { SubmitButton } from './SubmitButton';

interface ResetRequestFormProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export function ResetRequestForm({
  defaultEmail,
  onCodeSent,
}: ResetRequestFormProps): ReactElement {
  const device = useDevice();
  const action = useAsyncAction('inline');
  const form = useForm({
    resolver: zodResolver(resetRequestFormSchema),
    defaultValues: { email: defaultEmail },
  });

  const sendCode = createSubmitHandler(
    form,
    async ({ email }) => {
      await requestPasswordReset(device, email);
      onCodeSent(email);
    },
    EMAIL_ERRORS_BY_CODE,
  );

  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => action.run(sendCode)}
      />
      <SubmitButton label={t('auth.reset.sendCode')} action={action} onSubmit={sendCode} />
    </>
  );
}
