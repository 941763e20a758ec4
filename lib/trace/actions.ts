import { toPathPoint } from '@/lib/geometry/path';
import { getDistance } from '@/lib/geometry/point';
import { createMark } from '@/lib/piece/create';
import { assertMarkPosition } from '@/lib/piece/validate';
import type { Point } from '@/types/geometry';
import type { Mark, MarkKind } from '@/types/piece';

import {
  canClose,
  canEndLine,
  canUndo,
  findSnapTarget,
  getActivePath,
  getLastPoint,
  getOpenPath,
} from './selectors';
import { appendPoint, endStroke } from './stroke';
import {
  EMPTY_PATH,
  MIN_POINT_SPACING_MM,
  type Trace,
  type TracePath,
  type TraceTool,
} from './trace';
import { trimOvershoot } from './trim-overshoot';

/** Unfinished paths stay open, and continue when their tool is selected again. */
export function selectTool(trace: Trace, tool: TraceTool): Trace {
  return tool === trace.tool ? trace : { ...endStroke(trace), tool };
}

/** Finishes the seam line, so that the next point starts another. */
export function endLine(trace: Trace): Trace {
  const released = endStroke(trace);
  if (!canEndLine(released)) return released;
  const finishedSeams = [...released.finishedSeams, released.seam];
  return { ...released, seam: EMPTY_PATH, finishedSeams };
}

/** Closes the outline or seam line that is being drawn. */
export function closeShape(trace: Trace): Trace {
  const released = endStroke(trace);
  const path = getOpenPath(released);
  if (!path || !canClose(released)) return released;
  const closedPath = { points: trimOvershoot(path.points), closed: true };
  return endLine({ ...released, [released.tool]: closedPath });
}

function isRepeat(previous: Point | undefined, point: Point): boolean {
  return previous !== undefined && getDistance(previous, point) < MIN_POINT_SPACING_MM;
}

function findLastMark(trace: Trace): Mark | undefined {
  return trace.marks.findLast((mark) => mark.kind === trace.tool);
}

function addMark(trace: Trace, kind: MarkKind, point: Point): Trace {
  if (isRepeat(findLastMark(trace), point)) return trace;
  if (trace.outline.closed) assertMarkPosition(point, trace.outline.points);
  return { ...trace, marks: [...trace.marks, createMark(kind, point)] };
}

function addGrainlinePoint(trace: Trace, point: Point): Trace {
  if (isRepeat(trace.grainline.points.at(-1), point)) return trace;
  const start = getLastPoint(trace);
  const end = toPathPoint(point, false);
  return { ...trace, grainline: { points: start ? [start, end] : [end], closed: false } };
}

/**
 * Applies the tool at `point`. A third grainline tap starts the grainline again. Once the outline is
 * closed, a mark too far outside it throws `UserFacingError`.
 */
export function addTappedPoint(trace: Trace, point: Point, isCurve: boolean): Trace {
  switch (trace.tool) {
    case 'outline':
    case 'seam':
      if (findSnapTarget(trace, point)) return closeShape(trace);
      return appendPoint(endStroke(trace), toPathPoint(point, isCurve), MIN_POINT_SPACING_MM);
    case 'notch':
    case 'drill':
      return addMark(trace, trace.tool, point);
    case 'grainline':
      return addGrainlinePoint(trace, point);
  }
}

function undoPathPoint({ points, closed }: TracePath): TracePath {
  return { points: closed ? points : points.slice(0, -1), closed: false };
}

/** Removes the last point or mark of the selected tool. A closed path is reopened first. */
export function undoPoint(trace: Trace): Trace {
  const released = endStroke(trace);
  if (!canUndo(released)) return released;
  const { tool, marks, finishedSeams } = released;
  const path = getActivePath(released);
  if (!path) {
    const lastMark = findLastMark(released);
    return { ...released, marks: marks.filter((mark) => mark !== lastMark) };
  }
  if (path.points.length > 0) return { ...released, [tool]: undoPathPoint(path) };
  const seam = undoPathPoint(finishedSeams[finishedSeams.length - 1]);
  return { ...released, seam, finishedSeams: finishedSeams.slice(0, -1) };
}
