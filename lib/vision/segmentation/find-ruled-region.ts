import { greatest, pairs, range, sum } from 'd3-array';
import simplify from 'simplify-js';

import { getDirectionDeg, getDistance, interpolatePoints, offsetPoint } from '@/lib/geometry/point';
import type { RgbaImage } from '@/lib/vision/image/rgba-image';
import { mapImageToPlane, mapPlaneToImage } from '@/lib/vision/mapping/plane-mapping';
import type { Point } from '@/types/geometry';

import type { Partition } from './partition-image';
import { getLuminance } from './region-color';
import { findRegionAt, isLyingOn, type Region } from './region-graph';
import { traceContour } from './trace-contour';

const MIN_MAT_AREA_MM2 = 100 * 150;
const MAX_CANDIDATE_COUNT = 4;
const SIDE_TOLERANCE_PX = 2;

const PROFILE_COUNT = 12;
const MAX_ATTEMPT_COUNT = 600;

/** A profile has one sample for each millimetre. */
const PROFILE_LENGTH_MM = 100;

/** From under 5 mm to over 1 in. */
const PERIODS_MM = range(4, 29);

const MIN_AUTOCORRELATION = 0.25;

/** Thin lines skew the ridge response, whereas checks and ribs leave it symmetric. */
const MIN_SKEWNESS = 0.5;

/** Returns the plane direction of the longest straight side that is not the image border. */
function findSideDirectionDeg({ graph, mapping }: Partition, region: Region): number | null {
  const corners = simplify(traceContour(graph, region), SIDE_TOLERANCE_PX);
  const isNearBorder = (start: number, end: number, size: number): boolean =>
    Math.abs(start + end - size) > size - 4 * SIDE_TOLERANCE_PX;
  const sides = pairs(corners).filter(
    ([start, end]) =>
      !isNearBorder(start.x, end.x, graph.width) && !isNearBorder(start.y, end.y, graph.height),
  );
  const side = greatest(sides, ([start, end]) => getDistance(start, end));
  if (!side) return null;
  return getDirectionDeg(mapImageToPlane(mapping, side[0]), mapImageToPlane(mapping, side[1]));
}

/** Returns the response of a ridge filter to the green level from `start` to `end`. */
function sampleProfile(
  { width, data }: RgbaImage,
  start: Point,
  end: Point,
  scale: number,
): Float32Array {
  const profile = new Float32Array(PROFILE_LENGTH_MM);
  // Three pixels to a sample, since a line can be thinner than a step.
  const pixelCount = 3 * PROFILE_LENGTH_MM;
  for (let index = 0; index < pixelCount; index++) {
    const x = (start.x + ((end.x - start.x) * index) / pixelCount) / scale;
    const y = (start.y + ((end.y - start.y) * index) / pixelCount) / scale;
    profile[(index / 3) | 0] += data[((y | 0) * width + (x | 0)) * 4 + 1];
  }
  return profile
    .subarray(2, -2)
    .map((level, index) => 2 * level - profile[index] - profile[index + 4]);
}

/** Returns profiles of unit energy that run through `region` in `directionDeg`. */
function sampleProfiles(
  { graph, mapping, scale }: Partition,
  pixels: RgbaImage,
  region: Region,
  directionDeg: number,
): Float32Array[] {
  const profiles: Float32Array[] = [];
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT && profiles.length < PROFILE_COUNT; attempt++) {
    // The R2 low-discrepancy sequence spreads the profiles evenly over the image.
    const start = {
      x: ((attempt * 0.754878) % 1) * graph.width,
      y: ((attempt * 0.56984) % 1) * graph.height,
    };
    if (findRegionAt(graph, start) !== region) continue;
    const end = mapPlaneToImage(
      mapping,
      offsetPoint(mapImageToPlane(mapping, start), directionDeg, PROFILE_LENGTH_MM),
    );
    if (
      [end, interpolatePoints(start, end, 0.5)].some(
        (point) => findRegionAt(graph, point) !== region,
      )
    ) {
      continue;
    }
    const profile = sampleProfile(pixels, start, end, scale);
    const norm = Math.hypot(1, ...profile);
    profiles.push(profile.map((value) => value / norm));
  }
  return profiles;
}

function getSkewness(profile: Float32Array): number {
  return (
    profile.reduce((total, value) => total + value * value * value, 0) * Math.sqrt(profile.length)
  );
}

function getAutocorrelation(profile: Float32Array, lag: number): number {
  let total = 0;
  for (let index = profile.length - 1; index >= lag; index--) {
    total += profile[index] * profile[index - lag];
  }
  return total;
}

/** Returns those of `periodsMm` at which thin lines repeat in `profiles`. */
function filterLinePeriods(
  profiles: readonly Float32Array[],
  periodsMm: readonly number[],
): number[] {
  // One more than the count, so that one or two profiles cannot decide.
  const weight = profiles.length + 1;
  if (Math.abs(sum(profiles, getSkewness)) < MIN_SKEWNESS * weight) return [];
  return periodsMm.filter(
    (periodMm) =>
      sum(profiles, (profile) => getAutocorrelation(profile, periodMm)) >=
      MIN_AUTOCORRELATION * weight,
  );
}

function isRuled(
  partition: Partition,
  pixels: RgbaImage,
  region: Region,
  directionDeg: number,
): boolean {
  const periodsMm = filterLinePeriods(
    sampleProfiles(partition, pixels, region, directionDeg),
    PERIODS_MM,
  );
  return (
    periodsMm.length > 0 &&
    filterLinePeriods(sampleProfiles(partition, pixels, region, directionDeg + 90), periodsMm)
      .length > 0
  );
}

/**
 * Returns the largest region that repeats with one period along and across its sides. This
 * recognises a mat for a fraction of the cost of fitting its grid, and also where that fit fails.
 */
export function findRuledRegion(partition: Partition, pixels: RgbaImage): Region | null {
  const candidates = [...partition.graph.regions]
    .filter(({ areaPx }) => areaPx * partition.mmPerPx ** 2 >= MIN_MAT_AREA_MM2)
    .sort((first, second) => second.perimeterPx - first.perimeterPx)
    .slice(0, MAX_CANDIDATE_COUNT);
  for (const region of candidates) {
    const directionDeg = findSideDirectionDeg(partition, region);
    if (directionDeg === null || !isRuled(partition, pixels, region, directionDeg)) continue;
    // The lines of a mat that fills the view, and so has no sides, also show through tissue.
    const mat = candidates.find(
      (surface) =>
        isLyingOn(region, surface) &&
        getLuminance(surface) < getLuminance(region) &&
        isRuled(partition, pixels, surface, directionDeg),
    );
    return mat ?? region;
  }
  return null;
}
