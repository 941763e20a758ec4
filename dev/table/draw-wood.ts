import { randomLcg } from 'd3-random';

import { getBoundsSize } from '@/lib/geometry/bounds';
import type { Bounds } from '@/types/geometry';

import type { CreateContext } from './canvas';
import type { Wood } from './table-scene';

export const WOOD_COLORS: Record<Wood, [red: number, green: number, blue: number]> = {
  oak: [198, 169, 126],
  walnut: [66, 43, 31],
};

const PLANK_WIDTH_MM = 165;
const JOINT_WIDTH_MM = 0.8;
// The grain runs along x, so the image needs little resolution in that direction.
const PIXEL_WIDTH_MM = 2.5;
const PIXEL_HEIGHT_MM = 0.6;

const LATTICE_SIDE = 256;
const LATTICE = Float32Array.from({ length: LATTICE_SIDE ** 2 }, randomLcg(2));

function getLatticeValue(column: number, row: number): number {
  return LATTICE[(row & (LATTICE_SIDE - 1)) * LATTICE_SIDE + (column & (LATTICE_SIDE - 1))];
}

function interpolateSmoothly(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction * fraction * (3 - 2 * fraction);
}

/** Value noise, from -0.5 to 0.5. */
function sampleNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const top = interpolateSmoothly(
    getLatticeValue(column, row),
    getLatticeValue(column + 1, row),
    x - column,
  );
  const bottom = interpolateSmoothly(
    getLatticeValue(column, row + 1),
    getLatticeValue(column + 1, row + 1),
    x - column,
  );
  return interpolateSmoothly(top, bottom, y - row) - 0.5;
}

/** Returns a factor near 1: each plank's tone, growth rings warped by noise, streaks and pores. */
function getBrightness(tableX: number, y: number): number {
  const plankIndex = Math.floor(y / PLANK_WIDTH_MM + 0.3);
  if (y - (plankIndex - 0.3) * PLANK_WIDTH_MM < JOINT_WIDTH_MM) return 0.72;
  const x = tableX + plankIndex * 1733;
  const ringPhase = y / 11 + 9 * sampleNoise(x / 520, y / 70) + 0.8 * sampleNoise(x / 70, y / 16);
  const ringFraction = ringPhase - Math.floor(ringPhase);
  const latewood = ringFraction ** 3 * Math.min(1, 6 * (1 - ringFraction));
  return (
    0.97 +
    0.14 * getLatticeValue(plankIndex, 0) -
    0.26 * latewood +
    0.16 * sampleNoise(x / 300, y / 22) +
    0.1 * sampleNoise(x / 110, y / 2.4) +
    0.13 * sampleNoise(x / 12, y / 0.7)
  );
}

export function drawWood(
  context: CanvasRenderingContext2D,
  wood: Wood,
  boundsMm: Bounds,
  createContext: CreateContext,
): void {
  const sizeMm = getBoundsSize(boundsMm);
  const width = Math.ceil(sizeMm.width / PIXEL_WIDTH_MM);
  const height = Math.ceil(sizeMm.height / PIXEL_HEIGHT_MM);
  const woodContext = createContext({ width, height });
  const image = woodContext.createImageData(width, height);
  const { data } = image;
  const [red, green, blue] = WOOD_COLORS[wood];
  for (let row = 0, offset = 0; row < height; row++) {
    const y = boundsMm.minY + row * PIXEL_HEIGHT_MM;
    for (let column = 0; column < width; column++, offset += 4) {
      const brightness = getBrightness(boundsMm.minX + column * PIXEL_WIDTH_MM, y);
      data[offset] = red * brightness;
      // Dark grain is also redder.
      data[offset + 1] = green * (1.2 * brightness - 0.2);
      data[offset + 2] = blue * (1.4 * brightness - 0.4);
      data[offset + 3] = 255;
    }
  }
  woodContext.putImageData(image, 0, 0);
  context.drawImage(woodContext.canvas, boundsMm.minX, boundsMm.minY, sizeMm.width, sizeMm.height);
}
