// A DatePicker without a native view, and the functions that operate the mounted one.
import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { DatePickerProps } from '@/services/DatePicker';
import { applySelection, getSelectableRange } from '@/services/datePickerValues';

const TEST_ID = 'date-picker';

export function FakeDatePicker(props: DatePickerProps) {
  return <View testID={TEST_ID} {...props} />;
}

// An open sheet hides its siblings from accessibility queries, whereas a real picker is above it.
function getDatePicker() {
  return screen.getByTestId(TEST_ID, { includeHiddenElements: true });
}

export function getDatePickerProps() {
  return getDatePicker().props as DatePickerProps;
}

/** Selects the day or the time of `selection`, depending on the picker's mode. */
export async function confirmDatePicker(selection: Date) {
  const props = getDatePickerProps();
  const { minimumDate = selection, maximumDate = selection } = getSelectableRange(props);
  if (selection < minimumDate || selection > maximumDate) {
    throw new RangeError(`selection ${selection.toISOString()} is outside the picker's range.`);
  }
  await fireEvent(getDatePicker(), 'confirm', applySelection(props.mode, props.value, selection));
}

export async function dismissDatePicker() {
  await fireEvent(getDatePicker(), 'dismiss');
}
