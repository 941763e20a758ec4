import type { Point } from '@/types/geometry';

import type { ClassifiedRegions } from './classify-regions';
import { traceUnoccludedContours } from './occlusions';
import { mapContourToPlane } from './partition-image';
import type { Region } from './region-graph';
import { MIN_PIECE_AREA_MM2 } from './shape-measures';
import { splitTouchingPieces } from './split-contacts';

/** A neck narrower than either of these joins two pieces, since one piece would tear there. */
const MAX_CONTACT_WIDTH_MM = 4;
const MAX_CONTACT_WIDTH_PX = 1.5;

/** Returns the outlines in plane millimetres of `pieces`, which are sorted with the largest first. */
export function tracePieceOutlines(
  regions: ClassifiedRegions,
  pieces: readonly Region[],
): Point[][] {
  const { partition } = regions;
  const { mmPerPx } = partition;
  const maxContactWidthPx = Math.max(MAX_CONTACT_WIDTH_MM / mmPerPx, MAX_CONTACT_WIDTH_PX);
  return traceUnoccludedContours(regions, pieces)
    .flatMap((contour) =>
      splitTouchingPieces(contour, maxContactWidthPx, MIN_PIECE_AREA_MM2 / mmPerPx ** 2),
    )
    .map((contour) => mapContourToPlane(partition, contour));
}
