import { createId } from '@/lib/create-id';
import { getDefaultPieceName } from '@/lib/text/name';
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

/** Returns a new id, and a default name that no piece or draft of the project has. */
export function createDraftIdentity(project: {
  pieces: readonly Piece[];
  drafts: readonly DraftPiece[];
}): Pick<DraftPiece, 'id' | 'name'> {
  const existingNames = [...project.pieces, ...project.drafts].map(({ name }) => name);
  return { id: createId(), name: getDefaultPieceName(existingNames) };
}
