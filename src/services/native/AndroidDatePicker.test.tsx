// Tests the Android DatePicker against a mock of the library's dialog API.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { buildDatePickerProps } from '@test/fakes/buildViewProps';

import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function getDialogOptions() {
  return (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];
}

it('opens the dialog on mount', async () => {
  const props = buildDatePickerProps({ mode: 'time', is24Hour: true });

  await render(<AndroidDatePicker {...props} />);

  expect(getDialogOptions()).toMatchObject({ mode: 'time', is24Hour: true, value: props.value });
});

it('does not reopen the dialog on a re-render', async () => {
  await render(<AndroidDatePicker {...buildDatePickerProps()} />);

  await screen.rerender(<AndroidDatePicker {...buildDatePickerProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('passes the selection to the latest onConfirm', async () => {
  const latestProps = buildDatePickerProps({ value: new Date(2027, 0, 8, 10, 30) });
  await render(<AndroidDatePicker {...buildDatePickerProps()} />);
  await screen.rerender(<AndroidDatePicker {...latestProps} />);

  getDialogOptions().onValueChange({}, new Date(2027, 0, 15));

  expect(latestProps.onConfirm).toHaveBeenCalledWith(new Date(2027, 0, 15, 10, 30));
});

it.each(['onDismiss', 'onError'])("treats the dialog's %s as a dismissal", async (callbackName) => {
  const props = buildDatePickerProps();
  await render(<AndroidDatePicker {...props} />);

  getDialogOptions()[callbackName]();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount', async () => {
  await render(<AndroidDatePicker {...buildDatePickerProps({ mode: 'time' })} />);

  await screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
