import type { AffineMatrix, Point } from '@/types/geometry';

import { toRadians } from './angle';

export function createTranslation(offsetX: number, offsetY: number): AffineMatrix {
  return [1, 0, 0, 1, offsetX, offsetY];
}

/** Returns a clockwise rotation about the origin. */
export function createRotation(angleDeg: number): AffineMatrix {
  const cosine = Math.cos(toRadians(angleDeg));
  const sine = Math.sin(toRadians(angleDeg));
  return [cosine, sine, -sine, cosine, 0, 0];
}

export function createScaling(scaleX: number, scaleY = scaleX): AffineMatrix {
  return [scaleX, 0, 0, scaleY, 0, 0];
}

/** Returns the transform that applies `matrices` in the order given. */
export function composeAffine(...matrices: AffineMatrix[]): AffineMatrix {
  return matrices.reduce((first, [a, b, c, d, e, f]) => [
    a * first[0] + c * first[1],
    b * first[0] + d * first[1],
    a * first[2] + c * first[3],
    b * first[2] + d * first[3],
    a * first[4] + c * first[5] + e,
    b * first[4] + d * first[5] + f,
  ]);
}

export function getDeterminant([a, b, c, d]: AffineMatrix): number {
  return a * d - b * c;
}

export function invertAffine(matrix: AffineMatrix): AffineMatrix {
  const [a, b, c, d, e, f] = matrix;
  const determinant = getDeterminant(matrix);
  return [
    d / determinant,
    -b / determinant,
    -c / determinant,
    a / determinant,
    (c * f - d * e) / determinant,
    (b * e - a * f) / determinant,
  ];
}

export function applyAffine(matrix: AffineMatrix, { x, y }: Point): Point {
  'worklet';
  return {
    x: matrix[0] * x + matrix[2] * y + matrix[4],
    y: matrix[1] * x + matrix[3] * y + matrix[5],
  };
}
