import type { PathPoint, Point } from '@/types/geometry';

import { getLinePoint, getPositionAlong, getSignedDistance, type InfiniteLine } from './line';
import { toPathPoint } from './path';

export function projectOntoLine(point: Point, line: InfiniteLine): Point {
  return getLinePoint(line, getPositionAlong(line, point));
}

export function mirrorPoint(point: PathPoint, axis: InfiniteLine): PathPoint {
  const position = getPositionAlong(axis, point);
  const mirrored = getLinePoint(axis, position, -getSignedDistance(axis, point));
  return toPathPoint(mirrored, point.isCurve ?? false);
}
