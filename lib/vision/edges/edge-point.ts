import { getArcLengths } from '@/lib/geometry/arc-length';
import { getTurnDeg } from '@/lib/geometry/find-corners';
import { getRingItem, resampleRing } from '@/lib/geometry/ring';
import type { Point } from '@/types/geometry';

/** Consecutive points that are further apart than this had others between them that were dropped. */
const MAX_RELIABLE_SEGMENT_MM = 2.9;

export interface EdgePoint extends Point {
  /** True if the point was measured on a step from the background to the piece. */
  hasStep?: boolean;
  /** True if the point was measured on a clean step, and not interpolated or displaced by a line. */
  isReliable?: boolean;
}

/** Returns `ring` with its points 1 mm apart, so that a length in millimetres is also an index offset. */
export function resampleEdge(ring: readonly EdgePoint[]): EdgePoint[] {
  const arcLengths = getArcLengths(ring, true);
  const points = resampleRing(ring, 1);
  const spacingMm = arcLengths[ring.length] / points.length;
  let segmentIndex = 0;
  return points.map(({ x, y }, index) => {
    while (arcLengths[segmentIndex + 1] < index * spacingMm) segmentIndex++;
    const isReliable =
      arcLengths[segmentIndex + 1] - arcLengths[segmentIndex] <= MAX_RELIABLE_SEGMENT_MM &&
      ring[segmentIndex].isReliable &&
      getRingItem(ring, segmentIndex + 1).isReliable;
    return { x, y, isReliable };
  });
}

/** Returns the turn of a result of `resampleEdge` at `index`, over `windowMm` on each side. */
export function getRingTurnDeg(ring: readonly Point[], index: number, windowMm: number): number {
  return getTurnDeg(
    getRingItem(ring, index - windowMm),
    ring[index],
    getRingItem(ring, index + windowMm),
  );
}
