// Follow-ups as a virtualized list: Overdue, Today and Upcoming, then the plans without a date.
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { SectionHeading } from '@/components/SectionHeading';
import { t } from '@/i18n';
import {
  countDatedFollowUps,
  DUE_STATUSES,
  type DueStatus,
  type FollowUp,
  type FollowUpGroups,
} from '@/models/followUps';
import { spacing } from '@/ui/tokens';

import { FollowUpRow } from './FollowUpRow';
import { RescheduleSheet } from './RescheduleSheet';

interface FollowUpListProps {
  groups: FollowUpGroups;
  /** Shown while no follow-up has a date. */
  emptyState: ReactElement;
}

type ListItem =
  | { type: 'heading'; key: DueStatus }
  | { type: 'toggle'; key: 'undated' }
  | { type: 'row'; key: string; followUp: FollowUp };

function buildRows(followUps: FollowUp[]): ListItem[] {
  return followUps.map((followUp) => ({ type: 'row', key: followUp.summary.visit.id, followUp }));
}

function buildItems(groups: FollowUpGroups, isUndatedExpanded: boolean): ListItem[] {
  const items = DUE_STATUSES.filter((status) => groups[status].length > 0).flatMap(
    (status): ListItem[] => [{ type: 'heading', key: status }, ...buildRows(groups[status])],
  );
  if (groups.undated.length > 0) {
    items.push({ type: 'toggle', key: 'undated' });
  }
  return isUndatedExpanded ? items.concat(buildRows(groups.undated)) : items;
}

export function FollowUpList({ groups, emptyState }: FollowUpListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasDated = countDatedFollowUps(groups) > 0;
  const hasUndated = groups.undated.length > 0;
  // Collapsed beside dated follow-ups, so that a cleared one, whose text remains, leaves the view.
  const [isUndatedExpanded, setIsUndatedExpanded] = useState(!hasDated && hasUndated);
  const [editedVisitId, setEditedVisitId] = useState<string | null>(null);
  const items = buildItems(groups, isUndatedExpanded);
  const editedItem = items.find(({ key }) => key === editedVisitId);
  if (editedVisitId !== null && !editedItem) {
    // A sync removed the row. Its sheet must not open again if the row returns.
    setEditedVisitId(null);
  }

  function renderContent(item: ListItem): ReactElement {
    switch (item.type) {
      case 'heading': {
        const title = t(`followUps.sections.${item.key}`);
        const count = groups[item.key].length;
        return <SectionHeading title={t('followUps.sectionHeading', { title, count })} />;
      }
      case 'toggle':
        return (
          <Button
            variant="text"
            icon={isUndatedExpanded ? 'chevron-up' : 'chevron-down'}
            label={t('followUps.counts.undated', { count: groups.undated.length })}
            aria-expanded={isUndatedExpanded}
            onPress={() => setIsUndatedExpanded(!isUndatedExpanded)}
          />
        );
      case 'row':
        return <FollowUpRow followUp={item.followUp} onReschedule={setEditedVisitId} />;
    }
  }

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) => <View style={styles.item}>{renderContent(item)}</View>}
        // Anchoring to a row would scroll the list after it when it is rescheduled.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingTop: spacing.md,
          paddingBottom: insets.bottom + spacing.md,
        }}
        ListHeaderComponent={items.some(({ type }) => type === 'row') ? null : emptyState}
      />
      {editedItem?.type === 'row' && (
        <RescheduleSheet followUp={editedItem.followUp} onClose={() => setEditedVisitId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
