import { toRadians } from '@/lib/geometry/angle';
import { fitPath } from '@/lib/geometry/fit-path';
import { getSignedDistance, type InfiniteLine, projectOntoLine } from '@/lib/geometry/line';
import {
  flattenPath,
  getPathSegment,
  getPathSegments,
  getSegmentPoint,
  toPathPoint,
} from '@/lib/geometry/path';
import { getDistance, interpolatePoints } from '@/lib/geometry/point';
import { createPolylineProjector } from '@/lib/geometry/polyline';
import { mirrorPoint } from '@/lib/geometry/reflection';
import { getRingItem } from '@/lib/geometry/ring';
import type { PathPoint, Point } from '@/types/geometry';

import { MAX_EDGE_DEVIATION_MM } from './straight-edges';

// A fold is directed so that the existing half of the piece is at positive signed distances.

/** A curve that meets the fold this close to a right angle was drawn to continue across it. */
const MAX_SMOOTH_TILT_DEG = 10;

/** How far a curve may move to lose its kink at the fold: less than a pencil line. */
const MAX_SMOOTHING_SHIFT_MM = 0.25;

/** How far a clipped curve may move when its points are fitted again. */
const CURVE_TOLERANCE_MM = 0.1;

/** Tried in turn, as the number of parts into which each segment of a curve is divided. */
const SUBDIVISION_COUNTS = [1, 2, 3, 4, 6, 8];

/** A traced point counts as on the fold within `MAX_EDGE_DEVIATION_MM`. */
export function isOnOrBeyondFold(point: Point, fold: InfiniteLine): boolean {
  return getSignedDistance(fold, point) <= MAX_EDGE_DEVIATION_MM;
}

/** Flattens the part of `polygon` that is beyond the fold onto it. The result is never empty. */
export function trimAtFold(polygon: readonly Point[], fold: InfiniteLine): Point[] {
  return polygon.flatMap((vertex, index) => {
    const next = getRingItem(polygon, index + 1);
    const depth = getSignedDistance(fold, vertex);
    const nextDepth = getSignedDistance(fold, next);
    const kept = depth < 0 ? projectOntoLine(vertex, fold) : vertex;
    if (depth * nextDepth >= 0) return [kept];
    return [kept, interpolatePoints(vertex, next, depth / (depth - nextDepth))];
  });
}

/** Cuts off the start of an open path, which lies beyond the fold. */
function clipStart(path: readonly PathPoint[], fold: InfiniteLine): PathPoint[] {
  const getDepth = (point: Point): number => getSignedDistance(fold, point);
  const isKept = (point: Point): boolean => getDepth(point) > CURVE_TOLERANCE_MM;
  const cornerIndex = path.findIndex(
    (point, index) => index === path.length - 1 || (!point.isCurve && isKept(point)),
  );
  const polyline = flattenPath(path.slice(0, cornerIndex + 1), false);
  const keptIndex = polyline.findIndex(isKept);
  const [before, after] = polyline.slice(keptIndex - 1);
  const fraction = getDepth(before) / (getDepth(before) - getDepth(after));
  const kept = [interpolatePoints(before, after, fraction), ...polyline.slice(keptIndex)];
  return [
    ...fitPath(kept, false, { toleranceMm: CURVE_TOLERANCE_MM }).slice(0, -1),
    ...path.slice(cornerIndex),
  ];
}

/** Clips, moves or extends the start of an open path so that it lies on the fold. */
function attachStart(path: readonly PathPoint[], fold: InfiniteLine): PathPoint[] {
  const [start, ...rest] = path;
  if (getSignedDistance(fold, start) < -CURVE_TOLERANCE_MM) return clipStart(path, fold);
  const keptStart = isOnOrBeyondFold(start, fold) ? [] : [toPathPoint(start, false)];
  return [projectOntoLine(start, fold), ...keptStart, ...rest];
}

function startsAsPerpendicularCurve(path: readonly PathPoint[], fold: InfiniteLine): boolean {
  const { start, controls } = getPathSegment(path, false, 0);
  if (!controls) return false;
  const tiltCosine = getSignedDistance(fold, controls[0]) / getDistance(start, controls[0]);
  return tiltCosine >= Math.cos(toRadians(MAX_SMOOTH_TILT_DEG));
}

/** Returns curve points along an open path, from its start to just before its end. */
function subdivideCurve(curve: readonly PathPoint[], partCount: number): PathPoint[] {
  return getPathSegments(curve, false).flatMap((segment) =>
    Array.from({ length: partCount }, (_, index) =>
      toPathPoint(getSegmentPoint(segment, index / partCount), true),
    ),
  );
}

/**
 * Makes the start a curve point if the path continues smoothly into its mirror image. That changes
 * its first segment, so points are added until the curve keeps its shape.
 */
function smoothStart(path: PathPoint[], fold: InfiniteLine): PathPoint[] {
  if (!startsAsPerpendicularCurve(path, fold)) return path;
  const cornerIndex = path.findIndex(
    (point, index) => index === path.length - 1 || (index > 0 && !point.isCurve),
  );
  const curve = path.slice(0, cornerIndex + 1);
  const vertices = flattenPath(curve, false);
  for (const partCount of SUBDIVISION_COUNTS) {
    const points = subdivideCurve(curve, partCount);
    const joined = flattenPath([mirrorPoint(points[1], fold), ...points, path[cornerIndex]], false);
    const project = createPolylineProjector(joined, false);
    const keepsShape = vertices.every(
      (vertex) => project(vertex).distance <= MAX_SMOOTHING_SHIFT_MM,
    );
    if (keepsShape) return [...points, ...path.slice(cornerIndex)];
  }
  return path;
}

/** Prepares the start of `path` for the join, and returns the path reversed. */
function prepareStartAndReverse(path: readonly PathPoint[], fold: InfiniteLine): PathPoint[] {
  return smoothStart(attachStart(path, fold), fold).reverse();
}

/** Joins the start of an open path to its mirror image. */
export function joinAtStart(path: readonly PathPoint[], fold: InfiniteLine): PathPoint[] {
  const half = prepareStartAndReverse(path, fold);
  const mirrored = half.slice(0, -1).map((point) => mirrorPoint(point, fold));
  return [...half, ...mirrored.reverse()];
}

/** Joins both ends of an open path to its mirror image, which gives a closed path. */
export function joinAtBothEnds(path: readonly PathPoint[], fold: InfiniteLine): PathPoint[] {
  return joinAtStart(prepareStartAndReverse(path, fold), fold).slice(0, -1);
}
