// The DatePicker on iOS: a calendar or a time wheel in a dialog. The wheel follows the device's
// 12- or 24-hour setting by itself.
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';

import { palettes } from '@/ui/palettes';

import type { DatePickerProps } from '../DatePicker';
import { DatePickerDialog } from '../DatePickerDialog';
import { applySelection, getInitialSelection, getSelectableRange } from '../datePickerValues';

export function IosDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, colorScheme, onConfirm, onDismiss } = props;
  const [selection, setSelection] = useState(() => getInitialSelection(props));

  return (
    <DatePickerDialog
      onDone={() => onConfirm(applySelection(mode, value, selection))}
      onDismiss={onDismiss}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        {...getSelectableRange(props)}
        themeVariant={colorScheme}
        accentColor={palettes[colorScheme].primary}
        onValueChange={(_event, date) => setSelection(date)}
      />
    </DatePickerDialog>
  );
}
