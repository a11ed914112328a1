// Shows pending mutations on top of the server's records, as the server will apply them.
import type { Mutation, OutboxItem } from '@/models/mutations';
import type { JournalEntry, RecordSet, User } from '@/models/records';
import { getPersonalScopeId } from '@/models/scopes';

type MutationOf<Prefix extends string> = Extract<Mutation, { type: `${Prefix}.${string}` }>;

interface Context {
  records: RecordSet;
  user: User;
  savedAt: string;
}

function hasTypePrefix<Prefix extends string>(
  mutation: Mutation,
  prefix: Prefix,
): mutation is MutationOf<Prefix> {
  return mutation.type.startsWith(`${prefix}.`);
}

/** A record created for a family that the user has left goes to their personal scope. */
function resolveScopeId(scopeId: string, user: User): string {
  return scopeId === user.familyId ? scopeId : getPersonalScopeId(user);
}

/** A pending create is ignored once its record has arrived from the server. */
function addRecord<Item>(records: Map<string, Item>, id: string, record: Item): void {
  if (!records.has(id)) {
    records.set(id, record);
  }
}

function updateRecord<Item>(records: Map<string, Item>, id: string, fields: Partial<Item>): void {
  const record = records.get(id);
  if (record) {
    records.set(id, { ...record, ...fields });
  }
}

function applyVisitMutation(mutation: MutationOf<'visit'>, context: Context): void {
  const { records, user, savedAt } = context;
  const id = mutation.recordId;
  switch (mutation.type) {
    case 'visit.create':
      return addRecord(records.visits, id, {
        address: '',
        lat: null,
        lng: null,
        phone: null,
        type: 'initial',
        labelIds: [],
        notes: '',
        ...mutation.fields,
        id,
        scopeId: resolveScopeId(mutation.fields.scopeId, user),
        originId: null,
        createdBy: user.id,
        createdAt: mutation.fields.createdAt ?? savedAt,
        updatedAt: savedAt,
        lastVisitAt: savedAt,
        deleted: false,
        deletedAt: null,
      });
    case 'visit.update':
      return updateRecord(records.visits, id, mutation.fields);
    case 'visit.move':
      return updateRecord(records.visits, id, {
        scopeId: resolveScopeId(mutation.fields.scopeId, user),
      });
    case 'visit.restore':
      return updateRecord(records.visits, id, { deleted: false, deletedAt: null });
    case 'visit.delete':
      records.favourites.delete(id);
      records.reminders.forEach((reminder) => {
        if (reminder.visitId === id) {
          records.reminders.delete(reminder.id);
        }
      });
      return updateRecord(records.visits, id, { deleted: true, deletedAt: savedAt });
  }
}

function applyJournalMutation(
  mutation: MutationOf<'journalEntry'>,
  visitId: string,
  { records, user, savedAt }: Context,
): void {
  const id = mutation.recordId;
  const entries = new Map<string, JournalEntry>(
    records.journals.get(visitId)?.map((entry) => [entry.id, entry]),
  );
  if (mutation.type === 'journalEntry.create') {
    addRecord(entries, id, {
      publications: [],
      topics: '',
      followUpPlan: '',
      nextVisitAt: null,
      outcome: 'conversation',
      ...mutation.fields,
      id,
      authorId: user.id,
      authorName: user.displayName,
      updatedAt: savedAt,
    });
  } else if (mutation.type === 'journalEntry.update') {
    updateRecord(entries, id, mutation.fields);
  } else {
    entries.delete(id);
  }
  records.journals.set(visitId, [...entries.values()]);
}

function applyLabelMutation(mutation: MutationOf<'label'>, { records, user }: Context): void {
  const id = mutation.recordId;
  if (mutation.type === 'label.create') {
    const scopeId = resolveScopeId(mutation.fields.scopeId, user);
    addRecord(records.labels, id, { ...mutation.fields, id, scopeId });
  } else if (mutation.type === 'label.update') {
    updateRecord(records.labels, id, mutation.fields);
  } else {
    records.labels.delete(id);
  }
}

function applyPrivateMutation(
  mutation: MutationOf<'favourite' | 'reminder'>,
  { records, user, savedAt }: Context,
): void {
  const id = mutation.recordId;
  switch (mutation.type) {
    case 'reminder.create':
      return addRecord(records.reminders, id, {
        message: '',
        localNotificationId: null,
        ...mutation.fields,
        id,
        userId: user.id,
        state: 'scheduled',
      });
    case 'reminder.update':
      return updateRecord(records.reminders, id, mutation.fields);
    case 'favourite.create':
      return addRecord(records.favourites, id, {
        userId: user.id,
        visitId: id,
        createdAt: savedAt,
      });
    case 'favourite.delete':
      records.favourites.delete(id);
  }
}

function applyItem({ mutation, visitId }: OutboxItem, context: Context): void {
  if (hasTypePrefix(mutation, 'label')) {
    return applyLabelMutation(mutation, context);
  }
  if (mutation.type === 'visit.create' || mutation.type === 'visit.restore') {
    return applyVisitMutation(mutation, context);
  }
  // Deletion wins over every other change to a visit or to its records.
  const visit = visitId === null ? undefined : context.records.visits.get(visitId);
  if (!visit || visit.deleted) {
    return;
  }
  if (hasTypePrefix(mutation, 'visit')) {
    applyVisitMutation(mutation, context);
  } else if (hasTypePrefix(mutation, 'journalEntry')) {
    applyJournalMutation(mutation, visit.id, context);
  } else {
    applyPrivateMutation(mutation, context);
  }
}

/** Changes `records` in place. */
export function applyOutbox(records: RecordSet, items: readonly OutboxItem[], user: User): void {
  for (const item of items) {
    applyItem(item, { records, user, savedAt: item.savedAt });
  }
}
