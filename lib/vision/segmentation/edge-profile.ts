import { group, range } from 'd3-array';

import { getDistance } from '@/lib/geometry/point';
import { clamp } from '@/lib/geometry/scalar';
import type { RgbaImage } from '@/lib/vision/image/rgba-image';
import type { Point } from '@/types/geometry';

import { getColorMagnitude, LOG_LEVELS } from './log-color';
import { getColorDistance } from './region-color';
import { findRegionAt, type Region, type RegionGraph, removeBoundary } from './region-graph';
import { type ContourPoint, traceContour } from './trace-contour';

// Distances from a contour: beyond a blurred edge, beyond a drawn line or a joint, and well beyond.
const NEAR_DISTANCE_PX = 2.5;
const MIDDLE_DISTANCE_PX = 5;
const FAR_DISTANCE_PX = 9;

/** The near difference over the far one is 1 for a cut edge, and 0.28 for an even ramp. */
const MIN_SHARPNESS = 0.52;

const TANGENT_RADIUS = 6;
const SAMPLE_SPACING = 3;
const MIN_SAMPLE_COUNT = 8;

/** A stretch of this many samples is an edge if its mean difference reaches `MIN_STRETCH_DIFFERENCE`. */
const STRETCH_SAMPLE_COUNT = 5;
const MIN_STRETCH_DIFFERENCE = 0.05;

/** It must also reach this share of the difference between the two regions, as glare does not. */
const MIN_STRETCH_SHARE = 0.45;

/** This much is an edge even so, because glare that covers an edge lowers its contrast. */
const CERTAIN_STRETCH_DIFFERENCE = 0.25;

interface EdgeSample extends ContourPoint {
  /** The unit normal that points into the region. */
  normalX: number;
  normalY: number;
}

function listEdgeSamples(graph: RegionGraph, region: Region): EdgeSample[] {
  const contour = traceContour(graph, region);
  return range(TANGENT_RADIUS, contour.length - TANGENT_RADIUS, SAMPLE_SPACING).map((index) => {
    const { x, y, outside } = contour[index];
    const previous = contour[index - TANGENT_RADIUS];
    const next = contour[index + TANGENT_RADIUS];
    const chordLength = getDistance(previous, next);
    return {
      x,
      y,
      outside,
      normalX: (previous.y - next.y) / chordLength,
      normalY: (next.x - previous.x) / chordLength,
    };
  });
}

function moveInwards({ x, y, normalX, normalY }: EdgeSample, distancePx: number): Point {
  return { x: x + normalX * distancePx, y: y + normalY * distancePx };
}

/** Returns the mean difference between the pixels `distancePx` to either side of `samples`. */
function measureDifference(
  { width, data }: RgbaImage,
  samples: readonly EdgeSample[],
  distancePx: number,
): number {
  const sums: [number, number, number] = [0, 0, 0];
  for (const sample of samples) {
    const inside = moveInwards(sample, distancePx);
    const outside = moveInwards(sample, -distancePx);
    const insideIndex = ((inside.y | 0) * width + (inside.x | 0)) * 4;
    const outsideIndex = ((outside.y | 0) * width + (outside.x | 0)) * 4;
    for (let channel = 0; channel < 3; channel++) {
      sums[channel] +=
        LOG_LEVELS[data[insideIndex + channel]] - LOG_LEVELS[data[outsideIndex + channel]];
    }
  }
  return getColorMagnitude(...sums) / samples.length;
}

function isSoft(pixels: RgbaImage, samples: readonly EdgeSample[]): boolean {
  return (
    samples.length >= MIN_SAMPLE_COUNT &&
    measureDifference(pixels, samples, NEAR_DISTANCE_PX) <
      MIN_SHARPNESS * measureDifference(pixels, samples, FAR_DISTANCE_PX)
  );
}

/** Merges across penumbras and glare that are steep enough to look like a step between superpixels. */
export function mergeSoftEdges(graph: RegionGraph, pixels: RgbaImage): void {
  const largeRegions = [...graph.regions]
    .filter(({ areaPx }) => areaPx > (2 * FAR_DISTANCE_PX) ** 2)
    .sort((first, second) => first.areaPx - second.areaPx);
  for (const region of largeRegions.slice(0, -1)) {
    if (!graph.regions.has(region)) continue;
    const clearSamples = listEdgeSamples(graph, region).filter(
      (sample) =>
        findRegionAt(graph, moveInwards(sample, FAR_DISTANCE_PX)) === region &&
        findRegionAt(graph, moveInwards(sample, -FAR_DISTANCE_PX)) === sample.outside,
    );
    for (const [neighbor, samples] of group(clearSamples, ({ outside }) => outside)) {
      const boundary = graph.regions.has(region) && region.boundaries.get(neighbor);
      if (boundary && isSoft(pixels, samples)) removeBoundary(graph, boundary);
    }
  }
}

/**
 * Returns the share of the contour that has different colours on its two sides. It is low for an
 * area that only a line encloses, such as a floor tile, and for one that fades into its surroundings.
 */
export function getEdgeSupport(graph: RegionGraph, pixels: RgbaImage, region: Region): number {
  const samples = listEdgeSamples(graph, region).filter(
    (sample) =>
      findRegionAt(graph, moveInwards(sample, MIDDLE_DISTANCE_PX)) === region &&
      (findRegionAt(graph, moveInwards(sample, -MIDDLE_DISTANCE_PX)) ?? region) !== region,
  );
  const starts = range(0, samples.length, STRETCH_SAMPLE_COUNT);
  const unsupportedStarts = starts.filter((start) => {
    const stretch = samples.slice(start, start + STRETCH_SAMPLE_COUNT);
    const minDifference = clamp(
      MIN_STRETCH_SHARE * getColorDistance(region, stretch[0].outside),
      MIN_STRETCH_DIFFERENCE,
      CERTAIN_STRETCH_DIFFERENCE,
    );
    return measureDifference(pixels, stretch, MIDDLE_DISTANCE_PX) < minDifference;
  });
  return 1 - unsupportedStarts.length / (starts.length + 1);
}
