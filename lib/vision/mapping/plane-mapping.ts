import { createScaling, getDeterminant } from '@/lib/geometry/affine';
import {
  applyHomography,
  composeHomographies,
  invertHomography,
  toHomography,
} from '@/lib/geometry/homography';
import type { AffineMatrix, Homography, Point } from '@/types/geometry';

import {
  distortPoint,
  NO_DISTORTION,
  type RadialDistortion,
  undistortPoint,
} from './radial-distortion';

/**
 * How a camera sees the plane: a homography, then lens distortion. Both homographies use
 * undistorted pixels, so map points with `mapPlaneToImage` and `mapImageToPlane`.
 */
export interface PlaneMapping {
  imageToPlane: Homography;
  planeToImage: Homography;
  distortion: RadialDistortion;
}

/** `imageToPlane` must preserve orientation, as any view from above the plane does. */
export function createPlaneMapping(
  imageToPlane: Homography,
  distortion = NO_DISTORTION,
): PlaneMapping {
  return { imageToPlane, planeToImage: invertHomography(imageToPlane), distortion };
}

export function mapPlaneToImage(mapping: PlaneMapping, point: Point): Point {
  return distortPoint(mapping.distortion, applyHomography(mapping.planeToImage, point));
}

export function mapImageToPlane(mapping: PlaneMapping, point: Point): Point {
  return applyHomography(mapping.imageToPlane, undistortPoint(mapping.distortion, point));
}

/** Returns the mapping for the same image resized by `imageScale` (0.5 for half the width). */
export function rescaleMapping(mapping: PlaneMapping, imageScale: number): PlaneMapping {
  const { center, radiusPx } = mapping.distortion;
  return createPlaneMapping(
    composeHomographies(toHomography(createScaling(1 / imageScale)), mapping.imageToPlane),
    {
      ...mapping.distortion,
      center: { x: center.x * imageScale, y: center.y * imageScale },
      radiusPx: radiusPx * imageScale,
    },
  );
}

/** Returns the mapping from the same image to another coordinate frame on the plane. */
export function transformPlane(mapping: PlaneMapping, planeToNewPlane: AffineMatrix): PlaneMapping {
  return createPlaneMapping(
    composeHomographies(mapping.imageToPlane, toHomography(planeToNewPlane)),
    mapping.distortion,
  );
}

/** Returns the affine transform that matches `mapImageToPlane` around `imagePoint`. */
export function linearizeImageToPlane(mapping: PlaneMapping, imagePoint: Point): AffineMatrix {
  const { x, y } = imagePoint;
  const origin = mapImageToPlane(mapping, imagePoint);
  const right = mapImageToPlane(mapping, { x: x + 1, y });
  const below = mapImageToPlane(mapping, { x, y: y + 1 });
  const a = right.x - origin.x;
  const b = right.y - origin.y;
  const c = below.x - origin.x;
  const d = below.y - origin.y;
  return [a, b, c, d, origin.x - a * x - c * y, origin.y - b * x - d * y];
}

/** Returns the side of the square that has the same area on the plane as the pixel `imagePoint`. */
export function getMmPerPixel(mapping: PlaneMapping, imagePoint: Point): number {
  return Math.sqrt(Math.abs(getDeterminant(linearizeImageToPlane(mapping, imagePoint))));
}
