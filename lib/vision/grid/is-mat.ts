import { median } from 'd3-array';

import { toRadians } from '@/lib/geometry/angle';
import { getBounds, getBoundsSize } from '@/lib/geometry/bounds';
import { getPossibleCellShapes } from '@/lib/vision/mapping/cell-shape';

import { getMedianResidualPx, getSquareSidePx } from './fit-lattice';
import type { Lattice } from './mat-grid';

/** Fewer crossings or squares are a few floor tiles, or too little of a mat to measure with. */
const MIN_CROSSING_COUNT = 20;
const MIN_LENGTH_SQUARES = 7;

/** Of the image's longer side. A narrower strip of mat does not determine the perspective. */
const MIN_WIDTH_RATIO = 0.1;

/** In squares. The stripes of checked cloth are half a square wide. */
const MAX_LINE_WIDTH = 0.33;

/** Of the lines' contrast. A mat has one colour, where tiles and checks each have their own. */
const MAX_SHADE_STEP = 0.1;

/**
 * The median residual as a fraction of the grid's extent. Printed lines are straighter than woven
 * or laid ones, but a tilted view also shows where a mat bulges from the table.
 */
const MAX_RESIDUAL_RATIO = 0.0008;
const MAX_BULGE_RATIO = 0.003;

/** In squares. Crossings that were located at random have twice this residual. */
const MAX_RESIDUAL = 0.09;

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
    getMedianResidualPx(lattice) <=
    Math.min(maxRatio * Math.hypot(width, height), MAX_RESIDUAL * getSquareSidePx(lattice))
  );
}

/** Tells a cutting mat from checked cloth, tiles and other repeating patterns. */
export function isMat(lattice: Lattice): boolean {
  return isLargeEnough(lattice) && hasPrintedLines(lattice) && hasRegularSquares(lattice);
}
