import { toDegrees } from '@/lib/geometry/angle';
import { applyHomography, composeHomographies, invertHomography } from '@/lib/geometry/homography';
import { clamp } from '@/lib/geometry/scalar';
import type { Homography, Point } from '@/types/geometry';

import { getCrossProduct, getDotProduct, type Vector3 } from './vector3';

/**
 * A camera in plane space, which is right-handed and in millimetres: x right and y down as seen
 * from above, and z into the plane. A camera above the plane has a negative z.
 */
export interface PinholePose {
  positionMm: Vector3;
  /** The unit vector along the optical axis. */
  forward: Vector3;
  /** The unit vector towards the top of the image, perpendicular to `forward`. */
  up: Vector3;
}

/** In the units of the image, which can be pixels or layout points. */
export interface PinholeIntrinsics {
  focalLengthX: number;
  focalLengthY: number;
  principalPoint: Point;
}

/** Returns K·[r1 r2 t]. Its homogeneous weight is a point's depth along the optical axis. */
export function getPlaneToImage(
  { positionMm, forward, up }: PinholePose,
  { focalLengthX, focalLengthY, principalPoint }: PinholeIntrinsics,
): Homography {
  const right = getCrossProduct(forward, up);
  const down = getCrossProduct(forward, right);
  // prettier-ignore
  const planeToCamera: Homography = [
    right[0], right[1], -getDotProduct(right, positionMm),
    down[0], down[1], -getDotProduct(down, positionMm),
    forward[0], forward[1], -getDotProduct(forward, positionMm),
  ];
  // prettier-ignore
  const cameraToImage: Homography = [
    focalLengthX, 0, principalPoint.x,
    0, focalLengthY, principalPoint.y,
    0, 0, 1,
  ];
  return composeHomographies(planeToCamera, cameraToImage);
}

/** Returns the plane point seen at `imagePoint`, or null if that is at or above the horizon. */
export function findPlanePoint(planeToImage: Homography, imagePoint: Point): Point | null {
  const point = applyHomography(invertHomography(planeToImage), imagePoint);
  const depth = planeToImage[6] * point.x + planeToImage[7] * point.y + planeToImage[8];
  return Number.isFinite(depth) && depth > 0 ? point : null;
}

/** Returns the angle between the optical axis and straight down. */
export function getTiltDeg({ forward }: PinholePose): number {
  return toDegrees(Math.acos(clamp(forward[2], -1, 1)));
}
