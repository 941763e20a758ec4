import { dropMissingImage } from '@/store/persistence/image-files';
import type { Persistence } from '@/store/persistence/persistence';
import { readPieces } from '@/store/persistence/piece-repository';
import type { ProjectRecord } from '@/store/persistence/record-schemas';
import type { Piece } from '@/types/piece';

/** What a duplicate or a backup lacks because the original is damaged. */
export interface Omissions {
  /** The pieces whose record is unreadable. */
  omittedPieceCount: number;
  /** The pieces that are included without their image. */
  omittedImageCount: number;
}

/** Returns the readable pieces in drawing order, without the images whose files are missing. */
export function readIntactPieces(
  { storage, documentFiles }: Persistence,
  record: ProjectRecord,
): { pieces: Piece[]; omissions: Omissions } {
  const storedPieces = readPieces(storage, record);
  const pieces = storedPieces.map((piece) => dropMissingImage(documentFiles, piece));
  const omissions = {
    omittedPieceCount: record.layout.length - pieces.length,
    omittedImageCount: pieces.filter(({ image }, index) => image !== storedPieces[index].image)
      .length,
  };
  return { pieces, omissions };
}
