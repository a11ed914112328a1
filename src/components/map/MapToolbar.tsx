// The row beneath the map's filters: the "N without location" chip and the locate button.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSnackbar } from '@/hooks/useSnackbar';
import { t } from '@/i18n';
import type { Coordinates } from '@/models/coordinates';
import type { StackNavigation } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { useAppTheme } from '@/ui/theme';
import { shadows, spacing } from '@/ui/tokens';

import { getLookupNotice } from './getLookupNotice';

interface MapToolbarProps {
  withoutLocationCount: number;
  onLocate: (position: Coordinates) => void;
}

export function MapToolbar({ withoutLocationCount, onLocate }: MapToolbarProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { colors } = useAppTheme();
  const { locationProvider } = useServices();
  const showSnackbar = useSnackbar();
  const { run, isPending } = useAsyncAction();

  async function locateDevice(): Promise<void> {
    const result = await locationProvider.getCurrentLocation();
    if (result.status === 'found') {
      onLocate(result.coordinates);
    } else {
      const { message, action } = getLookupNotice(result.status);
      showSnackbar(message, action);
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.chip}>
        {withoutLocationCount > 0 && (
          <Chip
            icon="location-outline"
            label={t('map.withoutLocation.chip', { count: withoutLocationCount })}
            onPress={() => navigation.navigate('VisitsWithoutLocation')}
          />
        )}
      </View>
      <IconButton
        icon="locate"
        label={t('map.useMyLocation')}
        iconColor={colors.primary}
        isLoading={isPending}
        onPress={() => void run(locateDevice)}
        style={styles.locateButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  chip: { flexShrink: 1 },
  locateButton: { boxShadow: shadows.raised },
});
