// The optional next-visit date: quick choices, any other date, its time and the reminder offer.
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { DateTimeRow } from '@/components/DateTimeRow';
import { RemindMeRow } from '@/components/reminders/RemindMeRow';
import { ThemedDatePicker } from '@/components/ThemedDatePicker';
import type { JournalEntryForm } from '@/hooks/useJournalEntryEditor';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { getQuickDate } from '@/models/nextVisit';

import { QuickDateChips } from './QuickDateChips';

export function NextVisitField({ form }: { form: JournalEntryForm }): ReactElement {
  const { control } = form;
  const now = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'nextVisitAt' });
  const reminderField = useController({ control, name: 'shouldRemind' }).field;
  const entryDate = new Date(useWatch({ control, name: 'at' }));
  const nextVisitDate = field.value ? new Date(field.value) : null;

  function changeDate(date: Date | null): void {
    // The rows that appear beneath the chips would be behind the keyboard.
    Keyboard.dismiss();
    setIsPickerOpen(false);
    field.onChange(date?.toISOString() ?? null);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <View>
      <AppText variant="label" color="textSecondary">
        {t('journal.editor.nextVisit')}
      </AppText>
      <ChipGroup>
        <QuickDateChips value={nextVisitDate} defaultTime={entryDate} onChange={changeDate} />
        {nextVisitDate ? (
          <Chip
            label={t('common.clear')}
            aria-label={t('journal.editor.clearDateLabel')}
            onPress={() => changeDate(null)}
          />
        ) : (
          <Chip
            label={t('journal.editor.otherDate')}
            icon="calendar-outline"
            onPress={openPicker}
          />
        )}
      </ChipGroup>
      {nextVisitDate && (
        <>
          <DateTimeRow
            label={t('journal.editor.nextVisitOn')}
            mode="dateTime"
            value={nextVisitDate}
            minimumDate={entryDate}
            errorMessage={fieldState.error?.message}
            onChange={changeDate}
          />
          <RemindMeRow
            nextVisitAt={nextVisitDate}
            value={reminderField.value}
            onChange={reminderField.onChange}
          />
        </>
      )}
      {isPickerOpen && (
        <ThemedDatePicker
          mode="date"
          value={getQuickDate(1, entryDate, now)}
          minimumDate={entryDate}
          onConfirm={changeDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
