// Signs in with an email and a password. After a refused token, it says that nothing was lost.
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  CURRENT_PASSWORD_INPUT_PROPS,
  EMAIL_ERRORS_BY_CODE,
  EMAIL_INPUT_PROPS,
  NEXT_KEY_PROPS,
} from '@/components/auth/accountFields';
import { AppLogo } from '@/components/auth/AppLogo';
import { SignedOutScreen } from '@/components/auth/SignedOutScreen';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { TextLink } from '@/components/auth/TextLink';
import { FormTextField } from '@/components/FormTextField';
import { NoticeBanner } from '@/components/NoticeBanner';
import { createSubmitHandler } from '@/hooks/createSubmitHandler';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDevice, useDeviceState } from '@/hooks/useDevice';
import { t } from '@/i18n';
import { signInFormSchema } from '@/models/accountForms';
import type { StackScreenProps } from '@/navigation/routes';
import { signIn } from '@/store/authActions';
import { spacing } from '@/ui/tokens';

export function SignInScreen({ navigation, route }: StackScreenProps<'SignIn'>): ReactElement {
  const device = useDevice();
  const expiredEmail = useDeviceState((state) => state.expiredEmail);
  const wasAccountDeleted = useDeviceState((state) => state.wasAccountDeleted);
  const action = useAsyncAction('inline');
  const form = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
  const { setValue } = form;

  // Sign-up and password reset return with the email that was typed there.
  useEffect(() => {
    if (route.params?.email) {
      setValue('email', route.params.email, { shouldValidate: true });
    }
  }, [route.params, setValue]);

  const submitForm = createSubmitHandler(
    form,
    (values) => signIn(device, values),
    EMAIL_ERRORS_BY_CODE,
  );

  return (
    <SignedOutScreen
      emblem={<AppLogo size={84} />}
      title={t('common.appName')}
      message={t('common.tagline')}
    >
      {expiredEmail !== null && <NoticeBanner message={t('auth.signIn.expired')} />}
      {wasAccountDeleted && <NoticeBanner message={t('errors.account_deleted')} />}
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...CURRENT_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={() => action.run(submitForm)}
      />
      <TextLink
        label={t('auth.signIn.forgotPassword')}
        onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
        style={styles.resetLink}
      />
      <SubmitButton label={t('auth.signIn.action')} action={action} onSubmit={submitForm} />
      <TextLink
        prompt={t('auth.signIn.signUpPrompt')}
        label={t('auth.signUp.title')}
        onPress={() => navigation.navigate('SignUp', { email: form.getValues('email') })}
      />
    </SignedOutScreen>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the text, so it takes the place of the gaps around it.
  resetLink: { alignSelf: 'flex-end', marginTop: -spacing.sm, marginBottom: -spacing.lg },
});
