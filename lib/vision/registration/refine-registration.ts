import { sum } from 'd3-array';

import { applyAffine } from '@/lib/geometry/affine';
import {
  linearizeImageToPlane,
  mapPlaneToImage,
  type PlaneMapping,
} from '@/lib/vision/mapping/plane-mapping';
import { type MappingConstraint, refineMapping } from '@/lib/vision/mapping/refine-mapping';
import type { AffineMatrix } from '@/types/geometry';

import { alignPatch, type PatchMatch } from './align-patch';
import { getPatchNormals, type Patch } from './patch';
import type { PyramidLevel } from './pyramid-level';

/** Unrelated patches rarely correlate this well, even after alignment. */
const MIN_CORRELATION = 0.7;

/** Discounts a patch whose content differs, as under the phone's shadow, which moves with it. */
const CORRELATION_EXPONENT = 8;

/** In pixels of the level, for each step of the fit. */
const OUTLIER_SCALES_PX = [2, 1, 0.5, 0.25];
const MAX_INLIER_RESIDUAL_PX = 0.6;

const MAX_PASS_COUNT = 5;
const CONVERGED_AGREEMENT = 0.95;
const MIN_AGREEMENT_GAIN = 0.02;

export interface Registration {
  /** Its image is the frame and its plane is the still, both in full-size pixels. */
  mapping: PlaneMapping;
  inliers: PatchMatch[];
  /** The share of the frame's edge energy that is found where `mapping` predicts it. */
  agreement: number;
  /** From 0 to 1, how much the aligned patches still differ, faint ones included. */
  mismatch: number;
}

export function createUnmatchedRegistration(mapping: PlaneMapping): Registration {
  return { mapping, inliers: [], agreement: 0, mismatch: 1 };
}

/**
 * Favours the pieces' outlines: strong edges in the middle of the view. Its margins may show the
 * floor, which is another plane.
 */
function getEdgeStrength({ center, xx, yy }: Patch, mapping: PlaneMapping): number {
  const frameCenter = mapping.distortion.center;
  const squaredRadius = (center.x / frameCenter.x - 1) ** 2 + (center.y / frameCenter.y - 1) ** 2;
  return Math.sqrt(xx + yy) * Math.exp(-squaredRadius / 2);
}

/** Returns constraints whose mean weight is about 1. */
function toConstraints(matches: readonly PatchMatch[], mapping: PlaneMapping): MappingConstraint[] {
  const weights = matches.map(
    ({ patch, correlation }) =>
      correlation ** CORRELATION_EXPONENT * getEdgeStrength(patch, mapping),
  );
  const meanWeight = sum(weights) / weights.length;
  return matches.flatMap(({ patch, stillPoint }, index) =>
    getPatchNormals(patch).map((normal) => ({
      planePoint: stillPoint,
      imagePoint: patch.center,
      normal,
      weight: weights[index] / meanWeight,
    })),
  );
}

function getResidualPx({ patch, stillPoint }: PatchMatch, mapping: PlaneMapping): number {
  const { x, y } = mapPlaneToImage(mapping, stillPoint);
  return Math.hypot(
    ...getPatchNormals(patch).map(
      (normal) => normal.x * (x - patch.center.x) + normal.y * (y - patch.center.y),
    ),
  );
}

function getPatchToStill({ center }: Patch, mapping: PlaneMapping, scale: number): AffineMatrix {
  const frameToStill = linearizeImageToPlane(mapping, center);
  const [a, b, c, d] = frameToStill;
  const { x, y } = applyAffine(frameToStill, center);
  return [a / scale, b / scale, c / scale, d / scale, x, y];
}

/** Aligns the frame's `patches` from where `initialMapping` puts them, and refits the mapping. */
export function alignAndFit(
  initialMapping: PlaneMapping,
  patches: readonly Patch[],
  { frame, still }: PyramidLevel,
): Registration {
  const matches = patches.flatMap(
    (patch) => alignPatch(patch, still, getPatchToStill(patch, initialMapping, frame.scale)) ?? [],
  );
  const goodMatches = matches.filter(({ correlation }) => correlation >= MIN_CORRELATION);
  const constraints = toConstraints(goodMatches, initialMapping);
  let mapping = initialMapping;
  for (const scalePx of OUTLIER_SCALES_PX) {
    const outlierScalePx = scalePx / frame.scale;
    mapping = refineMapping(mapping, constraints, { outlierScalePx });
  }
  const inliers = goodMatches.filter(
    (match) => getResidualPx(match, mapping) * frame.scale <= MAX_INLIER_RESIDUAL_PX,
  );
  if (inliers.length === 0) return createUnmatchedRegistration(mapping);
  const getWeight = ({ patch }: PatchMatch): number => getEdgeStrength(patch, mapping);
  const getEnergy = (match: PatchMatch): number => getWeight(match) ** 2;
  return {
    mapping,
    inliers,
    agreement: sum(inliers, getEnergy) / sum(matches, getEnergy),
    mismatch:
      1 - sum(inliers, (match) => getWeight(match) * match.correlation) / sum(matches, getWeight),
  };
}

/** Aligns and refits for as long as that brings more of the frame into agreement. */
export function refineRegistration(
  initialMapping: PlaneMapping,
  patches: readonly Patch[],
  level: PyramidLevel,
): Registration {
  let registration = alignAndFit(initialMapping, patches, level);
  for (
    let pass = 1;
    pass < MAX_PASS_COUNT && registration.agreement < CONVERGED_AGREEMENT;
    pass++
  ) {
    const previousAgreement = registration.agreement;
    registration = alignAndFit(registration.mapping, patches, level);
    if (registration.agreement < previousAgreement + MIN_AGREEMENT_GAIN) break;
  }
  return registration;
}
