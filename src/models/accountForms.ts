// The rules of the sign-in, sign-up, password reset and account forms. Passwords are never trimmed.
import { z } from 'zod';

import {
  zChangePasswordRequest,
  zConfirmPasswordResetRequest,
  zDeleteAccountRequest,
  zSignInRequest,
  zSignUpRequest,
} from '@/lib/api/generated/zod.gen';

export const MIN_PASSWORD_LENGTH = Number(zSignUpRequest.shape.password.minLength);

// Zod's default pattern refuses addresses that the server accepts, such as josé@example.com, so
// the form checks only for the @ sign and the server decides the rest.
const email = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email({ pattern: /.@./ }));

const displayName = z.string().trim().pipe(zSignUpRequest.shape.displayName);

const RESET_CODE_LENGTH = 8;

const resetCode = z
  .string()
  .overwrite((text) => text.replace(/\P{Nd}/gu, ''))
  .refine((digits) => digits.length === RESET_CODE_LENGTH, {
    params: { messageKey: 'auth.reset.malformedCode' },
  });

export const signInFormSchema = zSignInRequest.extend({ email });
export const signUpFormSchema = zSignUpRequest.extend({ email, displayName });
export const resetRequestFormSchema = z.object({ email });
export const resetConfirmationFormSchema = zConfirmPasswordResetRequest.extend({
  email,
  resetCode,
});
export const nameFormSchema = z.object({ displayName });
export const passwordFormSchema = zChangePasswordRequest;
export const accountDeletionFormSchema = zDeleteAccountRequest;
