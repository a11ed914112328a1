// Many visits with distinct locations, for tests of clustering.
import { buildVisit } from './factories';

const GRID_STEP_DEGREES = 0.0005;

/** A square grid of visits around `center`, which may lie on the antimeridian. */
export function buildVisitGrid(visitCount: number, center = { lat: 51.147, lng: 0.874 }) {
  const columnCount = Math.ceil(Math.sqrt(visitCount));
  const getOffset = (index: number) => (index - columnCount / 2) * GRID_STEP_DEGREES;
  return Array.from({ length: visitCount }, (_, index) => {
    const lat = center.lat + getOffset(Math.floor(index / columnCount));
    const lng = center.lng + getOffset(index % columnCount);
    return buildVisit({ name: `Visit ${index}`, lat, lng: lng > 180 ? lng - 360 : lng });
  });
}
