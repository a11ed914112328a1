// Opens and operates Visit Detail and the entry editor in screen tests.
import { fireEvent, screen } from '@testing-library/react-native';

import type { JournalEntry, Visit } from '@/models/records';

import { getPendingMutations, type SignedInDevice } from './createTestDevice';
import { buildJournalEntry, buildVisit, type ServerData } from './factories';
import { confirmDatePicker } from './fakes/FakeDatePicker';
import { navigateTo, renderSignedInApp } from './renderApp';
import { pressButton } from './userActions';

interface VisitData extends ServerData {
  visit?: Partial<Visit>;
  entries?: Partial<JournalEntry>[];
}

/** Opens Visit Detail of `visit`, whose journal is `entries`. */
export async function renderVisitDetail({
  visit: overrides,
  entries = [],
  ...data
}: VisitData = {}) {
  const visit = buildVisit(overrides);
  const journal = entries.map((entry) => buildJournalEntry({ visitId: visit.id, ...entry }));
  const app = await renderSignedInApp({
    ...data,
    visits: [visit, ...(data.visits ?? [])],
    journalEntries: [...journal, ...(data.journalEntries ?? [])],
  });
  await navigateTo('VisitDetail', { visitId: visit.id });
  return { ...app, visit, journal };
}

export async function renderNewEntryEditor(data?: VisitData) {
  const app = await renderVisitDetail(data);
  await pressButton('Add entry');
  return app;
}

/** Opens the editor of the only entry, by pressing its timeline row. */
export async function renderEntryEditor(entry: Partial<JournalEntry>, data?: VisitData) {
  const app = await renderVisitDetail({ ...data, entries: [entry] });
  await fireEvent.press(getTimelineRows()[0]!);
  return { ...app, entry: app.journal[0]! };
}

export function getTimelineRows() {
  return screen.queryAllByHintText('Opens this entry for editing');
}

export async function pickDate(buttonName: string | RegExp, selection: Date) {
  await pressButton(buttonName);
  await confirmDatePicker(selection);
}

/** Presses Save and returns the pending mutations. */
export async function saveEntry(app: SignedInDevice) {
  await pressButton('Save');
  return getPendingMutations(app);
}
