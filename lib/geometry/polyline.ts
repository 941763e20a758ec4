import type { Point } from '@/types/geometry';

import { getDistance, interpolatePoints } from './point';
import { clamp } from './scalar';

/** The position on a polyline that is nearest to a given point. */
export interface Projection {
  point: Point;
  distance: number;
  /** The index of the vertex at which the nearest segment starts. */
  segmentIndex: number;
  /** The position along that segment, from 0 to 1. */
  fraction: number;
}

export function getSegmentCount(points: readonly Point[], closed: boolean): number {
  return closed ? points.length : Math.max(0, points.length - 1);
}

export function getPolylineLength(points: readonly Point[], closed: boolean): number {
  const segmentCount = getSegmentCount(points, closed);
  let length = 0;
  for (let index = 0; index < segmentCount; index++) {
    length += getDistance(points[index], points[(index + 1) % points.length]);
  }
  return length;
}

function getNearestFraction(target: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return 0;
  const dotProduct = (target.x - start.x) * deltaX + (target.y - start.y) * deltaY;
  return clamp(dotProduct / squaredLength, 0, 1);
}

/** Projects `target` onto `points`, which must not be empty. */
export function projectOntoPolyline(
  target: Point,
  points: readonly Point[],
  closed: boolean,
): Projection {
  let nearest: Projection = {
    point: points[0],
    distance: getDistance(target, points[0]),
    segmentIndex: 0,
    fraction: 0,
  };
  const segmentCount = getSegmentCount(points, closed);
  for (let segmentIndex = 0; segmentIndex < segmentCount; segmentIndex++) {
    const start = points[segmentIndex];
    const end = points[(segmentIndex + 1) % points.length];
    const fraction = getNearestFraction(target, start, end);
    const point = interpolatePoints(start, end, fraction);
    const distance = getDistance(target, point);
    if (distance < nearest.distance) nearest = { point, distance, segmentIndex, fraction };
  }
  return nearest;
}
