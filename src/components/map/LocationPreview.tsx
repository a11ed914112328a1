// A small map of a visit's pin, or an invitation to place one.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import type { VisitAppearance } from '@/components/visits/visitAppearance';
import { t } from '@/i18n';
import { type Coordinates, formatCoordinates } from '@/models/coordinates';
import { getStreetRegion } from '@/models/mapRegions';
import { useAppTheme } from '@/ui/theme';
import { radii, shadows, spacing } from '@/ui/tokens';

import { buildLocationMarker } from './markers';
import { ThemedMap } from './ThemedMap';

interface LocationPreviewProps {
  coordinates: Coordinates | null;
  appearance: VisitAppearance;
  onPress: () => void;
  onRemove: () => void;
}

// Centres the pin's head instead of its tip.
const EDGE_PADDING = { top: 48, right: 0, bottom: 0, left: 0 };

export function LocationPreview({
  coordinates,
  appearance,
  onPress,
  onRemove,
}: LocationPreviewProps): ReactElement {
  const { colors, dark } = useAppTheme();

  if (!coordinates) {
    return (
      <Touchable
        onPress={onPress}
        style={[styles.frame, styles.prompt, { backgroundColor: colors.background }]}
      >
        <Icon name="map-outline" size={28} color={colors.primary} />
        <AppText variant="bodyStrong" color="primary" style={styles.promptText}>
          {t('map.location.choose')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View>
      <Touchable aria-label={t('map.location.move')} onPress={onPress} style={styles.frame}>
        <View style={StyleSheet.absoluteFill}>
          <ThemedMap
            key={formatCoordinates(coordinates)}
            isInteractive={false}
            initialRegion={getStreetRegion(coordinates)}
            edgePadding={EDGE_PADDING}
            markers={[buildLocationMarker(coordinates, { ...appearance, isLarge: true }, dark)]}
          />
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={t('map.location.remove')}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 130, overflow: 'hidden', borderRadius: radii.input },
  prompt: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.md },
  promptText: { textAlign: 'center' },
  removeButton: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    boxShadow: shadows.card,
  },
});
