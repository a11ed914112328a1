// The platform's date or time picker, in the app's theme and the device's clock format.
import { useCalendars } from 'expo-localization';
import type { ReactElement } from 'react';

import { useIsScreenBlurred } from '@/hooks/useIsScreenBlurred';
import type { DatePickerProps } from '@/services/DatePicker';
import { useServices } from '@/services/ServicesContext';
import { useAppTheme } from '@/ui/theme';

export function ThemedDatePicker(
  props: Omit<DatePickerProps, 'colorScheme' | 'is24Hour'>,
): ReactElement | null {
  const { DatePicker } = useServices();
  const { dark } = useAppTheme();
  const [{ uses24hourClock }] = useCalendars();
  const isScreenBlurred = useIsScreenBlurred();
  // The picker is drawn above the navigator, so it would cover a visit that a notification opens.
  if (isScreenBlurred) {
    return null;
  }

  return (
    <DatePicker
      {...props}
      colorScheme={dark ? 'dark' : 'light'}
      is24Hour={uses24hourClock ?? false}
    />
  );
}
