// What was discussed, with the plan that the previous conversation left.
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { useAuthorName } from '@/hooks/useAuthorName';
import type { JournalEntryForm } from '@/hooks/useJournalEntryEditor';
import { t } from '@/i18n';
import { findPreviousPlan } from '@/models/journal';
import type { JournalEntry } from '@/models/records';
import { spacing } from '@/ui/tokens';

import { ExpandableText } from './ExpandableText';

interface TopicsCardProps {
  form: JournalEntryForm;
  /** The visit's journal without the entry that is being edited. */
  otherEntries: readonly JournalEntry[];
  autoFocus: boolean;
}

function PreviousPlan({ entry }: { entry: JournalEntry }): ReactElement {
  const name = useAuthorName(entry);
  const text = t('journal.editor.previousPlan', { name, plan: entry.followUpPlan });
  return <ExpandableText variant="caption" color="textSecondary" text={text} />;
}

export function TopicsCard({ form, otherEntries, autoFocus }: TopicsCardProps): ReactElement {
  const { control } = form;
  const [at, outcome] = useWatch({ control, name: ['at', 'outcome'] });
  const isConversation = outcome === 'conversation';
  const planEntry = isConversation ? findPreviousPlan(otherEntries, at) : null;

  return (
    <Card style={styles.card}>
      <FormTextField
        multiline
        control={control}
        name="topics"
        autoFocus={autoFocus}
        label={t(isConversation ? 'journal.editor.topics' : 'journal.editor.note')}
        placeholder={isConversation ? t('journal.editor.topicsPlaceholder') : undefined}
      />
      {planEntry && <PreviousPlan entry={planEntry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
