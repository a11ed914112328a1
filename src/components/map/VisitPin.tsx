// A teardrop pin with a visit's icon and colour. Its tip is at the bottom centre of its frame.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { VisitAppearance } from '@/components/visits/visitAppearance';
import { useAppTheme } from '@/ui/theme';
import { radii } from '@/ui/tokens';

export interface VisitPinProps extends VisitAppearance {
  isLarge: boolean;
  /** A count above 1 shows as a badge. */
  visitCount?: number;
}

// A marker is clipped to its frame, which therefore includes the shadow and the badge.
const FRAME_MARGIN = 7;

export function VisitPin({ icon, swatch, isLarge, visitCount = 1 }: VisitPinProps): ReactElement {
  const { colors, swatches } = useAppTheme();
  const diameter = isLarge ? 44 : 32;
  // The tip is the corner of a square that is rotated by 45 degrees.
  const pinHeight = diameter / 2 + diameter * Math.SQRT1_2;
  const frameSize = {
    width: diameter + 2 * FRAME_MARGIN,
    height: Math.ceil(pinHeight) + FRAME_MARGIN,
  };
  const cornerRadii = { borderRadius: diameter / 2, borderBottomRightRadius: 2 };
  const borderColor = colors.surface;

  return (
    <View style={frameSize}>
      <View style={[styles.head, { width: diameter, height: diameter }]}>
        <View
          style={[
            styles.shape,
            cornerRadii,
            { backgroundColor: swatches[swatch].color, borderColor },
          ]}
        />
        <Icon name={icon} size={diameter / 2} color={colors.surface} />
      </View>
      {visitCount > 1 && (
        <View style={[styles.badge, { backgroundColor: colors.text, borderColor }]}>
          <AppText variant="pill" color="surface" allowFontScaling={false}>
            {visitCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { margin: FRAME_MARGIN, marginBottom: 0, alignItems: 'center', justifyContent: 'center' },
  shape: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderWidth: 2,
    boxShadow: '1px 1px 4px rgba(0, 0, 0, 0.3)',
    transform: [{ rotate: '45deg' }],
  },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderWidth: 2,
    borderRadius: radii.round,
  },
});
