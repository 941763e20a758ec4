import { greatest, min, sum } from 'd3-array';

import type { Point } from '@/types/geometry';

import { getMeanWidthPx } from './merge-regions';
import type { Partition } from './partition-image';
import { getColorDistance, hasSamePattern, isSameMaterial } from './region-color';
import {
  type Boundary,
  findRegionAt,
  getNeighbors,
  type Region,
  type RegionGraph,
  removeBoundary,
} from './region-graph';
import { traceContour } from './trace-contour';

/** Parts of one object differ from each other by less than this share of their contrast. */
const MAX_RELATIVE_COLOR_DISTANCE = 0.4;

/** A hard shadow is broader than a steel ruler, which has the same colour on white paper. */
const MIN_SHADOW_MEAN_WIDTH_MM = 28;

const JUNCTION_RADIUS_PX = 7;

/** Two broad regions that share less than this have no two distinct junctions. */
const MIN_BROAD_CONTACT_PX = 4 * JUNCTION_RADIUS_PX;

/** A narrow region that shares less of its perimeter with another only touches it. */
const MIN_CONTINUOUS_SHARE = 0.2;

/** A line that runs along a piece and then leaves it borders far more background than piece. */
const MIN_SHARED_TO_EXPOSED_RATIO = 0.6;
const MIN_STRIPE_SHARED_TO_EXPOSED_RATIO = 2;

/** Objects cover half of the area around a straight edge, and 0.75 around a concave right angle. */
const MAX_CONTINUOUS_COVERAGE = 0.62;

function getCoverage(graph: RegionGraph, center: Point, background: ReadonlySet<Region>): number {
  let coveredCount = 0;
  for (let y = 0.5 - JUNCTION_RADIUS_PX; y < JUNCTION_RADIUS_PX; y++) {
    for (let x = 0.5 - JUNCTION_RADIUS_PX; x < JUNCTION_RADIUS_PX; x++) {
      const region = findRegionAt(graph, { x: center.x + x, y: center.y + y });
      if (region && !background.has(region)) coveredCount++;
    }
  }
  return coveredCount / (2 * JUNCTION_RADIUS_PX) ** 2;
}

function isLongContact(region: Region, lengthPx: number, exposedLengthPx: number): boolean {
  const widthPx = getMeanWidthPx(region);
  // The silhouette of a narrower region is too small for `getCoverage` to measure.
  if (widthPx > JUNCTION_RADIUS_PX && lengthPx > Math.max(widthPx, MIN_BROAD_CONTACT_PX)) {
    return true;
  }
  return (
    lengthPx >= MIN_CONTINUOUS_SHARE * region.perimeterPx &&
    lengthPx >= MIN_SHARED_TO_EXPOSED_RATIO * exposedLengthPx
  );
}

/**
 * T-junction analysis. The silhouette runs straight past both ends of a printed stripe or of a hard
 * shadow, whereas it turns where one object overlaps another.
 */
function findContinuousBoundary(
  graph: RegionGraph,
  region: Region,
  background: ReadonlySet<Region>,
  candidates: readonly Boundary[],
): Boundary | undefined {
  const exposedLengthPx = sum(region.boundaries, ([neighbor, { lengthPx }]) =>
    background.has(neighbor) ? lengthPx : 0,
  );
  // The smaller region of a pair decides.
  const longCandidates = candidates.filter(
    ({ first, second, lengthPx }) =>
      isLongContact(region, lengthPx, exposedLengthPx) &&
      region.areaPx === Math.min(first.areaPx, second.areaPx),
  );
  if (longCandidates.length === 0) return undefined;
  const contour = traceContour(graph, region);
  const junctions = contour.flatMap((point, index) => {
    const next = contour[(index + 1) % contour.length];
    if (background.has(point.outside) === background.has(next.outside)) return [];
    return background.has(point.outside)
      ? { ...point, outside: next.outside }
      : { ...next, outside: point.outside };
  });
  return longCandidates.find((boundary) => {
    const ends = junctions.filter(({ outside }) => region.boundaries.get(outside) === boundary);
    const continuousCount = ends.filter(
      (end) => getCoverage(graph, end, background) < MAX_CONTINUOUS_COVERAGE,
    ).length;
    // A stripe is far longer than its exposed ends, and one of those may be in a dart.
    const isStripe = boundary.lengthPx > MIN_STRIPE_SHARED_TO_EXPOSED_RATIO * exposedLengthPx;
    return continuousCount > 0 && (isStripe || continuousCount === ends.length);
  });
}

function hasSimilarSides({ first, second }: Boundary, background: ReadonlySet<Region>): boolean {
  const contrasts = [first, second].flatMap((region) =>
    getNeighbors(region)
      .filter((neighbor) => background.has(neighbor))
      .map((surface) => getColorDistance(region, surface)),
  );
  return getColorDistance(first, second) < MAX_RELATIVE_COLOR_DISTANCE * (min(contrasts) ?? 0);
}

function isShadowEdge({ first, second }: Boundary, mmPerPx: number): boolean {
  const meanWidthMm = Math.min(getMeanWidthPx(first), getMeanWidthPx(second)) * mmPerPx;
  return meanWidthMm >= MIN_SHADOW_MEAN_WIDTH_MM && isSameMaterial(first, second);
}

/**
 * Merges the foreground regions that belong to one object: its creases, its print, and the two sides
 * of a hard shadow. `weights` stay apart.
 */
export function assembleObjects(
  { graph, mmPerPx }: Partition,
  background: ReadonlySet<Region>,
  weights: ReadonlySet<Region>,
): void {
  const isPart = (region: Region): boolean => !background.has(region) && !weights.has(region);
  const findInnerBoundary = (region: Region): Boundary | undefined => {
    const candidates = [...region.boundaries.values()].filter(
      (boundary) => isPart(boundary.first) && isPart(boundary.second),
    );
    if (candidates.length === 0) return undefined;
    const isInterior = !getNeighbors(region).some((neighbor) => background.has(neighbor));
    if (isInterior) return greatest(candidates, ({ lengthPx }) => lengthPx);
    return (
      candidates.find(
        (boundary) =>
          hasSimilarSides(boundary, background) ||
          hasSamePattern(boundary.first, boundary.second) ||
          isShadowEdge(boundary, mmPerPx),
      ) ?? findContinuousBoundary(graph, region, background, candidates)
    );
  };

  let regionCount;
  do {
    regionCount = graph.regions.size;
    const parts = [...graph.regions]
      .filter(isPart)
      .sort((first, second) => first.areaPx - second.areaPx);
    for (const part of parts) {
      const boundary = graph.regions.has(part) && findInnerBoundary(part);
      if (boundary) removeBoundary(graph, boundary);
    }
  } while (graph.regions.size < regionCount);
}
