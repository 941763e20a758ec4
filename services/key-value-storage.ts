/** Synchronous persistent strings. A single write is atomic; there are no transactions. */
export interface KeyValueStorage {
  getString: (key: string) => string | null;
  /** Throws `StorageFullError` if the value was not stored. */
  setString: (key: string, value: string) => void;
  removeKey: (key: string) => void;
  listKeys: () => Promise<string[]>;
}
