import simplify from 'simplify-js';

import { getTurnDeg } from '@/lib/geometry/find-corners';
import { getLinePoint, getLineThrough, intersectLines } from '@/lib/geometry/line';
import { blurRing } from '@/lib/geometry/moving-average';
import { getDistance, interpolatePoints } from '@/lib/geometry/point';
import { getPolylineLength } from '@/lib/geometry/polyline';
import { getRingItem, sliceRing } from '@/lib/geometry/ring';
import { clamp } from '@/lib/geometry/scalar';
import type { PlaneView } from '@/lib/vision/image/plane-view';
import type { RgbaImage } from '@/lib/vision/image/rgba-image';
import { mapPlaneToImage } from '@/lib/vision/mapping/plane-mapping';
import type { Point } from '@/types/geometry';

// Lengths are in steps: the spacing of the coarse outline, which is about one segmentation pixel.
const SEARCH_RADIUS_STEPS = 2;
const TOLERANCE_STEPS = 0.35;
const MAX_CHAMFER_STEPS = 5;
const MAX_ROUNDING_STEPS = 8;

const PROFILE_SAMPLE_COUNT = 8;
const MIN_CORNER_TURN_DEG = 45;
const ROUNDING_PASS_COUNT = 2;

function isInImage({ width, height }: RgbaImage, { x, y }: Point): boolean {
  return x >= 0 && y >= 0 && x < width && y < height;
}

/** Returns where the colour changes on the way from `start` to `end`, as a fraction of it. */
function locateTransition(image: RgbaImage, start: Point, end: Point): number {
  if (!isInImage(image, start) || !isInImage(image, end)) return 0.5;
  const { width, data } = image;
  const first = ((start.y | 0) * width + (start.x | 0)) * 4;
  const last = ((end.y | 0) * width + (end.x | 0)) * 4;
  const red = data[first] - data[last];
  const green = data[first + 1] - data[last + 1];
  const blue = data[first + 2] - data[last + 2];
  const threshold =
    data[last] * red +
    data[last + 1] * green +
    data[last + 2] * blue +
    (red * red + green * green + blue * blue) / 2;
  const stepX = (end.x - start.x) / PROFILE_SAMPLE_COUNT;
  const stepY = (end.y - start.y) / PROFILE_SAMPLE_COUNT;
  // The peak of the running sum is the best-fitting step, which a printed or ruled line cannot move.
  let sum = 0;
  let maxSum = 0;
  let maxIndex = 0;
  for (let index = 1; index < PROFILE_SAMPLE_COUNT; index++) {
    const offset = (((start.y + stepY * index) | 0) * width + ((start.x + stepX * index) | 0)) * 4;
    const projection = data[offset] * red + data[offset + 1] * green + data[offset + 2] * blue;
    sum += projection > threshold ? 1 : -1;
    if (sum > maxSum) {
      maxSum = sum;
      maxIndex = index;
    }
  }
  // A step at either end means that a line, not the edge, is under that end.
  const isAtEnd = maxIndex === 0 || maxIndex === PROFILE_SAMPLE_COUNT - 1;
  return isAtEnd ? 0.5 : (maxIndex + 0.5) / PROFILE_SAMPLE_COUNT;
}

/** Moves each point along its normal to the edge in the full-size frame. */
function snapToEdge(
  { image, mapping }: PlaneView,
  outline: readonly Point[],
  radiusMm: number,
): Point[] {
  const pixels = image.readPixels();
  const normals = outline.map((origin, index) => {
    const { direction } = getLineThrough(
      getRingItem(outline, index - 2),
      getRingItem(outline, index + 2),
    );
    const inside = getLinePoint({ origin, direction }, 0, radiusMm);
    const outside = getLinePoint({ origin, direction }, 0, -radiusMm);
    const fraction = locateTransition(
      pixels,
      mapPlaneToImage(mapping, inside),
      mapPlaneToImage(mapping, outside),
    );
    return { inside, outside, fraction };
  });
  return normals.map(({ inside, outside, fraction }, index) => {
    const before = getRingItem(normals, index - 1).fraction;
    const after = getRingItem(normals, index + 1).fraction;
    const median = clamp(fraction, Math.min(before, after), Math.max(before, after));
    return interpolatePoints(inside, outside, median);
  });
}

/** Replaces each short side that cuts off a corner by the point where its two neighbours meet. */
function restoreCorners(polygon: readonly Point[], maxChamferMm: number): Point[] {
  const vertices = [...polygon];
  for (let index = vertices.length - 1; index >= 0 && vertices.length > 4; index--) {
    const [previous, start, end, next] = sliceRing(vertices, index - 1, index + 2);
    if (getDistance(start, end) > maxChamferMm) continue;
    const turnDeg = getTurnDeg(previous, start, end) + getTurnDeg(start, end, next);
    const corner = intersectLines(getLineThrough(previous, start), getLineThrough(end, next));
    if (
      !corner ||
      Math.abs(turnDeg) < MIN_CORNER_TURN_DEG ||
      getDistance(corner, start) > maxChamferMm
    ) {
      continue;
    }
    vertices[(index + 1) % vertices.length] = corner;
    vertices.splice(index, 1);
  }
  return vertices;
}

/** One pass of Chaikin's corner cutting, which leaves true corners and long sides as they are. */
function roundBends(polygon: readonly Point[], maxCutMm: number): Point[] {
  return polygon.flatMap((vertex, index) => {
    const previous = getRingItem(polygon, index - 1);
    const next = getRingItem(polygon, index + 1);
    if (Math.abs(getTurnDeg(previous, vertex, next)) >= MIN_CORNER_TURN_DEG) return vertex;
    return [previous, next].map((neighbor) =>
      interpolatePoints(vertex, neighbor, Math.min(0.25, maxCutMm / getDistance(vertex, neighbor))),
    );
  });
}

/** Makes a coarse clockwise outline fit to draw, for a small part of the cost of measuring it. */
export function cleanLiveOutline(view: PlaneView, outline: readonly Point[]): Point[] {
  const stepMm = getPolylineLength(outline, true) / outline.length;
  const edge = blurRing(snapToEdge(view, outline, SEARCH_RADIUS_STEPS * stepMm), 1);
  let polygon = restoreCorners(
    simplify(edge, TOLERANCE_STEPS * stepMm, true).slice(1),
    MAX_CHAMFER_STEPS * stepMm,
  );
  for (let pass = 0; pass < ROUNDING_PASS_COUNT; pass++) {
    polygon = roundBends(polygon, MAX_ROUNDING_STEPS * stepMm);
  }
  return polygon;
}
