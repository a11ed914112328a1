// Covers its parent briefly after mounting, so that the second tap of a double tap cannot press a
// control that the first tap brought under the finger.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDelayedFlag } from '@/hooks/useDelayedFlag';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/** Must be the last child of its parent. A new `key` restarts it. */
export function DoubleTapGuard(): ReactElement | null {
  const hasExpired = useDelayedFlag(true, DOUBLE_TAP_TIMEOUT_MS);
  return hasExpired ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
