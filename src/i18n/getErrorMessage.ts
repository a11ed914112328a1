// Maps thrown errors and sync rejections to user-visible text by their `code`.
import { errors } from './en/errors';
import { t } from './translate';

/** Returns whether `error` has a `code` with text of its own. */
export function isKnownError(error: unknown): error is { code: keyof typeof errors } {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    typeof error.code === 'string' &&
    Object.hasOwn(errors, error.code)
  );
}

export function getErrorMessage(error: unknown): string {
  return t(`errors.${isKnownError(error) ? error.code : 'unknown'}`);
}
