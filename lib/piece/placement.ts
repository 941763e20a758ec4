import {
  applyAffine,
  composeAffine,
  createRotation,
  createTranslation,
} from '@/lib/geometry/affine';
import { getBounds, mergeBounds } from '@/lib/geometry/bounds';
import { memoizeByIdentity } from '@/lib/memoize';
import type { AffineMatrix, Bounds } from '@/types/geometry';
import type { PieceShape, Placement } from '@/types/piece';

import { flattenOutline, getOutlineCentroid } from './measure';
import { transformShape } from './transform';

export type PlacedShape = PieceShape & Placement;

export function getPieceToWorld({ posX, posY, rotationDeg }: Placement): AffineMatrix {
  return composeAffine(createRotation(rotationDeg), createTranslation(posX, posY));
}

export const getWorldBounds = memoizeByIdentity((piece: PlacedShape): Bounds => {
  const pieceToWorld = getPieceToWorld(piece);
  return getBounds(flattenOutline(piece.outline).map((point) => applyAffine(pieceToWorld, point)));
});

/** Returns the world bounds of the outlines of `pieces`, which must not be empty. */
export function getLayoutBounds(pieces: readonly PlacedShape[]): Bounds {
  return mergeBounds(pieces.map(getWorldBounds));
}

/** Moves the local origin to the centroid without moving the piece in the world. */
export function recenterPiece<Shape extends PlacedShape>(piece: Shape): Shape {
  const centroid = getOutlineCentroid(piece.outline);
  const position = applyAffine(getPieceToWorld(piece), centroid);
  const centered = transformShape(piece, createTranslation(-centroid.x, -centroid.y));
  return { ...centered, posX: position.x, posY: position.y };
}
