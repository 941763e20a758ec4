import type { Homography } from '@/types/geometry';

/**
 * Fills `target` by inverse mapping with bilinear sampling. A target pixel at the offset p from the
 * centre shows the source at `centeredToSource` of p · (1 + `radialCoefficient` · |p|²). Pixels
 * that map outside the source are left unchanged.
 */
export function warpImage(
  source: ImageData,
  target: ImageData,
  centeredToSource: Homography,
  radialCoefficient: number,
): void {
  const [a, b, c, d, e, f, g, h, i] = centeredToSource;
  const { data: sourceData, width: sourceWidth, height: sourceHeight } = source;
  const { data: targetData, width, height } = target;
  for (let row = 0; row < height; row++) {
    const offsetY = row + 0.5 - height / 2;
    for (let column = 0; column < width; column++) {
      const offsetX = column + 0.5 - width / 2;
      const radialScale = 1 + radialCoefficient * (offsetX * offsetX + offsetY * offsetY);
      const x = offsetX * radialScale;
      const y = offsetY * radialScale;
      const weight = g * x + h * y + i;
      const sourceX = (a * x + b * y + c) / weight - 0.5;
      const sourceY = (d * x + e * y + f) / weight - 0.5;
      if (sourceX < 0 || sourceX >= sourceWidth - 1) continue;
      if (sourceY < 0 || sourceY >= sourceHeight - 1) continue;

      const sourceColumn = sourceX | 0;
      const sourceRow = sourceY | 0;
      const fractionX = sourceX - sourceColumn;
      const fractionY = sourceY - sourceRow;
      for (let channel = 0; channel < 3; channel++) {
        const upper = 4 * (sourceRow * sourceWidth + sourceColumn) + channel;
        const lower = upper + 4 * sourceWidth;
        const top = sourceData[upper] + (sourceData[upper + 4] - sourceData[upper]) * fractionX;
        const bottom = sourceData[lower] + (sourceData[lower + 4] - sourceData[lower]) * fractionX;
        targetData[4 * (row * width + column) + channel] = top + (bottom - top) * fractionY;
      }
    }
  }
}
