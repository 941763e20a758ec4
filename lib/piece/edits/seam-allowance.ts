import { offsetPolygon } from '@/lib/geometry/offset-polygon';
import { getDistance, offsetPoint } from '@/lib/geometry/point';
import { createLine } from '@/lib/piece/create';
import { clipImageToOutline } from '@/lib/piece/image-clip';
import { flattenOutline } from '@/lib/piece/measure';
import { isNotchOnOutline, snapNotch } from '@/lib/piece/notch';
import { assertValidOutline, findOutlineViolation } from '@/lib/piece/validate';
import { UserFacingError } from '@/lib/user-facing-error';
import type { PathPoint } from '@/types/geometry';
import type { Mark, PieceShape } from '@/types/piece';

import { findSeamAllowance } from './find-seam-allowance';

const MIN_WIDTH_MM = 1;

/** Six inches, which covers a deep hem. */
const MAX_WIDTH_MM = 152.4;

function assertWidth(widthMm: number): void {
  if (!(widthMm >= MIN_WIDTH_MM && widthMm <= MAX_WIDTH_MM)) {
    throw new UserFacingError('A seam allowance can be from 1 mm to 15 cm (6 in) wide');
  }
}

function createCutLine(seamLine: readonly PathPoint[], widthMm: number): PathPoint[] {
  const cutLine = offsetPolygon(flattenOutline(seamLine), widthMm).at(0);
  if (!cutLine || findOutlineViolation(cutLine)) {
    throw new UserFacingError('The allowance would touch itself. Try a slightly different width.');
  }
  return cutLine;
}

/**
 * Moves `notch` from the seam line to `cutLine`. Returns null for a notch deep in a dart that has
 * closed up, which has no cut line beside it.
 */
function moveNotchOutwards(
  notch: Mark,
  cutLine: readonly PathPoint[],
  widthMm: number,
): Mark | null {
  const target = offsetPoint(notch, notch.angleDeg, -widthMm);
  const onCutLine = snapNotch({ ...notch, ...target }, cutLine);
  if (getDistance(onCutLine, target) > widthMm) return null;
  // From a corner, this second step ends square to one of its edges instead of on the bisector.
  return snapNotch({ ...notch, ...offsetPoint(notch, onCutLine.angleDeg, -widthMm) }, cutLine);
}

/** Makes the outline a seam line, and draws a new outline `widthMm` outside it. */
export function addSeamAllowance<Shape extends PieceShape>(shape: Shape, widthMm: number): Shape {
  assertWidth(widthMm);
  assertValidOutline(shape.outline);
  const seamLine = shape.outline;
  const cutLine = createCutLine(seamLine, widthMm);
  const marks = shape.marks.map((mark) => {
    if (!isNotchOnOutline(mark, seamLine)) return mark;
    return moveNotchOutwards(snapNotch(mark, seamLine), cutLine, widthMm) ?? mark;
  });
  const lines = [...shape.lines, createLine('seam', seamLine, true)];
  return { ...shape, outline: cutLine, lines, marks, image: clipImageToOutline(shape) };
}

/** Redraws the outline `widthMm` outside the seam line that `findSeamAllowance` returns. */
export function changeSeamAllowance<Shape extends PieceShape>(
  shape: Shape,
  widthMm: number,
): Shape {
  assertWidth(widthMm);
  const allowance = findSeamAllowance(shape);
  const seamLine = shape.lines.find(({ id }) => id === allowance?.seamLineId);
  if (!allowance || !seamLine) {
    throw new UserFacingError('This piece has no seam allowance to change');
  }
  const cutLine = createCutLine(seamLine.points, widthMm);
  const marks = shape.marks.map((mark) => {
    if (!isNotchOnOutline(mark, shape.outline)) return mark;
    const notch = snapNotch(mark, shape.outline);
    const onSeamLine = { ...notch, ...offsetPoint(notch, notch.angleDeg, allowance.widthMm) };
    return moveNotchOutwards(onSeamLine, cutLine, widthMm) ?? snapNotch(mark, seamLine.points);
  });
  return { ...shape, outline: cutLine, marks, image: clipImageToOutline(shape) };
}

/** Draws a seam line `widthMm` inside the outline. */
export function addInnerSeamLine<Shape extends PieceShape>(shape: Shape, widthMm: number): Shape {
  assertWidth(widthMm);
  assertValidOutline(shape.outline);
  const seamLines = offsetPolygon(flattenOutline(shape.outline), -widthMm).map((points) =>
    createLine('seam', points, true),
  );
  if (seamLines.length === 0) {
    throw new UserFacingError('This piece is too narrow for a seam allowance that wide');
  }
  return { ...shape, lines: [...shape.lines, ...seamLines] };
}
