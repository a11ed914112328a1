import { refreshPermissions } from '@/lib/notifications/permissions';
import {
  createSignedInDevice,
  createTestDevice,
  launchDevice,
  type SignedInDevice,
  syncOnce,
} from '@test/createTestDevice';
import { buildPullResponse, buildVisit } from '@test/factories';
import { FakeNotifier } from '@test/fakes/FakeNotifier';
import {
  buildDate,
  buildPlannedVisits,
  buildTimestamp,
  getPlannedSummary,
  NOW,
  PLAN_WITH_REMINDER,
  VISIT_ID,
} from '@test/reminderFixtures';

import { deleteAccount } from './accountActions';
import { signOut } from './authActions';
import { type Device, loadDevice } from './device';
import { cancelReminder, createReminder, updateReminder } from './reminderActions';
import { setFavourite, updateVisit } from './visitActions';
import { watchReminders } from './watchReminders';

let notifier: FakeNotifier;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  notifier = new FakeNotifier();
  notifier.permission = 'granted';
});

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getScheduled = () => [...notifier.scheduled.values()];

async function startWatching(device: Device) {
  const watcher = watchReminders(device, notifier);
  await flushPromises();
  return watcher;
}

async function launchApp(data = buildPlannedVisits(PLAN_WITH_REMINDER)) {
  const app = await createSignedInDevice(data);
  const watcher = await startWatching(app.device);
  notifier.calls.length = 0;
  return { ...app, watcher };
}

async function refuseToken({ server, session }: SignedInDevice) {
  server.setError('POST /sync/pull', 401, 'invalid_token');
  session.sync.requestSync();
  await flushPromises();
}

describe('at launch', () => {
  it('schedules a reminder with the visit’s name and plan', async () => {
    await launchApp();

    expect(getScheduled()).toEqual([
      {
        id: 'reminder',
        visitId: VISIT_ID,
        fireAt: buildDate(15),
        title: 'Marta Okafor',
        message: 'Bring the brochure',
      },
    ]);
  });

  it.each([
    ['of another device', { deviceId: 'tablet' }],
    ['in the past', { fireAt: buildTimestamp(5) }],
  ])('does not schedule a reminder %s', async (_description, reminder) => {
    await launchApp(buildPlannedVisits({ reminders: [reminder] }));

    expect(getScheduled()).toEqual([]);
  });

  it('schedules a listed notification again, since a force-stop may have removed it', async () => {
    const { storage } = await launchApp();

    await startWatching((await launchDevice(storage)).device);

    expect(notifier.calls).toEqual([{ method: 'schedule', id: 'reminder' }]);
  });

  it('waits until the device has loaded', async () => {
    const { device } = createTestDevice((await launchApp()).storage);

    await startWatching(device);
    expect(notifier.calls).toEqual([]);

    await loadDevice(device);
    await flushPromises();
    expect(notifier.calls).toEqual([{ method: 'schedule', id: 'reminder' }]);
  });
});

describe('after a change', () => {
  it('moves the notification of a moved reminder', async () => {
    const app = await launchApp();
    const values = { fireAt: buildDate(22), message: 'Ring first' };

    await updateReminder(app.session, getPlannedSummary(app).reminders[0]!, values);
    await flushPromises();

    expect(getScheduled()).toMatchObject([values]);
  });

  it('retitles the notification of a renamed visit', async () => {
    const { session } = await launchApp();

    await updateVisit(session, VISIT_ID, { name: 'Marta Eze' });
    await flushPromises();

    expect(getScheduled()).toMatchObject([{ title: 'Marta Eze' }]);
  });

  it('cancels the notification of a visit deleted on another device', async () => {
    const app = await launchApp();

    await syncOnce(app, { visits: [buildVisit({ id: VISIT_ID, deleted: true })] });
    await flushPromises();

    expect(getScheduled()).toEqual([]);
  });

  it('leaves unaffected notifications alone', async () => {
    const { session } = await launchApp();

    await setFavourite(session, VISIT_ID, true);
    await flushPromises();

    expect(notifier.calls).toEqual([]);
  });

  it('keeps a notification that is due but not yet delivered', async () => {
    const { watcher } = await launchApp();
    jest.setSystemTime(buildDate(15, 10, 35));

    await watcher.updateSchedule();

    expect(notifier.calls).toEqual([]);
  });

  it('cancels a reminder that was cancelled while it was being scheduled', async () => {
    const { session } = await launchApp(buildPlannedVisits({}));
    const scheduleNow = notifier.schedule.bind(notifier);
    notifier.schedule = (...parameters) =>
      new Promise((resolve) => setTimeout(() => resolve(scheduleNow(...parameters)), 100));
    const reminder = await createReminder(session, VISIT_ID, { fireAt: buildDate(9), message: '' });
    await flushPromises();

    await cancelReminder(session, reminder);
    await jest.advanceTimersByTimeAsync(100);

    expect(notifier.calls).toMatchObject([{ method: 'schedule' }, { method: 'cancel' }]);
  });

  it('repairs a failed run in the next one', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const { session, watcher } = await launchApp();
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed.'));
    await updateVisit(session, VISIT_ID, { name: 'Marta Eze' });

    await watcher.updateSchedule();

    expect(getScheduled()).toMatchObject([{ title: 'Marta Eze' }]);
  });
});

describe('permissions', () => {
  it('schedules waiting reminders once notifications are allowed', async () => {
    notifier.permission = 'denied';
    await launchApp();

    notifier.permission = 'granted';
    await refreshPermissions(notifier);
    await flushPromises();

    expect(notifier.calls).toEqual([{ method: 'schedule', id: 'reminder' }]);
  });

  it('schedules everything again once exact alarms are allowed', async () => {
    notifier.isExactAlarmGranted = false;
    const { watcher } = await launchApp();

    notifier.isExactAlarmGranted = true;
    await watcher.updateSchedule();

    expect(notifier.calls).toEqual([{ method: 'schedule', id: 'reminder' }]);
  });
});

describe('when the session ends', () => {
  it('removes scheduled and delivered notifications at sign-out', async () => {
    const { device, session } = await launchApp();

    await signOut(device, session);
    await flushPromises();

    expect(notifier.calls).toEqual([{ method: 'cancelAll' }]);
  });

  it('clears the schedule when the account is deleted', async () => {
    const { device, session, server } = await launchApp();
    server.setReply('POST /sync/pull', buildPullResponse());
    server.setReply('POST /account/delete', {});

    await deleteAccount(device, session, 'long-password');
    await flushPromises();

    expect(getScheduled()).toEqual([]);
  });

  it('clears the schedule at launch if the app was killed during a sign-out', async () => {
    const app = await launchApp();
    app.watcher.stopWatching();
    await signOut(app.device, app.session);
    const { device } = createTestDevice(app.storage);

    await startWatching(device);
    await loadDevice(device);
    await flushPromises();

    expect(getScheduled()).toEqual([]);
  });

  it('keeps the schedule after a refused token, also through a relaunch', async () => {
    const app = await launchApp();

    await refuseToken(app);
    const { device } = createTestDevice(app.storage);
    await loadDevice(device);
    await startWatching(device);

    expect(device.store.getState().session).toBeNull();
    expect(getScheduled()).toHaveLength(1);
  });
});
