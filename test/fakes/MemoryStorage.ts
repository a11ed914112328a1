// A KeyValueStorage in memory. Like iOS, it applies a batch one key at a time.
import type { KeyValueStorage } from '@/lib/storage/JsonStorage';

export class MemoryStorage implements KeyValueStorage {
  /** The key of every completed write or removal, in order. */
  changedKeys: string[] = [];
  /** Runs before each change. It throws to simulate a full disk or a crash. */
  beforeWrite: (key: string, value: string | null) => void = () => {};

  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    for (const [key, value] of entries) {
      this.beforeWrite(key, value);
      this.values.set(key, value);
      this.changedKeys.push(key);
    }
  }

  async multiRemove(keys: string[]): Promise<void> {
    for (const key of keys) {
      this.beforeWrite(key, null);
      this.values.delete(key);
      this.changedKeys.push(key);
    }
  }

  /** A full disk refuses new values and still allows removals. */
  setFull(isFull: boolean): void {
    this.beforeWrite = (_key, value) => {
      if (isFull && value !== null) {
        throw new Error('database or disk is full');
      }
    };
  }

  containsText(text: string): boolean {
    return [...this.values.values()].some((value) => value.includes(text));
  }
}
