import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@test/renderWithProviders';

import { Avatar } from './Avatar';

it.each([
  ['e\u0301lodie', 'É'],
  ['“Bob” Smith', 'B'],
  ['王秀英', '王'],
  ['🌻', '🌻'],
])('abbreviates %s to %s', async (name, expectedInitial) => {
  await renderWithProviders(<Avatar name={name} />);

  expect(screen.getByText(expectedInitial, { includeHiddenElements: true })).toBeOnTheScreen();
});
