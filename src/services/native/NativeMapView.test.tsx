// Tests the MapView and its markers against a mock of react-native-maps.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { buildMapMarker, buildMapViewProps } from '@test/fakes/buildViewProps';
import { mapCommands, markerCommands } from '@test/jest/reactNativeMapsMock';

import type { MapViewHandle, MapViewProps } from '../MapView';
import { googleMapStyles } from './googleMapStyles';
import { NativeMapView } from './NativeMapView';

let mockHasIosKey = false;

jest.mock('react-native-maps', () => jest.requireActual('@test/jest/reactNativeMapsMock'));
jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: { hasIosGoogleMapsKey: mockHasIosKey } };
  },
}));

const region = { lat: 1, lng: 2, latDelta: 3, lngDelta: 4 };
const nativeRegion = { latitude: 1, longitude: 2, latitudeDelta: 3, longitudeDelta: 4 };
const coordinateEvent = { nativeEvent: { coordinate: { latitude: 0, longitude: 5 } } };
const layoutEvent = { nativeEvent: { layout: { width: 40, height: 50 } } };

const getMap = () => screen.getByTestId('native-map');
const getMarker = () => screen.getByTestId('native-marker');

async function renderMap(overrides?: Partial<MapViewProps>) {
  const props = { ...buildMapViewProps(overrides), ref: createRef<MapViewHandle>() };
  await render(<NativeMapView {...props} />);
  return props;
}

async function finishLoading() {
  await fireEvent(screen.root!, 'layout', layoutEvent);
  await fireEvent(getMap(), 'mapReady');
}

beforeEach(() => {
  mockHasIosKey = false;
});

describe('configuration', () => {
  it('has no user-location layer, toolbar or camera move on a marker press', async () => {
    await renderMap();

    expect(getMap().props).toMatchObject({
      showsUserLocation: false,
      toolbarEnabled: false,
      moveOnMarkerPress: false,
    });
  });

  it('applies the dark style', async () => {
    await renderMap({ colorScheme: 'dark' });

    expect(getMap().props).toMatchObject({
      customMapStyle: googleMapStyles.dark,
      userInterfaceStyle: Platform.select({ ios: 'dark', android: 'light' }),
    });
  });

  it.each([
    [false, undefined],
    [true, Platform.select({ ios: 'google' })],
  ])('with hasIosGoogleMapsKey %s uses provider %s', async (hasIosKey, expectedProvider) => {
    mockHasIosKey = hasIosKey;

    await renderMap();

    expect(getMap().props.provider).toBe(expectedProvider);
  });

  it('takes no touches or screen reader focus when it is not interactive', async () => {
    await renderMap({ isInteractive: false, markers: [buildMapMarker()] });

    expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
    expect(screen.queryByRole('button')).toBeNull();
  });

  it.each(['press', 'poiClick'])('reports the coordinates of a %s event', async (eventName) => {
    const { onPress } = await renderMap();

    await fireEvent(getMap(), eventName, coordinateEvent);

    expect(onPress).toHaveBeenCalledWith({ lat: 0, lng: 5 });
  });
});

describe('camera', () => {
  it('does not move before layout', async () => {
    await renderMap();

    await fireEvent(getMap(), 'mapReady');

    expect(mapCommands.animateToRegion).not.toHaveBeenCalled();
  });

  it('defers a move until the map is ready', async () => {
    const { ref } = await renderMap();
    await act(() => ref.current?.moveCamera(region));

    await finishLoading();

    expect(mapCommands.animateToRegion.mock.calls).toEqual([[nativeRegion, 0]]);
  });

  it('animates a move once the map is ready', async () => {
    const { ref } = await renderMap();
    await finishLoading();

    await act(() => ref.current?.moveCamera(region));

    expect(mapCommands.animateToRegion).toHaveBeenLastCalledWith(nativeRegion, 350);
  });

  it('stays on the first initialRegion when props change', async () => {
    await renderMap({ initialRegion: region });
    await finishLoading();

    await screen.rerender(
      <NativeMapView {...buildMapViewProps({ markers: [buildMapMarker()] })} />,
    );

    expect(mapCommands.animateToRegion.mock.calls).toEqual([[nativeRegion, 0]]);
  });

  it('limits a region that is larger than the globe', async () => {
    await renderMap({ initialRegion: { ...region, latDelta: 200, lngDelta: 400 } });

    expect(getMap().props.initialRegion).toMatchObject({ latitudeDelta: 170, longitudeDelta: 359 });
  });

  it.each([4, -356])(
    'reports longitudeDelta %i as a width of 4 degrees',
    async (longitudeDelta) => {
      const { onRegionChangeComplete } = await renderMap();

      await fireEvent(getMap(), 'regionChangeComplete', { ...nativeRegion, longitudeDelta });

      expect(onRegionChangeComplete).toHaveBeenCalledWith(region);
    },
  );

  it("stops Google's animation after a marker press on iOS only", async () => {
    mockHasIosKey = true;
    await renderMap();

    getMap().props.onMarkerPress?.();

    expect(mapCommands.setCamera).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });
});

describe('markers', () => {
  it('reports a press without propagating it to the map', async () => {
    const marker = buildMapMarker();
    await renderMap({ markers: [marker] });

    await fireEvent.press(screen.getByRole('button', { name: marker.accessibilityLabel }));

    expect(marker.onPress).toHaveBeenCalledTimes(1);
    expect(getMarker()).toHaveProp('stopPropagation', true);
  });

  it('is not draggable without onDragEnd', async () => {
    await renderMap({ markers: [buildMapMarker()] });

    expect(getMarker()).toHaveProp('draggable', false);
  });

  it('reports where a drag ends', async () => {
    const onDragEnd = jest.fn();
    await renderMap({ markers: [buildMapMarker({ onDragEnd })] });

    await fireEvent(getMarker(), 'dragEnd', coordinateEvent);

    expect(getMarker()).toHaveProp('draggable', true);
    expect(onDragEnd).toHaveBeenCalledWith({ lat: 0, lng: 5 });
  });

  it("converts the anchor to Apple's centerOffset", async () => {
    await renderMap({ markers: [buildMapMarker({ anchor: { x: 0.5, y: 1 } })] });

    await fireEvent(screen.getByRole('button'), 'layout', layoutEvent);

    expect(getMarker()).toHaveProp('centerOffset', { x: 0, y: -25 });
  });

  it('draws once after layout and never continuously', async () => {
    await renderMap({ markers: [buildMapMarker()] });

    await fireEvent(screen.getByRole('button'), 'layout', layoutEvent);

    expect(markerCommands.redraw).toHaveBeenCalledTimes(1);
    expect(getMarker()).toHaveProp('tracksViewChanges', false);
  });

  it.each([
    ['green', false],
    ['purple', true],
  ])('replaces a green marker for appearanceKey %s: %s', async (appearanceKey, isReplaced) => {
    const props = await renderMap({ markers: [buildMapMarker({ appearanceKey: 'green' })] });
    const originalMarker = getMarker();

    await screen.rerender(
      <NativeMapView {...props} markers={[buildMapMarker({ appearanceKey })]} />,
    );

    expect(getMarker() !== originalMarker).toBe(isReplaced);
  });
});
