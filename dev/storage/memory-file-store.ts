import type { FileStore } from '@/services/file-store';
import { StorageFullError } from '@/services/storage-full-error';
import { fromByteArray } from 'base64-js';

export interface MemoryFileStore extends FileStore {
  /** While `isFull` is true, every write rejects with `StorageFullError`. */
  setFull: (isFull: boolean) => void;
}

function toBytes(content: Uint8Array | string): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content);
}

function concatChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(getTotalSize(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function getTotalSize(chunks: readonly Uint8Array[]): number {
  return chunks.reduce((sizeBytes, chunk) => sizeBytes + chunk.length, 0);
}

/** Runs `operation` at once, and turns an exception into a rejection. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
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
    writeFile: (path, content) => runAsPromise(() => setChunks(path, [toBytes(content)])),
    appendFile: (path, content) =>
      runAsPromise(() => setChunks(path, [...(files.get(path) ?? []), toBytes(content)])),
    copyFile: (sourcePath, targetPath) =>
      runAsPromise(() => setChunks(targetPath, getChunks(sourcePath))),
    deleteFile: (path) =>
      runAsPromise(() => {
        files.delete(path);
      }),
    readBytes: (path) => runAsPromise(() => concatChunks(getChunks(path))),
    readBase64: (path) => runAsPromise(() => fromByteArray(concatChunks(getChunks(path)))),
    getFileSize: (path) => (files.has(path) ? getTotalSize(getChunks(path)) : null),
    listFiles: (directory) =>
      Promise.resolve([...files.keys()].filter((path) => path.startsWith(`${directory}/`))),
    getUri: (path) => `memory:///${path}`,
    setFull: (value) => {
      isFull = value;
    },
  };
}
