import { areaPathsD, FillRule, intersectD } from 'clipper2-ts';

import { doBoundsOverlap } from '@/lib/geometry/bounds';
import { memoizeByIdentity } from '@/lib/memoize';
import { flattenOutline } from '@/lib/piece/measure';
import { getPieceToWorld, getWorldBounds, type PlacedShape } from '@/lib/piece/placement';
import { transformPath } from '@/lib/piece/transform';

/** Pieces that share an edge intersect in a sliver of rounding error, smaller than this. */
const MIN_OVERLAP_AREA_MM2 = 1;
const CLIPPING_DECIMAL_COUNT = 3;

const getWorldPolygon = memoizeByIdentity((piece: PlacedShape) =>
  transformPath(flattenOutline(piece.outline), getPieceToWorld(piece)),
);

function doOutlinesOverlap(first: PlacedShape, second: PlacedShape): boolean {
  const intersection = intersectD(
    [getWorldPolygon(first)],
    [getWorldPolygon(second)],
    FillRule.NonZero,
    CLIPPING_DECIMAL_COUNT,
  );
  return Math.abs(areaPathsD(intersection)) >= MIN_OVERLAP_AREA_MM2;
}

/** Returns, in their given order, the pieces whose outline shares area with that of another. */
export function findOverlappingPieces<Shape extends PlacedShape>(
  pieces: readonly Shape[],
): Shape[] {
  const boundsList = pieces.map(getWorldBounds);
  const isOverlapping = pieces.map(() => false);
  for (let first = 0; first < pieces.length; first++) {
    for (let second = first + 1; second < pieces.length; second++) {
      if (isOverlapping[first] && isOverlapping[second]) continue;
      if (!doBoundsOverlap(boundsList[first], boundsList[second])) continue;
      if (!doOutlinesOverlap(pieces[first], pieces[second])) continue;
      isOverlapping[first] = true;
      isOverlapping[second] = true;
    }
  }
  return pieces.filter((_piece, index) => isOverlapping[index]);
}
