import { Matrix, solve } from 'ml-matrix';

import { composeHomographies, invertHomography } from '@/lib/geometry/homography';
import type { Homography, Point, Size } from '@/types/geometry';

import { createPlaneMapping, mapPlaneToImage, type PlaneMapping } from './plane-mapping';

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
  isDistortionFitted: boolean;
}

const HOMOGRAPHY_PARAMETER_COUNT = 8;

/** The prior deviation of a homography entry's step, which damps what the constraints leave free. */
const STEP_DEVIATION = 0.3;

/** Prior deviations of k1 and k2. A phone corrects its lens to within a few percent. */
const DISTORTION_DEVIATIONS = [0.02, 0.01];

/** Returns a mapping that `refineMapping` accepts: its distortion is zero, centred on the image. */
export function createInitialMapping(planeToImage: Homography, imageSize: Size): PlaneMapping {
  const center = { x: imageSize.width / 2, y: imageSize.height / 2 };
  const radiusPx = Math.hypot(center.x, center.y);
  return createPlaneMapping(invertHomography(planeToImage), { center, radiusPx, k1: 0, k2: 0 });
}

/** Returns the upper triangle of JᵀWJ, with JᵀWr as a last column. Lengths are in image radii. */
function accumulateNormalEquations(
  mapping: PlaneMapping,
  constraints: readonly MappingConstraint[],
  outlierScalePx: number,
  parameterCount: number,
): Float64Array[] {
  const { center, radiusPx } = mapping.distortion;
  const rows = Array.from({ length: parameterCount }, () => new Float64Array(parameterCount + 1));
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
    const robustWeight = weight / (1 + (residualPx / outlierScalePx) ** 2) ** 2;
    for (let rowIndex = 0; rowIndex < parameterCount; rowIndex++) {
      const row = rows[rowIndex];
      const factor = robustWeight * terms[rowIndex];
      for (let column = rowIndex; column <= parameterCount; column++) {
        row[column] += factor * terms[column];
      }
    }
  }
  return rows;
}

function applyStep({ planeToImage, distortion }: PlaneMapping, step: number[]): PlaneMapping {
  const { center, radiusPx, k1, k2 } = distortion;
  const [a, b, c, d, e, f, g, h, k1Step = 0, k2Step = 0] = step;
  const radiiToPixels: Homography = [radiusPx, 0, center.x, 0, radiusPx, center.y, 0, 0, 1];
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
  { outlierScalePx, isDistortionFitted }: RefinementOptions,
): PlaneMapping {
  const { radiusPx, k1, k2 } = mapping.distortion;
  const coefficients = isDistortionFitted ? [k1, k2] : [];
  const count = HOMOGRAPHY_PARAMETER_COUNT + coefficients.length;
  const rows = accumulateNormalEquations(mapping, constraints, outlierScalePx, count);
  const getPriorWeight = (deviation: number): number =>
    (outlierScalePx / radiusPx / deviation) ** 2;
  for (let index = 0; index < HOMOGRAPHY_PARAMETER_COUNT; index++) {
    rows[index][index] += getPriorWeight(STEP_DEVIATION);
  }
  coefficients.forEach((coefficient, order) => {
    const index = HOMOGRAPHY_PARAMETER_COUNT + order;
    const priorWeight = getPriorWeight(DISTORTION_DEVIATIONS[order]);
    rows[index][index] += priorWeight;
    rows[index][count] -= priorWeight * coefficient;
  });
  const hessian = rows.map((row, rowIndex) =>
    rows.map((otherRow, column) => (column < rowIndex ? otherRow[rowIndex] : row[column])),
  );
  const gradient = Matrix.columnVector(rows.map((row) => row[count]));
  return applyStep(mapping, solve(hessian, gradient).to1DArray());
}
