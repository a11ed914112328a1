// The label, keyboard, autofill hints and server errors of each kind of account field.
import type { TextFieldProps } from '@/components/TextField';
import { t } from '@/i18n';
import { MIN_PASSWORD_LENGTH } from '@/models/accountForms';

export const NAME_INPUT_PROPS = {
  label: t('auth.name'),
  hint: t('auth.nameHint'),
  autoCapitalize: 'words',
  autoComplete: 'name',
  autoCorrect: false,
} satisfies TextFieldProps;

export const EMAIL_INPUT_PROPS = {
  label: t('auth.email'),
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  // iOS pairs a saved password with the field that is marked as the user name.
  textContentType: 'username',
} satisfies TextFieldProps;

export const CURRENT_PASSWORD_INPUT_PROPS = {
  label: t('auth.password'),
  isPassword: true,
  autoComplete: 'current-password',
} satisfies TextFieldProps;

export const NEW_PASSWORD_INPUT_PROPS = {
  label: t('auth.newPassword'),
  hint: t('auth.newPasswordHint', { minLength: MIN_PASSWORD_LENGTH }),
  isPassword: true,
  autoComplete: 'new-password',
} satisfies TextFieldProps;

/** The return key moves on and keeps the keyboard open. */
export const NEXT_KEY_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } as const;

/** The email is the only field that the server checks more strictly than the forms do. */
export const EMAIL_ERRORS_BY_CODE = {
  validation_failed: { name: 'email', message: t('validation.email') },
  email_taken: { name: 'email', message: t('errors.email_taken') },
} as const;
