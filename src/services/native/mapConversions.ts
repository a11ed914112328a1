// Converts between the app's coordinate types and those of react-native-maps.
import type { LatLng, Region } from 'react-native-maps';

import type { Coordinates, MapRegion } from '@/models/coordinates';

// MapKit throws on a span larger than the globe, and Google Maps wraps 360 degrees to 0.
const MAX_LAT_DELTA = 170;
const MAX_LNG_DELTA = 359;

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function toNativeRegion(region: MapRegion): Region {
  return {
    ...toLatLng(region),
    latitudeDelta: Math.min(region.latDelta, MAX_LAT_DELTA),
    longitudeDelta: Math.min(region.lngDelta, MAX_LNG_DELTA),
  };
}

export function toMapRegion({ latitudeDelta, longitudeDelta, ...center }: Region): MapRegion {
  return {
    ...toCoordinates(center),
    latDelta: latitudeDelta,
    // East minus west is negative for a region that spans the antimeridian.
    lngDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}
