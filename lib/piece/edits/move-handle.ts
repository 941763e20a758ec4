import { translatePoint } from '@/lib/geometry/point';
import { snapNotch } from '@/lib/piece/notch';
import { assertMarkPosition } from '@/lib/piece/validate';
import type { PathPoint, Point } from '@/types/geometry';
import type { Mark, PieceShape } from '@/types/piece';

import type { Handle } from './handles';
import { updateLine } from './lines';
import { updateMark } from './marks';
import { updatePoint } from './points';

function moveMark(mark: Mark, offset: Point, outline: readonly PathPoint[]): Mark {
  const moved = translatePoint(mark, offset);
  if (mark.kind === 'notch') return snapNotch(moved, outline);
  assertMarkPosition(moved, outline);
  return moved;
}

/** Moves a part of `shape` by `offset`. A notch slides along the outline instead of leaving it. */
export function moveHandle<Shape extends PieceShape>(
  shape: Shape,
  handle: Handle,
  offset: Point,
): Shape {
  const movePoint = (point: PathPoint): PathPoint => translatePoint(point, offset);
  switch (handle.kind) {
    case 'outline_point':
    case 'line_point':
      return updatePoint(shape, handle, movePoint);
    case 'line':
      return updateLine(shape, handle.lineId, (line) => ({
        ...line,
        points: line.points.map(movePoint),
      }));
    case 'mark':
      return updateMark(shape, handle.markId, (mark) => moveMark(mark, offset, shape.outline));
  }
}
