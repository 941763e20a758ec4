import { median, range } from 'd3-array';

import { getPointsAtArcLengths } from '@/lib/geometry/arc-length';
import { getDistance, interpolatePoints } from '@/lib/geometry/point';
import { getPolylineLength } from '@/lib/geometry/polyline';
import { sliceRing, splitRing } from '@/lib/geometry/ring';
import type { Point } from '@/types/geometry';

/** The scales at which detail is separated from the edge. Points are 1 mm apart. */
const SMOOTHING_RADII_MM = [2, 5, 12];
const ROUGHNESS_RADIUS_MM = 5;

/** Detail below this size is noise: a multiple of the roughness, and never less than the minimum. */
const NOISE_PER_ROUGHNESS = 6;
const MIN_NOISE_MM = 0.15;

/** A dense closed edge. */
export interface Contour {
  ring: Point[];
  /** Ascending. */
  cornerIndices: number[];
}

/** Its ring starts at a corner, if it has one. */
export interface SmoothContour extends Contour {
  /** The median size of the fine detail that the measured edge had: small on paper, large on felt. */
  roughnessMm: number;
}

/** Returns the moving average of `padded`, without the `radius` points at each end. */
function getMovingAverage(padded: readonly Point[], radius: number): Point[] {
  const size = 2 * radius + 1;
  const averages: Point[] = [];
  let sumX = 0;
  let sumY = 0;
  for (let index = 0; index < padded.length; index++) {
    sumX += padded[index].x;
    sumY += padded[index].y;
    if (index < size - 1) continue;
    averages.push({ x: sumX / size, y: sumY / size });
    sumX -= padded[index - size + 1].x;
    sumY -= padded[index - size + 1].y;
  }
  return averages;
}

/** A box filter over `2 * radius + 1` points of a closed polyline. */
export function blurRing(ring: readonly Point[], radius: number): Point[] {
  return getMovingAverage(sliceRing(ring, -radius, ring.length - 1 + radius), radius);
}

/** A box filter that keeps the ends in place, by point reflection in them. */
function blurSpan(points: readonly Point[], maxRadius: number): Point[] {
  const lastIndex = points.length - 1;
  const radius = Math.min(maxRadius, lastIndex);
  const reflect = (part: Point[], center: Point): Point[] =>
    part.reverse().map((point) => interpolatePoints(point, center, 2));
  const head = reflect(points.slice(1, radius + 1), points[0]);
  const tail = reflect(points.slice(lastIndex - radius, lastIndex), points[lastIndex]);
  return getMovingAverage(head.concat(points, tail), radius);
}

/** Tukey's twicing: a low-pass filter that, unlike one blur, does not shrink a curve. */
function applyLowPass(points: readonly Point[], closed: boolean, radius: number): Point[] {
  const blur = closed ? blurRing : blurSpan;
  const blurred = blur(points, radius);
  return blur(blurred, radius).map((point, index) => interpolatePoints(point, blurred[index], 2));
}

/** Multi-scale shrinkage: removes detail that is smaller than `noiseMm`, and keeps larger detail. */
function denoise(points: Point[], closed: boolean, noiseMm: number): Point[] {
  return SMOOTHING_RADII_MM.reduce(
    (detailed, radius) =>
      applyLowPass(detailed, closed, radius).map((point, index) => {
        const energy = (getDistance(point, detailed[index]) / noiseMm) ** 4;
        return interpolatePoints(point, detailed[index], energy / (1 + energy));
      }),
    points,
  );
}

function resampleSpan(points: readonly Point[]): Point[] {
  const lengthMm = getPolylineLength(points, false);
  const stepCount = Math.max(1, Math.round(lengthMm));
  const positions = range(stepCount + 1).map((step) => (step * lengthMm) / stepCount);
  return getPointsAtArcLengths(points, false, positions);
}

/** Removes noise and fraying from `contour` without moving its corners. */
export function smoothContour({ ring, cornerIndices }: Contour): SmoothContour {
  const closed = cornerIndices.length === 0;
  const spans = closed ? [ring] : splitRing(ring, cornerIndices).map(resampleSpan);
  const detailsMm = spans.flatMap((span) =>
    applyLowPass(span, closed, ROUGHNESS_RADIUS_MM).map((point, index) =>
      getDistance(point, span[index]),
    ),
  );
  const roughnessMm = median(detailsMm) ?? 0;
  const noiseMm = Math.max(MIN_NOISE_MM, NOISE_PER_ROUGHNESS * roughnessMm);
  if (closed) return { ring: denoise(ring, true, noiseMm), cornerIndices, roughnessMm };

  const result: SmoothContour = { ring: [], cornerIndices: [], roughnessMm };
  for (const span of spans) {
    result.cornerIndices.push(result.ring.length);
    result.ring = result.ring.concat(denoise(span, false, noiseMm).slice(0, -1));
  }
  return result;
}
