import { type RgbaImage, sampleColor } from '@/lib/vision/image/rgba-image';
import { mapPlaneToImage, type PlaneMapping } from '@/lib/vision/mapping/plane-mapping';
import type { Point } from '@/types/geometry';

import { CHANNEL_COUNT, type Color, getSampleColor } from './color';

/** An image that is sampled in plane millimetres. */
export interface PlaneImage {
  image: RgbaImage;
  mapping: PlaneMapping;
  /** The size of a pixel at the piece. */
  mmPerPixel: number;
}

/** Equally spaced plane positions from `start` to `end` inclusive. `count` is at least 2. */
export interface SampleLine {
  start: Point;
  end: Point;
  count: number;
}

/**
 * Writes the colours along `line` to `output`, interleaved, from the sample `outputIndex` on. Only
 * the ends are mapped: over a few centimetres, perspective and distortion are linear.
 */
export function sampleLineColors(
  { image, mapping }: PlaneImage,
  { start, end, count }: SampleLine,
  output: Float32Array = new Float32Array(count * CHANNEL_COUNT),
  outputIndex = 0,
): Float32Array {
  const { x, y } = mapPlaneToImage(mapping, start);
  const imageEnd = mapPlaneToImage(mapping, end);
  const stepX = (imageEnd.x - x) / (count - 1);
  const stepY = (imageEnd.y - y) / (count - 1);
  for (let index = 0; index < count; index++) {
    sampleColor(image, x + stepX * index, y + stepY * index, output, (outputIndex + index) * 3);
  }
  return output;
}

const pointSample = new Float32Array(CHANNEL_COUNT);

export function samplePointColor({ image, mapping }: PlaneImage, point: Point): Color {
  const { x, y } = mapPlaneToImage(mapping, point);
  sampleColor(image, x, y, pointSample, 0);
  return getSampleColor(pointSample, 0);
}
