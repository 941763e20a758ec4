import { getArcLengths } from '@/lib/geometry/arc-length';
import { type CornerOptions, findCorners } from '@/lib/geometry/find-corners';
import { fitPath } from '@/lib/geometry/fit-path';
import { fitLine, intersectLines } from '@/lib/geometry/line';
import { flattenPath, toPathPoint } from '@/lib/geometry/path';
import { getDistance } from '@/lib/geometry/point';
import type { PathPoint, Point } from '@/types/geometry';

/** Over this window, a millimetre of hand tremor turns a stroke by less than this angle. */
const CORNER_OPTIONS: CornerOptions = { windowMm: 15, minTurnDeg: 25 };

/** The samples on each side of a corner that give the direction of its edges. */
const CORNER_ARM_SAMPLE_COUNT = 4;

/** The true corner is within one sample spacing of the sample nearest to it. */
const MAX_CORNER_SHIFT_MM = 5;

/** With this half-width the filter moves an arc of 20 mm radius by about 0.1 mm. */
const SMOOTHING_RADIUS_MM = 24;

const FIT_TOLERANCE_MM = 0.4;

/** Sampling cuts across a corner, so this extends its two edges to where they meet. */
function locateCorner(before: readonly Point[], sample: Point, after: readonly Point[]): Point {
  if (before.length < 2 || after.length < 2) return sample;
  const corner = intersectLines(
    fitLine(before.slice(-CORNER_ARM_SAMPLE_COUNT)),
    fitLine(after.slice(0, CORNER_ARM_SAMPLE_COUNT)),
  );
  return corner && getDistance(corner, sample) <= MAX_CORNER_SHIFT_MM ? corner : sample;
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

/** Fits a path to the samples from one corner to the next, both of which stay where they are. */
function fitEdge(samples: readonly Point[]): PathPoint[] {
  const arcLengths = getArcLengths(samples, false);
  const fitsWindow = (index: number, radius: number): boolean =>
    radius <= Math.min(index, samples.length - 1 - index) &&
    arcLengths[index + radius] - arcLengths[index] <= SMOOTHING_RADIUS_MM &&
    arcLengths[index] - arcLengths[index - radius] <= SMOOTHING_RADIUS_MM;
  const filtered = samples.map((_, index) => {
    let radius = 0;
    while (fitsWindow(index, radius + 1)) radius++;
    return toPathPoint(filterSample(samples, index, radius), true);
  });
  return fitPath(flattenPath(filtered, false), false, { toleranceMm: FIT_TOLERANCE_MM });
}

/** Turns the samples of a held stroke into a few curve points, with corners at its sharp turns. */
export function smoothStroke(samples: readonly Point[]): PathPoint[] {
  if (samples.length < 3) return samples.map((sample) => toPathPoint(sample, false));
  const cornerIndices = [0, ...findCorners(samples, false, CORNER_OPTIONS), samples.length - 1];
  const edges = cornerIndices
    .slice(1)
    .map((endIndex, index) => samples.slice(cornerIndices[index] + 1, endIndex));
  const corners = cornerIndices.map((sampleIndex, index) =>
    locateCorner(edges[index - 1] ?? [], samples[sampleIndex], edges[index] ?? []),
  );
  return [
    toPathPoint(samples[0], false),
    ...edges.flatMap((edge, index) =>
      fitEdge([corners[index], ...edge, corners[index + 1]]).slice(1),
    ),
  ];
}
