import { min } from 'd3-array';
import { polygonArea, polygonHull } from 'd3-polygon';

import { listEnclosingRectangles } from '@/lib/geometry/enclosing-rectangle';
import { blurRing } from '@/lib/geometry/moving-average';
import { getDistance } from '@/lib/geometry/point';
import { getArea, getCentroid } from '@/lib/geometry/polygon';
import { getPolylineLength } from '@/lib/geometry/polyline';
import type { Point } from '@/types/geometry';

export const MIN_PIECE_AREA_MM2 = 50 * 50;

/** A collar stand is wider than this, and a cord or a pen is narrower. */
export const MIN_PIECE_WIDTH_MM = 15;

/** A weight's height takes its outline this far from a circle, and its shadow spoils part of it. */
const MAX_RADIAL_DEVIATION = 0.07;
const MIN_CIRCULAR_SHARE = 0.62;

const STAIRCASE_RADIUS_PX = 3;
const ROUGHNESS_RADIUS_PX = 10;

/** Smoothing takes about this much length off the corners of any outline. */
const CORNER_ALLOWANCE_PX = 20;

/** Returns the short side of the rectangle with this area and perimeter, or else of the square. */
export function getEquivalentWidth(area: number, perimeter: number): number {
  const discriminant = (perimeter / 4) ** 2 - area;
  return discriminant > 0 ? perimeter / 4 - Math.sqrt(discriminant) : Math.sqrt(area);
}

/** `scale` shrinks the limits, for an outline that is not yet measured precisely. */
export function isPieceSized(outlineMm: readonly Point[], scale = 1): boolean {
  const areaMm2 = getArea(outlineMm);
  const widthMm = getEquivalentWidth(areaMm2, getPolylineLength(outlineMm, true));
  return areaMm2 >= MIN_PIECE_AREA_MM2 * scale ** 2 && widthMm >= MIN_PIECE_WIDTH_MM * scale;
}

export function isRound(outline: readonly Point[]): boolean {
  const center = getCentroid(outline);
  const radius = Math.sqrt(getArea(outline) / Math.PI);
  const pointsOnCircle = outline.filter(
    (point) => Math.abs(getDistance(center, point) / radius - 1) < MAX_RADIAL_DEVIATION,
  );
  return pointsOnCircle.length >= MIN_CIRCULAR_SHARE * outline.length;
}

/** Returns the area of the convex hull of `points` over that of their smallest rectangle. */
export function getRectangularity(points: readonly Point[]): number {
  const hull = polygonHull(points.map(({ x, y }) => [x, y]));
  if (!hull) return 0;
  const rectangles = listEnclosingRectangles(hull.map(([x, y]) => ({ x, y })));
  return polygonArea(hull) / (min(rectangles, ({ width, height }) => width * height) ?? Infinity);
}

/** Returns the share of a contour's length that is due to small wiggles. A cut edge has none. */
export function getRoughness(contourPx: readonly Point[]): number {
  const fineLengthPx = getPolylineLength(blurRing(contourPx, STAIRCASE_RADIUS_PX), true);
  const smoothLengthPx = getPolylineLength(blurRing(contourPx, ROUGHNESS_RADIUS_PX), true);
  return (fineLengthPx - smoothLengthPx - CORNER_ALLOWANCE_PX) / fineLengthPx;
}
