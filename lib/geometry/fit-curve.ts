import type { Point } from '@/types/geometry';

import { getPathSegment, type PathSegment } from './path';
import { interpolatePoints } from './point';

/** Samples per segment that suffice to compare knot positions. Acceptance checks every vertex. */
const COARSE_SAMPLE_COUNT = 6;

/** Trial moves of a knot, as fractions of the distance to its nearer neighbour. */
const KNOT_MOVE_FRACTIONS = [0.4, 0.15];

/** Moving two knots rarely lowers an error by more than this factor. */
const MAX_RELAXATION_GAIN = 4;

/** A curve through the vertices of `points` at the ascending indices `knots`. */
interface Spline {
  points: readonly Point[];
  closed: boolean;
  knots: readonly number[];
}

/** Returns the end of a segment as an index into `points`, past its length where it wraps around. */
function getEndIndex({ points, knots }: Spline, segmentIndex: number): number {
  return segmentIndex + 1 < knots.length ? knots[segmentIndex + 1] : knots[0] + points.length;
}

function getSplineSegment({ points, closed, knots }: Spline, segmentIndex: number): PathSegment {
  const controlPoints = [-1, 0, 1, 2].map((offset) => {
    const knotIndex = (segmentIndex + offset + knots.length) % knots.length;
    const { x, y } = points[knots[knotIndex]];
    return { x, y, isCurve: closed || (knotIndex > 0 && knotIndex < knots.length - 1) };
  });
  return getPathSegment(controlPoints, false, 1);
}

/**
 * Returns the greatest distance from a segment to its vertices, by Gauss-Newton projection. This is
 * the inner loop of the fit, so the Bézier curve is expanded into a polynomial.
 */
function getSegmentError(spline: Spline, segmentIndex: number, maxSampleCount: number): number {
  const { start, end, controls } = getSplineSegment(spline, segmentIndex);
  const first = controls ? controls[0] : interpolatePoints(start, end, 1 / 3);
  const second = controls ? controls[1] : interpolatePoints(start, end, 2 / 3);
  const linearX = 3 * (first.x - start.x);
  const linearY = 3 * (first.y - start.y);
  const quadraticX = 3 * (second.x - first.x) - linearX;
  const quadraticY = 3 * (second.y - first.y) - linearY;
  const cubicX = end.x - start.x - linearX - quadraticX;
  const cubicY = end.y - start.y - linearY - quadraticY;

  const { points } = spline;
  const startIndex = spline.knots[segmentIndex];
  const indexSpan = getEndIndex(spline, segmentIndex) - startIndex;
  const stepCount = Math.min(indexSpan, maxSampleCount + 1);
  let maxSquaredError = 0;
  let t = 0;
  for (let step = 1; step < stepCount; step++) {
    const target = points[(startIndex + (((step * indexSpan) / stepCount) | 0)) % points.length];
    t += 1 / stepCount;
    const errorX = target.x - start.x - t * (linearX + t * (quadraticX + t * cubicX));
    const errorY = target.y - start.y - t * (linearY + t * (quadraticY + t * cubicY));
    const tangentX = linearX + t * (2 * quadraticX + 3 * t * cubicX);
    const tangentY = linearY + t * (2 * quadraticY + 3 * t * cubicY);
    t += (errorX * tangentX + errorY * tangentY) / (tangentX * tangentX + tangentY * tangentY || 1);
    if (t < 0) t = 0;
    if (t > 1) t = 1;
    const deltaX = target.x - start.x - t * (linearX + t * (quadraticX + t * cubicX));
    const deltaY = target.y - start.y - t * (linearY + t * (quadraticY + t * cubicY));
    const squaredError = deltaX * deltaX + deltaY * deltaY;
    if (squaredError > maxSquaredError) maxSquaredError = squaredError;
  }
  return Math.sqrt(maxSquaredError);
}

/**
 * Returns the greatest error of the four segments whose shape depends on the knot at `knotIndex`, or
 * the first error that exceeds `limitMm`.
 */
function getLocalError(
  spline: Spline,
  knotIndex: number,
  maxSampleCount: number,
  limitMm = Infinity,
): number {
  const knotCount = spline.knots.length;
  let maxError = 0;
  for (const index of [knotIndex - 1, knotIndex, knotIndex - 2, knotIndex + 1]) {
    if (!spline.closed && (index < 0 || index >= knotCount - 1)) continue;
    const segmentIndex = (index + knotCount) % knotCount;
    maxError = Math.max(maxError, getSegmentError(spline, segmentIndex, maxSampleCount));
    if (maxError > limitMm) break;
  }
  return maxError;
}

/** Slides one knot along the polyline to lower its local error, by pattern search. */
function relaxKnot(spline: Spline, knotIndex: number): Spline {
  if (knotIndex < 1 || knotIndex >= spline.knots.length - (spline.closed ? 0 : 1)) return spline;
  let best = spline;
  let minError = getLocalError(spline, knotIndex, COARSE_SAMPLE_COUNT);
  for (const fraction of KNOT_MOVE_FRACTIONS) {
    const knot = best.knots[knotIndex];
    const gap = Math.min(knot - best.knots[knotIndex - 1], getEndIndex(best, knotIndex) - knot);
    const move = Math.round(fraction * gap);
    if (move === 0) break;
    for (const movedKnot of [knot - move, knot + move]) {
      const knots = best.knots.slice();
      knots[knotIndex] = movedKnot;
      const candidate = { ...spline, knots };
      const error = getLocalError(candidate, knotIndex, COARSE_SAMPLE_COUNT, minError);
      if (error >= minError) continue;
      best = candidate;
      minError = error;
      break;
    }
  }
  return best;
}

/** Bisects every segment whose error exceeds `toleranceMm`, until there is none. */
function insertKnots(spline: Spline, toleranceMm: number): Spline {
  const knots = spline.knots.flatMap((knot, index) => {
    const isEnd = !spline.closed && index === spline.knots.length - 1;
    if (isEnd || getSegmentError(spline, index, Infinity) <= toleranceMm) return [knot];
    return [knot, Math.floor((knot + getEndIndex(spline, index)) / 2)];
  });
  return knots.length > spline.knots.length
    ? insertKnots({ ...spline, knots }, toleranceMm)
    : spline;
}

/** Removes every knot whose neighbours can be moved so that the error stays within `toleranceMm`. */
function removeKnots(spline: Spline, toleranceMm: number): Spline {
  let result = spline;
  const fixedEndCount = spline.closed ? 0 : 1;
  for (let knotIndex = 1; knotIndex < result.knots.length - fixedEndCount; knotIndex++) {
    if (spline.closed && result.knots.length <= 3) break;
    const knots = result.knots.filter((_, index) => index !== knotIndex);
    const errorMm = getSegmentError({ ...spline, knots }, knotIndex - 1, COARSE_SAMPLE_COUNT);
    if (errorMm > MAX_RELAXATION_GAIN * toleranceMm) continue;
    const neighbors = [knotIndex - 1, knotIndex];
    const candidate = neighbors.reduce(relaxKnot, { ...spline, knots });
    const isWithinTolerance = [COARSE_SAMPLE_COUNT, Infinity].every((sampleCount) =>
      neighbors.every(
        (index) => getLocalError(candidate, index, sampleCount, toleranceMm) <= toleranceMm,
      ),
    );
    if (isWithinTolerance) result = candidate;
  }
  return result === spline ? spline : removeKnots(result, toleranceMm);
}

/**
 * Returns the ascending indices of a few of the dense `points`, such that the curve through them
 * stays within `toleranceMm` of all. They include the first point, and the last of an open polyline.
 */
export function fitCurve(points: readonly Point[], closed: boolean, toleranceMm: number): number[] {
  const knots = closed
    ? [0, 1, 2].map((third) => Math.floor((third * points.length) / 3))
    : [0, points.length - 1];
  return [...removeKnots(insertKnots({ points, closed, knots }, toleranceMm), toleranceMm).knots];
}
