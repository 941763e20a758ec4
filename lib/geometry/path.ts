import type { PathPoint, Point } from '@/types/geometry';

import { interpolatePoints } from './point';
import { getSegmentCount } from './polyline';

// Without a JIT, looking up `Math` on every call is a large part of flattening a long path.
const { ceil, max, sqrt } = Math;

/** Greatest distance between a curve and its flattened polyline. */
export const FLATTENING_TOLERANCE_MM = 0.02;

/** The part of a path between two consecutive points. */
export interface PathSegment {
  start: PathPoint;
  end: PathPoint;
  /** Cubic Bézier control points, or null for a straight segment. */
  controls: readonly [Point, Point] | null;
}

export function toPathPoint({ x, y }: Point, isCurve: boolean): PathPoint {
  return isCurve ? { x, y, isCurve } : { x, y };
}

/** Returns the Bézier control point from `point` towards `next`, by centripetal Catmull-Rom. */
function getCurveControl(previous: Point, point: Point, next: Point): Point {
  const { x, y } = point;
  const incomingX = x - previous.x;
  const incomingY = y - previous.y;
  const outgoingX = next.x - x;
  const outgoingY = next.y - y;
  const intervalBefore = sqrt(sqrt(incomingX * incomingX + incomingY * incomingY));
  const intervalAfter = sqrt(sqrt(outgoingX * outgoingX + outgoingY * outgoingY));
  if (intervalBefore === 0) return interpolatePoints(point, next, 1 / 3);
  const divisor = 3 * (intervalBefore + intervalAfter);
  const weightBefore = (intervalAfter * intervalAfter) / (intervalBefore * divisor);
  const weightAfter = intervalBefore / divisor;
  return {
    x: x + incomingX * weightBefore + outgoingX * weightAfter,
    y: y + incomingY * weightBefore + outgoingY * weightAfter,
  };
}

/** Returns the control point at `corner` that makes the segment a parabola (quadratic end condition). */
function getCornerControl(corner: Point, curvePoint: Point, curveControl: Point): Point {
  return {
    x: curveControl.x + (corner.x - curvePoint.x) / 3,
    y: curveControl.y + (corner.y - curvePoint.y) / 3,
  };
}

/**
 * Returns the segment that starts at `points[index]`. The ends of an open path are corners.
 * Stored pieces depend on this interpolation: a change to it changes their size.
 */
export function getPathSegment(
  points: readonly PathPoint[],
  closed: boolean,
  index: number,
): PathSegment {
  const pointCount = points.length;
  const start = points[index];
  const end = points[(index + 1) % pointCount];
  const startControl =
    start.isCurve && (closed || index > 0)
      ? getCurveControl(points[(index + pointCount - 1) % pointCount], start, end)
      : null;
  const endControl =
    end.isCurve && (closed || index + 2 < pointCount)
      ? getCurveControl(points[(index + 2) % pointCount], end, start)
      : null;

  if (startControl) {
    const secondControl = endControl ?? getCornerControl(end, start, startControl);
    return { start, end, controls: [startControl, secondControl] };
  }
  if (endControl) {
    return { start, end, controls: [getCornerControl(start, end, endControl), endControl] };
  }
  return { start, end, controls: null };
}

export function getPathSegments(points: readonly PathPoint[], closed: boolean): PathSegment[] {
  return Array.from({ length: getSegmentCount(points, closed) }, (_, index) =>
    getPathSegment(points, closed, index),
  );
}

/** Evaluates `segment` at the curve parameter `t`, from 0 to 1. */
export function getSegmentPoint({ start, end, controls }: PathSegment, t: number): Point {
  if (!controls) return interpolatePoints(start, end, t);
  const u = 1 - t;
  const first = controls[0];
  const second = controls[1];
  return {
    x: u * u * (u * start.x + 3 * t * first.x) + t * t * (3 * u * second.x + t * end.x),
    y: u * u * (u * start.y + 3 * t * first.y) + t * t * (3 * u * second.y + t * end.y),
  };
}

function getSquaredSecondDifference(first: Point, second: Point, third: Point): number {
  const differenceX = first.x - 2 * second.x + third.x;
  const differenceY = first.y - 2 * second.y + third.y;
  return differenceX * differenceX + differenceY * differenceY;
}

/** Wang's formula: the number of equal parameter steps that meets the flattening tolerance. */
function getStepCount({ start, end, controls }: PathSegment, toleranceMm: number): number {
  if (!controls) return 1;
  const squaredDifference = max(
    getSquaredSecondDifference(start, controls[0], controls[1]),
    getSquaredSecondDifference(controls[0], controls[1], end),
  );
  return ceil(sqrt((0.75 * sqrt(squaredDifference)) / toleranceMm));
}

/** Appends the start of `segment` and the vertices along it, but not its end. */
function appendSegment(vertices: PathPoint[], segment: PathSegment, toleranceMm: number): void {
  const stepCount = getStepCount(segment, toleranceMm);
  vertices.push(segment.start);
  for (let step = 1; step < stepCount; step++) {
    const { x, y } = getSegmentPoint(segment, step / stepCount);
    vertices.push({ x, y, isCurve: true });
  }
}

export function flattenSegment(segment: PathSegment): PathPoint[] {
  const vertices: PathPoint[] = [];
  appendSegment(vertices, segment, FLATTENING_TOLERANCE_MM);
  return [...vertices, segment.end];
}

/**
 * Whether the path turns so little at `point` that it bends neither adjacent segment further than
 * `toleranceMm` from its chord. That distance is at most the cross product of the two chords, over
 * eight times the length of the shorter.
 */
function isFlatAt(previous: Point, point: PathPoint, next: Point, toleranceMm: number): boolean {
  if (!point.isCurve) return true;
  const { x, y } = point;
  const incomingX = x - previous.x;
  const incomingY = y - previous.y;
  const outgoingX = next.x - x;
  const outgoingY = next.y - y;
  const minLength = (incomingX * outgoingY - incomingY * outgoingX) / (8 * toleranceMm);
  const minSquaredLength = minLength * minLength;
  return (
    incomingX * incomingX + incomingY * incomingY >= minSquaredLength &&
    outgoingX * outgoingX + outgoingY * outgoingY >= minSquaredLength
  );
}

/** Returns the path as a polyline: every element of `points`, with curve points added between. */
export function flattenPath(
  points: readonly PathPoint[],
  closed: boolean,
  toleranceMm = FLATTENING_TOLERANCE_MM,
): PathPoint[] {
  const pointCount = points.length;
  if (pointCount < 2) return points.slice();

  const vertices: PathPoint[] = [];
  const segmentCount = getSegmentCount(points, closed);
  let start = points[0];
  let end = points[1];
  let isStartFlat = !closed || isFlatAt(points[pointCount - 1], start, end, toleranceMm);
  for (let index = 0; index < segmentCount; index++) {
    const next = points[(index + 2) % pointCount];
    const isEndFlat = isFlatAt(start, end, next, toleranceMm);
    if (isStartFlat && isEndFlat) vertices.push(start);
    else appendSegment(vertices, getPathSegment(points, closed, index), toleranceMm);
    start = end;
    end = next;
    isStartFlat = isEndFlat;
  }
  if (!closed) vertices.push(start);
  return vertices;
}

/** Returns the index of the segment of `points` that contains a segment of their flattening. */
export function findSourceSegmentIndex(
  points: readonly PathPoint[],
  flattened: readonly PathPoint[],
  flattenedIndex: number,
): number {
  let sourceIndex = 0;
  for (let index = 1; index <= flattenedIndex; index++) {
    if (flattened[index] === points[sourceIndex + 1]) sourceIndex++;
  }
  return sourceIndex;
}
