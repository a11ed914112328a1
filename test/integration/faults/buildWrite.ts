// Converts a generated write to a mutation on a record that the device shows.
import { randomUUID } from 'node:crypto';

import type { Mutation, MutationInput } from '@/models/mutations';
import { getDefaultScopeId, isHiddenFromFamily } from '@/models/scopes';
import type { SessionState } from '@/store/session';

import { selectItem, type Write } from './schedules';

/** Any device may create a label with this name, which makes the server merge labels. */
export const SHARED_LABEL_NAME = 'Evenings';

type SaveArguments = [input: MutationInput, visitId: string | null];

/** Sorts by text, since ids are random and a seed must select the same records in every run. */
function selectRecords({ records, summaries, user }: SessionState, selector: number) {
  function selectByText<Item>(items: Iterable<Item>, getText: (item: Item) => string) {
    const compareItems = (first: Item, second: Item) =>
      getText(first).localeCompare(getText(second));
    return selectItem([...items].sort(compareItems), selector);
  }
  const selectByName = <Item extends { name: string }>(items: Iterable<Item>) =>
    selectByText(items, ({ name }) => name);

  const visits = summaries.map(({ visit }) => visit);
  const entries = summaries.flatMap(({ journal }) => journal);
  return {
    visit: selectByName(visits),
    personalVisit: selectByName(visits.filter((visit) => isHiddenFromFamily(visit, user))),
    starredVisit: selectByName(visits.filter(({ id }) => records.favourites.has(id))),
    deletedVisit: selectByName([...records.visits.values()].filter(({ deleted }) => deleted)),
    label: selectByName(records.labels.values()),
    entry: selectByText(entries, ({ topics }) => topics),
    reminder: selectByText(records.reminders.values(), ({ message }) => message),
  };
}

/** Returns undefined if the device shows no record that a mutation of this type can change. */
function buildMutation(
  state: SessionState,
  { type, selector }: Write,
  text: string,
): SaveArguments | undefined {
  const { visit, personalVisit, starredVisit, deletedVisit, label, entry, reminder } =
    selectRecords(state, selector);
  const recordId = randomUUID();
  const scopeId = getDefaultScopeId(state.user);
  const labelIds = label ? [label.id] : [];
  const now = new Date().toISOString();

  switch (type) {
    case 'visit.create': {
      const dates = { firstContactAt: now.slice(0, 10), createdAt: now };
      const fields = { scopeId, name: text, notes: text, labelIds, ...dates };
      return [{ type, recordId, fields }, recordId];
    }
    case 'visit.update': {
      const validOptions = [{ name: text }, { notes: text }, { notes: text, labelIds }];
      const invalidOption = { notes: text, phone: 'not a number' };
      const fields = selectItem([...validOptions, ...validOptions, invalidOption], selector)!;
      return visit && [{ type, recordId: visit.id, fields }, visit.id];
    }
    case 'visit.move': {
      const fields = { scopeId };
      return personalVisit && [{ type, recordId: personalVisit.id, fields }, personalVisit.id];
    }
    case 'visit.delete':
    case 'favourite.create':
      return visit && [{ type, recordId: visit.id }, visit.id];
    case 'visit.restore':
      return deletedVisit && [{ type, recordId: deletedVisit.id }, deletedVisit.id];
    case 'favourite.delete':
      return starredVisit && [{ type, recordId: starredVisit.id }, starredVisit.id];
    case 'journalEntry.create': {
      const fields = visit && { visitId: visit.id, at: now, topics: text };
      return fields && [{ type, recordId, fields }, fields.visitId];
    }
    case 'journalEntry.update':
      return entry && [{ type, recordId: entry.id, fields: { topics: text } }, entry.visitId];
    case 'journalEntry.delete':
      return entry && [{ type, recordId: entry.id }, entry.visitId];
    case 'label.create': {
      const name = selectItem([text, SHARED_LABEL_NAME], selector)!;
      return [{ type, recordId, fields: { scopeId, name, color: '#BE2F2A' } }, null];
    }
    case 'label.update':
      return label && [{ type, recordId: label.id, fields: { name: text } }, null];
    case 'label.delete':
      return label && [{ type, recordId: label.id }, null];
    case 'reminder.create': {
      const fields = visit && { visitId: visit.id, fireAt: now, message: text, deviceId: 'device' };
      return fields && [{ type, recordId, fields }, fields.visitId];
    }
    case 'reminder.update': {
      const fields = { message: text };
      return reminder && [{ type, recordId: reminder.id, fields }, reminder.visitId];
    }
  }
}

/**
 * If the record to change is missing, the mutation creates one of its type, or else a visit.
 *
 * @param text A value that no other write has, so that the effect identifies the write.
 */
export function buildWrite(state: SessionState, write: Write, text: string): SaveArguments {
  const createType = write.type.replace(/\w+$/, 'create') as Mutation['type'];
  return (
    buildMutation(state, write, text) ??
    buildMutation(state, { ...write, type: createType }, text) ??
    buildMutation(state, { ...write, type: 'visit.create' }, text)!
  );
}
