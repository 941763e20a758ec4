import { getDirectionDeg, getDistance, offsetPoint } from '@/lib/geometry/point';
import type { Point } from '@/types/geometry';
import type { Mark } from '@/types/piece';

// The pattern symbols, at true scale. The screen and the exported files draw the same ones.

export const NOTCH_DEPTH_MM = 6;
export const DRILL_RADIUS_MM = 2;

const ARROWHEAD_LENGTH_MM = 14;
const ARROWHEAD_HALF_ANGLE_DEG = 24;

/** Returns the notch as a segment from its position into the piece. */
export function getNotchSegment(notch: Mark): [Point, Point] {
  return [{ x: notch.x, y: notch.y }, offsetPoint(notch, notch.angleDeg, NOTCH_DEPTH_MM)];
}

function getArrowhead(tip: Point, tail: Point): Point[] {
  const directionDeg = getDirectionDeg(tip, tail);
  const length = Math.min(ARROWHEAD_LENGTH_MM, getDistance(tip, tail) / 4);
  return [
    offsetPoint(tip, directionDeg - ARROWHEAD_HALF_ANGLE_DEG, length),
    { x: tip.x, y: tip.y },
    offsetPoint(tip, directionDeg + ARROWHEAD_HALF_ANGLE_DEG, length),
  ];
}

/** Returns an open three-point polyline for each end of a grainline. */
export function getGrainlineArrowheads(points: readonly Point[]): Point[][] {
  if (points.length < 2) return [];
  const start = points[0];
  const end = points[points.length - 1];
  return [getArrowhead(start, end), getArrowhead(end, start)];
}
