import { getDistance } from '@/lib/geometry/point';
import { getSignedArea } from '@/lib/geometry/polygon';
import type { Point } from '@/types/geometry';

import type { Region, RegionGraph } from './region-graph';

/** The midpoint of a pixel side on a region's outer contour. */
export interface ContourPoint extends Point {
  outside: Region;
}

// East, south, west, north.
const STEPS_X = [1, 0, -1, 0];
const STEPS_Y = [0, 1, 0, -1];

/** A line of the mat that meets a piece of its own colour adds a spur of at most this size. */
const MAX_SPUR_WIDTH_PX = 2.5;
const MAX_SPUR_POINT_COUNT = 24;

/** Returns the index at which the contour returns from a spur that starts at `startIndex`, if any. */
function skipSpur(contour: readonly Point[], startIndex: number): number {
  const start = contour[startIndex];
  let endIndex = Math.min(startIndex + MAX_SPUR_POINT_COUNT, contour.length - 1);
  while (endIndex > startIndex + 4) {
    const excessPx = getDistance(start, contour[endIndex]) - MAX_SPUR_WIDTH_PX;
    if (excessPx <= 0 && getSignedArea(contour.slice(startIndex, endIndex + 1)) > 0) {
      return endIndex;
    }
    endIndex -= excessPx > 1 ? excessPx | 0 : 1;
  }
  return startIndex + 1;
}

function removeSpurs(contour: ContourPoint[]): ContourPoint[] {
  if (contour.length < 2 * MAX_SPUR_POINT_COUNT) return contour;
  const kept: ContourPoint[] = [];
  for (let index = 0; index < contour.length; index = skipSpur(contour, index)) {
    kept.push(contour[index]);
  }
  return kept;
}

/** Follows the outer contour of `region` clockwise, by crack following with 4-connectivity. */
function followCracks(
  { width, labels, regionsByLabel }: RegionGraph,
  region: Region,
): ContourPoint[] {
  const pixelSteps = [1, width, -1, -width];
  const contour: ContourPoint[] = [];
  let pixel = region.firstPixel;
  let direction = 0;
  do {
    const leftward = (direction + 3) % 4;
    contour.push({
      x: (pixel % width) + 0.5 + STEPS_X[leftward] / 2,
      y: ((pixel / width) | 0) + 0.5 + STEPS_Y[leftward] / 2,
      outside: regionsByLabel[labels[pixel + pixelSteps[leftward]]],
    });
    const ahead = pixel + pixelSteps[direction];
    const aheadLeft = ahead + pixelSteps[leftward];
    if (regionsByLabel[labels[ahead]] !== region) {
      direction = (direction + 1) % 4;
    } else if (regionsByLabel[labels[aheadLeft]] === region) {
      pixel = aheadLeft;
      direction = leftward;
    } else {
      pixel = ahead;
    }
  } while (pixel !== region.firstPixel || direction !== 0);
  return removeSpurs(contour);
}

const cachedContours = new WeakMap<Region, { key: string; contour: ContourPoint[] }>();

/** Returns the clockwise outer contour of `region`, without spurs. It must not be modified. */
export function traceContour(graph: RegionGraph, region: Region): ContourPoint[] {
  // A contour changes only when regions merge, or when its region is detached from the border.
  const key = `${graph.regions.size} ${region.borderLengthPx}`;
  let entry = cachedContours.get(region);
  if (entry?.key !== key) {
    entry = { key, contour: followCracks(graph, region) };
    cachedContours.set(region, entry);
  }
  return entry.contour;
}
