import { greatest, groups, mean, median, range, sum } from 'd3-array';

import { getDistance, offsetPoint } from '@/lib/geometry/point';
import { getCentroid } from '@/lib/geometry/polygon';
import {
  type Color,
  getBrightness,
  getMedianColor,
  getRgbDistance,
  getSampleColor,
  scaleColor,
} from '@/lib/vision/edges/color';
import { type PlaneImage, sampleLineColors } from '@/lib/vision/edges/plane-image';
import type { TracedEdge } from '@/lib/vision/edges/trace-edge';
import type { Point } from '@/types/geometry';

import type { MarkSample } from './scan-interior';

const MIN_RADIUS_MM = 0.9;
const MAX_RADIUS_MM = 4.2;

/** A letter has neighbours within this distance of it, and a hole has plain material. */
const CLEARANCE_MM = 1.8;

const CANDIDATE_CELL_MM = 3;

/** Bounds the time on a printed fabric, which is spotted all over. */
const MAX_CANDIDATE_COUNT = 300;

const RAY_STEP_MM = 0.25;
const RAY_SAMPLE_COUNT = Math.ceil((MAX_RADIUS_MM + CLEARANCE_MM) / RAY_STEP_MM) + 1;
const RAY_COUNT = 16;

/** A grid line under a hole hides its rim on a few rays. */
const MIN_ROUND_RAY_COUNT = 11;
const MIN_CLEAR_RAY_COUNT = 14;
const RADIUS_TOLERANCE_SHARE = 0.15;

/** The colour in a hole is the background's within this share of the edge's contrast. */
const MAX_COLOR_ERROR_SHARE = 0.2;

/** The samples along a radius of a spot, from its centre outwards. */
interface Ray {
  angleDeg: number;
  colors: Float32Array;
}

function sampleRays(view: PlaneImage, center: Point, rayCount: number): Ray[] {
  return range(0, 360, 360 / rayCount).map((angleDeg) => {
    const end = offsetPoint(center, angleDeg, (RAY_SAMPLE_COUNT - 1) * RAY_STEP_MM);
    return {
      angleDeg,
      colors: sampleLineColors(view, { start: center, end, count: RAY_SAMPLE_COUNT }),
    };
  });
}

function getCircleColor(rays: readonly Ray[], radiusMm: number): Color {
  const index = Math.round(radiusMm / RAY_STEP_MM);
  return getMedianColor(
    Float32Array.from(rays.flatMap(({ colors }) => getSampleColor(colors, index))),
  );
}

/** Returns the distance at which each ray last passes from the spot to the material. */
function findRimDistances(rays: readonly Ray[], contrast: number, maxRadiusMm: number): number[] {
  const materialBrightness = getBrightness(getCircleColor(rays, maxRadiusMm));
  return rays.map(({ colors }) => {
    const getFill = (index: number): number =>
      (getBrightness(getSampleColor(colors, index)) - materialBrightness) / contrast;
    let index = Math.round(maxRadiusMm / RAY_STEP_MM);
    if (getFill(index) >= 0.5) return maxRadiusMm;
    while (index > 0 && getFill(index - 1) < 0.5) index--;
    if (index === 0) return 0;
    return RAY_STEP_MM * (index - (0.5 - getFill(index)) / (getFill(index - 1) - getFill(index)));
  });
}

/** Returns the centre of the spot around `point`, or null if it is too thin or too large for a hole. */
function centerSpot(
  view: PlaneImage,
  point: Point,
  contrast: number,
  rayCount: number,
): Point | null {
  const rays = sampleRays(view, point, rayCount);
  const distancesMm = findRimDistances(rays, contrast, MAX_RADIUS_MM + CLEARANCE_MM);
  const radiusMm = median(distancesMm) ?? 0;
  if (radiusMm < MIN_RADIUS_MM / 2 || radiusMm > MAX_RADIUS_MM) return null;
  const rim = rays.map(({ angleDeg }, index) =>
    offsetPoint(point, angleDeg, Math.min(distancesMm[index], 2.5 * radiusMm)),
  );
  return getCentroid(rim.filter((_, index) => distancesMm[index] > 0));
}

/** Tells whether `color` is that of a background beside the piece, in the light that `material` has. */
function isBackgroundColor({ stations }: TracedEdge, color: Color, material: Color): boolean {
  const models = [...new Set(stations.map(({ colors }) => colors))];
  const matchCount = sum(models, ({ piece, background, contrast }) => {
    const gain = getBrightness(piece) / getBrightness(material);
    return Number(
      getRgbDistance(scaleColor(color, gain), background) <= MAX_COLOR_ERROR_SHARE * contrast,
    );
  });
  return matchCount >= 0.15 * models.length;
}

function isDrillHole(edge: TracedEdge, center: Point, contrast: number): boolean {
  const rays = sampleRays(edge.view, center, RAY_COUNT);
  const radiusMm = median(findRimDistances(rays, contrast, MAX_RADIUS_MM + CLEARANCE_MM)) ?? 0;
  if (radiusMm < MIN_RADIUS_MM || radiusMm > MAX_RADIUS_MM) return false;

  const toleranceMm = RADIUS_TOLERANCE_SHARE * radiusMm;
  const errorsMm = findRimDistances(rays, contrast, radiusMm + CLEARANCE_MM).map(
    (distanceMm) => distanceMm - radiusMm,
  );
  const material = getCircleColor(rays, radiusMm + CLEARANCE_MM);
  return (
    errorsMm.filter((errorMm) => Math.abs(errorMm) <= toleranceMm).length >= MIN_ROUND_RAY_COUNT &&
    errorsMm.filter((errorMm) => errorMm <= toleranceMm).length >= MIN_CLEAR_RAY_COUNT &&
    isBackgroundColor(edge, getCircleColor(rays, 0.55 * radiusMm), material)
  );
}

/** Finds the punched holes: small isolated discs in which the background shows. */
export function findDrillHoles(edge: TracedEdge, spotSamples: readonly MarkSample[]): Point[] {
  const candidates = groups(
    spotSamples,
    ({ x, y }) => `${Math.floor(x / CANDIDATE_CELL_MM)},${Math.floor(y / CANDIDATE_CELL_MM)}`,
  )
    .map(([, samples]) => samples)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_CANDIDATE_COUNT);

  const holes: Point[] = [];
  for (const samples of candidates) {
    const seed = { x: mean(samples, ({ x }) => x) ?? 0, y: mean(samples, ({ y }) => y) ?? 0 };
    const { contrast } = greatest(samples, (sample) => Math.abs(sample.contrast)) ?? samples[0];
    const estimate = centerSpot(edge.view, seed, contrast, RAY_COUNT / 2);
    const center = estimate && centerSpot(edge.view, estimate, contrast, RAY_COUNT);
    if (!center || holes.some((hole) => getDistance(hole, center) < MAX_RADIUS_MM)) continue;
    if (isDrillHole(edge, center, contrast)) holes.push(center);
  }
  return holes;
}
