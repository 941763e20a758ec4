import { sum } from 'd3-array';

import { MAX_IMAGE_BYTES, MAX_PROJECT_IMAGE_BYTES } from '@/lib/records/limits';
import { UserFacingError } from '@/lib/user-facing-error';
import type { FileStore } from '@/services/file-store';
import { discardFiles } from '@/store/persistence/discard';
import { createImagePath, getProjectDirectory } from '@/store/persistence/locations';
import type { Persistence } from '@/store/persistence/persistence';
import type { PieceImage } from '@/types/piece';
import type { RectifiedPieceImage } from '@/types/vision';

async function getDirectorySize(files: FileStore, directory: string): Promise<number> {
  const paths = await files.listFiles(directory);
  return sum(paths, (path) => files.getFileSize(path));
}

export function writePieceImage(
  { documentFiles, lockProject }: Persistence,
  projectId: string,
  { jpegBytes, previewJpegBytes, widthPx, heightPx, imageToPlane }: RectifiedPieceImage,
): Promise<PieceImage> {
  return lockProject(projectId, async () => {
    if (jpegBytes.length > MAX_IMAGE_BYTES) {
      throw new UserFacingError('This image is too large to keep');
    }
    const usedBytes = await getDirectorySize(documentFiles, getProjectDirectory(projectId));
    if (usedBytes + jpegBytes.length + previewJpegBytes.length > MAX_PROJECT_IMAGE_BYTES) {
      throw new UserFacingError('This project has no room for more images');
    }

    const path = createImagePath(projectId);
    const previewPath = createImagePath(projectId);
    try {
      await documentFiles.writeFile(path, jpegBytes);
      await documentFiles.writeFile(previewPath, previewJpegBytes);
    } catch (error) {
      await discardFiles(documentFiles, [path, previewPath]);
      throw error;
    }
    return { path, previewPath, widthPx, heightPx, imageToPiece: imageToPlane, clipPolygon: null };
  });
}
