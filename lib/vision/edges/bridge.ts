import { range } from 'd3-array';

import { toRadians } from '@/lib/geometry/angle';
import { getTurnDeg } from '@/lib/geometry/find-corners';
import { getLinePoint, getLineThrough } from '@/lib/geometry/line';
import { getDistance } from '@/lib/geometry/point';
import type { Point } from '@/types/geometry';

/** A deeper cut is a dart, which stays in the outline. */
export const MAX_NOTCH_DEPTH_MM = 13;

/** An arc turns equally at both ends of its chord. A greater difference hides a corner. */
const MAX_TURN_DIFFERENCE_DEG = 14;
const MAX_TOTAL_TURN_DEG = 50;

/**
 * Returns points, 1 mm apart, of the parabola that continues an edge from `start` to `end`, or null if
 * the four points do not lie on one smooth curve.
 */
export function createBridge(
  before: Point,
  start: Point,
  end: Point,
  after: Point,
): Point[] | null {
  const startTurnDeg = getTurnDeg(before, start, end);
  const endTurnDeg = getTurnDeg(start, end, after);
  if (Math.abs(startTurnDeg - endTurnDeg) > MAX_TURN_DIFFERENCE_DEG) return null;
  if (Math.abs(startTurnDeg + endTurnDeg) > MAX_TOTAL_TURN_DEG) return null;

  const chord = getLineThrough(start, end);
  const lengthMm = getDistance(start, end);
  const turningLengthMm = lengthMm + (getDistance(before, start) + getDistance(end, after)) / 2;
  const curvature = toRadians(startTurnDeg + endTurnDeg) / turningLengthMm;
  return range(0.5, lengthMm).map((position) =>
    getLinePoint(chord, position, (-curvature * position * (lengthMm - position)) / 2),
  );
}
