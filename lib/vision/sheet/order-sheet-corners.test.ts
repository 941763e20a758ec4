import fc from 'fast-check';

import { getBoundsCorners } from '@/lib/geometry/bounds';
import { getDistance } from '@/lib/geometry/point';
import { mapImageToPlane, mapPlaneToImage } from '@/lib/vision/mapping/plane-mapping';
import { createView } from '@/testing/plane-views';

import { orderSheetCorners } from './order-sheet-corners';

const photoSize = { width: 4000, height: 3000 };
const corners = getBoundsCorners({ minX: 500, minY: 500, maxX: 1900, maxY: 1500 });

it('orders corners clockwise from any order', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray([...corners], { minLength: 4 }), (shuffled) => {
      expect(orderSheetCorners(shuffled, photoSize)).toEqual(corners);
    }),
  );
});

it('puts the long side of a Letter sheet first, even where perspective makes it the shorter', () => {
  const sheet = getBoundsCorners({ minX: -100, minY: -80, maxX: 179.4, maxY: 135.9 });
  const poses = fc.record({ rollDeg: fc.nat(359), tiltDeg: fc.nat(55) });
  fc.assert(
    fc.property(poses, (pose) => {
      const { mapping } = createView({ ...photoSize, ...pose, pixelsPerMm: 5 });
      const photographed = sheet.map((corner) => mapPlaneToImage(mapping, corner));

      const [start, end] = orderSheetCorners(photographed, photoSize);

      const lengthMm = getDistance(mapImageToPlane(mapping, start), mapImageToPlane(mapping, end));
      expect(lengthMm).toBeCloseTo(279.4);
    }),
  );
});

it.each([
  ['a concave shape', [...corners.slice(0, 3), { x: 1600, y: 800 }]],
  ['three corners in a line', [...corners.slice(0, 3), { x: 1200, y: 1000 }]],
  ['two corners at one point', [...corners.slice(0, 3), corners[0]]],
  ['a tiny rectangle', getBoundsCorners({ minX: 0, minY: 0, maxX: 70, maxY: 50 })],
  ['three corners', corners.slice(0, 3)],
])('refuses %s', (_name, points) => {
  expect(orderSheetCorners(points, photoSize)).toBeNull();
});
