// Visit Detail's four action tiles, and the sheets that two of them open.
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { DirectionsSheet } from '@/components/map/DirectionsSheet';
import { ReminderSheet } from '@/components/reminders/ReminderSheet';
import { t } from '@/i18n';
import { getVisitCoordinates } from '@/models/coordinates';
import type { VisitSummary } from '@/models/visitSummary';
import type { StackNavigation } from '@/navigation/routes';
import { spacing } from '@/ui/tokens';

import { ActionTile } from './ActionTile';

// The window width, at the default text size, below which a word no longer fits its tile.
const MIN_SINGLE_ROW_WIDTH = 320;

export function VisitActions({ summary }: { summary: VisitSummary }): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { width, fontScale } = useWindowDimensions();
  const [openSheet, setOpenSheet] = useState<'reminder' | 'directions' | null>(null);
  const { id: visitId, name } = summary.visit;
  const coordinates = getVisitCoordinates(summary.visit);
  const hasTwoRows = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  const tileStyle = hasTwoRows && styles.halfWidthTile;

  return (
    <View>
      <View style={styles.tiles}>
        <ActionTile
          isPrimary
          icon="add"
          label={t('journal.detail.addEntry')}
          style={tileStyle}
          onPress={() => navigation.navigate('JournalEntryEditor', { visitId })}
        />
        <ActionTile
          icon="alarm-outline"
          label={t('journal.detail.setReminder')}
          style={tileStyle}
          onPress={() => setOpenSheet('reminder')}
        />
        <ActionTile
          icon="navigate-outline"
          label={t('journal.detail.directions')}
          disabled={!coordinates}
          accessibilityHint={coordinates ? undefined : t('journal.detail.addLocation')}
          style={tileStyle}
          onPress={() => setOpenSheet('directions')}
        />
        <ActionTile
          icon="create-outline"
          label={t('common.edit')}
          style={tileStyle}
          onPress={() => navigation.navigate('VisitEditor', { visitId })}
        />
      </View>
      {!coordinates && (
        <Button
          variant="text"
          icon="location-outline"
          label={t('journal.detail.addLocation')}
          style={[styles.hint, !hasTwoRows && styles.hintBeneathThirdTile]}
          onPress={() => navigation.navigate('VisitLocation', { visitId })}
        />
      )}
      {openSheet === 'reminder' && (
        <ReminderSheet summary={summary} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'directions' && coordinates && (
        <DirectionsSheet name={name} coordinates={coordinates} onClose={() => setOpenSheet(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  halfWidthTile: { flexBasis: '40%' },
  hint: { marginBottom: -spacing.md },
  hintBeneathThirdTile: { marginLeft: '25%' },
});
