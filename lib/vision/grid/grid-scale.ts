import { least } from 'd3-array';

import {
  composeAffine,
  createRotation,
  createScaling,
  createTranslation,
  invertAffine,
} from '@/lib/geometry/affine';
import { getBounds, getBoundsCenter } from '@/lib/geometry/bounds';
import { getDirectionDeg } from '@/lib/geometry/point';
import {
  getMmPerPixel,
  mapImageToPlane,
  type PlaneMapping,
  transformPlane,
} from '@/lib/vision/mapping/plane-mapping';
import type { AffineMatrix, Point } from '@/types/geometry';

import type { GridCandidate } from './find-candidates';
import type { MatGrid } from './mat-grid';

const STANDARD_PITCHES_MM = [5, 6.35, 10, 12.7, 25.4, 50];

/** AR's usual scale error is within this, so a larger difference may be another pitch. */
const MAX_UNCONFIRMED_DIFFERENCE = 0.03;

/** Half the step from 10 mm to ½ in. AR is never this wrong, so the grid is not a mat's. */
const MAX_PITCH_DIFFERENCE = 0.13;

/** Foreshortening and AR's scale error together shorten a gap by less than this factor. */
const MAX_SIDE_PER_GAP = 1.3;

function findNearestPitch(
  grid: MatGrid,
  arMapping: PlaneMapping,
): { pitchMm: number; difference: number } {
  const center = getBoundsCenter(getBounds(grid.crossings));
  const arPitchMm = getMmPerPixel(arMapping, center) / getMmPerPixel(grid.mapping, center);
  const pitchMm =
    least(STANDARD_PITCHES_MM, (standard) => Math.abs(Math.log(arPitchMm / standard))) ?? NaN;
  return { pitchMm, difference: Math.abs(arPitchMm / pitchMm - 1) };
}

/** Tells whether AR puts the lines of `candidate` far enough apart for the finest standard pitch. */
export function canHaveStandardPitch(
  { center, gapPx }: GridCandidate,
  arMapping: PlaneMapping,
): boolean {
  return MAX_SIDE_PER_GAP * gapPx * getMmPerPixel(arMapping, center) >= STANDARD_PITCHES_MM[0];
}

export function hasStandardPitch(grid: MatGrid, arMapping: PlaneMapping): boolean {
  return findNearestPitch(grid, arMapping).difference <= MAX_PITCH_DIFFERENCE;
}

/** Selects the standard pitch that is nearest to the size that AR gives the grid's squares. */
export function selectGridPitch(
  grid: MatGrid,
  arMapping: PlaneMapping,
): { pitchMm: number; needsConfirmation: boolean } {
  const { pitchMm, difference } = findNearestPitch(grid, arMapping);
  return { pitchMm, needsConfirmation: difference > MAX_UNCONFIRMED_DIFFERENCE };
}

/** Returns the rigid transform that moves `imagePoint` to the origin and the image's up to -y. */
export function getPlaneToUpright(mapping: PlaneMapping, imagePoint: Point): AffineMatrix {
  const origin = mapImageToPlane(mapping, imagePoint);
  const below = mapImageToPlane(mapping, { x: imagePoint.x, y: imagePoint.y + 1 });
  return composeAffine(
    createTranslation(-origin.x, -origin.y),
    createRotation(90 - getDirectionDeg(origin, below)),
  );
}

/**
 * Returns the grid's mapping in millimetres. At the centre of the image it has the position and
 * rotation of `arMapping`, or without one is upright like the image.
 */
export function createGridMapping(
  grid: MatGrid,
  pitchMm: number,
  arMapping?: PlaneMapping,
): PlaneMapping {
  const { center } = grid.mapping.distortion;
  const scaled = transformPlane(grid.mapping, createScaling(pitchMm));
  const upright = transformPlane(scaled, getPlaneToUpright(scaled, center));
  if (!arMapping) return upright;
  return transformPlane(upright, invertAffine(getPlaneToUpright(arMapping, center)));
}
