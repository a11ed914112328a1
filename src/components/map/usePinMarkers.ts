// The markers for the visits' pins. A pin keeps its marker object, so a pan re-renders none of them.
import { useMemo } from 'react';

import type { MapPin, MapSelection } from '@/models/mapPins';
import { memoizeByIdentity } from '@/models/memoizeByIdentity';
import type { MapMarker } from '@/services/MapView';
import { useAppTheme } from '@/ui/theme';

import { buildVisitMarker } from './markers';

/** `onSelectVisit` must keep its identity between renders. */
export function usePinMarkers(
  pins: readonly MapPin[],
  selection: MapSelection | null,
  onSelectVisit: (visitId: string) => void,
): MapMarker[] {
  const isDark = useAppTheme().dark;
  const getUnselectedMarker = useMemo(
    () => memoizeByIdentity((pin: MapPin) => buildVisitMarker(pin, { isDark, onSelectVisit })),
    [isDark, onSelectVisit],
  );

  return pins.map((pin) =>
    pin === selection?.pin
      ? buildVisitMarker(pin, { isDark, onSelectVisit, selectedSummary: selection.summary })
      : getUnselectedMarker(pin),
  );
}
