// Tests the LocationProvider against a mock of expo-location.
import * as Location from 'expo-location';

import { nativeLocationProvider } from './nativeLocationProvider';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const library = Location as unknown as Record<keyof typeof Location, jest.Mock>;
const { getCurrentLocation } = nativeLocationProvider;

beforeEach(() => {
  library.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  library.hasServicesEnabledAsync.mockResolvedValue(true);
  library.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 51.5, longitude: 0 } });
});

it('returns the position', async () => {
  expect(await getCurrentLocation()).toEqual({
    status: 'found',
    coordinates: { lat: 51.5, lng: 0 },
  });
});

it('reads no position without permission', async () => {
  library.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await getCurrentLocation()).toEqual({ status: 'denied' });
  expect(library.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('reports no fix for a denial while location services are off', async () => {
  library.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  library.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await getCurrentLocation()).toEqual({ status: 'no_fix' });
});

it('reports no fix when the read fails', async () => {
  library.getCurrentPositionAsync.mockRejectedValue(new Error('Unsatisfied device settings'));

  expect(await getCurrentLocation()).toEqual({ status: 'no_fix' });
});

it('times out after 15 seconds', async () => {
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const onResult = jest.fn();
  void getCurrentLocation().then(onResult);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onResult).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith({ status: 'no_fix' });
});

it('does not count the permission prompt towards the timeout', async () => {
  library.requestForegroundPermissionsAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 60_000, { granted: true })),
  );
  const result = getCurrentLocation();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await result).toMatchObject({ status: 'found' });
});
