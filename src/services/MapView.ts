// Props of the map, which draws markers given as data and reports gestures.
import type { ReactElement, Ref } from 'react';

import type { Coordinates, MapRegion } from '@/models/coordinates';

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  accessibilityLabel: string;
  /** A static view of fixed size. Google Maps draws it as a bitmap, clipped to its bounds. */
  content: ReactElement;
  /** Must change whenever `content` looks different: the marker is redrawn only then. */
  appearanceKey: string;
  /** The point of `content` that lies on `coordinates`, as fractions of its width and height. */
  anchor: { x: number; y: number };
  zIndex?: number;
  onPress?: () => void;
  /** Makes the marker draggable. On a phone, a drag starts with a long press. */
  onDragEnd?: (coordinates: Coordinates) => void;
}

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewHandle {
  /** Fits `region` inside the padded area. A call made before the map is ready is deferred. */
  moveCamera(region: MapRegion): void;
}

/** The map fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** Fitted inside the padded area on mount. Later changes are ignored. */
  initialRegion: MapRegion;
  markers: readonly MapMarker[];
  colorScheme: 'light' | 'dark';
  /** The edges that the app's own controls cover, in points. A change shifts the map. */
  edgePadding?: EdgePadding;
  /** Defaults to true. When false, touches pass through and screen readers skip the map. */
  isInteractive?: boolean;
  /** Receives the region inside the padded area when the camera stops, and after the first fit. */
  onRegionChangeComplete?: (region: MapRegion) => void;
  /** Not called for a press on a marker. */
  onPress?: (coordinates: Coordinates) => void;
}
