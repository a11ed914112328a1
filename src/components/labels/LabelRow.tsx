// A label with its usage count and any refused changes. It leads to its visits and to its editor.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { NoticeBanner } from '@/components/NoticeBanner';
import { useSession, useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import type { LabelUsage } from '@/models/labelUsage';
import type { TabScreenProps } from '@/navigation/routes';
import { clearFilter, toggleLabelFilter } from '@/store/filterActions';
import { getSwatchName } from '@/ui/swatches';
import { spacing } from '@/ui/tokens';

export function LabelRow({ label, visitCount }: LabelUsage): ReactElement {
  const navigation = useNavigation<TabScreenProps<'Labels'>['navigation']>();
  const session = useSession();
  const rejectionCount = useSessionState(
    ({ rejections }) => rejections.filter(({ mutation }) => mutation.recordId === label.id).length,
  );
  const isUsed = visitCount > 0;

  function showVisits(): void {
    clearFilter(session);
    toggleLabelFilter(session, label.id);
    navigation.navigate('Dashboard');
  }

  return (
    <Card isList style={styles.card}>
      <ListRow
        leading={<IconTile icon="pricetag" swatch={getSwatchName(label.color)} />}
        title={label.name}
        titleVariant="cardTitle"
        subtitle={isUsed ? t('labels.visitCount', { count: visitCount }) : t('labels.unused')}
        onPress={isUsed ? showVisits : undefined}
        action={
          <IconButton
            variant="muted"
            icon="create-outline"
            label={t('labels.editLabel', { name: label.name })}
            onPress={() => navigation.navigate('LabelEditor', { labelId: label.id })}
          />
        }
      />
      {rejectionCount > 0 && (
        <View style={styles.rejection}>
          <NoticeBanner
            tone="error"
            message={t('dashboard.sync.rejectedCount', { count: rejectionCount })}
            action={{
              label: t('dashboard.sync.review'),
              onPress: () => navigation.navigate('Rejections'),
            }}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
  rejection: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
