import { median } from 'd3-array';

import { getDistance } from '@/lib/geometry/point';
import { projectOntoPolyline } from '@/lib/geometry/polyline';
import {
  findRingRuns,
  getRingItem,
  replaceRingRuns,
  type RingRun,
  sliceRing,
} from '@/lib/geometry/ring';
import type { Point } from '@/types/geometry';

import { createBridge } from './bridge';
import type { EdgePoint } from './locate-edge';

/** Over this length a chord is as good as an arc, and a corner that it cuts is restored later. */
const MAX_CHORD_LENGTH_MM = 7;
const TANGENT_LENGTH_MM = 8;

/** Unreliable points are still this near the edge, so a bridge that is further from them is wrong. */
const MAX_BRIDGE_DISTANCE_MM = 1;

function fillGap(points: readonly EdgePoint[], gap: RingRun, spacingMm: number): Point[] {
  const unreliablePoints = sliceRing(points, gap.startIndex, gap.endIndex);
  if (unreliablePoints.length > points.length / 4) return unreliablePoints;
  const start = getRingItem(points, gap.startIndex - 1);
  const end = getRingItem(points, gap.endIndex + 1);
  if (getDistance(start, end) <= MAX_CHORD_LENGTH_MM) return [];

  const bridge = createBridge(points, gap, Math.round(TANGENT_LENGTH_MM / spacingMm));
  if (!bridge) return unreliablePoints;
  const distanceMm = median(
    unreliablePoints,
    (point) => projectOntoPolyline(point, bridge, false).distance,
  );
  return (distanceMm ?? 0) <= MAX_BRIDGE_DISTANCE_MM ? bridge : unreliablePoints;
}

/** Returns the ring of `points`, with the unreliable ones replaced by interpolation where possible. */
export function fillGaps(points: readonly EdgePoint[], spacingMm: number): Point[] {
  const gaps = findRingRuns(points, (point) => !point.isReliable, 2);
  return replaceRingRuns<Point>(
    points,
    gaps.map((gap) => ({ ...gap, items: fillGap(points, gap, spacingMm) })),
  );
}
