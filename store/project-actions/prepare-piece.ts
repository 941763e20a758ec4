import { createRotation } from '@/lib/geometry/affine';
import { findFreePosition } from '@/lib/piece/free-position';
import { recenterPiece } from '@/lib/piece/placement';
import { transformShape } from '@/lib/piece/transform';
import { findShapeViolation } from '@/lib/piece/validate';
import { findGeometryError } from '@/lib/records/limits';
import { UserFacingError } from '@/lib/user-facing-error';
import type { Piece } from '@/types/piece';

/** Returns `piece` recentred, or throws `UserFacingError` if its geometry cannot be saved. */
export function preparePiece(piece: Piece): Piece {
  const violation = findShapeViolation(piece);
  if (violation) throw new UserFacingError(violation.message);

  // Recentring rounds, and a restore checks these exact coordinates.
  const centeredPiece = recenterPiece(piece);
  const message = findGeometryError(centeredPiece);
  if (message) throw new UserFacingError(message);
  return centeredPiece;
}

/** Returns `piece` clear of `placedPieces` and in front of them. */
export function placeAtFreePosition(piece: Piece, placedPieces: readonly Piece[]): Piece {
  const { rotationDeg } = piece;
  const shape = rotationDeg === 0 ? piece : transformShape(piece, createRotation(rotationDeg));
  const { x, y } = findFreePosition(shape, placedPieces);
  return { ...piece, posX: x, posY: y, zOrder: placedPieces.length };
}
