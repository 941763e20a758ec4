import {
  fitLine,
  getLineThrough,
  getPositionAlong,
  getSignedDistance,
  type InfiniteLine,
  projectOntoLine,
} from '@/lib/geometry/line';
import { getDistance } from '@/lib/geometry/point';
import {
  findRingRuns,
  getRingItem,
  replaceRingRuns,
  type RingRun,
  sliceRing,
} from '@/lib/geometry/ring';
import { clamp } from '@/lib/geometry/scalar';
import type { Point } from '@/types/geometry';

import { createBridge, MAX_NOTCH_DEPTH_MM } from './bridge';
import type { EdgePoint } from './edge-point';

/** Fewer reliable points than this, between unreliable ones, are not trusted either. */
const MIN_RELIABLE_LENGTH_MM = 3;

/** In a longer gap, points without a step are kept: they are the only estimate of the edge. */
const MAX_CHORD_LENGTH_MM = 30;
const MIN_TANGENT_LENGTH_MM = 6;
const MAX_TANGENT_LENGTH_MM = 20;

/** A longer bridge must agree with the points that it replaces. */
const MAX_UNCHECKED_LENGTH_MM = 20;

/** A grid line displaces the measured edge outwards. Only noise displaces it inwards. */
const MAX_OUTWARD_ERROR_MM = 3.5;
const MAX_INWARD_ERROR_MM = 0.4;
const MIN_AGREEING_SHARE = 0.7;

/** A side is extrapolated only if it is this straight. */
const MAX_SIDE_RESIDUAL_MM = 0.22;

function isPlausibleError(depthMm: number): boolean {
  return depthMm >= -MAX_OUTWARD_ERROR_MM && depthMm <= MAX_INWARD_ERROR_MM;
}

function isBridgeSupported(
  chord: InfiniteLine,
  bridge: readonly Point[],
  points: readonly EdgePoint[],
): boolean {
  const hidesDart = points.some(
    (point) => point.hasStep && getSignedDistance(chord, point) > MAX_NOTCH_DEPTH_MM,
  );
  if (hidesDart) return false;
  if (bridge.length <= MAX_UNCHECKED_LENGTH_MM) return true;
  const agreeingPoints = points.filter((point) => {
    const index = clamp(Math.round(getPositionAlong(chord, point)), 0, bridge.length - 1);
    return isPlausibleError(
      getSignedDistance(chord, point) - getSignedDistance(chord, bridge[index]),
    );
  });
  return agreeingPoints.length >= MIN_AGREEING_SHARE * points.length;
}

/** Moves those of `points` that lie just outside the continuation of `side` onto it, if it is straight. */
function clipToSide(points: Point[], side: readonly Point[]): Point[] {
  const line = fitLine(side);
  if (side.some((point) => Math.abs(getSignedDistance(line, point)) > MAX_SIDE_RESIDUAL_MM)) {
    return points;
  }
  if (points.some((point) => getSignedDistance(line, point) < -MAX_OUTWARD_ERROR_MM)) return points;
  return points.map((point) =>
    getSignedDistance(line, point) < 0 ? projectOntoLine(point, line) : point,
  );
}

/** Walks from `startIndex` in steps of `step`. At least one of `points` must be reliable. */
function findReliablePoint(points: readonly EdgePoint[], startIndex: number, step: number): Point {
  let index = startIndex;
  while (!getRingItem(points, index).isReliable) index += step;
  return getRingItem(points, index);
}

function fillGap(points: readonly EdgePoint[], gap: RingRun, spacingMm: number): Point[] {
  const { startIndex, endIndex } = gap;
  const gapPoints = sliceRing(points, startIndex, endIndex);
  if (gapPoints.length > points.length / 3) return gapPoints;

  const start = getRingItem(points, startIndex - 1);
  const end = getRingItem(points, endIndex + 1);
  const lengthMm = getDistance(start, end);
  const tangentSize = Math.round(
    clamp(lengthMm / 2, MIN_TANGENT_LENGTH_MM, MAX_TANGENT_LENGTH_MM) / spacingMm,
  );
  const before = findReliablePoint(points, startIndex - 1 - tangentSize, -1);
  const after = findReliablePoint(points, endIndex + 1 + tangentSize, 1);
  const bridge = createBridge(before, start, end, after);
  if (bridge && isBridgeSupported(getLineThrough(start, end), bridge, gapPoints)) return bridge;

  // The gap contains a corner.
  const keptPoints =
    lengthMm <= MAX_CHORD_LENGTH_MM ? gapPoints.filter((point) => point.hasStep) : gapPoints;
  // A side is extrapolated no further than its own length.
  const sideSize = Math.max(Math.round(MAX_TANGENT_LENGTH_MM / spacingMm), gapPoints.length);
  return [startIndex - sideSize, endIndex + 1]
    .map((index) =>
      sliceRing(points, index, index + sideSize - 1).filter((point) => point.isReliable),
    )
    .filter((side) => side.length >= sideSize / 2)
    .reduce<Point[]>(clipToSide, keptPoints);
}

/** Returns the ring of `points`, with the unreliable ones replaced by interpolation where possible. */
export function fillGaps(points: readonly EdgePoint[], spacingMm: number): EdgePoint[] {
  const gaps = findRingRuns(
    points,
    (point) => !point.isReliable,
    Math.ceil(MIN_RELIABLE_LENGTH_MM / spacingMm),
  );
  return replaceRingRuns(
    points,
    gaps.map((gap) => ({ ...gap, items: fillGap(points, gap, spacingMm) })),
  );
}
