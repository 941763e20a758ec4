import { applyAffine } from '@/lib/geometry/affine';
import {
  FIXED_POINT_ONE,
  FRACTION_BIT_COUNT,
  toFixedPoint,
} from '@/lib/vision/mapping/fixed-point';
import type { AffineMatrix, Point } from '@/types/geometry';

import type { Patch } from './patch';
import type { ChannelImage } from './pyramid-level';

const MAX_ITERATION_COUNT = 4;

/** The error that remains after a step is a small fraction of that step. */
const CONVERGED_STEP_PX = 0.2;

/** Of the structure tensor's trace. It keeps an edge from sliding along itself. */
const DAMPING_RATIO = 0.02;

export interface PatchMatch {
  patch: Patch;
  /** Where the patch's centre lies in the full-size still. */
  stillPoint: Point;
  /** Proportional to the still's pixels at the positions of `patch.values`. */
  stillValues: number[];
  correlation: number;
}

/** Samples the still bilinearly at the pixels of a patch, in quarter levels. Null if they leave the image. */
function sampleStill(
  { width, height, data, channel, scale }: ChannelImage,
  patchToStill: AffineMatrix,
  shift: Point,
  radiusPx: number,
): number[] | null {
  const { 0: a, 1: b, 2: c, 3: d } = patchToStill.map((entry) => entry * scale);
  const center = applyAffine(patchToStill, shift);
  const centerX = center.x * scale - 0.5;
  const centerY = center.y * scale - 0.5;
  const extentPx = radiusPx * Math.max(Math.abs(a) + Math.abs(c), Math.abs(b) + Math.abs(d));
  if (!(Math.min(centerX, centerY, width - 1 - centerX, height - 1 - centerY) > extentPx)) {
    return null;
  }
  const rowStride = width * 4;
  const values = new Array<number>((2 * radiusPx + 1) ** 2);
  const stepX = toFixedPoint(a);
  const stepY = toFixedPoint(b);
  const bitCount = FRACTION_BIT_COUNT;
  const fractionMask = FIXED_POINT_ONE - 1;
  for (let row = -radiusPx, sample = 0; row <= radiusPx; row++) {
    let x = toFixedPoint(centerX - a * radiusPx + c * row);
    let y = toFixedPoint(centerY - b * radiusPx + d * row);
    for (let column = -radiusPx; column <= radiusPx; column++, sample++, x += stepX, y += stepY) {
      const index = (y >> bitCount) * rowStride + (x >> bitCount) * 4 + channel;
      const fractionX = x & fractionMask;
      const topLeft = data[index];
      const bottomLeft = data[index + rowStride];
      const top = (topLeft << bitCount) + (data[index + 4] - topLeft) * fractionX;
      const bottom =
        (bottomLeft << bitCount) + (data[index + rowStride + 4] - bottomLeft) * fractionX;
      // Dropping two bits first keeps the product within 32.
      values[sample] =
        (top + ((((bottom - top) >> 2) * (y & fractionMask)) >> (bitCount - 2))) >> (bitCount - 2);
    }
  }
  return values;
}

/** Returns the dot product of the patch's gradients with `samples` at the patch's exposure. */
function projectSamples(
  { values, differencesX, differencesY, meanValue, meanDifference, norm }: Patch,
  samples: readonly number[],
): Point & { correlation: number } {
  const count = samples.length;
  let sum = 0;
  let squareSum = 0;
  let productSum = 0;
  let sumX = 0;
  let sumY = 0;
  for (let index = 0; index < count; index++) {
    const sample = samples[index];
    sum += sample;
    squareSum += sample * sample;
    productSum += sample * values[index];
    sumX += sample * differencesX[index];
    sumY += sample * differencesY[index];
  }
  const gain = norm / Math.sqrt(squareSum - (sum * sum) / count + 1);
  return {
    x: (gain * (sumX - sum * meanDifference.x)) / 2,
    y: (gain * (sumY - sum * meanDifference.y)) / 2,
    correlation: (gain * (productSum - sum * meanValue)) / (norm * norm),
  };
}

/**
 * Finds `patch` in the still by inverse compositional Lucas-Kanade, invariant to exposure.
 * `patchToStill` predicts where each pixel offset from the patch's centre lies in the still.
 * Returns null if the patch lies outside the still.
 */
export function alignPatch(
  patch: Patch,
  still: ChannelImage,
  patchToStill: AffineMatrix,
): PatchMatch | null {
  const { xy } = patch;
  const damping = DAMPING_RATIO * (patch.xx + patch.yy);
  const xx = patch.xx + damping;
  const yy = patch.yy + damping;
  const determinant = xx * yy - xy * xy;
  const expected = patch.gradientProduct;
  const shift = { x: 0, y: 0 };
  let match: PatchMatch | null = null;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const stillValues = sampleStill(still, patchToStill, shift, patch.radiusPx);
    if (!stillValues) break;
    const { x, y, correlation } = projectSamples(patch, stillValues);
    const errorX = expected.x - x;
    const errorY = expected.y - y;
    const stepX = (yy * errorX - xy * errorY) / determinant;
    const stepY = (xx * errorY - xy * errorX) / determinant;
    shift.x += stepX;
    shift.y += stepY;
    match = { patch, stillPoint: applyAffine(patchToStill, shift), stillValues, correlation };
    if (Math.hypot(stepX, stepY) < CONVERGED_STEP_PX) break;
  }
  return match;
}
