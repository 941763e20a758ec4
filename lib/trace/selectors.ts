import { MIN_LINE_POINT_COUNT, MIN_OUTLINE_POINT_COUNT } from '@/constants/limits';
import { getDistance } from '@/lib/geometry/point';
import { findOutlineViolation, type ShapeViolation } from '@/lib/piece/validate';
import type { Point } from '@/types/geometry';

import { SNAP_RADIUS_MM, type Trace, type TracePath } from './trace';

/** Returns the path that the tool draws, or null for a notch or drill hole. */
export function getActivePath(trace: Trace): TracePath | null {
  return trace.tool === 'notch' || trace.tool === 'drill' ? null : trace[trace.tool];
}

/** Returns the outline or seam line that the next point would extend, or null. */
export function getOpenPath(trace: Trace): TracePath | null {
  const path = trace.tool === 'grainline' ? null : getActivePath(trace);
  return path?.closed ? null : path;
}

/** Returns the point from which the next segment would start, or null. */
export function getLastPoint(trace: Trace): Point | null {
  const { points } = trace.grainline;
  if (trace.tool === 'grainline') return points.length === 1 ? points[0] : null;
  return getOpenPath(trace)?.points.at(-1) ?? null;
}

export function canClose(trace: Trace): boolean {
  return (getOpenPath(trace)?.points.length ?? 0) >= MIN_OUTLINE_POINT_COUNT;
}

/** Returns the first point of the active path if a tap at `reticle` would close it, or null. */
export function findSnapTarget(trace: Trace, reticle: Point): Point | null {
  const start = canClose(trace) ? getOpenPath(trace)?.points[0] : undefined;
  return start && getDistance(start, reticle) <= SNAP_RADIUS_MM ? start : null;
}

export function canEndLine(trace: Trace): boolean {
  return trace.tool === 'seam' && trace.seam.points.length >= MIN_LINE_POINT_COUNT;
}

/** Whether anything was drawn with the selected tool. */
export function canUndo(trace: Trace): boolean {
  const path = getActivePath(trace);
  if (!path) return trace.marks.some((mark) => mark.kind === trace.tool);
  return path.points.length > 0 || (trace.tool === 'seam' && trace.finishedSeams.length > 0);
}

/** An outline that crosses itself can be finished too, so that it can be corrected in Review. */
export function canFinish(trace: Trace): boolean {
  return trace.outline.points.length >= MIN_OUTLINE_POINT_COUNT;
}

export function isOutlineClosed(trace: Trace): boolean {
  return trace.outline.closed;
}

/** Returns the fault of the outline once it is closed, or null. */
export function findTraceViolation(trace: Trace): ShapeViolation | null {
  return isOutlineClosed(trace) ? findOutlineViolation(trace.outline.points) : null;
}

export function isTraceEmpty({ outline, seam, grainline, finishedSeams, marks }: Trace): boolean {
  return (
    marks.length === 0 &&
    [outline, seam, grainline, ...finishedSeams].every(({ points }) => points.length === 0)
  );
}
