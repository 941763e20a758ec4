import { range } from 'd3-array';

import { getArea } from '@/lib/geometry/polygon';
import type { Color } from '@/lib/vision/edges/color';
import type { PlaneImage } from '@/lib/vision/edges/plane-image';
import { createScanlinePolygon } from '@/lib/vision/edges/scanline-polygon';
import { RGBA_CHANNEL_COUNT, type RgbaImage } from '@/lib/vision/image/rgba-image';
import { mapImageToPlane, mapPlaneToImage } from '@/lib/vision/mapping/plane-mapping';
import type { Point } from '@/types/geometry';

/** Bounds the time on a large piece. The step stays below 2 mm, a small drill hole, up to 0.5 m². */
const MAX_SAMPLE_COUNT = 125_000;
const MIN_STEP_MM = 1.3;

/** More than half of the width of a drawn line, and of the largest drill hole. */
const STROKE_CLEARANCE_MM = 1.8;
const SPOT_CLEARANCE_MM = 5;

/** Wider than a drawn line, and at most half as wide as the smallest drill hole. */
const MIN_SPOT_WIDTH_MM = 0.9;

/** A mark differs from the material by this share of its brightness plus the noise, in levels. */
const MIN_CONTRAST_SHARE = 0.1;
const NOISE_LEVEL = 5;

/** The moving average that stands for the material's colour has a memory of 2³ samples. */
const AVERAGING_SHIFT = 3;

/** The outline only bounds the scan, so every few of its points suffice. */
const OUTLINE_STRIDE = 3;

/** The squared colour distance that an outlier exceeds, by the level of green in the material. */
const SQUARED_THRESHOLDS = range(256).map((level) =>
  Math.round(3 * (NOISE_LEVEL + MIN_CONTRAST_SHARE * level) ** 2),
);

/** A plane position that is darker or lighter than the material close by, on opposite sides. */
export interface StrokeSample extends Point {
  /** In levels. Negative if the sample is darker. */
  contrast: number;
}

/** A plane position in a patch of another colour that has the material on all sides. */
export interface SpotSample extends Point {
  color: Color;
  material: Color;
}

export interface InteriorSamples {
  spotSamples: SpotSample[];
  strokeSamples: StrokeSample[];
  stepMm: number;
}

function getPixelColor(data: Uint8Array, offset: number): Color {
  return [data[offset], data[offset + 1], data[offset + 2]];
}

/** Returns the squared colour distance between the pixels at two byte offsets. */
function getSquaredDistance(data: Uint8Array, first: number, second: number): number {
  const red = data[first] - data[second];
  const green = data[first + 1] - data[second + 1];
  const blue = data[first + 2] - data[second + 2];
  return red * red + green * green + blue * blue;
}

/** Returns the contrast of the pixel at `offset` against both pixels `delta` bytes away, or 0. */
function getRidgeContrast(data: Uint8Array, offset: number, delta: number): number {
  const before = offset - delta;
  const after = offset + delta;
  const center = data[offset] + data[offset + 1] + data[offset + 2];
  const first = center - data[before] - data[before + 1] - data[before + 2];
  const second = center - data[after] - data[after + 1] - data[after + 2];
  if (first * second <= 0) return 0;
  const contrast = (first * first < second * second ? first : second) / 3;
  const minContrast = NOISE_LEVEL + MIN_CONTRAST_SHARE * (center / 3 - contrast);
  return Math.abs(contrast) >= minContrast ? contrast : 0;
}

/** Returns the colour around the pixel at `offset` if that is in a spot. Deltas are bytes in a row. */
function findSpotSurround(
  { data, width }: RgbaImage,
  offset: number,
  widthDelta: number,
  clearanceDelta: number,
): Color | null {
  const left = offset - clearanceDelta;
  const right = offset + clearanceDelta;
  const material =
    getSquaredDistance(data, offset, left) > getSquaredDistance(data, offset, right) ? left : right;
  const squaredContrast = getSquaredDistance(data, offset, material);
  const countMaterialSides = (delta: number): number =>
    Number(getSquaredDistance(data, offset - delta, material) < squaredContrast / 4) +
    Number(getSquaredDistance(data, offset + delta, material) < squaredContrast / 4);
  const isSpot =
    squaredContrast > (4 * NOISE_LEVEL) ** 2 &&
    countMaterialSides(widthDelta) < 2 &&
    countMaterialSides(widthDelta * width) < 2 &&
    // One of the four may lie on a printed line.
    countMaterialSides(clearanceDelta) + countMaterialSides(clearanceDelta * width) >= 3;
  return isSpot ? getPixelColor(data, material) : null;
}

/** Returns the byte offsets of the samples of one row that differ from their moving average. */
function findRowOutliers(
  { data, width }: RgbaImage,
  rowY: number,
  startX: number,
  endX: number,
  stepPx: number,
): number[] {
  const offsets: number[] = [];
  const firstOffset = (rowY * width + startX + 2 * stepPx) * RGBA_CHANNEL_COUNT;
  let [redSum, greenSum, blueSum] = getPixelColor(data, firstOffset).map(
    (level) => level << AVERAGING_SHIFT,
  );
  for (let x = startX, column = 0; x < endX; x += stepPx, column++) {
    // Staggered rows and columns sample a thin line in any direction.
    const offset = ((rowY + (column % stepPx)) * width + x) * 4;
    const green = greenSum >> AVERAGING_SHIFT;
    const deltaRed = data[offset] - (redSum >> AVERAGING_SHIFT);
    const deltaGreen = data[offset + 1] - green;
    const deltaBlue = data[offset + 2] - (blueSum >> AVERAGING_SHIFT);
    const squaredDistance = deltaRed * deltaRed + deltaGreen * deltaGreen + deltaBlue * deltaBlue;
    if (squaredDistance > SQUARED_THRESHOLDS[green]) offsets.push(offset);
    redSum += deltaRed;
    greenSum += deltaGreen;
    blueSum += deltaBlue;
  }
  return offsets;
}

function findOutliers(image: RgbaImage, polygonPx: readonly Point[], stepPx: number): number[] {
  const { firstRowY, rows } = createScanlinePolygon(
    polygonPx.map(({ x, y }) => ({ x, y: y / stepPx })),
  );
  const offsets: number[] = [];
  rows.forEach((crossings, rowIndex) => {
    for (let index = 0; index < crossings.length; index += 2) {
      const startX = Math.ceil(crossings[index]) + stepPx + (rowIndex % stepPx);
      const endX = Math.ceil(crossings[index + 1]) - stepPx;
      offsets.push(
        ...findRowOutliers(image, (firstRowY + rowIndex) * stepPx, startX, endX, stepPx),
      );
    }
  });
  return offsets;
}

/** Samples the inside of `ring` sparsely, for the candidates of drill holes and of drawn lines. */
export function scanInterior(
  { image, mapping, mmPerPixel }: PlaneImage,
  ring: readonly Point[],
): InteriorSamples {
  const toPixels = (lengthMm: number): number => Math.max(1, Math.round(lengthMm / mmPerPixel));
  const stepPx = toPixels(Math.max(MIN_STEP_MM, Math.sqrt(getArea(ring) / MAX_SAMPLE_COUNT)));
  const [strokeDelta, spotWidthDelta, spotClearanceDelta] = [
    STROKE_CLEARANCE_MM,
    MIN_SPOT_WIDTH_MM,
    SPOT_CLEARANCE_MM,
  ].map((lengthMm) => toPixels(lengthMm) * RGBA_CHANNEL_COUNT);

  const spotSamples: SpotSample[] = [];
  const strokeSamples: StrokeSample[] = [];
  const polygonPx = range(0, ring.length, OUTLINE_STRIDE).map((index) =>
    mapPlaneToImage(mapping, ring[index]),
  );
  for (const offset of findOutliers(image, polygonPx, stepPx)) {
    const contrast =
      getRidgeContrast(image.data, offset, strokeDelta) ||
      getRidgeContrast(image.data, offset, strokeDelta * image.width);
    const material = findSpotSurround(image, offset, spotWidthDelta, spotClearanceDelta);
    if (contrast === 0 && !material) continue;
    const pixelIndex = offset / RGBA_CHANNEL_COUNT;
    const { x, y } = mapImageToPlane(mapping, {
      x: (pixelIndex % image.width) + 0.5,
      y: Math.floor(pixelIndex / image.width) + 0.5,
    });
    if (contrast !== 0) strokeSamples.push({ x, y, contrast });
    if (material) spotSamples.push({ x, y, color: getPixelColor(image.data, offset), material });
  }
  return { spotSamples, strokeSamples, stepMm: stepPx * mmPerPixel };
}
