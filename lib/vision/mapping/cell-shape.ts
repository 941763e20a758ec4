import { range } from 'd3-array';

import {
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  type Vector3,
} from '@/lib/camera/vector3';
import { toDegrees } from '@/lib/geometry/angle';
import type { Homography, Size } from '@/types/geometry';

/** A phone's main camera, 26 mm equivalent, as a fraction of the image diagonal. */
export const TYPICAL_FOCAL_LENGTH_RATIO = 0.6;

/** From the ultra-wide camera (0.5×) to a 4× zoom. */
const ZOOM_OCTAVES = range(-1, 2, 1 / 16);

/** The real shape of the plane's unit cell, if the photo was taken at a given zoom. */
interface CellShape {
  /** The base-2 logarithm of the zoom factor. */
  zoomOctaves: number;
  /** The side along the plane's x axis over the side along its y axis. */
  aspectRatio: number;
  /** How far the angle between the sides is from a right angle. */
  skewDeg: number;
  /** The angle between the camera's axis and the plane's normal. */
  tiltDeg: number;
}

/**
 * Back-projects the plane's axes through a centred pinhole camera, once for each focal length that
 * a phone may have.
 */
export function getPossibleCellShapes(planeToImage: Homography, imageSize: Size): CellShape[] {
  const { width, height } = imageSize;
  return ZOOM_OCTAVES.map((zoomOctaves) => {
    const focalLengthPx = TYPICAL_FOCAL_LENGTH_RATIO * Math.hypot(width, height) * 2 ** zoomOctaves;
    const [xAxis, yAxis] = [0, 1].map((column): Vector3 => {
      const depth = planeToImage[6 + column];
      return [
        planeToImage[column] - (depth * width) / 2,
        planeToImage[3 + column] - (depth * height) / 2,
        depth * focalLengthPx,
      ];
    });
    const normal = normalizeVector(getCrossProduct(xAxis, yAxis));
    const cosine = getDotProduct(normalizeVector(xAxis), normalizeVector(yAxis));
    return {
      zoomOctaves,
      aspectRatio: Math.hypot(...xAxis) / Math.hypot(...yAxis),
      skewDeg: Math.abs(toDegrees(Math.asin(cosine))),
      tiltDeg: toDegrees(Math.acos(Math.abs(normal[2]))),
    };
  });
}
