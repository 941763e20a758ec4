import type { PathPoint } from '@/types/geometry';

import { getLinePoint, getPositionAlong, getSignedDistance, type InfiniteLine } from './line';
import { toPathPoint } from './path';

export function mirrorPoint(point: PathPoint, axis: InfiniteLine): PathPoint {
  const position = getPositionAlong(axis, point);
  const mirrored = getLinePoint(axis, position, -getSignedDistance(axis, point));
  return toPathPoint(mirrored, point.isCurve ?? false);
}
