// Geographic positions and map regions, in WGS 84 degrees.

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A rectangle centred on `lat` and `lng`. The deltas are its full height and width. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}
