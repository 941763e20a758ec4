import { composeAffine, createRotation, createTranslation } from '@/lib/geometry/affine';
import { toRadians } from '@/lib/geometry/angle';
import { composeHomographies, toHomography } from '@/lib/geometry/homography';
import type { Homography, Point, Size } from '@/types/geometry';

/** Focal length over the long side of the image: a phone's 26 mm equivalent main camera. */
const RELATIVE_FOCAL_LENGTH = 0.75;

export interface CameraPlacement {
  /** The table point on the optical axis, in millimetres. */
  target: Point;
  /** From the lens to `target`. */
  distanceMm: number;
  /** From straight down. The top of the image is the far side. */
  tiltDeg: number;
  /** The clockwise rotation of the table in the image. */
  rollDeg: number;
}

export function getFocalLength({ width, height }: Size): number {
  return RELATIVE_FOCAL_LENGTH * Math.max(width, height);
}

/** Returns the pinhole projection of the table. Its weight is the depth in millimetres. */
export function getTableToImage(placement: CameraPlacement, imageSize: Size): Homography {
  const { target, distanceMm, tiltDeg, rollDeg } = placement;
  const focalLength = getFocalLength(imageSize);
  const tiltRad = toRadians(tiltDeg);
  return composeHomographies(
    toHomography(composeAffine(createTranslation(-target.x, -target.y), createRotation(rollDeg))),
    [1, 0, 0, 0, Math.cos(tiltRad), 0, 0, -Math.sin(tiltRad), distanceMm],
    [focalLength, 0, imageSize.width / 2, 0, focalLength, imageSize.height / 2, 0, 0, 1],
  );
}
