import fc from 'fast-check';

import { matchPoint, parsePath, pointArbitrary } from '@/testing/outlines';

import { createTranslation } from './affine';
import {
  applyHomography,
  composeHomographies,
  fitHomography,
  invertHomography,
  toHomography,
} from './homography';

const PERSPECTIVE = [2, 0.1, 30, -0.2, 1.5, 40, 0.0005, 0.0002, 1];

test('a point is divided by its weight', () => {
  expect(applyHomography([1, 0, 0, 0, 1, 0, 0.01, 0, 1], { x: 100, y: 40 })).toEqual({
    x: 50,
    y: 20,
  });
});

test('homographies compose in the order given', () => {
  const matrix = composeHomographies(toHomography(createTranslation(-5, -6)), PERSPECTIVE);
  expect(applyHomography(matrix, { x: 5, y: 6 })).toEqual(matchPoint(30, 40));
});

test('the inverse maps any point back', () => {
  fc.assert(
    fc.property(pointArbitrary, (point) => {
      const mapped = applyHomography(PERSPECTIVE, point);
      expect(applyHomography(invertHomography(PERSPECTIVE), mapped)).toEqual(
        matchPoint(point.x, point.y),
      );
    }),
  );
});

test('a fit to four corners maps the centre to where the diagonals cross', () => {
  const matrix = fitHomography(parsePath('0,0 2,0 2,2 0,2'), parsePath('-10,0 10,0 30,40 -30,40'));
  expect(applyHomography(matrix, { x: 1, y: 1 })).toEqual(matchPoint(0, 10));
});

test('a fit to more than four pairs recovers the homography', () => {
  const sources = parsePath('10,10 4000,0 4000,3000 0,3000 1500,900 300,2000');
  const matrix = fitHomography(
    sources,
    sources.map((point) => applyHomography(PERSPECTIVE, point)),
  );
  expect(matrix.map((entry) => entry / matrix[8])).toEqual(
    PERSPECTIVE.map((entry) => expect.closeTo(entry, 7)),
  );
});
