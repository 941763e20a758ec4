import { least } from 'd3-array';

import { getPointsAtArcLengths } from '@/lib/geometry/arc-length';
import { getDistance } from '@/lib/geometry/point';
import { getPolylineLength, projectOntoPolyline } from '@/lib/geometry/polyline';
import { flattenLine } from '@/lib/piece/flatten-line';
import type { PathPoint, Point } from '@/types/geometry';
import type { Line, PieceShape } from '@/types/piece';

/** A part of a shape that can be selected in the editor. */
export type Handle =
  | { kind: 'outline_point'; index: number }
  | { kind: 'line_point'; lineId: string; index: number }
  | { kind: 'line'; lineId: string }
  | { kind: 'mark'; markId: string };

interface HandleHit {
  handle: Handle;
  distance: number;
}

export function findLine(shape: PieceShape, lineId: string): Line | undefined {
  return shape.lines.find((line) => line.id === lineId);
}

function getLineMidpoint(line: Line): Point {
  const { points, closed } = line;
  const polyline = flattenLine(line);
  const length = getPolylineLength(polyline, closed);
  return length > 0 ? getPointsAtArcLengths(polyline, closed, [length / 2])[0] : points[0];
}

/** Returns the point or mark that `handle` refers to, or the midpoint of its line. */
export function findHandlePoint(shape: PieceShape, handle: Handle): PathPoint | undefined {
  switch (handle.kind) {
    case 'outline_point':
      return shape.outline[handle.index];
    case 'line_point':
      return findLine(shape, handle.lineId)?.points[handle.index];
    case 'line': {
      const line = findLine(shape, handle.lineId);
      return line && getLineMidpoint(line);
    }
    case 'mark':
      return shape.marks.find((mark) => mark.id === handle.markId);
  }
}

/** Returns null if the part that `handle` refers to no longer exists. */
export function getHandlePosition(shape: PieceShape, handle: Handle): Point | null {
  const point = findHandlePoint(shape, handle);
  return point ? { x: point.x, y: point.y } : null;
}

/**
 * Returns the parts of a shape that can be dragged, and their positions in the same order. A line as
 * a whole is among them only while it is the `selection`.
 */
export function listHandles(
  { outline, lines, marks }: PieceShape,
  selection: Handle | null,
): { handles: Handle[]; positions: Point[] } {
  const selectedLines = lines.filter(
    ({ id }) => selection?.kind === 'line' && selection.lineId === id,
  );
  return {
    handles: [
      ...selectedLines.map(({ id }): Handle => ({ kind: 'line', lineId: id })),
      ...marks.map(({ id }): Handle => ({ kind: 'mark', markId: id })),
      ...lines.flatMap(({ id, points }) =>
        points.map((_, index): Handle => ({ kind: 'line_point', lineId: id, index })),
      ),
      ...outline.map((_, index): Handle => ({ kind: 'outline_point', index })),
    ],
    positions: selectedLines
      .map(getLineMidpoint)
      .concat(marks, ...lines.map(({ points }) => points), outline),
  };
}

function findPointHits(shape: PieceShape, target: Point, radiusMm: number): HandleHit[] {
  const hits: HandleHit[] = [];
  const addHits = (points: readonly Point[], createHandle: (index: number) => Handle): void => {
    for (let index = 0; index < points.length; index++) {
      const deltaX = points[index].x - target.x;
      if (deltaX > radiusMm || deltaX < -radiusMm) continue;
      const distance = getDistance(points[index], target);
      if (distance <= radiusMm) hits.push({ handle: createHandle(index), distance });
    }
  };
  // In the order in which they cover each other on screen, which settles ties.
  addHits(shape.marks, (index) => ({ kind: 'mark', markId: shape.marks[index].id }));
  for (const line of shape.lines) {
    addHits(line.points, (index) => ({ kind: 'line_point', lineId: line.id, index }));
  }
  addHits(shape.outline, (index) => ({ kind: 'outline_point', index }));
  return hits;
}

function findLineHits(shape: PieceShape, target: Point, radiusMm: number): HandleHit[] {
  return shape.lines.flatMap((line): HandleHit[] => {
    const { distance } = projectOntoPolyline(target, flattenLine(line), line.closed);
    return distance <= radiusMm ? [{ handle: { kind: 'line', lineId: line.id }, distance }] : [];
  });
}

/** Returns the nearest point or mark within `radiusMm` of `point` or, without one, the nearest line. */
export function findHandleAt(shape: PieceShape, point: Point, radiusMm: number): Handle | null {
  const pointHits = findPointHits(shape, point, radiusMm);
  const hits = pointHits.length > 0 ? pointHits : findLineHits(shape, point, radiusMm);
  return least(hits, (hit) => hit.distance)?.handle ?? null;
}
