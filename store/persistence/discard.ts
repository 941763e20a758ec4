import type { FileStore } from '@/services/file-store';
import type { KeyValueStorage } from '@/services/key-value-storage';

import { awaitBestEffort, runBestEffort } from './best-effort';

// Deletes keys and files that no record names. One that remains is an orphan for the next cleanup.

export function discardKeys(storage: KeyValueStorage, keys: readonly string[]): void {
  for (const key of keys) runBestEffort(() => storage.removeKey(key));
}

export async function discardFiles(files: FileStore, paths: readonly string[]): Promise<void> {
  for (const path of paths) await awaitBestEffort(files.deleteFile(path));
}
