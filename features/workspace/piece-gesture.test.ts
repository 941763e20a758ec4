import { getTouchMotion } from '@/lib/viewport/touch-motion';
import { matchPoint, parsePath } from '@/testing/outlines';
import { createRectangle } from '@/testing/pieces';

import {
  classifyDrag,
  findShapeAt,
  getRotateHandlePoint,
  ROTATE_HANDLE_OFFSET,
} from './piece-gesture';

const VIEWPORT = { x: 0, y: 0, scale: 1 };

function createHitShape(pieceId, placement = {}) {
  return {
    pieceId,
    placement: { posX: 0, posY: 0, rotationDeg: 0, ...placement },
    polygon: createRectangle(40, 400),
    topCenter: { x: 0, y: -200 },
  };
}

describe('findShapeAt', () => {
  test('follows the rotation and position of a piece', () => {
    const shapes = [createHitShape('collar', { posX: 500, rotationDeg: 45 })];

    expect(findShapeAt(shapes, { x: 600, y: -100 }, VIEWPORT)).toBe(shapes[0]);
    expect(findShapeAt(shapes, { x: 600, y: 100 }, VIEWPORT)).toBeUndefined();
  });

  test.each([
    ['the front piece where two overlap', 15, 'front'],
    ['a direct hit to a nearby piece in front', 5, 'back'],
  ])('prefers %s', (_description, x, expectedId) => {
    const shapes = [createHitShape('back'), createHitShape('front', { posX: 30 })];

    expect(findShapeAt(shapes, { x, y: 0 }, VIEWPORT).pieceId).toBe(expectedId);
  });

  test('has a tolerance in view points, so a narrow piece is hit when zoomed out', () => {
    const shapes = [createHitShape('collar')];

    expect(findShapeAt(shapes, { x: 100, y: 0 }, VIEWPORT)).toBeUndefined();
    expect(findShapeAt(shapes, { x: 100, y: 0 }, { ...VIEWPORT, scale: 0.1 })).toBe(shapes[0]);
  });

  test('hits a narrow piece from any distance within the tolerance', () => {
    const shapes = [createHitShape('collar')];

    expect(findShapeAt(shapes, { x: 35, y: 0 }, { ...VIEWPORT, scale: 0.1 })).toBe(shapes[0]);
  });
});

test('the rotate handle stays above the top of a rotated piece', () => {
  const { topCenter, placement } = createHitShape('collar', { posY: 50, rotationDeg: 90 });

  expect(getRotateHandlePoint(topCenter, placement, { ...VIEWPORT, scale: 2 })).toEqual(
    matchPoint(400 + ROTATE_HANDLE_OFFSET, 100),
  );
});

test('a twist without a selected piece rotates none', () => {
  const twist = getTouchMotion(parsePath('-50,0 50,0'), parsePath('0,-50 0,50'));

  expect(classifyDrag([createHitShape('collar')], null, twist, VIEWPORT)).toBeNull();
});
