import type { RgbaImage } from '@/lib/vision/image/rgba-image';

/** Replaces each value by the median of itself and the two values `offset` away from it. */
function filterMedian(source: Int32Array, offset: number): Int32Array {
  const output = source.slice();
  const endIndex = source.length - offset;
  for (let index = offset; index < endIndex; index++) {
    const before = source[index - offset];
    const value = source[index];
    const after = source[index + offset];
    if (value > before) {
      if (value > after) output[index] = before > after ? before : after;
    } else if (value < after) {
      output[index] = before < after ? before : after;
    }
  }
  return output;
}

/**
 * Removes ruled lines and print one pixel wide without moving any edge, by a separable median that
 * ranks colours by luminance. The alpha channel of the result is meaningless.
 */
export function suppressLines({ width, height, data }: RgbaImage): RgbaImage {
  // With the luminance in the top byte, comparing packed pixels compares their luminance.
  const ranked = new Uint8Array(data);
  for (let index = 0; index < data.length; index += 4) {
    ranked[index + 3] = (data[index] + data[index + 1] + data[index + 2]) >> 3;
  }
  const alongRows = filterMedian(new Int32Array(ranked.buffer), 1);
  const alongColumns = filterMedian(alongRows, width);
  return { width, height, data: new Uint8Array(alongColumns.buffer) };
}
