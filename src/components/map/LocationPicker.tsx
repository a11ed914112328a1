// A map on which the user taps or drags one pin, above the other ways to place it.
import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import type { VisitAppearance } from '@/components/visits/visitAppearance';
import type { LocationDraft } from '@/hooks/useLocationDraft';
import { t } from '@/i18n';
import type { MapRegion } from '@/models/coordinates';
import { getStreetRegion } from '@/models/mapRegions';
import type { MapViewHandle } from '@/services/MapView';
import { useAppTheme } from '@/ui/theme';
import { readableWidth, spacing } from '@/ui/tokens';

import { LookupControls } from './LookupControls';
import { buildLocationMarker } from './markers';
import { ThemedMap } from './ThemedMap';

export interface LocationPickerProps {
  draft: LocationDraft;
  initialRegion: MapRegion;
  appearance: VisitAppearance;
}

export function LocationPicker({
  draft: { coordinates, address, lookup, movePin },
  initialRegion,
  appearance,
}: LocationPickerProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapViewHandle>(null);
  const panelRef = useRef<ScrollViewInstance>(null);

  useEffect(() => {
    if (lookup.state.status === 'found') {
      mapRef.current?.moveCamera(getStreetRegion(lookup.state.coordinates));
    }
  }, [lookup.state]);

  // With large text, the message would be below the visible part of the panel.
  function revealLookupError(): void {
    if (lookup.state.status === 'failed') {
      panelRef.current?.scrollToEnd();
    }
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
        ref={panelRef}
        onContentSizeChange={revealLookupError}
        alwaysBounceVertical={false}
        style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.divider }]}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <View>
          {address !== '' && (
            <AppText variant="cardTitle" numberOfLines={2}>
              {address}
            </AppText>
          )}
          <AppText variant="bodySmall" color="textSecondary">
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
