// Converts an address to coordinates.
import type { Coordinates } from '@/models/coordinates';

export interface GeocodeMatch extends Coordinates {
  displayName: string;
}

export interface GeocodeResult {
  status: 'found' | 'not_found' | 'unavailable' | 'offline';
  /** Best match first. Empty unless `status` is `found`. */
  results: GeocodeMatch[];
}

export interface Geocoder {
  /** Never rejects: every failure is a `status`. */
  findAddress(address: string): Promise<GeocodeResult>;
}
