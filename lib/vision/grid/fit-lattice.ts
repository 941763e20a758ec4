import { median } from 'd3-array';

import { getDistance } from '@/lib/geometry/point';
import {
  getArPriors,
  getDistortionPriors,
  getPinholePriors,
} from '@/lib/vision/mapping/camera-priors';
import {
  getMmPerPixel,
  mapPlaneToImage,
  type PlaneMapping,
} from '@/lib/vision/mapping/plane-mapping';
import { type MappingConstraint, refineMapping } from '@/lib/vision/mapping/refine-mapping';

import type { Crossing, Lattice } from './mat-grid';

/** Of the median residual: where a crossing's weight falls off. */
const OUTLIER_SCALE_FACTOR = 6;
const MIN_OUTLIER_SCALE_PX = 0.5;

/** In squares. A crossing this near to the fit is kept, because a real mat can bulge. */
const MAX_INLIER_RESIDUAL = 0.3;

/** In squares. The first step must not discount new crossings that were predicted badly. */
const FIRST_OUTLIER_SCALE = 0.2;

const ITERATION_COUNT = 3;

/** Crossings in each fit while the lattice grows, and in the calibration. */
const GROWTH_SAMPLE_SIZE = 60;
const CALIBRATION_SAMPLE_SIZE = 250;

/**
 * This share of the residual comes from the lens model and from a mat that is not flat. Unlike noise,
 * it does not average out over the crossings.
 */
const SYSTEMATIC_RESIDUAL_SHARE = 0.4;

const AXES = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
];

/** Returns at most `maxCount` of `items`, evenly spaced. */
export function sampleEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  const length = Math.min(items.length, maxCount);
  return Array.from({ length }, (_, index) => items[Math.floor((index * items.length) / length)]);
}

/** Returns the side of the square at the lattice's origin, where it was seeded. */
export function getSquareSidePx({ mapping }: Lattice): number {
  return 1 / getMmPerPixel(mapping, mapPlaneToImage(mapping, { x: 0, y: 0 }));
}

function getResidualsPx({ mapping, crossings }: Pick<Lattice, 'mapping' | 'crossings'>): number[] {
  return crossings.map(({ site, imagePoint }) =>
    getDistance(mapPlaneToImage(mapping, site), imagePoint),
  );
}

export function getMedianResidualPx(lattice: Pick<Lattice, 'mapping' | 'crossings'>): number {
  return median(getResidualsPx(lattice)) ?? 0;
}

function getOutlierScalePx(medianResidualPx: number): number {
  return Math.max(MIN_OUTLIER_SCALE_PX, OUTLIER_SCALE_FACTOR * medianResidualPx);
}

function toConstraints({ site, imagePoint }: Crossing): MappingConstraint[] {
  return AXES.map((normal) => ({ planePoint: site, imagePoint, normal, weight: 1 }));
}

/**
 * Refits the mapping to a sample of the crossings by iteratively reweighted least
 * squares, and drops the crossings that then lie far from it.
 */
export function fitLattice(lattice: Lattice): Lattice {
  const squareSidePx = getSquareSidePx(lattice);
  const sample = sampleEvenly(lattice.crossings, GROWTH_SAMPLE_SIZE);
  const constraints = sample.flatMap(toConstraints);
  let { mapping } = lattice;
  let outlierScalePx = FIRST_OUTLIER_SCALE * squareSidePx;

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    // At the first step's scale, the prior would outweigh the crossings and reset the distortion.
    mapping = refineMapping(mapping, constraints, {
      outlierScalePx,
      priors: iteration > 0 ? getDistortionPriors(mapping) : [],
    });
    outlierScalePx = getOutlierScalePx(getMedianResidualPx({ mapping, crossings: sample }));
  }
  const limitPx = MAX_INLIER_RESIDUAL * squareSidePx;
  const residualsPx = getResidualsPx({ mapping, crossings: lattice.crossings });
  const crossings = lattice.crossings.filter((_, index) => residualsPx[index] <= limitPx);
  return { ...lattice, mapping, crossings };
}

/**
 * Returns the maximum a posteriori mapping of a grown lattice. Crossings in one part of the view leave
 * the rest of it undetermined, so there the mapping follows `arMapping`, or else a pinhole camera.
 */
export function calibrateLattice(
  lattice: Pick<Lattice, 'mapping' | 'crossings'>,
  arMapping?: PlaneMapping,
): PlaneMapping {
  const crossings = sampleEvenly(lattice.crossings, CALIBRATION_SAMPLE_SIZE);
  const constraints = crossings.flatMap(toConstraints);
  let { mapping } = lattice;
  const residualPx = getMedianResidualPx({ mapping, crossings });
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const posePriors = arMapping ? getArPriors(mapping, arMapping) : getPinholePriors(mapping);
    mapping = refineMapping(mapping, constraints, {
      outlierScalePx: getOutlierScalePx(residualPx),
      noisePx: SYSTEMATIC_RESIDUAL_SHARE * residualPx * Math.sqrt(crossings.length),
      priors: [...getDistortionPriors(mapping), ...posePriors],
    });
  }
  return mapping;
}
