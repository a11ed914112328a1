// Creates an account and signs in to it.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import {
  EMAIL_ERRORS_BY_CODE,
  EMAIL_INPUT_PROPS,
  NAME_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
  NEXT_KEY_PROPS,
} from '@/components/auth/accountFields';
import { AppLogo } from '@/components/auth/AppLogo';
import { SignedOutScreen } from '@/components/auth/SignedOutScreen';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { TextLink } from '@/components/auth/TextLink';
import { FormTextField } from '@/components/FormTextField';
import { createSubmitHandler } from '@/hooks/createSubmitHandler';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDevice } from '@/hooks/useDevice';
import { t } from '@/i18n';
import { signUpFormSchema } from '@/models/accountForms';
import type { StackScreenProps } from '@/navigation/routes';
import { signUp } from '@/store/authActions';

export function SignUpScreen({ navigation, route }: StackScreenProps<'SignUp'>): ReactElement {
  const device = useDevice();
  const action = useAsyncAction('inline');
  const form = useForm({
    resolver: zodResolver(signUpFormSchema),
    defaultValues: { displayName: '', email: route.params.email, password: '' },
  });

  const submitForm = createSubmitHandler(
    form,
    (values) => signUp(device, values),
    EMAIL_ERRORS_BY_CODE,
  );

  return (
    <SignedOutScreen
      emblem={<AppLogo size={64} />}
      title={t('auth.signUp.title')}
      message={t('auth.signUp.message')}
      onBack={navigation.goBack}
    >
      <FormTextField
        {...NAME_INPUT_PROPS}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="displayName"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="email"
        hint={t('auth.emailHint')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={() => action.run(submitForm)}
      />
      <SubmitButton label={t('auth.signUp.action')} action={action} onSubmit={submitForm} />
      <TextLink
        prompt={t('auth.signUp.signInPrompt')}
        label={t('auth.signIn.action')}
        onPress={() => navigation.popTo('SignIn', { email: form.getValues('email') })}
      />
    </SignedOutScreen>
  );
}
