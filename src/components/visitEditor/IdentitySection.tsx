// The Visit Editor's name, type and labels.
import { type ReactElement, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { Card } from '@/components/Card';
import { ChipGroup } from '@/components/ChipGroup';
import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { LabelChip } from '@/components/visits/LabelChip';
import { t } from '@/i18n';
import { zVisitType } from '@/lib/api/generated/zod.gen';
import type { Label, VisitType } from '@/models/records';
import { findStudyLabel, type VisitFormValues } from '@/models/visitForm';

interface IdentitySectionProps {
  form: UseFormReturn<VisitFormValues>;
  /** The labels of the visit's scope. */
  labels: readonly Label[];
  shouldFocusName: boolean;
}

export function IdentitySection({
  form,
  labels,
  shouldFocusName,
}: IdentitySectionProps): ReactElement {
  const { control, setFocus } = form;
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: labelsField, fieldState } = useController({ control, name: 'labelIds' });
  const selectedIds = labelsField.value;
  // The label that the type selected, as opposed to the user. Another type deselects it again.
  const [preselectedId, setPreselectedId] = useState<string | null>(null);

  function changeType(type: VisitType): void {
    typeField.onChange(type);
    const studyLabel = findStudyLabel(labels);
    if (type === 'study' && studyLabel && !selectedIds.includes(studyLabel.id)) {
      // The first label gives the card and the pin their colour.
      labelsField.onChange([studyLabel.id, ...selectedIds]);
      setPreselectedId(studyLabel.id);
    } else if (type !== 'study' && preselectedId) {
      toggleLabel(preselectedId);
    }
  }

  function toggleLabel(labelId: string): void {
    const otherIds = selectedIds.filter((id) => id !== labelId);
    labelsField.onChange(selectedIds.includes(labelId) ? otherIds : [...otherIds, labelId]);
    if (labelId === preselectedId) {
      setPreselectedId(null);
    }
  }

  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label={t('visits.editor.name')}
        placeholder={t('visits.editor.namePlaceholder')}
        autoFocus={shouldFocusName}
        autoCapitalize="sentences"
        // In this editor, autofill would offer the user's own name, address and number.
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('address')}
      />
      <Field label={t('visits.editor.type')}>
        <SegmentedControl
          label={t('visits.editor.type')}
          options={zVisitType.options.map((value) => ({
            value,
            label: t(`visits.types.${value}`),
          }))}
          value={typeField.value}
          onChange={changeType}
        />
      </Field>
      <Field
        label={t('visits.editor.labels')}
        hint={labels.length === 0 ? t('visits.editor.noLabels') : undefined}
        errorMessage={fieldState.error?.message}
      >
        <ChipGroup role="group" aria-label={t('visits.editor.labels')}>
          {labels.map((label) => (
            <LabelChip
              key={label.id}
              label={label}
              isSelected={selectedIds.includes(label.id)}
              onPress={() => toggleLabel(label.id)}
            />
          ))}
        </ChipGroup>
      </Field>
    </Card>
  );
}
