// The Notifier on expo-notifications.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '@/i18n';

import type {
  NotificationPermission,
  NotificationTap,
  Notifier,
  ScheduledNotification,
} from '../Notifier';

const CHANNEL_ID = 'reminders';

export function createNativeNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(id, fireAt, message, visitId, title) {
      await ensureAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        // iOS stores a date trigger as an interval, so only `data` can return the original fireAt.
        content: {
          title,
          body: message,
          sound: true,
          data: { visitId, fireAt: fireAt.toISOString() },
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
    },
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(toScheduledNotification);
    },
    getPermission,
    async requestPermission() {
      // Android 13 does not prompt until the app has a channel.
      await ensureAndroidChannel();
      await Notifications.requestPermissionsAsync();
      return getPermission();
    },
    async hasExactAlarmPermission() {
      return (await Notifications.getExactAlarmPermissionsAsync()).granted;
    },
    async requestExactAlarmPermission() {
      return (await Notifications.requestExactAlarmPermissionsAsync()).granted;
    },
    subscribeToTaps,
  };
}

/** Creates the channel if it is missing. Android keeps the user's changes to an existing one. */
async function ensureAndroidChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') {
    return null;
  }
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('services.notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'granted') {
    // Android 13 reports the status `denied` before the first prompt too.
    return canAskAgain ? 'undetermined' : 'denied';
  }
  const channel = await ensureAndroidChannel();
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
}

function subscribeToTaps(listener: (tap: NotificationTap) => void): () => void {
  let lastDeliveryKey: string | undefined;

  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const { id, visitId } = toScheduledNotification(notification.request);
    // The tap that launches the app can arrive both as the last response and as an event.
    const deliveryKey = `${id}:${notification.date}`;
    if (deliveryKey !== lastDeliveryKey) {
      lastDeliveryKey = deliveryKey;
      listener({ id, visitId });
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const lastResponse = Notifications.getLastNotificationResponse();
  if (lastResponse) {
    handleResponse(lastResponse);
  }
  return () => subscription.remove();
}

function toScheduledNotification(
  request: Notifications.NotificationRequest,
): ScheduledNotification {
  const { title, body, data } = request.content;
  return {
    id: request.identifier,
    fireAt: new Date(String(data?.fireAt)),
    message: body ?? '',
    visitId: String(data?.visitId),
    title: title ?? '',
  };
}
