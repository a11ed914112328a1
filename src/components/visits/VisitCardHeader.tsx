// The top row of a visit's card: its tile, name and short address.
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { t } from '@/i18n';
import { getShortAddress } from '@/models/address';
import type { VisitSummary } from '@/models/visitSummary';
import { spacing } from '@/ui/tokens';

import { getVisitAppearance } from './visitAppearance';

interface VisitCardHeaderProps {
  summary: VisitSummary;
  /** The width left free for the card's corner action. */
  paddingRight: number;
}

// At 100% text size. In a narrower window, a name beside the tile breaks inside its words.
const MIN_WIDTH_WITH_TILE = 220;

export function VisitCardHeader({ summary, paddingRight }: VisitCardHeaderProps): ReactElement {
  const { visit, labels } = summary;
  const { width, fontScale } = useWindowDimensions();
  const hasTile = width / fontScale >= MIN_WIDTH_WITH_TILE;

  return (
    <View style={[styles.header, { paddingRight }]}>
      {hasTile && <IconTile {...getVisitAppearance(visit.type, labels)} />}
      <View style={styles.titles}>
        <AppText variant="cardTitle" numberOfLines={3}>
          {visit.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {getShortAddress(visit.address) || t('visits.noAddress')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1 },
});
