// The permissions that reminders need. Granting one here also schedules the waiting reminders.
import { useStore } from 'zustand';

import {
  getPermissionStore,
  type PermissionState,
  refreshPermissions,
} from '@/lib/notifications/permissions';
import { useServices } from '@/services/ServicesContext';

import { useAsyncAction } from './useAsyncAction';

interface ReminderPermissions extends PermissionState {
  /** Shows the system prompt, unless the user has answered it for good. Never rejects. */
  requestPermission: () => Promise<void>;
  /** Opens Android's "Alarms & reminders" settings. Never rejects. */
  requestExactAlarmPermission: () => Promise<void>;
}

export function useReminderPermissions(): ReminderPermissions {
  const { notifier } = useServices();
  const { run } = useAsyncAction();
  const state = useStore(getPermissionStore(notifier));

  return {
    ...state,
    requestPermission: () =>
      run(async () => {
        if ((await notifier.getPermission()) === 'undetermined') {
          await notifier.requestPermission();
        }
        await refreshPermissions(notifier);
      }),
    requestExactAlarmPermission: () =>
      run(async () => {
        await notifier.requestExactAlarmPermission();
        await refreshPermissions(notifier);
      }),
  };
}
