import { fireEvent, screen } from '@testing-library/react-native';

import { confirmDatePicker, dismissDatePicker } from '@test/fakes/FakeDatePicker';
import { renderWithProviders } from '@test/renderWithProviders';

import { DateTimeRow } from './DateTimeRow';

const onChange = jest.fn();

async function renderRow(mode: 'date' | 'dateTime' = 'dateTime') {
  const value = new Date(2027, 0, 8, 10, 40);
  await renderWithProviders(
    <DateTimeRow label="When" mode={mode} value={value} onChange={onChange} />,
  );
}

it('keeps the time when the day changes', async () => {
  await renderRow();

  await fireEvent.press(screen.getByRole('button', { name: /When, date/ }));
  await confirmDatePicker(new Date(2027, 0, 15));

  expect(onChange).toHaveBeenCalledWith(new Date(2027, 0, 15, 10, 40));
});

it('keeps the day when the time changes', async () => {
  await renderRow();

  await fireEvent.press(screen.getByRole('button', { name: /When, time/ }));
  await confirmDatePicker(new Date(2030, 5, 1, 14, 30));

  expect(onChange).toHaveBeenCalledWith(new Date(2027, 0, 8, 14, 30));
});

it('changes nothing when the picker is dismissed', async () => {
  await renderRow();

  await fireEvent.press(screen.getByRole('button', { name: /When, date/ }));
  await dismissDatePicker();

  expect(onChange).not.toHaveBeenCalled();
});

it('has no time chip in date mode', async () => {
  await renderRow('date');

  expect(screen.queryByRole('button', { name: /When, time/ })).not.toBeOnTheScreen();
});
