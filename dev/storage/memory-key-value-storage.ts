import type { KeyValueStorage } from '@/services/key-value-storage';
import { StorageFullError } from '@/services/storage-full-error';

export interface MemoryKeyValueStorage extends KeyValueStorage {
  /** While `isFull` is true, `setString` throws `StorageFullError`. */
  setFull: (isFull: boolean) => void;
}

export function createMemoryKeyValueStorage(): MemoryKeyValueStorage {
  const values = new Map<string, string>();
  let isFull = false;

  return {
    getString: (key) => values.get(key) ?? null,
    setString: (key, value) => {
      if (isFull) throw new StorageFullError(`No space to write key "${key}"`);
      values.set(key, value);
    },
    removeKey: (key) => {
      values.delete(key);
    },
    listKeys: () => Promise.resolve([...values.keys()]),
    setFull: (value) => {
      isFull = value;
    },
  };
}
