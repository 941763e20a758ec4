import { getCrossProduct, getDotProduct, scaleVector, subtractVectors } from '@/lib/camera/vector3';

import { CHANNEL_COUNT, type Color, getCosine, getMedianColor } from './color';
import { type ColorProjection, createColorProjection } from './plane-image';

/** The expected change of the background's brightness in a contact shadow, as a share of it. */
const SHADOW_DEVIATION = 0.2;

/** Sensor and JPEG noise, in levels. */
const NOISE_DEVIATION = 3;

/** Ridge regularization, as a share of the contrast. JPEG blurs hue, so it must not decide alone. */
const REGULARIZATION = 0.15;

/** A line whose hue is nearer than this (18°) to the piece's cannot be ignored without losing the edge. */
const MAX_LINE_COSINE = 0.95;

/** The colours beside one part of the edge. It projects to the coverage: 0 outside, 1 on the piece. */
export interface ColorModel extends ColorProjection {
  piece: Color;
  background: Color;
  /** The colour of the mat's lines, or null on a plain background. */
  lineColor: Color | null;
  /** The distance between the two colours, in levels. */
  contrast: number;
  /** Whether `lineColor` has the same coverage as the background. */
  ignoresLines: boolean;
}

/** The upper triangle of a symmetric 3×3 matrix, row by row. */
type Covariance = [number, number, number, number, number, number];

function addScatter(covariance: Covariance, samples: readonly number[], center: Color): void {
  const { 0: centerRed, 1: centerGreen, 2: centerBlue } = center;
  const sums = [0, 0, 0, 0, 0, 0];
  for (let offset = samples.length - 3; offset >= 0; offset -= 3) {
    const red = samples[offset] - centerRed;
    const green = samples[offset + 1] - centerGreen;
    const blue = samples[offset + 2] - centerBlue;
    sums[0] += red * red;
    sums[1] += red * green;
    sums[2] += red * blue;
    sums[3] += green * green;
    sums[4] += green * blue;
    sums[5] += blue * blue;
  }
  const count = samples.length / CHANNEL_COUNT;
  for (let index = 0; index < sums.length; index++) covariance[index] += sums[index] / count;
}

/** Returns a positive multiple of the inverse of `covariance` times `vector`, by its adjugate. */
function solveDirection(covariance: Covariance, vector: Color): Color {
  const redRow: Color = [covariance[0], covariance[1], covariance[2]];
  const greenRow: Color = [covariance[1], covariance[3], covariance[4]];
  const blueRow: Color = [covariance[2], covariance[4], covariance[5]];
  return [
    getDotProduct(getCrossProduct(greenRow, blueRow), vector),
    getDotProduct(getCrossProduct(blueRow, redRow), vector),
    getDotProduct(getCrossProduct(redRow, greenRow), vector),
  ];
}

/**
 * Fisher's linear discriminant: the colour axis that separates the two sides and responds least to
 * what varies within a side, such as grid lines, wood grain and shadows.
 */
export function fitColorModel(
  pieceSamples: readonly number[],
  backgroundSamples: readonly number[],
  lineColor: Color | null,
): ColorModel {
  const piece = getMedianColor(pieceSamples);
  const background = getMedianColor(backgroundSamples);
  const difference = subtractVectors(piece, background);
  const contrast = Math.sqrt(getDotProduct(difference, difference));

  const variance = NOISE_DEVIATION ** 2 + (REGULARIZATION * contrast) ** 2;
  const covariance: Covariance = [variance, 0, 0, variance, 0, variance];
  addScatter(covariance, pieceSamples, piece);
  addScatter(covariance, backgroundSamples, background);
  addScatter(covariance, scaleVector(background, 1 - SHADOW_DEVIATION), background);
  const ignoresLines =
    lineColor !== null &&
    getCosine(subtractVectors(lineColor, background), difference) < MAX_LINE_COSINE;
  if (ignoresLines) addScatter(covariance, lineColor, background);

  const direction = solveDirection(covariance, difference);
  const axis = scaleVector(direction, 1 / (getDotProduct(direction, difference) || 1));
  const { weights, zeroLevel } = createColorProjection(axis, background);
  return { piece, background, lineColor, ignoresLines, contrast, weights, zeroLevel };
}
