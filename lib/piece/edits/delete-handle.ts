import { MIN_LINE_POINT_COUNT, MIN_OUTLINE_POINT_COUNT } from '@/constants/limits';
import { SHORT_OUTLINE_MESSAGE } from '@/lib/piece/validate';
import { UserFacingError } from '@/lib/user-facing-error';
import type { Line, PieceShape } from '@/types/piece';

import { findHandlePoint, type Handle } from './handles';
import { updateLine } from './lines';
import { spliceOutline } from './splice-outline';

function deleteLinePoint(line: Line, pointIndex: number): Line | null {
  const points = line.points.filter((_, index) => index !== pointIndex);
  if (points.length < MIN_LINE_POINT_COUNT) return null;
  return { ...line, points, closed: line.closed && points.length >= MIN_OUTLINE_POINT_COUNT };
}

/** Removes a part of `shape`. A line that is left with one point is removed too. */
export function deleteHandle<Shape extends PieceShape>(shape: Shape, handle: Handle): Shape {
  if (!findHandlePoint(shape, handle)) return shape;
  switch (handle.kind) {
    case 'outline_point':
      if (shape.outline.length <= MIN_OUTLINE_POINT_COUNT) {
        throw new UserFacingError(SHORT_OUTLINE_MESSAGE);
      }
      return spliceOutline(shape, handle.index, 1);
    case 'line_point':
      return updateLine(shape, handle.lineId, (line) => deleteLinePoint(line, handle.index));
    case 'line':
      return updateLine(shape, handle.lineId, () => null);
    case 'mark':
      return { ...shape, marks: shape.marks.filter((mark) => mark.id !== handle.markId) };
  }
}
