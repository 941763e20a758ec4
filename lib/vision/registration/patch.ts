import type { Point } from '@/types/geometry';

import type { ChannelImage } from './pyramid-level';

/** In grey levels per pixel. A patch with a weaker gradient is sensor noise. */
const MIN_GRADIENT = 0.8;

/** A patch whose gradients are weaker than this in one direction is an edge, free to slide. */
const MIN_EIGENVALUE_RATIO = 0.15;

/** Pixels tested along each side of a cell for its strongest gradient. */
const TESTS_PER_CELL_SIDE = 10;

/** A square of the frame, prepared for Lucas-Kanade alignment. */
export interface Patch {
  /** In pixels of the full-size frame. */
  center: Point;
  radiusPx: number;
  values: number[];
  /** Central differences, which are integers and twice the gradient. */
  differencesX: number[];
  differencesY: number[];
  meanValue: number;
  meanDifference: Point;
  /** Of `values` less their mean. */
  norm: number;
  /** The dot product of the gradients with `values`, each less its mean. */
  gradientProduct: Point;
  /** The structure tensor. */
  xx: number;
  xy: number;
  yy: number;
}

/** Returns the strongest edge of each cell of a square grid, in pixels of the full-size image. */
export function selectPatchCenters(
  image: ChannelImage,
  cellsPerSide: number,
  marginPx: number,
): Point[] {
  const { width, height, data, channel, scale } = image;
  const cellSidePx = Math.ceil(Math.max(width, height) / cellsPerSide);
  const step = Math.ceil(cellSidePx / TESTS_PER_CELL_SIDE);
  const centers: Point[] = [];
  for (let top = marginPx; top < height - marginPx; top += cellSidePx) {
    for (let left = marginPx; left < width - marginPx; left += cellSidePx) {
      const bottom = Math.min(top + cellSidePx, height - marginPx);
      const right = Math.min(left + cellSidePx, width - marginPx);
      let best = { x: left, y: top, energy: 0 };
      for (let y = top; y < bottom; y += step) {
        for (let x = left; x < right; x += step) {
          const index = (y * width + x) * 4 + channel;
          const gradientX = data[index + 8] - data[index - 8];
          const gradientY = data[index + width * 8] - data[index - width * 8];
          const energy = gradientX * gradientX + gradientY * gradientY;
          if (energy > best.energy) best = { x, y, energy };
        }
      }
      centers.push({ x: (best.x + 0.5) / scale, y: (best.y + 0.5) / scale });
    }
  }
  return centers;
}

/** Returns null if the patch around `center` is featureless or leaves the image. */
export function extractPatch(image: ChannelImage, center: Point, radiusPx: number): Patch | null {
  const { width, height, data, channel, scale } = image;
  const column = Math.floor(center.x * scale);
  const row = Math.floor(center.y * scale);
  if (Math.min(column, row, width - 1 - column, height - 1 - row) <= radiusPx) return null;
  const count = (2 * radiusPx + 1) ** 2;
  const values = new Array<number>(count);
  const differencesX = new Array<number>(count);
  const differencesY = new Array<number>(count);
  const rowStride = width * 4;
  const sums = { value: 0, x: 0, y: 0, square: 0, valueX: 0, valueY: 0, xx: 0, xy: 0, yy: 0 };
  for (let y = row - radiusPx, sample = 0; y <= row + radiusPx; y++) {
    for (let x = column - radiusPx; x <= column + radiusPx; x++, sample++) {
      const index = y * rowStride + x * 4 + channel;
      const value = (values[sample] = data[index]);
      const differenceX = (differencesX[sample] = data[index + 4] - data[index - 4]);
      const differenceY = (differencesY[sample] =
        data[index + rowStride] - data[index - rowStride]);
      sums.value += value;
      sums.x += differenceX;
      sums.y += differenceY;
      sums.square += value * value;
      sums.valueX += value * differenceX;
      sums.valueY += value * differenceY;
      sums.xx += differenceX * differenceX;
      sums.xy += differenceX * differenceY;
      sums.yy += differenceY * differenceY;
    }
  }
  const meanValue = sums.value / count;
  const meanDifference = { x: sums.x / count, y: sums.y / count };
  const xx = (sums.xx - sums.x * meanDifference.x) / 4;
  const yy = (sums.yy - sums.y * meanDifference.y) / 4;
  if (xx + yy < MIN_GRADIENT ** 2 * count) return null;
  return {
    center: { x: (column + 0.5) / scale, y: (row + 0.5) / scale },
    radiusPx,
    values,
    differencesX,
    differencesY,
    meanValue,
    meanDifference,
    norm: Math.sqrt(sums.square - sums.value * meanValue),
    gradientProduct: {
      x: (sums.valueX - sums.x * meanValue) / 2,
      y: (sums.valueY - sums.y * meanValue) / 2,
    },
    xx,
    xy: (sums.xy - sums.x * meanDifference.y) / 4,
    yy,
  };
}

/** Returns the directions in which a patch fixes a position: one for an edge, two for a corner. */
export function getPatchNormals({ xx, xy, yy }: Patch): Point[] {
  const angleRad = Math.atan2(2 * xy, xx - yy) / 2;
  const normal = { x: Math.cos(angleRad), y: Math.sin(angleRad) };
  const spread = Math.hypot(2 * xy, xx - yy);
  const isEdge = xx + yy - spread < MIN_EIGENVALUE_RATIO * (xx + yy + spread);
  return isEdge ? [normal] : [normal, { x: -normal.y, y: normal.x }];
}
