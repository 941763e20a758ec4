import { least } from 'd3-array';

import { getPointsAtArcLengths } from '@/lib/geometry/arc-length';
import { type CornerOptions, findCorners } from '@/lib/geometry/find-corners';
import { fitLine, getLineThrough, getSignedDistance, projectOntoLine } from '@/lib/geometry/line';
import { getDistance } from '@/lib/geometry/point';
import { getRingItem, sliceRing } from '@/lib/geometry/ring';
import { memoizeByIdentity } from '@/lib/memoize';
import { flattenOutline, getSignedOutlineArea } from '@/lib/piece/measure';
import { findOutlineViolation } from '@/lib/piece/validate';
import type { PathPoint, Point } from '@/types/geometry';

/** The wobble of a hand-traced edge turns by less than this over this window. */
const CORNER_OPTIONS: CornerOptions = { windowMm: 5, minTurnDeg: 20 };

const MIN_EDGE_LENGTH_MM = 10;

/** Where along an edge its line is measured: clear of both corners. */
const EDGE_SAMPLE_FRACTIONS = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9];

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
    (index) => least(path, (point) => getDistance(point, polygon[index])) ?? [],
  );
  return [...new Set(corners)];
}

function sliceBetween(ring: readonly PathPoint[], start: Point, end: Point): PathPoint[] {
  const startIndex = ring.indexOf(start);
  const endIndex = ring.indexOf(end);
  return sliceRing(ring, startIndex, endIndex > startIndex ? endIndex : endIndex + ring.length);
}

function isNearChord(
  points: readonly Point[],
  start: Point,
  end: Point,
  toleranceMm: number,
): boolean {
  const chord = getLineThrough(start, end);
  return points.every((point) => Math.abs(getSignedDistance(chord, point)) <= toleranceMm);
}

function isStraight(polygon: readonly Point[], start: Point, end: Point): boolean {
  const toleranceMm = Math.min(
    BASE_DEVIATION_MM + DEVIATION_PER_LENGTH * getDistance(start, end),
    MAX_EDGE_DEVIATION_MM,
  );
  return isNearChord(sliceBetween(polygon, start, end), start, end, toleranceMm);
}

/** Returns the corners that the longest straight edge from `corners[startIndex]` passes through. */
function listPassedCorners(
  polygon: readonly Point[],
  corners: readonly Point[],
  startIndex: number,
): Point[] {
  const start = corners[startIndex];
  let passedCorners: Point[] = [];
  for (let endIndex = startIndex + 2; endIndex < startIndex + corners.length; endIndex++) {
    const end = getRingItem(corners, endIndex);
    const innerCorners = sliceRing(corners, startIndex + 1, endIndex - 1);
    // A chord that ends on a wobble to one side is twice as far from a wobble to the other.
    if (!isNearChord(innerCorners, start, end, 2 * MAX_EDGE_DEVIATION_MM)) break;
    if (isStraight(polygon, start, end)) passedCorners = innerCorners;
  }
  return passedCorners;
}

/** Drops the corners that are only a wobble in a straight edge. */
function removeFalseCorners(polygon: readonly Point[], corners: readonly Point[]): Point[] {
  const falseCorners = new Set(
    corners.flatMap((_, index) => listPassedCorners(polygon, corners, index)),
  );
  return corners.filter((corner) => !falseCorners.has(corner));
}

function hasRemainderOnOneSide(polygon: readonly Point[], start: Point, end: Point): boolean {
  const line = getLineThrough(start, end);
  return sliceBetween(polygon, end, start)
    .slice(1, -1)
    .every((vertex) => getSignedDistance(line, vertex) > SIDE_TOLERANCE_MM);
}

/** Returns the corners projected onto the line of the edge, from which a worn corner stands back. */
function fitEdgeEnds(
  polygon: readonly Point[],
  start: Point,
  end: Point,
): { start: Point; end: Point } {
  const lengthMm = getDistance(start, end);
  const positions = EDGE_SAMPLE_FRACTIONS.map((fraction) => fraction * lengthMm);
  const line = fitLine(getPointsAtArcLengths(sliceBetween(polygon, start, end), false, positions));
  return { start: projectOntoLine(start, line), end: projectOntoLine(end, line) };
}

/** Returns the corner-to-corner straight edges of a closed path that have all of it on one side. */
export const listStraightEdges = memoizeByIdentity(
  (points: readonly PathPoint[]): StraightEdge[] => {
    if (findOutlineViolation(points)) return [];
    const path = getSignedOutlineArea(points) > 0 ? points : points.slice().reverse();
    const polygon = flattenOutline(path);
    const corners = removeFalseCorners(polygon, listCorners(path));
    return corners.flatMap((start, index) => {
      const end = getRingItem(corners, index + 1);
      const isEdge =
        getDistance(start, end) >= MIN_EDGE_LENGTH_MM &&
        isStraight(polygon, start, end) &&
        hasRemainderOnOneSide(polygon, start, end);
      return isEdge
        ? { ...fitEdgeEnds(polygon, start, end), remainder: sliceBetween(path, end, start) }
        : [];
    });
  },
);
