// Connects the notification schedule to whoever is signed in on the device.
import { NotificationReconciler } from '@/lib/notifications/NotificationReconciler';
import { getPermissionStore } from '@/lib/notifications/permissions';
import { listExpectedNotifications } from '@/lib/notifications/reconcileNotifications';
import type { Notifier } from '@/services/Notifier';

import type { Device } from './device';
import type { Session } from './session';

interface ReminderWatcher {
  /** Resolves once this run and every earlier one has finished. Never rejects. */
  updateSchedule(): Promise<void>;
  stopWatching(): void;
}

/**
 * Reconciles at once, and after each change of session, visits or permissions.
 *
 * Only a sign-out clears the schedule. After a refused token the user's data stays on the device,
 * and so do their notifications, until the next sign-in reconciles them.
 */
export function watchReminders(device: Device, notifier: Notifier): ReminderWatcher {
  const reconciler = new NotificationReconciler(notifier);
  let unsubscribeFromSession: (() => void) | undefined;

  async function updateSchedule(): Promise<void> {
    const { session, loadStatus, expiredEmail } = device.store.getState();
    if (session) {
      await reconciler.reconcileSchedule(() =>
        listExpectedNotifications(session.store.getState().summaries, session.deviceId),
      );
    } else if (loadStatus === 'loaded' && expiredEmail === null) {
      await reconciler.clearSchedule();
    }
  }

  function watchSession(session: Session | null): void {
    unsubscribeFromSession?.();
    unsubscribeFromSession = session?.store.subscribe((state, previousState) => {
      if (state.summaries !== previousState.summaries) {
        void updateSchedule();
      }
    });
    void updateSchedule();
  }

  const unsubscribeFromDevice = device.store.subscribe(({ session, loadStatus }, previous) => {
    if (session !== previous.session || loadStatus !== previous.loadStatus) {
      watchSession(session);
    }
  });
  const unsubscribeFromPermissions = getPermissionStore(notifier).subscribe(updateSchedule);
  watchSession(device.store.getState().session);

  return {
    updateSchedule,
    stopWatching() {
      unsubscribeFromDevice();
      unsubscribeFromPermissions();
      unsubscribeFromSession?.();
    },
  };
}
