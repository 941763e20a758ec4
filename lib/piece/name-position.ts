import polylabel from 'polylabel';

import { composeAffine, createRotation, createTranslation } from '@/lib/geometry/affine';
import { normalizeDegrees } from '@/lib/geometry/angle';
import { getDirectionDeg, offsetPoint } from '@/lib/geometry/point';
import { getArea } from '@/lib/geometry/polygon';
import { getPolylineLength, projectOntoPolyline } from '@/lib/geometry/polyline';
import { clamp } from '@/lib/geometry/scalar';
import { memoizeByIdentity } from '@/lib/memoize';
import type { PathPoint, Point } from '@/types/geometry';
import type { Mark, PieceShape } from '@/types/piece';

import { approximatePath } from './approximate-path';
import { estimateTextWidthEm, LABEL_FONT_SIZE_MM } from './text-metrics';
import { transformPath } from './transform';

/** The search precision, as a fraction of area over perimeter (half the width of a strip). */
const RELATIVE_PRECISION = 0.1;
const MIN_PRECISION_MM = 0.5;

/** The fraction of the greatest clearance that is kept when centring the name along the piece. */
const CENTERING_CLEARANCE_RATIO = 0.85;

/** A near-vertical name reads upwards, whichever way it leans. */
const MIN_BASELINE_ANGLE_DEG = -100;

export interface NameBaseline {
  angleDeg: number;
  /** The free length along the baseline, for text that is at most `radiusMm` high. */
  widthMm: number;
}

/** The centre of a piece's name, in the piece's frame. */
export interface NamePosition extends Point {
  /** The distance to the nearest edge, line, drill hole or label. */
  radiusMm: number;
  horizontal: NameBaseline;
  /** Along the clear area. */
  lengthwise: NameBaseline;
}

type Geometry = Pick<PieceShape, 'outline' | 'lines' | 'marks'>;
type Polyline = readonly Point[];

function getPathObstacle(points: readonly PathPoint[], closed: boolean): Polyline {
  const vertices = approximatePath(points, closed);
  return closed ? vertices.concat(vertices[0]) : vertices;
}

function getMarkObstacle(mark: Mark): Polyline {
  const halfWidthMm = (estimateTextWidthEm(mark.text ?? '') * LABEL_FONT_SIZE_MM) / 2;
  return [-halfWidthMm, halfWidthMm].map((offset) => offsetPoint(mark, mark.angleDeg, offset));
}

/** Returns the pole of inaccessibility: the point in `boundary` farthest from every polyline. */
function findPole(boundary: Polyline, obstacles: readonly Polyline[]): Point {
  // A polyline traversed out and back is a hole without area.
  const holes = obstacles.map((obstacle) => obstacle.concat(obstacle.slice(1, -1).reverse()));
  const rings = [boundary, ...holes].map((ring) =>
    ring.map(({ x, y }): [number, number] => [x, y]),
  );
  const halfWidthMm = getArea(boundary) / Math.max(1, getPolylineLength(boundary, false));
  const [x, y] = polylabel(rings, Math.max(MIN_PRECISION_MM, halfWidthMm * RELATIVE_PRECISION));
  return { x, y };
}

function getClearanceMm(point: Point, obstacles: readonly Polyline[]): number {
  return Math.min(...obstacles.map((line) => projectOntoPolyline(point, line, false).distance));
}

/** Returns how far a band through `origin` along `angleDeg` extends before it meets an obstacle. */
function measureFreeBand(
  obstacles: readonly Polyline[],
  origin: Point,
  angleDeg: number,
  halfHeightMm: number,
): { backwardMm: number; forwardMm: number } {
  const pieceToBand = composeAffine(
    createTranslation(-origin.x, -origin.y),
    createRotation(-angleDeg),
  );
  let backwardMm = Infinity;
  let forwardMm = Infinity;
  for (const obstacle of obstacles) {
    const vertices = transformPath(obstacle, pieceToBand);
    for (let index = 1; index < vertices.length; index++) {
      const start = vertices[index - 1];
      const end = vertices[index];
      if (start.y > halfHeightMm && end.y > halfHeightMm) continue;
      if (start.y < -halfHeightMm && end.y < -halfHeightMm) continue;
      const slope = start.y === end.y ? 0 : (end.x - start.x) / (end.y - start.y);
      for (const { x, y } of [start, end]) {
        const clippedX = x + (clamp(y, -halfHeightMm, halfHeightMm) - y) * slope;
        if (clippedX < 0) backwardMm = Math.min(backwardMm, -clippedX);
        else forwardMm = Math.min(forwardMm, clippedX);
      }
    }
  }
  const isEnclosed = Number.isFinite(backwardMm + forwardMm);
  return isEnclosed ? { backwardMm, forwardMm } : { backwardMm: 0, forwardMm: 0 };
}

/** Returns `angleDeg` or its opposite, whichever does not set text upside down. */
export function toReadableAngle(angleDeg: number): number {
  const excessDeg = normalizeDegrees(angleDeg - MIN_BASELINE_ANGLE_DEG) % 180;
  return normalizeDegrees(MIN_BASELINE_ANGLE_DEG + excessDeg);
}

/**
 * Between parallel edges every point of the midline is a pole. Returns the longest such line through
 * `pole` that runs along or across the nearest edge of the boundary, which is `obstacles[0]`.
 */
function findMidline(
  pole: Point,
  obstacles: readonly Polyline[],
): { center: Point; directionDeg: number } {
  const clearanceMm = getClearanceMm(pole, obstacles) * CENTERING_CLEARANCE_RATIO;
  const normalDeg = getDirectionDeg(pole, projectOntoPolyline(pole, obstacles[0], false).point);
  const [along, across] = [normalDeg + 90, normalDeg].map(toReadableAngle).map((directionDeg) => {
    const { backwardMm, forwardMm } = measureFreeBand(obstacles, pole, directionDeg, clearanceMm);
    const center = offsetPoint(pole, directionDeg, (forwardMm - backwardMm) / 2);
    return { center, directionDeg, lengthMm: backwardMm + forwardMm };
  });
  return along.lengthMm >= across.lengthMm ? along : across;
}

function computeNamePosition({ outline, lines, marks }: Geometry): NamePosition {
  const boundary = getPathObstacle(outline, true);
  const innerObstacles = [
    ...lines
      .filter(({ points }) => points.length > 1)
      .map(({ points, closed }) => getPathObstacle(points, closed)),
    ...marks.filter(({ kind }) => kind !== 'notch').map(getMarkObstacle),
  ];
  const obstacles = [boundary, ...innerObstacles];

  const { center, directionDeg } = findMidline(findPole(boundary, innerObstacles), obstacles);
  const radiusMm = getClearanceMm(center, obstacles);
  const [horizontal, lengthwise] = [0, directionDeg].map((angleDeg) => {
    const { backwardMm, forwardMm } = measureFreeBand(obstacles, center, angleDeg, radiusMm / 2);
    return { angleDeg, widthMm: 2 * Math.min(backwardMm, forwardMm) };
  });
  return { ...center, radiusMm, horizontal, lengthwise };
}

// Keyed by the three arrays, which keep their identity when a piece is moved or renamed.
const getCachedPosition = memoizeByIdentity((outline: Geometry['outline']) =>
  memoizeByIdentity((lines: Geometry['lines']) =>
    memoizeByIdentity((marks: Geometry['marks']) => computeNamePosition({ outline, lines, marks })),
  ),
);

/** Returns the clearest position inside `outline`, which must not be empty. */
export function getNamePosition({ outline, lines, marks }: Geometry): NamePosition {
  return getCachedPosition(outline)(lines)(marks);
}
