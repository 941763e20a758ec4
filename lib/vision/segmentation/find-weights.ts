import { getArea } from '@/lib/geometry/polygon';

import { type Partition, traceOutline } from './partition-image';
import type { Region } from './region-graph';
import { isRound } from './shape-measures';
import { traceContour } from './trace-contour';

/** Pattern weights are from 20 to 110 mm across. */
const MIN_WEIGHT_AREA_MM2 = Math.PI * 10 ** 2;
export const MAX_WEIGHT_AREA_MM2 = Math.PI * 55 ** 2;

/** A washer's hole takes more of its area than this. */
const MAX_DRILL_HOLE_SHARE = 0.04;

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

export function isWasher({ graph }: Partition, disc: Region): boolean {
  return disc.areaPx < (1 - MAX_DRILL_HOLE_SHARE) * getArea(traceContour(graph, disc));
}
