// The MapView on react-native-maps: Google Maps on Android, and on iOS if the build has a key.
import Constants from 'expo-constants';
import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type LatLng, PROVIDER_GOOGLE } from 'react-native-maps';

import type { MapViewProps } from '../MapView';
import { googleMapStyles } from './googleMapStyles';
import { toCoordinates, toMapRegion, toNativeRegion } from './mapConversions';
import { NativeMapMarker } from './NativeMapMarker';

const CAMERA_ANIMATION_MS = 350;

export function NativeMapView({
  ref,
  initialRegion,
  markers,
  colorScheme,
  edgePadding,
  isInteractive = true,
  onRegionChangeComplete,
  onPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [firstRegion, setFirstRegion] = useState(initialRegion);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  // Android ignores a camera move before the map loads, and throws on one before layout.
  const isReady = isLoaded && hasLayout;
  const isGoogleOnIos = Platform.OS === 'ios' && Constants.expoConfig?.extra?.hasIosGoogleMapsKey;

  useImperativeHandle(ref, () => ({
    moveCamera(region) {
      if (isReady) {
        mapRef.current?.animateToRegion(toNativeRegion(region), CAMERA_ANIMATION_MS);
      } else {
        setFirstRegion(region);
      }
    },
  }));

  // Android applies initialRegion before mapPadding, so the region is fitted again.
  useEffect(() => {
    if (isReady) {
      mapRef.current?.animateToRegion(toNativeRegion(firstRegion), 0);
    }
  }, [isReady, firstRegion]);

  function handlePress({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onPress?.(toCoordinates(nativeEvent.coordinate));
  }

  // Google Maps on iOS ignores moveOnMarkerPress. Setting the current camera ends its animation.
  function stopCamera(): void {
    mapRef.current?.setCamera({});
  }

  return (
    <View
      style={[styles.container, !isInteractive && styles.nonInteractive]}
      aria-hidden={!isInteractive}
      onLayout={() => setHasLayout(true)}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        provider={isGoogleOnIos ? PROVIDER_GOOGLE : undefined}
        initialRegion={toNativeRegion(firstRegion)}
        mapPadding={edgePadding}
        // Android reads userInterfaceStyle only on creation, so customMapStyle alone themes it.
        userInterfaceStyle={Platform.OS === 'ios' ? colorScheme : 'light'}
        customMapStyle={googleMapStyles[colorScheme]}
        showsUserLocation={false}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        moveOnMarkerPress={false}
        onMarkerPress={isGoogleOnIos ? stopCamera : undefined}
        // Google Maps does not report a press on a place's label as a map press.
        poiClickEnabled={false}
        onPoiClick={handlePress}
        onPress={handlePress}
        onMapReady={() => setIsLoaded(true)}
        onRegionChangeComplete={(region) => onRegionChangeComplete?.(toMapRegion(region))}
      >
        {markers.map((marker) => (
          <NativeMapMarker key={`${marker.id}:${marker.appearanceKey}`} marker={marker} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  nonInteractive: { pointerEvents: 'none' },
});
