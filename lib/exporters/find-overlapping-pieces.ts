import {
  areaPathsD,
  EndType,
  FillRule,
  inflatePathsD,
  intersectD,
  JoinType,
  type PathsD,
} from 'clipper2-ts';

import { doBoundsOverlap } from '@/lib/geometry/bounds';
import { memoizeByIdentity } from '@/lib/memoize';
import { approximatePath, COARSE_TOLERANCE_MM } from '@/lib/piece/approximate-path';
import { flattenOutline } from '@/lib/piece/measure';
import { getPieceToWorld, getWorldBounds, type PlacedShape } from '@/lib/piece/placement';
import { transformPath } from '@/lib/piece/transform';

/** Pieces that share an edge intersect in a sliver of rounding error, smaller than this. */
const MIN_OVERLAP_AREA_MM2 = 1;
const CLIPPING_DECIMAL_COUNT = 3;

const MITER_LIMIT = 2;

const getWorldOutline = memoizeByIdentity((piece: PlacedShape): PathsD => [
  transformPath(flattenOutline(piece.outline), getPieceToWorld(piece)),
]);

/** A region of few vertices that contains the outline. */
const getWorldEnvelope = memoizeByIdentity((piece: PlacedShape): PathsD =>
  inflatePathsD(
    [transformPath(approximatePath(piece.outline, true), getPieceToWorld(piece))],
    COARSE_TOLERANCE_MM,
    JoinType.Miter,
    EndType.Polygon,
    MITER_LIMIT,
    CLIPPING_DECIMAL_COUNT,
  ),
);

function doRegionsOverlap(first: PathsD, second: PathsD): boolean {
  const intersection = intersectD(first, second, FillRule.NonZero, CLIPPING_DECIMAL_COUNT);
  return Math.abs(areaPathsD(intersection)) >= MIN_OVERLAP_AREA_MM2;
}

/** Nested pieces have overlapping bounds, and their envelopes tell most of them apart. */
function doOutlinesOverlap(first: PlacedShape, second: PlacedShape): boolean {
  return (
    doRegionsOverlap(getWorldEnvelope(first), getWorldEnvelope(second)) &&
    doRegionsOverlap(getWorldOutline(first), getWorldOutline(second))
  );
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
