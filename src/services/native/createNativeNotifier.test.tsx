// Tests the Notifier against a mock of expo-notifications.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeNotifier } from './createNativeNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestExactAlarmPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const fireAt = new Date('2027-01-15T10:30:00Z');

function scheduleReminder() {
  return createNativeNotifier().schedule('reminder-1', fireAt, 'Lesson 5', 'visit-1', 'Marta');
}

function buildResponse(deliveredAt = 1) {
  const request = { identifier: 'reminder-1', content: { data: { visitId: 'visit-1' } } };
  return { notification: { date: deliveredAt, request } };
}

function emitResponse(response: ReturnType<typeof buildResponse>) {
  library.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

function subscribeListener() {
  const listener = jest.fn();
  createNativeNotifier().subscribeToTaps(listener);
  return listener;
}

beforeEach(() => {
  library.getLastNotificationResponse.mockReturnValue(null);
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
  library.setNotificationChannelAsync.mockImplementation(async (_id, channel) => channel);
});

describe('scheduling', () => {
  it("uses the reminder's id and a date trigger", async () => {
    await scheduleReminder();

    expect(library.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: 'reminder-1',
      content: { title: 'Marta', body: 'Lesson 5', sound: true },
      trigger: { type: 'date', date: fireAt, channelId: 'reminders' },
    });
  });

  it('creates a high-importance channel on Android only', async () => {
    await scheduleReminder();

    const channel = expect.objectContaining({ importance: Notifications.AndroidImportance.HIGH });
    expect(library.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ android: [['reminders', channel]], ios: [] }),
    );
  });

  it('lists a notification as it was scheduled, whatever trigger the system stores', async () => {
    await scheduleReminder();
    const [request] = library.scheduleNotificationAsync.mock.lastCall;
    library.getAllScheduledNotificationsAsync.mockResolvedValue([
      { ...request, trigger: { type: 'timeInterval', seconds: 120 } },
    ]);

    expect(await createNativeNotifier().listScheduled()).toEqual([
      { id: 'reminder-1', fireAt, message: 'Lesson 5', visitId: 'visit-1', title: 'Marta' },
    ]);
  });

  it('cancels by id', async () => {
    await createNativeNotifier().cancel('reminder-1');

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-1');
  });

  it('removes both scheduled and delivered notifications in cancelAll', async () => {
    await createNativeNotifier().cancelAll();

    expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it('shows a notification while the app is in the foreground', async () => {
    createNativeNotifier();

    const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });
});

describe('permissions', () => {
  it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
  ])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
    library.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

    expect(await createNativeNotifier().getPermission()).toBe(expected);
  });

  it('treats a disabled Android channel as a denial', async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
    library.setNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await createNativeNotifier().getPermission()).toBe(
      Platform.select({ android: 'denied', ios: 'granted' }),
    );
  });

  it("returns the user's answer to the prompt", async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true });
    library.requestPermissionsAsync.mockImplementationOnce(() => {
      library.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
    });

    expect(await createNativeNotifier().requestPermission()).toBe('granted');
  });

  it.each([true, false])('reads the exact-alarm permission as %s', async (granted) => {
    library.getExactAlarmPermissionsAsync.mockResolvedValue({ granted });

    expect(await createNativeNotifier().hasExactAlarmPermission()).toBe(granted);
  });

  it.each([true, false])('returns %s from the exact-alarm request', async (granted) => {
    library.requestExactAlarmPermissionsAsync.mockResolvedValue({ granted });

    expect(await createNativeNotifier().requestExactAlarmPermission()).toBe(granted);
  });
});

describe('taps', () => {
  it('reports the tap that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValue(buildResponse());

    expect(subscribeListener()).toHaveBeenCalledWith({ id: 'reminder-1', visitId: 'visit-1' });
  });

  it('does not repeat the launch tap to a later subscriber', () => {
    library.getLastNotificationResponse.mockReturnValue(buildResponse());
    subscribeListener();

    expect(subscribeListener()).not.toHaveBeenCalled();
  });

  it('ignores an event that duplicates the launch tap', () => {
    library.getLastNotificationResponse.mockReturnValue(buildResponse());
    const listener = subscribeListener();

    emitResponse(buildResponse());

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a tap on each delivery of a rescheduled reminder', () => {
    const listener = subscribeListener();

    emitResponse(buildResponse(1));
    emitResponse(buildResponse(2));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('removes its subscription on unsubscribe', () => {
    const remove = jest.fn();
    library.addNotificationResponseReceivedListener.mockReturnValueOnce({ remove });
    const unsubscribe = createNativeNotifier().subscribeToTaps(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalled();
  });
});
