// The camera of the Map tab. It is fitted to the pins once, and after that only the user moves it.
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';

import type { MapRegion } from '@/models/coordinates';
import { fitRegionToVisits, isWorldScale, WORLD_REGION } from '@/models/mapRegions';
import type { VisitSummary } from '@/models/visitSummary';
import type { MapViewHandle } from '@/services/MapView';

import { useSession } from './useSession';

interface MapCamera {
  mapRef: RefObject<MapViewHandle | null>;
  /** The initial region until the map has reported its own. */
  region: MapRegion;
  onRegionChangeComplete: (region: MapRegion) => void;
  moveCamera: (region: MapRegion) => void;
}

export function useMapCamera(filteredSummaries: readonly VisitSummary[]): MapCamera {
  const { store } = useSession();
  const mapRef = useRef<MapViewHandle>(null);
  const [region, setRegion] = useState(
    () =>
      fitRegionToVisits(filteredSummaries) ??
      fitRegionToVisits(store.getState().summaries) ??
      WORLD_REGION,
  );
  const isFitPendingRef = useRef(region === WORLD_REGION);
  const moveCamera = useCallback((target: MapRegion) => mapRef.current?.moveCamera(target), []);

  // A map that opened without pins is fitted to the first ones, unless the user has zoomed in.
  useEffect(() => {
    const fittedRegion = isFitPendingRef.current && fitRegionToVisits(filteredSummaries);
    if (fittedRegion) {
      isFitPendingRef.current = false;
      if (isWorldScale(region)) {
        moveCamera(fittedRegion);
      }
    }
  }, [filteredSummaries, region, moveCamera]);

  return { mapRef, region, onRegionChangeComplete: setRegion, moveCamera };
}
