import { greatest } from 'd3-array';

import { getDistance } from '@/lib/geometry/point';
import { getSignedArea } from '@/lib/geometry/polygon';
import { getRingItem, splitRing } from '@/lib/geometry/ring';
import { findSelfIntersection } from '@/lib/geometry/self-intersection';
import type { Point } from '@/types/geometry';

/** The rounding error of the test for a point on a segment. */
const DETOUR_TOLERANCE_MM = 1e-7;

/** Cuts a clockwise `ring` at each self-intersection, and keeps the part with the greatest area. */
export function removeLoops(ring: readonly Point[]): readonly Point[] {
  const crossing = findSelfIntersection(ring);
  if (!crossing) return ring;
  const segmentIndices = [...ring.keys()].filter((index) => {
    const start = ring[index];
    const end = getRingItem(ring, index + 1);
    const pathLengthMm = getDistance(start, crossing) + getDistance(crossing, end);
    return pathLengthMm - getDistance(start, end) < DETOUR_TOLERANCE_MM;
  });
  const loops = splitRing(ring, segmentIndices).map((part) => [crossing, ...part.slice(1)]);
  const mainLoop = greatest(loops, (loop) => getSignedArea(loop)) ?? ring;
  // Where the ring only touches itself the cut removes nothing, so a vertex is dropped to progress.
  return removeLoops(mainLoop.length < ring.length ? mainLoop : mainLoop.slice(1));
}
