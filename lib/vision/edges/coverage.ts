import { mapPlaneToImage } from '@/lib/vision/mapping/plane-mapping';

import { getDotProduct } from './color';
import type { ColorModel } from './color-model';
import { type PlaneImage, type SampleLine, sampleLineColors } from './plane-image';

/** Reused between calls, because allocating a typed array costs as much as filling it. */
let colorBuffer = new Float32Array(0);

/** Returns the coverage at each position of `line`: about 0 on the background, and 1 on the piece. */
export function sampleCoverage(
  view: PlaneImage,
  line: SampleLine,
  { axis, background }: ColorModel,
): number[] {
  const length = line.count * 3;
  if (colorBuffer.length < length) colorBuffer = new Float32Array(length);
  const colors = sampleLineColors(view, line, colorBuffer);
  const { 0: red, 1: green, 2: blue } = axis;
  const zero = getDotProduct(axis, background);
  const coverages = new Array<number>(line.count);
  for (let index = 0, offset = 0; offset < length; index++, offset += 3) {
    coverages[index] =
      colors[offset] * red + colors[offset + 1] * green + colors[offset + 2] * blue - zero;
  }
  return coverages;
}

/** Like `sampleCoverage` without interpolation, at a quarter of the cost. It is 0 outside the image. */
export function sampleNearestCoverage(
  { image: { data, width, height }, mapping }: PlaneImage,
  { start, end, count }: SampleLine,
  { axis, background }: ColorModel,
): number[] {
  let { x, y } = mapPlaneToImage(mapping, start);
  const imageEnd = mapPlaneToImage(mapping, end);
  const stepX = (imageEnd.x - x) / (count - 1);
  const stepY = (imageEnd.y - y) / (count - 1);
  const { 0: red, 1: green, 2: blue } = axis;
  const zero = getDotProduct(axis, background);
  const coverages = new Array<number>(count);
  for (let index = 0; index < count; index++, x += stepX, y += stepY) {
    const offset = ((y | 0) * width + (x | 0)) * 4;
    const isInImage = x >= 0 && y >= 0 && x < width && y < height;
    coverages[index] = isInImage
      ? data[offset] * red + data[offset + 1] * green + data[offset + 2] * blue - zero
      : 0;
  }
  return coverages;
}
