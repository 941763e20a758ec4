import { greatest, sum } from 'd3-array';

import { getArea } from '@/lib/geometry/polygon';

import { getMeanWidthPx, mergeWeakBoundaries } from './merge-regions';
import { isFragment, mapContourToPlane, type Partition } from './partition-image';
import { getColorDistance, getLuminance, getTextureContrast } from './region-color';
import { getNeighbors, isLyingOn, type Region } from './region-graph';
import { getRectangularity, getRoughness } from './shape-measures';
import { traceContour } from './trace-contour';

/** Wood grain, carpet pile and creases reach this contrast, but their outlines are ragged. */
const MAX_TEXTURE_CONTRAST = 0.2;
const MAX_FAINT_PIECE_ROUGHNESS = 0.06;

/** A streak of sapwood has straight sides too, but is narrower than this. */
const MIN_FAINT_PIECE_MEAN_WIDTH_MM = 25;

/** Between nearby patches of one colour, such as the squares of a checked cloth. */
const MAX_REPEAT_COLOR_DISTANCE = 0.2;
const MAX_REPEAT_AREA_RATIO = 4;

/** Between tiles that only a joint divides. Even a faint piece differs more from its table. */
const MAX_ADJACENT_REPEAT_COLOR_DISTANCE = 0.08;

/** A shadow or a stain is nearer in colour to its surface than to the much larger piece beside it. */
const MAX_SHADOW_DISTANCE_RATIO = 0.6;
const MIN_SHADOW_CASTER_AREA_RATIO = 5;

const MIN_BACKDROP_RECTANGULARITY = 0.93;

/** Pieces cover more of a backdrop than this, and a label covers less of a piece. */
const MIN_BACKDROP_COVERAGE = 0.12;

function hasCutEdge({ graph, mmPerPx }: Partition, region: Region): boolean {
  return (
    region.borderLengthPx === 0 &&
    getMeanWidthPx(region) * mmPerPx >= MIN_FAINT_PIECE_MEAN_WIDTH_MM &&
    getRoughness(traceContour(graph, region)) < MAX_FAINT_PIECE_ROUGHNESS
  );
}

/** Merges the patches of a textured surface, and keeps faint regions that have a cut edge. */
export function mergeTexture(partition: Partition): void {
  const cutRegions = [...partition.graph.regions].filter((region) => hasCutEdge(partition, region));
  mergeWeakBoundaries(partition.graph, MAX_TEXTURE_CONTRAST, new Set(cutRegions));
}

/** Whether `region` is a dark board, cloth or table top, wholly in view, with pieces on it. */
function isBackdrop(partition: Partition, region: Region): boolean {
  const lighterNeighbors = getNeighbors(region).filter(
    (neighbor) =>
      neighbor.borderLengthPx === 0 &&
      !isFragment(partition, neighbor) &&
      isLyingOn(neighbor, region) &&
      getLuminance(neighbor) > getLuminance(region),
  );
  if (lighterNeighbors.length === 0) return false;
  const contour = traceContour(partition.graph, region);
  const outerAreaPx = getArea(contour);
  const coveredAreaPx = Math.min(
    outerAreaPx - region.areaPx,
    sum(lighterNeighbors, ({ areaPx }) => areaPx),
  );
  return (
    coveredAreaPx >= MIN_BACKDROP_COVERAGE * outerAreaPx &&
    getRectangularity(mapContourToPlane(partition, contour)) >= MIN_BACKDROP_RECTANGULARITY
  );
}

function isRepeatOf(region: Region, surface: Region): boolean {
  const distance = getColorDistance(region, surface) - getTextureContrast(region);
  if (region.areaPx > MAX_REPEAT_AREA_RATIO * surface.areaPx) return false;
  return (
    distance <
    (region.boundaries.has(surface)
      ? MAX_ADJACENT_REPEAT_COLOR_DISTANCE
      : MAX_REPEAT_COLOR_DISTANCE)
  );
}

function resemblesBackground(region: Region, background: ReadonlySet<Region>): boolean {
  const neighbors = getNeighbors(region);
  const object = greatest(
    neighbors.filter((neighbor) => !background.has(neighbor)),
    ({ areaPx }) => areaPx,
  );
  if (!object || object.areaPx < MIN_SHADOW_CASTER_AREA_RATIO * region.areaPx) return false;
  const maxDistance = MAX_SHADOW_DISTANCE_RATIO * getColorDistance(region, object);
  return neighbors.some(
    (neighbor) => background.has(neighbor) && getColorDistance(region, neighbor) < maxDistance,
  );
}

/**
 * Returns the surfaces that pieces lie on: the mat, a backdrop, whatever reaches the image border,
 * and the patches of those that a piece or a woven pattern separates from them.
 */
export function findBackground(
  partition: Partition,
  matRegions: readonly Region[],
  discs: ReadonlySet<Region>,
): Set<Region> {
  const surfaces = [...partition.graph.regions].filter(
    (region) =>
      region.borderLengthPx > 0 ||
      matRegions.includes(region) ||
      (!isFragment(partition, region) && isBackdrop(partition, region)),
  );
  const background = new Set(surfaces);
  const wideSurfaces = surfaces.filter((surface) => !isFragment(partition, surface));
  // Iterating over a set also visits the elements that are added meanwhile.
  for (const surface of background) {
    // What lies on the mat or the floor is no part of the table or a sofa, whatever its colour.
    const separators = getNeighbors(surface).filter(
      (neighbor) =>
        !matRegions.includes(neighbor) &&
        !(
          wideSurfaces.includes(neighbor) &&
          neighbor.areaPx > MAX_REPEAT_AREA_RATIO * surface.areaPx
        ),
    );
    for (const region of new Set([...separators, ...separators.flatMap(getNeighbors)])) {
      if (background.has(region) || discs.has(region) || !isRepeatOf(region, surface)) continue;
      if (!wideSurfaces.some((other) => isLyingOn(region, other))) background.add(region);
    }
  }
  return background;
}

/** Returns the regions beside an object that are far more like the surface than like that object. */
export function findShadows(
  { graph }: Partition,
  surfaces: ReadonlySet<Region>,
  discs: ReadonlySet<Region>,
): Set<Region> {
  const shadows = [...graph.regions].filter(
    (region) =>
      !surfaces.has(region) && !discs.has(region) && resemblesBackground(region, surfaces),
  );
  return new Set(shadows);
}
