// A LocationProvider that follows the `location` setting: "denied", "no_fix" or "LAT,LNG".
import type { LocationProvider } from '@/services/LocationProvider';

import { getSetting } from './previewSettings';

const DEFAULT_LOCATION = '51.148,0.873';

export const previewLocationProvider: LocationProvider = {
  async getCurrentLocation() {
    const setting = getSetting('location') ?? DEFAULT_LOCATION;
    if (setting === 'denied' || setting === 'no_fix') {
      return { status: setting };
    }
    const [lat, lng] = setting.split(',');
    return { status: 'found', coordinates: { lat: Number(lat), lng: Number(lng) } };
  },
};
