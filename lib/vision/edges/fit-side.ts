import { sum } from 'd3-array';

import {
  fitLine,
  getLinePoint,
  getLineThrough,
  getPositionAlong,
  getSignedDistance,
  type InfiniteLine,
} from '@/lib/geometry/line';
import { clamp } from '@/lib/geometry/scalar';
import type { Point } from '@/types/geometry';

/** A side that a parabola fits worse than this is fitted again over its nearer part. */
const MAX_RESIDUAL_MM = 0.12;
const MIN_REFIT_POINT_COUNT = 12;

/** Noise alone gives a sagitta of up to this many times the residual. */
const MIN_SAGITTA_PER_RESIDUAL = 3;
const MIN_SAGITTA_MM = 0.1;

/** Beyond this distance from its points a side is continued straight: curvature extrapolates badly. */
const MAX_CURVED_EXTRAPOLATION_MM = 8;

/** The edge beside a corner: a parabola over `axis`, which is directed away from the corner. */
interface Side {
  axis: InfiniteLine;
  /** Returns the signed distance from `axis` to the side, at a position along it. */
  getOffset: (position: number) => number;
  /** The position of the point that is nearest to the corner. */
  nearPosition: number;
  /** The root mean square error of the fit. */
  residualMm: number;
}

/** Fits `points`, ordered away from the corner, by orthogonal polynomials. */
export function fitSide(points: readonly Point[]): Side {
  const axis = fitLine(points);
  const positions = points.map((point) => getPositionAlong(axis, point));
  const squares = positions.map((position) => position ** 2);
  const meanSquare = sum(squares) / points.length;
  const skew = sum(positions, (position) => position ** 3) / (sum(squares) || 1);
  const basis = squares.map((square, index) => square - skew * positions[index] - meanSquare);
  const distances = points.map((point) => getSignedDistance(axis, point));
  const quadratic =
    sum(basis, (value, index) => value * distances[index]) /
    (sum(basis, (value) => value ** 2) || 1);
  const squaredError = sum(basis, (value, index) => (distances[index] - quadratic * value) ** 2);
  const residualMm = Math.sqrt(squaredError / points.length);

  const nearCount = Math.floor(0.7 * points.length);
  if (residualMm > MAX_RESIDUAL_MM && nearCount >= MIN_REFIT_POINT_COUNT) {
    return fitSide(points.slice(0, nearCount));
  }
  const sagittaMm = Math.abs(quadratic) * squares[0];
  const isCurved = sagittaMm > Math.max(MIN_SAGITTA_MM, MIN_SAGITTA_PER_RESIDUAL * residualMm);
  const getOffset = (position: number): number =>
    isCurved ? quadratic * (position * (position - skew) - meanSquare) : 0;
  return { axis, getOffset, nearPosition: positions[0], residualMm };
}

/** Returns the tangent of `side` near `point`, directed away from the corner. */
export function getSideTangent(
  { axis, getOffset, nearPosition }: Side,
  point: Point,
): InfiniteLine {
  const minPosition = nearPosition - MAX_CURVED_EXTRAPOLATION_MM;
  const position = clamp(getPositionAlong(axis, point), minPosition, nearPosition);
  const [start, end] = [position - 0.5, position + 0.5].map((along) =>
    getLinePoint(axis, along, getOffset(along)),
  );
  return getLineThrough(start, end);
}
