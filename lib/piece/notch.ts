import { MIN_OUTLINE_POINT_COUNT } from '@/constants/limits';
import { normalizeDegrees } from '@/lib/geometry/angle';
import { getTurnDeg } from '@/lib/geometry/find-corners';
import { getDirectionDeg, getDistance } from '@/lib/geometry/point';
import type { Projection } from '@/lib/geometry/polyline';
import type { PathPoint, Point } from '@/types/geometry';
import type { Mark } from '@/types/piece';

import { flattenOutline, getSignedOutlineArea, projectOntoOutline } from './measure';

/** A detected notch is within this distance of the outline that was fitted to the same edge. */
export const MAX_NOTCH_GAP_MM = 2;

/** Points closer than this give no direction. */
const COINCIDENCE_TOLERANCE_MM = 1e-3;

/** Returns the first vertex from `startIndex`, in steps of `step`, that is not at `point`. */
function findDistinctVertex(
  polygon: readonly Point[],
  point: Point,
  startIndex: number,
  step: 1 | -1,
): Point {
  for (let offset = 0; offset < polygon.length; offset++) {
    const vertex = polygon[(startIndex + step * offset + polygon.length) % polygon.length];
    if (getDistance(vertex, point) > COINCIDENCE_TOLERANCE_MM) return vertex;
  }
  return point;
}

/** Returns the normal into the piece, which on a corner is its bisector. */
function getInwardDirectionDeg(outline: readonly PathPoint[], projection: Projection): number {
  const polygon = flattenOutline(outline);
  const { point, segmentIndex } = projection;
  const previous = findDistinctVertex(polygon, point, segmentIndex, -1);
  const next = findDistinctVertex(polygon, point, segmentIndex + 1, 1);
  const tangentDeg = getDirectionDeg(previous, point) + getTurnDeg(previous, point, next) / 2;
  return normalizeDegrees(tangentDeg + (getSignedOutlineArea(outline) < 0 ? -90 : 90));
}

/** Moves `notch` to the nearest point of `outline`, if that is a polygon, and points it inwards. */
export function snapNotch(notch: Mark, outline: readonly PathPoint[]): Mark {
  if (outline.length < MIN_OUTLINE_POINT_COUNT) return notch;
  const projection = projectOntoOutline(notch, outline);
  const { x, y } = projection.point;
  return { ...notch, x, y, angleDeg: getInwardDirectionDeg(outline, projection) };
}

export function isNotchOnOutline(mark: Mark, outline: readonly PathPoint[]): boolean {
  return mark.kind === 'notch' && projectOntoOutline(mark, outline).distance <= MAX_NOTCH_GAP_MM;
}
