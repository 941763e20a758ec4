import { MIN_OUTLINE_POINT_COUNT } from '@/constants/limits';
import { getDistance } from '@/lib/geometry/point';
import type { Point } from '@/types/geometry';

/** Returns whether `tap` is on the first of enough `points` to make a closed path. */
export function isClosingTap(points: readonly Point[], tap: Point, touchRadiusMm: number): boolean {
  // Half the usual reach, so that the last point of a short edge can lie near the first.
  return (
    points.length >= MIN_OUTLINE_POINT_COUNT && getDistance(points[0], tap) <= touchRadiusMm / 2
  );
}
