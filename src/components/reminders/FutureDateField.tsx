// Chooses a future time: quick choices for the day, then the date and time themselves.
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { DateTimeRow } from '@/components/DateTimeRow';
import { QuickDateChips } from '@/components/journal/QuickDateChips';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { getLaterToday } from '@/models/rescheduling';
import { spacing } from '@/ui/tokens';

interface FutureDateFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Date>;
  label: string;
}

export function FutureDateField<Values extends FieldValues>({
  control,
  name,
  label,
}: FutureDateFieldProps<Values>): ReactElement {
  const now = useNow();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <View style={styles.field}>
      <ChipGroup role="radiogroup" aria-label={label}>
        <Chip
          role="radio"
          label={t('common.dates.today')}
          isSelected={isSameDay(value, now)}
          onPress={() => onChange(getLaterToday(value, new Date()))}
        />
        <QuickDateChips value={value} defaultTime={value} onChange={onChange} />
      </ChipGroup>
      <DateTimeRow
        label={label}
        mode="dateTime"
        value={value}
        minimumDate={now}
        errorMessage={error?.message}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
