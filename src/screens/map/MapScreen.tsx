// The Map tab: a pin for each visit that matches the shared search and filters.
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapCallout } from '@/components/map/MapCallout';
import { MapCard } from '@/components/map/MapCard';
import { MapEmptyState } from '@/components/map/MapEmptyState';
import { MapOverlay, useMapEdgePadding } from '@/components/map/MapOverlay';
import { MapToolbar } from '@/components/map/MapToolbar';
import { buildClusterMarker, buildPositionMarker } from '@/components/map/markers';
import { ShowPinsButton } from '@/components/map/ShowPinsButton';
import { ThemedMap } from '@/components/map/ThemedMap';
import { useCalloutClearance } from '@/components/map/useCalloutClearance';
import { usePinMarkers } from '@/components/map/usePinMarkers';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { VisitFilterBar } from '@/components/visits/VisitFilterBar';
import { useFocusedValue } from '@/hooks/useFocusedValue';
import { useMapCamera } from '@/hooks/useMapCamera';
import { useMapSelection } from '@/hooks/useMapSelection';
import { useFilteredVisits } from '@/hooks/useVisits';
import { t } from '@/i18n';
import type { Coordinates } from '@/models/coordinates';
import { getMapLayout } from '@/models/mapLayout';
import { buildPins, getVisitsWithoutLocation } from '@/models/mapPins';
import { fitRegionToVisits, getNeighbourhoodRegion } from '@/models/mapRegions';
import { useAppTheme } from '@/ui/theme';
import { radii, shadows } from '@/ui/tokens';

export function MapScreen(): ReactElement {
  const { dark } = useAppTheme();
  const edgePadding = useMapEdgePadding();
  const summaries = useFocusedValue(useFilteredVisits());
  const pins = useMemo(() => buildPins(summaries), [summaries]);
  const withoutLocationCount = useMemo(
    () => getVisitsWithoutLocation(summaries).length,
    [summaries],
  );

  const { mapRef, region, onRegionChangeComplete, moveCamera } = useMapCamera(summaries);
  const { selection, selectVisit } = useMapSelection(pins);
  const [devicePosition, setDevicePosition] = useState<Coordinates | null>(null);
  useCalloutClearance(selection, region, moveCamera);

  const layout = useMemo(() => {
    const otherMarkerCount = devicePosition ? 1 : 0;
    return getMapLayout(pins, region, { selectedPin: selection?.pin, otherMarkerCount });
  }, [pins, region, selection, devicePosition]);
  const pinMarkers = usePinMarkers(layout.pins, selection, selectVisit);
  const clusterMarkers = layout.clusters.map((cluster) =>
    buildClusterMarker(cluster, dark, () => moveCamera(cluster.getExpansionRegion())),
  );
  const positionMarkers = devicePosition ? [buildPositionMarker(devicePosition, dark)] : [];

  function showPosition(position: Coordinates): void {
    setDevicePosition(position);
    const neighbourhoodRegion = getNeighbourhoodRegion(position);
    // Zooming out would make the pins of one street overlap.
    const isZoomedIn = region.lngDelta < neighbourhoodRegion.lngDelta;
    moveCamera(isZoomedIn ? { ...region, ...position } : neighbourhoodRegion);
  }

  function showAllPins(): void {
    selectVisit(null);
    moveCamera(fitRegionToVisits(summaries) ?? region);
  }

  return (
    <View style={styles.screen}>
      <ThemedMap
        ref={mapRef}
        initialRegion={region}
        markers={[...pinMarkers, ...clusterMarkers, ...positionMarkers]}
        edgePadding={edgePadding}
        onRegionChangeComplete={onRegionChangeComplete}
        onPress={() => selectVisit(null)}
      />
      <MapOverlay
        canCoverHeader={selection !== null}
        header={
          <>
            <VisitFilterBar />
            <MapToolbar withoutLocationCount={withoutLocationCount} onLocate={showPosition} />
            <ShowPinsButton
              pins={pins}
              pinCountInView={layout.pinCountInView}
              onPress={showAllPins}
            />
          </>
        }
      >
        {pins.length === 0 && (
          <MapCard>
            <MapEmptyState hasMatchingVisits={summaries.length > 0} />
          </MapCard>
        )}
        {pins.length > 0 && !selection && (
          <View style={styles.notice}>
            <OfflineNotice message={t('map.offline')} />
          </View>
        )}
        {selection && (
          <MapCard>
            <MapCallout
              selection={selection}
              devicePosition={devicePosition}
              onSelectVisit={selectVisit}
            />
          </MapCard>
        )}
      </MapOverlay>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  notice: { borderRadius: radii.input, boxShadow: shadows.raised },
});
