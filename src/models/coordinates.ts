// Geographic positions and map regions, in WGS 84 degrees.
import type { Visit } from './records';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A rectangle centred on `lat` and `lng`. The deltas are its full height and width. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

const EARTH_RADIUS_METRES = 6_371_000;

/** Returns null for a visit without a location. A latitude or longitude of 0 is a location. */
export function getVisitCoordinates({ lat, lng }: Pick<Visit, 'lat' | 'lng'>): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** "51.146500,0.875000". Six decimal places resolve about 10 cm, and never use an exponent. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lngTerm;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
