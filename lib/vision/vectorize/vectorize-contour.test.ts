import fc from 'fast-check';

import { subdividePolyline } from '@/lib/geometry/arc-length';
import { flattenPath } from '@/lib/geometry/path';
import { findSelfIntersection } from '@/lib/geometry/self-intersection';
import { PANEL, toPoints } from '@/testing/render-piece';

import { smoothContour } from './smooth-contour';
import { vectorizeContour } from './vectorize-contour';

/** Vectorizes the polygon `corners` after `displace` has moved each of its dense points. */
function vectorizePolygon(corners, displace = (point) => point) {
  const ring = subdividePolyline(corners, true, 1);
  const cornerIndices = corners.map((corner) =>
    ring.findIndex(({ x, y }) => x === corner.x && y === corner.y),
  );
  return vectorizeContour(smoothContour({ ring: ring.map(displace), cornerIndices }));
}

test('gives a frayed straight edge no points between its corners', () => {
  const fray = ({ x, y }, index) => ({
    x: x + 0.3 * Math.sin(index ** 2),
    y: y + 0.3 * Math.cos(index ** 2),
  });
  expect(vectorizePolygon(PANEL, fray)).toHaveLength(4);
});

test('gives an edge that bows by 0.8 mm one curve point', () => {
  const bow = ({ x, y }) => ({ x, y: y === 20 ? y - 0.8 * (1 - ((x - 90) / 70) ** 2) : y });
  expect(vectorizePolygon(PANEL, bow).filter((point) => point.isCurve)).toHaveLength(1);
});

test('never crosses itself, even if the sides of a dart were measured as crossing', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.1, max: 3, noNaN: true }), (overlapMm) => {
      const dart = toPoints([85, 20], [90 + overlapMm, 100], [90 - overlapMm, 100], [95, 20]);
      const outline = vectorizePolygon([PANEL[0], ...dart, ...PANEL.slice(1)]);
      expect(findSelfIntersection(flattenPath(outline, true))).toBeNull();
    }),
    { numRuns: 15 },
  );
});
