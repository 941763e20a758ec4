import { getDotProduct, scaleVector, subtractVectors, type Vector3 } from '@/lib/camera/vector3';

/** Red, green and blue, from 0 to 255, or a vector in that space. */
export type Color = Vector3;

export const CHANNEL_COUNT = 3;

export function mixColors(first: Color, second: Color, secondShare: number): Color {
  return subtractVectors(first, scaleVector(subtractVectors(first, second), secondShare));
}

/** Returns the cosine of the angle between two colour vectors. */
export function getCosine(first: Color, second: Color): number {
  return (
    getDotProduct(first, second) /
    (Math.sqrt(getDotProduct(first, first) * getDotProduct(second, second)) || 1)
  );
}

export function getRgbDistance(first: Color, second: Color): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1], first[2] - second[2]);
}

export function getBrightness(color: Color): number {
  return (color[0] + color[1] + color[2]) / CHANNEL_COUNT;
}

/** Returns the colour at `index` of interleaved red, green and blue `samples`. */
export function getSampleColor(samples: Float32Array, index: number): Color {
  const offset = index * CHANNEL_COUNT;
  return [samples[offset], samples[offset + 1], samples[offset + 2]];
}

/** Returns the median of each channel of interleaved `samples`. */
export function getMedianColor(samples: ArrayLike<number>): Color {
  const count = samples.length / CHANNEL_COUNT;
  const levels = new Uint8ClampedArray(count);
  const color: [number, number, number] = [0, 0, 0];
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    for (let index = 0; index < count; index++) levels[index] = samples[index * 3 + channel];
    color[channel] = levels.sort()[count >> 1];
  }
  return color;
}
