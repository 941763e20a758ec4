import type { Point } from '@/types/geometry';

/** A connected set of superpixels. Lengths count pixel sides. */
export interface Region {
  labels: number[];
  areaPx: number;
  perimeterPx: number;
  /** The part of the perimeter that lies on the image border. */
  borderLengthPx: number;
  /** The index of the region's first pixel in row-major order. */
  firstPixel: number;
  /** Log levels, summed over the area. */
  red: number;
  green: number;
  blue: number;
  /** Sums of `lengthPx` and `difference` over the boundaries that were removed inside it. */
  innerLengthPx: number;
  innerDifference: number;
  boundaries: Map<Region, Boundary>;
}

/** The sides that two regions share. Each sum is of log levels, `second` minus `first`. */
export interface Boundary {
  first: Region;
  second: Region;
  lengthPx: number;
  /** Differences between the superpixels that meet at each side. */
  wideRed: number;
  wideGreen: number;
  wideBlue: number;
  /** The magnitudes of those differences, which do not cancel out. */
  difference: number;
  /** Differences between the pixels 1.5 px from each side. */
  narrowRed: number;
  narrowGreen: number;
  narrowBlue: number;
}

/** A region adjacency graph. */
export interface RegionGraph {
  width: number;
  height: number;
  labels: Int32Array;
  /** The entry for `BORDER_LABEL` is not in `regions`, and has no boundaries. */
  regionsByLabel: Region[];
  regions: Set<Region>;
}

export function forEachBoundary(graph: RegionGraph, visit: (boundary: Boundary) => void): void {
  graph.regions.forEach((region) =>
    region.boundaries.forEach((boundary) => {
      if (boundary.first === region) visit(boundary);
    }),
  );
}

function addBoundary(target: Boundary, source: Boundary): void {
  const sign = target.first === source.first ? 1 : -1;
  target.lengthPx += source.lengthPx;
  target.wideRed += sign * source.wideRed;
  target.wideGreen += sign * source.wideGreen;
  target.wideBlue += sign * source.wideBlue;
  target.difference += source.difference;
  target.narrowRed += sign * source.narrowRed;
  target.narrowGreen += sign * source.narrowGreen;
  target.narrowBlue += sign * source.narrowBlue;
  source.lengthPx = 0;
}

/**
 * Merges the regions on either side of `boundary`, and returns the one that remains. Every boundary
 * that leaves the graph gets a `lengthPx` of 0, and `onExtend` receives each one that grew.
 */
export function removeBoundary(
  graph: RegionGraph,
  boundary: Boundary,
  onExtend?: (extended: Boundary) => void,
): Region {
  const isFirstLarger = boundary.first.areaPx >= boundary.second.areaPx;
  const target = isFirstLarger ? boundary.first : boundary.second;
  const source = isFirstLarger ? boundary.second : boundary.first;
  target.areaPx += source.areaPx;
  target.perimeterPx += source.perimeterPx - 2 * boundary.lengthPx;
  target.borderLengthPx += source.borderLengthPx;
  target.firstPixel = Math.min(target.firstPixel, source.firstPixel);
  target.innerLengthPx += source.innerLengthPx + boundary.lengthPx;
  target.innerDifference += source.innerDifference + boundary.difference;
  target.red += source.red;
  target.green += source.green;
  target.blue += source.blue;
  source.labels.forEach((label) => {
    target.labels.push(label);
    graph.regionsByLabel[label] = target;
  });
  graph.regions.delete(source);
  boundary.lengthPx = 0;
  source.boundaries.forEach((moved, neighbor) => {
    neighbor.boundaries.delete(source);
    if (neighbor === target) return;
    if (moved.first === source) moved.first = target;
    else moved.second = target;
    const existing = target.boundaries.get(neighbor);
    if (existing) {
      addBoundary(existing, moved);
      onExtend?.(existing);
    } else {
      target.boundaries.set(neighbor, moved);
      neighbor.boundaries.set(target, moved);
    }
  });
  return target;
}

export function getNeighbors(region: Region): Region[] {
  return [...region.boundaries.keys()];
}

/** Returns null for a point on or beyond the image border. */
export function findRegionAt(graph: RegionGraph, { x, y }: Point): Region | null {
  const isInside = x >= 1 && y >= 1 && x < graph.width - 1 && y < graph.height - 1;
  return isInside ? graph.regionsByLabel[graph.labels[(y | 0) * graph.width + (x | 0)]] : null;
}

/** Whether `surface` borders most of `region`. */
export function isLyingOn(region: Region, surface: Region): boolean {
  return (region.boundaries.get(surface)?.lengthPx ?? 0) > region.perimeterPx / 2;
}
