import { applyAffine } from '@/lib/geometry/affine';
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
  /** The still's pixels at the positions of `patch.values`. */
  stillValues: number[];
  correlation: number;
}

/** Samples the still bilinearly at the pixels of a patch. Null if they leave the image. */
function sampleStill(
  { width, height, data, channel, scale }: ChannelImage,
  patchToStill: AffineMatrix,
  shift: Point,
  radiusPx: number,
): number[] | null {
  const [a, b, c, d] = patchToStill.map((entry) => entry * scale);
  const center = applyAffine(patchToStill, shift);
  const centerX = center.x * scale - 0.5;
  const centerY = center.y * scale - 0.5;
  const reachPx = radiusPx * Math.max(Math.abs(a) + Math.abs(c), Math.abs(b) + Math.abs(d));
  if (!(Math.min(centerX, centerY, width - 1 - centerX, height - 1 - centerY) > reachPx)) {
    return null;
  }
  const rowStride = width * 4;
  const values: number[] = [];
  for (let row = -radiusPx, sample = 0; row <= radiusPx; row++) {
    let x = centerX - a * radiusPx + c * row;
    let y = centerY - b * radiusPx + d * row;
    for (let column = -radiusPx; column <= radiusPx; column++, sample++, x += a, y += b) {
      const index = (y | 0) * rowStride + (x | 0) * 4 + channel;
      const fractionX = x - (x | 0);
      const topLeft = data[index];
      const bottomLeft = data[index + rowStride];
      const top = topLeft + (data[index + 4] - topLeft) * fractionX;
      const bottom = bottomLeft + (data[index + rowStride + 4] - bottomLeft) * fractionX;
      values[sample] = top + (bottom - top) * (y - (y | 0));
    }
  }

  return values;
}

/** Returns the dot products of the patch's arrays with `samples` at the patch's exposure. */
function projectSamples(
  { values, gradientsX, gradientsY, norm }: Patch,
  samples: readonly number[],
): Point & { correlation: number } {
  const count = samples.length;
  let [sum, squareSum, productSum, sumX, sumY] = [0, 0, 0, 0, 0];
  for (let index = 0; index < count; index++) {
    const sample = samples[index];
    sum += sample;
    squareSum += sample * sample;
    productSum += sample * values[index];
    sumX += sample * gradientsX[index];
    sumY += sample * gradientsY[index];
  }
  const gain = norm / Math.sqrt(squareSum - (sum * sum) / count + 1);
  return { x: gain * sumX, y: gain * sumY, correlation: (gain * productSum) / (norm * norm) };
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
  const expected = projectSamples(patch, patch.values);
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
