// Sets a reminder for a visit, or changes or cancels an existing one.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { FormError } from '@/components/FormError';
import { FormTextField } from '@/components/FormTextField';
import { NoticeBanner } from '@/components/NoticeBanner';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNow } from '@/hooks/useNow';
import { useReminderPermissions } from '@/hooks/useReminderPermissions';
import { useSession } from '@/hooks/useSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { t } from '@/i18n';
import type { Reminder } from '@/models/records';
import { findFiredReminder, getDefaultFireAt, reminderFormSchema } from '@/models/reminders';
import type { VisitSummary } from '@/models/visitSummary';
import {
  cancelReminder,
  createReminder,
  restoreReminder,
  updateReminder,
} from '@/store/reminderActions';
import { playSaveHaptic } from '@/ui/haptics';

import { FutureDateField } from './FutureDateField';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';

interface ReminderSheetProps {
  summary: VisitSummary;
  /** Without it, the sheet sets a new reminder. */
  reminder?: Reminder;
  onClose: () => void;
}

export function ReminderSheet({ summary, reminder, onClose }: ReminderSheetProps): ReactElement {
  const session = useSession();
  const now = useNow();
  const showSnackbar = useSnackbar();
  const { requestPermission } = useReminderPermissions();
  const { run, errorMessage } = useAsyncAction('inline');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reminderFormSchema),
    defaultValues: {
      fireAt: reminder ? new Date(reminder.fireAt) : getDefaultFireAt(summary, now),
      message: reminder?.message ?? '',
    },
  });

  const saveReminder = handleSubmit(async (values) => {
    // A new reminder replaces one that has fired, which would otherwise keep the visit due.
    const replacedReminder = reminder ?? findFiredReminder(summary, now);
    if (replacedReminder) {
      await updateReminder(session, replacedReminder, values);
    } else {
      await createReminder(session, summary.visit.id, values);
    }
    playSaveHaptic();
    onClose();
    await requestPermission();
  });

  async function cancelWithUndo(cancelledReminder: Reminder): Promise<void> {
    await cancelReminder(session, cancelledReminder);
    onClose();
    showSnackbar(t('reminders.cancelled'), {
      label: t('common.undo'),
      onPress: () => restoreReminder(session, cancelledReminder),
    });
  }

  return (
    <BottomSheet
      title={t(reminder ? 'reminders.title' : 'reminders.newTitle')}
      subtitle={summary.visit.name}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      {reminder && reminder.deviceId !== session.deviceId && (
        <NoticeBanner icon="phone-portrait-outline" message={t('reminders.otherDeviceNotice')} />
      )}
      <ReminderPermissionNotice isPromptPending />
      <FutureDateField control={control} name="fireAt" label={t('reminders.when')} />
      <FormTextField
        control={control}
        name="message"
        label={t('reminders.message')}
        autoComplete="off"
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <FormError message={errorMessage} />
      <Button label={t('common.save')} onPress={() => run(saveReminder)} />
      {reminder && (
        <Button
          variant="destructive"
          label={t('reminders.cancel')}
          onPress={() => run(() => cancelWithUndo(reminder))}
        />
      )}
    </BottomSheet>
  );
}
