// One visit with a plan and reminders, at local times in January 2027.
import type { JournalEntry, Reminder, Visit } from '@/models/records';

import type { SignedInDevice } from './createTestDevice';
import { buildJournalEntry, buildReminder, buildSummaries, buildVisit } from './factories';

interface PlannedVisit {
  visit?: Partial<Visit>;
  /** Each entry is from 1 January unless it sets `at`. */
  entries?: Partial<JournalEntry>[];
  reminders?: Partial<Reminder>[];
}

export function buildDate(day: number, hours = 10, minutes = 30) {
  return new Date(2027, 0, day, hours, minutes);
}

export function buildTimestamp(day: number, hours?: number, minutes?: number) {
  return buildDate(day, hours, minutes).toISOString();
}

/** Friday 8 January, noon. */
export const NOW = buildDate(8, 12, 0);

export const VISIT_ID = 'visit-0';

/** The records of `plannedVisits`. The first visit has the id VISIT_ID. */
export function buildPlannedVisits(...plannedVisits: PlannedVisit[]) {
  return {
    visits: plannedVisits.map(({ visit }, index) => buildVisit({ id: `visit-${index}`, ...visit })),
    journalEntries: plannedVisits.flatMap(({ entries = [] }, index) =>
      entries.map((entry) =>
        buildJournalEntry({ visitId: `visit-${index}`, at: buildTimestamp(1), ...entry }),
      ),
    ),
    reminders: plannedVisits.flatMap(({ reminders = [] }, index) =>
      reminders.map((reminder) => buildReminder({ visitId: `visit-${index}`, ...reminder })),
    ),
  };
}

export function buildPlannedSummary(plannedVisit: PlannedVisit) {
  return buildSummaries(buildPlannedVisits(plannedVisit))[0]!;
}

/** A plan for Friday 15 January at 10:30, with a reminder at that time. */
export const PLAN_WITH_REMINDER = {
  entries: [{ id: 'plan', followUpPlan: 'Bring the brochure', nextVisitAt: buildTimestamp(15) }],
  reminders: [{ id: 'reminder', fireAt: buildTimestamp(15) }],
};

/** Another visit that has `count` reminders. */
export function buildVisitWithReminders(count: number, reminder: Partial<Reminder> = {}) {
  return { visit: { name: 'Mr Tanaka' }, reminders: Array.from({ length: count }, () => reminder) };
}

export function getPlannedSummary({ getState }: Pick<SignedInDevice, 'getState'>) {
  return getState().summariesById.get(VISIT_ID)!;
}
