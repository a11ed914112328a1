// A Notifier that records calls, and fires and taps notifications on demand.
import type {
  NotificationPermission,
  NotificationTap,
  Notifier,
  ScheduledNotification,
} from '@/services/Notifier';

type NotifierCall =
  | { method: 'schedule' | 'cancel'; id: string }
  | { method: 'cancelAll' | 'requestPermission' | 'requestExactAlarmPermission' };

export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptResult: NotificationPermission = 'granted';
  isExactAlarmGranted = true;
  exactAlarmPromptResult = true;

  readonly calls: NotifierCall[] = [];
  readonly scheduled = new Map<string, ScheduledNotification>();
  readonly delivered = new Map<string, ScheduledNotification>();

  private readonly tapListeners = new Set<(tap: NotificationTap) => void>();
  private pendingTap: NotificationTap | null = null;

  async schedule(id: string, fireAt: Date, message: string, visitId: string, title: string) {
    this.calls.push({ method: 'schedule', id });
    this.scheduled.set(id, { id, fireAt, message, visitId, title });
  }

  async cancel(id: string) {
    this.calls.push({ method: 'cancel', id });
    this.scheduled.delete(id);
  }

  async cancelAll() {
    this.calls.push({ method: 'cancelAll' });
    this.scheduled.clear();
    this.delivered.clear();
  }

  async listScheduled() {
    return [...this.scheduled.values()];
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.calls.push({ method: 'requestPermission' });
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async hasExactAlarmPermission() {
    return this.isExactAlarmGranted;
  }

  async requestExactAlarmPermission() {
    this.calls.push({ method: 'requestExactAlarmPermission' });
    this.isExactAlarmGranted ||= this.exactAlarmPromptResult;
    return this.isExactAlarmGranted;
  }

  subscribeToTaps(listener: (tap: NotificationTap) => void) {
    this.tapListeners.add(listener);
    if (this.pendingTap !== null) {
      listener(this.pendingTap);
      this.pendingTap = null;
    }
    return () => {
      this.tapListeners.delete(listener);
    };
  }

  /** Removes the notification from the schedule, and delivers it if the permission is granted. */
  fireNotification(id: string) {
    const notification = this.scheduled.get(id);
    if (notification === undefined) {
      throw new Error(`No scheduled notification has id "${id}".`);
    }
    this.scheduled.delete(id);
    if (this.permission === 'granted') {
      this.delivered.set(id, notification);
    }
  }

  tapNotification(id: string) {
    const notification = this.delivered.get(id);
    if (notification === undefined) {
      throw new Error(`No delivered notification has id "${id}".`);
    }
    this.delivered.delete(id);
    this.emitTap({ id, visitId: notification.visitId });
  }

  /** Without a listener, the tap waits for the first one, as it does on a cold start. */
  emitTap(tap: NotificationTap) {
    this.pendingTap = this.tapListeners.size === 0 ? tap : null;
    this.tapListeners.forEach((listener) => listener(tap));
  }
}
