import { mean, range } from 'd3-array';

import { getDistance, offsetPoint } from '@/lib/geometry/point';
import { getArea, getCentroid } from '@/lib/geometry/polygon';
import { getPolylineLength } from '@/lib/geometry/polyline';
import { findRingRuns } from '@/lib/geometry/ring';
import { isBackgroundColor } from '@/lib/vision/edges/background-color';
import { getRgbDistance } from '@/lib/vision/edges/color';
import type { EdgeContext } from '@/lib/vision/edges/locate-edge';
import { samplePointColor } from '@/lib/vision/edges/plane-image';
import type { Point } from '@/types/geometry';

import { type Circle, fitCircle } from './fit-circle';
import {
  getRimPoints,
  getSolidShare,
  MIN_FILL,
  type Ray,
  sampleRays,
  type SpotColors,
} from './spot-rays';

const MIN_RADIUS_MM = 1.15;
export const MAX_HOLE_RADIUS_MM = 4;
const RAY_LENGTH_MM = 5.4;
const COARSE_RAY_COUNT = 8;
const MIN_COARSE_CIRCULARITY = 0.45;
const FINE_RAY_COUNT = 20;
const RIM_TOLERANCE_MM = 0.22;

/** A rim that lies further outside its circle belongs to a letter or an arrowhead. */
const MAX_OVERHANG_MM = 2 * RIM_TOLERANCE_MM;

/** A grid line under a hole hides the rest of its rim. */
const MIN_ROUND_SHARE = 0.6;

/** The colour of a hole is read up to this share of its radius, where the rim's blur starts. */
const CORE_RADIUS_SHARE = 0.65;
const COLOR_RADIUS_SHARES = [0.35, 0.6];
const MAX_COLOR_ERROR_SHARE = 0.075;

/** Grid lines can take up the rest of a hole. */
const MIN_BACKGROUND_SHARE = 0.2;

/** The surround is inspected on a circle this far outside the rim: a letter has neighbours there. */
const CLEARANCE_MM = 1.8;
const SURROUND_SAMPLE_COUNT = 72;

/** A hole that lines touch must be much wider than they are. The joints of letters are not. */
const MIN_TOUCHED_RADIUS_MM = 1.6;
const MAX_LINE_WIDTH_PER_RADIUS = 0.7;

const MAX_CROSSING_COUNT = 6;
const MIN_ROUND_DIAMETER_COUNT = 2;

/** A line's width is measured at this share of its contrast, where blur widens it little. */
const LINE_WIDTH_LEVEL = 0.6;

/** Letters have more material between their strokes. */
const MIN_SOLID_SHARE = 0.82;

/** Lines pass by a hole, so their crossings surround it. At the tip of an arrow they are on one side. */
const MAX_CROSSING_ECCENTRICITY = 0.7;

export function getMeanPoint(points: readonly Point[]): Point {
  return { x: mean(points, ({ x }) => x) ?? 0, y: mean(points, ({ y }) => y) ?? 0 };
}

/** Tells whether a circle around `disc` lies on plain material, or meets only thin lines that pass by. */
function inspectSurround(
  { view }: EdgeContext,
  { piece, contrast }: SpotColors,
  { center, radiusMm }: Circle,
): 'plain' | 'lines' | null {
  const getPoint = (index: number): Point =>
    offsetPoint(center, (360 * index) / SURROUND_SAMPLE_COUNT, radiusMm + CLEARANCE_MM);
  const inkLevels = range(SURROUND_SAMPLE_COUNT).map((index) =>
    getRgbDistance(samplePointColor(view, getPoint(index)), piece),
  );
  const maxInkLevel = Math.max(...inkLevels);
  if (maxInkLevel < MIN_FILL * contrast) return 'plain';

  const runs = findRingRuns(inkLevels, (level) => level >= LINE_WIDTH_LEVEL * maxInkLevel);
  const maxRunLength =
    (MAX_LINE_WIDTH_PER_RADIUS * radiusMm) / getDistance(getPoint(0), getPoint(1));
  const crossings = runs.map(({ startIndex, endIndex }) => getPoint((startIndex + endIndex) / 2));
  const hasPassingLines =
    runs.length <= MAX_CROSSING_COUNT &&
    runs.every(({ startIndex, endIndex }) => endIndex - startIndex + 1 <= maxRunLength) &&
    getDistance(getMeanPoint(crossings), center) <=
      MAX_CROSSING_ECCENTRICITY * (radiusMm + CLEARANCE_MM);
  return hasPassingLines ? 'lines' : null;
}

/** Returns the circle that most of `rim` lies on and none lies far outside of. */
function fitRim(rim: readonly Point[], maxOverhangMm: number): Circle | null {
  const minInlierCount = MIN_ROUND_SHARE * FINE_RAY_COUNT;
  const circle = rim.length >= minInlierCount && fitCircle(rim, RIM_TOLERANCE_MM);
  if (!circle || circle.radiusMm < MIN_RADIUS_MM) return null;
  const errorsMm = rim.map((point) => getDistance(circle.center, point) - circle.radiusMm);
  const isRound =
    errorsMm.filter((errorMm) => Math.abs(errorMm) <= RIM_TOLERANCE_MM).length >= minInlierCount &&
    Math.max(...errorsMm) <= maxOverhangMm;
  return isRound ? circle : null;
}

/** Recognizes a disc that merges with lines of its own colour, by its narrowest diameters. */
function fitDiameters(origin: Point, rays: readonly Ray[]): Circle | null {
  const halfCount = rays.length / 2;
  const radiiMm = range(halfCount).map(
    (index) =>
      ((rays[index].materialEdgeMm ?? Infinity) +
        (rays[index + halfCount].materialEdgeMm ?? Infinity)) /
      2,
  );
  const radiusMm = Math.min(...radiiMm);
  const roundCount = radiiMm.filter((otherMm) => otherMm - radiusMm <= RIM_TOLERANCE_MM).length;
  if (radiusMm < MIN_TOUCHED_RADIUS_MM || roundCount < MIN_ROUND_DIAMETER_COUNT) return null;

  return { center: getMeanPoint(getRimPoints(origin, rays, 'materialEdgeMm')), radiusMm };
}

function findDisc(context: EdgeContext, colors: SpotColors, origin: Point): Circle | undefined {
  const rays = sampleRays(context.view, colors, origin, RAY_LENGTH_MM, FINE_RAY_COUNT);
  const roundDiscs = [
    fitRim(getRimPoints(origin, rays, 'materialEdgeMm'), MAX_OVERHANG_MM),
    // The spot's colour can continue along a line that touches it.
    fitRim(getRimPoints(origin, rays, 'colorEdgeMm'), Infinity),
  ];
  const discs = [...roundDiscs, fitDiameters(origin, rays)].filter((disc) => disc !== null);
  return discs.find((disc) => {
    const isRound = roundDiscs.includes(disc);
    const isDistinctFromLines =
      disc.radiusMm >= MIN_TOUCHED_RADIUS_MM &&
      getSolidShare(rays, colors, disc.radiusMm) >= MIN_SOLID_SHARE;
    if (disc.radiusMm > MAX_HOLE_RADIUS_MM || !(isRound || isDistinctFromLines)) return false;
    const surround = inspectSurround(context, colors, disc);
    return surround === 'plain' ? isRound : surround === 'lines' && isDistinctFromLines;
  });
}

function showsBackground(
  { view, blurMm }: EdgeContext,
  colors: SpotColors,
  { center, radiusMm }: Circle,
): boolean {
  const rays = sampleRays(view, colors, center, CORE_RADIUS_SHARE * radiusMm, FINE_RAY_COUNT);
  // A grid line through the centre reaches the rim on some ray. The counter of a letter O does not.
  if (rays.every(({ fills }) => Math.max(...fills) - fills[0] > MIN_FILL)) return false;

  const samples = rays.flatMap(({ angleDeg }) =>
    COLOR_RADIUS_SHARES.map((share) =>
      samplePointColor(view, offsetPoint(center, angleDeg, share * radiusMm)),
    ),
  );
  const tolerance = {
    maxPieceShare: blurMm / (blurMm + radiusMm),
    maxErrorShare: MAX_COLOR_ERROR_SHARE,
  };
  const matchCount = samples.filter((color) => isBackgroundColor(colors, color, tolerance)).length;
  return matchCount >= MIN_BACKGROUND_SHARE * samples.length;
}

/** Returns the centre of the hole around `seed`, or null if the spot there is not one. */
export function measureHole(context: EdgeContext, colors: SpotColors, seed: Point): Point | null {
  const coarseRim = getRimPoints(
    seed,
    sampleRays(context.view, colors, seed, RAY_LENGTH_MM, COARSE_RAY_COUNT),
    'materialEdgeMm',
  );
  if (coarseRim.length < COARSE_RAY_COUNT / 2) return null;
  const areaMm2 = getArea(coarseRim);
  const circularity = (4 * Math.PI * areaMm2) / getPolylineLength(coarseRim, true) ** 2;
  if (areaMm2 < 2 * MIN_RADIUS_MM ** 2 || circularity < MIN_COARSE_CIRCULARITY) return null;

  const disc = findDisc(context, colors, getCentroid(coarseRim));
  return disc && showsBackground(context, colors, disc) ? disc.center : null;
}
