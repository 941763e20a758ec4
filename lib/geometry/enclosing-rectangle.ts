import { maxIndex } from 'd3-array';
import { polygonHull } from 'd3-polygon';

import type { Point, Size } from '@/types/geometry';

import { getDirectionDeg, getDistance } from './point';

interface OrientedSize extends Size {
  /** The direction in which `width` is measured. */
  angleDeg: number;
}

/** Returns a function that measures the extent of `hull` in a monotonically rotating direction. */
function createCaliper(hull: readonly Point[]): (directionX: number, directionY: number) => number {
  let index = -1;
  return (directionX, directionY) => {
    const getExtent = (vertexIndex: number): number => {
      const { x, y } = hull[vertexIndex % hull.length];
      return x * directionX + y * directionY;
    };
    if (index < 0) index = maxIndex(hull.keys(), getExtent);
    while (getExtent(index + 1) > getExtent(index)) index++;
    return getExtent(index);
  };
}

/**
 * Returns the enclosing rectangle on each edge of the convex hull of `points`, by rotating calipers.
 * The smallest of all enclosing rectangles is among them.
 */
export function listEnclosingRectangles(points: readonly Point[]): OrientedSize[] {
  const hull = polygonHull(points.map(({ x, y }) => [x, y]))?.map(([x, y]) => ({ x, y })) ?? [];
  const [measureFront, measureBack, measureRight, measureLeft] = Array.from({ length: 4 }, () =>
    createCaliper(hull),
  );
  return hull.flatMap((start, index) => {
    const end = hull[(index + 1) % hull.length];
    const length = getDistance(start, end);
    if (length === 0) return [];
    const cosine = (end.x - start.x) / length;
    const sine = (end.y - start.y) / length;
    return {
      angleDeg: getDirectionDeg(start, end),
      width: measureFront(cosine, sine) + measureBack(-cosine, -sine),
      height: measureRight(-sine, cosine) + measureLeft(sine, -cosine),
    };
  });
}
