// The preview map's equirectangular projection. Offsets are pixels from the camera's centre.
import type { Coordinates, MapRegion } from '@/models/coordinates';
import { wrapLongitude } from '@/models/mapRegions';

export interface Offset {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  center: Coordinates;
  pixelsPerLatDegree: number;
}

const MAX_LAT = 85;
const MIN_SCALE = 0.5;
const MAX_SCALE = 2_000_000;

export function fitRegion({ latDelta, lngDelta, ...center }: MapRegion, size: Size): Camera {
  const scale = Math.min(size.height / latDelta, size.width / lngDelta / getLngRatio(center));
  return { center, pixelsPerLatDegree: clamp(scale, MIN_SCALE, MAX_SCALE) };
}

export function getRegion(camera: Camera, size: Size): MapRegion {
  return {
    ...camera.center,
    latDelta: Math.min(size.height / camera.pixelsPerLatDegree, 180),
    lngDelta: Math.min(size.width / getPixelsPerLngDegree(camera), 360),
  };
}

export function toOffset(camera: Camera, { lat, lng }: Coordinates): Offset {
  return {
    x: wrapLongitude(lng - camera.center.lng) * getPixelsPerLngDegree(camera),
    y: (camera.center.lat - lat) * camera.pixelsPerLatDegree,
  };
}

export function toCoordinates(camera: Camera, { x, y }: Offset): Coordinates {
  return {
    lat: clamp(camera.center.lat - y / camera.pixelsPerLatDegree, -MAX_LAT, MAX_LAT),
    lng: wrapLongitude(camera.center.lng + x / getPixelsPerLngDegree(camera)),
  };
}

export function panCamera(camera: Camera, dragOffset: Offset): Camera {
  return { ...camera, center: toCoordinates(camera, { x: -dragOffset.x, y: -dragOffset.y }) };
}

export function zoomCamera(camera: Camera, factor: number): Camera {
  const scale = camera.pixelsPerLatDegree * factor;
  return { ...camera, pixelsPerLatDegree: clamp(scale, MIN_SCALE, MAX_SCALE) };
}

function getPixelsPerLngDegree({ center, pixelsPerLatDegree }: Camera): number {
  return pixelsPerLatDegree * getLngRatio(center);
}

/** Returns the length of a degree of longitude at `lat`, relative to a degree of latitude. */
function getLngRatio({ lat }: Coordinates): number {
  return Math.cos((lat * Math.PI) / 180);
}

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
