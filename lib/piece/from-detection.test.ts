import { parsePath } from '@/testing/outlines';
import { createRectangle } from '@/testing/pieces';

import { createShapeFromDetection } from './from-detection';

const detected = {
  outline: createRectangle(200, 300),
  notches: [],
  drillHoles: [],
  grainline: null,
};

test('the outline and the image are kept in their frame', () => {
  const image = { path: 'front.jpg' };
  expect(createShapeFromDetection(detected, image)).toEqual({
    outline: detected.outline,
    lines: [],
    marks: [],
    image,
  });
});

test('notches and drill holes become marks', () => {
  const marked = {
    ...detected,
    notches: [{ x: 0, y: 150, angleDeg: -90 }],
    drillHoles: [{ x: 5, y: 6 }],
  };
  expect(createShapeFromDetection(marked, null).marks).toMatchObject([
    { kind: 'notch', x: 0, y: 150, angleDeg: 270 },
    { kind: 'drill', x: 5, y: 6 },
  ]);
});

test('the grainline becomes a line', () => {
  const grainline = parsePath('0,-50 0,50');
  expect(createShapeFromDetection({ ...detected, grainline }, null).lines).toMatchObject([
    { kind: 'grainline', points: grainline, closed: false },
  ]);
});
