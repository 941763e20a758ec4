import { createId } from '@/lib/create-id';
import type { FileStore } from '@/services/file-store';
import { discardFiles } from '@/store/persistence/discard';

// Cache files that exist only while a screen shows them. A kill leaves them behind.

const ROOT_DIRECTORY = 'previews';

/** Cleanup skips this directory, because a screen can be showing one of its files. */
const LAUNCH_DIRECTORY = `${ROOT_DIRECTORY}/${createId()}`;

export function createTemporaryImagePath(): string {
  return `${LAUNCH_DIRECTORY}/${createId()}.jpg`;
}

export async function removeEarlierTemporaryImages(cacheFiles: FileStore): Promise<void> {
  const paths = await cacheFiles.listFiles(ROOT_DIRECTORY);
  const earlierPaths = paths.filter((path) => !path.startsWith(LAUNCH_DIRECTORY));
  await discardFiles(cacheFiles, earlierPaths);
}
