// The form for a new or existing journal entry, starting from `draft`.
import { type ReactElement, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EditorScreen } from '@/components/EditorScreen';
import { FormTextField } from '@/components/FormTextField';
import { NoticeBanner } from '@/components/NoticeBanner';
import { VisitUnavailableNotice } from '@/components/visits/VisitUnavailableNotice';
import { useConfirm } from '@/hooks/useConfirm';
import { useJournalEntryEditor } from '@/hooks/useJournalEntryEditor';
import { useVisitSummary } from '@/hooks/useVisits';
import { t } from '@/i18n';
import { formatTime, formatWeekdayDate } from '@/i18n/dates';
import { hasChanges, type JournalDraft } from '@/models/journalDraft';
import type { JournalEntry } from '@/models/records';
import { sizes } from '@/ui/tokens';

import { EntryDateCard } from './EntryDateCard';
import { NextVisitField } from './NextVisitField';
import { PublicationsCard } from './PublicationsCard';
import { TopicsCard } from './TopicsCard';

export function EntryEditor({ draft }: { draft: JournalDraft }): ReactElement {
  const { visitId, editedEntryId, initialValues } = draft;
  const confirm = useConfirm();
  const { form, editor, saveEntry, deleteEntry } = useJournalEntryEditor(draft);
  const [isDeletionConfirmed, setIsDeletionConfirmed] = useState(false);
  const outcome = useWatch({ control: form.control, name: 'outcome' });
  const summary = useVisitSummary(visitId);
  const journal = summary?.journal;
  const editedEntry = journal?.find(({ id }) => id === editedEntryId);
  const otherEntries = useMemo(
    () => journal?.filter(({ id }) => id !== (editedEntryId ?? draft.newEntryId)) ?? [],
    [journal, editedEntryId, draft.newEntryId],
  );
  const isNew = editedEntryId === null;
  const isRestored = hasChanges(initialValues, draft.values);
  const isDeletedElsewhere = summary && !isNew && !editedEntry && !isDeletionConfirmed;

  async function confirmDeletion(entry: JournalEntry): Promise<void> {
    const isConfirmed = await confirm({
      title: t('journal.editor.deleteTitle'),
      message: t('journal.editor.deleteMessage', {
        date: formatWeekdayDate(entry.at, new Date()),
        time: formatTime(entry.at),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsDeletionConfirmed(true);
      await editor.run(() => deleteEntry(entry));
    }
  }

  return (
    <EditorScreen
      editor={editor}
      title={t(isNew ? 'journal.editor.newTitle' : 'journal.editor.editTitle')}
      subtitle={summary?.visit.name}
      blockingNotice={summary ? null : <VisitUnavailableNotice visitId={visitId} />}
      onSave={saveEntry}
    >
      {isDeletedElsewhere && (
        <NoticeBanner tone="warning" message={t('journal.editor.entryDeleted')} />
      )}
      {isRestored && <NoticeBanner icon="create-outline" message={t('journal.draft.restored')} />}
      <EntryDateCard form={form} hasOutcomeChoice={initialValues.outcome === 'not_at_home'} />
      <TopicsCard form={form} otherEntries={otherEntries} autoFocus={isNew && !isRestored} />
      <PublicationsCard form={form} otherEntries={otherEntries} />
      {outcome === 'conversation' && (
        <Card>
          <FormTextField
            multiline
            control={form.control}
            name="followUpPlan"
            label={t('journal.editor.plan')}
            placeholder={t('journal.editor.planPlaceholder')}
            style={styles.planInput}
          />
          <NextVisitField form={form} />
        </Card>
      )}
      {editedEntry && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('journal.editor.delete')}
          onPress={() => void confirmDeletion(editedEntry)}
        />
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  planInput: { minHeight: sizes.touchTarget },
});
