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

/** Gives a piece's sharp outline several times the weight of noisy wood grain. */
const CORRELATION_EXPONENT = 8;

/** In pixels of the level, for each step of the fit. */
const OUTLIER_SCALES_PX = [3, 1.5, 0.75];
const MAX_INLIER_RESIDUAL_PX = 0.6;

export interface Registration {
  /** Its image is the frame and its plane is the still, both in full-size pixels. */
  mapping: PlaneMapping;
  inliers: PatchMatch[];
  /** The share of the frame's edge strength that is found where `mapping` predicts it. */
  agreement: number;
}

/** The pieces are in the middle of the view. Its margins may show the floor, on another plane. */
function getCentrality({ center }: Patch, mapping: PlaneMapping): number {
  const frameCenter = mapping.distortion.center;
  return Math.exp(-((center.x / frameCenter.x - 1) ** 2) - (center.y / frameCenter.y - 1) ** 2);
}

function toConstraints(match: PatchMatch, mapping: PlaneMapping): MappingConstraint[] {
  const { patch, stillPoint, correlation } = match;
  const weight = correlation ** CORRELATION_EXPONENT * getCentrality(patch, mapping);
  return getPatchNormals(patch).map((normal) => ({
    planePoint: stillPoint,
    imagePoint: patch.center,
    normal,
    weight,
  }));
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
export function refineRegistration(
  initialMapping: PlaneMapping,
  patches: readonly Patch[],
  { frame, still }: PyramidLevel,
): Registration {
  const matches = patches.flatMap(
    (patch) => alignPatch(patch, still, getPatchToStill(patch, initialMapping, frame.scale)) ?? [],
  );
  const goodMatches = matches.filter(({ correlation }) => correlation >= MIN_CORRELATION);
  const constraints = goodMatches.flatMap((match) => toConstraints(match, initialMapping));
  let mapping = initialMapping;
  for (const scalePx of OUTLIER_SCALES_PX) {
    const outlierScalePx = scalePx / frame.scale;
    mapping = refineMapping(mapping, constraints, { outlierScalePx, isDistortionFitted: false });
  }
  const inliers = goodMatches.filter(
    (match) => getResidualPx(match, mapping) * frame.scale <= MAX_INLIER_RESIDUAL_PX,
  );
  const getStrength = ({ patch }: PatchMatch): number =>
    (patch.xx + patch.yy) * getCentrality(patch, mapping);
  const agreement = inliers.length > 0 ? sum(inliers, getStrength) / sum(matches, getStrength) : 0;
  return { mapping, inliers, agreement };
}
