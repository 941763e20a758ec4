import fc from 'fast-check';

import { applyAffine } from '@/lib/geometry/affine';
import { matchPoint } from '@/testing/outlines';

import {
  fitViewport,
  getContentOffset,
  getContentToView,
  getUncoveredMargin,
  getVisibleBounds,
  moveViewport,
  toContentPoint,
  toViewPoint,
} from './viewport';

const VIEW_SIZE = { width: 400, height: 800 };
const PADDING = { top: 100, bottom: 200, horizontal: 20 };
const VIEWPORT = { x: 100, y: 200, scale: 2 };

const coordinateArbitrary = fc.integer({ min: -2000, max: 2000 });
const pointArbitrary = fc.record({ x: coordinateArbitrary, y: coordinateArbitrary });
const scaleArbitrary = fc.double({ min: 0.02, max: 24, noNaN: true });
const viewportArbitrary = fc.record({
  x: coordinateArbitrary,
  y: coordinateArbitrary,
  scale: scaleArbitrary,
});

test('toContentPoint inverts the content-to-view matrix', () => {
  fc.assert(
    fc.property(viewportArbitrary, pointArbitrary, (viewport, point) => {
      const viewPoint = applyAffine(getContentToView(viewport), point);
      expect(toContentPoint(viewport, viewPoint)).toEqual(matchPoint(point.x, point.y));
    }),
  );
});

describe('moveViewport', () => {
  test('keeps the content under the fingers, also at the zoom limits', () => {
    const motionArbitrary = fc.record({
      start: pointArbitrary,
      current: pointArbitrary,
      scale: scaleArbitrary,
    });
    fc.assert(
      fc.property(viewportArbitrary, motionArbitrary, (viewport, motion) => {
        const contentPoint = toContentPoint(viewport, motion.start);
        expect(toViewPoint(moveViewport(viewport, motion), contentPoint)).toEqual(
          matchPoint(motion.current.x, motion.current.y),
        );
      }),
    );
  });

  test.each([
    [0, 0.02],
    [1000, 24],
  ])('limits a pinch by %d to the scale %d', (scale, expected) => {
    const point = { x: 0, y: 0 };

    expect(moveViewport(VIEWPORT, { start: point, current: point, scale }).scale).toBe(expected);
  });
});

describe('fitViewport', () => {
  test.each([
    ['wide', { minX: 0, minY: 0, maxX: 720, maxY: 200 }, { x: 20, y: 300, scale: 0.5 }],
    ['tall', { minX: 0, minY: 0, maxX: 50, maxY: 250 }, { x: 150, y: 100, scale: 2 }],
  ])('centres %s content inside the padding', (_description, bounds, expected) => {
    expect(fitViewport(bounds, VIEW_SIZE, PADDING)).toEqual(expected);
  });

  test('gives a finite scale for a single point', () => {
    expect(fitViewport({ minX: 5, minY: 5, maxX: 5, maxY: 5 }, VIEW_SIZE, PADDING).scale).toBe(24);
  });

  test('keeps content visible in a view that is smaller than its padding', () => {
    const bounds = { minX: 0, minY: 0, maxX: 100, maxY: 100 };

    expect(fitViewport(bounds, { width: 400, height: 250 }, PADDING).scale).toBe(0.24);
  });
});

test('a touch offset is converted to content units', () => {
  const motion = { start: { x: 10, y: 10 }, current: { x: 50, y: -10 } };

  expect(getContentOffset(VIEWPORT, motion)).toEqual({ x: 20, y: -10 });
});

test.each([
  ['pan', { ...VIEWPORT, x: 70 }, 30],
  ['zoom out', { ...VIEWPORT, scale: 1 }, 300],
  ['zoom in', { ...VIEWPORT, scale: 3 }, -50],
])(
  'the uncovered margin after a %s is the widest of the four sides',
  (_description, live, expected) => {
    expect(getUncoveredMargin(VIEWPORT, live, VIEW_SIZE)).toBe(expected);
  },
);

test('the visible bounds include the margin', () => {
  expect(getVisibleBounds(VIEWPORT, VIEW_SIZE, 20)).toEqual({
    minX: -60,
    minY: -110,
    maxX: 160,
    maxY: 310,
  });
});
