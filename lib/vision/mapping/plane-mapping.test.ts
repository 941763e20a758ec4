import fc from 'fast-check';

import { createScaling } from '@/lib/geometry/affine';
import { getDistance } from '@/lib/geometry/point';

import {
  createPlaneMapping,
  getMmPerPixel,
  mapImageToPlane,
  mapPlaneToImage,
  rescaleMapping,
  transformPlane,
} from './plane-mapping';
import { distortPoint } from './radial-distortion';

const distortion = { center: { x: 2000, y: 1500 }, radiusPx: 1800, k1: 0.03, k2: -0.02 };
const mapping = createPlaneMapping([0.25, 0.01, -40, -0.02, 0.27, 15, 1e-5, 4e-5, 1], distortion);
const imagePoints = fc.record({
  x: fc.integer({ min: 0, max: 4000 }),
  y: fc.integer({ min: 0, max: 3000 }),
});

it('maps a pixel to the plane and back', () => {
  fc.assert(
    fc.property(imagePoints, (point) => {
      const roundTrip = mapPlaneToImage(mapping, mapImageToPlane(mapping, point));
      expect(getDistance(roundTrip, point)).toBeLessThan(0.001);
    }),
  );
});

it('maps a reduced image to the same plane points', () => {
  fc.assert(
    fc.property(imagePoints, ({ x, y }) => {
      const planePoint = mapImageToPlane(rescaleMapping(mapping, 0.25), { x: x / 4, y: y / 4 });
      expect(getDistance(planePoint, mapImageToPlane(mapping, { x, y }))).toBeLessThan(1e-6);
    }),
  );
});

it('does not fold back far beyond the fitted radius', () => {
  const distortedXs = [3000, 3800, 3801, 6000, 20_000].map(
    (x) => distortPoint(distortion, { x, y: 1500 }).x,
  );
  expect(distortedXs).toEqual([...distortedXs].sort((first, second) => first - second));
});

it('reports the pixel size in the units of a transformed plane', () => {
  const plain = createPlaneMapping([0.25, 0, 0, 0, 0.25, 0, 0, 0, 1]);
  expect(getMmPerPixel(transformPlane(plain, createScaling(10)), { x: 5, y: 9 })).toBeCloseTo(2.5);
});
