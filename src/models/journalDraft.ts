// A draft is the state of the entry editor, stored so that it survives the app being killed.
import {
  getEntryFields,
  getEntryValues,
  isBlankConversation,
  type JournalEntryFields,
  type JournalEntryValues,
} from './journalEntryForm';
import { getChangedFields } from './mutations';
import type { JournalEntry } from './records';
import { findPlanReminder } from './reminders';
import type { VisitSummary } from './visitSummary';

export interface JournalDraft {
  visitId: string;
  /** Null for a new entry. */
  editedEntryId: string | null;
  /** The id for the entry that a save creates, assigned early so that it identifies its draft. */
  newEntryId: string;
  /** The values with which the editor first opened. */
  initialValues: JournalEntryValues;
  values: JournalEntryValues;
}

export function hasChanges<Values extends object>(initial: Values, current: Values): boolean {
  return Object.keys(getChangedFields(initial, current)).length > 0;
}

/** The record fields that the user changed. */
export function getDraftChanges(draft: JournalDraft): Partial<JournalEntryFields> {
  return getChangedFields(getEntryFields(draft.initialValues), getEntryFields(draft.values));
}

/** True when the app was killed after saving the entry and before removing its draft. */
export function isDraftSaved(draft: JournalDraft, journal: readonly JournalEntry[]): boolean {
  const entry = journal.find(({ id }) => id === draft.editedEntryId);
  if (!entry) {
    return journal.some(({ id }) => id === draft.newEntryId);
  }
  const savedValues = getEntryValues(entry, false);
  return !hasChanges(savedValues, { ...savedValues, ...getDraftChanges(draft) });
}

/** Whether saving would add a conversation that says nothing, and so settle `openPlan`. */
export function settlesPlanWithBlankEntry(
  { editedEntryId, values }: JournalDraft,
  { openPlan }: VisitSummary,
): boolean {
  const followsPlan = openPlan !== null && Date.parse(values.at) >= Date.parse(openPlan.at);
  return editedEntryId === null && followsPlan && isBlankConversation(getEntryFields(values));
}

/**
 * The "Remind me" choice. An edit that changed neither it nor the next-visit date keeps the entry's
 * current reminder, which may have been set or cancelled since the editor opened.
 */
export function shouldHaveReminder(
  { editedEntryId, initialValues, values }: JournalDraft,
  { journal, reminders }: VisitSummary,
): boolean {
  const { nextVisitAt, shouldRemind } = values;
  const entry = journal.find(({ id }) => id === editedEntryId);
  const isUnchanged =
    nextVisitAt === initialValues.nextVisitAt && shouldRemind === initialValues.shouldRemind;
  if (entry && isUnchanged) {
    return findPlanReminder(reminders, entry) !== null;
  }
  return shouldRemind && nextVisitAt !== null;
}
