import { cross, range } from 'd3-array';

import { createScaling } from '@/lib/geometry/affine';
import { getDistance } from '@/lib/geometry/point';
import {
  mapImageToPlane,
  mapPlaneToImage,
  transformPlane,
} from '@/lib/vision/mapping/plane-mapping';
import { createView } from '@/testing/plane-views';

import { calibrateLattice, fitLattice } from './fit-lattice';

const PITCH_MM = 10;
const POSE = { width: 4000, height: 3000, pixelsPerMm: 5, tiltDeg: 10 };
const mapping = transformPlane(createView(POSE).mapping, createScaling(1 / PITCH_MM));

/** Returns a lattice whose crossings are displaced by up to 0.3 mm, as on a mat that is not flat. */
function createUnevenLattice(columns, rows) {
  const crossings = cross(columns, rows, (x, y) => ({
    site: { x, y },
    imagePoint: mapPlaneToImage(mapping, {
      x: x + 0.03 * Math.sin(x / 2),
      y: y + 0.03 * Math.sin(y / 2),
    }),
  }));
  return fitLattice({ mapping, crossings });
}

/** Returns the error of a 500 mm diagonal through the centre of the view. */
function getLengthErrorMm(fitted) {
  const [start, end] = [-1, 1].map((sign) =>
    mapImageToPlane(fitted, mapPlaneToImage(mapping, { x: sign * 20, y: sign * 15 })),
  );
  return Math.abs(PITCH_MM * getDistance(start, end) - 500);
}

const createArMapping = (tiltErrorDeg) =>
  createView({ ...POSE, pixelsPerMm: 5.15, tiltDeg: POSE.tiltDeg + tiltErrorDeg }).mapping;

it("halves the error of a mat in one corner of the view with AR's perspective", () => {
  const lattice = createUnevenLattice(range(20, 33), range(12, 25));

  expect(getLengthErrorMm(calibrateLattice(lattice, createArMapping(0.3)))).toBeLessThan(
    getLengthErrorMm(lattice.mapping) / 2,
  );
});

it("follows a mat that fills the view even if AR's tilt is far off", () => {
  const lattice = createUnevenLattice(range(-36, 37, 3), range(-27, 28, 3));

  expect(getLengthErrorMm(calibrateLattice(lattice, createArMapping(8)))).toBeLessThan(0.3);
});
