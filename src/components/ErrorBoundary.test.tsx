import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithProviders } from '@test/renderWithProviders';

it('mounts a crashed screen again on request', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn().mockImplementation(() => {
    throw new Error('Render failed.');
  });
  await renderWithProviders(<Content />);
  Content.mockImplementation(() => <Text>Visits</Text>);

  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Visits')).toBeOnTheScreen();
});
