import { fromByteArray } from 'base64-js';

import { runAsPromise } from '@/lib/async';
import { concatBytes, countBytes, toBytes } from '@/lib/bytes';
import type { FileStore } from '@/services/file-store';
import { StorageFullError } from '@/services/storage-full-error';

export interface MemoryFileStore extends FileStore {
  /** While `isFull` is true, every write rejects with `StorageFullError`. */
  setFull: (isFull: boolean) => void;
}

/** As on a disk, a later change to the caller's buffer does not change the file. */
function copyContent(content: Uint8Array | string): Uint8Array {
  return new Uint8Array(toBytes(content));
}

export function createMemoryFileStore(): MemoryFileStore {
  const files = new Map<string, readonly Uint8Array[]>();
  let isFull = false;

  function getChunks(path: string): readonly Uint8Array[] {
    const chunks = files.get(path);
    if (!chunks) throw new Error(`No file at path "${path}"`);
    return chunks;
  }

  function setChunks(path: string, chunks: readonly Uint8Array[]): void {
    if (isFull) throw new StorageFullError(`No space to write path "${path}"`);
    files.set(path, chunks);
  }

  return {
    writeFile: (path, content) => runAsPromise(() => setChunks(path, [copyContent(content)])),
    appendFile: (path, content) =>
      runAsPromise(() => setChunks(path, [...(files.get(path) ?? []), copyContent(content)])),
    copyFile: (sourcePath, targetPath) =>
      runAsPromise(() => setChunks(targetPath, getChunks(sourcePath))),
    deleteFile: (path) =>
      runAsPromise(() => {
        files.delete(path);
      }),
    readBytes: (path) => runAsPromise(() => concatBytes(getChunks(path))),
    readBase64: (path) => runAsPromise(() => fromByteArray(concatBytes(getChunks(path)))),
    getFileSize: (path) => (files.has(path) ? countBytes(getChunks(path)) : null),
    listFiles: (directory) =>
      Promise.resolve([...files.keys()].filter((path) => path.startsWith(`${directory}/`))),
    getUri: (path) => `memory:///${path}`,
    setFull: (value) => {
      isFull = value;
    },
  };
}
