import {
  MAX_MARK_DISTANCE_MM,
  MIN_LINE_POINT_COUNT,
  MIN_OUTLINE_POINT_COUNT,
} from '@/constants/limits';
import { getArea, isPointInPolygon } from '@/lib/geometry/polygon';
import { findSelfIntersection } from '@/lib/geometry/self-intersection';
import { memoizeByIdentity } from '@/lib/memoize';
import { UserFacingError } from '@/lib/user-facing-error';
import type { PathPoint, Point } from '@/types/geometry';
import type { PieceShape } from '@/types/piece';

import { flattenOutline, projectOntoOutline } from './measure';

/** An outline that encloses less than this is a row of collinear points. */
const MIN_OUTLINE_AREA_MM2 = 1;

export const SHORT_OUTLINE_MESSAGE = `An outline needs at least ${MIN_OUTLINE_POINT_COUNT} points`;
export const SHORT_LINE_MESSAGE = `A line needs at least ${MIN_LINE_POINT_COUNT} points`;

/** A reason why a shape cannot be saved. */
export interface ShapeViolation {
  /** Shown to the user. */
  message: string;
  /** The position to highlight, in the shape's frame. */
  point: Point | null;
}

export const findOutlineViolation = memoizeByIdentity(
  (outline: readonly PathPoint[]): ShapeViolation | null => {
    if (outline.length < MIN_OUTLINE_POINT_COUNT) {
      return { message: SHORT_OUTLINE_MESSAGE, point: null };
    }
    const polygon = flattenOutline(outline);
    const intersection = findSelfIntersection(polygon);
    if (intersection) return { message: 'Outline crosses itself', point: intersection };
    if (getArea(polygon) < MIN_OUTLINE_AREA_MM2) {
      return { message: 'The outline’s points are all in one line', point: null };
    }
    return null;
  },
);

export function assertValidOutline(outline: readonly PathPoint[]): void {
  const violation = findOutlineViolation(outline);
  if (violation) throw new UserFacingError(violation.message);
}

function findMarkViolation(position: Point, outline: readonly PathPoint[]): ShapeViolation | null {
  if (projectOntoOutline(position, outline).distance <= MAX_MARK_DISTANCE_MM) return null;
  if (isPointInPolygon(position, flattenOutline(outline))) return null;
  return {
    message: `Marks must be inside the outline or within ${MAX_MARK_DISTANCE_MM} mm of it`,
    point: { x: position.x, y: position.y },
  };
}

/** Refuses a mark at `position`. An outline that is not a polygon yet refuses none. */
export function assertMarkPosition(position: Point, outline: readonly PathPoint[]): void {
  if (outline.length < MIN_OUTLINE_POINT_COUNT) return;
  const violation = findMarkViolation(position, outline);
  if (violation) throw new UserFacingError(violation.message);
}

/** Returns the first rule that `shape` violates, or null if it can be saved. */
export function findShapeViolation({ outline, lines, marks }: PieceShape): ShapeViolation | null {
  const outlineViolation = findOutlineViolation(outline);
  if (outlineViolation) return outlineViolation;

  const shortLine = lines.find((line) => line.points.length < MIN_LINE_POINT_COUNT);
  if (shortLine) return { message: SHORT_LINE_MESSAGE, point: shortLine.points.at(0) ?? null };

  for (const mark of marks) {
    const markViolation = findMarkViolation(mark, outline);
    if (markViolation) return markViolation;
  }
  return null;
}
