import { fromByteArray } from 'base64-js';
import { clear, createStore, del, entries, keys, set, type UseStore } from 'idb-keyval';

import type { MemoryFileStore } from '@/dev/storage/memory-file-store';
import {
  createMemoryKeyValueStorage,
  type MemoryKeyValueStorage,
} from '@/dev/storage/memory-key-value-storage';
import { memoizeByIdentity } from '@/lib/memoize';
import { StorageFullError } from '@/services/storage-full-error';

/** Reads are synchronous, from a copy in memory. Writes also go to IndexedDB. */
export interface BrowserStorage {
  keyValueStorage: MemoryKeyValueStorage;
  documentFiles: MemoryFileStore;
  cacheFiles: MemoryFileStore;
  waitUntilPersisted: () => Promise<void>;
  /** Empties IndexedDB only, so the page must be reloaded afterwards. */
  eraseDatabases: () => Promise<void>;
}

async function openKeyValueStorage(database: UseStore): Promise<MemoryKeyValueStorage> {
  const memory = createMemoryKeyValueStorage();
  for (const [key, value] of await entries<string, string>(database)) memory.setString(key, value);
  return {
    ...memory,
    setString: (key, value) => {
      memory.setString(key, value);
      void set(key, value, database);
    },
    removeKey: (key) => {
      memory.removeKey(key);
      void del(key, database);
    },
  };
}

const MISSING_FILE = new Blob();

const getObjectUrl = memoizeByIdentity((blob: Blob) => URL.createObjectURL(blob));

function toBlobPart(content: Uint8Array | string): BlobPart {
  return typeof content === 'string' ? content : new Uint8Array(content);
}

async function openFileStore(database: UseStore): Promise<MemoryFileStore> {
  const blobs = new Map(await entries<string, Blob>(database));
  let isFull = false;

  function getBlob(path: string): Blob {
    const blob = blobs.get(path);
    if (!blob) throw new Error(`No file at path "${path}"`);
    return blob;
  }

  async function writeParts(path: string, parts: BlobPart[]): Promise<void> {
    if (isFull) throw new StorageFullError(`No space to write path "${path}"`);
    // A browser recognises every other image format by its content.
    const blob = new Blob(parts, { type: path.endsWith('.svg') ? 'image/svg+xml' : '' });
    blobs.set(path, blob);
    await set(path, blob, database);
  }

  async function readBytes(path: string): Promise<Uint8Array> {
    return new Uint8Array(await getBlob(path).arrayBuffer());
  }

  return {
    writeFile: (path, content) => writeParts(path, [toBlobPart(content)]),
    appendFile: (path, content) => writeParts(path, [blobs.get(path) ?? '', toBlobPart(content)]),
    copyFile: async (sourcePath, targetPath) => writeParts(targetPath, [getBlob(sourcePath)]),
    deleteFile: (path) => {
      blobs.delete(path);
      return del(path, database);
    },
    readBytes,
    readBase64: (path) => readBytes(path).then(fromByteArray),
    getFileSize: (path) => blobs.get(path)?.size ?? null,
    listFiles: (directory) =>
      Promise.resolve([...blobs.keys()].filter((path) => path.startsWith(`${directory}/`))),
    getUri: (path) => getObjectUrl(blobs.get(path) ?? MISSING_FILE),
    setFull: (value) => {
      isFull = value;
    },
  };
}

export async function openBrowserStorage(): Promise<BrowserStorage> {
  const databases = ['records', 'documents', 'cache'].map((name) =>
    createStore(`oaktag-${name}`, name),
  );
  const [records, documents, cache] = databases;
  return {
    keyValueStorage: await openKeyValueStorage(records),
    documentFiles: await openFileStore(documents),
    cacheFiles: await openFileStore(cache),
    waitUntilPersisted: async () => {
      // IndexedDB starts a read only after every earlier write has been committed.
      await Promise.all(databases.map((database) => keys(database)));
    },
    eraseDatabases: async () => {
      await Promise.all(databases.map((database) => clear(database)));
    },
  };
}
