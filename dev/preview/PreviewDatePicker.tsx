// A DatePicker on the browser's date and time inputs, whose format follows the browser's locale.
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { type CSSProperties, type ReactElement, useRef } from 'react';

import type { DatePickerProps } from '@/services/DatePicker';
import { DatePickerDialog } from '@/services/DatePickerDialog';
import {
  applySelection,
  getInitialSelection,
  getSelectableRange,
} from '@/services/datePickerValues';
import { type ColorScheme, palettes } from '@/ui/palettes';
import { radii, spacing } from '@/ui/tokens';
import { inputTypography } from '@/ui/typography';

const INPUTS = {
  date: { label: 'Choose a date', pattern: 'yyyy-MM-dd' },
  time: { label: 'Choose a time', pattern: 'HH:mm' },
};

export function PreviewDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, colorScheme, onConfirm, onDismiss } = props;
  const { label, pattern } = INPUTS[mode];
  const { minimumDate, maximumDate } = getSelectableRange(props);
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmSelection(): void {
    if (inputRef.current?.reportValidity()) {
      onConfirm(applySelection(mode, value, parse(inputRef.current.value, pattern, value)));
    }
  }

  return (
    <DatePickerDialog onDone={confirmSelection} onDismiss={onDismiss}>
      <input
        ref={inputRef}
        type={mode}
        aria-label={label}
        required
        defaultValue={format(getInitialSelection(props), pattern)}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        style={getInputStyle(colorScheme)}
      />
    </DatePickerDialog>
  );
}

function getInputStyle(colorScheme: ColorScheme): CSSProperties {
  const { outline, surface, text } = palettes[colorScheme];
  return {
    colorScheme,
    alignSelf: 'stretch',
    margin: `${spacing.xs}px ${spacing.xl}px`,
    padding: spacing.md,
    border: `1px solid ${outline}`,
    borderRadius: radii.input,
    background: surface,
    color: text,
    ...inputTypography,
  };
}
