import type { PathPoint, Point } from '@/types/geometry';

import { toDegrees } from './angle';
import { subdividePolyline } from './arc-length';
import { type CornerOptions, findCorners } from './find-corners';
import { fitCurve } from './fit-curve';
import { toPathPoint } from './path';
import { getDistance } from './point';
import { sliceRing, splitRing } from './ring';
import { findLongestStraightRun } from './straight-run';

/** The fit is checked at vertices only, so longer segments of the input are subdivided. */
const MAX_VERTEX_SPACING_MM = 1.5;

/** A turn within this distance is a corner to a pattern maker, however exact the input is. */
const MIN_CORNER_WINDOW_MM = 3;
const CORNER_WINDOW_PER_TOLERANCE = 8;

/** The vertices of a flattened curve turn by less than this. */
const MIN_CORNER_TURN_DEG = 14;

/** Any curve is straight within the tolerance over a shorter length than this. */
const MIN_STRAIGHT_LENGTH_MM = 15;

/** Bounds the search on input that is jagged throughout. No pattern edge has more straight parts. */
const MAX_STRAIGHT_RUN_DEPTH = 5;

/** In curve points. A corner inside a smooth edge is a slight kink, so it must save points. */
const CORNER_COST = 1.6;

interface FitPathOptions {
  /** The greatest distance between the path and the input. It must exceed the input's noise. */
  toleranceMm: number;
}

function getCornerOptions(toleranceMm: number): CornerOptions {
  const windowMm = Math.max(MIN_CORNER_WINDOW_MM, CORNER_WINDOW_PER_TOLERANCE * toleranceMm);
  const noiseTurnDeg = toDegrees((4 * toleranceMm) / windowMm);
  return { windowMm, minTurnDeg: Math.max(MIN_CORNER_TURN_DEG, noiseTurnDeg) };
}

function getPathCost(path: readonly PathPoint[]): number {
  return path.reduce((cost, point) => cost + (point.isCurve ? 1 : CORNER_COST), 0);
}

/**
 * Fits the polyline between two corners, and omits its last point. The result is one curve, or a
 * straight segment with the rest fitted recursively, whichever is simpler.
 */
function fitSpan(points: readonly Point[], toleranceMm: number, depth = 0): PathPoint[] {
  if (points.length < 2) return [];
  const knots = fitCurve(points, false, toleranceMm);
  const curve = knots.slice(0, -1).map((index) => toPathPoint(points[index], index > 0));
  if (curve.length <= 2 || depth >= MAX_STRAIGHT_RUN_DEPTH) return curve;

  const [startIndex, endIndex] = findLongestStraightRun(points, toleranceMm);
  if (getDistance(points[startIndex], points[endIndex]) < MIN_STRAIGHT_LENGTH_MM) return curve;
  // A curve needs several points to pass for a straight line. Where it has fewer, none can be saved.
  const margin = (endIndex - startIndex) / 5;
  if (knots.filter((knot) => knot >= startIndex - margin && knot <= endIndex + margin).length < 3) {
    return curve;
  }
  const compound = [
    ...fitSpan(points.slice(0, startIndex + 1), toleranceMm, depth + 1),
    toPathPoint(points[startIndex], false),
    ...fitSpan(points.slice(endIndex), toleranceMm, depth + 1),
  ];
  return getPathCost(compound) < getPathCost(curve) ? compound : curve;
}

/** Fits a ring without corners, such as a circle or a rectangle with rounded corners. */
function fitSmoothRing(ring: readonly Point[], toleranceMm: number): PathPoint[] {
  const curve = fitCurve(ring, true, toleranceMm).map((index) => toPathPoint(ring[index], true));
  const [startIndex, endIndex] = findLongestStraightRun(ring, toleranceMm);
  if (getDistance(ring[startIndex], ring[endIndex]) < MIN_STRAIGHT_LENGTH_MM) return curve;
  // A run that starts at index 0 may continue before it, so only its other end is a true end.
  const splitIndex = startIndex > 0 ? startIndex : endIndex;
  const compound = fitSpan(sliceRing(ring, splitIndex, splitIndex + ring.length), toleranceMm);
  const hasStraightSegment = compound.filter((point) => !point.isCurve).length > 1;
  return hasStraightSegment && compound.length <= curve.length ? compound : curve;
}

/** Like `fitPath`, for a closed polyline that is already dense and whose corners are known. */
export function fitRingWithCorners(
  ring: readonly Point[],
  cornerIndices: readonly number[],
  { toleranceMm }: FitPathOptions,
): PathPoint[] {
  if (cornerIndices.length === 0) return fitSmoothRing(ring, toleranceMm);
  return splitRing(ring, cornerIndices).flatMap((span) => fitSpan(span, toleranceMm));
}

/**
 * Reduces a polyline in millimetres to the points that a pattern maker would place: corners, nothing
 * along a straight edge, and a few curve points along a curve.
 */
export function fitPath(
  points: readonly Point[],
  closed: boolean,
  options: FitPathOptions,
): PathPoint[] {
  const vertices = subdividePolyline(points, closed, MAX_VERTEX_SPACING_MM);
  if (vertices.length < 3) return vertices;
  const cornerIndices = findCorners(vertices, closed, getCornerOptions(options.toleranceMm));
  if (closed) return fitRingWithCorners(vertices, cornerIndices, options);

  const endIndices = [...cornerIndices, vertices.length - 1];
  return [0, ...cornerIndices]
    .flatMap((startIndex, index) =>
      fitSpan(vertices.slice(startIndex, endIndices[index] + 1), options.toleranceMm),
    )
    .concat(vertices.slice(-1));
}
