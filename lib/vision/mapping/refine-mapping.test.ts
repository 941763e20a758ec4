import { cross, range } from 'd3-array';

import { getDistance } from '@/lib/geometry/point';
import { createView } from '@/testing/plane-views';

import { getDistortionPriors } from './camera-priors';
import { mapPlaneToImage } from './plane-mapping';
import { createInitialMapping, refineMapping } from './refine-mapping';

const view = createView({ width: 4000, height: 3000, pixelsPerMm: 10, tiltDeg: 15, k1: 0.02 });
const planePoints = cross(range(-150, 151, 25), range(-100, 101, 25), (x, y) => ({ x, y }));
const normals = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
];

/** Fits `planePoints`, each misplaced by `getErrorPx`, and returns the fit's largest error. */
function getFitErrorPx(getErrorPx) {
  const constraints = planePoints.flatMap((planePoint, index) => {
    const { x, y } = mapPlaneToImage(view.mapping, planePoint);
    const imagePoint = { x: x + getErrorPx(index), y };
    return normals.map((normal) => ({ planePoint, imagePoint, normal, weight: 1 }));
  });
  const fitted = [200, 50, 10, 2, 1, 0.5].reduce(
    (mapping, outlierScalePx) =>
      refineMapping(mapping, constraints, { outlierScalePx, priors: getDistortionPriors(mapping) }),
    createInitialMapping([10, 0, 2000, 0, 10, 1500, 0, 0, 1], view),
  );
  return Math.max(
    ...planePoints.map((point) =>
      getDistance(mapPlaneToImage(fitted, point), mapPlaneToImage(view.mapping, point)),
    ),
  );
}

it('recovers perspective and lens distortion', () => {
  expect(getFitErrorPx(() => 0)).toBeLessThan(0.05);
});

it('ignores a fifth of the points that are far off', () => {
  expect(getFitErrorPx((index) => (index % 5 === 0 ? 40 : 0))).toBeLessThan(0.05);
});
