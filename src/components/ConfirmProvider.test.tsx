import { fireEvent, screen } from '@testing-library/react-native';

import { useConfirm } from '@/hooks/useConfirm';
import { renderWithProviders } from '@test/renderWithProviders';

import { Button } from './Button';

const onResult = jest.fn();

function ConfirmButton() {
  const confirm = useConfirm();
  const options = { title: 'Delete Marta?', confirmLabel: 'Delete' };
  return <Button label="Ask" onPress={() => confirm(options).then(onResult)} />;
}

beforeEach(async () => {
  await renderWithProviders(<ConfirmButton />);
  await fireEvent.press(screen.getByRole('button', { name: 'Ask' }));
});

it.each([
  ['Delete', true],
  ['Cancel', false],
])('closes on %s and resolves to %s', async (name, expected) => {
  await fireEvent.press(screen.getByRole('button', { name }));

  expect(onResult).toHaveBeenCalledWith(expected);
  expect(screen.queryByText('Delete Marta?')).not.toBeOnTheScreen();
});

it('hides the screen from screen readers only while it is open', async () => {
  expect(screen.queryByRole('button', { name: 'Ask' })).not.toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByRole('button', { name: 'Ask' })).toBeOnTheScreen();
});

it('confirms once when a double tap asks twice', async () => {
  await fireEvent.press(screen.getByRole('button', { name: 'Ask', includeHiddenElements: true }));
  await fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onResult.mock.calls).toEqual([[false], [true]]);
});
