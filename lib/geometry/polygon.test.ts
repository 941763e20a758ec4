import { polygonArea, polygonCentroid, polygonContains } from 'd3-polygon';
import fc from 'fast-check';

import { matchPoint, outlineArbitrary, parsePath, pointArbitrary } from '@/testing/outlines';
import { createRectangle } from '@/testing/pieces';

import { getArea, getCentroid, getSignedArea, isPointInPolygon } from './polygon';

const toPair = ({ x, y }) => [x, y];

test('a clockwise polygon has a positive area', () => {
  expect(getSignedArea(createRectangle(20, 30))).toBe(600);
});

test('the centroid of collinear points is their midpoint', () => {
  expect(getCentroid(parsePath('0,0 10,0 40,0'))).toEqual({ x: 20, y: 0 });
});

test('the area agrees with d3-polygon', () => {
  fc.assert(
    fc.property(outlineArbitrary, (polygon) => {
      expect(getArea(polygon)).toBeCloseTo(Math.abs(polygonArea(polygon.map(toPair))), 5);
    }),
  );
});

test('the centroid agrees with d3-polygon', () => {
  fc.assert(
    fc.property(outlineArbitrary, (polygon) => {
      expect(getCentroid(polygon)).toEqual(matchPoint(...polygonCentroid(polygon.map(toPair))));
    }),
  );
});

test('containment agrees with d3-polygon', () => {
  fc.assert(
    fc.property(outlineArbitrary, pointArbitrary, (polygon, offset) => {
      const point = { x: polygon[0].x + offset.x / 5, y: polygon[0].y + offset.y / 5 };
      expect(isPointInPolygon(point, polygon)).toBe(
        polygonContains(polygon.map(toPair), toPair(point)),
      );
    }),
  );
});
