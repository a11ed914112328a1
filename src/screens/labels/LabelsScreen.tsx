// The Labels tab: each label in use, with its number of visits.
import { Fragment, type ReactElement, useMemo } from 'react';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { LabelRow } from '@/components/labels/LabelRow';
import { SectionHeading } from '@/components/SectionHeading';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { TabScreen } from '@/components/TabScreen';
import { useFocusedValue } from '@/hooks/useFocusedValue';
import { useSessionState } from '@/hooks/useSession';
import { useLabels } from '@/hooks/useVisits';
import { t } from '@/i18n';
import { buildLabelSections } from '@/models/labelUsage';
import type { TabScreenProps } from '@/navigation/routes';

export function LabelsScreen({ navigation }: TabScreenProps<'Labels'>): ReactElement {
  const labels = useLabels();
  const summaries = useFocusedValue(useSessionState((state) => state.summaries));
  const user = useFocusedValue(useSessionState((state) => state.user));
  const hasSynced = useSessionState((state) => state.lastSyncedAt !== null);
  const sections = useMemo(
    () => buildLabelSections(labels, { summaries, user }),
    [labels, summaries, user],
  );
  const isEmpty = sections.length === 0;
  const hasUsedLabel = summaries.some((summary) => summary.labels.length > 0);
  const addLabel = (): void => navigation.navigate('LabelEditor');

  return (
    <TabScreen title={t('labels.title')} addButton={{ label: t('labels.add'), onPress: addLabel }}>
      <OfflineNotice message={t('sync.banner.offline')} />
      {isEmpty && !hasSynced && <FirstSyncState section="labels" />}
      {isEmpty && hasSynced && (
        <EmptyState
          icon="pricetags"
          swatch="purple"
          title={t('labels.empty.title')}
          message={t('labels.empty.message')}
          action={{ label: t('labels.empty.action'), icon: 'add', onPress: addLabel }}
        />
      )}
      {!isEmpty && (
        <AppText variant="bodySmall" color="textSecondary">
          {t(hasUsedLabel ? 'labels.hint' : 'labels.unusedHint')}
        </AppText>
      )}
      {sections.map(({ scopeId, usages }) => (
        <Fragment key={scopeId}>
          {user.familyId !== null && (
            <SectionHeading
              title={t(
                scopeId === user.familyId ? 'labels.familySection' : 'labels.personalSection',
              )}
            />
          )}
          {usages.map((usage) => (
            <LabelRow key={usage.label.id} usage={usage} />
          ))}
        </Fragment>
      ))}
    </TabScreen>
  );
}
