import { greatest, rollup } from 'd3-array';
import { polygonHull } from 'd3-polygon';

import type { Point } from '@/types/geometry';

import { isFragment, type Partition, traceOutline } from './partition-image';
import { getColorDistance } from './region-color';
import { findRegionAt, isLyingOn, type Region } from './region-graph';
import { getRectangularity } from './shape-tests';

/** Between parts of one mat that a piece separates, under uneven light. */
const MAX_MAT_COLOR_DISTANCE = 0.45;

/** Allows for rounded corners, and for one corner that a piece covers. */
const MIN_MAT_RECTANGULARITY = 0.85;

/** Returns the region that holds most of the outermost crossings: inner ones show through tissue. */
export function findGridRegion(
  { graph, scale }: Partition,
  crossings: readonly Point[],
): Region | null {
  const hull = polygonHull(crossings.map(({ x, y }) => [x * scale, y * scale])) ?? [];
  const crossingCounts = rollup(
    hull,
    (members) => members.length,
    ([x, y]) => findRegionAt(graph, { x, y }),
  );
  return greatest(crossingCounts, ([, crossingCount]) => crossingCount)?.[0] ?? null;
}

/** Returns every part of the mat that `gridRegion` belongs to, or none if it is a piece of squared paper. */
export function findMatRegions(partition: Partition, gridRegion: Region): Region[] {
  const similarRegions = [...partition.graph.regions]
    .filter(
      (region) =>
        region !== gridRegion && getColorDistance(region, gridRegion) < MAX_MAT_COLOR_DISTANCE,
    )
    .sort((first, second) => second.perimeterPx - first.perimeterPx);
  const parts = [gridRegion];
  for (const region of similarRegions) {
    if (!parts.some((part) => isLyingOn(region, part))) parts.push(region);
  }
  const largeParts = parts.filter((part) => !isFragment(partition, part));
  const isMat =
    largeParts.some((part) => part.borderLengthPx > 0) ||
    getRectangularity(largeParts.flatMap((part) => traceOutline(partition, part))) >=
      MIN_MAT_RECTANGULARITY;
  return isMat ? parts : [];
}
