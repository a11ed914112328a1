// Decides which markers the map mounts for a region: single pins, or clusters if they are too many.
import Supercluster from 'supercluster';

import type { Coordinates, MapRegion } from './coordinates';
import type { MapPin } from './mapPins';
import { isInRegion, scaleRegion } from './mapRegions';
import { memoizeByIdentity } from './memoizeByIdentity';

const MAX_MARKER_COUNT = 300;

// Markers are also mounted around the region, so that they show behind the controls and in a pan.
const OVERSCAN_SCALE = 2;
const MAX_CLUSTER_ZOOM = 21;
// Relative to a tile of 512 pixels.
const CLUSTER_RADIUS = 72;
// The middle of a zoom level's range in `getZoom`, so that an inexact camera move still reaches it.
const EXPANSION_WIDTH_IN_TILES = 0.7;

export interface MapCluster {
  id: string;
  coordinates: Coordinates;
  visitCount: number;
  /** Returns the region in which the cluster splits. */
  getExpansionRegion: () => MapRegion;
}

interface MapMarkers {
  pins: readonly MapPin[];
  clusters: readonly MapCluster[];
}

export interface MapLayout extends MapMarkers {
  /** The number of pins inside the region, clustered ones included. */
  pinCountInView: number;
}

interface MapLayoutOptions {
  /** Stays visible above its cluster. */
  selectedPin?: MapPin;
  /** The number of markers that the caller adds, which count towards MAX_MARKER_COUNT. */
  otherMarkerCount?: number;
}

const getClusterIndex = memoizeByIdentity((pins: readonly MapPin[]) => {
  const index = new Supercluster<{ pin: MapPin }, { visitCount: number }>({
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ pin }) => ({ visitCount: pin.summaries.length }),
    reduce: (total, { visitCount }) => {
      total.visitCount += visitCount;
    },
  });
  return index.load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.coordinates.lng, pin.coordinates.lat] },
    })),
  );
});

/** The zoom level at which `region` is between half a tile and one tile wide. */
function getZoom(region: MapRegion): number {
  return Math.min(Math.floor(Math.log2(360 / region.lngDelta)), MAX_CLUSTER_ZOOM);
}

function zoomRegion(region: MapRegion, center: Coordinates, zoom: number): MapRegion {
  const lngDelta = (360 / 2 ** zoom) * EXPANSION_WIDTH_IN_TILES;
  return { ...scaleRegion(region, lngDelta / region.lngDelta), ...center };
}

function getBounds({ lat, lng, latDelta, lngDelta }: MapRegion): [number, number, number, number] {
  return [lng - lngDelta / 2, lat - latDelta / 2, lng + lngDelta / 2, lat + latDelta / 2];
}

function clusterPins(
  allPins: readonly MapPin[],
  region: MapRegion,
  maxMarkerCount: number,
): MapMarkers {
  const index = getClusterIndex(allPins);
  const bounds = getBounds(scaleRegion(region, OVERSCAN_SCALE));
  let zoom = getZoom(region);
  let features = index.getClusters(bounds, zoom);
  while (features.length > maxMarkerCount && zoom > 0) {
    zoom -= 1;
    features = index.getClusters(bounds, zoom);
  }

  const pins: MapPin[] = [];
  const clusters: MapCluster[] = [];
  for (const { properties, geometry } of features) {
    if ('pin' in properties) {
      pins.push(properties.pin);
    } else {
      const [lng, lat] = geometry.coordinates as [number, number];
      clusters.push({
        id: `cluster:${properties.cluster_id}`,
        coordinates: { lat, lng },
        visitCount: properties.visitCount,
        getExpansionRegion: () =>
          zoomRegion(region, { lat, lng }, index.getClusterExpansionZoom(properties.cluster_id)),
      });
    }
  }
  return { pins, clusters };
}

/** The cluster index is built on first use, and cached by the identity of `allPins`. */
export function getMapLayout(
  allPins: readonly MapPin[],
  region: MapRegion,
  { selectedPin, otherMarkerCount = 0 }: MapLayoutOptions = {},
): MapLayout {
  const maxMarkerCount = MAX_MARKER_COUNT - otherMarkerCount;
  const overscanRegion = scaleRegion(region, OVERSCAN_SCALE);
  const nearbyPins = allPins.filter((pin) => isInRegion(pin.coordinates, overscanRegion));
  const pinsInView = nearbyPins.filter((pin) => isInRegion(pin.coordinates, region));
  const pinCountInView = pinsInView.length;

  for (const pins of [allPins, nearbyPins, pinsInView]) {
    if (pins.length <= maxMarkerCount) {
      return { pins, clusters: [], pinCountInView };
    }
  }

  // One marker is reserved for `selectedPin`.
  const { pins, clusters } = clusterPins(allPins, region, maxMarkerCount - 1);
  const isSelectionHidden = selectedPin !== undefined && !pins.includes(selectedPin);
  return { pins: isSelectionHidden ? [...pins, selectedPin] : pins, clusters, pinCountInView };
}
