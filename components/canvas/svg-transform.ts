import type { AffineMatrix } from '@/types/geometry';

export function formatSvgTransform(matrix: AffineMatrix): string {
  return `matrix(${matrix.join(' ')})`;
}
