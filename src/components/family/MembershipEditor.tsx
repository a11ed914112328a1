// The editor that creates or joins a family: one text field, then the move choice.
import { type ReactElement, useState } from 'react';
import {
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';

import { AppDialog } from '@/components/AppDialog';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EditorScreen } from '@/components/EditorScreen';
import { FormTextField } from '@/components/FormTextField';
import { NoticeBanner } from '@/components/NoticeBanner';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import type { TextFieldProps } from '@/components/TextField';
import { createSubmitHandler } from '@/hooks/createSubmitHandler';
import { useEditor } from '@/hooks/useEditor';
import { useSession } from '@/hooks/useSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { getErrorMessage, t } from '@/i18n';
import type { ErrorCode } from '@/lib/api/generated/types.gen';
import { countPersonalVisits } from '@/models/family';
import type { MoveResult } from '@/store/familyActions';

import { MoveChoice } from './MoveChoice';

interface MembershipEditorProps<Values extends FieldValues> {
  title: string;
  submitLabel: string;
  successMessage: string;
  form: UseFormReturn<Values>;
  field: TextFieldProps & { name: FieldPath<Values> };
  /** The server's refusals that are shown beneath the field. */
  fieldErrorCodes?: ErrorCode[];
  /** `shouldMoveVisits` is undefined if the user has no personal visits, and so was not asked. */
  onSubmit: (values: Values & { shouldMoveVisits?: boolean }) => Promise<MoveResult>;
}

export function MembershipEditor<Values extends FieldValues>({
  title,
  submitLabel,
  successMessage,
  form,
  field,
  fieldErrorCodes = [],
  onSubmit,
}: MembershipEditorProps<Values>): ReactElement {
  const session = useSession();
  const showSnackbar = useSnackbar();
  const { isDirty } = useFormState({ control: form.control });
  const editor = useEditor({ isDirty });
  // Read once, so that the choice neither appears just before a submit nor changes during the move.
  const [visitCount] = useState(() => countPersonalVisits(session.store.getState()));
  const [shouldMoveVisits, setShouldMoveVisits] = useState(visitCount > 0 ? true : undefined);
  const [skippedVisitCount, setSkippedVisitCount] = useState(0);
  const hasMoveChoice = shouldMoveVisits !== undefined;

  async function submitValues(values: Values): Promise<void> {
    const result = await onSubmit({ ...values, shouldMoveVisits });
    if (result.skippedVisitCount > 0) {
      setSkippedVisitCount(result.skippedVisitCount);
    } else {
      showSnackbar(successMessage);
      editor.finish();
    }
  }

  const fieldErrors = fieldErrorCodes.map((code) => [
    code,
    { name: field.name, message: getErrorMessage({ code }) },
  ]);
  const submitForm = createSubmitHandler(form, submitValues, Object.fromEntries(fieldErrors));

  return (
    <EditorScreen editor={editor} title={title} onSave={submitForm}>
      {!editor.errorMessage && <OfflineNotice message={t('family.offline')} />}
      <Card>
        {/* The keyboard can cover the move choice, so it then neither opens itself nor submits. */}
        <FormTextField
          {...field}
          control={form.control}
          autoFocus={!hasMoveChoice}
          returnKeyType="done"
          onSubmitEditing={hasMoveChoice ? undefined : () => editor.run(submitForm)}
        />
      </Card>
      {hasMoveChoice && (
        <MoveChoice
          visitCount={visitCount}
          shouldMoveVisits={shouldMoveVisits}
          onChange={setShouldMoveVisits}
        />
      )}
      <NoticeBanner message={t('family.move.note')} />
      <Button
        label={submitLabel}
        isLoading={editor.isPending}
        onPress={() => editor.run(submitForm)}
      />
      {skippedVisitCount > 0 && (
        <AppDialog
          title={t('family.move.skippedTitle', { count: skippedVisitCount })}
          message={t('family.move.skippedMessage', { count: skippedVisitCount })}
          actions={[{ label: t('common.ok'), onPress: () => editor.finish() }]}
          onDismiss={() => editor.finish()}
        />
      )}
    </EditorScreen>
  );
}
