import type { ClassifiedRegions } from './classify-regions';
import { MAX_WEIGHT_AREA_MM2 } from './find-weights';
import { getColorDistance, hasSameColor, isSameMaterial } from './region-color';
import type { Region } from './region-graph';

/** A weight of any shape, or a tape measure, is smaller than this share of the largest piece. */
const MAX_TOOL_AREA_SHARE = 0.3;

/** Steel and white plastic differ from pale paper by more than this. */
const MAX_EXACT_COLOR_DISTANCE = 0.12;

/**
 * Drops each disc, each object beside the mat and each object of a weight's size among large pieces, unless it
 * has the colour of a piece or there is no other piece. `objects` are sorted with the largest first.
 */
export function removeTools(
  { partition, matRegions, discs, isBesideMat }: ClassifiedRegions,
  objects: Region[],
): Region[] {
  const likelyPieces = objects.filter((region) => !discs.has(region) && !isBesideMat(region));
  if (likelyPieces.length === 0) return objects;
  const maxWeightAreaPx = MAX_WEIGHT_AREA_MM2 / partition.mmPerPx ** 2;
  // Without a mat, a single large object may be the reference sheet, which says nothing about the pieces.
  const largeCount = likelyPieces.filter(({ areaPx }) => areaPx > maxWeightAreaPx).length;
  const maxToolAreaPx =
    matRegions.length > 0 || largeCount > 1
      ? Math.min(maxWeightAreaPx, MAX_TOOL_AREA_SHARE * likelyPieces[0].areaPx)
      : 0;
  const certainPieces = likelyPieces.filter(({ areaPx }) => areaPx > maxToolAreaPx);

  const matchesPiece = (region: Region, piece: Region): boolean => {
    if (likelyPieces.includes(region)) {
      return hasSameColor(piece, region) || isSameMaterial(piece, region);
    }
    if (region.areaPx > maxWeightAreaPx) return hasSameColor(piece, region);
    return getColorDistance(piece, region) < MAX_EXACT_COLOR_DISTANCE;
  };
  return objects.filter((region) => certainPieces.some((piece) => matchesPiece(region, piece)));
}
