import fc from 'fast-check';

import { matchPoint, pointArbitrary } from '@/testing/outlines';

import {
  applyAffine,
  composeAffine,
  createRotation,
  createScaling,
  createTranslation,
  getDeterminant,
  invertAffine,
} from './affine';

test('a positive rotation turns +x towards +y', () => {
  expect(applyAffine(createRotation(90), { x: 1, y: 0 })).toEqual(matchPoint(0, 1));
});

test('transforms compose in the order given', () => {
  const matrix = composeAffine(createTranslation(1, 2), createScaling(10, 100));
  expect(applyAffine(matrix, { x: 1, y: 1 })).toEqual({ x: 20, y: 300 });
});

test('a reflection has a negative determinant', () => {
  expect(getDeterminant(createScaling(-2, 3))).toBe(-6);
});

test('the inverse undoes any invertible transform', () => {
  const matrices = fc
    .array(fc.integer({ min: -9, max: 9 }), { minLength: 6, maxLength: 6 })
    .filter((matrix) => getDeterminant(matrix) !== 0);
  fc.assert(
    fc.property(matrices, pointArbitrary, (matrix, point) => {
      expect(applyAffine(invertAffine(matrix), applyAffine(matrix, point))).toEqual(
        matchPoint(point.x, point.y),
      );
    }),
  );
});
