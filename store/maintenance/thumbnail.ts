import { discardFiles } from '@/store/persistence/discard';
import { createThumbnailPath } from '@/store/persistence/locations';
import type { Persistence } from '@/store/persistence/persistence';
import { readPieces } from '@/store/persistence/piece-repository';

import { createThumbnailSvg } from './thumbnail-svg';

/** Redraws a stale thumbnail. The caller must hold the project's lock. */
export async function refreshThumbnail(
  { storage, documentFiles, projects }: Persistence,
  projectId: string,
): Promise<void> {
  const record = projects.findRecord(projectId);
  if (!record?.isThumbnailStale) return;

  const pieces = readPieces(storage, record);
  const thumbnailPath = pieces.length > 0 ? createThumbnailPath(projectId) : null;
  try {
    if (thumbnailPath) {
      await documentFiles.writeFile(thumbnailPath, await createThumbnailSvg(pieces));
    }
    // The user can reopen and edit the project while the file is being written.
    const isThumbnailStale = projects.getRecord(projectId).layout !== record.layout;
    projects.updateRecord(projectId, { thumbnailPath, isThumbnailStale });
  } catch (error) {
    if (thumbnailPath) await discardFiles(documentFiles, [thumbnailPath]);
    throw error;
  }
  if (record.thumbnailPath) await discardFiles(documentFiles, [record.thumbnailPath]);
}
