import { screen } from '@testing-library/react-native';

import {
  buildFamily,
  buildJournalEntry,
  FAMILY_ID,
  OTHER_USER_ID,
  type ServerData,
} from '@test/factories';
import {
  buildDate,
  buildPlannedVisits,
  buildTimestamp,
  NOW,
  PLAN_WITH_REMINDER,
  VISIT_ID,
} from '@test/reminderFixtures';
import { navigateTo, receiveChanges, renderSignedInApp } from '@test/renderApp';
import { setWindowSize } from '@test/setWindowSize';
import { pressButton, pressRadio } from '@test/userActions';

jest.useFakeTimers({ now: NOW });

beforeEach(() => setWindowSize());

const queryRow = (name: string) => screen.queryByRole('button', { name: new RegExp(`^${name}`) });

async function openFollowUps(data: ServerData = buildPlannedVisits(PLAN_WITH_REMINDER)) {
  const app = await renderSignedInApp(data);
  await navigateTo('FollowUps');
  return app;
}

it('groups plans and reminders under Overdue, Today and Upcoming', async () => {
  await openFollowUps(
    buildPlannedVisits(
      PLAN_WITH_REMINDER,
      { reminders: [{ fireAt: buildTimestamp(8) }] },
      { entries: [{ nextVisitAt: buildTimestamp(5) }] },
    ),
  );

  const headings = screen.getAllByRole('heading', { name: /•/ });

  expect(headings.map(({ props }) => props.children)).toEqual([
    'Overdue • 1',
    'Today • 1',
    'Upcoming • 1',
  ]);
});

it('mounts only the visible rows', async () => {
  const plannedVisits = Array.from({ length: 300 }, () => ({
    entries: [{ nextVisitAt: buildTimestamp(15) }],
  }));

  await openFollowUps(buildPlannedVisits(...plannedVisits));

  expect(screen.getAllByLabelText(/^Reschedule/).length).toBeLessThan(30);
});

it('opens the visit of a row', async () => {
  await openFollowUps();

  await pressButton(/^Marta Okafor/);

  expect(screen.getByRole('heading', { name: 'Marta Okafor' })).toBeOnTheScreen();
});

it('reschedules a follow-up together with its notification', async () => {
  const { services } = await openFollowUps();
  await pressButton('Reschedule Marta Okafor');
  await pressRadio('2 weeks');

  await pressButton('Save');

  expect(queryRow('Marta Okafor')).toHaveTextContent(/Fri 22 Jan, 10:30/);
  expect(await services.notifier.listScheduled()).toMatchObject([{ fireAt: buildDate(22) }]);
});

it('keeps the sheet open and says so when storage is full', async () => {
  const { storage } = await openFollowUps();
  await pressButton('Reschedule Marta Okafor');
  await pressRadio('2 weeks');
  storage.setFull(true);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save on this phone/);
});

it('removes the previous Undo when a sheet opens, since it would cover Save', async () => {
  await openFollowUps();
  await pressButton('Reschedule Marta Okafor');
  await pressButton('Save');

  await pressButton('Reschedule Marta Okafor');

  expect(screen.queryByText('Undo', { includeHiddenElements: true })).toBeNull();
});

it('removes the row of a cleared follow-up', async () => {
  await openFollowUps();
  await pressButton('Reschedule Marta Okafor');

  await pressButton('Clear follow-up');

  expect(queryRow('Marta Okafor')).toBeNull();
});

it('restores a cleared follow-up on Undo', async () => {
  await openFollowUps();
  await pressButton('Reschedule Marta Okafor');
  await pressButton('Clear follow-up');

  await pressButton('Undo');

  expect(queryRow('Marta Okafor')).toHaveTextContent(/Fri 15 Jan/);
});

it('shows the empty state once a later conversation settles the last follow-up', async () => {
  const app = await openFollowUps(buildPlannedVisits({ entries: PLAN_WITH_REMINDER.entries }));

  await receiveChanges(app, {
    journalEntries: [buildJournalEntry({ visitId: VISIT_ID, at: buildTimestamp(8) })],
  });

  expect(screen.getByRole('heading', { name: 'Nothing coming up' })).toBeOnTheScreen();
});

it('lists plans without a date on request', async () => {
  const undatedPlan = { visit: { name: 'Mr Tanaka' }, entries: [{ followUpPlan: 'Call' }] };
  await openFollowUps(buildPlannedVisits(PLAN_WITH_REMINDER, undatedPlan));
  expect(queryRow('Mr Tanaka')).toBeNull();

  await pressButton('1 plan without a date');

  expect(queryRow('Mr Tanaka')).toBeOnTheScreen();
});

it('does not reopen the sheet of a follow-up that another device cleared', async () => {
  const data = buildPlannedVisits({ entries: PLAN_WITH_REMINDER.entries });
  const app = await openFollowUps(data);
  await pressButton('Reschedule Marta Okafor');
  await receiveChanges(app, {
    journalEntries: [{ ...data.journalEntries[0]!, nextVisitAt: null }],
  });

  await pressButton('1 plan without a date');

  expect(screen.queryByRole('heading', { name: 'Choose a day' })).toBeNull();
});

describe('in a family', () => {
  const ownPlan = { ...PLAN_WITH_REMINDER, visit: { scopeId: FAMILY_ID } };
  const otherMemberPlan = {
    visit: { name: 'Mr Tanaka', scopeId: FAMILY_ID },
    entries: [{ authorId: OTHER_USER_ID, nextVisitAt: buildTimestamp(9) }],
  };

  it('shows another member’s plan only under Everyone', async () => {
    await openFollowUps({ family: buildFamily(), ...buildPlannedVisits(ownPlan, otherMemberPlan) });
    expect(queryRow('Mr Tanaka')).toBeNull();

    await pressRadio('Everyone');

    expect(queryRow('Mr Tanaka')).toHaveTextContent(/Daniel/);
  });

  it('opens on Everyone from the Dashboard of a member without plans', async () => {
    await renderSignedInApp({ family: buildFamily(), ...buildPlannedVisits(otherMemberPlan) });

    await pressButton(/Your family’s follow-ups/);

    expect(screen.getByRole('radio', { name: 'Everyone' })).toBeChecked();
  });
});
