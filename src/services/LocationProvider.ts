// A single foreground read of the device's position.
import type { Coordinates } from '@/models/coordinates';

export type LocationResult =
  { status: 'found'; coordinates: Coordinates } | { status: 'denied' } | { status: 'no_fix' };

export interface LocationProvider {
  /**
   * Requests the permission, then reads the position. Never rejects: a timeout, or location
   * services being off, gives `no_fix`.
   */
  getCurrentLocation(): Promise<LocationResult>;
}
