import { greatest, maxIndex, median, range } from 'd3-array';

import {
  fitLine,
  getLinePoint,
  getPositionAlong,
  getSignedDistance,
  type InfiniteLine,
  projectOntoLine,
} from '@/lib/geometry/line';
import { CHANNEL_COUNT } from '@/lib/vision/edges/color';
import {
  createColorProjection,
  createSampleLine,
  type PlaneImage,
  sampleNearestProfile,
} from '@/lib/vision/edges/plane-image';
import type { Point } from '@/types/geometry';

import { selectPointsNear } from './hough-lines';
import type { StrokeSample } from './scan-interior';

const SECTION_SPACING_MM = 1.5;
const SECTION_RADIUS_MM = 2.4;
export const SECTION_STEP_MM = 0.3;

/** Sparse samples of a solid line lie this near to its Hough line, and to each other along it. */
const MAX_SAMPLE_DISTANCE_MM = 1.5;
const MAX_SAMPLE_GAP_MM = 12;

/** A stroke goes on while it has this share of its contrast. */
const MIN_CONTRAST_SHARE = 0.4;

/** A crossing line or the tip of an arrowhead hides a stroke in this many sections. */
const MAX_HIDDEN_SECTION_COUNT = 2;

/** A dashed line, a curve or a row of text has fewer of its sections this near to one line. */
const MAX_RESIDUAL_MM = 0.6;
const MIN_INLIER_SHARE = 0.8;

/** A straight solid line that is drawn on a piece. */
export interface Stroke {
  start: Point;
  end: Point;
  /** In levels. Negative for dark ink. */
  contrast: number;
}

/**
 * Returns the ink across `line` at `position`, in steps of `SECTION_STEP_MM` from `-radiusMm` to
 * `radiusMm`: 0 on the material, and 1 where the brightness differs from it by `contrast`.
 */
export function sampleInk(
  view: PlaneImage,
  line: InfiniteLine,
  position: number,
  radiusMm: number,
  contrast: number,
): number[] {
  const radius = Math.round(radiusMm / SECTION_STEP_MM);
  const start = getLinePoint(line, position, -radius * SECTION_STEP_MM);
  const end = getLinePoint(line, position, radius * SECTION_STEP_MM);
  const weight = 1 / (CHANNEL_COUNT * contrast);
  const levels = sampleNearestProfile(
    view,
    createSampleLine(view, start, end, 2 * radius + 1),
    createColorProjection([weight, weight, weight], [0, 0, 0]),
  );
  const materialLevel = new Float32Array(levels).sort()[Math.floor(levels.length / 3)];
  return levels.map((level) => level - materialLevel);
}

/** Returns the centre of the ink in each section from the origin of `line` on, until the ink ends. */
function followInk(
  view: PlaneImage,
  line: InfiniteLine,
  stepMm: number,
  contrast: number,
  maxLengthMm: number,
): Point[] {
  const centers: Point[] = [];
  let hiddenCount = 0;
  for (const step of range(0.5, maxLengthMm / SECTION_SPACING_MM)) {
    const ink = sampleInk(view, line, step * stepMm, SECTION_RADIUS_MM, contrast);
    const index = maxIndex(ink);
    if (ink[index] >= MIN_CONTRAST_SHARE) {
      centers.push(
        getLinePoint(line, step * stepMm, (index - (ink.length >> 1)) * SECTION_STEP_MM),
      );
      hiddenCount = 0;
    } else if (++hiddenCount > MAX_HIDDEN_SECTION_COUNT) break;
  }
  return centers;
}

/** Returns the largest group of `samples` that follow one another closely along `line`, in order. */
function findDensestRun(samples: readonly StrokeSample[], line: InfiniteLine): StrokeSample[] {
  const runs: StrokeSample[][] = [];
  let previousPosition = -Infinity;
  const inliers = selectPointsNear(samples, line, MAX_SAMPLE_DISTANCE_MM).sort(
    (first, second) => getPositionAlong(line, first) - getPositionAlong(line, second),
  );
  for (const sample of inliers) {
    const position = getPositionAlong(line, sample);
    if (position - previousPosition > MAX_SAMPLE_GAP_MM) runs.push([]);
    runs[runs.length - 1].push(sample);
    previousPosition = position;
  }
  return greatest(runs, (run) => run.length) ?? [];
}

/** Measures the stroke that `samples` suggest along `line`. Returns null unless it is straight and solid. */
export function traceStroke(
  view: PlaneImage,
  samples: readonly StrokeSample[],
  line: InfiniteLine,
): Stroke | null {
  const run = findDensestRun(samples, line);
  if (run.length < 4) return null;
  const contrast = median(run, (sample) => sample.contrast) ?? 0;
  const guide = fitLine(run);
  const maxLengthMm = 2 * Math.abs(getPositionAlong(guide, run[0])) + 100;
  const centers = [
    ...followInk(view, guide, -SECTION_SPACING_MM, contrast, maxLengthMm).reverse(),
    ...followInk(view, guide, SECTION_SPACING_MM, contrast, maxLengthMm),
  ];
  if (centers.length < 2) return null;

  const estimate = fitLine(centers);
  const inliers = centers.filter(
    (center) => Math.abs(getSignedDistance(estimate, center)) <= MAX_RESIDUAL_MM,
  );
  const sectionCount =
    (getPositionAlong(estimate, centers[centers.length - 1]) -
      getPositionAlong(estimate, centers[0])) /
      SECTION_SPACING_MM +
    1;
  if (inliers.length < MIN_INLIER_SHARE * sectionCount) return null;
  const axis = fitLine(inliers);
  const [start, end] = [inliers[0], inliers[inliers.length - 1]].map((point) =>
    projectOntoLine(point, axis),
  );
  return { start, end, contrast };
}
