import { greatest, least, range } from 'd3-array';

import {
  composeAffine,
  createScaling,
  createTranslation,
  invertAffine,
} from '@/lib/geometry/affine';
import { toHomography } from '@/lib/geometry/homography';
import type { RgbaImage } from '@/lib/vision/image/rgba-image';
import type { SourceImage } from '@/lib/vision/image/source-image';
import { FRACTION_BIT_COUNT, toFixedPoint } from '@/lib/vision/mapping/fixed-point';
import type { AffineMatrix } from '@/types/geometry';

import type { GridCandidate } from './find-candidates';
import type { LinePolarity } from './mat-grid';

/** The patch is scaled so that a disc in it holds three to six lines each way. */
const PATCH_GAP_PX = 11;
const DISC_RADIUS_PX = 22;
const RIDGE_RADIUS_PX = 2;
const PATCH_SIDE_PX = 2 * (DISC_RADIUS_PX + RIDGE_RADIUS_PX) + 1;

/** Of the patch's strongest ridge. Weaker pixels are left out, to save time. */
const MIN_RIDGE_RATIO = 0.1;

const ANGLE_COUNT = 60;

/** The strongest pixels suffice for the lines' directions. Texture has several times as many. */
const MAX_DIRECTION_PIXEL_COUNT = 300;

/** 33°: the angle between the lines in a view that is tilted by over 70°. */
const MIN_ANGLE_SINE = 0.55;

/** A band-pass filter, which removes what the other family of lines adds to a projection. */
const LINE_KERNEL = [-1, -1, 1, 2, 1, -1, -1];

/**
 * Thresholds for a line, as fractions of the strongest. The first excludes rows of dots and tick
 * marks, and the last admits a dashed line beside a bold one.
 */
const MIN_LINE_RATIOS = [0.6, 0.35, 0.18];

/** How much two adjacent gaps may differ, through perspective and sampling. */
const MAX_GAP_DIFFERENCE_RATIO = 0.15;

interface RidgePixel {
  x: number;
  y: number;
  strength: number;
}

interface Peak {
  position: number;
  value: number;
}

/** Parallel lines at `offsetPx + k × gapPx` from the patch's centre, along their normal. */
interface LineFamily {
  normalRad: number;
  offsetPx: number;
  gapPx: number;
}

/** A top-hat filter, which responds to thin lines and not to the edge of a piece. */
function findRidgePixels({ data }: RgbaImage, polarity: LinePolarity): RidgePixel[] {
  const values = new Int16Array(PATCH_SIDE_PX * PATCH_SIDE_PX);
  for (let index = 0; index < values.length; index++) {
    values[index] = polarity * (data[index * 4] + data[index * 4 + 1]);
  }
  const rowOffset = RIDGE_RADIUS_PX * PATCH_SIDE_PX;
  const diagonalOffset = rowOffset + RIDGE_RADIUS_PX;
  const ridgePixels: RidgePixel[] = [];
  let maxStrength = 0;
  for (let y = -DISC_RADIUS_PX; y <= DISC_RADIUS_PX; y++) {
    const maxX = Math.floor(Math.sqrt(DISC_RADIUS_PX ** 2 - y * y));
    let index = (values.length >> 1) + y * PATCH_SIDE_PX - maxX;
    for (let x = -maxX; x <= maxX; x++, index++) {
      const background = Math.min(
        Math.max(values[index - RIDGE_RADIUS_PX], values[index + RIDGE_RADIUS_PX]),
        Math.max(values[index - rowOffset], values[index + rowOffset]),
        Math.max(values[index - diagonalOffset], values[index + diagonalOffset]),
      );
      const strength = values[index] - background;
      if (strength > maxStrength) maxStrength = strength;
      if (strength > MIN_RIDGE_RATIO * maxStrength) ridgePixels.push({ x, y, strength });
    }
  }
  return ridgePixels.filter(({ strength }) => strength > MIN_RIDGE_RATIO * maxStrength);
}

/** One angle of the Radon transform. The disc's centre falls in the bin `DISC_RADIUS_PX`. */
function projectRidges(ridgePixels: readonly RidgePixel[], normalRad: number): Int32Array {
  const bins = new Int32Array(2 * DISC_RADIUS_PX + 1);
  const cosine = toFixedPoint(Math.cos(normalRad));
  const sine = toFixedPoint(Math.sin(normalRad));
  const origin = toFixedPoint(DISC_RADIUS_PX + 0.5);
  const shift = FRACTION_BIT_COUNT;
  for (let index = ridgePixels.length - 1; index >= 0; index--) {
    const { x, y, strength } = ridgePixels[index];
    bins[(x * cosine + y * sine + origin) >> shift] += strength;
  }
  return bins;
}

/** Differences two bins apart ignore the aliasing of a projection along the pixel diagonals. */
function getSharpness(bins: Int32Array): number {
  let sum = 0;
  for (let index = 3; index < bins.length; index++) {
    const difference = bins[index] + bins[index - 1] - bins[index - 2] - bins[index - 3];
    sum += difference * difference;
  }
  return sum;
}

/** Returns the local maxima, each at the vertex of the parabola through its neighbours. */
function findPeaks(values: readonly number[]): Peak[] {
  return range(1, values.length - 1)
    .filter((index) => values[index] > values[index - 1] && values[index] >= values[index + 1])
    .map((index) => {
      const [before, value, after] = values.slice(index - 1, index + 2);
      return { position: index + (before - after) / (2 * (before - 2 * value + after)), value };
    });
}

/** Returns the normals of the two strongest line directions, the second clockwise of the first. */
function findLineNormals(ridgePixels: readonly RidgePixel[]): number[] {
  const stepRad = Math.PI / ANGLE_COUNT;
  const strengths = new Int16Array(ridgePixels.map(({ strength }) => strength)).sort();
  const minStrength = strengths[Math.max(0, strengths.length - MAX_DIRECTION_PIXEL_COUNT)];
  const strongest = ridgePixels.filter(({ strength }) => strength >= minStrength);
  const peaks = findPeaks(
    range(ANGLE_COUNT + 2).map((step) => getSharpness(projectRidges(strongest, step * stepRad))),
  );
  const first = greatest(peaks, ({ value }) => value);
  if (!first) return [];
  const second = greatest(
    peaks.filter(
      ({ position }) => Math.abs(Math.sin((position - first.position) * stepRad)) > MIN_ANGLE_SINE,
    ),
    ({ value }) => value,
  );
  if (!second) return [];
  return [first, second].map(({ position }) => position * stepRad).sort((a, b) => a - b);
}

/** Returns the lines that are normal to `normalRad`, positioned from the patch's centre. */
function findLines(ridgePixels: readonly RidgePixel[], normalRad: number): Peak[] {
  const bins = [0, 0, 0, ...projectRidges(ridgePixels, normalRad), 0, 0, 0];
  const responses = range(2 * DISC_RADIUS_PX + 1).map((index) =>
    LINE_KERNEL.reduce((sum, weight, offset) => sum + weight * bins[index + offset], 0),
  );
  return findPeaks(responses).map(({ position, value }) => ({
    position: position - DISC_RADIUS_PX,
    value,
  }));
}

/** Finds the three consecutive, evenly spaced lines that are nearest to the patch's centre. */
function findLineFamily(
  lines: readonly Peak[],
  normalRad: number,
  minLineRatio: number,
): LineFamily | undefined {
  const minValue = minLineRatio * Math.max(...lines.map(({ value }) => value));
  const offsets = lines.filter(({ value }) => value >= minValue).map(({ position }) => position);
  const families = range(offsets.length - 2).flatMap((index) => {
    const [before, offsetPx, after] = offsets.slice(index);
    const gapPx = (after - before) / 2;
    const isEven = Math.abs(before + after - 2 * offsetPx) <= MAX_GAP_DIFFERENCE_RATIO * gapPx;
    return isEven ? [{ normalRad, offsetPx, gapPx }] : [];
  });
  return least(families, ({ offsetPx }) => Math.abs(offsetPx));
}

/** Returns rough transforms from squares to pixels that may fit the lines around `candidate`. */
export function estimateSeeds(image: SourceImage, candidate: GridCandidate): AffineMatrix[] {
  const imageToDisc = composeAffine(
    createTranslation(-candidate.center.x, -candidate.center.y),
    createScaling(PATCH_GAP_PX / candidate.gapPx),
  );
  const discToPatch = createTranslation(PATCH_SIDE_PX / 2, PATCH_SIDE_PX / 2);
  const patch = image.readWarped(toHomography(composeAffine(imageToDisc, discToPatch)), {
    width: PATCH_SIDE_PX,
    height: PATCH_SIDE_PX,
  });
  const ridgePixels = findRidgePixels(patch, candidate.polarity);
  const normalsRad = findLineNormals(ridgePixels);
  const lineLists = normalsRad.map((normalRad) => findLines(ridgePixels, normalRad));
  return MIN_LINE_RATIOS.flatMap((minLineRatio) => {
    const families = lineLists.flatMap(
      (lines, index) => findLineFamily(lines, normalsRad[index], minLineRatio) ?? [],
    );
    if (families.length < 2) return [];
    const [[a, c, e], [b, d, f]] = families.map(({ normalRad, offsetPx, gapPx }) =>
      [Math.cos(normalRad), Math.sin(normalRad), -offsetPx].map((value) => value / gapPx),
    );
    return [invertAffine(composeAffine(imageToDisc, [a, b, c, d, e, f]))];
  });
}
