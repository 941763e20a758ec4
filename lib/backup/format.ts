import { z } from 'zod';

import {
  pieceImageSchema,
  placementSchema,
  savedContentSchema,
  unitsSchema,
} from '@/lib/records/schemas';
import { findNameError, normalizeName } from '@/lib/text/name';
import type { Piece } from '@/types/piece';
import type { Project } from '@/types/project';

// docs/storage.md describes the file.

export const BACKUP_EXTENSION = 'oaktag';
export const BACKUP_MIME_TYPE = 'application/octet-stream';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

type BackupPiece = Omit<Piece, 'id' | 'projectId' | 'zOrder'>;

export interface BackupContent extends Pick<Project, 'name' | 'units'> {
  /** In drawing order. */
  pieces: BackupPiece[];
}

const nameSchema = z
  .string()
  .refine((name) => findNameError(name) === null)
  .transform(normalizeName);

/** The first section. Two JPEG sections per image follow it, and then `pieceCount` pieces. */
export const projectSectionSchema = z.object({
  name: nameSchema,
  units: unitsSchema,
  pieceCount: z.int().nonnegative(),
});

/** Names an image by its position in the file, so that a backup holds no path. */
const imageReferenceSchema = pieceImageSchema
  .omit({ path: true, previewPath: true })
  .extend({ imageIndex: z.int().nonnegative() });

export const pieceSectionSchema = savedContentSchema.omit({ id: true }).extend({
  ...placementSchema.shape,
  name: nameSchema,
  showImage: z.boolean(),
  image: imageReferenceSchema.nullable(),
});

export type ImageReference = z.infer<typeof imageReferenceSchema>;
export type PieceSection = z.infer<typeof pieceSectionSchema>;

export function isJpeg(bytes: Uint8Array): boolean {
  return JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
}
