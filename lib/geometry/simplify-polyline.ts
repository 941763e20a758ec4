import type { Point } from '@/types/geometry';

/**
 * Returns the index of the last point that one chord from `startIndex` can reach. Each point passed
 * narrows the range of slopes, relative to the first segment, that stay within `tolerance` of it.
 */
function findChordEnd(points: readonly Point[], startIndex: number, tolerance: number): number {
  const { x: startX, y: startY } = points[startIndex];
  const axisX = points[startIndex + 1].x - startX;
  const axisY = points[startIndex + 1].y - startY;
  // The axis is not normalized, so every length below is multiplied by its length.
  let previousAlong = axisX * axisX + axisY * axisY;
  const halfWidth = tolerance * Math.sqrt(previousAlong);
  let maxSlope = halfWidth / previousAlong;
  let minSlope = -maxSlope;

  const pointCount = points.length;
  for (let index = startIndex + 2; index < pointCount; index++) {
    const point = points[index];
    const deltaX = point.x - startX;
    const deltaY = point.y - startY;
    const along = deltaX * axisX + deltaY * axisY;
    const slope = (deltaY * axisX - deltaX * axisY) / along;
    if (along <= previousAlong || slope < minSlope || slope > maxSlope) return index - 1;

    const slopeMargin = halfWidth / along;
    if (slope - slopeMargin > minSlope) minSlope = slope - slopeMargin;
    if (slope + slopeMargin < maxSlope) maxSlope = slope + slopeMargin;
    previousAlong = along;
  }
  return pointCount - 1;
}

/**
 * Returns the first and last of `points`, and enough others to stay within `tolerance` of all. This
 * is cone intersection, which takes one pass where Douglas-Peucker takes about ten.
 */
export function simplifyPolyline(points: readonly Point[], tolerance: number): Point[] {
  const keptPoints = points.slice(0, 1);
  let index = 0;
  while (index < points.length - 1) {
    index = findChordEnd(points, index, tolerance);
    keptPoints.push(points[index]);
  }
  return keptPoints;
}
