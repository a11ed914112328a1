// A labelled row with a date chip and optionally a time chip. Each opens the platform's picker.
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { formatDay, formatTime } from '@/i18n/dates';
import type { DatePickerProps } from '@/services/DatePicker';
import { useAppTheme } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { AppText } from './AppText';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import { FormError } from './FormError';
import { Icon, type IconName } from './Icon';
import { ThemedDatePicker } from './ThemedDatePicker';

interface DateTimeRowProps extends Pick<DatePickerProps, 'minimumDate' | 'maximumDate'> {
  label: string;
  icon?: IconName;
  mode: 'date' | 'dateTime';
  value: Date;
  /** A new day keeps the time of `value`, and a new time keeps its day. */
  onChange: (value: Date) => void;
  errorMessage?: string | null;
}

export function DateTimeRow({
  label,
  icon,
  mode,
  value,
  onChange,
  errorMessage,
  ...dateRange
}: DateTimeRowProps): ReactElement {
  const { colors } = useAppTheme();
  const [pickerMode, setPickerMode] = useState<DatePickerProps['mode'] | null>(null);
  const dayText = formatDay(value, useNow());
  const timeText = formatTime(value);

  function openPicker(nextMode: DatePickerProps['mode']): void {
    Keyboard.dismiss();
    setPickerMode(nextMode);
  }

  function confirmValue(nextValue: Date): void {
    setPickerMode(null);
    onChange(nextValue);
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.labelGroup}>
          {icon && <Icon name={icon} color={colors.primary} />}
          <AppText style={styles.label}>{label}</AppText>
        </View>
        <ChipGroup>
          <Chip
            label={dayText}
            aria-label={t('common.dates.dateButton', { label, value: dayText })}
            onPress={() => openPicker('date')}
          />
          {mode === 'dateTime' && (
            <Chip
              label={timeText}
              aria-label={t('common.dates.timeButton', { label, value: timeText })}
              onPress={() => openPicker('time')}
            />
          )}
        </ChipGroup>
      </View>
      <FormError message={errorMessage} />
      {pickerMode && (
        <ThemedDatePicker
          {...dateRange}
          mode={pickerMode}
          value={value}
          onConfirm={confirmValue}
          onDismiss={() => setPickerMode(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  labelGroup: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
