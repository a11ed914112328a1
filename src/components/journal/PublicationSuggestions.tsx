// Chips for the publications that the user and their family place most, narrowed while typing.
import { type ReactElement, useMemo, useState } from 'react';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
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
    <ChipGroup>
      {suggestions.map(({ key, title }) => (
        <Chip
          key={key}
          label={title}
          secondaryText={formatPlacement(key)}
          accessibilityHint={t('journal.editor.addPublication')}
          onPress={() => onSelect(title)}
        />
      ))}
    </ChipGroup>
  );
}
