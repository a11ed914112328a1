// The links that start turn-by-turn directions in a maps app. They carry only coordinates.
import { type Coordinates, formatCoordinates } from './coordinates';

export interface DirectionsLink {
  provider: 'apple' | 'google';
  url: string;
}

/** Apple Maps has the `/directions` path from iOS 18.4. */
function hasAppleDirectionsPath(iosVersion: string): boolean {
  const [major = 0, minor = 0] = iosVersion.split('.').map(Number);
  return major > 18 || (major === 18 && minor >= 4);
}

/** @param iosVersion Such as "18.4.1", or null on other platforms. */
export function getDirectionsLinks(
  coordinates: Coordinates,
  iosVersion: string | null,
): DirectionsLink[] {
  const destination = formatCoordinates(coordinates);
  const googleLink: DirectionsLink = {
    provider: 'google',
    url: `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(destination)}&dir_action=navigate`,
  };
  if (iosVersion === null) {
    return [googleLink];
  }
  const appleUrl = hasAppleDirectionsPath(iosVersion)
    ? `https://maps.apple.com/directions?destination=${destination}`
    : `https://maps.apple.com/?daddr=${destination}`;
  return [{ provider: 'apple', url: appleUrl }, googleLink];
}
