import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { changeAppState } from '@test/changeAppState';
import { getPendingMutations } from '@test/createTestDevice';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { confirmDatePicker } from '@test/fakes/FakeDatePicker';
import type { FakeNotifier } from '@test/fakes/FakeNotifier';
import {
  buildDate,
  buildPlannedVisits,
  buildTimestamp,
  buildVisitWithReminders,
  getPlannedSummary,
  NOW,
  PLAN_WITH_REMINDER,
  VISIT_ID,
} from '@test/reminderFixtures';
import { navigateTo, renderSignedInApp } from '@test/renderApp';
import { fillField, pressButton, pressRadio } from '@test/userActions';

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

async function openVisit(data = buildPlannedVisits({}), settings: Partial<FakeNotifier> = {}) {
  const services = createFakeServices();
  const notifier = Object.assign(services.notifier, settings);
  const app = await renderSignedInApp(data, services);
  await navigateTo('VisitDetail', { visitId: VISIT_ID });
  return { ...app, notifier };
}

describe('setting a reminder', () => {
  it('does not ask for permission before Save', async () => {
    const { notifier } = await openVisit();

    await pressButton('Set reminder');

    expect(notifier.permission).toBe('undetermined');
  });

  it('schedules the chosen time and message', async () => {
    const { notifier } = await openVisit();
    await pressButton('Set reminder');
    await pressRadio('1 week');
    await fillField('Message (optional)', 'Ring first');

    await pressButton('Save');

    expect(await notifier.listScheduled()).toMatchObject([
      { fireAt: buildDate(15, 10, 0), message: 'Ring first' },
    ]);
  });

  it('refuses a time that passed while the sheet was open', async () => {
    const app = await openVisit();
    await pressButton('Set reminder');
    await pressRadio('Today');
    await pressButton(/When, time/);
    await confirmDatePicker(buildDate(8, 12, 1));
    jest.setSystemTime(buildDate(8, 12, 2));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a future time');
    expect(getPendingMutations(app)).toEqual([]);
  });

  it('refuses the 65th reminder and keeps its message', async () => {
    await openVisit(buildPlannedVisits({}, buildVisitWithReminders(64)));
    await pressButton('Set reminder');
    await fillField('Message (optional)', 'Ring first');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/already have 64 reminders/);
    expect(screen.getByLabelText('Message (optional)')).toHaveDisplayValue('Ring first');
  });

  it('asks before discarding a typed message', async () => {
    await openVisit();
    await pressButton('Set reminder');
    await fillField('Message (optional)', 'Ring first');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('replaces a reminder that has already fired', async () => {
    const app = await openVisit(buildPlannedVisits({ reminders: [{ fireAt: buildTimestamp(8) }] }));
    await pressButton('Set reminder');

    await pressButton('Save');

    expect(getPlannedSummary(app).reminders).toMatchObject([{ fireAt: buildTimestamp(9, 10, 0) }]);
  });
});

describe('an existing reminder', () => {
  const data = buildPlannedVisits({ reminders: PLAN_WITH_REMINDER.reminders });

  it('can be moved', async () => {
    await openVisit(data);
    await pressButton(/^Reminder Fri 15 Jan/);
    await pressRadio('Tomorrow');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Reminder/ })).toHaveTextContent(/Tomorrow, 10:30/);
  });

  it('can be cancelled', async () => {
    const { notifier } = await openVisit(data, { permission: 'granted' });
    await pressButton(/^Reminder Fri 15 Jan/);

    await pressButton('Cancel reminder');

    expect(notifier.scheduled.size).toBe(0);
  });

  it('is scheduled again when its cancellation is undone', async () => {
    const { notifier } = await openVisit(data, { permission: 'granted' });
    await pressButton(/^Reminder Fri 15 Jan/);
    await pressButton('Cancel reminder');

    await pressButton('Undo');

    expect(notifier.scheduled.size).toBe(1);
  });

  it('is scheduled on returning from Settings with notifications allowed', async () => {
    const { notifier } = await openVisit(data, { permission: 'denied' });

    notifier.permission = 'granted';
    await changeAppState('active');

    expect(notifier.scheduled.size).toBe(1);
    expect(screen.queryByText('Notifications off')).toBeNull();
  });

  it('offers the exact-alarm permission until it is granted', async () => {
    await openVisit(data, { permission: 'granted', isExactAlarmGranted: false });
    expect(screen.getByText(/Reminders may arrive late/)).toBeOnTheScreen();

    await pressButton('Allow');

    expect(screen.queryByText(/Reminders may arrive late/)).toBeNull();
  });
});

describe('with the permission denied', () => {
  async function saveReminder() {
    const app = await openVisit(buildPlannedVisits({}), { promptResult: 'denied' });
    await pressButton('Set reminder');
    await pressButton('Save');
    return app;
  }

  it('saves the reminder with the note "Notifications off"', async () => {
    const app = await saveReminder();

    expect(getPlannedSummary(app).reminders).toHaveLength(1);
    expect(screen.getByText('Notifications off')).toBeOnTheScreen();
  });

  it('leads to Settings', async () => {
    await saveReminder();

    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
