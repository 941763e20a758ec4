import {
  CHANNEL_COUNT,
  type Color,
  getCosine,
  getCrossProduct,
  getDotProduct,
  getMedianColor,
  scaleColor,
  subtractColors,
} from './color';

/** The expected change of the background's brightness in a contact shadow, as a share of it. */
const SHADOW_DEVIATION = 0.2;

/** Sensor and JPEG noise, in levels. */
const NOISE_DEVIATION = 3;

/** Ridge regularization, as a share of the contrast. JPEG blurs hue, so it must not decide alone. */
const REGULARIZATION = 0.15;

/** A line whose hue is nearer than this (18°) to the piece's cannot be ignored without losing the edge. */
const MAX_LINE_COSINE = 0.95;

/** The colours on the two sides of one part of the edge. */
export interface ColorModel {
  piece: Color;
  background: Color;
  /** The colour of the mat's lines, or null on a plain background. */
  lineColor: Color | null;
  /** The distance between the two colours, in levels. */
  contrast: number;
  /** Its dot product with a colour less `background` is the coverage: 0 outside, 1 on the piece. */
  axis: Color;
  /** Whether `lineColor` has the same coverage as the background. */
  ignoresLines: boolean;
}

/** The upper triangle of a symmetric 3×3 matrix, row by row. */
type Covariance = [number, number, number, number, number, number];

function addScatter(covariance: Covariance, samples: ArrayLike<number>, center: Color): void {
  const weight = CHANNEL_COUNT / samples.length;
  for (let offset = 0; offset < samples.length; offset += 3) {
    const red = samples[offset] - center[0];
    const green = samples[offset + 1] - center[1];
    const blue = samples[offset + 2] - center[2];
    covariance[0] += weight * red * red;
    covariance[1] += weight * red * green;
    covariance[2] += weight * red * blue;
    covariance[3] += weight * green * green;
    covariance[4] += weight * green * blue;
    covariance[5] += weight * blue * blue;
  }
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
  pieceSamples: Float32Array,
  backgroundSamples: Float32Array,
  lineColor: Color | null,
): ColorModel {
  const piece = getMedianColor(pieceSamples);
  const background = getMedianColor(backgroundSamples);
  const difference = subtractColors(piece, background);
  const contrast = Math.sqrt(getDotProduct(difference, difference));

  const variance = NOISE_DEVIATION ** 2 + (REGULARIZATION * contrast) ** 2;
  const covariance: Covariance = [variance, 0, 0, variance, 0, variance];
  addScatter(covariance, pieceSamples, piece);
  addScatter(covariance, backgroundSamples, background);
  addScatter(covariance, scaleColor(background, 1 - SHADOW_DEVIATION), background);
  const ignoresLines =
    lineColor !== null &&
    getCosine(subtractColors(lineColor, background), difference) < MAX_LINE_COSINE;
  if (ignoresLines) addScatter(covariance, lineColor, background);

  const direction = solveDirection(covariance, difference);
  const axis = scaleColor(direction, 1 / (getDotProduct(direction, difference) || 1));
  return { piece, background, lineColor, ignoresLines, contrast, axis };
}
