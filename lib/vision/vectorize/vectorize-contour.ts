import simplify from 'simplify-js';

import { fitRingWithCorners } from '@/lib/geometry/fit-path';
import { flattenPath } from '@/lib/geometry/path';
import { clamp } from '@/lib/geometry/scalar';
import { findSelfIntersection } from '@/lib/geometry/self-intersection';
import type { PathPoint } from '@/types/geometry';

import { removeLoops } from './remove-loops';
import type { SmoothContour } from './smooth-contour';

/** The tolerance for a cleanly cut edge. A rough edge gets more, up to the maximum. */
const MIN_TOLERANCE_MM = 0.2;
const MAX_TOLERANCE_MM = 1;
const TOLERANCE_PER_ROUGHNESS = 8;

/** Returns the editable outline of `contour`. It never crosses itself. */
export function vectorizeContour({ ring, cornerIndices, roughnessMm }: SmoothContour): PathPoint[] {
  const toleranceMm = clamp(
    TOLERANCE_PER_ROUGHNESS * roughnessMm,
    MIN_TOLERANCE_MM,
    MAX_TOLERANCE_MM,
  );
  const outline = fitRingWithCorners(ring, cornerIndices, { toleranceMm });
  if (!findSelfIntersection(flattenPath(outline, true))) return outline;
  return [...removeLoops(simplify(ring, toleranceMm, true))];
}
