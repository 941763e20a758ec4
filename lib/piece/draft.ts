import { createId } from '@/lib/create-id';
import { getDefaultPieceName } from '@/lib/text/name';
import type { DraftPiece, Piece, PieceContent } from '@/types/piece';

/** Returns the fields that a piece and a draft have in common, and no others. */
export function getPieceContent(source: PieceContent): PieceContent {
  const { id, name, captureMethod, scaleSource, gridPitchMm, outline, lines, marks, image } =
    source;
  return { id, name, captureMethod, scaleSource, gridPitchMm, outline, lines, marks, image };
}

/** Returns the draft in which a saved piece is edited. */
export function createDraftFromPiece(piece: Piece): DraftPiece {
  return { ...getPieceContent(piece), keepImage: true, isOutlineOpen: false, capture: null };
}

/** Returns a new id, and a default name that no piece or draft of the project has. */
export function createDraftIdentity(project: {
  pieces: readonly Piece[];
  drafts: readonly DraftPiece[];
}): Pick<DraftPiece, 'id' | 'name'> {
  const existingNames = [...project.pieces, ...project.drafts].map(({ name }) => name);
  return { id: createId(), name: getDefaultPieceName(existingNames) };
}
