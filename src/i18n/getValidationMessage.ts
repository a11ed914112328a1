// The zod error map: gives every schema user-visible messages, so that forms declare none.
import type { z } from 'zod';

import { t, type TranslationKey } from './translate';

type Issue = z.core.$ZodRawIssue;

function isBlank(input: unknown): boolean {
  return input === undefined || input === null || input === '';
}

/** A custom issue names its text in `params.messageKey`. Its other params are interpolated. */
export function getValidationMessage(issue: Issue): string {
  if (issue.code === 'custom' && issue.params?.messageKey) {
    const messageKey: TranslationKey = issue.params.messageKey;
    return t(messageKey, { ...issue.params, defaultValue: t('validation.invalid') });
  }
  if (isBlank(issue.input)) {
    return t('validation.required');
  }
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return t('validation.tooShort', { count: Number(issue.minimum) });
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return t('validation.tooLong', { count: Number(issue.maximum) });
  }
  if (issue.code === 'too_big' && issue.origin === 'array') {
    return t('validation.tooMany', { count: Number(issue.maximum) });
  }
  if (issue.code === 'invalid_format') {
    return t(issue.format === 'email' ? 'validation.email' : 'validation.format');
  }
  return t('validation.invalid');
}
