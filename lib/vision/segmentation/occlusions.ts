import { cross, least } from 'd3-array';

import { subdividePolyline } from '@/lib/geometry/arc-length';
import { getSignedArea } from '@/lib/geometry/polygon';
import { getPolylineLength } from '@/lib/geometry/polyline';
import { findRingRuns, sliceRing } from '@/lib/geometry/ring';
import type { Point } from '@/types/geometry';

import type { ClassifiedRegions } from './classify-regions';
import { completeEdge, type Completion, isCovered, MIN_EDGE_POINT_COUNT } from './complete-edge';
import { hasSameColor } from './region-color';
import { getNeighbors, type Region } from './region-graph';
import { traceContour } from './trace-contour';

/** A stretch of a contour that lies against a surface, and the gap from it to the next such stretch. */
interface VisibleEdge {
  points: Point[];
  gap: Point[];
  /** False if the gap is mostly against a shadow, which can also fill a dart. */
  isGapAgainstObject: boolean;
}

/** The outline of one or more regions, of which `region` is the first. */
interface Outline {
  region: Region;
  edges: VisibleEdge[];
}

function listVisibleEdges(
  { partition, surfaces, background }: ClassifiedRegions,
  region: Region,
): VisibleEdge[] {
  const contour = traceContour(partition.graph, region);
  if (contour.every(({ outside }) => surfaces.has(outside))) return [];
  const runs = findRingRuns(contour, ({ outside }) => surfaces.has(outside)).filter(
    ({ startIndex, endIndex }) => endIndex - startIndex >= MIN_EDGE_POINT_COUNT,
  );
  return runs.map(({ startIndex, endIndex }, index) => {
    const nextIndex = runs.at(index + 1)?.startIndex ?? runs[0].startIndex + contour.length;
    const gap = sliceRing(contour, endIndex, nextIndex);
    return {
      points: sliceRing(contour, startIndex, endIndex),
      gap,
      isGapAgainstObject:
        gap.filter(({ outside }) => !background.has(outside)).length > gap.length / 2,
    };
  });
}

/** Returns `pieces`, then the regions of their colour that objects lying on them connect them to. */
function listParts(
  { surfaces, background, discs }: ClassifiedRegions,
  pieces: readonly Region[],
): Region[] {
  const cluster = new Set(pieces);
  // Iterating over a set also visits the elements that are added meanwhile.
  for (const region of cluster) {
    for (const neighbor of getNeighbors(region)) if (!surfaces.has(neighbor)) cluster.add(neighbor);
  }
  return [...cluster].filter(
    (region) =>
      pieces.includes(region) ||
      (!background.has(region) &&
        !discs.has(region) &&
        pieces.some((piece) => hasSameColor(piece, region))),
  );
}

function findCrossing(
  regions: ClassifiedRegions,
  before: VisibleEdge,
  after: VisibleEdge,
): Completion | null {
  if (!before.isGapAgainstObject) return null;
  const completion = completeEdge(before.points, after.points, regions.partition.mmPerPx);
  return completion && isCovered(regions, completion.path) ? completion : null;
}

/** Rotates `edges` to end with the one at `index`, and gives that one `gap`. */
function openAt(edges: readonly VisibleEdge[], index: number, gap: Point[]): VisibleEdge[] {
  const last = { points: edges[index].points, gap, isGapAgainstObject: false };
  return [...edges.slice(index + 1), ...edges.slice(0, index), last];
}

/** Joins two parts if the outline runs under an object from one to the other and back. */
function joinEdges(
  regions: ClassifiedRegions,
  first: readonly VisibleEdge[],
  second: readonly VisibleEdge[],
): VisibleEdge[] | undefined {
  const joins = cross(first.keys(), second.keys()).flatMap(([firstIndex, secondIndex]) => {
    const forward = findCrossing(
      regions,
      first[firstIndex],
      second[(secondIndex + 1) % second.length],
    );
    const backward =
      forward && findCrossing(regions, second[secondIndex], first[(firstIndex + 1) % first.length]);
    if (!backward || (forward.kind !== 'side' && backward.kind !== 'side')) return [];
    return {
      lengthPx: getPolylineLength(forward.path, false) + getPolylineLength(backward.path, false),
      edges: [
        ...openAt(first, firstIndex, forward.path),
        ...openAt(second, secondIndex, backward.path),
      ],
    };
  });
  return least(joins, ({ lengthPx }) => lengthPx)?.edges;
}

/** Extends `outline` by each of `others` that continues it, and removes those from `others`. */
function joinParts(regions: ClassifiedRegions, outline: Outline, others: Set<Outline>): Outline {
  for (const other of others) {
    const edges =
      hasSameColor(outline.region, other.region) && joinEdges(regions, outline.edges, other.edges);
    if (!edges) continue;
    others.delete(other);
    return joinParts(regions, { ...outline, edges }, others);
  }
  return outline;
}

/** Returns the gap after `edge`, without the part that an object takes out of the piece. */
function bridgeGap(regions: ClassifiedRegions, edge: VisibleEdge, nextEdge: VisibleEdge): Point[] {
  const completion = completeEdge(edge.points, nextEdge.points, regions.partition.mmPerPx);
  // A gap that bulges by more than a pixel is the piece's own edge, beside the object.
  if (!completion || getSignedArea(edge.gap) > edge.gap.length) return edge.gap;
  const isHidden =
    completion.kind === 'corner' ? isCovered(regions, completion.path) : edge.isGapAgainstObject;
  return isHidden ? completion.path : edge.gap;
}

/**
 * Contour completion: returns the contours that `pieces` would have without the objects that lie across
 * their edges. Regions that such an object divides share one contour.
 */
export function traceUnoccludedContours(
  regions: ClassifiedRegions,
  pieces: readonly Region[],
): Point[][] {
  const outlines = new Set(
    listParts(regions, pieces).map((region) => ({
      region,
      edges: listVisibleEdges(regions, region),
    })),
  );
  const contours: Point[][] = [];
  for (const outline of outlines) {
    if (!pieces.includes(outline.region)) break;
    outlines.delete(outline);
    const { region, edges } = joinParts(regions, outline, outlines);
    const contour = edges.flatMap((edge, index) => [
      ...edge.points,
      ...bridgeGap(regions, edge, edges[(index + 1) % edges.length]).slice(1, -1),
    ]);
    contours.push(
      edges.length > 0
        ? subdividePolyline(contour, true, 1)
        : traceContour(regions.partition.graph, region),
    );
  }
  return contours;
}
