import { getDistance } from '@/lib/geometry/point';
import { getPolylineLength, type Projection } from '@/lib/geometry/polyline';
import { flattenOutline, measureOutline, projectOntoOutline } from '@/lib/piece/measure';
import type { PathPoint, Point } from '@/types/geometry';

interface OutlineMeasurement {
  /** The shorter way along the outline, as a polyline from the first point to the second. */
  path: Point[];
  lengthMm: number;
  /** The length of the longer way round. */
  otherLengthMm: number;
  straightMm: number;
}

/** Returns the part of `polygon` from `start` to `end`, in the order of its vertices. */
function getForwardPath(polygon: readonly Point[], start: Projection, end: Projection): Point[] {
  const doesWrap = end.segmentIndex + end.fraction < start.segmentIndex + start.fraction;
  const vertices = doesWrap
    ? [...polygon.slice(start.segmentIndex + 1), ...polygon.slice(0, end.segmentIndex + 1)]
    : polygon.slice(start.segmentIndex + 1, end.segmentIndex + 1);
  return [start.point, ...vertices, end.point].map(({ x, y }) => ({ x, y }));
}

/** Measures between the points of `outline`, which must not be empty, nearest to the two given. */
export function measureAlongOutline(
  outline: readonly PathPoint[],
  first: Point,
  second: Point,
): OutlineMeasurement {
  const polygon = flattenOutline(outline);
  const { perimeterMm } = measureOutline(outline);
  const start = projectOntoOutline(first, outline);
  const end = projectOntoOutline(second, outline);
  const forwardPath = getForwardPath(polygon, start, end);
  const path =
    getPolylineLength(forwardPath, false) <= perimeterMm / 2
      ? forwardPath
      : getForwardPath(polygon, end, start).reverse();
  const lengthMm = getPolylineLength(path, false);
  const straightMm = getDistance(start.point, end.point);
  return { path, lengthMm, otherLengthMm: perimeterMm - lengthMm, straightMm };
}
