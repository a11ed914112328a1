// Updates a visit's reminders after a journal entry was saved or deleted.
import { getErrorMessage, isKnownError, t } from '@/i18n';
import { findPlanReminder } from '@/models/reminders';
import { type EntryChange, updatePlanReminder } from '@/store/planReminderActions';
import { ReminderError } from '@/store/reminderActions';
import type { Session } from '@/store/session';

import { useReminderPermissions } from './useReminderPermissions';
import { useSession } from './useSession';
import { useSnackbar } from './useSnackbar';

function hasEntryReminder(session: Session, { previousSummary, entryId }: EntryChange): boolean {
  const summary = session.store.getState().summariesById.get(previousSummary.visit.id);
  const entry = summary?.journal.find(({ id }) => id === entryId);
  return findPlanReminder(summary?.reminders ?? [], entry) !== null;
}

function getFailureMessage(error: unknown): string {
  return error instanceof ReminderError
    ? t(`reminders.entryFailures.${error.code}`)
    : t('reminders.entryFailures.other', { reason: getErrorMessage(error) });
}

/** The function never rejects: the entry is already saved, so a failure goes to a snackbar. */
export function useUpdatePlanReminder(): (change: EntryChange) => Promise<void> {
  const session = useSession();
  const showSnackbar = useSnackbar();
  const { requestPermission } = useReminderPermissions();

  return async (change) => {
    try {
      await updatePlanReminder(session, change);
      if (hasEntryReminder(session, change)) {
        void requestPermission();
      }
    } catch (error) {
      if (!isKnownError(error)) {
        console.error(error);
      }
      showSnackbar(getFailureMessage(error));
    }
  };
}
