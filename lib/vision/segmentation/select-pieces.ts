import { getArea, getCentroid, isPointInPolygon } from '@/lib/geometry/polygon';

import type { ClassifiedRegions } from './classify-regions';
import { getEdgeSupport } from './edge-profile';
import { isWasher } from './find-weights';
import { isMotif } from './is-motif';
import {
  COARSE_SIZE_TOLERANCE,
  isFragment,
  mapContourToPlane,
  MAX_BORDER_CONTACT_MM,
  type Partition,
} from './partition-image';
import { isSameMaterial, isShadowOn } from './region-color';
import { getNeighbors, isLyingOn, type Region } from './region-graph';
import { removeTools } from './remove-tools';
import { getRoughness, isPieceSized } from './shape-measures';
import { traceContour } from './trace-contour';

/** Frayed and deeply notched edges stay under this; a tangle of clutter does not. */
const MAX_PIECE_ROUGHNESS = 0.12;

/** Glare and neighbouring pieces can hide the rest of an edge. */
const MIN_EDGE_SUPPORT = 0.6;

/** Weights and print may hide the rest of a piece, but a loop of cord is nearly all hole. */
const MIN_PIECE_SOLIDITY = 0.4;

/** Of a perimeter. Pieces that touch by accident share less. */
const MIN_ATTACHED_SHARE = 0.15;

/** A pixel that covers this many times the area of a central one is too near the horizon. */
const MAX_PIXEL_AREA_RATIO = 10;

/** A table or floor has at least half of its outline on the image border. */
const MAX_CUT_OFF_BORDER_SHARE = 0.45;

function isPieceShaped(partition: Partition, region: Region): boolean {
  if (isFragment(partition, region)) return false;
  const { graph, pixels, mmPerPx } = partition;
  const contour = traceContour(graph, region);
  const outerAreaPx = getArea(contour);
  const outline = mapContourToPlane(partition, contour);
  return (
    region.areaPx >= MIN_PIECE_SOLIDITY * outerAreaPx &&
    isPieceSized(outline, COARSE_SIZE_TOLERANCE) &&
    getArea(outline) < MAX_PIXEL_AREA_RATIO * outerAreaPx * mmPerPx ** 2 &&
    getRoughness(contour) <= MAX_PIECE_ROUGHNESS &&
    getEdgeSupport(graph, pixels, region) >= MIN_EDGE_SUPPORT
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
export function selectPieces(regions: ClassifiedRegions): Region[] {
  const { partition, background, discs } = regions;
  const objects = [...partition.graph.regions]
    .filter(
      (region) =>
        !background.has(region) && isPieceShaped(partition, region) && !isMotif(regions, region),
    )
    .sort((first, second) => second.areaPx - first.areaPx);
  const candidates = objects.filter(
    (region) =>
      !(discs.has(region) && isWasher(partition, region)) &&
      !objects.some((other) => isAttachedTo(region, other)),
  );
  return removeTools(regions, candidates);
}

/** False also for the strip of table that runs around two sides of a mat. */
function isMostlyInView({ graph }: Partition, region: Region): boolean {
  const contour = traceContour(graph, region);
  return (
    region.borderLengthPx < MAX_CUT_OFF_BORDER_SHARE * contour.length &&
    isPointInPolygon(getCentroid(contour), contour)
  );
}

/** Returns the regions that cross the image border but otherwise look like one more of `pieces`. */
export function findCutOffPieces(
  { partition, matRegions, discs, isBesideMat }: ClassifiedRegions,
  pieces: readonly Region[],
): Region[] {
  const certainPieces = pieces.filter((piece) => !discs.has(piece));
  return [...partition.graph.regions].filter(
    (region) =>
      region.borderLengthPx > 0 &&
      !matRegions.includes(region) &&
      !certainPieces.some((piece) => isLyingOn(piece, region)) &&
      (certainPieces.length === 0 ||
        certainPieces.some((piece) => isSameMaterial(piece, region))) &&
      !getNeighbors(region).some(
        (surface) => isLyingOn(region, surface) && isShadowOn(region, surface),
      ) &&
      isMostlyInView(partition, region) &&
      !isBesideMat(region) &&
      isPieceShaped(partition, region),
  );
}

/** Whether only a hard shadow or a fold separates `region` from `other`. */
export function isPartOf({ mmPerPx }: Partition, region: Region, other: Region): boolean {
  const sharedLengthMm = (region.boundaries.get(other)?.lengthPx ?? 0) * mmPerPx;
  return sharedLengthMm > MAX_BORDER_CONTACT_MM && isSameMaterial(region, other);
}
