import { median, range } from 'd3-array';

import { getPointsAtArcLengths } from '@/lib/geometry/arc-length';
import { blurRing, getMovingAverage } from '@/lib/geometry/moving-average';
import { getDistance, interpolatePoints } from '@/lib/geometry/point';
import { getPolylineLength } from '@/lib/geometry/polyline';
import { splitRing } from '@/lib/geometry/ring';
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

/** Its points are 1 mm apart, and start at a corner if it has one. */
export interface SmoothContour extends Contour {
  /** The median size of the fine detail that the measured edge had: small on paper, large on felt. */
  roughnessMm: number;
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

/** Like `blurRing`, but keeps the corners in place. */
export function blurContour({ ring, cornerIndices }: Contour, radiusMm: number): Point[] {
  if (cornerIndices.length === 0) return blurRing(ring, radiusMm);
  return splitRing(ring, cornerIndices).flatMap((span) =>
    blurSpan(resampleSpan(span), radiusMm).slice(0, -1),
  );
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
      applyLowPass(detailed, closed, radius).map(({ x, y }, index) => {
        const detailX = detailed[index].x - x;
        const detailY = detailed[index].y - y;
        const energy = (detailX * detailX + detailY * detailY) / (noiseMm * noiseMm);
        const keptShare = 1 - 1 / (1 + energy * energy);
        return { x: x + keptShare * detailX, y: y + keptShare * detailY };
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
