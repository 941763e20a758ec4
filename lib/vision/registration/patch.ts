import type { Point } from '@/types/geometry';

import type { ChannelImage } from './pyramid-level';

/** In grey levels per pixel. A patch with a weaker gradient is sensor noise. */
const MIN_GRADIENT = 0.8;

/** A patch whose gradients are weaker than this in one direction is an edge, free to slide. */
const MIN_EIGENVALUE_RATIO = 0.15;

/** Pixels tested along each side of a cell for its strongest gradient. */
const TESTS_PER_CELL_SIDE = 10;

/** A square of the frame, prepared for Lucas-Kanade alignment. Its arrays have zero mean. */
export interface Patch {
  /** In pixels of the full-size frame. */
  center: Point;
  radiusPx: number;
  values: number[];
  gradientsX: number[];
  gradientsY: number[];
  norm: number;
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

function subtractMean(values: number[]): void {
  const count = values.length;
  let sum = 0;
  for (let index = 0; index < count; index++) sum += values[index];
  const mean = sum / count;
  for (let index = 0; index < count; index++) values[index] -= mean;
}

function sumProducts(first: readonly number[], second: readonly number[]): number {
  let sum = 0;
  for (let index = first.length - 1; index >= 0; index--) sum += first[index] * second[index];
  return sum;
}

/** Returns null if the patch around `center` is featureless or leaves the image. */
export function extractPatch(image: ChannelImage, center: Point, radiusPx: number): Patch | null {
  const { width, height, data, channel, scale } = image;
  const column = Math.floor(center.x * scale);
  const row = Math.floor(center.y * scale);
  if (Math.min(column, row, width - 1 - column, height - 1 - row) <= radiusPx) return null;
  const values: number[] = [];
  const gradientsX: number[] = [];
  const gradientsY: number[] = [];
  for (let y = row - radiusPx, sample = 0; y <= row + radiusPx; y++) {
    for (let x = column - radiusPx; x <= column + radiusPx; x++, sample++) {
      const index = (y * width + x) * 4 + channel;
      values[sample] = data[index];
      gradientsX[sample] = (data[index + 4] - data[index - 4]) / 2;
      gradientsY[sample] = (data[index + width * 4] - data[index - width * 4]) / 2;
    }
  }
  [values, gradientsX, gradientsY].forEach(subtractMean);
  const xx = sumProducts(gradientsX, gradientsX);
  const yy = sumProducts(gradientsY, gradientsY);
  if (xx + yy < MIN_GRADIENT ** 2 * values.length) return null;
  return {
    center: { x: (column + 0.5) / scale, y: (row + 0.5) / scale },
    radiusPx,
    values,
    gradientsX,
    gradientsY,
    norm: Math.sqrt(sumProducts(values, values)),
    xx,
    xy: sumProducts(gradientsX, gradientsY),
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
