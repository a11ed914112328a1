// The card for the selected visit. It overlays the map, because Android's own callout has only one
// tap target.
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { getVisitAppearance } from '@/components/visits/visitAppearance';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { getShortAddress } from '@/models/address';
import { type Coordinates, getDistanceMetres } from '@/models/coordinates';
import type { MapSelection } from '@/models/mapPins';
import type { StackNavigation } from '@/navigation/routes';
import { spacing } from '@/ui/tokens';

import { formatDistance, formatLastVisit } from './calloutText';
import { DirectionsSheet } from './DirectionsSheet';
import { SharedPinChooser } from './SharedPinChooser';

interface MapCalloutProps {
  selection: MapSelection;
  devicePosition: Coordinates | null;
  onSelectVisit: (visitId: string | null) => void;
}

export function MapCallout({
  selection: { pin, summary, coordinates },
  devicePosition,
  onSelectVisit,
}: MapCalloutProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const now = useNow();
  const [isDirectionsOpen, setIsDirectionsOpen] = useState(false);
  const { visit, labels } = summary;
  const details = [getShortAddress(visit.address), formatLastVisit(summary, now)];
  useAnnouncement(visit.name);

  return (
    <>
      <View style={styles.header}>
        <IconTile {...getVisitAppearance(visit.type, labels)} />
        <View style={styles.texts}>
          <AppText role="heading" variant="cardTitle" numberOfLines={2}>
            {visit.name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={3}>
            {details.filter(Boolean).join(' · ')}
          </AppText>
          {devicePosition && (
            <AppText variant="label" color="primary">
              {formatDistance(getDistanceMetres(devicePosition, coordinates))}
            </AppText>
          )}
        </View>
        <IconButton
          variant="plain"
          icon="close"
          label={t('common.close')}
          onPress={() => onSelectVisit(null)}
          style={styles.closeButton}
        />
      </View>
      <ButtonRow>
        <Button
          icon="navigate"
          label={t('map.directions.title')}
          onPress={() => setIsDirectionsOpen(true)}
        />
        <Button
          variant="tonal"
          label={t('common.open')}
          onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
        />
      </ButtonRow>
      {pin.summaries.length > 1 && (
        <View style={styles.chooser}>
          <SharedPinChooser pin={pin} onSelectVisit={onSelectVisit} />
        </View>
      )}
      {isDirectionsOpen && (
        <DirectionsSheet
          name={visit.name}
          coordinates={coordinates}
          onClose={() => setIsDirectionsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  // The negative margins offset the blank part of each control's touch target.
  closeButton: { alignSelf: 'flex-start', marginHorizontal: -spacing.md },
  chooser: { marginVertical: -spacing.sm },
});
