import type { RgbaImage } from '@/lib/vision/image/rgba-image';

/** Replaces each value by the median of itself and the two values `stride` away from it. */
function filterMedian(values: Int32Array, stride: number): void {
  const endIndex = values.length - stride;
  for (let startIndex = 0; startIndex < stride; startIndex++) {
    let before = values[startIndex];
    let value = values[startIndex + stride];
    for (let index = startIndex + stride; index < endIndex; index += stride) {
      const after = values[index + stride];
      if (value > before) {
        if (value > after) values[index] = before > after ? before : after;
      } else if (value < after) {
        values[index] = before < after ? before : after;
      }
      before = value;
      value = after;
    }
  }
}

/**
 * Removes ruled lines and print one pixel wide without moving any edge, by a separable median that
 * ranks colours by luminance. It works in place, and leaves the alpha channel meaningless.
 */
export function suppressLines({ width, data }: RgbaImage): void {
  // With the luminance in the top byte, comparing packed pixels compares their luminance.
  const pixels = new Int32Array(data.buffer, data.byteOffset, data.length / 4);
  for (let index = pixels.length - 1; index >= 0; index--) {
    const color = pixels[index] & 0xffffff;
    pixels[index] = color | ((((color & 0xff) + ((color >> 8) & 0xff) + (color >> 16)) >> 3) << 24);
  }
  filterMedian(pixels, 1);
  filterMedian(pixels, width);
}
