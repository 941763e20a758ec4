import { MMKVLoader } from 'react-native-mmkv-storage';

import type { KeyValueStorage } from '@/services/key-value-storage';
import { StorageFullError } from '@/services/storage-full-error';

const INSTANCE_ID = 'oaktag';
/** Separates the app's keys from the marker and the indexes that the library stores beside them. */
const KEY_PREFIX = 'app:';

export function createKeyValueStorage(): KeyValueStorage {
  // On Android the per-type index would make each write scan a list of all keys.
  const database = new MMKVLoader().withInstanceID(INSTANCE_ID).disableIndexing().initialize();

  function getString(key: string): string | null {
    const value = database.getString(KEY_PREFIX + key);
    // Reporting a missing key here would let the caller overwrite a record that exists.
    if (value === undefined) throw new Error(`MMKV instance "${INSTANCE_ID}" is not open`);
    return value;
  }

  return {
    getString,
    setString: (key, value) => {
      // The library returns true even if the write fails, so only reading it back can tell.
      database.setString(KEY_PREFIX + key, value);
      if (getString(key) !== value) throw new StorageFullError(`MMKV did not store key "${key}"`);
    },
    removeKey: (key) => {
      database.removeItem(KEY_PREFIX + key);
    },
    listKeys: async () => {
      const keys = await database.indexer.getKeys();
      return keys
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map((key) => key.slice(KEY_PREFIX.length));
    },
  };
}
