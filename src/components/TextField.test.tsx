import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderWithProviders } from '@test/renderWithProviders';

import { TextField } from './TextField';

it('masks a password until the user reveals it', async () => {
  await renderWithProviders(<TextField label="Password" isPassword />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('announces its error to screen readers', async () => {
  await renderWithProviders(<TextField label="Name" errorMessage="Fill this in" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Fill this in');
});

it('replaces the hint with the error', async () => {
  await renderWithProviders(
    <TextField label="Name" hint="Or a description" errorMessage="Fill this in" />,
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Fill this in');
  expect(screen.queryByText('Or a description')).not.toBeOnTheScreen();
});
