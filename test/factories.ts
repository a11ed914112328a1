// Builders for records as the server sends them. A test overrides only the fields that it is about.
import { randomUUID } from 'node:crypto';

import type { PullResponse, ScopeChanges } from '@/lib/api/generated/types.gen';
import { addRecordLists, createRecordLists, type RecordLists } from '@/lib/storage/recordLists';
import {
  createRecordSet,
  type Family,
  type Favourite,
  type JournalEntry,
  type Label,
  type RecordSet,
  type Reminder,
  type User,
  type Visit,
} from '@/models/records';
import { buildVisitList, type VisitSummary } from '@/models/visitSummary';

export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const OTHER_USER_ID = '00000000-0000-4000-8000-000000000002';
export const FAMILY_ID = '00000000-0000-4000-8000-0000000000fa';
export const DEVICE_ID = '00000000-0000-4000-8000-0000000000de';
export const PERSONAL_SCOPE_ID = `user:${USER_ID}`;

const CREATED_AT = '2026-01-05T10:00:00Z';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'ruth@example.com',
    displayName: 'Ruth',
    familyId: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Ruth's and Daniel's family, owned by Ruth. */
export function buildFamily(overrides: Partial<Family> = {}): Family {
  const members = overrides.members ?? [
    { id: USER_ID, displayName: 'Ruth' },
    { id: OTHER_USER_ID, displayName: 'Daniel' },
  ];
  return {
    id: FAMILY_ID,
    name: 'Bennett family',
    ownerId: USER_ID,
    inviteCode: 'K7M4QX',
    members,
    memberIds: members.map((member) => member.id),
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildVisit(overrides: Partial<Visit> = {}): Visit {
  return {
    id: randomUUID(),
    scopeId: PERSONAL_SCOPE_ID,
    name: 'Marta Okafor',
    address: '',
    lat: null,
    lng: null,
    phone: null,
    type: 'initial',
    labelIds: [],
    notes: '',
    firstContactAt: '2026-01-05',
    lastVisitAt: CREATED_AT,
    createdBy: USER_ID,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deleted: false,
    deletedAt: null,
    originId: null,
    ...overrides,
  };
}

export function buildJournalEntry(overrides: Partial<JournalEntry> = {}): JournalEntry {
  return {
    id: randomUUID(),
    visitId: randomUUID(),
    authorId: USER_ID,
    authorName: 'Ruth',
    at: '2026-02-01T10:00:00Z',
    outcome: 'conversation',
    publications: [],
    topics: '',
    followUpPlan: '',
    nextVisitAt: null,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildLabel(overrides: Partial<Label> = {}): Label {
  return {
    id: randomUUID(),
    scopeId: PERSONAL_SCOPE_ID,
    name: 'Interested',
    color: '#17753F',
    ...overrides,
  };
}

export function buildFavourite(overrides: Partial<Favourite> = {}): Favourite {
  return { userId: USER_ID, visitId: randomUUID(), createdAt: CREATED_AT, ...overrides };
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: randomUUID(),
    userId: USER_ID,
    visitId: randomUUID(),
    deviceId: DEVICE_ID,
    fireAt: '2099-01-15T10:30:00Z',
    message: '',
    localNotificationId: null,
    state: 'scheduled',
    ...overrides,
  };
}

export function buildRecordSet(lists: Partial<RecordLists> = {}): RecordSet {
  const records = createRecordSet();
  addRecordLists(records, [{ ...createRecordLists(), ...lists }]);
  return records;
}

export function buildSummaries(lists: Partial<RecordLists>): readonly VisitSummary[] {
  return buildVisitList(buildRecordSet(lists)).summaries;
}

/** The summary of one visit with the given journal. */
export function buildSummary(
  overrides: Partial<Visit> = {},
  entries: Partial<JournalEntry>[] = [],
): VisitSummary {
  const visit = buildVisit(overrides);
  const journalEntries = entries.map((entry) => buildJournalEntry({ visitId: visit.id, ...entry }));
  return buildSummaries({ visits: [visit], journalEntries })[0]!;
}

export function buildScopeChanges(overrides: Partial<ScopeChanges> = {}): ScopeChanges {
  return {
    ...createRecordLists(),
    scopeId: PERSONAL_SCOPE_ID,
    cursor: randomUUID(),
    hasMore: false,
    tombstones: [],
    ...overrides,
  };
}

export type ServerData = Partial<
  RecordLists & Pick<ScopeChanges, 'tombstones'> & Omit<PullResponse, 'scopes'>
>;

/** Distributes `data` over the personal scope and, if `data.family` is set, the family's. */
export function buildPullResponse(data: ServerData = {}): PullResponse {
  const { family = null, pendingSnapshots = [], tombstones = [] } = data;
  const lists = { ...createRecordLists(), ...data };
  const scopeIdsByVisitId = new Map(lists.visits.map((visit) => [visit.id, visit.scopeId]));
  const scopeIds = family ? [PERSONAL_SCOPE_ID, family.id] : [PERSONAL_SCOPE_ID];
  const scopes = scopeIds.map((scopeId) =>
    buildScopeChanges({
      scopeId,
      tombstones,
      visits: lists.visits.filter((visit) => visit.scopeId === scopeId),
      labels: lists.labels.filter((label) => label.scopeId === scopeId),
      journalEntries: lists.journalEntries.filter(
        (entry) => (scopeIdsByVisitId.get(entry.visitId) ?? scopeIds.at(-1)) === scopeId,
      ),
      favourites: scopeId === PERSONAL_SCOPE_ID ? lists.favourites : [],
      reminders: scopeId === PERSONAL_SCOPE_ID ? lists.reminders : [],
    }),
  );
  const user = data.user ?? buildUser({ familyId: family?.id ?? null });
  return { user, family, pendingSnapshots, scopes };
}
