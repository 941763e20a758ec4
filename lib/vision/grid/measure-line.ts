import type { Point } from '@/types/geometry';

import type { Lattice } from './mat-grid';

/**
 * Where an arm is sampled, in squares from its crossing. They clear the other line and its tick
 * marks, and are uneven so that they cannot all fall into the gaps of a dashed line.
 */
const RUN_POSITIONS = [0.23, 0.31, 0.42, 0.56];

/** How far to each side of its predicted position a line is searched for, in squares. */
const SEARCH_RADIUS = 0.3;
const MIN_SEARCH_RADIUS_PX = 4;

/** In grey levels: JPEG quantization erases less. */
const MIN_CONTRAST = 3;

/** Of a line's contrast. A number, a diagonal or a piece's edge beside the line exceeds it. */
const MAX_GROUND_DEVIATION_RATIO = 0.25;

export interface LineMeasurement {
  /** From the predicted position. */
  offset: number;
  /** The full width at half maximum. */
  width: number;
  /** In grey levels. */
  contrast: number;
  /** The difference between the ground on its two sides, as a fraction of `contrast`. */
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

  const skirt = (right - left + 2) >> 2;
  const leftCount = Math.max(1, left + 1 - skirt);
  const rightCount = Math.max(1, last + 1 - right - skirt);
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
  const groundVariance = squareSum / count - ((leftSum + rightSum) / count) ** 2;
  if (groundVariance > (MAX_GROUND_DEVIATION_RATIO * contrast) ** 2) return null;
  return {
    offset: (start + end - last) / 2 / samplesPerUnit,
    width: Math.abs((end - start) / samplesPerUnit),
    contrast,
    shadeStep: Math.abs(leftSum / leftCount - rightSum / rightCount) / contrast,
  };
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
  const isSteep = Math.abs(along.y) >= Math.abs(along.x);
  const squarePx = (across.x * along.y - across.y * along.x) / (isSteep ? along.y : -along.x);
  const radius = Math.max(MIN_SEARCH_RADIUS_PX, Math.round(SEARCH_RADIUS * Math.abs(squarePx)));
  const runLimit = isSteep ? width : height;
  if (!(2 * radius < runLimit)) return null;
  const length = 2 * radius + 1;
  const stride = isSteep ? 4 : width * 4;
  const gain = polarity / (2 * RUN_POSITIONS.length);
  const profile = new Array<number>(length).fill(0);
  for (let run = 0; run < RUN_POSITIONS.length; run++) {
    const runIndex = Math.floor(
      isSteep ? origin.y + along.y * RUN_POSITIONS[run] : origin.x + along.x * RUN_POSITIONS[run],
    );
    const center = isSteep
      ? origin.x + ((runIndex + 0.5 - origin.y) * along.x) / along.y
      : origin.y + ((runIndex + 0.5 - origin.x) * along.y) / along.x;
    const start = center - 0.5 - radius;
    if (start < 0 || start + length >= runLimit) return null;
    if (runIndex < 0 || runIndex >= (isSteep ? height : width)) return null;
    const nextWeight = (start - (start | 0)) * gain;
    const weight = gain - nextWeight;
    let index = (start | 0) * stride + runIndex * (isSteep ? width * 4 : 4);
    let value = data[index] + data[index + 1];
    for (let sample = 0; sample < length; sample++) {
      index += stride;
      const nextValue = data[index] + data[index + 1];
      profile[sample] += value * weight + nextValue * nextWeight;
      value = nextValue;
    }
  }
  return measurePeak(profile, squarePx);
}
