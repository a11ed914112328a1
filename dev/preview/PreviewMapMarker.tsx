// One marker of the preview map: the app's own pin inside a button.
import type { ReactElement } from 'react';

import type { MapMarker } from '@/services/MapView';

import { type Camera, type Offset, toCoordinates, toOffset } from './mapProjection';
import { usePointerDrag } from './usePointerDrag';

interface PreviewMapMarkerProps {
  marker: MapMarker;
  camera: Camera;
  isInteractive: boolean;
}

export function PreviewMapMarker({
  marker,
  camera,
  isInteractive,
}: PreviewMapMarkerProps): ReactElement {
  const { coordinates, accessibilityLabel, content, anchor, zIndex, onPress, onDragEnd } = marker;
  const position = toOffset(camera, coordinates);

  function handleDragEnd({ x, y }: Offset): void {
    onDragEnd?.(toCoordinates(camera, { x: position.x + x, y: position.y + y }));
  }

  const { dragOffset, handlers } = usePointerDrag({
    onClick: () => onPress?.(),
    onDragEnd: onDragEnd && handleDragEnd,
  });

  // A non-interactive map may be inside a button, and buttons cannot nest.
  const Container = isInteractive ? 'button' : 'div';

  return (
    <Container
      {...handlers}
      aria-label={accessibilityLabel}
      style={{
        position: 'absolute',
        left: `calc(50% + ${position.x + dragOffset.x}px)`,
        top: `calc(50% + ${position.y + dragOffset.y}px)`,
        transform: `translate(${-anchor.x * 100}%, ${-anchor.y * 100}%)`,
        zIndex,
        width: 'max-content',
        padding: 0,
        border: 0,
        background: 'none',
        cursor: onDragEnd ? 'move' : 'pointer',
      }}
    >
      {content}
    </Container>
  );
}
