import { offsetPolygon } from '@/lib/geometry/offset-polygon';
import { getDistance, offsetPoint } from '@/lib/geometry/point';
import { createLine } from '@/lib/piece/create';
import { flattenOutline } from '@/lib/piece/measure';
import { isNotchOnOutline, snapNotch } from '@/lib/piece/notch';
import { assertValidOutline, findOutlineViolation } from '@/lib/piece/validate';
import { UserFacingError } from '@/lib/user-facing-error';
import type { PathPoint } from '@/types/geometry';
import type { Mark, PieceShape } from '@/types/piece';

const MIN_WIDTH_MM = 1;

/** Six inches, which covers a deep hem. */
const MAX_WIDTH_MM = 152.4;

function assertWidth(widthMm: number): void {
  if (!(widthMm >= MIN_WIDTH_MM && widthMm <= MAX_WIDTH_MM)) {
    throw new UserFacingError('A seam allowance can be from 1 mm to 15 cm (6 in) wide');
  }
}

/** A notch deep in a dart that has closed up has no cut line beside it, and stays on the seam. */
function moveNotchOutwards(
  notch: Mark,
  seamLine: readonly PathPoint[],
  cutLine: readonly PathPoint[],
  widthMm: number,
): Mark {
  const onSeamLine = snapNotch(notch, seamLine);
  const target = offsetPoint(onSeamLine, onSeamLine.angleDeg, -widthMm);
  const onCutLine = snapNotch({ ...notch, ...target }, cutLine);
  if (getDistance(onCutLine, target) > widthMm) return notch;
  // From a corner, this second step ends square to one of its edges instead of on the bisector.
  return snapNotch({ ...notch, ...offsetPoint(onSeamLine, onCutLine.angleDeg, -widthMm) }, cutLine);
}

/** Makes the outline a seam line, and draws a new outline `widthMm` outside it. */
export function addSeamAllowance<Shape extends PieceShape>(shape: Shape, widthMm: number): Shape {
  assertWidth(widthMm);
  assertValidOutline(shape.outline);
  const seamLine = shape.outline;
  const cutLine = offsetPolygon(flattenOutline(seamLine), widthMm).at(0);
  if (!cutLine || findOutlineViolation(cutLine)) {
    throw new UserFacingError('The allowance would touch itself. Try a slightly different width.');
  }
  return {
    ...shape,
    outline: cutLine,
    lines: [...shape.lines, createLine('seam', seamLine, true)],
    marks: shape.marks.map((mark) =>
      isNotchOnOutline(mark, seamLine) ? moveNotchOutwards(mark, seamLine, cutLine, widthMm) : mark,
    ),
  };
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
