import { MAX_IMAGE_BYTES } from '@/lib/records/limits';
import { UserFacingError } from '@/lib/user-facing-error';
import { discardFiles } from '@/store/persistence/image-files';
import { createImagePath } from '@/store/persistence/locations';
import type { Persistence } from '@/store/persistence/persistence';
import type { PieceImage } from '@/types/piece';
import type { RectifiedPieceImage } from '@/types/vision';

export function writePieceImage(
  { documentFiles, lockProject }: Persistence,
  projectId: string,
  { jpegBytes, previewJpegBytes, widthPx, heightPx, imageToPlane }: RectifiedPieceImage,
): Promise<PieceImage> {
  return lockProject(projectId, async () => {
    if (jpegBytes.length > MAX_IMAGE_BYTES) {
      throw new UserFacingError('This image is too large to keep');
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
    return { path, previewPath, widthPx, heightPx, imageToPiece: imageToPlane };
  });
}
