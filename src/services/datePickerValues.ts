// The range and result rules that every DatePicker implementation shares.
import { endOfDay } from 'date-fns/endOfDay';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

import type { DatePickerProps } from './DatePicker';

type DateRange = Pick<DatePickerProps, 'minimumDate' | 'maximumDate'>;

/** Widens the limits to whole days, because iOS compares instants and Android compares days. */
export function getSelectableRange({ mode, minimumDate, maximumDate }: DatePickerProps): DateRange {
  if (mode === 'time') {
    return {};
  }
  return {
    minimumDate: minimumDate && startOfDay(minimumDate),
    maximumDate: maximumDate && endOfDay(maximumDate),
  };
}

/** Returns `value`, or the nearest selectable day if `value` is out of range. */
export function getInitialSelection(props: DatePickerProps): Date {
  const { minimumDate, maximumDate } = getSelectableRange(props);
  const selection = minimumDate ? max([props.value, minimumDate]) : props.value;
  return maximumDate ? min([selection, maximumDate]) : selection;
}

/** Returns `value` with the local day or the local time of `selection`, depending on `mode`. */
export function applySelection(mode: DatePickerProps['mode'], value: Date, selection: Date): Date {
  const [day, time] = mode === 'date' ? [selection, value] : [value, selection];
  return set(day, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}
