// Turns visits into pins. Visits at the same coordinates, such as flats, share one.
import { type Coordinates, getVisitCoordinates } from './coordinates';
import type { VisitSummary } from './visitSummary';

export interface MapPin {
  id: string;
  coordinates: Coordinates;
  summaries: [VisitSummary, ...VisitSummary[]];
}

export interface MapSelection {
  pin: MapPin;
  summary: VisitSummary;
  /** The visit's own, which can differ from a shared pin's by about a metre. */
  coordinates: Coordinates;
}

// A grid cell is about 1 m wide. No zoom level separates two pins inside one.
const GRID_CELLS_PER_DEGREE = 100_000;

function getPinId({ lat, lng }: Coordinates): string {
  return `pin:${Math.round(lat * GRID_CELLS_PER_DEGREE)},${Math.round(lng * GRID_CELLS_PER_DEGREE)}`;
}

/** Each pin keeps its visits in the order of `summaries`. */
export function buildPins(summaries: readonly VisitSummary[]): MapPin[] {
  const pinsById = new Map<string, MapPin>();
  for (const summary of summaries) {
    const coordinates = getVisitCoordinates(summary.visit);
    if (!coordinates) {
      continue;
    }
    const id = getPinId(coordinates);
    const pin = pinsById.get(id);
    if (pin) {
      pin.summaries.push(summary);
    } else {
      pinsById.set(id, { id, coordinates, summaries: [summary] });
    }
  }
  return [...pinsById.values()];
}

export function getVisitsWithoutLocation(summaries: readonly VisitSummary[]): VisitSummary[] {
  return summaries.filter(({ visit }) => getVisitCoordinates(visit) === null);
}

/** Returns null if no pin holds the visit. */
export function findSelection(pins: readonly MapPin[], visitId: string): MapSelection | null {
  for (const pin of pins) {
    const summary = pin.summaries.find(({ visit }) => visit.id === visitId);
    const coordinates = summary && getVisitCoordinates(summary.visit);
    if (coordinates) {
      return { pin, summary, coordinates };
    }
  }
  return null;
}

/** Compares numbers by value, so that "Flat 2" precedes "Flat 10". The name breaks ties. */
export function sortByAddress(summaries: readonly VisitSummary[]): VisitSummary[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  return [...summaries].sort(
    ({ visit: first }, { visit: second }) =>
      collator.compare(first.address, second.address) || collator.compare(first.name, second.name),
  );
}
