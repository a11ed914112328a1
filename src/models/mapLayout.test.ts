import { buildVisitGrid } from '@test/buildVisitGrid';
import { buildSummaries, buildVisit } from '@test/factories';

import { getMapLayout, type MapLayout } from './mapLayout';
import { buildPins } from './mapPins';
import { fitRegionToVisits, isInRegion, scaleRegion } from './mapRegions';
import type { Visit } from './records';

function buildMap(visits: Visit[]) {
  const summaries = buildSummaries({ visits });
  return { pins: buildPins(summaries), region: fitRegionToVisits(summaries)! };
}

function countMarkers({ pins, clusters }: MapLayout) {
  return pins.length + clusters.length;
}

function countVisits({ pins, clusters }: MapLayout) {
  const pinnedCount = pins.flatMap((pin) => pin.summaries).length;
  return clusters.reduce((total, cluster) => total + cluster.visitCount, pinnedCount);
}

it('gives each of 300 visits its own pin', () => {
  const { pins, region } = buildMap(buildVisitGrid(300));

  expect(getMapLayout(pins, region)).toEqual({ pins, clusters: [], pinCountInView: 300 });
});

it('keeps up to 300 pins mounted while they are out of view', () => {
  const { pins, region } = buildMap(buildVisitGrid(300));

  expect(getMapLayout(pins, { ...region, lat: 0 })).toEqual({
    pins,
    clusters: [],
    pinCountInView: 0,
  });
});

it('clusters 301 visits in view', () => {
  const { pins, region } = buildMap(buildVisitGrid(301));

  expect(getMapLayout(pins, region).clusters).not.toEqual([]);
});

it('counts other markers towards the limit', () => {
  const { pins, region } = buildMap(buildVisitGrid(300));

  expect(countMarkers(getMapLayout(pins, region, { otherMarkerCount: 1 }))).toBeLessThan(300);
});

it('shows 500 visits at identical coordinates as one pin', () => {
  const { pins, region } = buildMap(
    Array.from({ length: 500 }, () => buildVisit({ lat: 51, lng: 1 })),
  );

  expect(getMapLayout(pins, region).pins[0]?.summaries).toHaveLength(500);
});

it('counts every visit of a shared pin in its cluster', () => {
  const { pins, region } = buildMap([...buildVisitGrid(400), ...buildVisitGrid(400)]);

  expect(countVisits(getMapLayout(pins, region))).toBe(800);
});

it('clusters the visits on both sides of the antimeridian', () => {
  const { pins, region } = buildMap(buildVisitGrid(1000, { lat: -16.8, lng: 180 }));

  expect(countVisits(getMapLayout(pins, region))).toBe(1000);
});

describe('with 3,000 visits', () => {
  const { pins, region } = buildMap(buildVisitGrid(3000));

  it.each([0.01, 0.1, 0.2, 0.3, 0.5, 1, 100, 10_000])(
    'mounts at most 300 markers at scale %d',
    (scale) => {
      expect(countMarkers(getMapLayout(pins, scaleRegion(region, scale)))).toBeLessThanOrEqual(300);
    },
  );

  it('mounts at most 300 markers in a tall, narrow region', () => {
    expect(countMarkers(getMapLayout(pins, { ...region, lngDelta: 0.004 }))).toBeLessThanOrEqual(
      300,
    );
  });

  it('represents every visit in view', () => {
    expect(countVisits(getMapLayout(pins, region))).toBe(3000);
  });

  it('shows single pins once at most 300 are in view', () => {
    const closeRegion = scaleRegion(region, 0.24);
    const pinsInView = pins.filter((pin) => isInRegion(pin.coordinates, closeRegion));

    expect(pinsInView.length).toBeGreaterThan(250);
    expect(getMapLayout(pins, closeRegion).pins).toEqual(pinsInView);
  });

  it('keeps the selected pin visible among clusters', () => {
    const selectedPin = pins[0];

    expect(getMapLayout(pins, scaleRegion(region, 100), { selectedPin }).pins).toEqual([
      selectedPin,
    ]);
  });

  it('splits a cluster in its expansion region', () => {
    const { clusters } = getMapLayout(pins, scaleRegion(region, 1000));

    const expandedLayout = getMapLayout(pins, clusters[0]!.getExpansionRegion());

    expect(clusters).toHaveLength(1);
    expect(countMarkers(expandedLayout)).toBeGreaterThan(1);
  });

  it('zooms in to expand any cluster', () => {
    const { clusters } = getMapLayout(pins, region);

    const widths = clusters.map((cluster) => cluster.getExpansionRegion().lngDelta);

    expect(Math.max(...widths)).toBeLessThan(region.lngDelta);
  });
});
