import { composeAffine, createScaling, createTranslation } from '@/lib/geometry/affine';
import { getOutlineCentroid } from '@/lib/piece/measure';
import { transformShape } from '@/lib/piece/transform';
import type { PieceShape } from '@/types/piece';

/** Mirrors `shape` left to right about its centroid. */
export function flipShape<Shape extends PieceShape>(shape: Shape): Shape {
  const centroid = getOutlineCentroid(shape.outline);
  return transformShape(
    shape,
    composeAffine(createScaling(-1, 1), createTranslation(2 * centroid.x, 0)),
  );
}
