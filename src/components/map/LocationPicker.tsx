// A map on which the user taps or drags one pin, above the other ways to place it.
import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import type { VisitAppearance } from '@/components/visits/visitAppearance';
import { useLocationLookup } from '@/hooks/useLocationLookup';
import { t } from '@/i18n';
import type { Coordinates, MapRegion } from '@/models/coordinates';
import { getStreetRegion } from '@/models/mapRegions';
import type { MapViewHandle } from '@/services/MapView';
import { useAppTheme } from '@/ui/theme';
import { readableWidth, spacing } from '@/ui/tokens';

import { LookupControls } from './LookupControls';
import { buildLocationMarker } from './markers';
import { ThemedMap } from './ThemedMap';

export interface LocationPickerProps {
  coordinates: Coordinates | null;
  initialRegion: MapRegion;
  address: string;
  appearance: VisitAppearance;
  onChange: (coordinates: Coordinates) => void;
}

export function LocationPicker({
  coordinates,
  initialRegion,
  address,
  appearance,
  onChange,
}: LocationPickerProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapViewHandle>(null);
  const lookup = useLocationLookup(address, (foundCoordinates) => {
    onChange(foundCoordinates);
    mapRef.current?.moveCamera(getStreetRegion(foundCoordinates));
  });

  function movePin(newCoordinates: Coordinates): void {
    lookup.cancelLookup();
    onChange(newCoordinates);
  }

  const marker =
    coordinates && buildLocationMarker(coordinates, { ...appearance, isLarge: true }, dark);

  return (
    <View style={styles.container}>
      <ThemedMap
        ref={mapRef}
        initialRegion={initialRegion}
        markers={marker ? [{ ...marker, onDragEnd: movePin }] : []}
        onPress={movePin}
      />
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.divider }]}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <View>
          {address.trim() !== '' && (
            <AppText variant="cardTitle" numberOfLines={2}>
              {address.trim()}
            </AppText>
          )}
          <AppText aria-live="polite" variant="bodySmall" color="textSecondary">
            {t(coordinates ? 'map.location.moveHint' : 'map.location.placeHint')}
          </AppText>
        </View>
        <LookupControls lookup={lookup} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  panel: { flexGrow: 0, maxHeight: '60%', borderTopWidth: 1 },
  content: { ...readableWidth, gap: spacing.md, padding: spacing.lg },
});
