import { cumsum, minIndex } from 'd3-array';

import { toRadians } from '@/lib/geometry/angle';
import { getTurnDeg } from '@/lib/geometry/find-corners';
import {
  getLinePoint,
  getLineThrough,
  getPositionAlong,
  getSignedDistance,
  type InfiniteLine,
  intersectLines,
} from '@/lib/geometry/line';
import { interpolatePoints } from '@/lib/geometry/point';
import { projectOntoPolyline } from '@/lib/geometry/polyline';
import type { Point } from '@/types/geometry';

import { sampleCoverage } from './color-model';
import { fitSide, getSideTangent } from './fit-side';
import type { PlaneImage } from './plane-image';
import { findNearestStation, type Station } from './stations';

const MIN_TURN_DEG = 9;

/** Sides that are nearer to parallel than this, or meet further away, give no usable intersection. */
const MAX_TURN_DEG = 178;
const MAX_EXTENSION_MM = 120;

/** How far the measured edge may lie outside the two sides before it is a feature of its own. */
const MAX_OVERHANG_MM = 1.5;

/** Scissors and wear take this much off a sharp corner, and more where the edge is rough. */
const MIN_ROUNDING_MM = 0.5;
const MAX_ROUNDING_MM = 2;
const ROUNDING_PER_RESIDUAL = 8;

/** A wedge is present where the image shows this share of what a blurred wedge would show. */
const MIN_FILL_SHARE = 0.6;

/** The texture of paper and cloth changes the coverage by less than this. */
const MIN_VISIBLE_FILL = 0.2;

/** A dart or a tip, which is followed as far as it is visible even if that is short of its apex. */
const MIN_TAPER_TURN_DEG = 125;

/** A taper ends in one corner below the first width, in two up to the second, and else as measured. */
const MAX_POINTED_END_WIDTH_MM = 1.2;
const MAX_SQUARE_END_WIDTH_MM = 4;
const WEDGE_STEP_MM = 0.2;

export interface EdgeContext {
  view: PlaneImage;
  stations: readonly Station[];
  blurMm: number;
}

interface Wedge {
  /** Starts at the apex, and is directed between the sides. */
  bisector: InfiniteLine;
  incoming: InfiniteLine;
  outgoing: InfiniteLine;
  /** Positive at a convex corner. */
  turnDeg: number;
  residualMm: number;
}

function intersectSides(before: readonly Point[], after: readonly Point[]): Wedge | null {
  const sides = [fitSide(before), fitSide(after)];
  const estimate = intersectLines(
    getSideTangent(sides[0], before[0]),
    getSideTangent(sides[1], after[0]),
  );
  if (!estimate) return null;
  const tangents = sides.map((side) => getSideTangent(side, estimate));
  const apex = intersectLines(tangents[0], tangents[1]);
  if (!apex) return null;

  const [incoming, outgoing] = tangents.map(({ direction }) => ({ origin: apex, direction }));
  if (getPositionAlong(incoming, before[0]) <= 0 || getPositionAlong(outgoing, after[0]) <= 0) {
    return null;
  }
  const [previous, next] = [getLinePoint(incoming, 1), getLinePoint(outgoing, 1)];
  const turnDeg = getTurnDeg(previous, apex, next);
  if (Math.abs(turnDeg) < MIN_TURN_DEG || Math.abs(turnDeg) > MAX_TURN_DEG) return null;
  const bisector = getLineThrough(apex, interpolatePoints(previous, next, 0.5));
  const residualMm = (sides[0].residualMm + sides[1].residualMm) / 2;
  return { bisector, incoming, outgoing, turnDeg, residualMm };
}

function getOverhang({ incoming, outgoing, turnDeg }: Wedge, point: Point): number {
  const sign = Math.sign(turnDeg);
  return Math.max(
    sign * getSignedDistance(incoming, point),
    -sign * getSignedDistance(outgoing, point),
  );
}

function getHalfAngleRad({ turnDeg }: Wedge): number {
  return toRadians(180 - Math.abs(turnDeg)) / 2;
}

/**
 * Returns the distance from the apex, up to `lengthMm`, at which the image starts to show the wedge.
 * It is the change point of a cumulative sum, so a grid line that crosses a dart does not end it.
 */
function measureMissingLength(
  { view, stations, blurMm }: EdgeContext,
  wedge: Wedge,
  lengthMm: number,
): number {
  const stepCount = Math.ceil(lengthMm / WEDGE_STEP_MM);
  const end = getLinePoint(wedge.bisector, stepCount * WEDGE_STEP_MM);
  const line = { start: wedge.bisector.origin, end, count: stepCount + 1 };
  const coverages = sampleCoverage(view, line, findNearestStation(stations, end).colors);

  const halfAngleRad = getHalfAngleRad(wedge);
  const apexFill = halfAngleRad / Math.PI;
  const votes = coverages.map((coverage, step) => {
    const halfWidthMm = step * WEDGE_STEP_MM * Math.sin(halfAngleRad);
    // tanh(0.85 x) approximates the share of a Gaussian that lies within x deviations.
    const expectedFill = apexFill + (1 - apexFill) * Math.tanh((0.85 * halfWidthMm) / blurMm);
    const fill = wedge.turnDeg > 0 ? coverage : 1 - coverage;
    return fill >= Math.max(MIN_VISIBLE_FILL, MIN_FILL_SHARE * expectedFill) ? 1 : -1;
  });
  return minIndex(cumsum([0, ...votes])) * WEDGE_STEP_MM;
}

/**
 * Returns the corner that was measured as `cornerPoints`: two for a taper with a square end, and
 * none if it is really round. `before` and `after` are its sides, each ordered away from it. Their
 * intersection is accepted if the image shows the wedge as far as the blur allows.
 */
export function findApex(
  context: EdgeContext,
  before: readonly Point[],
  cornerPoints: readonly Point[],
  after: readonly Point[],
): Point[] {
  const wedge = intersectSides(before, after);
  if (!wedge) return [];
  const apex = wedge.bisector.origin;
  const extensionMm = projectOntoPolyline(apex, cornerPoints, false).distance;
  if (extensionMm > MAX_EXTENSION_MM) return [];
  if (cornerPoints.some((point) => getOverhang(wedge, point) > MAX_OVERHANG_MM)) return [];

  const roundingMm = Math.min(
    MAX_ROUNDING_MM,
    MIN_ROUNDING_MM + ROUNDING_PER_RESIDUAL * wedge.residualMm,
  );
  const missingLengthMm =
    extensionMm <= roundingMm
      ? 0
      : measureMissingLength(context, wedge, extensionMm + MAX_ROUNDING_MM);
  if (missingLengthMm <= roundingMm) return [apex];

  const endWidthMm = 2 * missingLengthMm * Math.tan(getHalfAngleRad(wedge));
  if (Math.abs(wedge.turnDeg) < MIN_TAPER_TURN_DEG || endWidthMm > MAX_SQUARE_END_WIDTH_MM)
    return [];
  const offsets = endWidthMm <= MAX_POINTED_END_WIDTH_MM ? [0] : [0.5, -0.5];
  return offsets.map((offset) =>
    getLinePoint(wedge.bisector, missingLengthMm, Math.sign(wedge.turnDeg) * offset * endWidthMm),
  );
}
