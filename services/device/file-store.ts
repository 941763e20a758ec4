import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { runAsPromise } from '@/lib/async';
import { toBytes } from '@/lib/bytes';
import type { FileStore } from '@/services/file-store';
import { StorageFullError } from '@/services/storage-full-error';

import { deleteIfExists, encodePath } from './files';

/** A file system refuses writes while it still reports some free space. */
const RESERVED_SPACE_BYTES = 50_000_000;

/** Android names the cause. The message on iOS is localized, so there the free space decides. */
function isDiskFull(error: unknown, requiredBytes: number): boolean {
  return (
    /ENOSPC|No space left/.test(String(error)) ||
    Paths.availableDiskSpace < requiredBytes + RESERVED_SPACE_BYTES
  );
}

/** Creates `target` if necessary and runs `write`. If that fails, a new file is deleted again. */
async function runWrite(
  target: File,
  sizeBytes: number,
  write: () => Promise<void> | void,
): Promise<void> {
  const isNewFile = !target.exists;
  try {
    if (isNewFile) target.create({ intermediates: true });
    await write();
  } catch (error) {
    const isFull = isDiskFull(error, sizeBytes);
    // A partial image would use up the space that the piece's geometry still needs.
    if (isNewFile) deleteIfExists(target);
    if (!isFull) throw error;
    throw new StorageFullError(`No space for ${sizeBytes} bytes in ${target.uri}`, {
      cause: error,
    });
  }
}

/**
 * Writes through a handle, which reports a full disk on both platforms. `File.write` would raise an
 * Objective-C exception when appending on iOS, and ignores a short write on Android.
 */
function writeContent(file: File, content: Uint8Array | string, mode: FileMode): Promise<void> {
  const bytes = toBytes(content);
  return runWrite(file, bytes.length, () => {
    const handle = file.open(mode);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  });
}

function listFilePaths(directory: Directory, segments: readonly string[]): string[] {
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    // iOS returns names with their accents decomposed.
    const entrySegments = [...segments, entry.name.normalize('NFC')];
    return entry instanceof Directory
      ? listFilePaths(entry, entrySegments)
      : entrySegments.join('/');
  });
}

export function createFileStore(root: Directory): FileStore {
  const rootUri = root.uri.replace(/\/$/, '');
  const getUri = (path: string): string => `${rootUri}/${encodePath(path.normalize('NFC'))}`;
  const getFile = (path: string): File => new File(getUri(path));

  function deleteEmptyParents(path: string): void {
    const parentPath = path.split('/').slice(0, -1).join('/');
    const parent = new Directory(getUri(parentPath));
    if (parentPath === '' || !parent.exists || parent.list().length > 0) return;
    parent.delete();
    deleteEmptyParents(parentPath);
  }

  return {
    writeFile: async (path, content) => writeContent(getFile(path), content, FileMode.Truncate),
    appendFile: async (path, content) => writeContent(getFile(path), content, FileMode.Append),
    copyFile: async (sourcePath, targetPath) => {
      const source = getFile(sourcePath);
      const target = getFile(targetPath);
      await runWrite(target, source.size, () => source.copy(target, { overwrite: true }));
    },
    deleteFile: (path) =>
      runAsPromise(() => {
        deleteIfExists(getFile(path));
        deleteEmptyParents(path);
      }),
    readBytes: async (path) => getFile(path).bytes(),
    readBase64: async (path) => getFile(path).base64(),
    getFileSize: (path) => {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    listFiles: (directory) =>
      runAsPromise(() =>
        listFilePaths(new Directory(getUri(directory)), directory.split('/').filter(Boolean)),
      ),
    getUri,
  };
}
