import { UserFacingError } from '@/lib/user-facing-error';
import type { DraftPiece, Piece } from '@/types/piece';

/** Saving a piece's draft replaces its name and shape, which would revert a change made here. */
export function assertNoUnsavedEdit(piece: Piece, drafts: readonly DraftPiece[]): void {
  if (drafts.some(({ id }) => id === piece.id)) {
    throw new UserFacingError('This piece has unsaved changes. Save or discard them first.');
  }
}
