import { range } from 'd3-array';

import { offsetPoint } from '@/lib/geometry/point';
import { CHANNEL_COUNT } from '@/lib/vision/edges/color';
import type { ColorModel } from '@/lib/vision/edges/color-model';
import { type PlaneImage, sampleLineColors } from '@/lib/vision/edges/plane-image';
import type { Point } from '@/types/geometry';

export const RAY_STEP_MM = 0.3;

/** A sample is not material if its fill is at least this. */
export const MIN_FILL = 0.45;

/** Material within this distance of the centre counts less, because it may be a grid line. */
const CORE_RADIUS_MM = 2.5;

/** The samples along a radius of a spot, from its centre outwards. */
export interface Ray {
  angleDeg: number;
  /** Interleaved. */
  colors: Float32Array;
  /** The difference from the material, as a share of the background's. */
  fills: number[];
  /** The distance at which the spot ends, or null if the ray has none of it or does not leave it. */
  rimMm: number | null;
}

/** The change point of a cumulative sum, which a thin line inside or outside does not move. */
function findRimDistance(fills: readonly number[]): number | null {
  let index = 0;
  let total = 0;
  let maxTotal = -Infinity;
  for (let step = 0; step < fills.length; step++) {
    total += fills[step] >= MIN_FILL ? 1 : -Math.min(1, (step * RAY_STEP_MM) / CORE_RADIUS_MM);
    if (total <= maxTotal) continue;
    maxTotal = total;
    index = step;
  }
  if (fills[index] < MIN_FILL || index === fills.length - 1) return null;
  return RAY_STEP_MM * (index + (fills[index] - MIN_FILL) / (fills[index] - fills[index + 1]));
}

export function sampleRays(
  view: PlaneImage,
  { piece, contrast }: ColorModel,
  center: Point,
  lengthMm: number,
  rayCount: number,
): Ray[] {
  const count = Math.ceil(lengthMm / RAY_STEP_MM) + 1;
  const offsets = range(0, count * CHANNEL_COUNT, CHANNEL_COUNT);
  return range(0, 360, 360 / rayCount).map((angleDeg) => {
    const end = offsetPoint(center, angleDeg, (count - 1) * RAY_STEP_MM);
    const colors = sampleLineColors(view, { start: center, end, count });
    const fills = offsets.map(
      (offset) =>
        Math.hypot(
          colors[offset] - piece[0],
          colors[offset + 1] - piece[1],
          colors[offset + 2] - piece[2],
        ) / contrast,
    );
    return { angleDeg, colors, fills, rimMm: findRimDistance(fills) };
  });
}

export function getRimPoints(center: Point, rays: readonly Ray[]): Point[] {
  return rays.flatMap(({ angleDeg, rimMm }) =>
    rimMm === null ? [] : offsetPoint(center, angleDeg, rimMm),
  );
}
