// Ignores touches briefly after a list gains or loses an item. Otherwise the second tap of a double
// tap would press the same button on the item that has moved under the finger.
import { type ReactElement, useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

interface LayoutShiftGuardProps extends Pick<ViewProps, 'style' | 'children'> {
  itemCount: number;
}

const DOUBLE_TAP_TIMEOUT_MS = 500;

export function LayoutShiftGuard({
  itemCount,
  style,
  children,
}: LayoutShiftGuardProps): ReactElement {
  const [debouncedCount, setDebouncedCount] = useState(itemCount);
  const hasShifted = itemCount !== debouncedCount;

  useEffect(() => {
    if (!hasShifted) {
      return undefined;
    }
    const timer = setTimeout(() => setDebouncedCount(itemCount), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasShifted, itemCount]);

  return (
    <View collapsable={false} pointerEvents={hasShifted ? 'none' : 'auto'} style={style}>
      {children}
    </View>
  );
}
