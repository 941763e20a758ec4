import { createCircle } from '@/testing/outlines';
import { tapPoints } from '@/testing/traces';

import { closeShape, selectTool } from './actions';
import {
  canClose,
  canFinish,
  canUndo,
  findSnapTarget,
  findTraceViolation,
  getLastPoint,
} from './selectors';
import { EMPTY_TRACE } from './trace';

const segment = tapPoints('outline', '0,0 100,0');
const triangle = tapPoints('outline', '0,100', segment);
const figureEight = tapPoints('outline', '0,0 100,100 100,0 0,100');

test('only an open path of three points can be closed', () => {
  expect([segment, triangle, closeShape(triangle)].map(canClose)).toEqual([false, true, false]);
});

test('an outline of three points can be finished with any tool selected', () => {
  expect([segment, selectTool(triangle, 'drill')].map(canFinish)).toEqual([false, true]);
});

test('undo applies to the selected tool', () => {
  expect([triangle, selectTool(triangle, 'seam')].map(canUndo)).toEqual([true, false]);
});

test.each([
  ['an open outline', segment, { x: 100, y: 0 }],
  ['a closed outline', closeShape(triangle), null],
  ['half a grainline', tapPoints('grainline', '5,5'), { x: 5, y: 5 }],
  ['a whole grainline', tapPoints('grainline', '5,5 5,90'), null],
  ['a notch', tapPoints('notch', '5,5'), null],
])('the start of the next segment after %s', (_name, trace, expected) => {
  expect(getLastPoint(trace)).toEqual(expected);
});

test('the reticle snaps to the first point within 5 mm', () => {
  expect([5, 5.1].map((x) => findSnapTarget(triangle, { x, y: 0 }))).toEqual([
    { x: 0, y: 0 },
    null,
  ]);
});

test('the reticle does not snap before the path can be closed', () => {
  expect(findSnapTarget(segment, { x: 0, y: 0 })).toBeNull();
});

test('a closed figure eight reports its crossing', () => {
  expect(findTraceViolation(closeShape(figureEight))).toEqual({
    message: 'Outline crosses itself',
    point: { x: 50, y: 50 },
  });
});

test('one stray point among 5,000 is reported', () => {
  const points = createCircle(4000, 5000);
  points[1000] = { x: -5000, y: 0 };
  const trace = closeShape({ ...EMPTY_TRACE, outline: { points, closed: false } });
  expect(findTraceViolation(trace).message).toBe('Outline crosses itself');
});
