import { range } from 'd3-array';

import { findCorners } from '@/lib/geometry/find-corners';
import { getDistance } from '@/lib/geometry/point';
import {
  findRingRuns,
  getRingItem,
  replaceRingRuns,
  type RingReplacement,
  sliceRing,
} from '@/lib/geometry/ring';
import type { Contour } from '@/lib/vision/vectorize/smooth-contour';
import type { Point } from '@/types/geometry';

import { type EdgePoint, getRingTurnDeg } from './edge-point';
import { findApex } from './find-apex';
import type { EdgeContext } from './locate-edge';

const CANDIDATE_OPTIONS = { windowMm: 5, minTurnDeg: 8 };
const MAX_ROUGHNESS_TURN_DEG = 32;
const MIN_PERSISTENT_SHARE = 0.7;

/** The edge reverses where its points this far to each side are no further than this apart: 120° or more. */
const REVERSAL_WINDOW_MM = 10;

/** A corner that was cut short, or has a notch beside it, appears as several this close together. */
const MAX_GROUP_LENGTH_MM = 22;
const MAX_GROUP_SIZE = 4;

/** Near a corner the blur of one side displaces the other, so that part is left out of both. */
const GAP_PER_SIDE_LENGTH = 0.25;
const MIN_SIDE_POINT_COUNT = 3;
const SIDE_LENGTH_MM = 17;

/** The intersection of a narrow wedge is sensitive to its sides' directions, so they are longer. */
const NARROW_SIDE_LENGTH_MM = 50;
const MAX_NARROW_WIDTH_MM = 12;

/** The last resort for a corner whose turn over 3 mm exceeds that of any arc wider than 3 mm. */
const SHORT_SIDE_OFFSETS = [2, 3, 4];
const MIN_SHORT_SIDE_TURN_DEG = 55;

/** Unreliable points beside a corner are skipped up to this far, if enough reliable ones follow. */
const MAX_SKIPPED_LENGTH_MM = 12;
const MIN_RELIABLE_POINT_COUNT = 7;

/** Returns the indices that a side is fitted to, from a corner towards the neighbouring one. */
function selectSide(
  ring: readonly EdgePoint[],
  cornerIndex: number,
  neighborIndex: number,
  maxLengthMm: number,
): number[] {
  const step = Math.sign(neighborIndex - cornerIndex);
  const spanMm = Math.abs(neighborIndex - cornerIndex);
  const gapMm = Math.min(Math.floor(maxLengthMm * GAP_PER_SIDE_LENGTH), Math.ceil(spanMm / 5));
  const endMm = Math.min(spanMm - gapMm, gapMm + MAX_SKIPPED_LENGTH_MM + maxLengthMm);
  const indices = range(gapMm, endMm + 1).map((offset) => cornerIndex + step * offset);
  const reliableIndices = indices.filter((index) => getRingItem(ring, index).isReliable);
  const canSkip =
    reliableIndices.length >= MIN_RELIABLE_POINT_COUNT &&
    Math.abs(reliableIndices[0] - cornerIndex) <=
      Math.min(gapMm + MAX_SKIPPED_LENGTH_MM, spanMm / 2);
  return (canSkip ? reliableIndices : indices).slice(0, maxLengthMm);
}

/** Returns the ring index of a candidate, continuing the count where `position` wraps around. */
function getCandidateIndex(
  candidates: readonly number[],
  position: number,
  ringLength: number,
): number {
  return getRingItem(candidates, position) + Math.floor(position / candidates.length) * ringLength;
}

function replaceCorner(
  context: EdgeContext,
  ring: readonly EdgePoint[],
  beforeIndices: readonly number[],
  afterIndices: readonly number[],
): RingReplacement<Point> | null {
  if (Math.min(beforeIndices.length, afterIndices.length) < MIN_SIDE_POINT_COUNT) return null;
  const startIndex = beforeIndices[0] + 1;
  const endIndex = afterIndices[0] - 1;
  const items = findApex(
    context,
    beforeIndices.map((index) => getRingItem(ring, index)),
    sliceRing(ring, startIndex, endIndex),
    afterIndices.map((index) => getRingItem(ring, index)),
  );
  return items.length > 0 ? { startIndex, endIndex, items } : null;
}

/** A slight turn is a corner only if it persists and is not just a curve. Otherwise it is roughness. */
function isProminent(ring: readonly Point[], index: number): boolean {
  const [turnDeg, middleTurnDeg, farTurnDeg] = [1, 2, 4].map((multiple) =>
    getRingTurnDeg(ring, index, multiple * CANDIDATE_OPTIONS.windowMm),
  );
  const persistentTurnDeg = Math.sign(turnDeg) * (2 * middleTurnDeg - farTurnDeg);
  return (
    Math.abs(turnDeg) >= MAX_ROUGHNESS_TURN_DEG ||
    Math.min(persistentTurnDeg, Math.abs(middleTurnDeg)) >=
      Math.max(CANDIDATE_OPTIONS.minTurnDeg, MIN_PERSISTENT_SHARE * Math.abs(turnDeg))
  );
}

/** Returns the ascending indices of the corners, and of the round ends of darts that were cut short. */
function findCandidates(ring: readonly Point[]): number[] {
  const cornerIndices = findCorners(ring, true, CANDIDATE_OPTIONS).filter((index) =>
    isProminent(ring, index),
  );
  const reversals = findRingRuns(
    ring,
    (point, index) =>
      getDistance(point, ring[(index + 2 * REVERSAL_WINDOW_MM) % ring.length]) <=
      REVERSAL_WINDOW_MM,
  );
  const dartEndIndices = reversals
    .map(
      ({ startIndex, endIndex }) =>
        (((startIndex + endIndex) >> 1) + REVERSAL_WINDOW_MM) % ring.length,
    )
    .filter(
      (index) =>
        getRingTurnDeg(ring, index, REVERSAL_WINDOW_MM) < 0 &&
        cornerIndices.every(
          (cornerIndex) => getDistance(ring[cornerIndex], ring[index]) > REVERSAL_WINDOW_MM,
        ),
    );
  return [...cornerIndices, ...dartEndIndices].sort((a, b) => a - b);
}

/** Tries to replace the candidates at positions `first` to `last` with one sharp corner. */
function sharpenGroup(
  context: EdgeContext,
  ring: readonly EdgePoint[],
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
  const replacement = replaceCorner(
    context,
    ring,
    selectSide(ring, firstIndex, previousIndex, maxLengthMm),
    selectSide(ring, lastIndex, nextIndex, maxLengthMm),
  );
  if (replacement || first < last) return replacement;

  // A side that bends or ends within a few millimetres of its corner.
  const before = SHORT_SIDE_OFFSETS.map((offset) => firstIndex - offset);
  const after = SHORT_SIDE_OFFSETS.map((offset) => firstIndex + offset);
  const isSharp =
    Math.abs(getRingTurnDeg(ring, firstIndex, SHORT_SIDE_OFFSETS[1])) >= MIN_SHORT_SIDE_TURN_DEG;
  return isSharp ? replaceCorner(context, ring, before, after) : null;
}

/** Moves each sharp corner of a clockwise `ring` from `resampleEdge` to where its sides meet. */
export function sharpenCorners(context: EdgeContext, ring: readonly EdgePoint[]): Contour {
  const candidates = findCandidates(ring);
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
