import { range } from 'd3-array';

import type { Bounds } from '@/types/geometry';

function listMultiplesBetween(min: number, max: number, step: number): number[] {
  return range(Math.floor(min / step) + 1, max / step).map((index) => index * step);
}

/** Returns SVG path data for the grid lines inside `bounds`, at the multiples of `step`. */
export function formatGridData({ minX, minY, maxX, maxY }: Bounds, step: number): string {
  const verticals = listMultiplesBetween(minX, maxX, step).map((x) => `M${x} ${minY}V${maxY}`);
  const horizontals = listMultiplesBetween(minY, maxY, step).map((y) => `M${minX} ${y}H${maxX}`);
  return [...verticals, ...horizontals].join('');
}
