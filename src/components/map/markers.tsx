// Builds the MapView's markers. `isDark` is part of each key, because the theme changes the colours.
import { getVisitAppearance } from '@/components/visits/visitAppearance';
import { t } from '@/i18n';
import type { Coordinates } from '@/models/coordinates';
import type { MapCluster } from '@/models/mapLayout';
import type { MapPin } from '@/models/mapPins';
import type { VisitSummary } from '@/models/visitSummary';
import type { MapMarker } from '@/services/MapView';

import { ClusterBadge } from './ClusterBadge';
import { PositionDot } from './PositionDot';
import { VisitPin, type VisitPinProps } from './VisitPin';

const TIP_ANCHOR = { x: 0.5, y: 1 };
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const Z_INDEXES = { position: 0, pin: 1, cluster: 2, selectedPin: 3 };

interface VisitMarkerOptions {
  isDark: boolean;
  /** The selected visit, if `pin` holds it. */
  selectedSummary?: VisitSummary;
  onSelectVisit: (visitId: string) => void;
}

/** The pin of a location that is being edited. */
export function buildLocationMarker(
  coordinates: Coordinates,
  pinProps: VisitPinProps,
  isDark: boolean,
): MapMarker {
  return {
    id: 'location',
    coordinates,
    accessibilityLabel: t('map.location.pin'),
    content: <VisitPin {...pinProps} />,
    appearanceKey: JSON.stringify({ ...pinProps, isDark }),
    anchor: TIP_ANCHOR,
  };
}

/** A shared pin looks like its selected visit, or else like its first. */
export function buildVisitMarker(
  pin: MapPin,
  { isDark, selectedSummary, onSelectVisit }: VisitMarkerOptions,
): MapMarker {
  const { visit, labels } = selectedSummary ?? pin.summaries[0];
  const { name } = visit;
  const isSelected = selectedSummary !== undefined;
  const visitCount = pin.summaries.length;
  const pinProps = { ...getVisitAppearance(visit.type, labels), isLarge: isSelected, visitCount };
  return {
    ...buildLocationMarker(pin.coordinates, pinProps, isDark),
    id: pin.id,
    accessibilityLabel: visitCount > 1 ? t('map.sharedPin', { name, count: visitCount - 1 }) : name,
    zIndex: isSelected ? Z_INDEXES.selectedPin : Z_INDEXES.pin,
    onPress: () => onSelectVisit(visit.id),
  };
}

export function buildClusterMarker(
  { id, coordinates, visitCount }: MapCluster,
  isDark: boolean,
  onPress: () => void,
): MapMarker {
  return {
    id,
    coordinates,
    accessibilityLabel: t('map.cluster', { count: visitCount }),
    content: <ClusterBadge visitCount={visitCount} />,
    appearanceKey: JSON.stringify({ visitCount, isDark }),
    anchor: CENTER_ANCHOR,
    zIndex: Z_INDEXES.cluster,
    onPress,
  };
}

export function buildPositionMarker(coordinates: Coordinates, isDark: boolean): MapMarker {
  return {
    id: 'position',
    coordinates,
    accessibilityLabel: t('map.yourLocation'),
    content: <PositionDot />,
    appearanceKey: JSON.stringify({ isDark }),
    anchor: CENTER_ANCHOR,
    zIndex: Z_INDEXES.position,
  };
}
