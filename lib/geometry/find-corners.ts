import { range } from 'd3-array';

import type { Point } from '@/types/geometry';

import { toDegrees } from './angle';
import { getArcLengths, getPointsAtArcLengths } from './arc-length';

/** A vertex is on a tight curve, not a corner, if curvature explains more of its turn than this. */
const MAX_CURVATURE_SHARE = 0.5;

export interface CornerOptions {
  /** The arc length on each side over which a turn is measured, and the least corner spacing. */
  windowMm: number;
  minTurnDeg: number;
}

/** Returns the change of direction at `vertex`, positive clockwise. */
export function getTurnDeg(previous: Point, vertex: Point, next: Point): number {
  const incomingX = vertex.x - previous.x;
  const incomingY = vertex.y - previous.y;
  const outgoingX = next.x - vertex.x;
  const outgoingY = next.y - vertex.y;
  const crossProduct = incomingX * outgoingY - incomingY * outgoingX;
  return toDegrees(Math.atan2(crossProduct, incomingX * outgoingX + incomingY * outgoingY));
}

/**
 * Returns the ascending indices of the corners of a dense polyline, without the ends of an open one.
 * The turn of an arc doubles with the window and that of a corner stays the same, so Richardson
 * extrapolation to a window of zero leaves only the corners.
 */
export function findCorners(
  points: readonly Point[],
  closed: boolean,
  { windowMm, minTurnDeg }: CornerOptions,
): number[] {
  const arcLengths = getArcLengths(points, closed);
  const totalLength = arcLengths[arcLengths.length - 1];
  if (totalLength < 2 * windowMm) return [];

  const getTurnsDeg = (indices: readonly number[], distanceMm: number): number[] => {
    const [before, after] = [-distanceMm, distanceMm].map((offsetMm) =>
      getPointsAtArcLengths(
        points,
        closed,
        indices.map((index) => arcLengths[index] + offsetMm),
      ),
    );
    return indices.map((index, rank) => getTurnDeg(before[rank], points[index], after[rank]));
  };
  const indices = range(points.length).filter(
    (index) =>
      closed || Math.min(arcLengths[index], totalLength - arcLengths[index]) >= windowMm / 2,
  );
  const turnsDeg = getTurnsDeg(indices, windowMm);
  const bendIndices = indices.filter((_, rank) => Math.abs(turnsDeg[rank]) >= minTurnDeg);
  const nearTurnsDeg = turnsDeg.filter((turnDeg) => Math.abs(turnDeg) >= minTurnDeg);
  const candidates: { index: number; turnDeg: number }[] = [];
  getTurnsDeg(bendIndices, 2 * windowMm).forEach((farTurnDeg, rank) => {
    const index = bendIndices[rank];
    const nearTurnDeg = nearTurnsDeg[rank];
    // The turn that jitter causes shrinks with the window, so it is discounted in the same way.
    const curvatureTurnDeg = Math.abs(farTurnDeg - nearTurnDeg);
    const turnDeg = Math.abs(nearTurnDeg);
    const isSharp = curvatureTurnDeg <= MAX_CURVATURE_SHARE * turnDeg;
    if (isSharp && turnDeg - curvatureTurnDeg >= minTurnDeg) candidates.push({ index, turnDeg });
  });

  // Non-maximum suppression.
  const cornerIndices: number[] = [];
  for (const { index } of candidates.sort((first, second) => second.turnDeg - first.turnDeg)) {
    const isSuppressed = cornerIndices.some((cornerIndex) => {
      const separation = Math.abs(arcLengths[cornerIndex] - arcLengths[index]);
      return separation < windowMm || (closed && totalLength - separation < windowMm);
    });
    if (!isSuppressed) cornerIndices.push(index);
  }
  return cornerIndices.sort((first, second) => first - second);
}
