import { findCorners } from '@/lib/geometry/find-corners';
import { getDistance } from '@/lib/geometry/point';
import { getRingItem, replaceRingRuns, type RingReplacement, sliceRing } from '@/lib/geometry/ring';
import type { Contour } from '@/lib/vision/vectorize/smooth-contour';
import type { Point } from '@/types/geometry';

import { type EdgeContext, findApex } from './find-apex';

// The points of a ring are 1 mm apart here, so a length in millimetres is also an index offset.

const CANDIDATE_OPTIONS = { windowMm: 5, minTurnDeg: 8 };

/** A corner that was cut short, or has a notch beside it, appears as several this close together. */
const MAX_GROUP_LENGTH_MM = 22;
const MAX_GROUP_SIZE = 4;

/** The edge this near to a corner is rounded by the blur, and is left out of the sides. */
const CORNER_RADIUS_MM = 4;
const MIN_SIDE_LENGTH_MM = 2;
const SIDE_LENGTH_MM = 17;

/** The intersection of a narrow wedge is sensitive to its sides' directions, so they are longer. */
const NARROW_SIDE_LENGTH_MM = 50;
const MAX_NARROW_WIDTH_MM = 12;

/** Returns the ring index of a candidate, continuing the count where `position` wraps around. */
function getCandidateIndex(
  candidates: readonly number[],
  position: number,
  ringLength: number,
): number {
  return getRingItem(candidates, position) + Math.floor(position / candidates.length) * ringLength;
}

/** Tries to replace the candidates at positions `first` to `last` with one sharp corner. */
function sharpenGroup(
  context: EdgeContext,
  ring: readonly Point[],
  candidates: readonly number[],
  [first, last]: readonly [number, number],
): RingReplacement<Point> | null {
  const [previousIndex, firstIndex, lastIndex, nextIndex] = [first - 1, first, last, last + 1].map(
    (position) => getCandidateIndex(candidates, position, ring.length),
  );
  if (lastIndex - firstIndex > MAX_GROUP_LENGTH_MM) return null;

  const widthMm = getDistance(
    getRingItem(ring, firstIndex - SIDE_LENGTH_MM),
    getRingItem(ring, lastIndex + SIDE_LENGTH_MM),
  );
  const maxLengthMm = widthMm <= MAX_NARROW_WIDTH_MM ? NARROW_SIDE_LENGTH_MM : SIDE_LENGTH_MM;
  const [before, after] = [firstIndex - previousIndex, nextIndex - lastIndex].map((spanMm) => {
    const gapMm = Math.min(CORNER_RADIUS_MM, Math.ceil(spanMm / 5));
    return { gapMm, lengthMm: Math.min(maxLengthMm, spanMm - 2 * gapMm) };
  });
  if (Math.min(before.lengthMm, after.lengthMm) < MIN_SIDE_LENGTH_MM) return null;

  const startIndex = firstIndex - before.gapMm + 1;
  const endIndex = lastIndex + after.gapMm - 1;
  const items = findApex(
    context,
    sliceRing(ring, startIndex - 1 - before.lengthMm, startIndex - 1).reverse(),
    sliceRing(ring, startIndex, endIndex),
    sliceRing(ring, endIndex + 1, endIndex + 1 + after.lengthMm),
  );
  return items.length > 0 ? { startIndex, endIndex, items } : null;
}

/** Finds the sharp corners of a clockwise `ring`, and moves each to the intersection of its sides. */
export function sharpenCorners(context: EdgeContext, ring: readonly Point[]): Contour {
  const candidates = findCorners(ring, true, CANDIDATE_OPTIONS);
  const pending = new Set(candidates);
  const replacements: RingReplacement<Point>[] = [];
  for (let size = Math.min(MAX_GROUP_SIZE, candidates.length); size > 0; size--) {
    for (let first = 0; first < candidates.length; first++) {
      const last = first + size - 1;
      const group = sliceRing(candidates, first, last);
      if (!group.every((index) => pending.has(index))) continue;
      const replacement = sharpenGroup(context, ring, candidates, [first, last]);
      if (!replacement) continue;
      replacements.push(replacement);
      for (const index of group) pending.delete(index);
    }
  }
  const sharpenedRing = replaceRingRuns(ring, replacements);
  const cornerIndices = replacements.flatMap(({ items }) =>
    items.map((corner) => sharpenedRing.indexOf(corner)),
  );
  return { ring: sharpenedRing, cornerIndices: cornerIndices.sort((a, b) => a - b) };
}
