// Creates a label, or edits the one in the route's parameters.
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { Card } from '@/components/Card';
import { EditorScreen } from '@/components/EditorScreen';
import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';
import { DeleteLabelButton } from '@/components/labels/DeleteLabelButton';
import { LabelPreview } from '@/components/labels/LabelPreview';
import { LabelScopeField } from '@/components/labels/LabelScopeField';
import { SwatchPicker } from '@/components/labels/SwatchPicker';
import { NoticeBanner } from '@/components/NoticeBanner';
import { useEditor } from '@/hooks/useEditor';
import { useSession, useSessionState } from '@/hooks/useSession';
import { useLabels } from '@/hooks/useVisits';
import { t } from '@/i18n';
import { createLabelFormSchema, getNewLabelValues, type LabelFormValues } from '@/models/labelForm';
import { getChangedFields } from '@/models/mutations';
import { getDefaultScopeId } from '@/models/scopes';
import type { StackScreenProps } from '@/navigation/routes';
import { createLabel, updateLabel } from '@/store/labelActions';

export function LabelEditorScreen({ route }: StackScreenProps<'LabelEditor'>): ReactElement {
  const labelId = route.params?.labelId;
  const isNew = labelId === undefined;
  const session = useSession();
  const user = useSessionState((state) => state.user);
  const labels = useLabels();
  const label = labels.find(({ id }) => id === labelId);

  // Read once, so that a sync replaces no typed text and its changes are not sent back.
  const [initialValues] = useState<LabelFormValues>(
    () => label ?? getNewLabelValues(labels, getDefaultScopeId(user)),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createLabelFormSchema(labels, labelId)),
    defaultValues: initialValues,
  });
  const isShared = useWatch({ control, name: 'scopeId' }) === user.familyId;
  const editor = useEditor({ isDirty: formState.isDirty });

  const saveLabel = handleSubmit(async (values) => {
    if (label) {
      await updateLabel(session, label.id, getChangedFields(initialValues, values));
    } else {
      await createLabel(session, values);
    }
    editor.finish();
  });

  return (
    <EditorScreen
      editor={editor}
      title={t(isNew ? 'labels.editor.newTitle' : 'labels.editor.editTitle')}
      onSave={saveLabel}
    >
      {/* The user's own deletion is pending until the editor closes, and needs no notice. */}
      {!isNew && !label && !editor.isPending && (
        <NoticeBanner tone="warning" message={t('labels.editor.missing')} />
      )}
      <Card>
        <LabelPreview control={control} />
        <FormTextField
          control={control}
          name="name"
          label={t('labels.editor.name')}
          placeholder={t('labels.editor.placeholder')}
          hint={isShared ? t('labels.editor.familyHint') : undefined}
          autoFocus={isNew}
          autoComplete="off"
          returnKeyType="done"
        />
        {isNew && <LabelScopeField control={control} />}
      </Card>
      <Card>
        <Field label={t('labels.editor.color')}>
          <Controller
            control={control}
            name="color"
            render={({ field }) => <SwatchPicker value={field.value} onChange={field.onChange} />}
          />
        </Field>
      </Card>
      {label && <DeleteLabelButton label={label} editor={editor} />}
    </EditorScreen>
  );
}
