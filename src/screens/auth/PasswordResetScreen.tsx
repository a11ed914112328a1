// Resets a forgotten password in two steps: the email, then the code and a new password.
import { type ReactElement, useState } from 'react';

import { ResetConfirmationForm } from '@/components/auth/ResetConfirmationForm';
import { ResetRequestForm } from '@/components/auth/ResetRequestForm';
import { SignedOutScreen } from '@/components/auth/SignedOutScreen';
import { IconTile } from '@/components/IconTile';
import { useSnackbar } from '@/hooks/useSnackbar';
import { t } from '@/i18n';
import type { StackScreenProps } from '@/navigation/routes';

export function PasswordResetScreen({
  navigation,
  route,
}: StackScreenProps<'PasswordReset'>): ReactElement {
  const showSnackbar = useSnackbar();
  const [email, setEmail] = useState(route.params.email);
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  function returnToSignIn(): void {
    showSnackbar(t('auth.reset.signInNeeded'));
    navigation.popTo('SignIn', { email });
  }

  return (
    <SignedOutScreen
      emblem={<IconTile icon={isCodeSent ? 'mail-unread' : 'key'} size={64} />}
      title={t(isCodeSent ? 'auth.reset.codeTitle' : 'auth.reset.title')}
      message={isCodeSent ? t('auth.reset.codeMessage', { email }) : t('auth.reset.message')}
      onBack={navigation.goBack}
    >
      {isCodeSent ? (
        <ResetConfirmationForm
          email={email}
          onChangeEmail={() => setIsCodeSent(false)}
          onSignInFailure={returnToSignIn}
        />
      ) : (
        <ResetRequestForm defaultEmail={email} onCodeSent={showCodeStep} />
      )}
    </SignedOutScreen>
  );
}
