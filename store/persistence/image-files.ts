import type { FileStore } from '@/services/file-store';
import type { PieceImage, PieceShape } from '@/types/piece';

import { createImagePath } from './locations';

export function getImagePaths(image: PieceImage | null): string[] {
  return image ? [image.path, image.previewPath] : [];
}

/** Lets the geometry be copied or backed up even if an image file has been lost. */
export function dropMissingImage<Shape extends PieceShape>(files: FileStore, shape: Shape): Shape {
  const isMissing = getImagePaths(shape.image).some((path) => !files.getFileSize(path));
  return isMissing ? { ...shape, image: null } : shape;
}

type CopyImage = <Shape extends PieceShape>(shape: Shape) => Promise<Shape>;

/** Returns a function that copies a shape's image into a project. A shared file is copied once. */
export function createImageCopier(files: FileStore, targetProjectId: string): CopyImage {
  const targetPaths = new Map<string, string>();

  async function copyFile(sourcePath: string): Promise<string> {
    const existingPath = targetPaths.get(sourcePath);
    if (existingPath) return existingPath;
    const targetPath = createImagePath(targetProjectId);
    await files.copyFile(sourcePath, targetPath);
    targetPaths.set(sourcePath, targetPath);
    return targetPath;
  }

  return async (source) => {
    const shape = dropMissingImage(files, source);
    if (!shape.image) return shape;
    const path = await copyFile(shape.image.path);
    const previewPath = await copyFile(shape.image.previewPath);
    return { ...shape, image: { ...shape.image, path, previewPath } };
  };
}
