// A MapView that renders markers as buttons, and the functions that operate the visible map.
import { act, screen } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { Coordinates, MapRegion } from '@/models/coordinates';
import type { MapViewProps } from '@/services/MapView';

interface FakeMapState extends Omit<MapViewProps, 'ref'> {
  /** The regions passed to `moveCamera`, oldest first. */
  cameraMoves: MapRegion[];
}

export function FakeMapView({ ref, ...props }: MapViewProps) {
  const { initialRegion, markers, isInteractive = true, onRegionChangeComplete } = props;
  const [cameraMoves, setCameraMoves] = useState<MapRegion[]>([]);

  useImperativeHandle(ref, () => ({
    moveCamera: (region) => setCameraMoves((previousMoves) => [...previousMoves, region]),
  }));

  const reportRegion = useEffectEvent((region = initialRegion) => onRegionChangeComplete?.(region));
  useEffect(() => {
    reportRegion(cameraMoves.at(-1));
  }, [cameraMoves]);

  const hostProps = { testID: 'map', mapState: { ...props, cameraMoves } };
  return (
    <View {...hostProps}>
      {isInteractive &&
        markers.map(({ id, accessibilityLabel, content, onPress }) => (
          <Pressable key={id} role="button" aria-label={accessibilityLabel} onPress={onPress}>
            {content}
          </Pressable>
        ))}
    </View>
  );
}

/** Returns the props and camera moves of the topmost visible map. */
export function getMapState(): FakeMapState {
  return screen.getAllByTestId('map').at(-1)?.props.mapState;
}

/** Simulates a pan or zoom gesture that ends at `region`. */
export async function panMap(region: MapRegion) {
  await act(() => getMapState().onRegionChangeComplete?.(region));
}

export async function pressMap(coordinates: Coordinates) {
  await act(() => getMapState().onPress?.(coordinates));
}

export async function dragMarker(id: string, coordinates: Coordinates) {
  const onDragEnd = getMapState().markers.find((marker) => marker.id === id)?.onDragEnd;
  if (onDragEnd === undefined) {
    throw new Error(`No draggable marker has id "${id}".`);
  }
  await act(() => onDragEnd(coordinates));
}
