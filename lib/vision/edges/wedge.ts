import { toDegrees } from '@/lib/geometry/angle';
import {
  getLinePoint,
  getLineThrough,
  getPositionAlong,
  getSignedDistance,
  type InfiniteLine,
  intersectLines,
} from '@/lib/geometry/line';
import { getDistance, interpolatePoints } from '@/lib/geometry/point';
import type { Point } from '@/types/geometry';

import { fitSide, getSideTangent } from './fit-side';

/** The area between the two sides of a corner: material if it is convex, and otherwise a cut. */
export interface Wedge {
  /** The bisector. It starts at the base, where the sides were last measured, and points at the apex. */
  axis: InfiniteLine;
  baseHalfWidthMm: number;
  /** Negative if the sides diverge. */
  halfAngleRad: number;
  /** Infinite if the sides do not converge. */
  apexDistanceMm: number;
  /** Unsigned. */
  turnDeg: number;
  isConvex: boolean;
  residualMm: number;
}

/** `incoming` and `outgoing` are directed away from the corner, and `basePoint` is near `incoming`. */
function createWedge(
  incoming: InfiniteLine,
  outgoing: InfiniteLine,
  basePoint: Point,
  residualMm: number,
): Wedge | null {
  const { direction } = getLineThrough(
    interpolatePoints(incoming.direction, outgoing.direction, 0.5),
    { x: 0, y: 0 },
  );
  const baseStart = getLinePoint(incoming, getPositionAlong(incoming, basePoint));
  const baseEnd = intersectLines(outgoing, {
    origin: baseStart,
    direction: { x: -direction.y, y: direction.x },
  });
  if (!baseEnd) return null;

  const axis = { origin: interpolatePoints(baseStart, baseEnd, 0.5), direction };
  const baseHalfWidthMm = getDistance(baseStart, baseEnd) / 2;
  const isConvex = getSignedDistance(axis, baseStart) < 0;
  const behind = getLinePoint({ ...incoming, origin: axis.origin }, 1);
  const halfAngleRad = Math.atan2(
    (isConvex ? -1 : 1) * getSignedDistance(axis, behind),
    -getPositionAlong(axis, behind),
  );
  return {
    axis,
    baseHalfWidthMm,
    halfAngleRad,
    apexDistanceMm: halfAngleRad > 0 ? baseHalfWidthMm / Math.tan(halfAngleRad) : Infinity,
    turnDeg: 180 - 2 * Math.abs(toDegrees(halfAngleRad)),
    isConvex,
    residualMm,
  };
}

/** Fits the sides `before` and `after` of a corner of a clockwise ring, each ordered away from it. */
export function fitWedge(before: readonly Point[], after: readonly Point[]): Wedge | null {
  const [incoming, outgoing] = [fitSide(before), fitSide(after)];
  const estimate = intersectLines(
    getSideTangent(incoming, before[0]),
    getSideTangent(outgoing, after[0]),
  );
  return createWedge(
    getSideTangent(incoming, estimate ?? before[0]),
    getSideTangent(outgoing, estimate ?? after[0]),
    before[0],
    (incoming.residualMm + outgoing.residualMm) / 2,
  );
}

export function getHalfWidth({ baseHalfWidthMm, halfAngleRad }: Wedge, positionMm: number): number {
  return baseHalfWidthMm - positionMm * Math.tan(halfAngleRad);
}

/** Returns how far `point` lies outside the sides of `wedge`. */
export function getOverhang(wedge: Wedge, point: Point): number {
  const halfWidthMm = getHalfWidth(wedge, getPositionAlong(wedge.axis, point));
  return (
    (Math.abs(getSignedDistance(wedge.axis, point)) - halfWidthMm) * Math.cos(wedge.halfAngleRad)
  );
}
