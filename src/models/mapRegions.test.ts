import { buildSummary } from '@test/factories';

import type { Coordinates } from './coordinates';
import {
  fitRegionToVisits,
  getPickerRegion,
  getStreetRegion,
  isInRegion,
  panAboveOverlay,
  WORLD_REGION,
} from './mapRegions';

const ASHFORD = { lat: 51.147, lng: 0.874 };
const READING = { lat: 51.454, lng: -0.978 };

function fitRegion(points: Coordinates[]) {
  return fitRegionToVisits(points.map((point) => buildSummary(point)))!;
}

describe('fitRegionToVisits', () => {
  it('returns null if no visit has a location', () => {
    expect(fitRegionToVisits([buildSummary()])).toBeNull();
  });

  it('centres on the visits and adds a margin', () => {
    const region = fitRegion([
      { lat: 50, lng: -1 },
      { lat: 54, lng: 1 },
    ]);

    expect(region).toEqual({ lat: 52, lng: 0, latDelta: 5, lngDelta: 2.5 });
  });

  it('shows the street around a single visit', () => {
    expect(fitRegion([READING])).toEqual(getStreetRegion(READING));
  });

  it('spans the antimeridian when that is narrower', () => {
    const region = fitRegion([
      { lat: -17, lng: 179 },
      { lat: -17, lng: -177 },
    ]);

    expect(region).toMatchObject({ lng: -179, lngDelta: 5 });
  });
});

describe('isInRegion', () => {
  const region = { lat: 0, lng: 179, latDelta: 4, lngDelta: 4 };

  it('includes a point across the antimeridian', () => {
    expect(isInRegion({ lat: 1, lng: -179.5 }, region)).toBe(true);
  });

  it.each([
    { lat: 3, lng: 179 },
    { lat: 0, lng: -178 },
  ])('excludes %j', (point) => {
    expect(isInRegion(point, region)).toBe(false);
  });
});

describe('getPickerRegion', () => {
  it('opens on the pin', () => {
    expect(getPickerRegion(ASHFORD, [buildSummary(READING)])).toMatchObject(ASHFORD);
  });

  it('opens near the first visit with a location when there is no pin', () => {
    const summaries = [buildSummary(), buildSummary(READING), buildSummary(ASHFORD)];

    expect(getPickerRegion(null, summaries)).toMatchObject(READING);
  });

  it('opens on the world when no visit has a location', () => {
    expect(getPickerRegion(null, [buildSummary()])).toBe(WORLD_REGION);
  });
});

describe('panAboveOverlay', () => {
  const region = { lat: 50, lng: 0, latDelta: 8, lngDelta: 8 };

  it('pans a covered point to the top edge of the overlay', () => {
    expect(panAboveOverlay(region, { lat: 47, lng: 1 }, 0.25)).toEqual({ ...region, lat: 49 });
  });

  it('returns null for a point above the overlay', () => {
    expect(panAboveOverlay(region, { lat: 49, lng: 1 }, 0.25)).toBeNull();
  });
});
