import { StorageFullError } from '@/services/storage-full-error';

import { createKeyValueStorage } from './key-value-storage';

let mockDatabase;

jest.mock('react-native-mmkv-storage', () => ({
  MMKVLoader: class {
    withInstanceID = () => this;
    disableIndexing = () => this;
    initialize = () => mockDatabase;
  },
}));

beforeEach(() => {
  // The library's own entries. iOS writes the index even if indexing is disabled.
  const entries = new Map(Object.entries({ oaktag: true, stringIndex: {} }));
  mockDatabase = {
    getString: (key) => entries.get(key) ?? null,
    setString: (key, value) => Boolean(entries.set(key, value)),
    removeItem: (key) => entries.delete(key),
    indexer: { getKeys: async () => [...entries.keys()] },
  };
});

test('returns a stored value until it is removed', () => {
  const storage = createKeyValueStorage();

  storage.setString('settings', '{}');
  expect(storage.getString('settings')).toBe('{}');

  storage.removeKey('settings');
  expect(storage.getString('settings')).toBeNull();
});

test("lists the app's keys without the library's", async () => {
  const storage = createKeyValueStorage();

  storage.setString('settings', '{}');

  expect(await storage.listKeys()).toEqual(['settings']);
});

test('throws StorageFullError for a failed write that reports success', () => {
  const storage = createKeyValueStorage();
  storage.setString('settings', 'old');
  mockDatabase.setString = () => true;

  expect(() => storage.setString('settings', 'new')).toThrow(StorageFullError);
});

test('does not mistake a database that failed to open for an empty one', () => {
  mockDatabase.getString = () => undefined;

  expect(() => createKeyValueStorage().getString('settings')).toThrow('is not open');
});
