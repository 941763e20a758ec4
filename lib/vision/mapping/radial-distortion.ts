import type { Homography, Point } from '@/types/geometry';

/**
 * The Brown radial lens model. A point at distance `r × radiusPx` from `center` moves away from it
 * by the factor `1 + k1·r² + k2·r⁴`. Beyond `radiusPx` the distorted distance continues along its
 * tangent, because the polynomial folds back where it was not fitted.
 */
export interface RadialDistortion {
  center: Point;
  radiusPx: number;
  k1: number;
  k2: number;
}

export const NO_DISTORTION: RadialDistortion = {
  center: { x: 0, y: 0 },
  radiusPx: Number.MAX_SAFE_INTEGER,
  k1: 0,
  k2: 0,
};

/** Inverts 5% of distortion to within 0.001 px on a 12 MP image. */
const UNDISTORTION_ITERATION_COUNT = 6;

export function getRadiiToPixels({ center, radiusPx }: RadialDistortion): Homography {
  return [radiusPx, 0, center.x, 0, radiusPx, center.y, 0, 0, 1];
}

function getDistortionFactor({ k1, k2 }: RadialDistortion, squaredRadius: number): number {
  if (squaredRadius <= 1) return 1 + (k1 + k2 * squaredRadius) * squaredRadius;
  return 1 + 3 * k1 + 5 * k2 - (2 * k1 + 4 * k2) / Math.sqrt(squaredRadius);
}

export function distortPoint(distortion: RadialDistortion, point: Point): Point {
  const { center, radiusPx } = distortion;
  const offsetX = point.x - center.x;
  const offsetY = point.y - center.y;
  const squaredRadius = (offsetX * offsetX + offsetY * offsetY) / (radiusPx * radiusPx);
  const factor = getDistortionFactor(distortion, squaredRadius);
  return { x: center.x + offsetX * factor, y: center.y + offsetY * factor };
}

/** Inverts `distortPoint` by fixed-point iteration. */
export function undistortPoint(distortion: RadialDistortion, point: Point): Point {
  const { center, radiusPx, k1, k2 } = distortion;
  if (k1 === 0 && k2 === 0) return point;
  const offsetX = point.x - center.x;
  const offsetY = point.y - center.y;
  const squaredRadius = (offsetX * offsetX + offsetY * offsetY) / (radiusPx * radiusPx);
  let factor = 1;
  for (let iteration = 0; iteration < UNDISTORTION_ITERATION_COUNT; iteration++) {
    factor = getDistortionFactor(distortion, squaredRadius / (factor * factor));
  }
  return { x: center.x + offsetX / factor, y: center.y + offsetY / factor };
}
