// What is planned for each visit and when it is due, from open plans and the user's reminders.
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import { memoizeByIdentity } from './memoizeByIdentity';
import type { JournalEntry, Reminder, User } from './records';
import { findPlanReminder, getOpenReminders } from './reminders';
import type { VisitSummary } from './visitSummary';

export const DUE_STATUSES = ['overdue', 'today', 'upcoming'] as const;

export type DueStatus = (typeof DUE_STATUSES)[number];

interface FollowUpRecords {
  summary: VisitSummary;
  /** The plan and reminder that rescheduling or clearing changes. At least one is set. */
  plan: JournalEntry | null;
  reminder: Reminder | null;
}

interface DatedFollowUp extends FollowUpRecords {
  status: DueStatus;
  /** Epoch milliseconds. */
  dueTime: number;
}

interface UndatedFollowUp extends FollowUpRecords {
  status: 'undated';
  dueTime: null;
}

export type FollowUp = DatedFollowUp | UndatedFollowUp;

/** Dated groups are earliest first. `undated` keeps the order of the summaries. */
export interface FollowUpGroups extends Record<DueStatus, DatedFollowUp[]> {
  undated: UndatedFollowUp[];
}

export type FollowUpView = 'mine' | 'everyone';

export type FollowUpViews = Record<FollowUpView, FollowUpGroups>;

const getDayBounds = memoizeByIdentity((now: Date) => ({
  startTime: startOfDay(now).getTime(),
  endTime: endOfDay(now).getTime(),
}));

function getDueStatus(dueTime: number, now: Date): DueStatus {
  const { startTime, endTime } = getDayBounds(now);
  if (dueTime < startTime) {
    return 'overdue';
  }
  return dueTime > endTime ? 'upcoming' : 'today';
}

function buildFollowUp(
  summary: VisitSummary,
  plan: JournalEntry | null,
  reminder: Reminder | null,
  now: Date,
): FollowUp {
  const dueAt = plan?.nextVisitAt ?? reminder?.fireAt;
  if (!dueAt) {
    return { summary, plan, reminder, status: 'undated', dueTime: null };
  }
  const dueTime = Date.parse(dueAt);
  return { summary, plan, reminder, status: getDueStatus(dueTime, now), dueTime };
}

/**
 * Pairs `plan` with the reminder near its date, or else with the visit's earliest open one. A dated
 * plan skips a reminder with a message, which is for something else and must not move with it.
 */
export function getPlanFollowUp(summary: VisitSummary, plan: JournalEntry, now: Date): FollowUp {
  const reminders = getOpenReminders(summary, now);
  const reminder =
    findPlanReminder(reminders, plan) ??
    reminders.find(({ message }) => !plan.nextVisitAt || !message);
  return buildFollowUp(summary, plan, reminder ?? null, now);
}

/** The visit's one follow-up. Pass null as `plan` to consider only its reminders. */
export function findFollowUp(
  summary: VisitSummary,
  now: Date,
  plan: JournalEntry | null = summary.openPlan,
): FollowUp | null {
  if (summary.reminders.length === 0) {
    return plan && buildFollowUp(summary, plan, null, now);
  }
  const planFollowUp = plan && getPlanFollowUp(summary, plan, now);
  if (planFollowUp && planFollowUp.status !== 'upcoming') {
    return planFollowUp;
  }
  const reminderFollowUps = getOpenReminders(summary, now).map((reminder) =>
    buildFollowUp(summary, null, reminder, now),
  );
  // A plan for a later day must not hide a reminder that is due today.
  const dueFollowUp = reminderFollowUps.find(({ status }) => status === 'today');
  return dueFollowUp ?? planFollowUp ?? reminderFollowUps[0] ?? null;
}

/** A plan on a personal visit is the user's whoever wrote it, since nobody else can see it. */
function findOwnPlan({ openPlan, visit }: VisitSummary, user: User): JournalEntry | null {
  return openPlan?.authorId === user.id || visit.scopeId !== user.familyId ? openPlan : null;
}

// A save regroups all follow-ups. These caches limit the recomputation to the visit that changed.
const getCachedFinders = memoizeByIdentity((now: Date) => ({
  findWithPlan: memoizeByIdentity((summary: VisitSummary) => findFollowUp(summary, now)),
  findWithoutPlan: memoizeByIdentity((summary: VisitSummary) => findFollowUp(summary, now, null)),
}));

/** With `planner`, the plans of other family members are left out. Reminders always count. */
export function groupFollowUps(
  summaries: readonly VisitSummary[],
  now: Date,
  planner?: User,
): FollowUpGroups {
  const groups: FollowUpGroups = { overdue: [], today: [], upcoming: [], undated: [] };
  const { findWithPlan, findWithoutPlan } = getCachedFinders(now);
  for (const summary of summaries) {
    if (!summary.openPlan && summary.reminders.length === 0) {
      continue;
    }
    const plan = planner ? findOwnPlan(summary, planner) : summary.openPlan;
    const followUp = plan ? findWithPlan(summary) : findWithoutPlan(summary);
    if (followUp?.status === 'undated') {
      groups.undated.push(followUp);
    } else if (followUp) {
      groups[followUp.status].push(followUp);
    }
  }
  for (const status of DUE_STATUSES) {
    groups[status].sort((first, second) => first.dueTime - second.dueTime);
  }
  return groups;
}

/** Outside a family both views are the same. */
export function buildFollowUpViews(
  summaries: readonly VisitSummary[],
  now: Date,
  user: User,
): FollowUpViews {
  let everyone: FollowUpGroups | undefined;
  return {
    mine: groupFollowUps(summaries, now, user),
    // Lazy, because every save regroups and the Dashboard reads this only if `mine` is empty.
    get everyone(): FollowUpGroups {
      return (everyone ??= groupFollowUps(summaries, now));
    },
  };
}

export function countDatedFollowUps({ overdue, today, upcoming }: FollowUpGroups): number {
  return overdue.length + today.length + upcoming.length;
}

export function countFollowUps(groups: FollowUpGroups): number {
  return countDatedFollowUps(groups) + groups.undated.length;
}

/** The user's own follow-ups, unless only other members have any. */
export function getDefaultView({ mine, everyone }: FollowUpViews): FollowUpView {
  return countFollowUps(mine) === 0 && countFollowUps(everyone) > 0 ? 'everyone' : 'mine';
}

/** What the visit is for: the plan, else the reminder's message, else another member's plan. */
export function getFollowUpText({ summary, plan, reminder }: FollowUp): string {
  return plan?.followUpPlan || reminder?.message || summary.openPlan?.followUpPlan || '';
}
