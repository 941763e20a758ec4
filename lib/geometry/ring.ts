import type { Point } from '@/types/geometry';

import { getPointsAtArcLengths } from './arc-length';
import { getPolylineLength } from './polyline';

/** Returns the element at `index`, which may be negative or past the end. */
export function getRingItem<Item>(ring: readonly Item[], index: number): Item {
  return ring[((index % ring.length) + ring.length) % ring.length];
}

/** Returns the elements from `startIndex` to `endIndex` inclusive. Both indices wrap around. */
export function sliceRing<Item>(
  ring: readonly Item[],
  startIndex: number,
  endIndex: number,
): Item[] {
  const items: Item[] = [];
  for (let index = startIndex; index <= endIndex; index++) items.push(getRingItem(ring, index));
  return items;
}

/** Cuts `ring` at the ascending `indices`. Consecutive parts share an element. */
export function splitRing<Item>(ring: readonly Item[], indices: readonly number[]): Item[][] {
  return indices.map((startIndex, index) =>
    sliceRing(ring, startIndex, indices.at(index + 1) ?? indices[0] + ring.length),
  );
}

/** Inclusive indices into a ring. `endIndex` is past its end if the run wraps around. */
export interface RingRun {
  startIndex: number;
  endIndex: number;
}

/** Groups ascending `indices` into runs whose consecutive members are at most `maxStep` apart. */
function groupRingIndices(
  indices: readonly number[],
  ringLength: number,
  maxStep: number,
): RingRun[] {
  const runs: RingRun[] = [];
  for (const index of indices) {
    const run = runs.at(-1);
    if (run && index - run.endIndex <= maxStep) run.endIndex = index;
    else runs.push({ startIndex: index, endIndex: index });
  }
  if (runs.length < 2) return runs;
  const lastRun = runs[runs.length - 1];
  if (runs[0].startIndex + ringLength - lastRun.endIndex > maxStep) return runs;
  lastRun.endIndex = runs[0].endIndex + ringLength;
  return runs.slice(1);
}

/** Returns the runs of elements that satisfy `predicate`, as `groupRingIndices` does. */
export function findRingRuns<Item>(
  ring: readonly Item[],
  predicate: (item: Item, index: number) => boolean,
  maxStep = 1,
): RingRun[] {
  const indices = [...ring.keys()].filter((index) => predicate(ring[index], index));
  return groupRingIndices(indices, ring.length, maxStep);
}

export interface RingReplacement<Item> extends RingRun {
  items: readonly Item[];
}

/** Returns `ring` with the elements of each run, which must not be empty, replaced by its `items`. */
export function replaceRingRuns<Item>(
  ring: readonly Item[],
  replacements: readonly RingReplacement<Item>[],
): Item[] {
  const itemsByIndex = new Map<number, readonly Item[]>();
  for (const { startIndex, endIndex } of replacements) {
    for (let index = startIndex; index <= endIndex; index++) {
      itemsByIndex.set((index + ring.length) % ring.length, []);
    }
  }
  for (const { startIndex, items } of replacements) {
    itemsByIndex.set((startIndex + ring.length) % ring.length, items);
  }
  return ring.flatMap((item, index) => itemsByIndex.get(index) ?? item);
}

/** Returns equally spaced points on a closed polyline, as near to `spacing` apart as fits. */
export function resampleRing(ring: readonly Point[], spacing: number): Point[] {
  const perimeter = getPolylineLength(ring, true);
  const count = Math.max(3, Math.round(perimeter / spacing));
  const positions = Array.from({ length: count }, (_, index) => (index * perimeter) / count);
  return getPointsAtArcLengths(ring, true, positions);
}
