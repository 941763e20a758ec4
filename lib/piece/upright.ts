import { least } from 'd3-array';

import { composeAffine, createRotation, createTranslation } from '@/lib/geometry/affine';
import { listEnclosingRectangles } from '@/lib/geometry/enclosing-rectangle';
import { getDirectionDeg } from '@/lib/geometry/point';
import type { Point } from '@/types/geometry';
import type { PieceShape } from '@/types/piece';

import { flattenOutline, getOutlineCentroid } from './measure';
import { transformShape } from './transform';

/** Sides that differ by less than this are equal within capture error, so either may be vertical. */
const SQUARE_TOLERANCE_MM = 1;

/** Returns the rotation, within ±90°, that makes a line in `directionDeg` vertical. */
function getRotationToVertical(directionDeg: number): number {
  const rotationDeg = 90 - directionDeg;
  return rotationDeg - 180 * Math.round(rotationDeg / 180);
}

function getRotationOfLongSide(polygon: readonly Point[]): number {
  const rectangles = listEnclosingRectangles(polygon);
  const smallest = least(rectangles, ({ width, height }) => width * height);
  if (!smallest) return 0;
  const { width, height, angleDeg } = smallest;
  const widthRotationDeg = getRotationToVertical(angleDeg);
  const isSquare = Math.abs(width - height) < SQUARE_TOLERANCE_MM;
  const isWidthVertical = isSquare ? Math.abs(widthRotationDeg) <= 45 : width > height;
  return isWidthVertical ? widthRotationDeg : getRotationToVertical(angleDeg + 90);
}

/**
 * Moves the centroid to the origin and makes the grainline vertical or, without one, the long side
 * of the smallest enclosing rectangle.
 */
export function orientUpright<Shape extends PieceShape>(shape: Shape): Shape {
  const grainline = shape.lines.find((line) => line.kind === 'grainline')?.points;
  const rotationDeg = grainline
    ? getRotationToVertical(getDirectionDeg(grainline[0], grainline[grainline.length - 1]))
    : getRotationOfLongSide(flattenOutline(shape.outline));
  const centroid = getOutlineCentroid(shape.outline);
  return transformShape(
    shape,
    composeAffine(createTranslation(-centroid.x, -centroid.y), createRotation(rotationDeg)),
  );
}
