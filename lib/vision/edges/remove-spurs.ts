import { getDistance } from '@/lib/geometry/point';
import { getSignedArea } from '@/lib/geometry/polygon';
import { getRingItem, type RingReplacement, sliceRing } from '@/lib/geometry/ring';

import { type EdgePoint, replaceEdgeRuns } from './edge-point';

/** Wider than a blurred grid line or a thread, and narrower than any part of a pattern but a tip. */
const MAX_NECK_WIDTH_MM = 2.8;
const MIN_SPUR_PERIMETER_MM = 6;
const MAX_SPUR_PERIMETER_MM = 80;

/** Returns the last index at which `ring` comes back to within a neck's width of `startIndex`. */
function findNeckEnd(ring: readonly EdgePoint[], startIndex: number): number | null {
  let offset = Math.min(MAX_SPUR_PERIMETER_MM, ring.length >> 2);
  while (offset >= MIN_SPUR_PERIMETER_MM) {
    const excessMm =
      getDistance(ring[startIndex], getRingItem(ring, startIndex + offset)) - MAX_NECK_WIDTH_MM;
    if (excessMm <= 0) return startIndex + offset;
    offset -= Math.ceil(excessMm);
  }
  return null;
}

/**
 * Cuts thin protrusions off a clockwise `ring` from `resampleEdge`. A sharp tip is cut too, and is
 * restored from its sides when the corners are sharpened.
 */
export function removeSpurs(ring: readonly EdgePoint[]): readonly EdgePoint[] {
  const replacements: RingReplacement<EdgePoint>[] = [];
  for (let index = 0; index < ring.length; index++) {
    const endIndex = findNeckEnd(ring, index);
    if (endIndex === null || getSignedArea(sliceRing(ring, index, endIndex)) < 0) continue;
    replacements.push({ startIndex: index + 1, endIndex: endIndex - 1, items: [] });
    index = endIndex;
  }
  return replaceEdgeRuns(ring, replacements);
}
