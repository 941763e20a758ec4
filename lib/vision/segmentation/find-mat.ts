import { greatest, rollup } from 'd3-array';
import { polygonHull } from 'd3-polygon';

import type { PlaneView } from '@/lib/vision/image/plane-view';
import type { Point } from '@/types/geometry';

import { findRuledRegion } from './find-ruled-region';
import { getMeanWidthPx } from './merge-regions';
import { isFragment, type Partition, traceOutline } from './partition-image';
import {
  getColorDistance,
  getLuminance,
  getTextureContrast,
  hasSamePattern,
  isShadowOn,
} from './region-color';
import { findRegionAt, getNeighbors, isLyingOn, type Region } from './region-graph';
import { getRectangularity } from './shape-measures';

/** Between parts of one mat that a piece separates, under uneven light. */
const MAX_MAT_COLOR_DISTANCE = 0.45;

/** The unruled margin is a narrow strip, with the table along at least this share of its perimeter. */
const MAX_MARGIN_WIDTH_MM = 25;
const MIN_MARGIN_TABLE_SHARE = 0.25;

/** Allows for rounded corners, and for one corner that a piece covers. */
const MIN_MAT_RECTANGULARITY = 0.93;

/** Fewer than this can be print on a piece that happens to line up with the grid. */
const MIN_CROSSING_COUNT = 3;

function countByRegion(
  { graph, scale }: Partition,
  imagePoints: readonly Point[],
): Map<Region | null, number> {
  return rollup(
    imagePoints,
    (members) => members.length,
    ({ x, y }) => findRegionAt(graph, { x: x * scale, y: y * scale }),
  );
}

function isMarginOf({ mmPerPx }: Partition, region: Region, mat: Region): boolean {
  return (
    getMeanWidthPx(region) * mmPerPx < MAX_MARGIN_WIDTH_MM &&
    [...region.boundaries].some(
      ([neighbor, { lengthPx }]) =>
        neighbor !== mat &&
        neighbor.borderLengthPx > 0 &&
        lengthPx > MIN_MARGIN_TABLE_SHARE * region.perimeterPx,
    )
  );
}

/** Returns `mainPart`, and the parts of the same mat that pieces and hard shadows separate from it. */
function collectParts(
  partition: Partition,
  mainPart: Region,
  canBeShadow: (region: Region) => boolean,
): Region[] {
  const others = [...partition.graph.regions]
    .filter((region) => region !== mainPart)
    .sort((first, second) => second.perimeterPx - first.perimeterPx);
  const parts = [mainPart];
  for (const region of others) {
    const isOnMat = parts.some(
      (part) => isLyingOn(region, part) && !isMarginOf(partition, region, part),
    );
    const isShaded = isShadowOn(region, mainPart) || (!isOnMat && isShadowOn(mainPart, region));
    const texture = Math.min(getTextureContrast(region), getTextureContrast(mainPart));
    const isSeparatedPart =
      !isOnMat && getColorDistance(region, mainPart) < MAX_MAT_COLOR_DISTANCE + 2 * texture;
    if (isSeparatedPart || hasSamePattern(region, mainPart) || (isShaded && canBeShadow(region))) {
      parts.push(region);
    }
  }
  return parts;
}

function hasMatShape(partition: Partition, parts: readonly Region[]): boolean {
  const largeParts = parts.filter((part) => !isFragment(partition, part));
  return (
    largeParts.some((part) => part.borderLengthPx > 0) ||
    getRectangularity(largeParts.flatMap((part) => traceOutline(partition, part))) >=
      MIN_MAT_RECTANGULARITY
  );
}

function findFittedMat(partition: Partition, crossings: readonly Point[]): Region[] {
  // Inner crossings may be showing through tissue.
  const hull = polygonHull(crossings.map(({ x, y }) => [x, y])) ?? [];
  const hullCounts = countByRegion(
    partition,
    hull.map(([x, y]) => ({ x, y })),
  );
  const mainPart = greatest(hullCounts, ([, crossingCount]) => crossingCount)?.[0];
  if (!mainPart) return [];
  const crossingCounts = countByRegion(partition, crossings);
  const parts = collectParts(
    partition,
    mainPart,
    (region) => (crossingCounts.get(region) ?? 0) >= MIN_CROSSING_COUNT,
  );
  const isLightest = getNeighbors(mainPart).every(
    (neighbor) =>
      isFragment(partition, neighbor) || getLuminance(neighbor) < getLuminance(mainPart),
  );
  const isSquaredPaper = isLightest && !hasMatShape(partition, parts);
  return isSquaredPaper ? [] : parts;
}

/** Returns the regions of the cutting mat, its main part first, or none. */
export function findMatRegions(partition: Partition, { image, crossings }: PlaneView): Region[] {
  if (crossings) return findFittedMat(partition, crossings);
  const mainPart = findRuledRegion(partition, image.readPixels());
  if (!mainPart) return [];
  // A shadow is cast from outside the mat, so it also borders the table.
  const parts = collectParts(partition, mainPart, (region) =>
    getNeighbors(region).some((neighbor) => neighbor !== mainPart && neighbor.borderLengthPx > 0),
  );
  return hasMatShape(partition, parts) ? parts : [];
}
