import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { useSnackbar } from '@/hooks/useSnackbar';
import { renderWithProviders } from '@test/renderWithProviders';

import { Button } from './Button';

const undoDeletion = jest.fn();

function DeleteButton() {
  const showSnackbar = useSnackbar();
  const action = { label: 'Undo', onPress: undoDeletion };
  return <Button label="Delete" onPress={() => showSnackbar('Visit deleted', action)} />;
}

// Paper starts the timeout at the end of the entry animation.
NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation(
  (_id: number, _tag: number, _config: object, onEnd: (result: object) => void) =>
    setTimeout(() => onEnd({ finished: true })),
);

beforeEach(async () => {
  await renderWithProviders(<DeleteButton />);
  await fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
});

it('runs its action and closes', async () => {
  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(undoDeletion).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Visit deleted')).not.toBeOnTheScreen();
});

it('reports an action that fails', async () => {
  undoDeletion.mockRejectedValueOnce({ code: 'not_found' });

  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
});

it('closes after its timeout', async () => {
  await act(() => jest.advanceTimersByTime(9000));

  expect(screen.queryByText('Visit deleted')).not.toBeOnTheScreen();
});

it('restarts the timeout for a new message', async () => {
  await act(() => jest.advanceTimersByTime(7000));
  await fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await act(() => jest.advanceTimersByTime(7000));

  expect(screen.getByText('Visit deleted')).toBeOnTheScreen();
});
