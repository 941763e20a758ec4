import { createCircle, parsePath } from '@/testing/outlines';
import { createRectangle } from '@/testing/pieces';

import { measureOutline } from './measure';

test.each([
  ['clockwise', createRectangle(200, 300)],
  ['anticlockwise', createRectangle(200, 300).reverse()],
])('a rectangle traced %s has exact measurements', (_name, outline) => {
  expect(measureOutline(outline)).toEqual({
    widthMm: 200,
    heightMm: 300,
    perimeterMm: 1000,
    areaMm2: 60_000,
  });
});

test('the perimeter follows curves', () => {
  expect(measureOutline(createCircle(100, 36)).perimeterMm).toBeCloseTo(200 * Math.PI, 1);
});

test('the size includes a curve that bulges past its points', () => {
  expect(measureOutline(parsePath('0,0~ 100,0~ 100,100~ 0,100~')).widthMm).toBeCloseTo(125, 1);
});
