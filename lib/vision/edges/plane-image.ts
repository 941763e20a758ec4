import { getDotProduct } from '@/lib/camera/vector3';
import { type RgbaImage, sampleColor } from '@/lib/vision/image/rgba-image';
import { mapPlaneToImage, type PlaneMapping } from '@/lib/vision/mapping/plane-mapping';
import type { Point } from '@/types/geometry';

import { CHANNEL_COUNT, type Color, getSampleColor } from './color';

/** Integer weights keep an interpreter from allocating a float for each product. */
const WEIGHT_SCALE = 2 ** 18;

/** An image that is sampled in plane millimetres. */
export interface PlaneImage {
  image: RgbaImage;
  mapping: PlaneMapping;
  /** The size of a pixel at the piece. */
  mmPerPixel: number;
}

/** `count` equally spaced positions in image pixels, from (`x`, `y`) on. */
export interface SampleLine extends Point {
  stepX: number;
  stepY: number;
  count: number;
}

/** A linear function of colour: the dot product with `weights`, less `zeroLevel`, over `WEIGHT_SCALE`. */
export interface ColorProjection {
  weights: Color;
  zeroLevel: number;
}

function toWeight(value: number): number {
  return Math.round(value * WEIGHT_SCALE) | 0;
}

/** Returns the projection onto `axis` that is 0 at `origin`. */
export function createColorProjection(axis: Color, origin: Color): ColorProjection {
  const weights: Color = [toWeight(axis[0]), toWeight(axis[1]), toWeight(axis[2])];
  return { weights, zeroLevel: Math.round(getDotProduct(weights, origin)) };
}

/**
 * Returns `count` positions, at least 2, from the plane point `start` to `end` inclusive. Only the
 * ends are mapped: over a few centimetres, perspective and distortion are linear.
 */
export function createSampleLine(
  { mapping }: PlaneImage,
  start: Point,
  end: Point,
  count: number,
): SampleLine {
  const { x, y } = mapPlaneToImage(mapping, start);
  const last = mapPlaneToImage(mapping, end);
  return { x, y, stepX: (last.x - x) / (count - 1), stepY: (last.y - y) / (count - 1), count };
}

/** Returns the interpolated colours along `line`, interleaved. */
export function sampleLineColors(
  { image }: PlaneImage,
  { x, y, stepX, stepY, count }: SampleLine,
): Float32Array {
  const colors = new Float32Array(count * CHANNEL_COUNT);
  for (let index = 0; index < count; index++) {
    sampleColor(image, x + stepX * index, y + stepY * index, colors, index * 3);
  }
  return colors;
}

/** Appends the colour of the pixel that is nearest to each position of `line` to `output`. */
export function appendNearestColors(
  { image: { data, width, height } }: PlaneImage,
  { x, y, stepX, stepY, count }: SampleLine,
  output: number[],
): void {
  for (let index = 0; index < count; index++, x += stepX, y += stepY) {
    const column = x < 0 ? 0 : Math.min(x | 0, width - 1);
    const row = y < 0 ? 0 : Math.min(y | 0, height - 1);
    const offset = (row * width + column) * 4;
    output.push(data[offset], data[offset + 1], data[offset + 2]);
  }
}

const pointSample = new Float32Array(CHANNEL_COUNT);

export function samplePointColor({ image, mapping }: PlaneImage, point: Point): Color {
  const { x, y } = mapPlaneToImage(mapping, point);
  sampleColor(image, x, y, pointSample, 0);
  return getSampleColor(pointSample, 0);
}

/**
 * Returns the projected colour at each position of `line`, or 0 outside the image. Projecting the
 * four pixels first leaves one channel to interpolate instead of three.
 */
export function sampleProfile(
  { image: { data, width, height } }: PlaneImage,
  line: SampleLine,
  { weights: { 0: red, 1: green, 2: blue }, zeroLevel }: ColorProjection,
): number[] {
  const { stepX, stepY, count } = line;
  const profile = new Array<number>(count);
  let x = line.x - 0.5;
  let y = line.y - 0.5;
  for (let index = 0; index < count; index++, x += stepX, y += stepY) {
    const column = x | 0;
    const row = y | 0;
    if (column < 0 || row < 0 || column >= width - 1 || row >= height - 1) {
      profile[index] = 0;
      continue;
    }
    const top = (row * width + column) * 4;
    const bottom = top + width * 4;
    const topLeft = data[top] * red + data[top + 1] * green + data[top + 2] * blue;
    const topRight = data[top + 4] * red + data[top + 5] * green + data[top + 6] * blue;
    const bottomLeft = data[bottom] * red + data[bottom + 1] * green + data[bottom + 2] * blue;
    const bottomRight = data[bottom + 4] * red + data[bottom + 5] * green + data[bottom + 6] * blue;
    const fractionX = x - column;
    const upper = topLeft + (topRight - topLeft) * fractionX;
    const lower = bottomLeft + (bottomRight - bottomLeft) * fractionX;
    profile[index] = (upper + (lower - upper) * (y - row) - zeroLevel) / WEIGHT_SCALE;
  }
  return profile;
}

/** Like `sampleProfile` without interpolation, at a third of the cost. */
export function sampleNearestProfile(
  { image: { data, width, height } }: PlaneImage,
  { x, y, stepX, stepY, count }: SampleLine,
  { weights: { 0: red, 1: green, 2: blue }, zeroLevel }: ColorProjection,
): number[] {
  const profile = new Array<number>(count);
  for (let index = 0; index < count; index++, x += stepX, y += stepY) {
    const column = x | 0;
    const row = y | 0;
    const offset = (row * width + column) * 4;
    profile[index] =
      column >= 0 && row >= 0 && column < width && row < height
        ? (data[offset] * red + data[offset + 1] * green + data[offset + 2] * blue - zeroLevel) /
          WEIGHT_SCALE
        : 0;
  }
  return profile;
}
