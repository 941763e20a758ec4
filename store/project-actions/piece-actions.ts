import { shallow } from 'zustand/vanilla/shallow';

import { createId } from '@/lib/create-id';
import { normalizeDegrees } from '@/lib/geometry/angle';
import { clamp } from '@/lib/geometry/scalar';
import { getCopyName, parseName } from '@/lib/text/name';
import { UserFacingError } from '@/lib/user-facing-error';
import type { Piece, PieceShape, Placement } from '@/types/piece';

import type { PieceHistory } from './piece-history';
import { placeAtFreePosition, preparePiece } from './prepare-piece';

/** Each action is one undo step, unless it changes nothing. */
export interface PieceActions {
  placePiece: (pieceId: string, placement: Placement) => void;
  renamePiece: (pieceId: string, name: string) => void;
  /** Moves the piece to `index` in the drawing order. */
  reorderPiece: (pieceId: string, index: number) => void;
  setImageVisibility: (pieceId: string, showImage: boolean) => void;
  deletePiece: (pieceId: string) => void;
  /** The copy shares the original's image files. */
  duplicatePiece: (pieceId: string) => Piece;
  /** `shape` is in the piece's current local frame. */
  updatePieceShape: (pieceId: string, shape: PieceShape) => void;
}

export function createPieceActions(history: PieceHistory): PieceActions {
  const getPieces = (): Piece[] => history.getState().pieces;

  function getPiece(pieceId: string): Piece {
    const piece = getPieces().find(({ id }) => id === pieceId);
    if (!piece) throw new UserFacingError('This piece no longer exists');
    return piece;
  }

  function updatePiece(pieceId: string, patch: Partial<Piece>): void {
    const currentPiece = getPiece(pieceId);
    const updatedPiece = { ...currentPiece, ...patch };
    if (shallow(currentPiece, updatedPiece)) return;
    history.pushPieces(getPieces().map((piece) => (piece === currentPiece ? updatedPiece : piece)));
  }

  return {
    placePiece: (pieceId, { posX, posY, rotationDeg }) =>
      updatePiece(pieceId, { posX, posY, rotationDeg: normalizeDegrees(rotationDeg) }),
    renamePiece: (pieceId, name) => updatePiece(pieceId, { name: parseName(name) }),
    reorderPiece: (pieceId, index) => {
      const movedPiece = getPiece(pieceId);
      const pieces = getPieces().filter((piece) => piece !== movedPiece);
      const targetIndex = clamp(index, 0, pieces.length);
      if (targetIndex === movedPiece.zOrder) return;
      pieces.splice(targetIndex, 0, movedPiece);
      history.pushPieces(pieces);
    },
    setImageVisibility: (pieceId, showImage) => updatePiece(pieceId, { showImage }),
    deletePiece: (pieceId) => {
      const deletedPiece = getPiece(pieceId);
      history.pushPieces(getPieces().filter((piece) => piece !== deletedPiece));
    },
    duplicatePiece: (pieceId) => {
      const pieces = getPieces();
      const original = getPiece(pieceId);
      const existingNames = pieces.map((piece) => piece.name);
      const name = getCopyName(original.name, existingNames);
      const createdAt = new Date().toISOString();
      const copy = placeAtFreePosition({ ...original, id: createId(), name, createdAt }, pieces);
      history.pushPieces([...pieces, copy]);
      return copy;
    },
    updatePieceShape: (pieceId, { outline, lines, marks, image }) =>
      updatePiece(pieceId, preparePiece({ ...getPiece(pieceId), outline, lines, marks, image })),
  };
}
