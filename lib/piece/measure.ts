import { getBounds, getBoundsSize } from '@/lib/geometry/bounds';
import { flattenPath } from '@/lib/geometry/path';
import { getCentroid, getSignedArea } from '@/lib/geometry/polygon';
import {
  createPolylineProjector,
  getPolylineLength,
  type Projection,
} from '@/lib/geometry/polyline';
import { memoizeByIdentity } from '@/lib/memoize';
import type { Bounds, PathPoint, Point } from '@/types/geometry';

interface Measurements {
  widthMm: number;
  heightMm: number;
  perimeterMm: number;
  areaMm2: number;
}

export const flattenOutline = memoizeByIdentity(
  (outline: readonly PathPoint[]): readonly PathPoint[] => flattenPath(outline, true),
);

export const getOutlineBounds = memoizeByIdentity((outline: readonly PathPoint[]): Bounds =>
  getBounds(flattenOutline(outline)),
);

/** Positive for a clockwise outline. */
export const getSignedOutlineArea = memoizeByIdentity((outline: readonly PathPoint[]): number =>
  getSignedArea(flattenOutline(outline)),
);

/** Returns the origin for an empty outline. */
export function getOutlineCentroid(outline: readonly PathPoint[]): Point {
  return outline.length > 0 ? getCentroid(flattenOutline(outline)) : { x: 0, y: 0 };
}

const getOutlineProjector = memoizeByIdentity((outline: readonly PathPoint[]) =>
  createPolylineProjector(flattenOutline(outline), true),
);

/** The result refers to the segments of `flattenOutline(outline)`, which must not be empty. */
export function projectOntoOutline(target: Point, outline: readonly PathPoint[]): Projection {
  return getOutlineProjector(outline)(target);
}

/** Width and height are along the axes of the piece's local frame. */
export const measureOutline = memoizeByIdentity((outline: readonly PathPoint[]): Measurements => {
  const polygon = flattenOutline(outline);
  const { width, height } = getBoundsSize(getOutlineBounds(outline));
  return {
    widthMm: width,
    heightMm: height,
    perimeterMm: getPolylineLength(polygon, true),
    areaMm2: Math.abs(getSignedOutlineArea(outline)),
  };
});
