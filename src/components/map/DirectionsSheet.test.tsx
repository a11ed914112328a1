import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { renderWithProviders } from '@test/renderWithProviders';
import { pressButton } from '@test/userActions';

import { DirectionsSheet } from './DirectionsSheet';

const onClose = jest.fn();

beforeEach(async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.OS === 'ios' ? '18.3' : 36);
  await renderWithProviders(
    <DirectionsSheet name="Marta Okafor" coordinates={{ lat: 51.5, lng: 0 }} onClose={onClose} />,
  );
});

it('opens Google Maps with directions to the coordinates', async () => {
  await pressButton('Google Maps');

  expect(openURL).toHaveBeenCalledWith(
    'https://www.google.com/maps/dir/?api=1&destination=51.500000%2C0.000000&dir_action=navigate',
  );
});

it('closes once the maps app has opened', async () => {
  await pressButton('Google Maps');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('stays open with an error when no app can open the link', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No activity handles the intent.'));

  await pressButton('Google Maps');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Google Maps could not be opened on this phone.',
  );
  expect(onClose).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  it('opens Apple Maps with the link for the iOS version', async () => {
    await pressButton('Apple Maps');

    expect(openURL).toHaveBeenCalledWith('https://maps.apple.com/?daddr=51.500000,0.000000');
  });
} else {
  it('does not offer Apple Maps', () => {
    expect(screen.queryByRole('button', { name: 'Apple Maps' })).not.toBeOnTheScreen();
  });
}
