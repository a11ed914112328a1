// The entry's date and time. For a `not_at_home` entry, it also edits the outcome.
import { isSameMinute } from 'date-fns/isSameMinute';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { DateTimeRow } from '@/components/DateTimeRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { JournalEntryForm } from '@/hooks/useJournalEntryEditor';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { spacing } from '@/ui/tokens';

interface EntryDateCardProps {
  form: JournalEntryForm;
  hasOutcomeChoice: boolean;
}

const OUTCOMES = ['not_at_home', 'conversation'] as const;

export function EntryDateCard({ form, hasOutcomeChoice }: EntryDateCardProps): ReactElement {
  const { control } = form;
  const now = useNow();
  const outcome = useController({ control, name: 'outcome' });
  const { field, fieldState } = useController({
    control,
    name: 'at',
    rules: { deps: 'nextVisitAt' },
  });

  // The picker drops the seconds, which order the entries of one minute.
  function changeDate(date: Date): void {
    if (!isSameMinute(date, field.value)) {
      field.onChange(date.toISOString());
    }
  }

  return (
    <Card style={styles.card}>
      {hasOutcomeChoice && (
        <SegmentedControl
          label={t('journal.editor.outcome')}
          options={OUTCOMES.map((value) => ({ value, label: t(`journal.outcomes.${value}`) }))}
          value={outcome.field.value}
          onChange={outcome.field.onChange}
        />
      )}
      <DateTimeRow
        label={t('journal.editor.when')}
        icon="calendar-outline"
        mode="dateTime"
        value={new Date(field.value)}
        maximumDate={now}
        errorMessage={fieldState.error?.message}
        onChange={changeDate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 10 },
});
