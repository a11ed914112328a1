// One scope's server records and cursor, in memory and in storage.
import type { ScopeChanges, Tombstone } from '@/lib/api/generated/types.gen';
import { groupBy } from '@/models/collections';
import { createRecordSet, type JournalEntry } from '@/models/records';

import type { JsonStorage } from './JsonStorage';
import { getScopeKey, type UserKeys } from './keys';
import {
  addRecordLists,
  createRecordLists,
  getRecordId,
  LIST_NAMES,
  type ListItem,
  type ListName,
  mergeRecords,
  type RecordLists,
} from './recordLists';

// Android cannot read a value over 2 MB, and iOS rewrites one shared file for every small value,
// so neither one value per scope nor one per record scales.
const SHARD_COUNT = 64;
const SHARD_INDEXES = Array.from({ length: SHARD_COUNT }, (_, index) => index);

function getShardIndex(recordId: string): number {
  return parseInt(recordId.slice(-2), 16) % SHARD_COUNT;
}

function isShard(value: Partial<RecordLists> | null): value is RecordLists {
  return Object.values(LIST_NAMES).every((name) => Array.isArray(value?.[name]));
}

export class ScopeReplica {
  readonly records = createRecordSet();
  /** Null if the next pull must start from the beginning. */
  cursor: string | null = null;

  private readonly shards: RecordLists[] = [];
  // A new scope writes its empty shards too, so that a missing shard always means damage.
  private readonly dirtyShardIndexes = new Set(SHARD_INDEXES);
  private storedCursor: string | null = null;

  constructor(
    private readonly storage: JsonStorage,
    private readonly keys: UserKeys,
    readonly scopeId: string,
  ) {}

  /** Reads what is readable. Any unreadable shard leaves `cursor` null. */
  async loadRecords(): Promise<void> {
    const [cursor, ...values] = await Promise.all([
      this.storage.readValue<string>(this.getKey('cursor')),
      ...SHARD_INDEXES.map((index) =>
        this.storage.readValue<Partial<RecordLists>>(this.getKey(index)).catch(() => null),
      ),
    ]);
    this.shards.push(...values.map((value) => (isShard(value) ? value : createRecordLists())));
    addRecordLists(this.records, this.shards);
    this.dirtyShardIndexes.clear();
    this.storedCursor = cursor;
    this.cursor = values.every(isShard) ? cursor : null;
  }

  /** Changes memory only. `saveRecords` and then `saveCursor` persist the result. */
  applyPage(page: ScopeChanges): void {
    groupBy(page.tombstones, ({ recordType }) => LIST_NAMES[recordType]).forEach(
      (tombstones, name) => this.removeRecords(name, tombstones),
    );
    Object.values(LIST_NAMES).forEach((name) => this.addToShards(name, page));
    addRecordLists(this.records, [page]);
    this.cursor = page.cursor;
  }

  async saveRecords(): Promise<void> {
    await this.storage.writeValues(
      [...this.dirtyShardIndexes].map((index) => [this.getKey(index), this.getShard(index)]),
    );
    this.dirtyShardIndexes.clear();
  }

  async saveCursor(): Promise<void> {
    if (this.cursor !== this.storedCursor) {
      await this.storage.writeValue(this.getKey('cursor'), this.cursor);
      this.storedCursor = this.cursor;
    }
  }

  /** Removes the cursor first: after a crash, no cursor may describe records that are gone. */
  async removeFromStorage(): Promise<void> {
    await this.removeStoredCursor();
    await this.storage.removeKeys(SHARD_INDEXES.map((index) => this.getKey(index)));
  }

  async removeStoredCursor(): Promise<void> {
    this.cursor = null;
    await this.storage.removeKeys([this.getKey('cursor')]);
  }

  private getKey(suffix: 'cursor' | number): string {
    return getScopeKey(this.keys, this.scopeId, suffix);
  }

  private getShard(index: number): RecordLists {
    return (this.shards[index] ??= createRecordLists());
  }

  private addToShards<Name extends ListName>(name: Name, page: RecordLists): void {
    const recordsByShard = groupBy(page[name], (record) => getShardIndex(getRecordId(record)));
    recordsByShard.forEach((records, index) => {
      const shard = this.getShard(index);
      this.shards[index] = { ...shard, [name]: mergeRecords(shard[name], records) };
      this.dirtyShardIndexes.add(index);
    });
  }

  /** Scans each shard once, since a move to a family leaves a tombstone for every record. */
  private removeRecords(name: ListName, tombstones: Tombstone[]): void {
    const removedIds = new Set(tombstones.map(({ recordId }) => recordId));
    for (const index of new Set([...removedIds].map(getShardIndex))) {
      const shard = this.getShard(index);
      const remaining: ListItem[] = [];
      for (const record of shard[name]) {
        if (!removedIds.has(getRecordId(record))) {
          remaining.push(record);
        } else if (name === 'journalEntries') {
          this.removeFromJournal(record as JournalEntry);
        } else {
          this.records[name].delete(getRecordId(record));
        }
      }
      if (remaining.length < shard[name].length) {
        this.shards[index] = { ...shard, [name]: remaining };
        this.dirtyShardIndexes.add(index);
      }
    }
  }

  private removeFromJournal({ id, visitId }: JournalEntry): void {
    const { journals } = this.records;
    const remaining = journals.get(visitId)?.filter((entry) => entry.id !== id) ?? [];
    if (remaining.length > 0) {
      journals.set(visitId, remaining);
    } else {
      journals.delete(visitId);
    }
  }
}
