import { range } from 'd3-array';
import { Matrix, solve } from 'ml-matrix';

import { composeHomographies, invertHomography } from '@/lib/geometry/homography';
import type { Homography, Point, Size } from '@/types/geometry';

import { type Prior, STEP_PARAMETERS } from './camera-priors';
import { createPlaneMapping, mapPlaneToImage, type PlaneMapping } from './plane-mapping';
import { getRadiiToPixels } from './radial-distortion';

/** Says that `planePoint` maps to the line through `imagePoint` that is normal to `normal`. */
export interface MappingConstraint {
  planePoint: Point;
  imagePoint: Point;
  /** A unit vector. */
  normal: Point;
  weight: number;
}

interface RefinementOptions {
  /** The residual at which a constraint has a quarter of its weight. */
  outlierScalePx: number;
  /** The distortion is fitted only if one of them constrains it. */
  priors?: readonly Prior[];
  /** The error of a constraint, which sets its weight against the priors. By default, `outlierScalePx`. */
  noisePx?: number;
}

const HOMOGRAPHY_PARAMETER_COUNT = 8;

/**
 * The prior deviation of a homography entry's step, which damps what the constraints leave free. With
 * more damping the perspective of an oblique view lags behind, and a growing lattice skips lines.
 */
const STEP_DEVIATION = 1;

/** A prior that the constraints contradict by more deviations than this fades (Cauchy weights). */
const MAX_PRIOR_DEVIATIONS = 4;

/** Returns a mapping that `refineMapping` accepts: its distortion is zero, centred on the image. */
export function createInitialMapping(planeToImage: Homography, imageSize: Size): PlaneMapping {
  const center = { x: imageSize.width / 2, y: imageSize.height / 2 };
  const radiusPx = Math.hypot(center.x, center.y);
  return createPlaneMapping(invertHomography(planeToImage), { center, radiusPx, k1: 0, k2: 0 });
}

/** Adds one equation, whose right-hand side is the last of `terms`, to the upper triangle `rows`. */
function addEquation(rows: number[][], terms: readonly number[], weight: number): void {
  const count = rows.length;
  for (let rowIndex = 0; rowIndex < count; rowIndex++) {
    if (terms[rowIndex] === 0) continue;
    const row = rows[rowIndex];
    const factor = weight * terms[rowIndex];
    for (let column = rowIndex; column <= count; column++) row[column] += factor * terms[column];
  }
}

/** Returns the upper triangle of JᵀWJ, with JᵀWr as a last column. Lengths are in image radii. */
function accumulateNormalEquations(
  mapping: PlaneMapping,
  constraints: readonly MappingConstraint[],
  outlierScalePx: number,
  parameterCount: number,
): number[][] {
  const { center, radiusPx } = mapping.distortion;
  const rows = range(parameterCount).map(() => new Array<number>(parameterCount + 1).fill(0));
  for (const { planePoint, imagePoint, normal, weight } of constraints) {
    const mapped = mapPlaneToImage(mapping, planePoint);
    const residualPx = normal.x * (imagePoint.x - mapped.x) + normal.y * (imagePoint.y - mapped.y);
    const x = (mapped.x - center.x) / radiusPx;
    const y = (mapped.y - center.y) / radiusPx;
    const radial = normal.x * x + normal.y * y;
    const squaredRadius = x * x + y * y;
    // prettier-ignore
    const terms = [
      normal.x * x, normal.x * y, normal.x,
      normal.y * x, normal.y * y, normal.y,
      -radial * x, -radial * y,
      radial * squaredRadius, radial * squaredRadius * squaredRadius,
    ];
    terms[parameterCount] = residualPx / radiusPx;
    addEquation(rows, terms, weight / (1 + (residualPx / outlierScalePx) ** 2) ** 2);
  }
  return rows;
}

function applyStep({ planeToImage, distortion }: PlaneMapping, step: number[]): PlaneMapping {
  const { k1, k2 } = distortion;
  const [a, b, c, d, e, f, g, h, k1Step = 0, k2Step = 0] = step;
  const radiiToPixels = getRadiiToPixels(distortion);
  const refined = composeHomographies(
    planeToImage,
    invertHomography(radiiToPixels),
    [1 + a, b, c, d, 1 + e, f, g, h, 1],
    radiiToPixels,
  );
  return createPlaneMapping(invertHomography(refined), {
    ...distortion,
    k1: k1 + k1Step,
    k2: k2 + k2Step,
  });
}

/** Takes one damped, compositional Gauss-Newton step with Geman-McClure weights. */
export function refineMapping(
  mapping: PlaneMapping,
  constraints: readonly MappingConstraint[],
  { outlierScalePx, priors = [], noisePx = outlierScalePx }: RefinementOptions,
): PlaneMapping {
  const { distortion } = mapping;
  const isDistortionFitted = priors.some(({ terms }) => terms.k1);
  const count = isDistortionFitted ? STEP_PARAMETERS.length : HOMOGRAPHY_PARAMETER_COUNT;
  const rows = accumulateNormalEquations(mapping, constraints, outlierScalePx, count);
  const getPriorWeight = (deviation: number): number =>
    (noisePx / distortion.radiusPx / deviation) ** 2;
  for (let index = 0; index < HOMOGRAPHY_PARAMETER_COUNT; index++) {
    rows[index][index] += getPriorWeight(STEP_DEVIATION);
  }
  for (const { terms, value, deviation } of priors) {
    const allTerms = STEP_PARAMETERS.slice(0, count).map((parameter) => terms[parameter] ?? 0);
    const robustDeviation = Math.hypot(deviation, value / MAX_PRIOR_DEVIATIONS);
    addEquation(rows, [...allTerms, value], getPriorWeight(robustDeviation));
  }
  const hessian = rows.map((row, rowIndex) =>
    rows.map((otherRow, column) => (column < rowIndex ? otherRow[rowIndex] : row[column])),
  );
  const gradient = Matrix.columnVector(rows.map((row) => row[count]));
  return applyStep(mapping, solve(hessian, gradient).to1DArray());
}
