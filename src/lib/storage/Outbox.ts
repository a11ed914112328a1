// The queue of mutations that the server has not answered, and those that it refused.
import { z } from 'zod';

import type { MutationResult } from '@/lib/api/generated/types.gen';
import type { OutboxItem, Rejection } from '@/models/mutations';

import { type JsonStorage, StorageError } from './JsonStorage';
import { getUserKeys, type UserKeys } from './keys';

const storedItemSchema = z.object({
  sequence: z.number(),
  mutation: z.object({ id: z.string(), type: z.string() }),
});

export class Outbox {
  /** Oldest first. */
  items: readonly OutboxItem[] = [];
  /** Oldest first. */
  rejections: readonly Rejection[] = [];

  private readonly keys: UserKeys;
  private nextSequence = 0;
  private isClosed = false;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: JsonStorage,
    userId: string,
  ) {
    this.keys = getUserKeys(userId);
  }

  async loadFromStorage(): Promise<void> {
    const { outboxPrefix, rejectionPrefix } = this.keys;
    const items = await this.storage.readValues<OutboxItem>(outboxPrefix, storedItemSchema);
    const rejections = await this.storage.readValues<Rejection>(rejectionPrefix, storedItemSchema);
    this.items = items.sort((first, second) => first.sequence - second.sequence);
    // After an interrupted sync a mutation can be both rejected and queued. The next sync stores its
    // rejection again, which would undo a retry or discard made before then.
    const queuedIds = new Set(items.map((item) => item.mutation.id));
    this.rejections = rejections
      .filter((rejection) => !queuedIds.has(rejection.mutation.id))
      .sort((first, second) => Date.parse(first.savedAt) - Date.parse(second.savedAt));
    this.nextSequence = (this.items.at(-1)?.sequence ?? -1) + 1;
  }

  /** Resolves once the item is in storage. Writes run one at a time, to keep the call order. */
  appendItem(input: Omit<OutboxItem, 'sequence'>): Promise<OutboxItem> {
    if (this.isClosed) {
      return Promise.reject(new StorageError('The outbox is closed.'));
    }
    const write = this.lastWrite.then(() => this.writeItem(input));
    this.lastWrite = write.catch(() => undefined);
    return write;
  }

  /**
   * Waits for the started appends and refuses later ones. The user's next Outbox continues the
   * sequence, so a late append from this one would overwrite one of its items.
   */
  async closeQueue(): Promise<void> {
    this.isClosed = true;
    await this.lastWrite;
  }

  /** Stores the rejections among `results`, then removes every answered item. */
  async applyResults(results: MutationResult[]): Promise<void> {
    const resultsById = new Map(results.map((result) => [result.id, result]));
    const isAnswered = (item: OutboxItem): boolean => resultsById.has(item.mutation.id);
    const answeredItems = this.items.filter(isAnswered);

    const newRejections = answeredItems.flatMap((item) => {
      const error = resultsById.get(item.mutation.id)?.error;
      return error ? [{ ...item, errorCode: error.code }] : [];
    });
    await this.storage.writeValues(
      newRejections.map((rejection) => [this.getRejectionKey(rejection), rejection]),
    );
    await this.storage.removeKeys(answeredItems.map((item) => this.getItemKey(item)));

    this.items = this.items.filter((item) => !isAnswered(item));
    if (newRejections.length > 0) {
      this.rejections = [...this.rejections, ...newRejections];
    }
  }

  async removeRejection(rejection: Rejection): Promise<void> {
    await this.storage.removeKeys([this.getRejectionKey(rejection)]);
    this.rejections = this.rejections.filter((item) => item.mutation.id !== rejection.mutation.id);
  }

  private async writeItem(input: Omit<OutboxItem, 'sequence'>): Promise<OutboxItem> {
    const item = { ...input, sequence: this.nextSequence };
    const key = this.getItemKey(item);
    try {
      await this.storage.writeValue(key, item);
    } catch (error) {
      // iOS keeps the value of a failed write in memory and persists it with the next write. If the
      // removal fails too, the next append has the same sequence and overwrites the value.
      await this.storage.removeKeys([key]);
      throw error;
    }
    this.nextSequence += 1;
    this.items = [...this.items, item];
    return item;
  }

  private getItemKey(item: OutboxItem): string {
    return `${this.keys.outboxPrefix}${item.sequence}`;
  }

  private getRejectionKey(rejection: Rejection): string {
    return `${this.keys.rejectionPrefix}${rejection.mutation.id}`;
  }
}
