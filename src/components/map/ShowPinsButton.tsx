// Leads to pins that are out of view. A search does not move the camera by itself.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import { isFilterActive } from '@/models/filter';
import type { MapPin } from '@/models/mapPins';
import { radii, shadows, sizes, spacing } from '@/ui/tokens';

interface ShowPinsButtonProps {
  pins: readonly MapPin[];
  pinCountInView: number;
  onPress: () => void;
}

/** Shows while a filter has any match out of view, or while no pin at all is in view. */
export function ShowPinsButton({
  pins,
  pinCountInView,
  onPress,
}: ShowPinsButtonProps): ReactElement | null {
  const isFiltered = useSessionState((state) => isFilterActive(state.filter));

  if (pinCountInView === pins.length || (!isFiltered && pinCountInView > 0)) {
    return null;
  }
  const visitCount = pins.reduce((total, pin) => total + pin.summaries.length, 0);
  return (
    <Button
      icon="scan-outline"
      label={isFiltered ? t('map.showMatches', { count: visitCount }) : t('map.showAllVisits')}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    boxShadow: shadows.raised,
  },
});
