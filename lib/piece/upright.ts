import { least } from 'd3-array';

import { composeAffine, createRotation, createTranslation } from '@/lib/geometry/affine';
import { getBounds, getBoundsSize } from '@/lib/geometry/bounds';
import { listEnclosingRectangles } from '@/lib/geometry/enclosing-rectangle';
import { getDirectionDeg } from '@/lib/geometry/point';
import { getCentroid } from '@/lib/geometry/polygon';
import type { Point } from '@/types/geometry';
import type { PieceShape } from '@/types/piece';

import { approximatePath } from './approximate-path';
import { flattenOutline } from './measure';
import { transformShape } from './transform';

/** Sides that differ by less than this are equal within capture error, so either may be vertical. */
const SQUARE_TOLERANCE_MM = 1;

const MAX_EXACT_POINT_COUNT = 1000;
/** As a fraction of the outline's size. It turns the long side by about 0.02°. */
const RELATIVE_TOLERANCE = 2e-4;

/** Returns the rotation, within ±90°, that makes a line in `directionDeg` vertical. */
function getRotationToVertical(directionDeg: number): number {
  const rotationDeg = 90 - directionDeg;
  return rotationDeg - 180 * Math.round(rotationDeg / 180);
}

/** A trace is oriented at every tap, so a very long one is approximated. Saving centres it exactly. */
function getOrientationPolygon(outline: PieceShape['outline']): readonly Point[] {
  if (outline.length <= MAX_EXACT_POINT_COUNT) return flattenOutline(outline);
  const { width, height } = getBoundsSize(getBounds(outline));
  return approximatePath(outline, true, Math.max(width, height) * RELATIVE_TOLERANCE);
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
  const polygon = getOrientationPolygon(shape.outline);
  const grainline = shape.lines.find((line) => line.kind === 'grainline')?.points;
  const rotationDeg = grainline
    ? getRotationToVertical(getDirectionDeg(grainline[0], grainline[grainline.length - 1]))
    : getRotationOfLongSide(polygon);
  const centroid = polygon.length > 0 ? getCentroid(polygon) : { x: 0, y: 0 };
  return transformShape(
    shape,
    composeAffine(createTranslation(-centroid.x, -centroid.y), createRotation(rotationDeg)),
  );
}
