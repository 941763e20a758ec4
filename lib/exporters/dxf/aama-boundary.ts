import { MAX_MARK_DISTANCE_MM } from '@/constants/limits';
import { getDistance } from '@/lib/geometry/point';
import { getSignedArea } from '@/lib/geometry/polygon';
import { type Projection, projectOntoPolyline } from '@/lib/geometry/polyline';
import type { PathPoint, Point } from '@/types/geometry';
import type { Mark } from '@/types/piece';

import type { ScenePiece } from '../scene';

/** Vertices nearer than this can round to the same coordinates. */
const MIN_EDGE_LENGTH_MM = 0.015;

/** Flattening leaves an edge this long only where the radius of curvature exceeds 15 m. */
const MIN_STRAIGHT_EDGE_LENGTH_MM = 50;

interface AamaBoundary {
  /** Clockwise. A vertex without `isCurve` is a turn point. */
  vertices: PathPoint[];
  /** Each lies on one of `vertices`. */
  notches: Mark[];
  /** The notches that belong to no edge, such as those on the fold of an unfolded piece. */
  internalNotches: Mark[];
}

/** Returns the vertex at `point`, inserting it into `vertices` if there is none. */
function insertVertex(vertices: PathPoint[], { point, segmentIndex }: Projection): Point {
  const ends = [vertices[segmentIndex], vertices[(segmentIndex + 1) % vertices.length]];
  const existingVertex = ends.find((end) => getDistance(end, point) < MIN_EDGE_LENGTH_MM);
  if (existingVertex) return existingVertex;
  vertices.splice(segmentIndex + 1, 0, { ...point, isCurve: ends.some((end) => end.isCurve) });
  return point;
}

/** Importers fit a spline through curve points, which would bow a straight edge between two. */
function markStraightEdgeEnds(vertices: readonly PathPoint[]): PathPoint[] {
  const isStraight = vertices.map(
    (vertex, index) =>
      getDistance(vertex, vertices[(index + 1) % vertices.length]) >= MIN_STRAIGHT_EDGE_LENGTH_MM,
  );
  return vertices.map((vertex, index) =>
    isStraight[index] || isStraight.at(index - 1) ? { x: vertex.x, y: vertex.y } : vertex,
  );
}

export function createAamaBoundary({ outline, notches }: ScenePiece): AamaBoundary {
  const vertices = outline.vertices.filter(
    (vertex, index, ring) =>
      getDistance(vertex, ring[(index + 1) % ring.length]) >= MIN_EDGE_LENGTH_MM,
  );
  if (getSignedArea(vertices) < 0) vertices.reverse();
  const boundaryNotches: Mark[] = [];
  const internalNotches: Mark[] = [];
  for (const notch of notches) {
    const projection = projectOntoPolyline(notch, vertices, true);
    if (projection.distance > MAX_MARK_DISTANCE_MM) {
      internalNotches.push(notch);
    } else {
      const { x, y } = insertVertex(vertices, projection);
      boundaryNotches.push({ ...notch, x, y });
    }
  }
  return { vertices: markStraightEdgeEnds(vertices), notches: boundaryNotches, internalNotches };
}
