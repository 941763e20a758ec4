export const RGBA_CHANNEL_COUNT = 4;

/**
 * Row-major 8-bit sRGB pixels. Coordinates are continuous: (0, 0) is the top-left corner of the
 * image, so the centre of the first pixel is (0.5, 0.5).
 */
export interface RgbaImage {
  width: number;
  height: number;
  data: Uint8Array;
}

/**
 * Writes the bilinearly interpolated red, green and blue at (x, y) to `output`, starting at
 * `outputIndex`. A position outside the image takes the colour of the nearest edge.
 */
export function sampleColor(
  { width, height, data }: RgbaImage,
  x: number,
  y: number,
  output: Float32Array,
  outputIndex: number,
): void {
  // Comparisons instead of clamp() and Math.floor(): without a JIT, calls dominate this function.
  let column = x < 0.5 ? 0 : x - 0.5;
  let row = y < 0.5 ? 0 : y - 0.5;
  if (column > width - 1.001) column = width - 1.001;
  if (row > height - 1.001) row = height - 1.001;
  const fractionX = column - (column | 0);
  const fractionY = row - (row | 0);
  let top = ((row | 0) * width + (column | 0)) * 4;
  let bottom = top + width * 4;
  for (let channel = 0; channel < 3; channel++, top++, bottom++) {
    const topLeft = data[top];
    const bottomLeft = data[bottom];
    const upper = topLeft + (data[top + 4] - topLeft) * fractionX;
    const lower = bottomLeft + (data[bottom + 4] - bottomLeft) * fractionX;
    output[outputIndex + channel] = upper + (lower - upper) * fractionY;
  }
}
