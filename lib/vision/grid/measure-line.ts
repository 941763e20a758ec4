import type { Point } from '@/types/geometry';

import type { Lattice, LinePolarity } from './mat-grid';

/**
 * Where an arm is sampled, in squares from its crossing. They clear the other line and its tick
 * marks, and are uneven so that they cannot all fall into the gaps of a dashed line.
 */
const RUN_POSITIONS = [0.23, 0.31, 0.42, 0.56];

/** How far to each side of its predicted position a line is searched for, in squares. */
const SEARCH_RADIUS = 0.3;
const MIN_SEARCH_RADIUS_PX = 4;

/** A profile is an integer sum over two channels, the runs, and this many interpolation steps. */
const SUBPIXEL_COUNT = 32;
const UNITS_PER_LEVEL = 2 * RUN_POSITIONS.length * SUBPIXEL_COUNT;

/** JPEG quantization erases less. */
const MIN_CONTRAST = 3 * UNITS_PER_LEVEL;

/** What sensor noise adds to the step between the two sides of a line. */
const BACKGROUND_NOISE = 1.5 * UNITS_PER_LEVEL;

/** Of a line's contrast. A number, a diagonal or a piece's edge beside the line exceeds it. */
const MAX_BACKGROUND_DEVIATION_RATIO = 0.25;

export interface LineMeasurement {
  /** From the predicted position. */
  offset: number;
  /** The full width at half maximum. */
  width: number;
  /** In grey levels. */
  contrast: number;
  /** The difference between the background on its two sides, as a fraction of `contrast`. */
  shadeStep: number;
}

/** Measures the one peak of `profile`, in units of `samplesPerUnit`. Null if it is not isolated. */
function measurePeak(profile: number[], samplesPerUnit: number): LineMeasurement | null {
  const last = profile.length - 1;
  let peak = 0;
  for (let index = 1; index <= last; index++) if (profile[index] > profile[peak]) peak = index;
  const contrast = profile[peak] - Math.max(profile[0], profile[last]);
  if (contrast < MIN_CONTRAST) return null;

  const level = profile[peak] - contrast / 2;
  let left = peak;
  let right = peak;
  while (profile[left] > level) left--;
  while (profile[right] > level) right++;
  const start = left + (level - profile[left]) / (profile[left + 1] - profile[left]);
  const end = right - (level - profile[right]) / (profile[right - 1] - profile[right]);

  const margin = (right - left + 2) >> 2;
  const leftCount = Math.max(1, left + 1 - margin);
  const rightCount = Math.max(1, last + 1 - right - margin);
  let leftSum = 0;
  let rightSum = 0;
  let squareSum = 0;
  for (let index = 0; index < leftCount; index++) {
    leftSum += profile[index];
    squareSum += profile[index] * profile[index];
  }
  for (let index = last; index > last - rightCount; index--) {
    rightSum += profile[index];
    squareSum += profile[index] * profile[index];
  }
  const count = leftCount + rightCount;
  const backgroundVariance = squareSum / count - ((leftSum + rightSum) / count) ** 2;
  if (backgroundVariance > (MAX_BACKGROUND_DEVIATION_RATIO * contrast) ** 2) return null;
  return {
    offset: (start + end - last) / 2 / samplesPerUnit,
    width: Math.abs((end - start) / samplesPerUnit),
    contrast: contrast / UNITS_PER_LEVEL,
    shadeStep:
      (Math.abs(leftSum / leftCount - rightSum / rightCount) - BACKGROUND_NOISE) / contrast,
  };
}

/** The pixels as rows or as columns: `runCount` runs of `runLength`, with their strides in bytes. */
interface PixelRuns {
  data: Uint8Array;
  runLength: number;
  runCount: number;
  pixelStride: number;
  runStride: number;
}

/** `measureLine` in coordinates where x counts pixels in a run and y counts runs. */
function measureAcrossRuns(
  { data, runLength, runCount, pixelStride, runStride }: PixelRuns,
  polarity: LinePolarity,
  { 0: origin, 1: along, 2: across }: readonly Point[],
): LineMeasurement | null {
  const squareAreaPx = across.x * along.y - across.y * along.x;
  const diagonalHeightPx = Math.hypot(along.y, across.y);
  const radiusPx = Math.max(
    MIN_SEARCH_RADIUS_PX,
    Math.round((SEARCH_RADIUS * Math.abs(squareAreaPx)) / diagonalHeightPx),
  );
  const length = 2 * radiusPx + 1;
  if (!(length < runLength)) return null;
  // A run that crosses the line at a slant also reaches back towards the other line.
  const clearance = (SEARCH_RADIUS / 2) * (Math.abs(across.y) / diagonalHeightPx);

  const profile = new Array<number>(length).fill(0);
  for (const position of RUN_POSITIONS) {
    const run = Math.floor(origin.y + along.y * (position + clearance));
    const start = origin.x + ((run + 0.5 - origin.y) * along.x) / along.y - 0.5 - radiusPx;
    if (run < 0 || run >= runCount || start < 0 || start + length >= runLength) return null;
    const nextWeight = Math.round((start - (start | 0)) * polarity * SUBPIXEL_COUNT) | 0;
    const weight = polarity * SUBPIXEL_COUNT - nextWeight;
    let index = (start | 0) * pixelStride + run * runStride;
    let value = data[index] + data[index + 1];
    for (let sample = 0; sample < length; sample++) {
      index += pixelStride;
      const nextValue = data[index] + data[index + 1];
      profile[sample] += value * weight + nextValue * nextWeight;
      value = nextValue;
    }
  }
  return measurePeak(profile, squareAreaPx / along.y);
}

/**
 * Measures the line that leaves `origin` in the direction `along`, in units of `across`. Both are
 * one square long, in pixels. The profile averages pixel rows or columns, whichever cross the line
 * more squarely, because that needs interpolation on one axis only.
 */
export function measureLine(
  { pixels: { width, height, data }, polarity }: Lattice,
  origin: Point,
  along: Point,
  across: Point,
): LineMeasurement | null {
  const points = [origin, along, across];
  if (Math.abs(along.y) >= Math.abs(along.x)) {
    const rows = { data, runLength: width, runCount: height, pixelStride: 4, runStride: width * 4 };
    return measureAcrossRuns(rows, polarity, points);
  }
  const columns = {
    data,
    runLength: height,
    runCount: width,
    pixelStride: width * 4,
    runStride: 4,
  };
  return measureAcrossRuns(
    columns,
    polarity,
    points.map(({ x, y }) => ({ x: y, y: x })),
  );
}
