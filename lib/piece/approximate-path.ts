import { FLATTENING_TOLERANCE_MM, flattenPath } from '@/lib/geometry/path';
import { simplifyPolyline } from '@/lib/geometry/simplify-polyline';
import { memoizeByIdentity } from '@/lib/memoize';
import type { PathPoint, Point } from '@/types/geometry';

import { flattenOutline } from './measure';

/** Fine enough for a hit test, a name's position or a zoomed-out layout, which share one result. */
export const COARSE_TOLERANCE_MM = 1;

/** Below this tolerance, the flattening that validation and measuring have cached is reused. */
const MIN_OWN_FLATTENING_TOLERANCE_MM = 0.1;

function computePolyline(
  points: readonly PathPoint[],
  closed: boolean,
  toleranceMm: number,
): Point[] {
  if (closed && toleranceMm < MIN_OWN_FLATTENING_TOLERANCE_MM) {
    return simplifyPolyline(flattenOutline(points), toleranceMm - FLATTENING_TOLERANCE_MM);
  }
  return simplifyPolyline(flattenPath(points, closed, toleranceMm / 3), (2 * toleranceMm) / 3);
}

const getPolylineCache = memoizeByIdentity<readonly PathPoint[], Map<string, readonly Point[]>>(
  () => new Map(),
);

/**
 * Returns a cached polyline within `toleranceMm` of a path, or `FLATTENING_TOLERANCE_MM` if that is
 * greater. Its size depends on the path's shape, not on its point count. Never measure or export it.
 */
export function approximatePath(
  points: readonly PathPoint[],
  closed: boolean,
  toleranceMm = COARSE_TOLERANCE_MM,
): readonly Point[] {
  const cache = getPolylineCache(points);
  const key = `${toleranceMm} ${String(closed)}`;
  const polyline = cache.get(key) ?? computePolyline(points, closed, toleranceMm);
  cache.set(key, polyline);
  return polyline;
}
