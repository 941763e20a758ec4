import { mean, quantile, range } from 'd3-array';

import { getDistance, offsetPoint } from '@/lib/geometry/point';
import { getArea, getCentroid } from '@/lib/geometry/polygon';
import { getPolylineLength } from '@/lib/geometry/polyline';
import { findRingRuns } from '@/lib/geometry/ring';
import { isBackgroundColor } from '@/lib/vision/edges/background-color';
import { getRgbDistance, getSampleColor } from '@/lib/vision/edges/color';
import type { ColorModel } from '@/lib/vision/edges/color-model';
import type { EdgeContext } from '@/lib/vision/edges/locate-edge';
import { samplePointColor } from '@/lib/vision/edges/plane-image';
import type { Point } from '@/types/geometry';

import { type Circle, fitCircle } from './fit-circle';
import { getRimPoints, MIN_FILL, type Ray, RAY_STEP_MM, sampleRays } from './spot-rays';

const MIN_RADIUS_MM = 1.15;
export const MAX_HOLE_RADIUS_MM = 4;
const RAY_LENGTH_MM = 5.4;
const COARSE_RAY_COUNT = 8;
const MIN_COARSE_CIRCULARITY = 0.55;
const FINE_RAY_COUNT = 20;
const RIM_TOLERANCE_MM = 0.22;

/** A grid line under a hole hides the rest of its rim. */
const MIN_ROUND_SHARE = 0.6;

/** The colour of a hole is read up to this share of its radius, where the rim's blur starts. */
const CORE_RADIUS_SHARE = 0.65;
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

/** Small print blurs into a patch that is paler than a hole, and uneven. */
const MIN_SOLID_FILL = 0.68;
const MAX_UNFILLED_SHARE = 0.25;

/** Lines pass by a hole, so their crossings surround it. At the tip of an arrow they are on one side. */
const MAX_CROSSING_ECCENTRICITY = 0.7;

export function getMeanPoint(points: readonly Point[]): Point {
  return { x: mean(points, ({ x }) => x) ?? 0, y: mean(points, ({ y }) => y) ?? 0 };
}

/** Returns the middle and the width of each stretch of ink on a circle around a spot. */
function findCrossings(
  { view }: EdgeContext,
  model: ColorModel,
  { center, radiusMm }: Circle,
): (Point & { widthMm: number })[] {
  const getPoint = (index: number): Point =>
    offsetPoint(center, (360 * index) / SURROUND_SAMPLE_COUNT, radiusMm + CLEARANCE_MM);
  const isInk = (index: number): boolean =>
    getRgbDistance(samplePointColor(view, getPoint(index)), model.piece) >=
    MIN_FILL * model.contrast;
  const stepMm = getDistance(getPoint(0), getPoint(1));
  return findRingRuns(range(SURROUND_SAMPLE_COUNT), isInk).map(({ startIndex, endIndex }) => ({
    ...getPoint((startIndex + endIndex) / 2),
    widthMm: (endIndex - startIndex + 1) * stepMm,
  }));
}

/** Recognizes a disc with plain material around it. A grid line may run through it. */
function findIsolatedDisc(
  context: EdgeContext,
  model: ColorModel,
  origin: Point,
  rays: readonly Ray[],
): Circle | null {
  const rim = getRimPoints(origin, rays);
  const circle = fitCircle(rim, RIM_TOLERANCE_MM);
  if (!circle || circle.radiusMm < MIN_RADIUS_MM) return null;
  const errorsMm = rim.map((point) => getDistance(circle.center, point) - circle.radiusMm);
  const isRound =
    errorsMm.filter((errorMm) => Math.abs(errorMm) <= RIM_TOLERANCE_MM).length >=
      MIN_ROUND_SHARE * rays.length && Math.max(...errorsMm) <= 2 * RIM_TOLERANCE_MM;
  return isRound && findCrossings(context, model, circle).length === 0 ? circle : null;
}

/** Recognizes a disc that thin lines touch, as the legs of a dart do, by its narrowest diameters. */
function findTouchedDisc(
  context: EdgeContext,
  model: ColorModel,
  origin: Point,
  rays: readonly Ray[],
): Circle | null {
  const halfCount = rays.length / 2;
  const radiiMm = range(halfCount).map(
    (index) => ((rays[index].rimMm ?? Infinity) + (rays[index + halfCount].rimMm ?? Infinity)) / 2,
  );
  const radiusMm = Math.min(...radiiMm);
  const roundCount = radiiMm.filter((otherMm) => otherMm - radiusMm <= RIM_TOLERANCE_MM).length;
  if (radiusMm < MIN_TOUCHED_RADIUS_MM || roundCount < MIN_ROUND_DIAMETER_COUNT) return null;

  const coreFills = rays.flatMap(({ fills }) => fills.slice(0, radiusMm / RAY_STEP_MM));
  if ((quantile(coreFills, MAX_UNFILLED_SHARE) ?? 0) < MIN_SOLID_FILL) return null;

  const circle = { center: getMeanPoint(getRimPoints(origin, rays)), radiusMm };
  const crossings = findCrossings(context, model, circle);
  const hasPassingLines =
    crossings.length >= 2 &&
    crossings.length <= MAX_CROSSING_COUNT &&
    crossings.every(({ widthMm }) => widthMm <= MAX_LINE_WIDTH_PER_RADIUS * radiusMm) &&
    getDistance(getMeanPoint(crossings), circle.center) <=
      MAX_CROSSING_ECCENTRICITY * (radiusMm + CLEARANCE_MM);
  return hasPassingLines ? circle : null;
}

function showsBackground(
  { view, blurMm }: EdgeContext,
  model: ColorModel,
  { center, radiusMm }: Circle,
): boolean {
  const rays = sampleRays(view, model, center, CORE_RADIUS_SHARE * radiusMm, FINE_RAY_COUNT);
  // A grid line through the centre reaches the rim on some ray. The counter of a letter O does not.
  if (rays.every(({ fills }) => Math.max(...fills) - fills[0] > MIN_FILL)) return false;

  const colors = rays.flatMap((ray) =>
    [2, 3].map((offset) => getSampleColor(ray.colors, ray.fills.length - offset)),
  );
  const tolerance = {
    maxPieceShare: blurMm / (blurMm + radiusMm),
    maxErrorShare: MAX_COLOR_ERROR_SHARE,
  };
  const matchCount = colors.filter((color) => isBackgroundColor(model, color, tolerance)).length;
  return matchCount >= MIN_BACKGROUND_SHARE * colors.length;
}

/** Returns the centre of the hole around `seed`, or null if the spot there is not one. */
export function measureHole(context: EdgeContext, model: ColorModel, seed: Point): Point | null {
  const coarseRim = getRimPoints(
    seed,
    sampleRays(context.view, model, seed, RAY_LENGTH_MM, COARSE_RAY_COUNT),
  );
  if (coarseRim.length < COARSE_RAY_COUNT / 2) return null;
  const areaMm2 = getArea(coarseRim);
  const circularity = (4 * Math.PI * areaMm2) / getPolylineLength(coarseRim, true) ** 2;
  if (areaMm2 < 2 * MIN_RADIUS_MM ** 2 || circularity < MIN_COARSE_CIRCULARITY) return null;

  const origin = getCentroid(coarseRim);
  const rays = sampleRays(context.view, model, origin, RAY_LENGTH_MM, FINE_RAY_COUNT);
  const disc =
    findIsolatedDisc(context, model, origin, rays) ?? findTouchedDisc(context, model, origin, rays);
  return disc && disc.radiusMm <= MAX_HOLE_RADIUS_MM && showsBackground(context, model, disc)
    ? disc.center
    : null;
}
