import type { Point } from '@/types/geometry';

import { traceUnoccludedContour } from './occlusions';
import { mapContourToPlane, type Partition } from './partition-image';
import type { Region } from './region-graph';
import { MIN_PIECE_AREA_MM2 } from './shape-tests';
import { splitTouchingPieces } from './split-contacts';

/** A neck narrower than either of these joins two pieces, since one piece would tear there. */
const MAX_CONTACT_WIDTH_MM = 4;
const MAX_CONTACT_WIDTH_PX = 1.5;

/** Returns the outlines in plane millimetres of the pieces that `regions`, the largest first, make up. */
export function tracePieceOutlines(
  partition: Partition,
  regions: readonly Region[],
  background: ReadonlySet<Region>,
): Point[][] {
  const { mmPerPx } = partition;
  const maxContactWidthPx = Math.max(MAX_CONTACT_WIDTH_MM / mmPerPx, MAX_CONTACT_WIDTH_PX);
  const tracedRegions: Region[] = [];
  const contours: Point[][] = [];
  for (const region of regions) {
    if (tracedRegions.includes(region)) continue;
    const { contour, parts } = traceUnoccludedContour(partition, region, background);
    tracedRegions.push(...parts);
    contours.push(
      ...splitTouchingPieces(contour, maxContactWidthPx, MIN_PIECE_AREA_MM2 / mmPerPx ** 2),
    );
  }
  return contours.map((contour) => mapContourToPlane(partition, contour));
}
