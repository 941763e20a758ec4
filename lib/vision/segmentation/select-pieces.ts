import { greatest } from 'd3-array';
import { polygonContains, polygonHull } from 'd3-polygon';
import simplify from 'simplify-js';

import { getArea, getCentroid } from '@/lib/geometry/polygon';

import { getEdgeSupport } from './edge-profile';
import {
  COARSE_SIZE_TOLERANCE,
  isFragment,
  mapContourToPlane,
  MAX_BORDER_CONTACT_MM,
  type Partition,
  traceOutline,
} from './partition-image';
import { getColorDistance, isSameMaterial, isShadowOn } from './region-color';
import { getNeighbors, isLyingOn, type Region } from './region-graph';
import { getRoughness, isPieceSized, isRound } from './shape-tests';
import { traceContour } from './trace-contour';

const MIN_WEIGHT_AREA_MM2 = Math.PI * 10 ** 2;
const MAX_WEIGHT_AREA_MM2 = Math.PI * 55 ** 2;

/** A washer's hole takes more of its area than this. */
const MAX_DRILL_HOLE_SHARE = 0.04;

/** Frayed and deeply notched edges stay under this; a tangle of clutter does not. */
const MAX_PIECE_ROUGHNESS = 0.12;

/** Glare and neighbouring pieces can hide the rest of an edge. */
const MIN_EDGE_SUPPORT = 0.6;

/** Weights and print may hide the rest of a piece, but a loop of cord is nearly all hole. */
const MIN_PIECE_SOLIDITY = 0.4;

/** Of a perimeter. Pieces that touch by accident share less. */
const MIN_ATTACHED_SHARE = 0.15;

/** Between pieces that are cut from one sheet. */
const MAX_PIECE_COLOR_DISTANCE = 0.3;

const HULL_TOLERANCE_PX = 4;

/** A table or floor has at least half of its outline on the image border. */
const MAX_CUT_OFF_BORDER_SHARE = 0.45;

export interface ClassifiedRegions {
  partition: Partition;
  /** Includes `matRegions`. */
  background: ReadonlySet<Region>;
  matRegions: readonly Region[];
  discs: ReadonlySet<Region>;
}

/** Returns the small round objects, which are pattern weights unless they match a piece. */
export function findDiscs(partition: Partition): Set<Region> {
  const discs = [...partition.graph.regions].filter((region) => {
    const areaMm2 = region.areaPx * partition.mmPerPx ** 2;
    if (areaMm2 < MIN_WEIGHT_AREA_MM2 || areaMm2 > MAX_WEIGHT_AREA_MM2) return false;
    const outline = traceOutline(partition, region);
    return getArea(outline) < MAX_WEIGHT_AREA_MM2 && isRound(outline);
  });
  return new Set(discs);
}

function isPieceShaped(partition: Partition, region: Region): boolean {
  if (isFragment(partition, region)) return false;
  const contour = traceContour(partition.graph, region);
  return (
    region.areaPx >= MIN_PIECE_SOLIDITY * getArea(contour) &&
    getRoughness(contour) <= MAX_PIECE_ROUGHNESS &&
    getEdgeSupport(partition.graph, partition.pixels, region) >= MIN_EDGE_SUPPORT &&
    isPieceSized(mapContourToPlane(partition, contour), COARSE_SIZE_TOLERANCE)
  );
}

/** Whether `region` is a tool, a label or a shadow, on or against the larger `piece`. */
function isAttachedTo(region: Region, piece: Region): boolean {
  const sharedLengthPx = region.boundaries.get(piece)?.lengthPx ?? 0;
  return (
    piece.areaPx > 2 * region.areaPx && sharedLengthPx > MIN_ATTACHED_SHARE * region.perimeterPx
  );
}

/** Returns the foreground regions that are pieces, the largest first. */
export function selectPieces({
  partition,
  background,
  matRegions,
  discs,
}: ClassifiedRegions): Region[] {
  const { graph } = partition;
  const objects = [...graph.regions]
    .filter((region) => !background.has(region) && isPieceShaped(partition, region))
    .sort((first, second) => second.areaPx - first.areaPx);
  const isWasher = (region: Region): boolean =>
    discs.has(region) &&
    region.areaPx < (1 - MAX_DRILL_HOLE_SHARE) * getArea(traceContour(graph, region));
  const matHull = polygonHull(
    matRegions
      .flatMap((mat) => simplify(traceContour(graph, mat), HULL_TOLERANCE_PX))
      .map(({ x, y }) => [x, y]),
  );
  const isDoubtful = (region: Region): boolean => {
    const { x, y } = getCentroid(traceContour(graph, region));
    return discs.has(region) || (!!matHull && !polygonContains(matHull, [x, y]));
  };

  // A disc, or an object beside the mat, counts only if it has the colour of a piece.
  const certainPieces = objects.filter((region) => !isDoubtful(region));
  return objects.filter(
    (region) =>
      !isWasher(region) &&
      !objects.some((other) => isAttachedTo(region, other)) &&
      (certainPieces.length === 0 ||
        certainPieces.some((piece) => getColorDistance(piece, region) < MAX_PIECE_COLOR_DISTANCE)),
  );
}

function isShadow(region: Region): boolean {
  const surface = greatest(
    getNeighbors(region),
    (neighbor) => region.boundaries.get(neighbor)?.lengthPx,
  );
  return !!surface && isShadowOn(region, surface);
}

/** Returns the regions that look like a piece but cross the image border. */
export function findCutOffPieces(
  { partition, matRegions }: ClassifiedRegions,
  pieces: readonly Region[],
): Region[] {
  return [...partition.graph.regions].filter(
    (region) =>
      region.borderLengthPx > 0 &&
      !matRegions.includes(region) &&
      !pieces.some((piece) => isLyingOn(piece, region)) &&
      !isShadow(region) &&
      region.borderLengthPx <
        MAX_CUT_OFF_BORDER_SHARE * traceContour(partition.graph, region).length &&
      isPieceShaped(partition, region),
  );
}

/** Whether only a hard shadow or a fold separates `region` from `other`. */
export function isPartOf({ mmPerPx }: Partition, region: Region, other: Region): boolean {
  const sharedLengthMm = (region.boundaries.get(other)?.lengthPx ?? 0) * mmPerPx;
  return sharedLengthMm > MAX_BORDER_CONTACT_MM && isSameMaterial(region, other);
}
