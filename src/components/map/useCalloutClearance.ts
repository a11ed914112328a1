// Pans the map when the user selects a pin that the callout would cover.
import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapRegion } from '@/models/coordinates';
import type { MapSelection } from '@/models/mapPins';
import { panAboveOverlay } from '@/models/mapRegions';

import { useMapEdgePadding } from './MapOverlay';

// The height of a callout with a long name and a shared pin's row, at the default text size.
const CALLOUT_HEIGHT = 240;
// Leaves room for the pin beneath the header.
const MAX_COVERED_FRACTION = 0.8;

export function useCalloutClearance(
  selection: MapSelection | null,
  region: MapRegion,
  moveCamera: (region: MapRegion) => void,
): void {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useMapEdgePadding();
  const selectedVisitId = selection?.summary.visit.id;

  const revealPin = useEffectEvent(() => {
    const calloutFraction = (CALLOUT_HEIGHT * fontScale) / (height - top - bottom);
    const coveredFraction = Math.min(calloutFraction, MAX_COVERED_FRACTION);
    const target = selection && panAboveOverlay(region, selection.pin.coordinates, coveredFraction);
    if (target) {
      moveCamera(target);
    }
  });

  // It depends on the id alone, so a sync that changes the selected visit leaves the camera still.
  useEffect(() => {
    revealPin();
  }, [selectedVisitId]);
}
