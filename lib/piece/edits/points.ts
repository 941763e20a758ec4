import { least } from 'd3-array';

import {
  findSourceSegmentIndex,
  flattenPath,
  getPathSegment,
  toPathPoint,
} from '@/lib/geometry/path';
import { getDistance } from '@/lib/geometry/point';
import { projectOntoPolyline } from '@/lib/geometry/polyline';
import { flattenOutline, projectOntoOutline } from '@/lib/piece/measure';
import type { PathPoint, Point } from '@/types/geometry';
import type { PieceShape } from '@/types/piece';

import { findHandlePoint, findLine, type Handle } from './handles';
import { updateLine } from './lines';
import { spliceOutline } from './splice-outline';

/** A new point this close to its neighbour would only be a hidden duplicate of it. */
const DUPLICATE_TOLERANCE_MM = 0.05;

/** A line, or the outline if `id` is null. */
interface EditablePath {
  id: string | null;
  points: readonly PathPoint[];
  closed: boolean;
}

interface Insertion {
  path: EditablePath;
  index: number;
  /** Null if the point at `index` is already there. */
  point: PathPoint | null;
  distance: number;
}

function isDuplicate(first: Point, second: Point): boolean {
  return getDistance(first, second) < DUPLICATE_TOLERANCE_MM;
}

function findInsertion(path: EditablePath, target: Point): Insertion {
  const { id, points, closed } = path;
  const polyline = id === null ? flattenOutline(points) : flattenPath(points, closed);
  const { point, distance, segmentIndex } =
    id === null
      ? projectOntoOutline(target, points)
      : projectOntoPolyline(target, polyline, closed);
  const startIndex = findSourceSegmentIndex(points, polyline, segmentIndex);
  const { start, end, controls } = getPathSegment(points, closed, startIndex);
  const index = startIndex + 1;
  if (isDuplicate(point, start)) return { path, distance, index: startIndex, point: null };
  if (isDuplicate(point, end)) return { path, distance, index: index % points.length, point: null };
  return { path, distance, index, point: toPathPoint(point, controls !== null) };
}

function applyInsertion<Shape extends PieceShape>(shape: Shape, insertion: Insertion): Shape {
  const { path, index, point } = insertion;
  if (!point) return shape;
  if (path.id === null) return spliceOutline(shape, index, 0, point);
  const points = [...path.points.slice(0, index), point, ...path.points.slice(index)];
  return updateLine(shape, path.id, (line) => ({ ...line, points }));
}

/**
 * Adds a point on the outline or line nearest to `point`, other than the grainline, and returns its
 * handle. Returns null if there is none within `radiusMm`.
 */
export function insertPointAt<Shape extends PieceShape>(
  shape: Shape,
  point: Point,
  radiusMm: number,
): { shape: Shape; handle: Handle } | null {
  const insertions = [
    { id: null, points: shape.outline, closed: true },
    ...shape.lines.filter((line) => line.kind !== 'grainline'),
  ]
    .filter((path) => path.points.length > 1)
    .map((path) => findInsertion(path, point));
  const nearest = least(insertions, (insertion) => insertion.distance);
  if (!nearest || nearest.distance > radiusMm) return null;
  const { path, index } = nearest;
  const handle: Handle =
    path.id === null
      ? { kind: 'outline_point', index }
      : { kind: 'line_point', lineId: path.id, index };
  return { shape: applyInsertion(shape, nearest), handle };
}

/** Continues the outline after its last point. A repeat of its first or last point is ignored. */
export function appendOutlinePoint<Shape extends PieceShape>(
  shape: Shape,
  point: PathPoint,
): Shape {
  const { outline } = shape;
  const ends = [...outline.slice(0, 1), ...outline.slice(-1)];
  if (ends.some((end) => isDuplicate(end, point))) return shape;
  return spliceOutline(shape, outline.length, 0, toPathPoint(point, point.isCurve ?? false));
}

/** Replaces the outline or line point of `handle` with the result of `update`. */
export function updatePoint<Shape extends PieceShape>(
  shape: Shape,
  handle: Handle,
  update: (point: PathPoint) => PathPoint,
): Shape {
  const point = findHandlePoint(shape, handle);
  if (!point || handle.kind === 'line' || handle.kind === 'mark') return shape;
  if (handle.kind === 'outline_point') return spliceOutline(shape, handle.index, 1, update(point));
  return updateLine(shape, handle.lineId, (line) => ({
    ...line,
    points: line.points.map((other, index) => (index === handle.index ? update(point) : other)),
  }));
}

/** Has no effect on a grainline, a whole line or a mark. */
export function setPointCurve<Shape extends PieceShape>(
  shape: Shape,
  handle: Handle,
  isCurve: boolean,
): Shape {
  const line = handle.kind === 'line_point' ? findLine(shape, handle.lineId) : undefined;
  if (line?.kind === 'grainline' || isCurveHandle(shape, handle) === isCurve) return shape;
  return updatePoint(shape, handle, (point) => toPathPoint(point, isCurve));
}

export function isCurveHandle(shape: PieceShape, handle: Handle): boolean {
  return findHandlePoint(shape, handle)?.isCurve ?? false;
}
