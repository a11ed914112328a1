// A Notifier that shows a banner in the page. Its schedule lasts until the page reloads.
import type {
  NotificationPermission,
  NotificationTap,
  Notifier,
  ScheduledNotification,
} from '@/services/Notifier';

import { removeNotificationBanners, showNotificationBanner } from './notificationBanners';
import { getSetting, setSetting } from './previewSettings';

// One setTimeout per notification would overflow for a delay of more than 24 days.
const POLL_INTERVAL_MS = 1000;

export function createPreviewNotifier(): Notifier {
  const scheduled = new Map<string, ScheduledNotification>();
  const tapListeners = new Set<(tap: NotificationTap) => void>();

  function fireNotification(notification: ScheduledNotification): void {
    const { id, visitId } = notification;
    scheduled.delete(id);
    if (getPermission() === 'granted') {
      showNotificationBanner(notification, () =>
        tapListeners.forEach((listener) => listener({ id, visitId })),
      );
    }
  }

  setInterval(() => {
    const now = new Date();
    [...scheduled.values()].filter(({ fireAt }) => fireAt <= now).forEach(fireNotification);
  }, POLL_INTERVAL_MS);

  return {
    async schedule(id, fireAt, message, visitId, title) {
      scheduled.set(id, { id, fireAt, message, visitId, title });
    },
    async cancel(id) {
      scheduled.delete(id);
    },
    async cancelAll() {
      scheduled.clear();
      removeNotificationBanners();
    },
    listScheduled: async () => [...scheduled.values()],
    getPermission: async () => getPermission(),
    async requestPermission() {
      if (getPermission() === 'undetermined') {
        setSetting('notifications', 'granted');
      }
      return getPermission();
    },
    hasExactAlarmPermission: async () => getSetting('exactAlarms') !== 'denied',
    async requestExactAlarmPermission() {
      setSetting('exactAlarms', 'granted');
      return true;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}

function getPermission(): NotificationPermission {
  const setting = getSetting('notifications');
  return setting === 'granted' || setting === 'denied' ? setting : 'undetermined';
}
