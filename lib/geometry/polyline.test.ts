import fc from 'fast-check';

import { parsePath, pointArbitrary, outlineArbitrary } from '@/testing/outlines';

import { subdividePolyline } from './arc-length';
import { createPolylineProjector, getPolylineLength, projectOntoPolyline } from './polyline';

const TRIANGLE = parsePath('0,0 40,0 40,30');

test('only a closed polyline includes its closing segment', () => {
  expect([false, true].map((closed) => getPolylineLength(TRIANGLE, closed))).toEqual([70, 120]);
});

test('a point is projected onto the nearest segment', () => {
  expect(projectOntoPolyline({ x: 43, y: 15 }, TRIANGLE, false)).toEqual({
    point: { x: 40, y: 15 },
    distance: 3,
    segmentIndex: 1,
    fraction: 0.5,
  });
});

test('a projection stops at the end of an open polyline', () => {
  expect(projectOntoPolyline({ x: 40, y: 90 }, TRIANGLE, false).point).toEqual({ x: 40, y: 30 });
});

test.each(['3,4', '3,4 3,4'])('the polyline %s without length is a point', (text) => {
  expect(createPolylineProjector(parsePath(text), false)({ x: 0, y: 0 }).distance).toBe(5);
});

test('a projector agrees with the search through every segment', () => {
  fc.assert(
    fc.property(outlineArbitrary, fc.boolean(), pointArbitrary, (outline, closed, target) => {
      const polyline = subdividePolyline(outline, false, 1);
      expect(createPolylineProjector(polyline, closed)(target).distance).toBeCloseTo(
        projectOntoPolyline(target, polyline, closed).distance,
        9,
      );
    }),
  );
});
