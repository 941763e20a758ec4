/** Red, green and blue, from 0 to 255, or a vector in that space. */
export type Color = readonly [number, number, number];

export const CHANNEL_COUNT = 3;

export function subtractColors(first: Color, second: Color): Color {
  return [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
}

export function scaleColor(color: Color, factor: number): Color {
  return [color[0] * factor, color[1] * factor, color[2] * factor];
}

export function mixColors(first: Color, second: Color, secondShare: number): Color {
  return subtractColors(first, scaleColor(subtractColors(first, second), secondShare));
}

export function getDotProduct(first: Color, second: Color): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function getCrossProduct(first: Color, second: Color): Color {
  return [
    first[1] * second[2] - first[2] * second[1],
    first[2] * second[0] - first[0] * second[2],
    first[0] * second[1] - first[1] * second[0],
  ];
}

/** Returns the cosine of the angle between two colour vectors. */
export function getCosine(first: Color, second: Color): number {
  return (
    getDotProduct(first, second) /
    (Math.sqrt(getDotProduct(first, first) * getDotProduct(second, second)) || 1)
  );
}

export function getRgbDistance(first: Color, second: Color): number {
  const difference = subtractColors(first, second);
  return Math.sqrt(getDotProduct(difference, difference));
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
export function getMedianColor(samples: Float32Array): Color {
  const count = samples.length / CHANNEL_COUNT;
  const levels = new Uint8Array(count);
  const getMedianLevel = (channel: number): number => {
    for (let index = 0; index < count; index++) levels[index] = samples[index * 3 + channel] + 0.5;
    return levels.sort()[count >> 1];
  };
  return [getMedianLevel(0), getMedianLevel(1), getMedianLevel(2)];
}
