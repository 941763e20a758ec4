import type { RgbaImage } from '@/lib/vision/image/rgba-image';

import { LOG_LEVELS } from './log-color';
import { CELL_SIZE_PX, findSeeds, listProbeOffsets } from './superpixel-seeds';

/**
 * Above this, a colour difference adds only an eighth of itself. That bounds how far a pale piece
 * reaches along a pale line of the mat.
 */
const COLOR_COST_KNEE = 64;

const COST_QUANTUM_BITS = 2;

/** The cost of a pixel that no superpixel has claimed. */
const UNCLAIMED_COST = 255;

/** The label of the outermost pixels, which spares every neighbour lookup a bounds check. */
export const BORDER_LABEL = 0;

/** A superpixel's colour is that of its cheapest pixels, which excludes ruled lines and print. */
const COLOR_SAMPLE_COUNT = 14;

export interface Superpixels {
  /** The superpixel of each pixel, from 1 to `labelCount - 1`, or `BORDER_LABEL`. */
  labels: Int32Array;
  labelCount: number;
  areasPx: Int32Array;
  /** Red, green and blue of each superpixel, as mean `LOG_LEVELS`. */
  logLevels: Int32Array;
}

/** Until it is complete, `logLevels` holds sums over up to `COLOR_SAMPLE_COUNT` pixels. */
interface Clustering extends Superpixels {
  /** The seed pixel of each label. */
  seeds: number[];
  /** The bucket that holds each pixel's cheapest claim, or 0 once the pixel's label is final. */
  costs: Uint8Array;
  /** From each claimed pixel to its seed. */
  distancesPx: Uint8Array;
  /** The claimed pixels, by cost. */
  buckets: number[][];
}

function createClustering({ width, height }: RgbaImage, seeds: number[]): Clustering {
  const costs = new Uint8Array(width * height);
  for (let y = 1; y < height - 1; y++) {
    costs.fill(UNCLAIMED_COST, y * width + 1, (y + 1) * width - 1);
  }
  return {
    labels: new Int32Array(width * height),
    labelCount: seeds.length,
    areasPx: new Int32Array(seeds.length),
    logLevels: new Int32Array(seeds.length * 3),
    seeds,
    costs,
    distancesPx: new Uint8Array(width * height),
    buckets: Array.from({ length: UNCLAIMED_COST }, () => []),
  };
}

/** Makes the whole cell at the seed of `label` one superpixel. */
function fillCell(
  { width, data }: RgbaImage,
  { labels, areasPx, logLevels, seeds, costs }: Clustering,
  label: number,
  probeOffsets: readonly number[],
): void {
  const origin = seeds[label];
  // Without a JIT, each use of an import is a property lookup.
  const sizePx = CELL_SIZE_PX;
  const logTable = LOG_LEVELS;
  for (let row = 0, start = origin; row < sizePx; row++, start += width) {
    for (let pixel = start + sizePx - 1; pixel >= start; pixel--) {
      labels[pixel] = label;
      costs[pixel] = 0;
    }
  }
  areasPx[label] = sizePx * sizePx;
  let red = 0;
  let green = 0;
  let blue = 0;
  for (let probe = 0; probe < probeOffsets.length; probe++) {
    const index = (origin + probeOffsets[probe]) * 4;
    red += logTable[data[index]];
    green += logTable[data[index + 1]];
    blue += logTable[data[index + 2]];
  }
  const weight = COLOR_SAMPLE_COUNT / probeOffsets.length;
  logLevels[label * 3] = red * weight;
  logLevels[label * 3 + 1] = green * weight;
  logLevels[label * 3 + 2] = blue * weight;
}

/** Queues each side of a filled cell that has unclaimed pixels beside it, so that the cell competes for them. */
function enqueueOpenSides(
  width: number,
  { areasPx, seeds, costs, distancesPx, buckets }: Clustering,
  label: number,
): void {
  const sizePx = CELL_SIZE_PX;
  for (let side = 0; side < 4; side++) {
    const across = side < 2 ? 1 : width;
    const isFarSide = side % 2 === 1;
    let pixel = seeds[label] + (isFarSide ? (sizePx - 1) * across : 0);
    if (costs[isFarSide ? pixel + across : pixel - across] !== UNCLAIMED_COST) continue;
    for (let index = 0; index < sizePx; index++, pixel += side < 2 ? width : 1) {
      if (costs[pixel] !== 0) continue;
      // A pixel is counted when it leaves the queue.
      areasPx[label]--;
      costs[pixel] = 1;
      distancesPx[pixel] = sizePx >> 1;
      buckets[1].push(pixel);
    }
  }
}

/** Settles the cheapest claim first. A claim costs its colour difference plus its squared distance. */
function growSuperpixels({ width, data }: RgbaImage, clustering: Clustering): void {
  const { labels, areasPx, logLevels, seeds, costs, distancesPx, buckets } = clustering;
  const logTable = LOG_LEVELS;
  const neighborOffsets = [-1, 1, -width, width];
  for (let cost = 1; cost < UNCLAIMED_COST; cost++) {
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
        if (costs[neighbor] <= cost || labels[neighbor] === label) continue;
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
        let neighborCost = (colorCost + distancePx * distancePx) >> COST_QUANTUM_BITS;
        if (neighborCost < cost) neighborCost = cost;
        else if (neighborCost >= UNCLAIMED_COST) neighborCost = UNCLAIMED_COST - 1;
        if (neighborCost >= costs[neighbor]) continue;
        costs[neighbor] = neighborCost;
        labels[neighbor] = label;
        distancesPx[neighbor] = distancePx;
        buckets[neighborCost].push(neighbor);
      }
    }
  }
}

/**
 * Simple non-iterative clustering (SNIC) with fixed seeds, on a bucket queue. It visits only the
 * cells that an edge of `minContrast` could cross; each other cell is a superpixel as it stands.
 */
export function computeSuperpixels(image: RgbaImage, minContrast: number): Superpixels {
  const { flatCells, seedPixels } = findSeeds(image, minContrast);
  const clustering = createClustering(image, [BORDER_LABEL, ...flatCells, ...seedPixels]);
  const { labels, labelCount, areasPx, logLevels, seeds, costs, buckets } = clustering;
  const probeOffsets = listProbeOffsets(image.width);
  for (let label = 1; label <= flatCells.length; label++) {
    fillCell(image, clustering, label, probeOffsets);
  }
  for (let label = 1; label <= flatCells.length; label++) {
    enqueueOpenSides(image.width, clustering, label);
  }
  for (let label = flatCells.length + 1; label < labelCount; label++) {
    labels[seeds[label]] = label;
    costs[seeds[label]] = 1;
    buckets[1].push(seeds[label]);
  }
  growSuperpixels(image, clustering);

  for (let index = 3; index < logLevels.length; index++) {
    logLevels[index] /= Math.min(areasPx[(index / 3) | 0], COLOR_SAMPLE_COUNT);
  }
  return { labels, labelCount, areasPx, logLevels };
}
