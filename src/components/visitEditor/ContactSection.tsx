// The Visit Editor's first-contact date, phone number and notes.
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { Card } from '@/components/Card';
import { DateTimeRow } from '@/components/DateTimeRow';
import { FormTextField } from '@/components/FormTextField';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { formatCalendarDate, type VisitFormValues } from '@/models/visitForm';

export function ContactSection({ form }: { form: UseFormReturn<VisitFormValues> }): ReactElement {
  const { control, setFocus } = form;
  const { field, fieldState } = useController({ control, name: 'firstContactAt' });
  const now = useNow();

  return (
    <Card>
      <DateTimeRow
        label={t('visits.editor.firstContact')}
        mode="date"
        value={parseISO(field.value)}
        maximumDate={now}
        onChange={(date) => field.onChange(formatCalendarDate(date))}
        errorMessage={fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('visits.editor.phone')}
        keyboardType="phone-pad"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('notes')}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('visits.editor.notes')}
        placeholder={t('visits.editor.notesPlaceholder')}
        multiline
      />
    </Card>
  );
}
