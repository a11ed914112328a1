// The records that the server must hold if each accepted write took effect exactly once.
// It shares no logic with the app or the server.
import type { PullResponse } from '@/lib/api/generated/types.gen';
import type { MutationInput } from '@/models/mutations';

import { SHARED_LABEL_NAME } from './buildWrite';

const FIELD_NAMES = [
  ...['scopeId', 'visitId', 'userId', 'deleted'],
  ...['name', 'notes', 'firstContactAt', 'topics', 'message'],
];

interface ModelRecord {
  recordType: string;
  /** Set on visits and labels. Other records are in the scope of their visit. */
  scopeId?: string;
  visitId?: string;
  /** Set on favourites and reminders, which only this user may read. */
  userId?: string;
  deleted?: boolean;
}

/** By record id, or by `getFavouriteKey`. */
export type ModelRecords = Record<string, ModelRecord>;

function getFavouriteKey(userId: string, visitId: string): string {
  return `${userId}:${visitId}`;
}

function buildRecord(recordType: string, source: object): ModelRecord {
  const fields = Object.entries(source).filter(([name]) => FIELD_NAMES.includes(name));
  return { recordType, ...Object.fromEntries(fields) };
}

export class RecordModel {
  readonly records: ModelRecords = {};
  readonly familyIdsByUserId = new Map<string, string>();
  /** The server also creates and merges labels by name. The model has only the others. */
  private readonly labelIds = new Set<string>();

  applyMutation(userId: string, mutation: MutationInput): void {
    const { recordId } = mutation;
    switch (mutation.type) {
      case 'visit.create': {
        const scopeId = this.resolveScopeId(userId, mutation.fields.scopeId);
        return this.addRecord(recordId, 'visit', { ...mutation.fields, scopeId, deleted: false });
      }
      case 'label.create':
        if (mutation.fields.name !== SHARED_LABEL_NAME) {
          const scopeId = this.resolveScopeId(userId, mutation.fields.scopeId);
          this.labelIds.add(recordId);
          this.addRecord(recordId, 'label', { ...mutation.fields, scopeId });
        }
        return;
      case 'journalEntry.create':
        return this.addRecord(recordId, 'journalEntry', mutation.fields);
      case 'reminder.create':
        return this.addRecord(recordId, 'reminder', { ...mutation.fields, userId });
      case 'favourite.create': {
        const key = getFavouriteKey(userId, recordId);
        return this.addRecord(key, 'favourite', { userId, visitId: recordId });
      }
      case 'visit.delete':
        this.removePrivateRecords((record) => record.visitId === recordId);
        return this.updateRecord(recordId, { deleted: true });
      case 'visit.restore':
        return this.updateRecord(recordId, { deleted: false });
      case 'favourite.delete':
        delete this.records[getFavouriteKey(userId, recordId)];
        return;
      case 'journalEntry.delete':
      case 'label.delete':
        delete this.records[recordId];
        return;
      default:
        return this.updateRecord(recordId, mutation.fields);
    }
  }

  endMembership(userId: string): void {
    this.familyIdsByUserId.delete(userId);
    this.removePrivateRecords(
      (record) => record.userId === userId && !this.canRead(userId, record),
    );
  }

  getReadableRecords(userId: string): ModelRecords {
    const entries = Object.entries(this.records);
    return Object.fromEntries(entries.filter(([, record]) => this.canRead(userId, record)));
  }

  /** Returns the records of `pull` in the model's shape. */
  convertPull(pull: PullResponse): ModelRecords {
    const convertRecords = (recordType: string, records: { id: string }[]) =>
      records.map((record) => [record.id, buildRecord(recordType, record)]);
    const isModelled = ({ id }: { id: string }) => this.labelIds.has(id);
    return Object.fromEntries(
      pull.scopes.flatMap((scope) => [
        ...convertRecords('visit', scope.visits),
        ...convertRecords('journalEntry', scope.journalEntries),
        ...convertRecords('reminder', scope.reminders),
        ...convertRecords('label', scope.labels.filter(isModelled)),
        ...scope.favourites.map((favourite) => [
          getFavouriteKey(favourite.userId, favourite.visitId),
          buildRecord('favourite', favourite),
        ]),
      ]),
    );
  }

  listScopeIds(userId: string): string[] {
    const familyId = this.familyIdsByUserId.get(userId);
    return familyId ? [familyId, `user:${userId}`] : [`user:${userId}`];
  }

  private canRead(userId: string, record: ModelRecord): boolean {
    const scopeId = record.scopeId ?? this.records[record.visitId!]!.scopeId!;
    return this.listScopeIds(userId).includes(scopeId) && (record.userId ?? userId) === userId;
  }

  private resolveScopeId(userId: string, scopeId: string): string {
    return this.listScopeIds(userId).includes(scopeId) ? scopeId : `user:${userId}`;
  }

  private addRecord(key: string, recordType: string, fields: object): void {
    this.records[key] = buildRecord(recordType, fields);
  }

  private updateRecord(key: string, fields: object): void {
    const record = this.records[key];
    if (record) {
      this.addRecord(key, record.recordType, { ...record, ...fields });
    }
  }

  private removePrivateRecords(predicate: (record: ModelRecord) => boolean): void {
    for (const [key, record] of Object.entries(this.records)) {
      if (record.userId && predicate(record)) {
        delete this.records[key];
      }
    }
  }
}
