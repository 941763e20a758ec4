import { formatPathData, formatPolylineData } from '@/lib/geometry/path-data';
import { memoizeByIdentity } from '@/lib/memoize';
import type { Bounds, PathPoint, Point } from '@/types/geometry';

import { approximatePath, COARSE_TOLERANCE_MM } from './approximate-path';

// Level of detail on screen. `scale` is in view points per millimetre, and lengths without a unit
// are in view points.

/** Below this scale a legible name is over 60 mm high, so no position is searched for it. */
export const MIN_NAME_SCALE = 0.11;

/** About half a pixel on a phone. */
const MAX_DISPLAY_ERROR = 0.2;

/** The ratio between successive tolerances, so that most zooms reuse a polyline. */
const TOLERANCE_RATIO = 4;

/** Nearly as exact as the polygon that is measured, and half a line's width at the greatest zoom. */
const MIN_TOLERANCE_MM = 0.03;

/** The curves of a path this short cost no more to draw than a polyline that follows them. */
const MAX_EXACT_POINT_COUNT = 64;

/** The diameter of a curve point's marker. */
const MIN_MARKER_SPACING = 7.5;

function getToleranceMm(scale: number): number {
  let toleranceMm = COARSE_TOLERANCE_MM;
  while (toleranceMm * scale > MAX_DISPLAY_ERROR) toleranceMm /= TOLERANCE_RATIO;
  return Math.max(toleranceMm, MIN_TOLERANCE_MM);
}

type FormatData = (points: readonly Point[], closed: boolean) => string;

function memoizeData(formatData: FormatData): FormatData {
  const getOpenData = memoizeByIdentity((points: readonly Point[]) => formatData(points, false));
  const getClosedData = memoizeByIdentity((points: readonly Point[]) => formatData(points, true));
  return (points, closed) => (closed ? getClosedData(points) : getOpenData(points));
}

const getExactData = memoizeData(formatPathData);
const getPolylineData = memoizeData(formatPolylineData);

/** Returns cached SVG path data that omits the detail that `scale` cannot show. */
export function getDisplayPathData(
  points: readonly PathPoint[],
  closed: boolean,
  scale: number,
): string {
  if (points.length <= MAX_EXACT_POINT_COUNT) return getExactData(points, closed);
  return getPolylineData(approximatePath(points, closed, getToleranceMm(scale)), closed);
}

/**
 * Returns the points of a path that get a marker. A long path omits those outside `visibleBounds`,
 * and the curve points whose marker would cover the one before.
 */
export function selectMarkerPoints(
  points: readonly PathPoint[],
  visibleBounds: Bounds,
  scale: number,
): readonly PathPoint[] {
  if (points.length <= MAX_EXACT_POINT_COUNT) return points;
  const { minX, minY, maxX, maxY } = visibleBounds;
  const minSquaredSpacing = (MIN_MARKER_SPACING / scale) ** 2;
  let previous: Point = { x: Infinity, y: Infinity };
  return points.filter((point) => {
    const { x, y } = point;
    if (x < minX || x > maxX || y < minY || y > maxY) return false;
    const deltaX = x - previous.x;
    const deltaY = y - previous.y;
    if (point.isCurve && deltaX * deltaX + deltaY * deltaY < minSquaredSpacing) return false;
    previous = point;
    return true;
  });
}
