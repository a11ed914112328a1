// The entry editor's form and lifecycle. Every change is stored as a draft until the editor closes.
import { zodResolver } from '@hookform/resolvers/zod';
import { use, useEffect, useRef } from 'react';
import { type FieldErrors, useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { t } from '@/i18n';
import {
  hasChanges,
  type JournalDraft,
  settlesPlanWithBlankEntry,
  shouldHaveReminder,
} from '@/models/journalDraft';
import { createJournalEntrySchema, type JournalEntryValues } from '@/models/journalEntryForm';
import type { JournalEntry } from '@/models/records';
import { deleteJournalEntry } from '@/store/journalActions';
import { removeDraft, saveDraftAsEntry, writeDraft } from '@/store/journalDraftActions';

import { useConfirm } from './useConfirm';
import { type Editor, useEditor } from './useEditor';
import { useSession } from './useSession';
import { HideSnackbarContext, useSnackbar } from './useSnackbar';
import { useUpdatePlanReminder } from './useUpdatePlanReminder';
import { useVisitSummary } from './useVisits';

export type JournalEntryForm = UseFormReturn<JournalEntryValues>;

interface JournalEntryEditor {
  form: JournalEntryForm;
  editor: Editor;
  saveEntry: () => Promise<void>;
  deleteEntry: (entry: JournalEntry) => Promise<void>;
}

/** A draft is only a backup of the form. Save reports a storage failure, and keeps the text. */
function ignoreDraftError(): void {}

export function useJournalEntryEditor(draft: JournalDraft): JournalEntryEditor {
  const session = useSession();
  const summary = useVisitSummary(draft.visitId);
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const hideSnackbar = use(HideSnackbarContext);
  const updatePlanReminder = useUpdatePlanReminder();
  // Dismissing the keyboard can commit an autocorrection, which must not store the draft again.
  const isClosingRef = useRef(false);

  const form = useForm({
    resolver: zodResolver(createJournalEntrySchema(draft.initialValues.at)),
    defaultValues: draft.values,
    mode: 'onChange',
  });
  const { control, subscribe, handleSubmit } = form;
  const isDirty = useWatch({
    control,
    compute: (values: JournalEntryValues) => hasChanges(draft.initialValues, values),
  });
  const editor = useEditor({ isDirty, onDiscard: closeDraft });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const shouldKeep = !isClosingRef.current && hasChanges(draft.initialValues, values);
          const updateStorage = shouldKeep ? writeDraft : removeDraft;
          updateStorage(session, { ...draft, values }).catch(ignoreDraftError);
        },
      }),
    [subscribe, session, draft],
  );

  async function closeDraft(): Promise<void> {
    isClosingRef.current = true;
    await removeDraft(session, draft).catch(ignoreDraftError);
  }

  async function finishChange(entryId: string, shouldRemind: boolean): Promise<void> {
    await closeDraft();
    if (summary) {
      // `summary` is from the render before the write.
      await updatePlanReminder({ previousSummary: summary, entryId, shouldRemind });
    }
    editor.finish();
  }

  function confirmBlankEntry(): Promise<boolean> {
    return confirm({
      title: t('journal.editor.blankTitle'),
      message: t('journal.editor.blankMessage'),
      confirmLabel: t('journal.editor.saveBlank'),
      cancelLabel: t('common.discardDialog.cancel'),
    });
  }

  async function saveValues(values: JournalEntryValues): Promise<void> {
    const currentDraft = { ...draft, values };
    const needsConfirmation = summary && settlesPlanWithBlankEntry(currentDraft, summary);
    if (needsConfirmation && !(await confirmBlankEntry())) {
      return;
    }
    const entryId = await saveDraftAsEntry(session, currentDraft);
    await finishChange(entryId, summary !== undefined && shouldHaveReminder(currentDraft, summary));
  }

  // An invalid text field takes the focus and scrolls into view, but a date row cannot.
  function reportDateError(errors: FieldErrors<JournalEntryValues>): void {
    if (errors.at || errors.nextVisitAt) {
      showSnackbar(t('journal.editor.checkDates'));
    }
  }

  async function saveEntry(): Promise<void> {
    // The message of a previous, refused save would outlive the editor.
    hideSnackbar();
    await handleSubmit(saveValues, reportDateError)();
  }

  async function deleteEntry(entry: JournalEntry): Promise<void> {
    await deleteJournalEntry(session, entry);
    await finishChange(entry.id, false);
  }

  return { form, editor, saveEntry, deleteEntry };
}
