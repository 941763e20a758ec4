import { median, quantile } from 'd3-array';
import simplify from 'simplify-js';

import { fitCurve } from '@/lib/geometry/fit-curve';
import { fitPath, fitRingWithCorners } from '@/lib/geometry/fit-path';
import { getLineThrough, getSignedDistance, projectOntoLine } from '@/lib/geometry/line';
import { flattenPath } from '@/lib/geometry/path';
import { splitRing } from '@/lib/geometry/ring';
import { clamp } from '@/lib/geometry/scalar';
import { findSelfIntersection } from '@/lib/geometry/self-intersection';
import type { PathPoint, Point } from '@/types/geometry';

import { removeLoops } from './remove-loops';
import type { SmoothContour } from './smooth-contour';

/** The tolerance for a cleanly cut edge. A rough edge gets more, up to the maximum. */
const MIN_TOLERANCE_MM = 0.25;
const MAX_TOLERANCE_MM = 1;
const TOLERANCE_PER_ROUGHNESS = 6;

/** An edge is straight if this share of it is within the tolerance, and the rest within the maximum. */
const MIN_STRAIGHT_SHARE = 0.9;

/** A shallow curve needs no more points than this. An edge that does is a rough straight cut. */
const MAX_SHALLOW_CURVE_POINT_COUNT = 4;
const MAX_WAVINESS_MM = 0.4;

/** At twice the tolerance a drafted curve keeps about 80% of its points, and a rough edge fewer. */
const MAX_ROUGH_POINT_SHARE = 0.7;
const MAX_USUAL_POINT_COUNT = 45;

/** Projects `span` onto its chord if it strays from that only slightly, and locally or irregularly. */
function straightenSpan(span: Point[], toleranceMm: number): Point[] {
  const chord = getLineThrough(span[0], span[span.length - 1]);
  const errorsMm = span.map((point) => Math.abs(getSignedDistance(chord, point)));
  if (errorsMm.some((errorMm) => errorMm > MAX_TOLERANCE_MM)) return span;
  const isStraight =
    (quantile(errorsMm, MIN_STRAIGHT_SHARE) ?? 0) <= toleranceMm ||
    ((median(errorsMm) ?? 0) <= MAX_WAVINESS_MM &&
      fitCurve(span, false, toleranceMm).length > MAX_SHALLOW_CURVE_POINT_COUNT);
  return isStraight ? span.map((point) => projectOntoLine(point, chord)) : span;
}

function fitOutline({ ring, cornerIndices }: SmoothContour, toleranceMm: number): PathPoint[] {
  const straightenedRing =
    cornerIndices.length > 1
      ? splitRing(ring, cornerIndices).flatMap((span) =>
          straightenSpan(span, toleranceMm).slice(0, -1),
        )
      : ring;
  return fitRingWithCorners(straightenedRing, cornerIndices, { toleranceMm });
}

/** Doubles `toleranceMm` for an edge that is rough all along, as cloth and knife-cut card do. */
function fitSparseOutline(contour: SmoothContour, toleranceMm: number): PathPoint[] {
  const outline = fitOutline(contour, toleranceMm);
  if (outline.length <= MAX_USUAL_POINT_COUNT) return outline;
  const looseOutline = fitOutline(contour, Math.min(2 * toleranceMm, MAX_TOLERANCE_MM));
  return looseOutline.length <= MAX_ROUGH_POINT_SHARE * outline.length ? looseOutline : outline;
}

/** Returns the editable outline of `contour`. It never crosses itself. */
export function vectorizeContour(contour: SmoothContour): PathPoint[] {
  const toleranceMm = clamp(
    TOLERANCE_PER_ROUGHNESS * contour.roughnessMm,
    MIN_TOLERANCE_MM,
    MAX_TOLERANCE_MM,
  );
  const outline = fitSparseOutline(contour, toleranceMm);
  const polygon = flattenPath(outline, true);
  if (!findSelfIntersection(polygon)) return outline;

  const simplePolygon = [...removeLoops(polygon)];
  const refittedOutline = fitPath(simplePolygon, true, { toleranceMm });
  return findSelfIntersection(flattenPath(refittedOutline, true))
    ? removeLoops(simplify(simplePolygon, toleranceMm, true)).map(({ x, y }) => ({ x, y }))
    : refittedOutline;
}
