// Where the map's camera points. Every function accepts a region that spans the antimeridian.
import { type Coordinates, getVisitCoordinates, type MapRegion } from './coordinates';
import type { VisitSummary } from './visitSummary';

export const WORLD_REGION: MapRegion = { lat: 25, lng: 0, latDelta: 100, lngDelta: 120 };

// Spans in degrees: about 330 m, 1.1 km and 2,200 km.
const STREET_SPAN = 0.003;
const NEIGHBOURHOOD_SPAN = 0.01;
const CONTINENT_SPAN = 20;

// Leaves a margin, so that the outermost pins are drawn whole.
const FIT_SCALE = 1.25;

/** Returns the equivalent of `lng` in the range -180 to 180. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

export function getStreetRegion({ lat, lng }: Coordinates): MapRegion {
  return { lat, lng, latDelta: STREET_SPAN, lngDelta: STREET_SPAN };
}

export function getNeighbourhoodRegion({ lat, lng }: Coordinates): MapRegion {
  return { lat, lng, latDelta: NEIGHBOURHOOD_SPAN, lngDelta: NEIGHBOURHOOD_SPAN };
}

export function scaleRegion(region: MapRegion, scale: number): MapRegion {
  return { ...region, latDelta: region.latDelta * scale, lngDelta: region.lngDelta * scale };
}

export function isInRegion({ lat, lng }: Coordinates, region: MapRegion): boolean {
  return (
    Math.abs(lat - region.lat) <= region.latDelta / 2 &&
    Math.abs(wrapLongitude(lng - region.lng)) <= region.lngDelta / 2
  );
}

export function isWorldScale(region: MapRegion): boolean {
  return region.lngDelta > CONTINENT_SPAN;
}

function getExtent(values: number[]): { center: number; span: number } {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return { center: (minimum + maximum) / 2, span: maximum - minimum };
}

/** The region that shows every visit with a location, or null if none has one. */
export function fitRegionToVisits(summaries: readonly VisitSummary[]): MapRegion | null {
  const points = summaries.flatMap(({ visit }) => getVisitCoordinates(visit) ?? []);
  if (points.length === 0) {
    return null;
  }
  const latExtent = getExtent(points.map(({ lat }) => lat));
  const directExtent = getExtent(points.map(({ lng }) => lng));
  const antimeridianExtent = getExtent(points.map(({ lng }) => (lng < 0 ? lng + 360 : lng)));
  const lngExtent = antimeridianExtent.span < directExtent.span ? antimeridianExtent : directExtent;
  return {
    lat: latExtent.center,
    lng: wrapLongitude(lngExtent.center),
    latDelta: Math.max(latExtent.span * FIT_SCALE, STREET_SPAN),
    lngDelta: Math.max(lngExtent.span * FIT_SCALE, STREET_SPAN),
  };
}

/** The location picker opens on `coordinates`, or else near the first of `summaries` with a pin. */
export function getPickerRegion(
  coordinates: Coordinates | null,
  summaries: readonly VisitSummary[],
): MapRegion {
  if (coordinates) {
    return getStreetRegion(coordinates);
  }
  for (const { visit } of summaries) {
    const visitCoordinates = getVisitCoordinates(visit);
    if (visitCoordinates) {
      return getNeighbourhoodRegion(visitCoordinates);
    }
  }
  return WORLD_REGION;
}

/**
 * Pans `region` south until `coordinates` clears an overlay that covers its lowest
 * `coveredFraction`. Returns null if it is clear already.
 */
export function panAboveOverlay(
  region: MapRegion,
  coordinates: Coordinates,
  coveredFraction: number,
): MapRegion | null {
  const overlayTopLat = region.lat + region.latDelta * (coveredFraction - 0.5);
  const overlap = overlayTopLat - coordinates.lat;
  return overlap > 0 ? { ...region, lat: region.lat - overlap } : null;
}
