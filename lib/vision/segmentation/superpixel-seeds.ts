import type { RgbaImage } from '@/lib/vision/image/rgba-image';

import { BLACK_LEVEL_OFFSET } from './log-color';

/** The spacing of the seeds. A line that is much thinner than this gets no superpixel of its own. */
export const CELL_SIZE_PX = 6;

/** A cell has one candidate for its seed in each row and column (N-rooks sampling). */
const CANDIDATE_COLUMNS = [1, 3, 5, 0, 2, 4];

/** Any straight edge through a cell separates its corners. The other probes cover each row and column. */
const PROBES = [
  [0, 0],
  [5, 5],
  [5, 0],
  [0, 5],
  [2, 1],
  [4, 2],
  [1, 3],
  [3, 4],
];

/** A cell's second seed differs from its first by far more than noise or its own gradient. */
const MIN_SQUARED_SEED_STEP = 20 ** 2;
const MIN_SQUARED_STEP_TO_GRADIENT = 2;

/** All are pixel indices. */
interface Seeds {
  /** The top-left pixel of each cell that no edge crosses. */
  flatCells: number[];
  /** One or two pixels in each of the other cells. */
  seedPixels: number[];
}

/** Spreads whole cells evenly between the border pixels. */
function listCellStarts(sizePx: number): number[] {
  const cellCount = Math.floor((sizePx - 2) / CELL_SIZE_PX);
  const spacingPx = (sizePx - 2 - CELL_SIZE_PX) / Math.max(1, cellCount - 1);
  return Array.from({ length: cellCount }, (_, index) => 1 + Math.floor(index * spacingPx));
}

/** Returns the offsets from a cell's top-left pixel to the pixels that represent the cell. */
export function listProbeOffsets(width: number): number[] {
  return PROBES.map(([column, row]) => row * width + column);
}

/** Whether each probe is within `maxContrast` of the pixel `origin`. */
function isFlat(
  data: Uint8Array,
  origin: number,
  probeOffsets: readonly number[],
  maxContrast: number,
): boolean {
  const red = data[origin * 4];
  const green = data[origin * 4 + 1];
  const blue = data[origin * 4 + 2];
  const maxStep = maxContrast * (green + BLACK_LEVEL_OFFSET);
  const maxSquaredStep = (maxStep * maxStep) | 0;
  // An integer approximation of `getColorMagnitude`, which is too slow to call for each probe.
  for (let probe = 1; probe < probeOffsets.length; probe++) {
    const index = (origin + probeOffsets[probe]) * 4;
    const step = data[index + 1] - green;
    const redGreen = data[index] - red - step;
    const blueGreen = data[index + 2] - blue - step;
    if (step * step + 2 * (redGreen * redGreen + blueGreen * blueGreen) > maxSquaredStep) {
      return false;
    }
  }
  return true;
}

/** Sums the squared differences in green between `pixel` and its four neighbours. */
function getSquaredGradient(data: Uint8Array, width: number, pixel: number): number {
  const index = pixel * 4 + 1;
  const green = data[index];
  const west = data[index - 4] - green;
  const east = data[index + 4] - green;
  const north = data[index - width * 4] - green;
  const south = data[index + width * 4] - green;
  return west * west + east * east + north * north + south * south;
}

/**
 * A cell that is not flat is seeded at its smoothest candidate, so that no seed lies on an edge or a
 * line, and at any one other that is smooth but of another shade, so that a narrow gap has seeds too.
 */
export function findSeeds({ width, height, data }: RgbaImage, maxFlatContrast: number): Seeds {
  const flatCells: number[] = [];
  const seedPixels: number[] = [];
  const probeOffsets = listProbeOffsets(width);
  const offsets = CANDIDATE_COLUMNS.map((column, row) => row * width + column);
  const gradients = new Int32Array(CELL_SIZE_PX);
  const lefts = listCellStarts(width);
  for (const top of listCellStarts(height)) {
    for (const left of lefts) {
      const origin = top * width + left;
      if (isFlat(data, origin, probeOffsets, maxFlatContrast)) {
        flatCells.push(origin);
        continue;
      }
      let smoothest = 0;
      for (let index = 0; index < CELL_SIZE_PX; index++) {
        gradients[index] = getSquaredGradient(data, width, origin + offsets[index]);
        if (gradients[index] < gradients[smoothest]) smoothest = index;
      }
      const seed = origin + offsets[smoothest];
      seedPixels.push(seed);
      for (let index = 0; index < CELL_SIZE_PX; index++) {
        const step = data[(origin + offsets[index]) * 4 + 1] - data[seed * 4 + 1];
        if (step * step > MIN_SQUARED_SEED_STEP + MIN_SQUARED_STEP_TO_GRADIENT * gradients[index]) {
          seedPixels.push(origin + offsets[index]);
          break;
        }
      }
    }
  }
  return { flatCells, seedPixels };
}
