import { least, median } from 'd3-array';

import { toRadians } from '@/lib/geometry/angle';
import { getBounds, getBoundsSize } from '@/lib/geometry/bounds';
import { getDistance } from '@/lib/geometry/point';
import { getPossibleCellShapes } from '@/lib/vision/mapping/cell-shape';
import { mapImageToPlane } from '@/lib/vision/mapping/plane-mapping';
import type { Point } from '@/types/geometry';

import { getMedianResidualPx, getSquareSidePx, sampleEvenly } from './fit-lattice';
import type { Crossing, Lattice } from './mat-grid';

/** Fewer crossings or squares are a few floor tiles, or too little of a mat to measure with. */
const MIN_CROSSING_COUNT = 20;
const MIN_LENGTH_SQUARES = 7;

/** Of the image's longer side. A narrower strip of mat does not determine the perspective. */
const MIN_WIDTH_RATIO = 0.1;

/** In squares. The stripes of checked cloth are half a square wide. */
const MAX_LINE_WIDTH = 0.33;

/** Of the lines' contrast. A mat has one colour, where tiles and checks each have their own. */
const MAX_SHADE_STEP = 0.07;

/**
 * The median residual as a fraction of the grid's extent. Printed lines are straighter than woven
 * or laid ones, but a tilted view also shows where a mat bulges from the table.
 */
const MAX_RESIDUAL_RATIO = 0.0008;
const MAX_BULGE_RATIO = 0.003;

/** In squares. Crossings that were located at random have twice this residual. */
const MAX_RESIDUAL = 0.09;

/** Cloth stretches and shears by more than this from one part to the next. Mats measure half of it. */
const MAX_STRAIN = 0.01;

/** In a tilted view, the slope of a mat that bulges reads as strain too. */
const MAX_BULGE_SLOPE = 0.04;

/** The error in locating two crossings, which reads as strain where the squares are small. */
const STRAIN_NOISE_PX = 0.3;
const STRAIN_BASELINE_SQUARES = 2;
const STRAIN_SAMPLE_SIZE = 40;

/** Where a fit has skipped lines, crossings have the wrong sites and their residuals are random. */
const MIN_MISCOUNT_STRAIN = 0.085;
const MAX_MISCOUNTED_SHARE = 0.1;

/** Wide enough for a cropped photo, whose optical centre is unknown. */
const MAX_ASPECT_ERROR = 0.12;
const MAX_SKEW_DEG = 7;

function isLargeEnough(lattice: Lattice): boolean {
  const { pixels, crossings } = lattice;
  if (crossings.length < MIN_CROSSING_COUNT) return false;
  const { width, height } = getBoundsSize(getBounds(crossings.map(({ site }) => site)));
  const minWidthPx = MIN_WIDTH_RATIO * Math.max(pixels.width, pixels.height);
  return (
    Math.max(width, height) >= MIN_LENGTH_SQUARES &&
    Math.min(width, height) * getSquareSidePx(lattice) >= minWidthPx
  );
}

function hasPrintedLines({ crossings }: Lattice): boolean {
  return (
    (median(crossings.map(({ lineWidth }) => lineWidth)) ?? 0) <= MAX_LINE_WIDTH &&
    (median(crossings.map(({ shadeStep }) => shadeStep)) ?? 0) <= MAX_SHADE_STEP
  );
}

/** Returns the change of the residual between some pairs of nearby crossings, over their distance. */
function sampleStrains({ mapping, crossings }: Lattice): number[] {
  const getResidual = ({ site, imagePoint }: Crossing): Point => {
    const { x, y } = mapImageToPlane(mapping, imagePoint);
    return { x: x - site.x, y: y - site.y };
  };
  return sampleEvenly(crossings, STRAIN_SAMPLE_SIZE).flatMap((crossing) => {
    const { x, y } = crossing.site;
    const getSiteDistance = ({ site }: Crossing): number => getDistance(site, crossing.site);
    const collinear = crossings.filter(
      (other) =>
        (other.site.x === x || other.site.y === y) &&
        getSiteDistance(other) >= STRAIN_BASELINE_SQUARES,
    );
    const neighbor = least(collinear, getSiteDistance);
    if (!neighbor) return [];
    return getDistance(getResidual(crossing), getResidual(neighbor)) / getSiteDistance(neighbor);
  });
}

function isRigid(lattice: Lattice, tiltDeg: number): boolean {
  const strains = sampleStrains(lattice);
  const noiseStrain = STRAIN_NOISE_PX / (STRAIN_BASELINE_SQUARES * getSquareSidePx(lattice));
  const bulgeStrain = MAX_BULGE_SLOPE * Math.tan(toRadians(tiltDeg));
  const maxStrain = Math.hypot(MAX_STRAIN, bulgeStrain, noiseStrain);
  const miscountedCount = strains.filter((strain) => strain > MIN_MISCOUNT_STRAIN).length;
  return (
    (median(strains) ?? 0) <= maxStrain && miscountedCount <= MAX_MISCOUNTED_SHARE * strains.length
  );
}

function hasRegularSquares(lattice: Lattice): boolean {
  const { mapping, pixels, crossings } = lattice;
  const square = getPossibleCellShapes(mapping.planeToImage, pixels).find(
    ({ aspectRatio, skewDeg }) =>
      Math.abs(Math.log(aspectRatio)) <= MAX_ASPECT_ERROR && skewDeg <= MAX_SKEW_DEG,
  );
  if (!square) return false;
  const { width, height } = getBoundsSize(getBounds(crossings.map(({ imagePoint }) => imagePoint)));
  const maxRatio = Math.hypot(
    MAX_RESIDUAL_RATIO,
    MAX_BULGE_RATIO * Math.tan(toRadians(square.tiltDeg)),
  );
  return (
    isRigid(lattice, square.tiltDeg) &&
    getMedianResidualPx(lattice) <=
      Math.min(maxRatio * Math.hypot(width, height), MAX_RESIDUAL * getSquareSidePx(lattice))
  );
}

/** Tells a cutting mat from checked cloth, tiles and other repeating patterns. */
export function isMat(lattice: Lattice): boolean {
  return isLargeEnough(lattice) && hasPrintedLines(lattice) && hasRegularSquares(lattice);
}
