import type { Point } from '@/types/geometry';

import { getDistance, interpolatePoints } from './point';
import { getSegmentCount } from './polyline';
import { clamp } from './scalar';

/** Returns the arc length at each vertex. For a closed polyline the perimeter is appended. */
export function getArcLengths(points: readonly Point[], closed: boolean): number[] {
  const arcLengths = [0];
  const segmentCount = getSegmentCount(points, closed);
  for (let index = 0; index < segmentCount; index++) {
    const length = getDistance(points[index], points[(index + 1) % points.length]);
    arcLengths.push(arcLengths[index] + length);
  }
  return arcLengths;
}

/**
 * Returns the points at the ascending arc lengths `positions`, which wrap around a closed polyline
 * and are clamped to an open one. The polyline must have a non-zero length.
 */
export function getPointsAtArcLengths(
  points: readonly Point[],
  closed: boolean,
  positions: readonly number[],
): Point[] {
  const arcLengths = getArcLengths(points, closed);
  const totalLength = arcLengths[arcLengths.length - 1];
  let index = 0;
  return positions.map((position) => {
    const arcLength = closed
      ? position - Math.floor(position / totalLength) * totalLength
      : clamp(position, 0, totalLength);
    if (arcLength < arcLengths[index]) index = 0;
    while (index + 2 < arcLengths.length && arcLengths[index + 1] < arcLength) index++;
    const length = arcLengths[index + 1] - arcLengths[index];
    const fraction = length > 0 ? (arcLength - arcLengths[index]) / length : 0;
    return interpolatePoints(points[index], points[(index + 1) % points.length], fraction);
  });
}

/** Returns the distinct vertices of `points`, with more added so that none are over `maxSpacing` apart. */
export function subdividePolyline(
  points: readonly Point[],
  closed: boolean,
  maxSpacing: number,
): Point[] {
  const vertices: Point[] = [];
  const segmentCount = getSegmentCount(points, closed);
  for (let index = 0; index < segmentCount; index++) {
    const end = points[(index + 1) % points.length];
    const stepCount = Math.ceil(getDistance(points[index], end) / maxSpacing);
    for (let step = 0; step < stepCount; step++) {
      vertices.push(interpolatePoints(points[index], end, step / stepCount));
    }
  }
  return closed ? vertices : vertices.concat(points.slice(-1).map(({ x, y }) => ({ x, y })));
}
