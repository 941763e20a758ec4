import { solve } from 'ml-matrix';

import type { AffineMatrix, Homography, Point } from '@/types/geometry';

import {
  applyAffine,
  composeAffine,
  createScaling,
  createTranslation,
  invertAffine,
} from './affine';
import { getBounds, getBoundsCenter, getBoundsSize } from './bounds';

export function applyHomography(matrix: Homography, { x, y }: Point): Point {
  'worklet';
  const weight = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / weight,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / weight,
  };
}

export function toHomography([a, b, c, d, e, f]: AffineMatrix): Homography {
  return [a, c, e, b, d, f, 0, 0, 1];
}

function createHomography(getEntry: (row: number, column: number) => number): Homography {
  // prettier-ignore
  return [
    getEntry(0, 0), getEntry(0, 1), getEntry(0, 2),
    getEntry(1, 0), getEntry(1, 1), getEntry(1, 2),
    getEntry(2, 0), getEntry(2, 1), getEntry(2, 2),
  ];
}

/** Returns the transform that applies `matrices` in the order given. */
export function composeHomographies(...matrices: Homography[]): Homography {
  return matrices.reduce((first, second) =>
    createHomography(
      (row, column) =>
        second[row * 3] * first[column] +
        second[row * 3 + 1] * first[column + 3] +
        second[row * 3 + 2] * first[column + 6],
    ),
  );
}

/** Inverts by the adjugate method. */
export function invertHomography(matrix: Homography): Homography {
  const getEntry = (row: number, column: number): number => matrix[(row % 3) * 3 + (column % 3)];
  const getCofactor = (row: number, column: number): number =>
    getEntry(row + 1, column + 1) * getEntry(row + 2, column + 2) -
    getEntry(row + 1, column + 2) * getEntry(row + 2, column + 1);
  const determinant =
    matrix[0] * getCofactor(0, 0) + matrix[1] * getCofactor(0, 1) + matrix[2] * getCofactor(0, 2);
  return createHomography((row, column) => getCofactor(column, row) / determinant);
}

function createNormalization(points: readonly Point[]): AffineMatrix {
  const bounds = getBounds(points);
  const center = getBoundsCenter(bounds);
  const { width, height } = getBoundsSize(bounds);
  return composeAffine(
    createTranslation(-center.x, -center.y),
    createScaling(2 / Math.max(width, height)),
  );
}

/**
 * Fits the homography from `sources` to `targets` by the normalized direct linear transform.
 * Requires at least four pairs in general position.
 */
export function fitHomography(sources: readonly Point[], targets: readonly Point[]): Homography {
  const sourceNormalization = createNormalization(sources);
  const targetNormalization = createNormalization(targets);
  const coefficients: number[][] = [];
  const constants: number[][] = [];
  sources.forEach((source, index) => {
    const { x, y } = applyAffine(sourceNormalization, source);
    const target = applyAffine(targetNormalization, targets[index]);
    coefficients.push(
      [x, y, 1, 0, 0, 0, -target.x * x, -target.x * y],
      [0, 0, 0, x, y, 1, -target.y * x, -target.y * y],
    );
    constants.push([target.x], [target.y]);
  });
  const entries = [...solve(coefficients, constants).to1DArray(), 1];
  return composeHomographies(
    toHomography(sourceNormalization),
    createHomography((row, column) => entries[row * 3 + column]),
    toHomography(invertAffine(targetNormalization)),
  );
}
