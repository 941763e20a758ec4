import simplify from 'simplify-js';

import type { Point } from '@/types/geometry';

import { fitLine, getSignedDistance } from './line';
import { getDistance } from './point';

/** A run ends where it is this close to its line, as a share of the tolerance: before a curve starts. */
const END_TOLERANCE_SHARE = 0.3;

/** Inclusive indices of the first and the last vertex. */
type IndexRange = readonly [number, number];

/** Returns the longest segment of the Douglas-Peucker simplification of `points`. */
function findLongestChord(points: readonly Point[], toleranceMm: number): IndexRange {
  const vertices = simplify([...points], toleranceMm, true);
  const lengths = vertices.slice(1).map((vertex, index) => getDistance(vertices[index], vertex));
  const longestIndex = lengths.indexOf(Math.max(...lengths));
  return [points.indexOf(vertices[longestIndex]), points.lastIndexOf(vertices[longestIndex + 1])];
}

/** Extends `range` as far as `points` follow its line, then trims the ends that curve away. */
function adjustRun(points: readonly Point[], range: IndexRange, toleranceMm: number): IndexRange {
  let [startIndex, endIndex] = range;
  const line = fitLine(points.slice(startIndex, endIndex + 1));
  const getError = (index: number): number => Math.abs(getSignedDistance(line, points[index]));
  const lastIndex = points.length - 1;
  while (startIndex > 0 && getError(startIndex - 1) <= toleranceMm) startIndex--;
  while (endIndex < lastIndex && getError(endIndex + 1) <= toleranceMm) endIndex++;

  const isCurving = (index: number): boolean =>
    index > 0 && index < lastIndex && getError(index) > END_TOLERANCE_SHARE * toleranceMm;
  while (startIndex < endIndex && isCurving(startIndex)) startIndex++;
  while (startIndex < endIndex && isCurving(endIndex)) endIndex--;
  return [startIndex, endIndex];
}

/** Returns the longest part of an open polyline that is straight within `toleranceMm`. */
export function findLongestStraightRun(points: readonly Point[], toleranceMm: number): IndexRange {
  const run = adjustRun(points, findLongestChord(points, toleranceMm), toleranceMm);
  return adjustRun(points, run, toleranceMm);
}
