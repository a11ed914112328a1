import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';

import { renderWithProviders } from '@test/renderWithProviders';

import { BottomSheet } from './BottomSheet';

const onClose = jest.fn();

async function renderSheet({ isDirty = false } = {}) {
  await renderWithProviders(
    <BottomSheet title="Directions" isDirty={isDirty} onClose={onClose}>
      <Text>Google Maps</Text>
    </BottomSheet>,
  );
}

it('shows its title and content', async () => {
  await renderSheet();

  expect(screen.getByRole('heading', { name: 'Directions' })).toBeOnTheScreen();
  expect(screen.getByText('Google Maps')).toBeOnTheScreen();
});

it('closes from its close button', async () => {
  await renderSheet();

  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it.each([
  ['Discard', 1],
  ['Keep editing', 0],
])('follows the choice "%s" when it has unsaved changes', async (name, closeCount) => {
  await renderSheet({ isDirty: true });

  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await fireEvent.press(screen.getByRole('button', { name }));

  expect(onClose).toHaveBeenCalledTimes(closeCount);
});

if (Platform.OS === 'android') {
  it('closes on Android back instead of the screen behind it', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderSheet();
    const handleBack = addEventListener.mock.lastCall?.[1] as () => boolean;

    const isHandled = await act(handleBack);

    expect(isHandled).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
}
