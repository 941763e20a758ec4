import {
  CHANNEL_COUNT,
  type Color,
  getCrossProduct,
  getDotProduct,
  getMedianColor,
  scaleColor,
  subtractColors,
} from './color';
import { type PlaneImage, type SampleLine, sampleLineColors } from './plane-image';

/** The expected change of the background's brightness in a contact shadow, as a share of it. */
const SHADOW_DEVIATION = 0.2;

/** Sensor and JPEG noise, in levels. */
const NOISE_DEVIATION = 3;

/** Ridge regularization, as a share of the contrast. JPEG blurs hue, so it must not decide alone. */
const REGULARIZATION = 0.15;

/** The colours on the two sides of one part of the edge. */
export interface ColorModel {
  piece: Color;
  background: Color;
  /** The distance between the two colours, in levels. */
  contrast: number;
  /** Its dot product with a colour less `background` is the coverage: 0 outside, 1 on the piece. */
  axis: Color;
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

  const direction = solveDirection(covariance, difference);
  const axis = scaleColor(direction, 1 / (getDotProduct(direction, difference) || 1));
  return { piece, background, contrast, axis };
}

/** Reused between calls, because allocating a typed array costs as much as filling it. */
let colorBuffer = new Float32Array(0);

/** Returns the coverage at each position of `line`. It is not clamped. */
export function sampleCoverage(
  view: PlaneImage,
  line: SampleLine,
  { axis, background }: ColorModel,
): number[] {
  const length = line.count * CHANNEL_COUNT;
  if (colorBuffer.length < length) colorBuffer = new Float32Array(length);
  const colors = sampleLineColors(view, line, colorBuffer);
  const zero = getDotProduct(axis, background);
  const coverages: number[] = [];
  for (let offset = 0; offset < length; offset += 3) {
    coverages.push(
      colors[offset] * axis[0] + colors[offset + 1] * axis[1] + colors[offset + 2] * axis[2] - zero,
    );
  }
  return coverages;
}
