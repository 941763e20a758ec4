import { getArcLengths } from '@/lib/geometry/arc-length';
import { getTurnDeg } from '@/lib/geometry/find-corners';
import { getRingItem, replaceRingRuns, type RingReplacement } from '@/lib/geometry/ring';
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
  const perimeterMm = arcLengths[ring.length];
  const count = Math.max(3, Math.round(perimeterMm));
  const points: EdgePoint[] = [];
  let positionMm = 0;
  for (let index = 0; index < ring.length; index++) {
    const start = ring[index];
    const end = ring[(index + 1) % ring.length];
    const endMm = arcLengths[index + 1];
    const lengthMm = endMm - arcLengths[index];
    const isReliable = lengthMm <= MAX_RELIABLE_SEGMENT_MM && start.isReliable && end.isReliable;
    while (positionMm < endMm && points.length < count) {
      const fraction = (endMm - positionMm) / lengthMm;
      const x = end.x + (start.x - end.x) * fraction;
      points.push({ x, y: end.y + (start.y - end.y) * fraction, isReliable });
      positionMm += perimeterMm / count;
    }
  }
  return points;
}

/** Applies `replacements` to a result of `resampleEdge`, and restores its spacing. */
export function replaceEdgeRuns(
  ring: readonly EdgePoint[],
  replacements: readonly RingReplacement<EdgePoint>[],
): readonly EdgePoint[] {
  return replacements.length === 0 ? ring : resampleEdge(replaceRingRuns(ring, replacements));
}

/** Returns the turn of a result of `resampleEdge` at `index`, over `windowMm` on each side. */
export function getRingTurnDeg(ring: readonly Point[], index: number, windowMm: number): number {
  return getTurnDeg(
    getRingItem(ring, index - windowMm),
    ring[index],
    getRingItem(ring, index + windowMm),
  );
}
