// A Geocoder that returns `result` for every address.
import type { GeocodeMatch, Geocoder, GeocodeResult } from '@/services/Geocoder';

export const FAKE_GEOCODE_MATCH: GeocodeMatch = {
  lat: 51.1465,
  lng: 0.875,
  displayName: '2 Market Street, Ashford',
};

export class FakeGeocoder implements Geocoder {
  result: GeocodeResult | Promise<GeocodeResult> = {
    status: 'found',
    results: [FAKE_GEOCODE_MATCH],
  };
  readonly requestedAddresses: string[] = [];

  async findAddress(address: string) {
    this.requestedAddresses.push(address);
    return this.result;
  }
}
