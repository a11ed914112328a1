// A label with its usage count and any refused changes. It leads to its visits and to its editor.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import { useSession, useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import type { LabelUsage } from '@/models/labelUsage';
import type { TabScreenProps } from '@/navigation/routes';
import { clearFilter, toggleLabelFilter } from '@/store/filterActions';
import { getSwatchName } from '@/ui/swatches';

function formatUsage({ visitCount, otherScopeVisitCount }: LabelUsage, isShared: boolean): string {
  if (visitCount === 0) {
    return t('labels.unused');
  }
  const visits = t('labels.visitCount', { count: visitCount });
  if (otherScopeVisitCount === 0) {
    return visits;
  }
  return t(isShared ? 'labels.withPersonalVisits' : 'labels.withFamilyVisits', {
    visits,
    otherScopeVisitCount,
  });
}

export function LabelRow({ usage }: { usage: LabelUsage }): ReactElement {
  const { label, visitCount } = usage;
  const navigation = useNavigation<TabScreenProps<'Labels'>['navigation']>();
  const session = useSession();
  const isShared = useSessionState((state) => state.user.familyId === label.scopeId);

  function showVisits(): void {
    clearFilter(session);
    toggleLabelFilter(session, label.id);
    navigation.navigate('Dashboard');
  }

  function openEditor(): void {
    navigation.navigate('LabelEditor', { labelId: label.id });
  }

  return (
    <>
      <Card isList style={styles.card}>
        <ListRow
          leading={<IconTile icon="pricetag" swatch={getSwatchName(label.color)} />}
          title={label.name}
          titleVariant="cardTitle"
          subtitle={formatUsage(usage, isShared)}
          onPress={visitCount > 0 ? showVisits : openEditor}
          action={
            <IconButton
              variant="muted"
              icon="create-outline"
              label={t('labels.editLabel', { name: label.name })}
              onPress={openEditor}
            />
          }
        />
      </Card>
      <RejectionNotice subjectId={label.id} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
});
