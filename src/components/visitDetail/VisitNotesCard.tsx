// The visit's notes, and the publications placed in its journal.
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { ExpandableText } from '@/components/journal/ExpandableText';
import { IconLine } from '@/components/journal/IconLine';
import { t } from '@/i18n';
import { getPlacedPublications } from '@/models/publications';
import type { VisitSummary } from '@/models/visitSummary';
import { spacing } from '@/ui/tokens';

export function VisitNotesCard({ summary }: { summary: VisitSummary }): ReactElement | null {
  const { visit, journal } = summary;
  const publications = useMemo(() => getPlacedPublications(journal), [journal]);
  const titles = publications.map(({ title }) => title).join(', ');
  if (!visit.notes && !titles) {
    return null;
  }

  return (
    <Card style={styles.card}>
      {visit.notes ? (
        <IconLine icon="document-text-outline">
          <ExpandableText text={visit.notes} />
        </IconLine>
      ) : null}
      {titles ? (
        <IconLine icon="book-outline">
          <ExpandableText text={t('journal.detail.publications', { titles })} />
        </IconLine>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
