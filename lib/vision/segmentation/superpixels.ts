import type { RgbaImage } from '@/lib/vision/image/rgba-image';

import { LOG_LEVELS } from './log-color';

/** The spacing of the seeds. A line that is much thinner than this gets no superpixel of its own. */
const CELL_SIZE_PX = 6;

/** A cell has one candidate for its seed in each row and column (N-rooks sampling). */
const CANDIDATE_COLUMNS = [1, 3, 5, 0, 2, 4];

/** A cell's second seed differs from its first by far more than noise or its own gradient. */
const MIN_SQUARED_SEED_STEP = 20 ** 2;
const MIN_SQUARED_STEP_TO_GRADIENT = 2;

/** The cost of a unit of squared distance from the seed, in 8-bit levels summed over the channels. */
const COMPACTNESS = 1;

/**
 * Above this, a colour difference adds only an eighth of itself. That bounds how far a pale piece
 * reaches along a pale line of the mat.
 */
const COLOR_COST_KNEE = 64;

const COST_QUANTUM_BITS = 2;
const BUCKET_COUNT = 256;

/** A superpixel's colour is that of its cheapest pixels, which excludes ruled lines and print. */
const COLOR_SAMPLE_COUNT = 14;

/** The label of the outermost pixels, which spares every neighbour lookup a bounds check. */
export const BORDER_LABEL = 0;

export interface Superpixels {
  /** The superpixel of each pixel, from 1 to `labelCount - 1`, or `BORDER_LABEL`. */
  labels: Int32Array;
  labelCount: number;
  areasPx: Int32Array;
  /** Red, green and blue of each superpixel, as mean `LOG_LEVELS`. */
  logLevels: Float64Array;
}

/** Spreads whole cells evenly between the border pixels. */
function listCellStarts(sizePx: number): number[] {
  const cellCount = Math.floor((sizePx - 2) / CELL_SIZE_PX);
  const spacingPx = (sizePx - 2 - CELL_SIZE_PX) / Math.max(1, cellCount - 1);
  return Array.from({ length: cellCount }, (_, index) => 1 + Math.floor(index * spacingPx));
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
 * Returns the flattest candidate of each cell, so that no seed lies on an edge or a line, and any
 * one other that is flat but of another shade, so that a narrow gap or dart has seeds too.
 */
function findSeeds({ width, height, data }: RgbaImage): number[] {
  const seeds: number[] = [];
  const offsets = CANDIDATE_COLUMNS.map((column, row) => row * width + column);
  const gradients = new Int32Array(CELL_SIZE_PX);
  const lefts = listCellStarts(width);
  for (const top of listCellStarts(height)) {
    for (const left of lefts) {
      const origin = top * width + left;
      let flattest = 0;
      for (let index = 0; index < CELL_SIZE_PX; index++) {
        gradients[index] = getSquaredGradient(data, width, origin + offsets[index]);
        if (gradients[index] < gradients[flattest]) flattest = index;
      }
      const seed = origin + offsets[flattest];
      seeds.push(seed);
      for (let index = 0; index < CELL_SIZE_PX; index++) {
        const step = data[(origin + offsets[index]) * 4 + 1] - data[seed * 4 + 1];
        if (step * step > MIN_SQUARED_SEED_STEP + MIN_SQUARED_STEP_TO_GRADIENT * gradients[index]) {
          seeds.push(origin + offsets[index]);
          break;
        }
      }
    }
  }
  return seeds;
}

/** Simple non-iterative clustering (SNIC) with fixed seeds, on a bucket queue. */
export function computeSuperpixels(image: RgbaImage): Superpixels {
  const { width, height, data } = image;
  const seeds = [BORDER_LABEL, ...findSeeds(image)];
  const labels = new Int32Array(width * height);
  const areasPx = new Int32Array(seeds.length);
  const logLevels = new Float64Array(seeds.length * 3);
  const distancesPx = new Uint8Array(width * height);
  // The bucket that holds each pixel's cheapest claim, or 0 once the pixel's label is final.
  const costs = new Uint16Array(width * height);
  for (let y = 1; y < height - 1; y++) costs.fill(BUCKET_COUNT, y * width + 1, (y + 1) * width - 1);
  const buckets = Array.from({ length: BUCKET_COUNT }, (): number[] => []);
  for (let label = 1; label < seeds.length; label++) {
    labels[seeds[label]] = label;
    costs[seeds[label]] = 1;
    buckets[1].push(seeds[label]);
  }

  const logTable = LOG_LEVELS;
  const neighborOffsets = [-1, 1, -width, width];
  for (let cost = 1; cost < BUCKET_COUNT; cost++) {
    const bucket = buckets[cost];
    for (let position = 0; position < bucket.length; position++) {
      const pixel = bucket[position];
      if (costs[pixel] === 0) continue;
      costs[pixel] = 0;
      const label = labels[pixel];
      if (areasPx[label]++ < COLOR_SAMPLE_COUNT) {
        logLevels[label * 3] += logTable[data[pixel * 4]];
        logLevels[label * 3 + 1] += logTable[data[pixel * 4 + 1]];
        logLevels[label * 3 + 2] += logTable[data[pixel * 4 + 2]];
      }
      for (let direction = 0; direction < 4; direction++) {
        const neighbor = pixel + neighborOffsets[direction];
        if (costs[neighbor] <= cost) continue;
        const seedIndex = seeds[label] * 4;
        const neighborIndex = neighbor * 4;
        const red = data[neighborIndex] - data[seedIndex];
        const green = data[neighborIndex + 1] - data[seedIndex + 1];
        const blue = data[neighborIndex + 2] - data[seedIndex + 2];
        const difference =
          (red < 0 ? -red : red) + (green < 0 ? -green : green) + (blue < 0 ? -blue : blue);
        const colorCost =
          difference < COLOR_COST_KNEE ? difference : COLOR_COST_KNEE + (difference >> 3);
        const distancePx = distancesPx[pixel] + 1;
        let neighborCost = (colorCost + distancePx * distancePx * COMPACTNESS) >> COST_QUANTUM_BITS;
        if (neighborCost < cost) neighborCost = cost;
        else if (neighborCost >= BUCKET_COUNT) neighborCost = BUCKET_COUNT - 1;
        if (neighborCost >= costs[neighbor]) continue;
        costs[neighbor] = neighborCost;
        labels[neighbor] = label;
        distancesPx[neighbor] = distancePx;
        buckets[neighborCost].push(neighbor);
      }
    }
  }

  for (let index = 3; index < logLevels.length; index++) {
    logLevels[index] /= Math.min(areasPx[(index / 3) | 0], COLOR_SAMPLE_COUNT);
  }
  return { labels, labelCount: seeds.length, areasPx, logLevels };
}
