import { getPolylineLength } from '@/lib/geometry/polyline';
import { createLine } from '@/lib/piece/create';
import { SHORT_LINE_MESSAGE } from '@/lib/piece/validate';
import { UserFacingError } from '@/lib/user-facing-error';
import type { PathPoint } from '@/types/geometry';
import type { Line, LineKind, PieceShape } from '@/types/piece';

/** Appends a line. A piece has one grainline, so a new one replaces the old one. */
export function addLine<Shape extends PieceShape>(
  shape: Shape,
  kind: LineKind,
  points: readonly PathPoint[],
  closed: boolean,
): Shape {
  if (getPolylineLength(points, false) === 0) {
    throw new UserFacingError(SHORT_LINE_MESSAGE);
  }
  const keptLines = shape.lines.filter((line) => kind !== 'grainline' || line.kind !== kind);
  return { ...shape, lines: [...keptLines, createLine(kind, points, closed)] };
}

/** Replaces the line `lineId` with the result of `update`, or removes it if that is null. */
export function updateLine<Shape extends PieceShape>(
  shape: Shape,
  lineId: string,
  update: (line: Line) => Line | null,
): Shape {
  const lines = shape.lines.flatMap((line) => (line.id === lineId ? (update(line) ?? []) : line));
  return { ...shape, lines };
}
