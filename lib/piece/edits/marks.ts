import { MAX_NAME_LENGTH, MIN_OUTLINE_POINT_COUNT } from '@/constants/limits';
import { createMark } from '@/lib/piece/create';
import { snapNotch } from '@/lib/piece/notch';
import { assertMarkPosition } from '@/lib/piece/validate';
import { normalizeName } from '@/lib/text/name';
import { UserFacingError } from '@/lib/user-facing-error';
import type { Point } from '@/types/geometry';
import type { Mark, MarkKind, PieceShape } from '@/types/piece';

/** Returns `text` as one trimmed line. */
function parseLabelText(text: string): string {
  const label = normalizeName(text);
  if (label === '') throw new UserFacingError('Type the label’s text');
  if (Array.from(label).length > MAX_NAME_LENGTH) {
    throw new UserFacingError(`A label can have up to ${MAX_NAME_LENGTH} characters`);
  }
  return label;
}

/** Appends a mark. A notch snaps to the outline, and a label requires `text`. */
export function addMark<Shape extends PieceShape>(
  shape: Shape,
  kind: MarkKind,
  point: Point,
  text = '',
): Shape {
  const { outline, marks } = shape;
  if (outline.length < MIN_OUTLINE_POINT_COUNT) {
    throw new UserFacingError('Trace the outline before adding marks');
  }
  assertMarkPosition(point, outline);
  const mark = { ...createMark(kind, point), text: kind === 'label' ? parseLabelText(text) : null };
  return { ...shape, marks: [...marks, kind === 'notch' ? snapNotch(mark, outline) : mark] };
}

export function updateMark<Shape extends PieceShape>(
  shape: Shape,
  markId: string,
  update: (mark: Mark) => Mark,
): Shape {
  return { ...shape, marks: shape.marks.map((mark) => (mark.id === markId ? update(mark) : mark)) };
}

export function setLabelText<Shape extends PieceShape>(
  shape: Shape,
  markId: string,
  text: string,
): Shape {
  return updateMark(shape, markId, (mark) =>
    mark.kind === 'label' ? { ...mark, text: parseLabelText(text) } : mark,
  );
}
