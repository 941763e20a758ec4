import type { AffineMatrix } from '@/types/geometry';

/** A scale factor multiplies coordinates of several thousand, so it needs more decimals than they do. */
const MATRIX_DECIMAL_COUNT = 7;

/** Formats a length in millimetres or an angle in degrees. */
export function formatNumber(value: number): string {
  return value.toFixed(2);
}

/** Formats the six operands of an SVG or PDF matrix. */
export function formatMatrix(matrix: AffineMatrix): string {
  return matrix.map((entry) => entry.toFixed(MATRIX_DECIMAL_COUNT).replace(/\.?0+$/, '')).join(' ');
}
