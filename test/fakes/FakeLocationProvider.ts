// A LocationProvider that returns `result` and counts its reads.
import type { Coordinates } from '@/models/coordinates';
import type { LocationProvider, LocationResult } from '@/services/LocationProvider';

export const FAKE_DEVICE_COORDINATES: Coordinates = { lat: 51.15, lng: 0.87 };

export class FakeLocationProvider implements LocationProvider {
  result: LocationResult | Promise<LocationResult> = {
    status: 'found',
    coordinates: FAKE_DEVICE_COORDINATES,
  };
  readCount = 0;

  async getCurrentLocation() {
    this.readCount += 1;
    return this.result;
  }
}
