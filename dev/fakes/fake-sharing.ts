import type { MemoryFileStore } from '@/dev/storage/memory-file-store';
import type { SharedFile, Sharing } from '@/services/sharing';

export interface FakeSharing extends Sharing {
  /** Each shared file, with the content that the receiving app read. */
  sharedFiles: (SharedFile & { bytes: Uint8Array })[];
}

/** Rejects a file that is not in `cacheFiles`, as Android does. */
export function createFakeSharing(cacheFiles: MemoryFileStore): FakeSharing {
  const sharedFiles: FakeSharing['sharedFiles'] = [];
  return {
    sharedFiles,
    shareFile: async (file) => {
      const path = file.uri.slice(cacheFiles.getUri('').length);
      sharedFiles.push({ ...file, bytes: await cacheFiles.readBytes(path) });
    },
  };
}
