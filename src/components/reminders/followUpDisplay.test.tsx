// How a follow-up reads on the "Next time" card, the due pill and the Dashboard's card.
import { NavigationContainer } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { SessionContext } from '@/hooks/useSession';
import type { VisitSummary } from '@/models/visitSummary';
import { createSignedInDevice } from '@test/createTestDevice';
import { buildFamily, FAMILY_ID, OTHER_USER_ID, type ServerData } from '@test/factories';
import {
  buildDate,
  buildPlannedVisits,
  buildTimestamp,
  getPlannedSummary,
  NOW,
  PLAN_WITH_REMINDER,
} from '@test/reminderFixtures';
import { renderWithProviders } from '@test/renderWithProviders';
import { pressButton } from '@test/userActions';

import { DuePill } from './DuePill';
import { FollowUpsCard } from './FollowUpsCard';
import { NextTimeSection } from './NextTimeSection';

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

const OTHER_MEMBER_PLAN = {
  family: buildFamily(),
  ...buildPlannedVisits({
    visit: { scopeId: FAMILY_ID },
    entries: [{ authorId: OTHER_USER_ID, nextVisitAt: buildTimestamp(15) }],
  }),
};

function buildPlan(nextVisitAt: string | null, name = 'Marta') {
  return { visit: { name }, entries: [{ followUpPlan: 'Call', nextVisitAt }] };
}

async function renderComponent(
  Component: ComponentType<{ summary: VisitSummary }>,
  data: ServerData,
) {
  const app = await createSignedInDevice(data);
  await renderWithProviders(
    <SessionContext value={app.session}>
      <NavigationContainer>
        <Component summary={getPlannedSummary(app)} />
      </NavigationContainer>
    </SessionContext>,
  );
}

describe('NextTimeSection', () => {
  it('is absent when nothing is planned', async () => {
    await renderComponent(NextTimeSection, buildPlannedVisits({}));

    expect(screen.queryByText('Next time')).toBeNull();
  });

  it.each([
    [
      'the plan and its reminder',
      PLAN_WITH_REMINDER,
      /Bring the brochure.*Reminder Fri 15 Jan, 10:30/,
    ],
    ['that the plan is overdue', buildPlan(buildTimestamp(5)), /Tue 5 Jan.*Overdue/],
    ['that the plan needs a date', buildPlan(null), /Choose a day/],
    [
      'a reminder without a plan',
      { reminders: [{ fireAt: buildTimestamp(9), message: 'Ring first' }] },
      /Reminder Tomorrow.*Ring first/,
    ],
    ['where a reminder was set', { reminders: [{ deviceId: 'tablet' }] }, /Set on another device/],
  ])('shows %s', async (_description, plannedVisit, expectedName) => {
    await renderComponent(NextTimeSection, buildPlannedVisits(plannedVisit));

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it.each([
    ['a plain reminder', {}],
    ['a reminder with a message', { message: 'Ring first' }],
    ['a reminder of another device', { deviceId: 'tablet' }],
  ])('shows the time that a plan shares with %s once', async (_description, reminder) => {
    const reminders = [{ fireAt: buildTimestamp(15), ...reminder }];

    await renderComponent(
      NextTimeSection,
      buildPlannedVisits({ ...PLAN_WITH_REMINDER, reminders }),
    );

    expect(screen.getAllByText(/Fri 15 Jan/)).toHaveLength(1);
  });

  it('names the member who planned it', async () => {
    await renderComponent(NextTimeSection, OTHER_MEMBER_PLAN);

    expect(screen.getByText('Planned by Daniel')).toBeOnTheScreen();
  });

  it('opens rescheduling from the plan', async () => {
    await renderComponent(NextTimeSection, buildPlannedVisits(PLAN_WITH_REMINDER));

    await pressButton(/Next time/);

    expect(screen.getByRole('heading', { name: 'Reschedule' })).toBeOnTheScreen();
  });
});

describe('DuePill', () => {
  it('is absent for a later day', async () => {
    await renderComponent(DuePill, buildPlannedVisits(PLAN_WITH_REMINDER));

    expect(screen.queryByText(/due/i)).toBeNull();
  });

  it('changes from "Due today" to "Overdue" at midnight', async () => {
    jest.setSystemTime(buildDate(8, 23, 59));
    await renderComponent(
      DuePill,
      buildPlannedVisits({ reminders: [{ fireAt: buildTimestamp(8) }] }),
    );
    expect(screen.getByText('Due today')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTime(60_000));

    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });
});

describe('FollowUpsCard', () => {
  const overduePlan = buildPlan(buildTimestamp(5));
  const morningPlan = buildPlan(buildTimestamp(8, 9));
  const afternoonPlan = buildPlan(buildTimestamp(8, 14), 'Mr Tanaka');

  it('is absent when nothing is planned', async () => {
    await renderComponent(FollowUpsCard, buildPlannedVisits({}));

    expect(screen.queryByRole('button')).toBeNull();
  });

  it.each([
    [
      '2 follow-ups today',
      'Next: Mr Tanaka at 2:30 pm • 1 overdue',
      [overduePlan, morningPlan, afternoonPlan],
    ],
    ['1 follow-up today', 'Marta at 9:30 am', [morningPlan]],
    ['1 follow-up overdue', 'Marta, since 5 Jan', [overduePlan]],
    ['1 follow-up coming up', 'Next: Marta • Tomorrow, 10:30 am', [buildPlan(buildTimestamp(9))]],
    ['1 plan without a date', 'Choose a day to go back', [buildPlan(null)]],
  ])('reads "%s"', async (expectedTitle, expectedDetail, plannedVisits) => {
    await renderComponent(FollowUpsCard, buildPlannedVisits(...plannedVisits));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
  });

  it('describes the family’s plans to a member who has none', async () => {
    await renderComponent(FollowUpsCard, OTHER_MEMBER_PLAN);

    expect(screen.getByRole('button')).toHaveTextContent(
      /Your family’s follow-ups.*1 follow-up coming up/,
    );
  });
});
