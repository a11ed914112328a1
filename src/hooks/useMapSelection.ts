// The map's selected visit. Only its id is stored, so the pin and the callout cannot disagree.
import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { findSelection, type MapPin, type MapSelection } from '@/models/mapPins';

interface MapSelectionState {
  selection: MapSelection | null;
  selectVisit: (visitId: string | null) => void;
}

export function useMapSelection(pins: readonly MapPin[]): MapSelectionState {
  const [visitId, setVisitId] = useState<string | null>(null);
  const selection = useMemo(() => (visitId ? findSelection(pins, visitId) : null), [pins, visitId]);

  // Otherwise the callout would reopen when the visit returns to the map.
  if (visitId && !selection) {
    setVisitId(null);
  }

  const selectVisit = useCallback((newVisitId: string | null) => {
    // The search field's keyboard would cover the callout.
    Keyboard.dismiss();
    setVisitId(newVisitId);
  }, []);

  return { selection, selectVisit };
}
