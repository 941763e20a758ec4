import type { z } from 'zod';

import { findGeometryError, MAX_PIECE_COUNT } from '@/lib/records/limits';
import { parseJson } from '@/lib/records/parse-json';
import type { PieceImage } from '@/types/piece';

import { BackupError } from './backup-error';
import { type ContainerReader, createContainerReader, type RangeSource } from './container';
import {
  type BackupContent,
  type ImageReference,
  isJpeg,
  type PieceSection,
  pieceSectionSchema,
  projectSectionSchema,
} from './format';

type ImagePaths = Pick<PieceImage, 'path' | 'previewPath'>;

async function readJsonSection<Value>(
  reader: ContainerReader,
  index: number,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const value = parseJson(new TextDecoder().decode(await reader.readSection(index)), schema);
  if (value === null) throw new BackupError('damaged');
  return value;
}

async function readPieceSections(
  reader: ContainerReader,
  firstIndex: number,
): Promise<PieceSection[]> {
  const pieces: PieceSection[] = [];
  for (let index = firstIndex; index < reader.sectionCount; index++) {
    const piece = await readJsonSection(reader, index, pieceSectionSchema);
    if (findGeometryError(piece)) throw new BackupError('damaged');
    pieces.push(piece);
  }
  return pieces;
}

async function readJpegSection(reader: ContainerReader, index: number): Promise<Uint8Array> {
  const bytes = await reader.readSection(index);
  if (!isJpeg(bytes)) throw new BackupError('damaged');
  return bytes;
}

/** Checks that `pieces` name exactly the images from 0 to `imageCount - 1`. */
function checkImageIndices(pieces: readonly PieceSection[], imageCount: number): void {
  const indices = pieces.flatMap(({ image }) => (image ? [image.imageIndex] : []));
  if (new Set(indices).size !== imageCount || indices.some((index) => index >= imageCount)) {
    throw new BackupError('damaged');
  }
}

function toPieceImage(
  { imageIndex, ...geometry }: ImageReference,
  imagePaths: readonly ImagePaths[],
): PieceImage {
  return { ...geometry, ...imagePaths[imageIndex] };
}

/**
 * Rejects with `BackupError` unless the whole file is valid. `storeJpeg` receives one file at a
 * time, after all geometry has been validated, and returns the path that it chose.
 */
export async function readBackup(
  source: RangeSource,
  storeJpeg: (jpegBytes: Uint8Array) => Promise<string>,
): Promise<BackupContent> {
  const reader = await createContainerReader(source);
  const { name, units, pieceCount } = await readJsonSection(reader, 0, projectSectionSchema);
  if (pieceCount > MAX_PIECE_COUNT) throw new BackupError('oversized');
  const firstPieceIndex = reader.sectionCount - pieceCount;
  if (firstPieceIndex < 1) throw new BackupError('damaged');

  const sections = await readPieceSections(reader, firstPieceIndex);
  checkImageIndices(sections, (firstPieceIndex - 1) / 2);

  const imagePaths: ImagePaths[] = [];
  for (let index = 1; index < firstPieceIndex; index += 2) {
    const path = await storeJpeg(await readJpegSection(reader, index));
    const previewPath = await storeJpeg(await readJpegSection(reader, index + 1));
    imagePaths.push({ path, previewPath });
  }

  const pieces = sections.map((section) => ({
    ...section,
    image: section.image && toPieceImage(section.image, imagePaths),
  }));
  return { name, units, pieces };
}
