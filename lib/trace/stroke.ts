import { toPathPoint } from '@/lib/geometry/path';
import { getDistance } from '@/lib/geometry/point';
import type { PathPoint, Point } from '@/types/geometry';

import { getOpenPath } from './selectors';
import { smoothStroke } from './smooth-stroke';
import { MIN_POINT_SPACING_MM, type Trace } from './trace';

const SAMPLE_SPACING_MM = 5;

/** Extends the open path, unless `point` is closer than `minSpacingMm` to its end. */
export function appendPoint(trace: Trace, point: PathPoint, minSpacingMm: number): Trace {
  const path = getOpenPath(trace);
  const last = path?.points.at(-1);
  if (!path || (last && getDistance(last, point) < minSpacingMm)) return trace;
  return { ...trace, [trace.tool]: { ...path, points: path.points.concat(point) } };
}

/** Starts continuous sampling, if the tool has an open outline or seam line. */
export function beginStroke(trace: Trace): Trace {
  const path = getOpenPath(trace);
  if (!path || trace.strokeStartIndex !== null) return trace;
  return { ...trace, strokeStartIndex: path.points.length };
}

export function extendStroke(trace: Trace, point: Point): Trace {
  if (trace.strokeStartIndex === null) return trace;
  return appendPoint(trace, toPathPoint(point, false), SAMPLE_SPACING_MM);
}

/**
 * Replaces the samples of the stroke with a smooth path. Without `releasePoint` it ends at the last
 * sample, which can be up to the sample spacing short of where the user stopped.
 */
export function endStroke(trace: Trace, releasePoint: Point | null = null): Trace {
  const { strokeStartIndex } = trace;
  const path = getOpenPath(trace);
  if (!path || strokeStartIndex === null) return trace;
  const samples = path.points.slice(strokeStartIndex);
  const last = samples.at(-1);
  if (releasePoint && last) {
    if (getDistance(last, releasePoint) >= MIN_POINT_SPACING_MM) samples.push(releasePoint);
    else if (samples.length > 1) samples[samples.length - 1] = releasePoint;
  }
  const points = [...path.points.slice(0, strokeStartIndex), ...smoothStroke(samples)];
  return { ...trace, [trace.tool]: { ...path, points }, strokeStartIndex: null };
}
