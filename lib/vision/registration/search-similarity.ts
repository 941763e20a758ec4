import { cross, mean, range } from 'd3-array';

import {
  applyAffine,
  composeAffine,
  createRotation,
  createScaling,
  createTranslation,
  invertAffine,
} from '@/lib/geometry/affine';
import { clamp } from '@/lib/geometry/scalar';
import { FIXED_POINT_ONE, toFixedPoint } from '@/lib/vision/mapping/fixed-point';
import type { AffineMatrix, Point } from '@/types/geometry';

import type { ChannelImage, PyramidLevel } from './pyramid-level';

export const THUMBNAIL_SIDE_PX = 32;

/** The frame's long side over the still's. AR crops the sensor for stabilization and the screen. */
const FIELD_OF_VIEW_RATIOS = [0.68, 0.75, 0.83, 0.91, 1, 1.1, 1.21];

/** An eighth of the view, or about 10 cm of hand movement. */
const MAX_SHIFT_PX = 4;
const SAMPLE_SPACING_PX = 2;
const PADDED_SIDE_PX = 2 * THUMBNAIL_SIDE_PX;

interface SimilarityMatch {
  stillToFrame: AffineMatrix;
  correlation: number;
}

function getPixel({ width, height, data, channel }: ChannelImage, { x, y }: Point): number {
  const column = clamp(Math.floor(x), 0, width - 1);
  return data[(clamp(Math.floor(y), 0, height - 1) * width + column) * 4 + channel];
}

/** Repeats the edges of `image`, so that the search needs no bounds check. */
function padImage(image: ChannelImage, origin: Point): number[] {
  return range(PADDED_SIDE_PX ** 2).map((index) =>
    getPixel(image, {
      x: (index % PADDED_SIDE_PX) - origin.x,
      y: index / PADDED_SIDE_PX - origin.y,
    }),
  );
}

/** Returns `values` in fixed point, with zero mean and unit norm. */
function normalizeValues(values: readonly number[]): number[] {
  const meanValue = mean(values) ?? 0;
  const centered = values.map((value) => value - meanValue);
  const norm = Math.hypot(...centered);
  return centered.map((value) => toFixedPoint(value / norm));
}

/** Maximizes the normalized cross-correlation of `template` with `padded` at shifted `indices`. */
function findBestShift(
  template: readonly number[],
  indices: readonly number[],
  padded: readonly number[],
): Point & { correlation: number } {
  const count = template.length;
  const roundingBias = mean(template) ?? 0;
  let best = { x: 0, y: 0, correlation: -1 };
  for (let y = -MAX_SHIFT_PX; y <= MAX_SHIFT_PX; y++) {
    for (let x = -MAX_SHIFT_PX; x <= MAX_SHIFT_PX; x++) {
      const offset = y * PADDED_SIDE_PX + x;
      let sum = 0;
      let squareSum = 0;
      let productSum = 0;
      for (let sample = 0; sample < count; sample++) {
        const value = padded[indices[sample] + offset];
        sum += value;
        squareSum += value * value;
        productSum += value * template[sample];
      }
      const norm = FIXED_POINT_ONE * Math.sqrt(squareSum - (sum * sum) / count + 1);
      const correlation = (productSum - sum * roundingBias) / norm;
      if (correlation > best.correlation) best = { x, y, correlation };
    }
  }
  return best;
}

/** Searches thumbnails exhaustively, and returns the best scale and shift of each quarter turn. */
export function searchSimilarities({ frame, still }: PyramidLevel): SimilarityMatch[] {
  const points = cross(
    range(0.5, frame.width, SAMPLE_SPACING_PX),
    range(0.5, frame.height, SAMPLE_SPACING_PX),
    (x, y) => ({ x, y }),
  );
  const template = normalizeValues(points.map((point) => getPixel(frame, point)));
  const origin = {
    x: (PADDED_SIDE_PX - still.width) >> 1,
    y: (PADDED_SIDE_PX - still.height) >> 1,
  };
  const padded = padImage(still, origin);

  const matchPose = (turnDeg: number, ratio: number): SimilarityMatch => {
    const frameToPadded = composeAffine(
      createTranslation(-frame.width / 2, -frame.height / 2),
      createRotation(turnDeg),
      createScaling(ratio),
      createTranslation(PADDED_SIDE_PX / 2, PADDED_SIDE_PX / 2),
    );
    const indices = points.map((point) => {
      const { x, y } = applyAffine(frameToPadded, point);
      return Math.floor(y) * PADDED_SIDE_PX + Math.floor(x);
    });
    const { x, y, correlation } = findBestShift(template, indices, padded);
    const frameToStill = composeAffine(
      createScaling(frame.scale),
      frameToPadded,
      createTranslation(x - origin.x, y - origin.y),
      createScaling(1 / still.scale),
    );
    return { stillToFrame: invertAffine(frameToStill), correlation };
  };
  return [0, 90, 180, 270].map((turnDeg) =>
    FIELD_OF_VIEW_RATIOS.map((ratio) => matchPose(turnDeg, ratio)).reduce((best, match) =>
      match.correlation > best.correlation ? match : best,
    ),
  );
}
