import { cumsum } from 'd3-array';

import { getLinePoint, getPositionAlong } from '@/lib/geometry/line';
import { projectOntoPolyline } from '@/lib/geometry/polyline';
import type { Point } from '@/types/geometry';

import type { EdgePoint } from './edge-point';
import type { EdgeContext } from './locate-edge';
import { createSampleLine, sampleProfile } from './plane-image';
import { findNearestStation } from './stations';
import { fitWedge, getHalfWidth, getOverhang, type Wedge } from './wedge';

/** Noise and fraying turn the sides of a smooth edge by less than this. */
const MIN_TURN_DEG = 7;
const MIN_TURN_DEG_PER_RESIDUAL_MM = 150;
const CERTAIN_TURN_DEG = 35;

/** How far an unreliable point may lie outside the two sides before it is a feature of its own. */
const MAX_OVERHANG_MM = 2;

/** Scissors and wear take this much off a sharp corner, and more where the edge is rough. */
const MIN_ROUNDING_MM = 0.6;
const MAX_ROUNDING_MM = 2;
const ROUNDING_PER_RESIDUAL = 8;

/** One pass follows a dart this far. The next measures the new sides and goes on. */
const MAX_EXTENSION_MM = 50;
const STEP_MM = 0.2;

/** Whatever follows a longer interruption is print. A slanting grid line hides more of a dart. */
const MAX_INTERRUPTION_MM = 2.8;
const MAX_MAT_INTERRUPTION_MM = 12;

/** A wedge is present where the image shows this share of what a blurred wedge would show. */
const MIN_FILL_SHARE = 0.55;

/** The texture of paper and cloth changes the coverage by less than this. */
const MIN_VISIBLE_FILL = 0.2;

/** A dart or a tip, which is followed as far as it is visible even if that is short of its apex. */
const MIN_TAPER_TURN_DEG = 125;

/** A taper that fades into the blur is continued this far at most. */
const MAX_HIDDEN_LENGTH_MM = 3;

/** A taper ends in one corner below the first width, in two up to the second, and else as measured. */
const MAX_POINTED_END_WIDTH_MM = 1.2;
const MAX_SQUARE_END_WIDTH_MM = 5;

/**
 * Returns how far from its base, up to `lengthMm`, the image shows `wedge`. It is the change point of
 * a cumulative sum, so a grid line that crosses a dart does not end it.
 */
function measureVisibleLength(
  { view, stations, blurMm, backgroundLines }: EdgeContext,
  wedge: Wedge,
  lengthMm: number,
): number {
  const { axis, halfAngleRad, isConvex } = wedge;
  const stepCount = Math.ceil(lengthMm / STEP_MM);
  const end = getLinePoint(axis, stepCount * STEP_MM);
  const line = createSampleLine(view, axis.origin, end, stepCount + 1);
  const coverages = sampleProfile(view, line, findNearestStation(stations, axis.origin).colors);

  const apexFill = halfAngleRad / Math.PI;
  // Grid lines interrupt a cut, but at a round convex corner they imitate its missing tip.
  const absenceWeight = isConvex && wedge.turnDeg < MIN_TAPER_TURN_DEG ? 3 : 0.7;
  const votes = coverages.map((coverage, step) => {
    const sideDistanceMm = getHalfWidth(wedge, step * STEP_MM) * Math.cos(halfAngleRad);
    // tanh(0.85 x) approximates the share of a Gaussian that lies within x deviations.
    const expectedFill = apexFill + (1 - apexFill) * Math.tanh((0.85 * sideDistanceMm) / blurMm);
    const fill = isConvex ? coverage : 1 - coverage;
    return fill >= Math.max(MIN_VISIBLE_FILL, MIN_FILL_SHARE * expectedFill) ? 1 : -absenceWeight;
  });
  const totals = cumsum([0, ...votes]);
  const maxInterruptionMm =
    backgroundLines.length > 0 ? MAX_MAT_INTERRUPTION_MM : MAX_INTERRUPTION_MM;
  const maxDrop = (absenceWeight * maxInterruptionMm) / STEP_MM;
  let bestStep = 0;
  for (let step = 1; step < totals.length && totals[bestStep] - totals[step] <= maxDrop; step++) {
    if (totals[step] > totals[bestStep]) bestStep = step;
  }
  return bestStep * STEP_MM;
}

/** Returns the corners that end a taper which is visible for `visibleLengthMm` from its base. */
function getTaperEnd(
  wedge: Wedge,
  cornerPoints: readonly Point[],
  visibleLengthMm: number,
  blurMm: number,
): Point[] {
  const { axis, apexDistanceMm } = wedge;
  const endWidthMm = 2 * getHalfWidth(wedge, visibleLengthMm);
  if (endWidthMm > MAX_SQUARE_END_WIDTH_MM) {
    // The sides of a stub give no usable width, so the next pass measures them up to this point.
    const isStub = cornerPoints.every(
      (point) => getPositionAlong(axis, point) < visibleLengthMm - MAX_INTERRUPTION_MM,
    );
    return isStub && !wedge.isConvex ? [getLinePoint(axis, visibleLengthMm)] : [];
  }
  if (endWidthMm <= MAX_POINTED_END_WIDTH_MM) {
    const hasFaded = endWidthMm <= blurMm + MIN_ROUNDING_MM / 2;
    const hiddenLengthMm = hasFaded
      ? Math.min(apexDistanceMm - visibleLengthMm, MAX_HIDDEN_LENGTH_MM)
      : 0;
    return [getLinePoint(axis, visibleLengthMm + hiddenLengthMm)];
  }
  const offsetMm = ((wedge.isConvex ? -1 : 1) * endWidthMm) / 2;
  return [
    getLinePoint(axis, visibleLengthMm, offsetMm),
    getLinePoint(axis, visibleLengthMm, -offsetMm),
  ];
}

/**
 * Returns the corner that was measured as `cornerPoints`: two for a taper with a square end, and
 * none if it is really round. `before` and `after` are its sides, each ordered away from it. Their
 * intersection is accepted if the image shows the wedge as far as the blur allows.
 */
export function findApex(
  context: EdgeContext,
  before: readonly Point[],
  cornerPoints: readonly EdgePoint[],
  after: readonly Point[],
): Point[] {
  const wedge = fitWedge(before, after);
  if (!wedge) return [];
  const { axis, apexDistanceMm, turnDeg, residualMm } = wedge;
  const isTaper = turnDeg >= MIN_TAPER_TURN_DEG;
  const minTurnDeg = Math.min(
    CERTAIN_TURN_DEG,
    MIN_TURN_DEG + MIN_TURN_DEG_PER_RESIDUAL_MM * residualMm,
  );
  if (turnDeg < minTurnDeg || (!isTaper && apexDistanceMm > MAX_EXTENSION_MM)) return [];

  const roundingMm = Math.min(
    MAX_ROUNDING_MM,
    MIN_ROUNDING_MM + ROUNDING_PER_RESIDUAL * residualMm,
  );
  const isOutside = (point: EdgePoint): boolean =>
    getOverhang(wedge, point) > (point.isReliable && !isTaper ? roundingMm : MAX_OVERHANG_MM);
  if (cornerPoints.some(isOutside)) return [];

  const lengthMm = Math.min(apexDistanceMm, MAX_EXTENSION_MM);
  const apex = getLinePoint(axis, lengthMm);
  if (!isTaper && projectOntoPolyline(apex, cornerPoints, false).distance <= roundingMm) {
    return [apex];
  }
  const visibleLengthMm = measureVisibleLength(context, wedge, lengthMm);
  if (apexDistanceMm - visibleLengthMm <= roundingMm) return [apex];

  return isTaper ? getTaperEnd(wedge, cornerPoints, visibleLengthMm, context.blurMm) : [];
}
