import { type CornerOptions, findCorners } from '@/lib/geometry/find-corners';
import { fitLine, getSignedDistance } from '@/lib/geometry/line';
import { getDistance } from '@/lib/geometry/point';
import { sliceRing } from '@/lib/geometry/polygon';
import { findMinimum } from '@/lib/geometry/scalar';
import { memoizeByIdentity } from '@/lib/memoize';
import { flattenOutline, getSignedOutlineArea } from '@/lib/piece/measure';
import { findOutlineViolation } from '@/lib/piece/validate';
import type { PathPoint, Point } from '@/types/geometry';

/** The wobble of a hand-traced edge turns by less than this over this window. */
const CORNER_OPTIONS: CornerOptions = { windowMm: 5, minTurnDeg: 20 };

const MIN_EDGE_LENGTH_MM = 10;

/** A vertex closer than this to a line is on it within rounding error. */
const SIDE_TOLERANCE_MM = 1e-6;

/** A traced straight edge strays by the base, plus a share of its length, up to the maximum. */
const BASE_DEVIATION_MM = 1;
const DEVIATION_PER_LENGTH = 0.01;
export const MAX_EDGE_DEVIATION_MM = 3;

/** A straight side of a closed path, directed so that the path is on its clockwise side. */
export interface StraightEdge {
  start: Point;
  end: Point;
  /** The path without this edge: open, from `end` round to `start`. */
  remainder: PathPoint[];
}

/** Returns the elements of `path` at which it turns sharply. */
function listCorners(path: readonly PathPoint[]): PathPoint[] {
  const polygon = flattenOutline(path);
  const corners = findCorners(polygon, true, CORNER_OPTIONS).flatMap(
    (index) => findMinimum(path, (point) => getDistance(point, polygon[index])) ?? [],
  );
  return [...new Set(corners)];
}

function sliceBetween(ring: readonly PathPoint[], start: Point, end: Point): PathPoint[] {
  return sliceRing(ring, ring.indexOf(start), ring.indexOf(end));
}

function isStraight(polygon: readonly Point[], start: Point, end: Point): boolean {
  const line = fitLine([start, end]);
  const toleranceMm = Math.min(
    BASE_DEVIATION_MM + DEVIATION_PER_LENGTH * getDistance(start, end),
    MAX_EDGE_DEVIATION_MM,
  );
  return sliceBetween(polygon, start, end).every(
    (vertex) => Math.abs(getSignedDistance(line, vertex)) <= toleranceMm,
  );
}

/** Drops the corners that are only a wobble in a straight edge. */
function removeFalseCorners(
  polygon: readonly Point[],
  corners: readonly Point[],
): readonly Point[] {
  return corners.reduce((kept, corner) => {
    const index = kept.indexOf(corner);
    const previous = kept[(index + kept.length - 1) % kept.length];
    const isFalse =
      kept.length > 2 && isStraight(polygon, previous, kept[(index + 1) % kept.length]);
    return isFalse ? kept.filter((other) => other !== corner) : kept;
  }, corners);
}

function hasRemainderOnOneSide(polygon: readonly Point[], start: Point, end: Point): boolean {
  const line = fitLine([start, end]);
  return sliceBetween(polygon, end, start)
    .slice(1, -1)
    .every((vertex) => getSignedDistance(line, vertex) > SIDE_TOLERANCE_MM);
}

/** Returns the corner-to-corner straight edges of a closed path that have all of it on one side. */
export const listStraightEdges = memoizeByIdentity(
  (points: readonly PathPoint[]): StraightEdge[] => {
    if (findOutlineViolation(points)) return [];
    const path = getSignedOutlineArea(points) > 0 ? points : points.slice().reverse();
    const polygon = flattenOutline(path);
    const corners = removeFalseCorners(polygon, listCorners(path));
    return corners.flatMap((start, index) => {
      const end = corners[(index + 1) % corners.length];
      const isEdge =
        getDistance(start, end) >= MIN_EDGE_LENGTH_MM &&
        isStraight(polygon, start, end) &&
        hasRemainderOnOneSide(polygon, start, end);
      return isEdge ? { start, end, remainder: sliceBetween(path, end, start) } : [];
    });
  },
);
