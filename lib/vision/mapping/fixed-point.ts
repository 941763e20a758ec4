/**
 * Inner loops over pixels use integers with this many fractional bits: an interpreter that boxes
 * floating-point numbers allocates one for every intermediate result.
 */
export const FRACTION_BIT_COUNT = 12;
export const FIXED_POINT_ONE = 1 << FRACTION_BIT_COUNT;

export function toFixedPoint(value: number): number {
  return Math.round(value * FIXED_POINT_ONE) | 0;
}
