import { mean } from 'd3-array';

import { fitLine, getSignedDistance } from '@/lib/geometry/line';
import type { Point } from '@/types/geometry';

/** Enough parts to show a bow or an S-bend, each with enough samples to average tremor. */
const PART_COUNT = 5;
const MIN_SAMPLE_COUNT = 3 * PART_COUNT;

/** A larger deviation is a feature of the piece. */
const MAX_TREMOR_MM = 2.5;

/** On an arc, however shallow, the mean residual of a part exceeds the RMS residual. */
const MAX_MEAN_TO_RMS_RATIO = 0.8;

/**
 * Whether `samples` leave a straight line only through hand tremor. This is a lack-of-fit test:
 * tremor averages out within each part of the edge, and curvature does not.
 */
export function isStraightStroke(samples: readonly Point[]): boolean {
  if (samples.length < MIN_SAMPLE_COUNT) return false;
  const line = fitLine(samples);
  const residuals = samples.map((sample) => getSignedDistance(line, sample));
  if (residuals.some((residual) => Math.abs(residual) > MAX_TREMOR_MM)) return false;
  const rmsResidual = Math.sqrt(mean(residuals, (residual) => residual * residual) ?? 0);
  const partLength = residuals.length / PART_COUNT;
  return Array.from({ length: PART_COUNT }, (_, index) =>
    residuals.slice(Math.round(index * partLength), Math.round((index + 1) * partLength)),
  ).every((part) => Math.abs(mean(part) ?? 0) <= MAX_MEAN_TO_RMS_RATIO * rmsResidual);
}
