// Distinguishes a drag from a click on a DOM element, and keeps both from reaching its ancestors.
import { type DOMAttributes, type MouseEvent, useRef, useState } from 'react';

import type { Offset } from './mapProjection';

const DRAG_THRESHOLD_PX = 4;
const ZERO_OFFSET: Offset = { x: 0, y: 0 };

interface PointerDragOptions {
  onClick: (event: MouseEvent<HTMLElement>) => void;
  /** Without it, the element cannot be dragged. */
  onDragEnd?: (offset: Offset) => void;
}

interface PointerDrag {
  /** The distance of the drag in progress. */
  dragOffset: Offset;
  handlers: DOMAttributes<HTMLElement>;
}

export function usePointerDrag({ onClick, onDragEnd }: PointerDragOptions): PointerDrag {
  const originRef = useRef(ZERO_OFFSET);
  const hasDraggedRef = useRef(false);
  const [dragOffset, setDragOffset] = useState(ZERO_OFFSET);

  function getOffset({ clientX, clientY }: MouseEvent): Offset {
    return { x: clientX - originRef.current.x, y: clientY - originRef.current.y };
  }

  const handlers: DOMAttributes<HTMLElement> = {
    onPointerDown(event) {
      event.stopPropagation();
      originRef.current = { x: event.clientX, y: event.clientY };
      hasDraggedRef.current = false;
      if (onDragEnd) {
        event.currentTarget.setPointerCapture(event.pointerId);
      }
    },
    onPointerMove(event) {
      if (event.currentTarget.hasPointerCapture(event.pointerId)) {
        const offset = getOffset(event);
        hasDraggedRef.current ||= Math.hypot(offset.x, offset.y) > DRAG_THRESHOLD_PX;
        setDragOffset(offset);
      }
    },
    onPointerUp(event) {
      setDragOffset(ZERO_OFFSET);
      if (event.currentTarget.hasPointerCapture(event.pointerId) && hasDraggedRef.current) {
        onDragEnd?.(getOffset(event));
      }
    },
    onPointerCancel: () => setDragOffset(ZERO_OFFSET),
    onClick(event) {
      event.stopPropagation();
      if (!hasDraggedRef.current) {
        onClick(event);
      }
    },
  };

  return { dragOffset, handlers };
}
