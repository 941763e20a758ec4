import { subdividePolyline } from '@/lib/geometry/arc-length';
import { getTurnDeg } from '@/lib/geometry/find-corners';
import { getLineThrough, intersectLines } from '@/lib/geometry/line';
import { getDistance } from '@/lib/geometry/point';
import type { Point } from '@/types/geometry';

import type { ClassifiedRegions } from './classify-regions';
import { findRegionAt } from './region-graph';

/** The most of an edge that a weight, a pen or a ruler covers. */
const MAX_OCCLUSION_LENGTH_MM = 120;

/** A side passes under an object with less of a turn than this at either end. */
const MAX_SIDE_TURN_DEG = 35;

/** The sides of a hidden corner turn by this much in all. Two pieces side by side turn by 180°. */
const MIN_CORNER_TURN_DEG = 60;
const MAX_CORNER_TURN_DEG = 125;

/** A tangent starts this many points from the end of an edge, which the object's shadow rounds. */
const TANGENT_MARGIN = 3;
const TANGENT_POINT_COUNT = 14;

/** The rest of a hidden edge may show through a washer or lie just beside the object. */
const MIN_COVERED_SHARE = 0.6;

/** A shorter edge has no reliable direction. */
export const MIN_EDGE_POINT_COUNT = 8;

export interface Completion {
  /** An inward completion is the tip of a dart or a tight concave curve. */
  kind: 'side' | 'corner' | 'inward';
  path: Point[];
}

/** Whether objects or their shadows hide most of `path`. */
export function isCovered(
  { partition, surfaces }: ClassifiedRegions,
  path: readonly Point[],
): boolean {
  const samples = subdividePolyline(path, false, 1);
  const coveredSamples = samples.filter((sample) => {
    const region = findRegionAt(partition.graph, sample);
    return region && !surfaces.has(region);
  });
  return coveredSamples.length >= MIN_COVERED_SHARE * samples.length;
}

/** Returns how a clockwise outline could continue unseen from the edge `before` to the edge `after`. */
export function completeEdge(
  before: readonly Point[],
  after: readonly Point[],
  mmPerPx: number,
): Completion | null {
  const start = before[before.length - 1 - TANGENT_MARGIN];
  const end = after[TANGENT_MARGIN];
  if (getDistance(start, end) * mmPerPx > MAX_OCCLUSION_LENGTH_MM) return null;
  const previous = before[Math.max(0, before.length - 1 - TANGENT_MARGIN - TANGENT_POINT_COUNT)];
  const next = after[Math.min(after.length - 1, TANGENT_MARGIN + TANGENT_POINT_COUNT)];
  const turnsDeg = [getTurnDeg(previous, start, end), getTurnDeg(start, end, next)];
  const totalTurnDeg = turnsDeg[0] + turnsDeg[1];
  const path = [before[before.length - 1], after[0]];

  if (totalTurnDeg > MIN_CORNER_TURN_DEG && Math.min(...turnsDeg) > 0) {
    const apex = intersectLines(getLineThrough(previous, start), getLineThrough(end, next));
    return apex && totalTurnDeg < MAX_CORNER_TURN_DEG
      ? { kind: 'corner', path: [path[0], apex, path[1]] }
      : null;
  }
  if (Math.max(...turnsDeg) > MAX_SIDE_TURN_DEG) return null;
  return { kind: Math.min(...turnsDeg) > -MAX_SIDE_TURN_DEG ? 'side' : 'inward', path };
}
