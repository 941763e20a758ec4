import { getArcLengths } from '@/lib/geometry/arc-length';
import { type CornerOptions, findCorners } from '@/lib/geometry/find-corners';
import { fitCurve } from '@/lib/geometry/fit-curve';
import { fitLine, intersectLines, projectOntoLine } from '@/lib/geometry/line';
import { toPathPoint } from '@/lib/geometry/path';
import { getDistance } from '@/lib/geometry/point';
import type { PathPoint, Point } from '@/types/geometry';

import { isStraightStroke } from './straight-stroke';

/** Over each window, a millimetre of hand tremor turns a stroke by less than its angle. */
const SHARP_CORNER_OPTIONS: CornerOptions = { windowMm: 8, minTurnDeg: 45 };
const SHALLOW_CORNER_OPTIONS: CornerOptions = { windowMm: 15, minTurnDeg: 25 };

/** Corners of the two kinds that are this close in sample index are one corner. */
const MAX_SAME_CORNER_INDEX_GAP = 2;

/** The samples beside a corner that give the direction of a curved edge. */
const CORNER_ARM_SAMPLE_COUNT = 3;

/** At the tip of a dart, the nearest sample can be more than one sample spacing from the corner. */
const MAX_CORNER_SHIFT_MM = 8;

/** With this half-width the filter moves an arc of 20 mm radius by about 0.1 mm. */
const SMOOTHING_RADIUS_MM = 24;

const FIT_TOLERANCE_MM = 0.3;

/** The samples between two corners. */
interface StrokeEdge {
  samples: readonly Point[];
  isStraight: boolean;
}

/** The short window separates the corners of a narrow strap, which the long one merges. */
function findStrokeCorners(samples: readonly Point[]): number[] {
  const sharpIndices = findCorners(samples, false, SHARP_CORNER_OPTIONS);
  const shallowIndices = findCorners(samples, false, SHALLOW_CORNER_OPTIONS).filter((index) =>
    sharpIndices.every((sharpIndex) => Math.abs(sharpIndex - index) > MAX_SAME_CORNER_INDEX_GAP),
  );
  return [...sharpIndices, ...shallowIndices].sort((first, second) => first - second);
}

/** Sampling cuts across a corner, so this extends its two edges to where they meet. */
function locateCorner(before: StrokeEdge, sample: Point, after: StrokeEdge): Point {
  if (before.samples.length < 2 || after.samples.length < 2) return sample;
  const corner = intersectLines(
    fitLine(before.isStraight ? before.samples : before.samples.slice(-CORNER_ARM_SAMPLE_COUNT)),
    fitLine(after.isStraight ? after.samples : after.samples.slice(0, CORNER_ARM_SAMPLE_COUNT)),
  );
  return corner && getDistance(corner, sample) <= MAX_CORNER_SHIFT_MM ? corner : sample;
}

/** Keeps the tremor of the first or last sample from tilting a whole straight edge. */
function locateEnd(edge: StrokeEdge, sample: Point): Point {
  return edge.isStraight ? projectOntoLine(sample, fitLine(edge.samples)) : sample;
}

/** A quadratic Savitzky-Golay filter. Unlike an average, it does not pull a curve inwards. */
function filterSample(samples: readonly Point[], index: number, radius: number): Point {
  const divisor = ((2 * radius + 3) * (4 * radius * radius - 1)) / 3;
  const filtered = { x: 0, y: 0 };
  for (let offset = -radius; offset <= radius; offset++) {
    const weight = (3 * radius * (radius + 1) - 1 - 5 * offset * offset) / divisor;
    filtered.x += weight * samples[index + offset].x;
    filtered.y += weight * samples[index + offset].y;
  }
  return filtered;
}

/** Returns the curve points between the first and last of `samples`, which are corners. */
function fitCurvePoints(samples: readonly Point[]): PathPoint[] {
  const arcLengths = getArcLengths(samples, false);
  const fitsWindow = (index: number, radius: number): boolean =>
    radius <= Math.min(index, samples.length - 1 - index) &&
    arcLengths[index + radius] - arcLengths[index] <= SMOOTHING_RADIUS_MM &&
    arcLengths[index] - arcLengths[index - radius] <= SMOOTHING_RADIUS_MM;
  const filtered = samples.map((_, index) => {
    let radius = 0;
    while (fitsWindow(index, radius + 1)) radius++;
    return filterSample(samples, index, radius);
  });
  return fitCurve(filtered, false, FIT_TOLERANCE_MM)
    .slice(1, -1)
    .map((index) => toPathPoint(filtered[index], true));
}

/** Turns the samples of a held stroke into a few curve points, with corners at its sharp turns. */
export function smoothStroke(samples: readonly Point[]): PathPoint[] {
  if (samples.length < 3) return samples.map((sample) => toPathPoint(sample, false));
  const cornerIndices = [0, ...findStrokeCorners(samples), samples.length - 1];
  const edges = cornerIndices.slice(1).map((endIndex, index): StrokeEdge => {
    const edgeSamples = samples.slice(cornerIndices[index] + 1, endIndex);
    return { samples: edgeSamples, isStraight: isStraightStroke(edgeSamples) };
  });
  const corners = cornerIndices.map((sampleIndex, index) => {
    const sample = samples[sampleIndex];
    if (index === 0) return locateEnd(edges[index], sample);
    if (index === edges.length) return locateEnd(edges[index - 1], sample);
    return locateCorner(edges[index - 1], sample, edges[index]);
  });
  return corners.flatMap((corner, index) => {
    const edge = edges.at(index);
    const curvePoints =
      edge && !edge.isStraight ? fitCurvePoints([corner, ...edge.samples, corners[index + 1]]) : [];
    return [toPathPoint(corner, false), ...curvePoints];
  });
}
