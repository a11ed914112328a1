// Runs the changes to the system's notification schedule one at a time, in the order requested.
import type { Notifier, ScheduledNotification } from '@/services/Notifier';

import { refreshPermissions } from './permissions';
import { reconcileNotifications } from './reconcileNotifications';

export class NotificationReconciler {
  private queue = Promise.resolve();
  /** The exact-alarm permission under which every notification was last scheduled. */
  private wasExact: boolean | null = null;

  constructor(private readonly notifier: Notifier) {}

  /** Calls `listExpected` when the run starts, so that a queued run never uses stale data. */
  reconcileSchedule(listExpected: () => ScheduledNotification[]): Promise<void> {
    return this.enqueueTask(async () => {
      const { permission, hasExactAlarmPermission } = await refreshPermissions(this.notifier);
      if (permission !== 'granted') {
        return reconcileNotifications(this.notifier, listExpected(), 'none');
      }
      // Android still lists the alarms that a force-stop removed, and an alarm stays inexact
      // after the permission is granted. Both need scheduling again.
      const mode = hasExactAlarmPermission === this.wasExact ? 'missing' : 'all';
      await reconcileNotifications(this.notifier, listExpected(), mode);
      this.wasExact = hasExactAlarmPermission;
    });
  }

  /** Also removes delivered notifications, which show the names of visits. */
  clearSchedule(): Promise<void> {
    return this.enqueueTask(() => this.notifier.cancelAll());
  }

  /** Never rejects. The next run repairs whatever a failed one left undone. */
  private enqueueTask(task: () => Promise<void>): Promise<void> {
    this.queue = this.queue.then(task).catch((error: unknown) => console.error(error));
    return this.queue;
  }
}
