import { maxIndex, range, sort } from 'd3-array';

import {
  fitLine,
  getLinePoint,
  getSignedDistance,
  type InfiniteLine,
  intersectLines,
} from '@/lib/geometry/line';
import { interpolatePoints } from '@/lib/geometry/point';
import { type RgbaImage, sampleColor } from '@/lib/vision/image/rgba-image';
import type { Point, Quadrilateral } from '@/types/geometry';

/** The part of a side that defines a corner. Paper curls, so the rest of it would mislead. */
const SIDE_FRACTIONS = range(0.03, 0.35, 0.01);

/** Of the photo's longer side: a few pixels of the reduced image that was segmented. */
const SEARCH_RADIUS_RATIO = 0.012;

/** Half the width of an edge in a sharp photo. */
const EDGE_RADIUS_PX = 2;

/** The share of edge points that each refit keeps, which drops glare and things on the edge. */
const KEPT_RATIOS = [0.85, 0.7, 0.6];

/** Returns the strongest colour step on the normal of `side` through its origin. */
function locateEdge(pixels: RgbaImage, side: InfiniteLine): Point {
  const radiusPx = Math.ceil(SEARCH_RADIUS_RATIO * Math.max(pixels.width, pixels.height));
  const colors = new Float32Array(6);
  const getStep = (offsetPx: number): number => {
    const before = getLinePoint(side, 0, offsetPx - 1);
    const after = getLinePoint(side, 0, offsetPx + 1);
    sampleColor(pixels, before.x, before.y, colors, 0);
    sampleColor(pixels, after.x, after.y, colors, 3);
    return Math.hypot(colors[0] - colors[3], colors[1] - colors[4], colors[2] - colors[5]);
  };
  const peakPx = maxIndex(range(-radiusPx, radiusPx + 1), getStep) - radiusPx;
  let stepSum = Number.EPSILON;
  let momentSum = 0;
  for (let offsetPx = -EDGE_RADIUS_PX; offsetPx <= EDGE_RADIUS_PX; offsetPx++) {
    const step = getStep(peakPx + offsetPx);
    stepSum += step;
    momentSum += step * offsetPx;
  }
  return getLinePoint(side, 0, peakPx + momentSum / stepSum);
}

/** Fits the edge that leaves `corner` towards `neighbor`, by least trimmed squares. */
function fitSideNear(pixels: RgbaImage, corner: Point, neighbor: Point): InfiniteLine {
  const { direction } = fitLine([corner, neighbor]);
  const points = SIDE_FRACTIONS.map((fraction) =>
    locateEdge(pixels, { origin: interpolatePoints(corner, neighbor, fraction), direction }),
  );
  return KEPT_RATIOS.reduce((line, keptRatio) => {
    const byDistance = sort(points, (point) => Math.abs(getSignedDistance(line, point)));
    return fitLine(byDistance.slice(0, Math.round(keptRatio * points.length)));
  }, fitLine(points));
}

/** Moves each of `corners` to the sub-pixel intersection of the two edges beside it. */
export function refineCorners(pixels: RgbaImage, corners: Quadrilateral): Point[] {
  return corners.map(
    (corner, index) =>
      intersectLines(
        fitSideNear(pixels, corner, corners[(index + 1) % 4]),
        fitSideNear(pixels, corner, corners[(index + 3) % 4]),
      ) ?? corner,
  );
}
