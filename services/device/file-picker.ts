import { getDocumentAsync } from 'expo-document-picker';
import { File, type FileHandle, FileMode, Paths } from 'expo-file-system';

import { createId } from '@/lib/create-id';
import type { FilePicker } from '@/services/file-picker';

import { deleteIfExists } from './files';

/**
 * Opens a copy, because a cloud provider's stream cannot seek. The copy is unlinked at once, so the
 * system reclaims its space when the handle is garbage-collected or the app exits.
 */
async function openSeekableCopy(source: File): Promise<FileHandle> {
  const copy = new File(Paths.cache, createId());
  try {
    await source.copy(copy);
    // On Android, `copy` takes a provider's pipe for an empty file.
    if (copy.size === 0) copy.write(await source.bytes());
    return copy.open(FileMode.ReadOnly);
  } finally {
    deleteIfExists(copy);
  }
}

export const filePicker: FilePicker = {
  pickFile: async () => {
    // The picker's own copy would block Android's main thread before the size could be checked.
    const result = await getDocumentAsync({ copyToCacheDirectory: false });
    if (result.canceled) return null;
    const [asset] = result.assets;
    const source = new File(asset.uri);
    let openedCopy: Promise<FileHandle> | undefined;
    return {
      sizeBytes: asset.size ?? source.size,
      readRange: async (offset, length) => {
        openedCopy ??= openSeekableCopy(source);
        const handle = await openedCopy;
        handle.offset = offset;
        return handle.readBytes(length);
      },
    };
  },
};
