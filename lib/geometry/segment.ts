import type { Point } from '@/types/geometry';

import { interpolatePoints } from './point';

/** Segments whose cross product is smaller than this are parallel within rounding error. */
const PARALLEL_TOLERANCE = 1e-9;

/** Lets a crossing that lies exactly on a vertex survive rounding. */
const FRACTION_TOLERANCE = 1e-9;

function isOnSegment(fraction: number): boolean {
  return fraction >= -FRACTION_TOLERANCE && fraction <= 1 + FRACTION_TOLERANCE;
}

/** Returns the point where the segments `ab` and `cd` cross or touch, or null. */
export function intersectSegments(a: Point, b: Point, c: Point, d: Point): Point | null {
  const crossProduct = (b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x);
  if (Math.abs(crossProduct) < PARALLEL_TOLERANCE) return null;
  const fractionAb = ((c.x - a.x) * (d.y - c.y) - (c.y - a.y) * (d.x - c.x)) / crossProduct;
  const fractionCd = ((c.x - a.x) * (b.y - a.y) - (c.y - a.y) * (b.x - a.x)) / crossProduct;
  if (!isOnSegment(fractionAb) || !isOnSegment(fractionCd)) return null;
  return interpolatePoints(a, b, fractionAb);
}
