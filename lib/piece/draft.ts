import type { DraftPiece, Piece } from '@/types/piece';

/** Returns the draft in which a saved piece is edited. */
export function createDraftFromPiece(piece: Piece): DraftPiece {
  const { id, name, captureMethod, scaleSource, gridPitchMm, outline, lines, marks, image } = piece;
  return {
    id,
    name,
    captureMethod,
    scaleSource,
    gridPitchMm,
    outline,
    lines,
    marks,
    image,
    keepImage: true,
    isOutlineOpen: false,
    capture: null,
  };
}
