import { greatest, pairs } from 'd3-array';
import simplify from 'simplify-js';

import { getDirectionDeg, getDistance, interpolatePoints, offsetPoint } from '@/lib/geometry/point';
import type { Point } from '@/types/geometry';


import type { Partition } from './partition-image';
import { findRegionAt, type Region } from './region-graph';
import { traceContour } from './trace-contour';
import type { RgbaImage } from '../image/rgba-image';
import { mapImageToPlane, mapPlaneToImage } from '../mapping/plane-mapping';

const MIN_MAT_AREA_MM2 = 100 * 150;
const MAX_CANDIDATE_COUNT = 4;
const SIDE_TOLERANCE_PX = 2;

const PROFILE_COUNT = 16;
const PROFILE_STEP_MM = 1;
const PROFILE_LENGTH = 110;

/** In profile steps, from under 5 mm to over 1 in. */
const MIN_PERIOD = 4;
const MAX_PERIOD = 28;

const MIN_AUTOCORRELATION = 0.25;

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

/** Returns the green level from `start` to `end`, less the level two samples earlier. */
function sampleProfile(
  { width, data }: RgbaImage,
  start: Point,
  end: Point,
  scale: number,
): Float32Array {
  const profile = new Float32Array(PROFILE_LENGTH);
  // Three pixels to a sample, since a line can be thinner than a step.
  const pixelCount = 3 * PROFILE_LENGTH;
  for (let index = 0; index < pixelCount; index++) {
    const x = (start.x + ((end.x - start.x) * index) / pixelCount) / scale;
    const y = (start.y + ((end.y - start.y) * index) / pixelCount) / scale;
    profile[(index / 3) | 0] += data[((y | 0) * width + (x | 0)) * 4 + 1];
  }
  return profile.subarray(2).map((level, index) => level - profile[index]);
}

/** Returns the mean autocorrelation, by lag, of profiles that run through `region` in `directionDeg`. */
function measureAutocorrelation(
  partition: Partition,
  pixels: RgbaImage,
  region: Region,
  directionDeg: number,
): number[] {
  const { graph, mapping, scale } = partition;
  const sums = new Array<number>(MAX_PERIOD + 1).fill(0);
  const { width, height } = graph;
  let profileCount = 0;
  for (let attempt = 0; attempt < 40 * PROFILE_COUNT && profileCount < PROFILE_COUNT; attempt++) {
    // The R2 low-discrepancy sequence spreads the profiles evenly over the image.
    const start = { x: ((attempt * 0.754878) % 1) * width, y: ((attempt * 0.56984) % 1) * height };
    if (findRegionAt(graph, start) !== region) continue;
    const lengthMm = PROFILE_LENGTH * PROFILE_STEP_MM;
    const end = mapPlaneToImage(
      mapping,
      offsetPoint(mapImageToPlane(mapping, start), directionDeg, lengthMm),
    );
    if (findRegionAt(graph, end) !== region) continue;
    if (findRegionAt(graph, interpolatePoints(start, end, 0.5)) !== region) continue;
    const profile = sampleProfile(pixels, start, end, scale);
    const energy = profile.reduce((sum, value) => sum + value * value, 1);
    for (let lag = MIN_PERIOD; lag <= MAX_PERIOD; lag++) {
      let sum = 0;
      for (let index = lag; index < profile.length; index++)
        sum += profile[index] * profile[index - lag];
      sums[lag] += sum / energy;
    }
    profileCount++;
  }
  return sums.map((sum) => sum / (profileCount + 1));
}

function isRuled(partition: Partition, pixels: RgbaImage, region: Region): boolean {
  const directionDeg = findSideDirectionDeg(partition, region);
  if (directionDeg === null) return false;
  const along = measureAutocorrelation(partition, pixels, region, directionDeg);
  if (Math.max(...along) < MIN_AUTOCORRELATION) return false;
  const across = measureAutocorrelation(partition, pixels, region, directionDeg + 90);
  return along.some((value, lag) => Math.min(value, across[lag]) >= MIN_AUTOCORRELATION);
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
  return candidates.find((region) => isRuled(partition, pixels, region)) ?? null;
}
