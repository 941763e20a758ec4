import type { Point } from '@/types/geometry';

import { sliceRing } from './ring';

/** A box filter over `2 * radius + 1` points. The result is shorter than `padded` by `radius` at each end. */
export function getMovingAverage(padded: readonly Point[], radius: number): Point[] {
  const size = 2 * radius + 1;
  const averages: Point[] = [];
  let sumX = 0;
  let sumY = 0;
  for (let index = 0; index < padded.length; index++) {
    sumX += padded[index].x;
    sumY += padded[index].y;
    if (index < size - 1) continue;
    averages.push({ x: sumX / size, y: sumY / size });
    sumX -= padded[index - size + 1].x;
    sumY -= padded[index - size + 1].y;
  }
  return averages;
}

/** A box filter over `2 * radius + 1` points of a closed polyline. */
export function blurRing(ring: readonly Point[], radius: number): Point[] {
  const padded = sliceRing(ring, -radius, -1).concat(ring, sliceRing(ring, 0, radius - 1));
  return getMovingAverage(padded, radius);
}
