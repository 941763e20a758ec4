import {
  createBounds,
  doBoundsOverlap,
  expandBounds,
  getBoundsSize,
  mergeBounds,
} from '@/lib/geometry/bounds';
import type { Bounds, Point, Size } from '@/types/geometry';
import type { PieceShape } from '@/types/piece';

import { getOutlineBounds } from './measure';
import { getWorldBounds, type PlacedShape } from './placement';

const PIECE_GAP_MM = 20;

/** Lets a gap of exactly `PIECE_GAP_MM` count as clear after rounding. */
const GAP_TOLERANCE_MM = 1e-6;

/** Width over height of the part of a phone's screen that shows the layout. */
const LAYOUT_ASPECT_RATIO = 3 / 4;

/** Returns the width of the smallest portrait frame around `layout` and `candidate`. */
function getFrameWidth(layout: Bounds, candidate: Bounds): number {
  const width = Math.max(layout.maxX, candidate.maxX) - layout.minX;
  const height = Math.max(layout.maxY, candidate.maxY) - layout.minY;
  return Math.max(width, height * LAYOUT_ASPECT_RATIO);
}

/** Greedy corner packing: tries the right and the underside of every obstacle. */
function findFreeBounds(size: Size, obstacles: readonly Bounds[]): Bounds {
  const layout = mergeBounds(obstacles);
  const newRow = createBounds(layout.minX, layout.maxY + PIECE_GAP_MM, size);
  const candidates = obstacles
    .flatMap(({ minX, minY, maxX, maxY }) => [
      createBounds(maxX + PIECE_GAP_MM, minY, size),
      createBounds(minX, maxY + PIECE_GAP_MM, size),
    ])
    .concat(newRow)
    .map((bounds) => ({ ...bounds, frameWidth: getFrameWidth(layout, bounds) }))
    .sort(
      (first, second) =>
        first.frameWidth - second.frameWidth ||
        first.minY - second.minY ||
        first.minX - second.minX,
    );
  const isFree = (candidate: Bounds): boolean => {
    const clearance = expandBounds(candidate, PIECE_GAP_MM - GAP_TOLERANCE_MM);
    return !obstacles.some((obstacle) => doBoundsOverlap(clearance, obstacle));
  };
  return candidates.find(isFree) ?? newRow;
}

/** Returns the `posX` and `posY` at which the unrotated `shape` is clear of `placedPieces`. */
export function findFreePosition(shape: PieceShape, placedPieces: readonly PlacedShape[]): Point {
  if (placedPieces.length === 0) return { x: 0, y: 0 };
  const localBounds = getOutlineBounds(shape.outline);
  const freeBounds = findFreeBounds(getBoundsSize(localBounds), placedPieces.map(getWorldBounds));
  return { x: freeBounds.minX - localBounds.minX, y: freeBounds.minY - localBounds.minY };
}
