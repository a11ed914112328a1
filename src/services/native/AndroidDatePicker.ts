// The DatePicker on Android's system dialogs, which take their colours from the native theme.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../DatePicker';
import { applySelection, getInitialSelection, getSelectableRange } from '../datePickerValues';

export function AndroidDatePicker(props: DatePickerProps): null {
  const { mode, value, is24Hour, onConfirm, onDismiss } = props;

  const handleSelection = useEffectEvent((selection: Date) =>
    onConfirm(applySelection(mode, value, selection)),
  );
  const handleDismiss = useEffectEvent(onDismiss);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: getInitialSelection(props),
      ...getSelectableRange(props),
      is24Hour,
      onValueChange: (_event, selection) => handleSelection(selection),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    }),
  );

  // The library's component resets the user's selection whenever a callback prop changes.
  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
