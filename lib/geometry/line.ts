import type { Point } from '@/types/geometry';

import { getDistance } from './point';

/** Directions whose cross product is smaller than this are parallel within rounding error. */
const PARALLEL_TOLERANCE = 1e-9;

export interface InfiniteLine {
  origin: Point;
  /** A unit vector. */
  direction: Point;
}

/** Total least squares. The result is directed from the first of `points` towards the last. */
export function fitLine(points: readonly Point[]): InfiniteLine {
  const count = points.length;
  const first = points[0];
  let [sumX, sumY, sumXx, sumXy, sumYy] = [0, 0, 0, 0, 0];
  for (let index = 0; index < count; index++) {
    const x = points[index].x - first.x;
    const y = points[index].y - first.y;
    sumX += x;
    sumY += y;
    sumXx += x * x;
    sumXy += x * y;
    sumYy += y * y;
  }
  const covariance = sumXy - (sumX * sumY) / count;
  const varianceDifference = sumXx - sumYy - (sumX * sumX - sumY * sumY) / count;
  const angleRad = Math.atan2(2 * covariance, varianceDifference) / 2;
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  const last = points[count - 1];
  const sign = (last.x - first.x) * cos + (last.y - first.y) * sin < 0 ? -1 : 1;
  return {
    origin: { x: first.x + sumX / count, y: first.y + sumY / count },
    direction: { x: sign * cos, y: sign * sin },
  };
}

/** Returns the distance from `line` to `point`, positive on the clockwise side of its direction. */
export function getSignedDistance({ origin, direction }: InfiniteLine, point: Point): number {
  return direction.x * (point.y - origin.y) - direction.y * (point.x - origin.x);
}

/** Returns the distance from the origin of `line` to the projection of `point`, along its direction. */
export function getPositionAlong({ origin, direction }: InfiniteLine, point: Point): number {
  return direction.x * (point.x - origin.x) + direction.y * (point.y - origin.y);
}

/** The inverse of `getPositionAlong` and `getSignedDistance`. */
export function getLinePoint(
  { origin, direction }: InfiniteLine,
  position: number,
  signedDistance = 0,
): Point {
  return {
    x: origin.x + direction.x * position - direction.y * signedDistance,
    y: origin.y + direction.y * position + direction.x * signedDistance,
  };
}

export function projectOntoLine(point: Point, line: InfiniteLine): Point {
  return getLinePoint(line, getPositionAlong(line, point));
}

/** Returns null for parallel lines. */
export function intersectLines(first: InfiniteLine, second: InfiniteLine): Point | null {
  const crossProduct =
    first.direction.x * second.direction.y - first.direction.y * second.direction.x;
  if (Math.abs(crossProduct) < PARALLEL_TOLERANCE) return null;
  return getLinePoint(first, getSignedDistance(second, first.origin) / crossProduct);
}

/** Returns the line from `start` towards `end`. Its direction is zero if they coincide. */
export function getLineThrough(start: Point, end: Point): InfiniteLine {
  const length = getDistance(start, end) || 1;
  return {
    origin: start,
    direction: { x: (end.x - start.x) / length, y: (end.y - start.y) / length },
  };
}
