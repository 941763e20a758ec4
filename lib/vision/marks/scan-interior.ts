import { getArea } from '@/lib/geometry/polygon';
import type { PlaneImage } from '@/lib/vision/edges/plane-image';
import { createScanlinePolygon } from '@/lib/vision/edges/scanline-polygon';
import { RGBA_CHANNEL_COUNT } from '@/lib/vision/image/rgba-image';
import { mapImageToPlane, mapPlaneToImage } from '@/lib/vision/mapping/plane-mapping';
import type { Point } from '@/types/geometry';

/** Bounds the time on a large piece. The step stays below 2 mm, a small drill hole, up to 0.6 m². */
const MAX_SAMPLE_COUNT = 150_000;
const MIN_STEP_MM = 0.8;

/** More than half of the width of a drawn line, and of the largest drill hole. */
const STROKE_CLEARANCE_MM = 1.8;
const SPOT_CLEARANCE_MM = 5;

/** A mark differs from the material by this share of its brightness plus the noise, in levels. */
const MIN_CONTRAST_SHARE = 0.1;
const NOISE_LEVEL = 5;

/** A plane position that is darker or lighter than the material on opposite sides of it. */
export interface MarkSample extends Point {
  /** In levels. Negative if the sample is darker. */
  contrast: number;
}

export interface InteriorSamples {
  /** Unlike the material along both image axes. */
  spotSamples: MarkSample[];
  /** Unlike the material close by, along at least one image axis. */
  strokeSamples: MarkSample[];
}

function getPixelBrightness(data: Uint8Array, offset: number): number {
  return (data[offset] + data[offset + 1] + data[offset + 2]) / 3;
}

/** Returns the contrast of the pixel at `offset` against both pixels `delta` bytes away, or 0. */
function getRidgeContrast(data: Uint8Array, offset: number, delta: number): number {
  const center = getPixelBrightness(data, offset);
  const first = center - getPixelBrightness(data, offset - delta);
  const second = center - getPixelBrightness(data, offset + delta);
  const contrast = Math.abs(first) < Math.abs(second) ? first : second;
  const threshold = NOISE_LEVEL + MIN_CONTRAST_SHARE * (center - contrast);
  return first * second > 0 && Math.abs(contrast) >= threshold ? contrast : 0;
}

/** Samples the inside of `ring` sparsely, for the candidates of drill holes and of drawn lines. */
export function scanInterior(
  { image: { data, width }, mapping, mmPerPixel }: PlaneImage,
  ring: readonly Point[],
): InteriorSamples {
  const toPixels = (lengthMm: number): number => Math.max(1, Math.round(lengthMm / mmPerPixel));
  const stepPx = toPixels(Math.max(MIN_STEP_MM, Math.sqrt(getArea(ring) / MAX_SAMPLE_COUNT)));
  const strokeDelta = toPixels(STROKE_CLEARANCE_MM) * RGBA_CHANNEL_COUNT;
  const spotDelta = toPixels(SPOT_CLEARANCE_MM) * RGBA_CHANNEL_COUNT;
  const samples: InteriorSamples = { spotSamples: [], strokeSamples: [] };

  const classifyPixel = (x: number, y: number, offset: number): void => {
    const addSample = (list: MarkSample[], contrast: number): void => {
      if (contrast === 0) return;
      const point = mapImageToPlane(mapping, { x: x + 0.5, y: y + 0.5 });
      list.push({ x: point.x, y: point.y, contrast });
    };
    addSample(
      samples.strokeSamples,
      getRidgeContrast(data, offset, strokeDelta) ||
        getRidgeContrast(data, offset, strokeDelta * width),
    );
    addSample(
      samples.spotSamples,
      getRidgeContrast(data, offset, spotDelta) &&
        getRidgeContrast(data, offset, spotDelta * width),
    );
  };

  // A cheap test, against one diagonal neighbour on each side, dismisses nearly all plain material.
  const leftDelta = spotDelta * width - spotDelta;
  const rightDelta = spotDelta * width + spotDelta;
  const scanRow = (rowY: number, startX: number, endX: number): void => {
    for (let x = startX, column = 0; x < endX; x += stepPx, column++) {
      // Staggered rows and columns leave no lane in which a thin line could hide.
      const y = rowY + (column % stepPx);
      const offset = (y * width + x) * 4;
      const left = offset + leftDelta;
      const right = offset + rightDelta;
      const level = data[offset] + data[offset + 1] + data[offset + 2];
      const neighborSum =
        data[left] +
        data[left + 1] +
        data[left + 2] +
        data[right] +
        data[right + 1] +
        data[right + 2];
      const difference = 2 * level - neighborSum;
      const threshold = 3 * NOISE_LEVEL + MIN_CONTRAST_SHARE * level;
      if (difference > threshold || difference < -threshold) classifyPixel(x, y, offset);
    }
  };

  const { firstRowY, rows } = createScanlinePolygon(
    ring.map((point) => mapPlaneToImage(mapping, point)),
  );
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += stepPx) {
    const crossings = rows[rowIndex];
    for (let index = 0; index < crossings.length; index += 2) {
      const startX = Math.ceil(crossings[index]) + ((rowIndex / stepPx) % stepPx);
      scanRow(firstRowY + rowIndex, startX, crossings[index + 1]);
    }
  }
  return samples;
}
