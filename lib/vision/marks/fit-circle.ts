import { getLineThrough, type InfiniteLine, intersectLines } from '@/lib/geometry/line';
import { getDistance, interpolatePoints } from '@/lib/geometry/point';
import { getRingItem } from '@/lib/geometry/ring';
import type { Point } from '@/types/geometry';

export interface Circle {
  center: Point;
  radiusMm: number;
}

function getPerpendicularBisector(start: Point, end: Point): InfiniteLine {
  const { x, y } = getLineThrough(start, end).direction;
  return { origin: interpolatePoints(start, end, 0.5), direction: { x: -y, y: x } };
}

/**
 * Returns the circle through three points of `rim`, which is in angular order, that has the least
 * total error when each error is capped at `toleranceMm` (MSAC).
 */
export function fitCircle(rim: readonly Point[], toleranceMm: number): Circle | null {
  // A point, a near one and the opposite one: two opposite arcs of the rim then suffice.
  const nearOffset = Math.ceil(rim.length / 8);
  const oppositeOffset = rim.length >> 1;
  let best: Circle | null = null;
  let minCost = Infinity;
  for (const [index, point] of rim.entries()) {
    const center = intersectLines(
      getPerpendicularBisector(point, getRingItem(rim, index + nearOffset)),
      getPerpendicularBisector(point, getRingItem(rim, index + oppositeOffset)),
    );
    if (!center) continue;
    const radiusMm = getDistance(center, point);
    const cost = rim.reduce(
      (total, other) =>
        total + Math.min(toleranceMm, Math.abs(getDistance(center, other) - radiusMm)),
      0,
    );
    if (cost >= minCost) continue;
    best = { center, radiusMm };
    minCost = cost;
  }
  return best;
}
