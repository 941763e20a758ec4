import { range } from 'd3-array';

import { getBounds, getBoundsCenter, getBoundsSize } from '@/lib/geometry/bounds';
import { fitLine, getSignedDistance, getLinePoint, type InfiniteLine } from '@/lib/geometry/line';
import { offsetPoint } from '@/lib/geometry/point';
import type { Point } from '@/types/geometry';

const ANGLE_STEP_DEG = 2;
const BIN_WIDTH_MM = 1.5;
const MIN_VOTE_COUNT = 8;

interface Peak {
  line: InfiniteLine;
  voteCount: number;
}

/** The peaks that are kept for each direction: a grainline often runs parallel to two seam lines. */
const PEAKS_PER_DIRECTION = 4;

function findPeaks(points: readonly Point[], axis: InfiniteLine, radiusMm: number): Peak[] {
  const votes = new Uint16Array(Math.ceil((2 * radiusMm) / BIN_WIDTH_MM) + 2);
  const weightX = -axis.direction.y / BIN_WIDTH_MM;
  const weightY = axis.direction.x / BIN_WIDTH_MM;
  const offset = radiusMm / BIN_WIDTH_MM - weightX * axis.origin.x - weightY * axis.origin.y;
  const bins: number[] = [];
  for (let index = 0; index < points.length; index++) {
    const bin = (weightX * points[index].x + weightY * points[index].y + offset) | 0;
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
  const peaks = range(0, 180, ANGLE_STEP_DEG)
    .flatMap((angleDeg) => {
      const direction = offsetPoint({ x: 0, y: 0 }, angleDeg, 1);
      return findPeaks(
        points,
        { origin: getBoundsCenter(bounds), direction },
        Math.hypot(width, height) / 2,
      );
    })
    .sort((first, second) => second.voteCount - first.voteCount);

  const lines: InfiniteLine[] = [];
  let unusedPoints = points;
  for (const peak of peaks) {
    const isNear = (line: InfiniteLine, point: Point): boolean =>
      Math.abs(getSignedDistance(line, point)) <= BIN_WIDTH_MM;
    const inliers = unusedPoints.filter((point) => isNear(peak.line, point));
    // A peak that has lost half of its votes repeats a stronger line.
    if (inliers.length < Math.max(MIN_VOTE_COUNT, peak.voteCount / 2)) continue;
    const line = fitLine(inliers);
    unusedPoints = unusedPoints.filter((point) => !isNear(line, point));
    if (lines.push(line) === maxCount) break;
  }
  return lines;
}
