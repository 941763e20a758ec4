import { composeHomographies } from '@/lib/geometry/homography';
import type { Point } from '@/types/geometry';

import { TYPICAL_FOCAL_LENGTH_RATIO } from './cell-shape';
import { linearizeImageToPlane, type PlaneMapping } from './plane-mapping';
import { getRadiiToPixels, type RadialDistortion } from './radial-distortion';

/** A phone corrects its lens to within a few percent, and k2 cancels most of k1 at the corners. */
const K1_DEVIATION = 0.04;
const TYPICAL_K2_PER_K1 = -0.8;
const K2_DEVIATION = 0.02;

/** The change of the horizon that half a degree of error in AR's tilt causes. */
const AR_HORIZON_DEVIATION = 0.007;

/** A mat's squares are square to within this, as a camera's pixels are. */
const MIN_ANISOTROPY_DEVIATION = 0.001;

/** A photo may be cropped or zoomed, so that its tilt predicts its foreshortening only roughly. */
const OPTICAL_CENTER_DEVIATION_RADII = 0.05;

const FOCAL_LENGTH_RADII = 2 * TYPICAL_FOCAL_LENGTH_RATIO;

/** A step of a fit: the homography [1 + a, b, c, d, 1 + e, f, g, h, 1] in image radii, then k1 and k2. */
export const STEP_PARAMETERS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h', 'k1', 'k2'] as const;

/** Says that the step's parameters, weighted by `terms`, sum to `value` give or take `deviation`. */
export interface Prior {
  terms: Partial<Record<(typeof STEP_PARAMETERS)[number], number>>;
  value: number;
  deviation: number;
}

/** Returns the vector h of the plane's horizon h·p + 1 = 0, with p in image radii from the centre. */
function getHorizon({ imageToPlane }: PlaneMapping, distortion: RadialDistortion): Point {
  const matrix = composeHomographies(getRadiiToPixels(distortion), imageToPlane);
  return { x: matrix[6] / matrix[8], y: matrix[7] / matrix[8] };
}

/** How far a metric tensor is from a uniform scale: along the image's axes, and along its diagonals. */
interface Anisotropy {
  stretch: number;
  shear: number;
}

function getAnisotropy(xx: number, xy: number, yy: number): Anisotropy {
  return { stretch: (xx - yy) / (xx + yy), shear: (2 * xy) / (xx + yy) };
}

function measureAnisotropy(mapping: PlaneMapping, imagePoint: Point): Anisotropy {
  const [a, b, c, d] = linearizeImageToPlane(mapping, imagePoint);
  return getAnisotropy(a * a + b * b, a * c + b * d, c * c + d * d);
}

function getAnisotropyPriors(
  mapping: PlaneMapping,
  expected: Anisotropy,
  expectedError: number,
): Prior[] {
  const { stretch, shear } = measureAnisotropy(mapping, mapping.distortion.center);
  const deviation = Math.hypot(MIN_ANISOTROPY_DEVIATION, expectedError);
  return [
    { terms: { a: 1, e: -1 }, value: stretch - expected.stretch, deviation },
    { terms: { b: 1, d: 1 }, value: shear - expected.shear, deviation },
  ];
}

export function getDistortionPriors({ distortion: { k1, k2 } }: PlaneMapping): Prior[] {
  return [
    { terms: { k1: 1 }, value: -k1, deviation: K1_DEVIATION },
    {
      terms: { k1: -TYPICAL_K2_PER_K1, k2: 1 },
      value: TYPICAL_K2_PER_K1 * k1 - k2,
      deviation: K2_DEVIATION,
    },
  ];
}

/** Expects the foreshortening that a pinhole camera has at the tilt of `mapping`. */
export function getPinholePriors(mapping: PlaneMapping): Prior[] {
  const horizon = getHorizon(mapping, mapping.distortion);
  const [x, y] = [FOCAL_LENGTH_RADII * horizon.x, FOCAL_LENGTH_RADII * horizon.y];
  const expectedError =
    OPTICAL_CENTER_DEVIATION_RADII * Math.hypot(horizon.x, horizon.y) + x * x + y * y;
  return getAnisotropyPriors(mapping, getAnisotropy(1 + x * x, x * y, 1 + y * y), expectedError);
}

/** Expects the perspective and the foreshortening of `arMapping`, but not its scale. */
export function getArPriors(mapping: PlaneMapping, arMapping: PlaneMapping): Prior[] {
  const { distortion } = mapping;
  const horizon = getHorizon(mapping, distortion);
  const { x, y } = getHorizon(arMapping, distortion);
  const expectedError = FOCAL_LENGTH_RADII ** 2 * Math.hypot(x, y) * AR_HORIZON_DEVIATION;
  return [
    { terms: { g: 1 }, value: horizon.x - x, deviation: AR_HORIZON_DEVIATION },
    { terms: { h: 1 }, value: horizon.y - y, deviation: AR_HORIZON_DEVIATION },
    ...getAnisotropyPriors(mapping, measureAnisotropy(arMapping, distortion.center), expectedError),
  ];
}
