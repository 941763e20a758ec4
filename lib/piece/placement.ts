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

import { flattenOutline, getOutlineBounds, getOutlineCentroid } from './measure';
import { transformPath, transformShape } from './transform';

export type PlacedShape = PieceShape & Placement;

export function getPieceToWorld({ posX, posY, rotationDeg }: Placement): AffineMatrix {
  return composeAffine(createRotation(rotationDeg), createTranslation(posX, posY));
}

/** Keyed by outline and then by `rotationDeg`, so that a move transforms no vertex. */
const getRotatedBoundsCache = memoizeByIdentity<PieceShape['outline'], Map<number, Bounds>>(
  () => new Map(),
);

function getRotatedBounds({ outline, rotationDeg }: PlacedShape): Bounds {
  if (rotationDeg === 0) return getOutlineBounds(outline);

  const cache = getRotatedBoundsCache(outline);
  const bounds =
    cache.get(rotationDeg) ??
    getBounds(transformPath(flattenOutline(outline), createRotation(rotationDeg)));
  cache.set(rotationDeg, bounds);
  return bounds;
}

export function getWorldBounds(piece: PlacedShape): Bounds {
  const { posX, posY } = piece;
  const { minX, minY, maxX, maxY } = getRotatedBounds(piece);
  return { minX: minX + posX, minY: minY + posY, maxX: maxX + posX, maxY: maxY + posY };
}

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
