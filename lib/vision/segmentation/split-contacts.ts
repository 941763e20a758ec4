import { least, range } from 'd3-array';

import { getBounds } from '@/lib/geometry/bounds';
import { getDistance } from '@/lib/geometry/point';
import { getSignedArea, isPointInPolygon } from '@/lib/geometry/polygon';
import type { Point } from '@/types/geometry';

import { findRegionAt, type Region, type RegionGraph } from './region-graph';
import { BORDER_LABEL } from './superpixels';
import { traceContour } from './trace-contour';

/**
 * Two objects that touch leave a cusp at each end of the contact, whereas a strap or a tip has none.
 * This is the tangent of the smallest inward turn at a cusp, 55°.
 */
const MIN_CUSP_TANGENT = 1.43;
const CUSP_POINT_COUNT = 5;

/** A contour with more is too ragged for a piece, and would take quadratic time. */
const MAX_CUSP_COUNT = 200;

const MIN_HALF_POINT_COUNT = 20;

/** Of a piece's perimeter: how much of the image border the object that touches it may cover. */
const MAX_BORDER_SHARE = 0.08;

/** That object's perimeter over its length on the border, so that it is no deeper than it is wide. */
const MAX_OBJECT_PERIMETER_RATIO = 4;

type Halves<Vertex> = [shorter: Vertex[], longer: Vertex[]];

function findCuspIndices(contour: readonly Point[]): number[] {
  const { length } = contour;
  return range(length).filter((index) => {
    const { x, y } = contour[index];
    const previous = contour[(index + length - CUSP_POINT_COUNT) % length];
    const next = contour[(index + CUSP_POINT_COUNT) % length];
    const inwardCross = (y - previous.y) * (next.x - x) - (x - previous.x) * (next.y - y);
    const dot = (x - previous.x) * (next.x - x) + (y - previous.y) * (next.y - y);
    return inwardCross > 0 && inwardCross > MIN_CUSP_TANGENT * dot;
  });
}

/** Cuts a clockwise contour between two cusps whose halves `isValid` accepts, at the least width plus `getPenaltyPx`. */
function cutAtContact<Vertex extends Point>(
  contour: readonly Vertex[],
  maxWidthPx: number,
  isValid: (halves: Halves<Vertex>) => boolean,
  getPenaltyPx: (halves: Halves<Vertex>) => number = () => 0,
): Halves<Vertex> | null {
  if (contour.length < 2 * MIN_HALF_POINT_COUNT) return null;
  const cuspIndices = findCuspIndices(contour);
  if (cuspIndices.length > MAX_CUSP_COUNT) return null;
  let cheapest: Halves<Vertex> | null = null;
  let minCostPx = Infinity;
  for (const start of cuspIndices) {
    for (const end of cuspIndices) {
      const distancePx = getDistance(contour[start], contour[end]);
      if (end - start < MIN_HALF_POINT_COUNT || distancePx >= Math.min(maxWidthPx, minCostPx)) {
        continue;
      }
      const inner = contour.slice(start, end + 1);
      const outer = contour.slice(end).concat(contour.slice(0, start + 1));
      const halves: Halves<Vertex> = inner.length < outer.length ? [inner, outer] : [outer, inner];
      const costPx = distancePx + getPenaltyPx(halves);
      if (costPx >= minCostPx || !isValid(halves)) continue;
      cheapest = halves;
      minCostPx = costPx;
    }
  }
  return cheapest;
}

/** Separates pieces of at least `minAreaPx` that touch over less than `maxWidthPx`. */
export function splitTouchingPieces(
  contour: Point[],
  maxWidthPx: number,
  minAreaPx: number,
): Point[][] {
  const halves = cutAtContact(contour, maxWidthPx, (candidates) =>
    candidates.every((half) => getSignedArea(half) >= minAreaPx),
  );
  return halves?.flatMap((half) => splitTouchingPieces(half, maxWidthPx, minAreaPx)) ?? [contour];
}

function clearPolygon({ width, labels }: RegionGraph, polygon: readonly Point[]): void {
  const { minX, minY, maxX, maxY } = getBounds(polygon);
  for (let y = Math.floor(minY); y < maxY; y++) {
    for (let x = Math.floor(minX); x < maxX; x++) {
      if (isPointInPolygon({ x: x + 0.5, y: y + 0.5 }, polygon)) {
        labels[y * width + x] = BORDER_LABEL;
      }
    }
  }
}

/** If `region` reaches the image border only through an object that touches it, removes that object. */
export function detachFromBorder(graph: RegionGraph, region: Region, maxWidthPx: number): void {
  const { width, labels, regionsByLabel } = graph;
  const { borderLengthPx, perimeterPx } = region;
  if (borderLengthPx === 0 || borderLengthPx > MAX_BORDER_SHARE * perimeterPx) return;
  const halves = cutAtContact(
    traceContour(graph, region),
    Math.min(maxWidthPx, borderLengthPx),
    ([shorter, longer]) =>
      shorter.length < MAX_OBJECT_PERIMETER_RATIO * borderLengthPx &&
      getSignedArea(shorter) > 0 &&
      longer.every(({ outside }) => outside !== regionsByLabel[BORDER_LABEL]),
    // Of cuts of a similar width, this prefers the one that leaves no stub on the piece.
    ([, longer]) => longer.length / 2,
  );
  if (!halves) return;
  clearPolygon(graph, halves[0]);
  region.borderLengthPx = 0;

  // Tracing starts on the upper side of `firstPixel`, which may just have been cleared.
  const remainingPoints = halves[1].filter((point) => findRegionAt(graph, point) === region);
  const top = least(remainingPoints, ({ y }) => y) ?? halves[1][0];
  region.firstPixel = Math.floor(top.y) * width + Math.floor(top.x);
  while (regionsByLabel[labels[region.firstPixel - width]] === region) region.firstPixel -= width;
}
