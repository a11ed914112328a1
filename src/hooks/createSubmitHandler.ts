// Submits a form to the server, and shows a refusal beneath the field that caused it.
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/lib/api/client';

type FieldErrorsByCode<Input extends FieldValues> = Partial<
  Record<ApiError['code'], { name: FieldPath<Input>; message: string }>
>;

/** The handler rejects with any error of `onValid` whose code is not in `fieldErrorsByCode`. */
export function createSubmitHandler<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onValid: (values: Output) => Promise<void>,
  fieldErrorsByCode: FieldErrorsByCode<NoInfer<Input>>,
): () => Promise<void> {
  return form.handleSubmit(async (values) => {
    try {
      await onValid(values);
    } catch (error) {
      const fieldError = error instanceof ApiError && fieldErrorsByCode[error.code];
      if (!fieldError) {
        throw error;
      }
      form.setError(fieldError.name, { message: fieldError.message }, { shouldFocus: true });
    }
  });
}
