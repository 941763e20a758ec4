import type { PieceImage } from '@/types/piece';

import { createContainerWriter } from './container';
import {
  type BackupContent,
  type ImageReference,
  isJpeg,
  pieceSectionSchema,
  projectSectionSchema,
} from './format';

function toImageReference(
  { path, widthPx, heightPx, imageToPiece, clipPolygon }: PieceImage,
  writtenPaths: readonly string[],
): ImageReference | null {
  const imageIndex = writtenPaths.indexOf(path);
  return imageIndex < 0 ? null : { imageIndex, widthPx, heightPx, imageToPiece, clipPolygon };
}

/**
 * Holds one image in memory at a time, and writes an image that pieces share once. A corrupt image
 * is omitted, because it would make the whole backup invalid, and counted once for each piece.
 */
export async function writeBackup(
  { name, units, pieces }: BackupContent,
  readFile: (path: string) => Promise<Uint8Array>,
  appendOutput: (bytes: Uint8Array) => Promise<void>,
): Promise<{ corruptImageCount: number }> {
  const writer = await createContainerWriter(appendOutput);
  const appendJson = (value: object): Promise<void> =>
    writer.appendSection(new TextEncoder().encode(JSON.stringify(value)));

  await appendJson(projectSectionSchema.parse({ name, units, pieceCount: pieces.length }));

  const writtenPaths: string[] = [];
  for (const { image } of pieces) {
    if (!image || writtenPaths.includes(image.path)) continue;
    const files = [await readFile(image.path), await readFile(image.previewPath)];
    if (!files.every(isJpeg)) continue;
    for (const bytes of files) await writer.appendSection(bytes);
    writtenPaths.push(image.path);
  }

  for (const piece of pieces) {
    const image = piece.image && toImageReference(piece.image, writtenPaths);
    await appendJson(pieceSectionSchema.parse({ ...piece, image }));
  }
  await writer.finish();

  const affectedPieces = pieces.filter(({ image }) => image && !writtenPaths.includes(image.path));
  return { corruptImageCount: affectedPieces.length };
}
