import { MIN_OUTLINE_POINT_COUNT } from '@/constants/limits';
import { doBoundsOverlap, expandBounds, getBounds } from '@/lib/geometry/bounds';
import { findSourceSegmentIndex, flattenSegment, getPathSegment } from '@/lib/geometry/path';
import { getDistance } from '@/lib/geometry/point';
import { projectOntoPolyline } from '@/lib/geometry/polyline';
import { flattenOutline, projectOntoOutline } from '@/lib/piece/measure';
import { isNotchOnOutline, MAX_NOTCH_GAP_MM, snapNotch } from '@/lib/piece/notch';
import type { Bounds, PathPoint, Point } from '@/types/geometry';
import type { Mark, PieceShape } from '@/types/piece';

/** A stretch of outline that moves by less than this is unchanged. */
const MOVEMENT_TOLERANCE_MM = 1e-6;

interface OutlineChange {
  previous: readonly PathPoint[];
  next: readonly PathPoint[];
  /** The index of the point that was replaced, inserted or removed. */
  pointIndex: number;
}

/**
 * Returns the polyline that replaces a segment of the previous outline, and continues it through
 * curve points by one segment. It passes no corner, so a notch never jumps to another edge.
 */
function getReplacementStretch(change: OutlineChange, segmentIndex: number): Point[] {
  const { previous, next, pointIndex } = change;
  const wrapIndex = (index: number): number => (index + next.length) % next.length;
  const countChange = next.length - previous.length;
  const isSplit = countChange > 0 && segmentIndex === pointIndex - 1;
  let firstIndex = segmentIndex < pointIndex ? segmentIndex : segmentIndex + countChange;
  let lastIndex = isSplit ? firstIndex + 1 : firstIndex;
  if (next[wrapIndex(firstIndex)].isCurve) firstIndex--;
  if (next[wrapIndex(lastIndex + 1)].isCurve) lastIndex++;
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) =>
    getPathSegment(next, true, wrapIndex(firstIndex + offset)),
  ).flatMap(flattenSegment);
}

/** Returns bounds around the four segments whose shape depends on the point at `pointIndex`. */
function getAffectedBounds({ previous, pointIndex }: OutlineChange): Bounds {
  const vertices = [-2, -1, 0, 1]
    .map((offset) => (pointIndex + offset + previous.length) % previous.length)
    .flatMap((index) => flattenSegment(getPathSegment(previous, true, index)));
  return expandBounds(getBounds(vertices), MAX_NOTCH_GAP_MM);
}

function followOutline(mark: Mark, change: OutlineChange): Mark {
  const { previous, next } = change;
  if (!isNotchOnOutline(mark, previous)) return mark;
  const anchor = projectOntoOutline(mark, previous);
  const index = findSourceSegmentIndex(previous, flattenOutline(previous), anchor.segmentIndex);
  const { point } = projectOntoPolyline(anchor.point, getReplacementStretch(change, index), false);
  if (getDistance(point, anchor.point) < MOVEMENT_TOLERANCE_MM) return mark;
  return snapNotch({ ...mark, x: point.x, y: point.y }, next);
}

/** Replaces, inserts or removes one outline point as `splice` does. Notches follow their edge. */
export function spliceOutline<Shape extends PieceShape>(
  shape: Shape,
  pointIndex: number,
  deleteCount: 0 | 1,
  ...inserted: [] | [PathPoint]
): Shape {
  const previous = shape.outline;
  const next = previous.slice();
  next.splice(pointIndex, deleteCount, ...inserted);
  if (previous.length < MIN_OUTLINE_POINT_COUNT) return { ...shape, outline: next };
  const change = { previous, next, pointIndex };
  const affectedBounds = getAffectedBounds(change);
  const marks = shape.marks.map((mark) =>
    doBoundsOverlap(affectedBounds, getBounds([mark])) ? followOutline(mark, change) : mark,
  );
  return { ...shape, outline: next, marks };
}
