import { range } from 'd3-array';

import { getBounds, getBoundsCenter, getBoundsSize } from '@/lib/geometry/bounds';
import { fitLine, getSignedDistance, getLinePoint, type InfiniteLine } from '@/lib/geometry/line';
import { offsetPoint } from '@/lib/geometry/point';
import { FRACTION_BIT_COUNT, toFixedPoint } from '@/lib/vision/mapping/fixed-point';
import type { Point } from '@/types/geometry';

const ANGLE_STEP_DEG = 2;
const BIN_WIDTH_MM = 1.5;
const MIN_VOTE_COUNT = 8;
const OFFSET_BIT_COUNT = 4;

interface Peak {
  line: InfiniteLine;
  voteCount: number;
}

/** The peaks that are kept for each direction: a grainline often runs parallel to two seam lines. */
const PEAKS_PER_DIRECTION = 4;

/** A line gives a peak in each of a few adjacent directions. */
const PEAKS_PER_LINE = 4;

export function selectPointsNear<Item extends Point>(
  points: readonly Item[],
  line: InfiniteLine,
  maxDistanceMm: number,
): Item[] {
  const { x: directionX, y: directionY } = line.direction;
  const minOffset = -getSignedDistance(line, { x: 0, y: 0 }) - maxDistanceMm;
  const maxOffset = minOffset + 2 * maxDistanceMm;
  return points.filter(({ x, y }) => {
    const offset = directionX * y - directionY * x;
    return offset >= minOffset && offset <= maxOffset;
  });
}

/** `offsets` are interleaved x and y from the origin of `axis`, in bins with `OFFSET_BIT_COUNT` fractional bits. */
function findPeaks(offsets: Int32Array, axis: InfiniteLine, radiusMm: number): Peak[] {
  const votes = new Uint16Array(Math.ceil((2 * radiusMm) / BIN_WIDTH_MM) + 2);
  const weightX = toFixedPoint(-axis.direction.y);
  const weightY = toFixedPoint(axis.direction.x);
  const center = toFixedPoint(radiusMm / BIN_WIDTH_MM) << OFFSET_BIT_COUNT;
  const shift = FRACTION_BIT_COUNT + OFFSET_BIT_COUNT;
  const bins: number[] = [];
  for (let index = offsets.length - 2; index >= 0; index -= 2) {
    const bin = (weightX * offsets[index] + weightY * offsets[index + 1] + center) >> shift;
    if (++votes[bin] === MIN_VOTE_COUNT) bins.push(bin);
  }
  return bins
    .sort((first, second) => votes[second] - votes[first])
    .slice(0, PEAKS_PER_DIRECTION)
    .map((bin) => ({
      line: { ...axis, origin: getLinePoint(axis, 0, (bin + 0.5) * BIN_WIDTH_MM - radiusMm) },
      voteCount: votes[bin],
    }));
}

/** Returns up to `maxCount` lines through many of `points`, strongest first, by the Hough transform. */
export function findHoughLines(points: readonly Point[], maxCount: number): InfiniteLine[] {
  if (points.length < MIN_VOTE_COUNT) return [];
  const bounds = getBounds(points);
  const { width, height } = getBoundsSize(bounds);
  const origin = getBoundsCenter(bounds);
  const unitsPerMm = 2 ** OFFSET_BIT_COUNT / BIN_WIDTH_MM;
  const offsets = new Int32Array(2 * points.length);
  points.forEach(({ x, y }, index) => {
    offsets[2 * index] = (x - origin.x) * unitsPerMm;
    offsets[2 * index + 1] = (y - origin.y) * unitsPerMm;
  });
  const peaks = range(0, 180, ANGLE_STEP_DEG)
    .flatMap((angleDeg) => {
      const direction = offsetPoint({ x: 0, y: 0 }, angleDeg, 1);
      return findPeaks(offsets, { origin, direction }, Math.hypot(width, height) / 2);
    })
    .sort((first, second) => second.voteCount - first.voteCount);

  const lines: InfiniteLine[] = [];
  let unusedPoints = points;
  for (const peak of peaks.slice(0, PEAKS_PER_LINE * maxCount)) {
    const inliers = selectPointsNear(unusedPoints, peak.line, BIN_WIDTH_MM);
    // A peak that has lost half of its votes repeats a stronger line.
    if (inliers.length < Math.max(MIN_VOTE_COUNT, peak.voteCount / 2)) continue;
    const line = fitLine(inliers);
    const usedPoints = new Set(selectPointsNear(unusedPoints, line, BIN_WIDTH_MM));
    unusedPoints = unusedPoints.filter((point) => !usedPoints.has(point));
    if (lines.push(line) === maxCount) break;
  }
  return lines;
}
