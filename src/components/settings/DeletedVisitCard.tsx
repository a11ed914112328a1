// A deleted visit with its entry count, the days until its purge, and Restore.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PillGroup } from '@/components/ChipGroup';
import { IconParagraph } from '@/components/IconParagraph';
import { Pill } from '@/components/Pill';
import { getVisitAppearance } from '@/components/visits/visitAppearance';
import { t } from '@/i18n';
import { getShortAddress } from '@/models/address';
import type { DeletedVisit } from '@/models/deletedVisits';
import { sizes, spacing } from '@/ui/tokens';

interface DeletedVisitCardProps extends DeletedVisit {
  onRestore: () => void;
}

const WARNING_DAY_COUNT = 3;

export function DeletedVisitCard({
  visit,
  entryCount,
  remainingDayCount,
  onRestore,
}: DeletedVisitCardProps): ReactElement {
  return (
    <Card>
      <IconParagraph
        {...getVisitAppearance(visit.type, [])}
        title={visit.name}
        message={getShortAddress(visit.address) || t('visits.noAddress')}
      />
      <View style={styles.footer}>
        <View style={styles.pills}>
          <PillGroup>
            <Pill
              swatch={remainingDayCount <= WARNING_DAY_COUNT ? 'red' : 'amber'}
              label={t('settings.recentlyDeleted.daysLeft', { count: remainingDayCount })}
            />
            <Pill swatch="slate" label={t('journal.entryCount', { count: entryCount })} />
          </PillGroup>
        </View>
        <Button
          variant="tonal"
          icon="arrow-undo-outline"
          label={t('settings.recentlyDeleted.restore')}
          aria-label={t('settings.recentlyDeleted.restoreLabel', { name: visit.name })}
          onPress={onRestore}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  pills: { flex: 1, minWidth: '50%' },
  button: { minHeight: sizes.touchTarget },
});
