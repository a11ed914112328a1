// Chips for the publications that the user and their family place most, narrowed while typing.
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipScrollRow } from '@/components/ChipScrollRow';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import {
  getPlacedPublications,
  rankPublications,
  suggestPublications,
} from '@/models/publications';
import type { JournalEntry } from '@/models/records';
import { spacing } from '@/ui/tokens';

interface PublicationSuggestionsProps {
  query: string;
  addedTitles: readonly string[];
  /** The entries whose publications this person already has. */
  otherEntries: readonly JournalEntry[];
  onSelect: (title: string) => void;
}

export function PublicationSuggestions({
  query,
  addedTitles,
  otherEntries,
  onSelect,
}: PublicationSuggestionsProps): ReactElement | null {
  const now = useNow();
  const { store } = useSession();
  // Ranked once, so that a sync neither scans every journal again nor moves a chip before a tap.
  const [ranking] = useState(() =>
    rankPublications(store.getState().summaries.map(({ journal }) => journal)),
  );
  const placedPublications = useMemo(() => getPlacedPublications(otherEntries), [otherEntries]);
  const suggestions = suggestPublications(ranking, query, addedTitles);
  if (suggestions.length === 0) {
    return null;
  }

  function formatPlacement(key: string): string | undefined {
    const placedAt = placedPublications.find((placed) => placed.key === key)?.placedAt;
    return placedAt && t('journal.editor.placedOn', { date: formatDate(placedAt, now) });
  }

  return (
    // The key returns the row to its first chip when the query changes.
    <ChipScrollRow key={query} style={styles.row}>
      {suggestions.map(({ key, title }) => (
        <View key={key} style={styles.suggestion}>
          <Chip
            label={title}
            secondaryText={formatPlacement(key)}
            accessibilityHint={t('journal.editor.addPublication')}
            onPress={() => onSelect(title)}
          />
        </View>
      ))}
    </ChipScrollRow>
  );
}

const styles = StyleSheet.create({
  // Extends to the edges of the card, where a clipped chip shows that the row scrolls.
  row: { marginHorizontal: -spacing.lg },
  // The card's content width in a 320-point window. A longer title wraps, so its date stays in view.
  suggestion: { maxWidth: 256, justifyContent: 'center' },
});
