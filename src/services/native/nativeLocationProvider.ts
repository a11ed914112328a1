// The LocationProvider on expo-location.
import * as Location from 'expo-location';

import type { LocationProvider, LocationResult } from '../LocationProvider';

const FIX_TIMEOUT_MS = 15_000;

export const nativeLocationProvider: LocationProvider = { getCurrentLocation };

async function getCurrentLocation(): Promise<LocationResult> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) {
      // iOS also reports a denial while location services are off for the whole device.
      return { status: (await Location.hasServicesEnabledAsync()) ? 'denied' : 'no_fix' };
    }
    const { coords } = await readPosition();
    return { status: 'found', coordinates: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { status: 'no_fix' };
  }
}

// getCurrentPositionAsync has no timeout option.
function readPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${FIX_TIMEOUT_MS} ms.`)),
      FIX_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
