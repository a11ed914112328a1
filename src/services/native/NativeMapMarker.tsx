// One react-native-maps marker, whose content is drawn once.
import { memo, type ReactElement, useRef, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { type MapMarker as MarkerHandle, Marker } from 'react-native-maps';

import type { MapMarker } from '../MapView';
import { toCoordinates, toLatLng } from './mapConversions';

interface NativeMapMarkerProps {
  marker: MapMarker;
}

export const NativeMapMarker = memo(function NativeMapMarker({
  marker,
}: NativeMapMarkerProps): ReactElement {
  const { coordinates, accessibilityLabel, content, anchor, zIndex, onPress, onDragEnd } = marker;
  const markerRef = useRef<MarkerHandle>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });

  function handleContentLayout({ nativeEvent }: LayoutChangeEvent): void {
    setSize(nativeEvent.layout);
    markerRef.current?.redraw();
  }

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(coordinates)}
      // Google Maps reads anchor, and Apple Maps reads centerOffset.
      anchor={anchor}
      centerOffset={{ x: (0.5 - anchor.x) * size.width, y: (0.5 - anchor.y) * size.height }}
      zIndex={zIndex}
      tracksViewChanges={false}
      stopPropagation
      draggable={onDragEnd !== undefined}
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(toCoordinates(nativeEvent.coordinate))}
    >
      <View
        accessible
        role="button"
        aria-label={accessibilityLabel}
        // Android sizes the bitmap from the marker's first native child.
        collapsable={false}
        onLayout={handleContentLayout}
      >
        {content}
      </View>
    </Marker>
  );
});
