import { EndType, inflatePathsD, JoinType } from 'clipper2-ts';
import simplify from 'simplify-js';

import type { PathPoint, Point } from '@/types/geometry';

import { fitPath } from './fit-path';
import { getSignedArea } from './polygon';

/** In offset distances. A tip of 45° keeps its mitre, and one under 39° is cut off square. */
const MITER_LIMIT = 3;

/** Clipper computes in integers, here micrometres. */
const DECIMAL_PLACES = 3;

/** Vertices that matter less than this only slow the offset down. */
const SIMPLIFY_TOLERANCE_MM = 0.01;

const FIT_TOLERANCE_MM = 0.08;

/** Smaller remnants of an inward offset are slivers. */
const MIN_REGION_AREA_MM2 = 4;

/**
 * Returns the outer boundaries of `polygon` grown by `distanceMm`, or shrunk if that is negative.
 * Growing gives one closed path. Shrinking gives none, one, or one for each side of a narrow neck.
 */
export function offsetPolygon(polygon: readonly Point[], distanceMm: number): PathPoint[][] {
  const clockwise = getSignedArea(polygon) > 0 ? polygon.slice() : polygon.slice().reverse();
  const rings = inflatePathsD(
    [simplify(clockwise, SIMPLIFY_TOLERANCE_MM, true)],
    distanceMm,
    JoinType.Miter,
    EndType.Polygon,
    MITER_LIMIT,
    DECIMAL_PLACES,
  );
  // A hole runs anticlockwise, so its area is negative.
  return rings
    .filter((ring) => getSignedArea(ring) >= MIN_REGION_AREA_MM2)
    .map((ring) => fitPath(ring, true, { toleranceMm: FIT_TOLERANCE_MM }));
}
