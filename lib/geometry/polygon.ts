import type { Point } from '@/types/geometry';

import { getBounds, getBoundsCenter } from './bounds';

/** Below this area a polygon is a line segment, and the centroid formula divides by zero. */
const DEGENERATE_AREA = 1e-6;

/** Shoelace formula. With y down, the result is positive for a clockwise polygon. */
export function getSignedArea(polygon: readonly Point[]): number {
  let doubleArea = 0;
  let start = polygon[polygon.length - 1];
  for (let index = 0; index < polygon.length; index++) {
    const end = polygon[index];
    doubleArea += start.x * end.y - end.x * start.y;
    start = end;
  }
  return doubleArea / 2;
}

export function getArea(polygon: readonly Point[]): number {
  return Math.abs(getSignedArea(polygon));
}

/** Returns the area centroid, or the centre of the bounds if the polygon has no area. */
export function getCentroid(polygon: readonly Point[]): Point {
  const signedArea = getSignedArea(polygon);
  if (Math.abs(signedArea) < DEGENERATE_AREA) return getBoundsCenter(getBounds(polygon));
  let sumX = 0;
  let sumY = 0;
  let start = polygon[polygon.length - 1];
  for (let index = 0; index < polygon.length; index++) {
    const end = polygon[index];
    const crossProduct = start.x * end.y - end.x * start.y;
    sumX += (start.x + end.x) * crossProduct;
    sumY += (start.y + end.y) * crossProduct;
    start = end;
  }
  return { x: sumX / (6 * signedArea), y: sumY / (6 * signedArea) };
}

/** Even-odd ray casting. */
export function isPointInPolygon({ x, y }: Point, polygon: readonly Point[]): boolean {
  'worklet';
  let isInside = false;
  let start = polygon[polygon.length - 1];
  for (let index = 0; index < polygon.length; index++) {
    const end = polygon[index];
    const spansRay = start.y > y !== end.y > y;
    if (spansRay && x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y)) {
      isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}
