import { least } from 'd3-array';

import { MIN_OUTLINE_POINT_COUNT } from '@/constants/limits';
import { getTurnDeg } from '@/lib/geometry/find-corners';
import { flattenSegment, getPathSegment, toPathPoint } from '@/lib/geometry/path';
import { getDistance, interpolatePoints } from '@/lib/geometry/point';
import { projectOntoPolyline } from '@/lib/geometry/polyline';
import { intersectSegments } from '@/lib/geometry/segment';
import type { PathPoint, Point } from '@/types/geometry';

import { MIN_POINT_SPACING_MM, SNAP_RADIUS_MM } from './trace';

const MAX_OVERSHOOT_MM = 20;

/** Over a few millimetres, a smaller turn can be hand tremor. */
const MIN_CORNER_TURN_DEG = 45;

/** A straight part of a flattened path. */
interface Chord {
  start: Point;
  end: Point;
  /** The index of the path segment that it approximates. */
  segmentIndex: number;
}

/** Returns the first `MAX_OVERSHOOT_MM` of an open path, short of what a polygon needs to remain. */
function getLeadingChords(points: readonly PathPoint[]): Chord[] {
  const chords: Chord[] = [];
  let remainingMm = MAX_OVERSHOOT_MM;
  const segmentCount = points.length - MIN_OUTLINE_POINT_COUNT;
  for (let segmentIndex = 0; segmentIndex < segmentCount && remainingMm > 0; segmentIndex++) {
    const vertices = flattenSegment(getPathSegment(points, false, segmentIndex));
    for (let index = 1; index < vertices.length && remainingMm > 0; index++) {
      const start = vertices[index - 1];
      const length = getDistance(start, vertices[index]);
      const end = interpolatePoints(start, vertices[index], Math.min(1, remainingMm / length));
      chords.push({ start, end, segmentIndex });
      remainingMm -= length;
    }
  }
  return chords;
}

/** Like `getLeadingChords`, backwards from the end, from which `segmentIndex` counts too. */
function getTrailingChords(points: readonly PathPoint[]): Chord[] {
  return getLeadingChords(points.slice().reverse());
}

/** Whether the trace began just past a corner at `point`, rather than returning beside its start. */
function isCornerBeforeStart(point: Point, points: readonly Point[]): boolean {
  const [first, second] = points;
  return (
    getDistance(point, first) >= MIN_POINT_SPACING_MM &&
    Math.abs(getTurnDeg(point, first, second)) < MIN_CORNER_TURN_DEG &&
    Math.abs(getTurnDeg(points[points.length - 1], point, first)) >= MIN_CORNER_TURN_DEG
  );
}

/** Removes the points from where the path comes back within the snap radius of its start. */
function trimReturn(points: readonly PathPoint[]): readonly PathPoint[] {
  const approaches = getTrailingChords(points).map(({ start, end, segmentIndex }) => ({
    ...projectOntoPolyline(points[0], [start, end], false),
    segmentIndex,
  }));
  const nearest = least(approaches, (approach) => approach.distance);
  if (!nearest || nearest.distance > SNAP_RADIUS_MM) return points;
  const kept = points.slice(0, -1 - nearest.segmentIndex);
  if (isCornerBeforeStart(nearest.point, kept)) return [...kept, nearest.point];
  const endsOnStart = getDistance(kept[0], kept[kept.length - 1]) < MIN_POINT_SPACING_MM;
  return endsOnStart && kept.length > MIN_OUTLINE_POINT_COUNT ? kept.slice(0, -1) : kept;
}

/** Cuts both ends of the path back to where they cross each other. */
function trimCrossedEnds(points: readonly PathPoint[]): readonly PathPoint[] {
  const leadingChords = getLeadingChords(points);
  for (const trailing of getTrailingChords(points).reverse()) {
    for (const leading of leadingChords) {
      const crossing = intersectSegments(leading.start, leading.end, trailing.start, trailing.end);
      if (!crossing) continue;
      const kept = points.slice(leading.segmentIndex + 1, -1 - trailing.segmentIndex);
      const trimmed = [toPathPoint(crossing, false), ...kept];
      if (trimmed.length >= MIN_OUTLINE_POINT_COUNT) return trimmed;
    }
  }
  return points;
}

/** Returns the points with which an open path closes cleanly. Other crossings are kept. */
export function trimOvershoot(points: readonly PathPoint[]): readonly PathPoint[] {
  return trimCrossedEnds(trimReturn(points));
}
