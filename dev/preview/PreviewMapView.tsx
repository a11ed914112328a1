// A MapView without tiles: a surface that pans, zooms with the wheel and shows the app's pins.
import {
  type CSSProperties,
  type MouseEvent,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import type { MapViewProps } from '@/services/MapView';
import type { ColorScheme } from '@/ui/palettes';

import { getMapPattern } from './mapPattern';
import {
  fitRegion,
  getRegion,
  type Offset,
  panCamera,
  type Size,
  toCoordinates,
  toOffset,
  zoomCamera,
} from './mapProjection';
import { PreviewMapMarker } from './PreviewMapMarker';
import { usePointerDrag } from './usePointerDrag';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const UNMEASURED_SIZE: Size = { width: 1, height: 1 };
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 200;

export function PreviewMapView({
  ref,
  initialRegion,
  markers,
  colorScheme,
  edgePadding = NO_PADDING,
  isInteractive = true,
  onRegionChangeComplete,
  onPress,
}: MapViewProps): ReactElement {
  const [region, setRegion] = useState(initialRegion);
  const [patternOrigin] = useState(initialRegion);
  const [size, setSize] = useState(UNMEASURED_SIZE);
  const isMeasured = size !== UNMEASURED_SIZE;
  const camera = fitRegion(region, size);

  useImperativeHandle(ref, () => ({ moveCamera: setRegion }), []);

  const reportRegion = useEffectEvent(() => onRegionChangeComplete?.(getRegion(camera, size)));
  useEffect(() => {
    if (isMeasured) {
      reportRegion();
    }
  }, [isMeasured, region, size]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that navigation hides has no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  function handleClick({ currentTarget, clientX, clientY }: MouseEvent<HTMLElement>): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    const x = clientX - left - edgePadding.left - size.width / 2;
    const y = clientY - top - edgePadding.top - size.height / 2;
    onPress?.(toCoordinates(camera, { x, y }));
  }

  function handleWheel({ deltaY }: { deltaY: number }): void {
    setRegion(getRegion(zoomCamera(camera, 2 ** (-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)), size));
  }

  const { dragOffset, handlers } = usePointerDrag({
    onClick: handleClick,
    onDragEnd: (offset) => setRegion(getRegion(panCamera(camera, offset), size)),
  });
  const draggedCamera = panCamera(camera, dragOffset);

  return (
    <div
      {...handlers}
      role="group"
      aria-label="Map surface"
      aria-hidden={!isInteractive}
      inert={!isInteractive}
      style={getSurfaceStyle(colorScheme, toOffset(draggedCamera, patternOrigin))}
      onWheel={handleWheel}
    >
      <View style={{ position: 'absolute', ...edgePadding }} onLayout={handleLayout}>
        {isMeasured &&
          markers.map((marker) => (
            <PreviewMapMarker
              key={marker.id}
              marker={marker}
              camera={draggedCamera}
              isInteractive={isInteractive}
            />
          ))}
      </View>
    </div>
  );
}

function getSurfaceStyle(colorScheme: ColorScheme, patternOffset: Offset): CSSProperties {
  return {
    position: 'relative',
    flex: 1,
    overflow: 'clip',
    backgroundImage: getMapPattern(colorScheme),
    backgroundPosition: `calc(50% + ${patternOffset.x}px) calc(50% + ${patternOffset.y}px)`,
    cursor: 'grab',
    touchAction: 'none',
    userSelect: 'none',
  };
}
