// Gives a follow-up a new date, or clears it. Both can be undone from the snackbar.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { FormError } from '@/components/FormError';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNow } from '@/hooks/useNow';
import { useReminderPermissions } from '@/hooks/useReminderPermissions';
import { useSession } from '@/hooks/useSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { t } from '@/i18n';
import { formatDateTime } from '@/i18n/dates';
import type { FollowUp } from '@/models/followUps';
import { createRescheduleSchema, getRescheduleValues } from '@/models/rescheduling';
import { clearFollowUp, rescheduleFollowUp, type Undo } from '@/store/followUpActions';
import { playSaveHaptic } from '@/ui/haptics';

import { FutureDateField } from './FutureDateField';
import { RemindMeRow } from './RemindMeRow';

interface RescheduleSheetProps {
  followUp: FollowUp;
  onClose: () => void;
}

export function RescheduleSheet({ followUp, onClose }: RescheduleSheetProps): ReactElement {
  const { summary, plan, status } = followUp;
  const session = useSession();
  const now = useNow();
  const showSnackbar = useSnackbar();
  const { requestPermission } = useReminderPermissions();
  const { run, errorMessage } = useAsyncAction('inline');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createRescheduleSchema(plan)),
    defaultValues: getRescheduleValues(followUp, now),
  });
  const dueAt = useWatch({ control, name: 'dueAt' });
  const { value: shouldRemind, onChange: setShouldRemind } = useController({
    control,
    name: 'shouldRemind',
  }).field;

  function closeWithUndo(message: string, undo: Undo): void {
    playSaveHaptic();
    onClose();
    showSnackbar(message, { label: t('common.undo'), onPress: undo });
  }

  const saveDate = handleSubmit(async (values) => {
    const undo = await rescheduleFollowUp(session, followUp, values);
    closeWithUndo(
      t('followUps.rescheduled', { dateTime: formatDateTime(values.dueAt, now) }),
      undo,
    );
    if (values.shouldRemind) {
      await requestPermission();
    }
  });

  async function clearDate(): Promise<void> {
    const undo = await clearFollowUp(session, followUp);
    closeWithUndo(t(plan?.followUpPlan ? 'followUps.clearedWithPlan' : 'followUps.cleared'), undo);
  }

  return (
    <BottomSheet
      title={t(status === 'undated' ? 'followUps.chooseDay' : 'followUps.reschedule')}
      subtitle={summary.visit.name}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <FutureDateField
        control={control}
        name="dueAt"
        label={t(plan ? 'followUps.nextVisit' : 'reminders.title')}
      />
      {plan && <RemindMeRow nextVisitAt={dueAt} value={shouldRemind} onChange={setShouldRemind} />}
      <FormError message={errorMessage} />
      <Button label={t('common.save')} onPress={() => run(saveDate)} />
      {status !== 'undated' && (
        <Button variant="destructive" label={t('followUps.clear')} onPress={() => run(clearDate)} />
      )}
    </BottomSheet>
  );
}
