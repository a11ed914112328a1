// Tests the iOS DatePicker's dialog around a mock of the native picker.
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { buildDatePickerProps } from '@test/fakes/buildViewProps';

import type { DatePickerProps } from '../DatePicker';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

async function renderPicker(overrides?: Partial<DatePickerProps>) {
  const props = buildDatePickerProps(overrides);
  await render(<IosDatePicker {...props} />, { wrapper: PaperProvider });
  return props;
}

function getNativeProps() {
  return (DateTimePicker as jest.Mock).mock.lastCall[0];
}

it.each([
  ['date', 'inline'],
  ['time', 'spinner'],
] as const)('shows mode %s with the %s display', async (mode, display) => {
  await renderPicker({ mode });

  expect(getNativeProps()).toMatchObject({ mode, display });
});

it("follows the app's colour scheme", async () => {
  await renderPicker({ colorScheme: 'dark' });

  expect(getNativeProps().themeVariant).toBe('dark');
});

it('confirms the selection on Done', async () => {
  const { onConfirm } = await renderPicker({ value: new Date(2027, 0, 8, 10, 30) });
  await act(() => getNativeProps().onValueChange({}, new Date(2027, 0, 15)));

  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(jest.mocked(onConfirm).mock.calls).toEqual([[new Date(2027, 0, 15, 10, 30)]]);
});

it('discards the selection on Cancel', async () => {
  const { onConfirm, onDismiss } = await renderPicker();
  await act(() => getNativeProps().onValueChange({}, new Date(2027, 0, 15)));

  await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

it('closes the keyboard, which would cover the dialog', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderPicker();

  expect(dismissKeyboard).toHaveBeenCalled();
});
