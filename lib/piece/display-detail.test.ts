import { formatPathData } from '@/lib/geometry/path-data';
import { createCircle, getDistancesToPath, HALF_BODICE, parsePath } from '@/testing/outlines';

import { getDisplayPathData, selectMarkerPoints } from './display-detail';

const DENSE_CIRCLE = createCircle(100, 1000);
const WHOLE_VIEW = { minX: -200, minY: -200, maxX: 200, maxY: 200 };

test('a short path is drawn with its exact curves', () => {
  expect(getDisplayPathData(HALF_BODICE, true, 0.1)).toBe(formatPathData(HALF_BODICE, true));
});

test.each([0.05, 0.5, 5])('a long path is drawn within 0.2 view points at scale %f', (scale) => {
  const data = getDisplayPathData(DENSE_CIRCLE, true, scale);
  const polygon = parsePath(data.slice(1, -1).replaceAll(' ', ',').replaceAll('L', ' '));
  expect(Math.max(...getDistancesToPath(DENSE_CIRCLE, polygon)) * scale).toBeLessThan(0.2);
});

test('a short path has a marker on every point', () => {
  expect(selectMarkerPoints(HALF_BODICE, WHOLE_VIEW, 0.01)).toEqual(HALF_BODICE);
});

test('curve points whose markers would overlap are thinned out', () => {
  expect(selectMarkerPoints(DENSE_CIRCLE, WHOLE_VIEW, 1)).toHaveLength(84);
});

test('a corner keeps its marker however close its neighbours are', () => {
  const points = DENSE_CIRCLE.map(({ x, y }, index) => ({ x, y, isCurve: index !== 1 }));
  expect(selectMarkerPoints(points, WHOLE_VIEW, 1)).toContain(points[1]);
});

test('close up, exactly the visible points have markers', () => {
  expect(selectMarkerPoints(DENSE_CIRCLE, { ...WHOLE_VIEW, minX: 90 }, 20)).toEqual(
    DENSE_CIRCLE.filter(({ x }) => x >= 90),
  );
});
