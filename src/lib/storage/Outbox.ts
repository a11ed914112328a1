// The queue of mutations that the server has not answered, and those that it refused.
import type { MutationResult } from '@/lib/api/generated/types.gen';
import type { OutboxItem, Rejection } from '@/models/mutations';

import type { JsonStorage } from './JsonStorage';
import { getUserKeys, type UserKeys } from './keys';

export class Outbox {
  /** Oldest first. */
  items: readonly OutboxItem[] = [];
  /** Oldest first. */
  rejections: readonly Rejection[] = [];

  private readonly keys: UserKeys;
  private nextSequence = 0;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: JsonStorage,
    userId: string,
  ) {
    this.keys = getUserKeys(userId);
  }

  async loadFromStorage(): Promise<void> {
    const items = await this.storage.readValues<OutboxItem>(this.keys.outboxPrefix);
    const rejections = await this.storage.readValues<Rejection>(this.keys.rejectionPrefix);
    this.items = items.sort((first, second) => first.sequence - second.sequence);
    this.rejections = rejections.sort(
      (first, second) => Date.parse(first.savedAt) - Date.parse(second.savedAt),
    );
    this.nextSequence = (this.items.at(-1)?.sequence ?? -1) + 1;
  }

  /** Resolves once the item is in storage. Writes run one at a time, to keep the call order. */
  appendItem(input: Omit<OutboxItem, 'sequence'>): Promise<OutboxItem> {
    const write = this.lastWrite.then(() => this.writeItem(input));
    this.lastWrite = write.catch(() => undefined);
    return write;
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
    if (newRejections.length > 0) {
      await this.storage.writeValues(
        newRejections.map((rejection) => [this.getRejectionKey(rejection), rejection]),
      );
      // An interrupted sync can have stored the same rejections already.
      this.rejections = [...this.rejections.filter((item) => !isAnswered(item)), ...newRejections];
    }

    await this.storage.removeKeys(answeredItems.map((item) => this.getItemKey(item)));
    this.items = this.items.filter((item) => !isAnswered(item));
  }

  async removeRejection(rejection: Rejection): Promise<void> {
    await this.storage.removeKeys([this.getRejectionKey(rejection)]);
    this.rejections = this.rejections.filter((item) => item.mutation.id !== rejection.mutation.id);
  }

  private async writeItem(input: Omit<OutboxItem, 'sequence'>): Promise<OutboxItem> {
    // A failed write does not advance the sequence. If it reached the disk after all, the user's
    // second attempt overwrites it and makes no duplicate.
    const item = { ...input, sequence: this.nextSequence };
    await this.storage.writeValue(this.getItemKey(item), item);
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
