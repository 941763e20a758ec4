import { least } from 'd3-array';

import { getBounds } from '@/lib/geometry/bounds';
import { getDistance } from '@/lib/geometry/point';
import { getSignedArea, isPointInPolygon } from '@/lib/geometry/polygon';
import type { Point } from '@/types/geometry';

import { findRegionAt, type Region, type RegionGraph } from './region-graph';
import { BORDER_LABEL } from './superpixels';
import { traceContour } from './trace-contour';

/** Two objects that touch leave a cusp at each end of the contact. A strap or a tip has none. */
const MIN_CUSP_TURN_DEG = 55;
const CUSP_POINT_COUNT = 5;

/** Of a piece's perimeter: how much of the image border the object that touches it may cover. */
const MAX_BORDER_SHARE = 0.08;

/** Over its length on the border: that object is a glimpse of something, no deeper than it is wide. */
const MAX_OBJECT_PERIMETER_RATIO = 4;

type Halves<Vertex> = [Vertex[], Vertex[]];

/**
 * Cuts a clockwise contour, whose points are at most a pixel apart, across its narrowest neck that
 * `isValid` accepts. Returns null if there is none within `maxWidthPx`.
 */
function cutAtNeck<Vertex extends Point>(
  contour: readonly Vertex[],
  maxWidthPx: number,
  minPointCount: number,
  isValid: (halves: Halves<Vertex>) => boolean,
): Halves<Vertex> | null {
  let narrowest: Halves<Vertex> | null = null;
  let widthPx = maxWidthPx;
  for (let start = 0; start < contour.length; start++) {
    const lastEnd = Math.min(contour.length - 1, contour.length + start - minPointCount);
    for (let end = start + minPointCount; end <= lastEnd; end++) {
      const distancePx = getDistance(contour[start], contour[end]);
      if (distancePx >= widthPx) {
        end += (distancePx - widthPx) | 0;
        continue;
      }
      const halves: Halves<Vertex> = [
        contour.slice(start, end + 1),
        [...contour.slice(end), ...contour.slice(0, start + 1)],
      ];
      if (!halves.every((half) => getSignedArea(half) > 0) || !isValid(halves)) {
        end += Math.ceil(widthPx);
        continue;
      }
      narrowest = halves;
      widthPx = distancePx;
    }
  }
  return narrowest;
}

/** Separates pieces of at least `minAreaPx` that touch over at most `maxWidthPx`. */
export function splitTouchingPieces(
  contour: Point[],
  maxWidthPx: number,
  minAreaPx: number,
): Point[][] {
  const minPointCount = Math.ceil(4 * Math.sqrt(minAreaPx));
  const halves = cutAtNeck(contour, maxWidthPx, minPointCount, (candidates) =>
    candidates.every((half) => getSignedArea(half) >= minAreaPx),
  );
  return halves?.flatMap((half) => splitTouchingPieces(half, maxWidthPx, minAreaPx)) ?? [contour];
}

/** If `region` reaches the image border only through an object that touches it, removes that object. */
export function detachFromBorder(graph: RegionGraph, region: Region, maxWidthPx: number): void {
  const { borderLengthPx, perimeterPx } = region;
  if (borderLengthPx === 0 || borderLengthPx > MAX_BORDER_SHARE * perimeterPx) return;
  const isInView = (half: { outside: Region }[]): boolean =>
    half.every(({ outside }) => outside !== graph.regionsByLabel[BORDER_LABEL]);
  const halves = cutAtNeck(
    traceContour(graph, region),
    Math.min(maxWidthPx, borderLengthPx),
    borderLengthPx,
    ([first, second]) =>
      isInView(first.length > second.length ? first : second) &&
      Math.min(first.length, second.length) < MAX_OBJECT_PERIMETER_RATIO * borderLengthPx,
  );
  if (!halves) return;

  const [removed, kept] = halves.sort((first, second) => first.length - second.length);
  const { minX, minY, maxX, maxY } = getBounds(removed);
  for (let y = Math.floor(minY); y < maxY; y++) {
    for (let x = Math.floor(minX); x < maxX; x++) {
      if (isPointInPolygon({ x: x + 0.5, y: y + 0.5 }, removed))
        graph.labels[y * graph.width + x] = BORDER_LABEL;
    }
  }
  // Tracing starts on the upper side of `firstPixel`, which may just have been removed.
  const top =
    least(
      kept.filter((point) => findRegionAt(graph, point) === region),
      ({ y }) => y,
    ) ?? kept[0];
  region.firstPixel = Math.floor(top.y) * graph.width + Math.floor(top.x);
  while (graph.regionsByLabel[graph.labels[region.firstPixel - graph.width]] === region)
    region.firstPixel -= graph.width;
  region.borderLengthPx = 0;
}
