// The search field and filter chips that the Dashboard and the Map share.
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipScrollRow } from '@/components/ChipScrollRow';
import { SearchField } from '@/components/SearchField';
import { useSession, useSessionState } from '@/hooks/useSession';
import { useLabels } from '@/hooks/useVisits';
import { t } from '@/i18n';
import { getMatchingLabelIds } from '@/models/filter';
import { getDistinctLabels } from '@/models/labels';
import { getDefaultScopeId } from '@/models/scopes';
import { toggleLabelFilter, updateFilter } from '@/store/filterActions';
import { spacing } from '@/ui/tokens';

import { LabelChip } from './LabelChip';

export function VisitFilterBar(): ReactElement {
  const session = useSession();
  const { query, labelIds, isFavouritesOnly } = useSessionState((state) => state.filter);
  const scopeId = useSessionState((state) => getDefaultScopeId(state.user));
  const labels = useLabels();
  const distinctLabels = useMemo(() => getDistinctLabels(labels, scopeId), [labels, scopeId]);
  const selectedIds = getMatchingLabelIds(labelIds, labels);

  return (
    <View style={styles.bar}>
      <View style={styles.search}>
        <SearchField
          placeholder={t('dashboard.filters.search')}
          value={query}
          onChangeText={(text) => updateFilter(session, { query: text })}
        />
      </View>
      <ChipScrollRow>
        <Chip
          label={t('dashboard.filters.favouritesOnly')}
          icon={isFavouritesOnly ? 'star' : 'star-outline'}
          swatch="amber"
          isSelected={isFavouritesOnly}
          onPress={() => updateFilter(session, { isFavouritesOnly: !isFavouritesOnly })}
        />
        {distinctLabels.map((label) => (
          <LabelChip
            key={label.id}
            label={label}
            isSelected={selectedIds.includes(label.id)}
            onPress={() => toggleLabelFilter(session, label.id)}
          />
        ))}
      </ChipScrollRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm },
  search: { paddingHorizontal: spacing.lg },
});
