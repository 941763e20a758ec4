import { least } from 'd3-array';

import { getDistance } from '@/lib/geometry/point';
import type { Point } from '@/types/geometry';
import type { PieceShape } from '@/types/piece';

import { projectOntoOutline } from './measure';

/** Returns the corner or mark within `radiusMm` of `point`, else the edge there, else `point`. */
export function snapMeasurePoint(
  { outline, marks }: PieceShape,
  point: Point,
  radiusMm: number,
): Point {
  const landmarks: Point[] = [
    ...outline.filter(({ isCurve }) => !isCurve),
    ...marks.filter(({ kind }) => kind !== 'label'),
  ];
  const landmark = least(landmarks, (candidate) => getDistance(candidate, point));
  if (landmark && getDistance(landmark, point) <= radiusMm) return { x: landmark.x, y: landmark.y };
  const projection = projectOntoOutline(point, outline);
  return projection.distance <= radiusMm ? projection.point : point;
}
