// Local notifications for reminders.

/** With `undetermined` the system can still prompt. With `denied` only its settings can allow. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  id: string;
  fireAt: Date;
  message: string;
  visitId: string;
  title: string;
}

export interface NotificationTap {
  id: string;
  visitId: string;
}

export interface Notifier {
  /** Replaces any scheduled notification with the same `id`. `fireAt` must be in the future. */
  schedule(
    id: string,
    fireAt: Date,
    message: string,
    visitId: string,
    title: string,
  ): Promise<void>;
  /** Does nothing for an unknown `id`. */
  cancel(id: string): Promise<void>;
  /** Cancels every scheduled notification and removes the delivered ones from the device. */
  cancelAll(): Promise<void>;
  /** Lists the notifications that have not fired yet. */
  listScheduled(): Promise<ScheduledNotification[]>;
  getPermission(): Promise<NotificationPermission>;
  /** Prompts if the permission is `undetermined`. On Android it stays so after a first refusal. */
  requestPermission(): Promise<NotificationPermission>;
  /** Always true on iOS. Android may delay a notification that was scheduled without it. */
  hasExactAlarmPermission(): Promise<boolean>;
  /** Opens Android's settings unless already granted, and resolves when the user returns. */
  requestExactAlarmPermission(): Promise<boolean>;
  /**
   * Reports each tap once, including one that preceded the subscription, such as the tap that
   * launched the app. Returns the unsubscribe function.
   */
  subscribeToTaps(listener: (tap: NotificationTap) => void): () => void;
}
