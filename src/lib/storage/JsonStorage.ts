// JSON values on a key-value store.
import type { ZodType } from 'zod';

/** The part of AsyncStorage that the app uses. A batch is not assumed to be atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export class StorageError extends Error {
  readonly code = 'storage_failed';

  constructor(cause: unknown) {
    super('The key-value storage refused an operation.', { cause });
  }
}

function throwStorageError(cause: unknown): never {
  throw new StorageError(cause);
}

export class JsonStorage {
  constructor(private readonly storage: KeyValueStorage) {}

  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys().catch(throwStorageError);
    return keys.filter((key) => key.startsWith(prefix));
  }

  /**
   * Returns null if `key` is missing, or if its value is not valid JSON or fails `schema`.
   *
   * @param schema Detects damage. It must not be a generated API schema, because a field added
   * there would invalidate what earlier releases stored.
   */
  async readValue<Value>(key: string, schema?: ZodType): Promise<Value | null> {
    const text = await this.storage.getItem(key).catch(throwStorageError);
    try {
      const value: unknown = JSON.parse(text ?? 'null');
      schema?.parse(value);
      return value as Value | null;
    } catch {
      return null;
    }
  }

  /** Returns the readable values of all keys that start with `prefix`, in no defined order. */
  async readValues<Value>(prefix: string, schema?: ZodType): Promise<Value[]> {
    const keys = await this.listKeys(prefix);
    const values = await Promise.all(keys.map((key) => this.readValue<Value>(key, schema)));
    return values.filter((value) => value !== null);
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.writeValues([[key, value]]);
  }

  async writeValues(entries: [key: string, value: unknown][]): Promise<void> {
    // AsyncStorage throws on an empty batch.
    if (entries.length > 0) {
      await this.storage
        .multiSet(entries.map(([key, value]) => [key, JSON.stringify(value)]))
        .catch(throwStorageError);
    }
  }

  async removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) {
      await this.storage.multiRemove(keys).catch(throwStorageError);
    }
  }
}
