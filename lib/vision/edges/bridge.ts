import { range } from 'd3-array';

import { toRadians } from '@/lib/geometry/angle';
import { getTurnDeg } from '@/lib/geometry/find-corners';
import { getLinePoint, getLineThrough } from '@/lib/geometry/line';
import { getDistance } from '@/lib/geometry/point';
import { getRingItem, type RingRun } from '@/lib/geometry/ring';
import type { Point } from '@/types/geometry';

/** An arc turns equally at both ends of its chord. A greater difference hides a corner. */
const MAX_TURN_DIFFERENCE_DEG = 14;
const MAX_TOTAL_TURN_DEG = 50;

/**
 * Returns points, 1 mm apart, of the parabola that continues the edge across `run`, or null if its
 * two ends do not lie on one smooth curve. Their directions are taken over `tangentSize` points.
 */
export function createBridge(
  ring: readonly Point[],
  { startIndex, endIndex }: RingRun,
  tangentSize: number,
): Point[] | null {
  const before = getRingItem(ring, startIndex - 1 - tangentSize);
  const start = getRingItem(ring, startIndex - 1);
  const end = getRingItem(ring, endIndex + 1);
  const after = getRingItem(ring, endIndex + 1 + tangentSize);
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
