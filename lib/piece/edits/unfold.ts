import { least } from 'd3-array';

import {
  getLineThrough,
  getPositionAlong,
  getSignedDistance,
  type InfiniteLine,
  projectOntoLine,
} from '@/lib/geometry/line';
import { getDirectionDeg, getDistance, offsetPoint } from '@/lib/geometry/point';
import { mirrorPoint } from '@/lib/geometry/reflection';
import { createLine, createMark } from '@/lib/piece/create';
import { clipImageToOutline } from '@/lib/piece/image-clip';
import { measureOutline } from '@/lib/piece/measure';
import { isNotchOnOutline, snapNotch } from '@/lib/piece/notch';
import { findOutlineViolation } from '@/lib/piece/validate';
import { UserFacingError } from '@/lib/user-facing-error';
import type { PathPoint, Point } from '@/types/geometry';
import type { Line, Mark, PieceShape } from '@/types/piece';

import { joinAtBothEnds, joinAtStart, isOnOrBeyondFold, trimAtFold } from './join-at-fold';
import { listStraightEdges, MAX_EDGE_DEVIATION_MM, type StraightEdge } from './straight-edges';

/** A closed seam line with less of the outline's perimeter is a detail, such as a pocket. */
const MIN_SEWING_LINE_PERIMETER_SHARE = 0.6;

const NOT_A_FOLD_MESSAGE = 'Choose a straight edge that has the whole piece on one side';

export interface FoldEdge {
  start: Point;
  end: Point;
  /** Folding on a seam line removes the seam allowance beyond it. */
  source: 'outline' | 'seam';
}

function getEdgeLength({ start, end }: StraightEdge): number {
  return getDistance(start, end);
}

/** Returns the edge of a closed path that is parallel to `fold` and has the path on the same side. */
function findParallelEdge(
  path: readonly PathPoint[],
  fold: InfiniteLine,
): StraightEdge | undefined {
  const getSkewMm = ({ start, end }: StraightEdge): number =>
    Math.abs(getSignedDistance(fold, start) - getSignedDistance(fold, end));
  const candidates = listStraightEdges(path).filter(
    (edge) =>
      getSkewMm(edge) <= MAX_EDGE_DEVIATION_MM &&
      getPositionAlong(fold, edge.end) > getPositionAlong(fold, edge.start),
  );
  return least(candidates, (edge) => getSkewMm(edge) / getEdgeLength(edge));
}

/** Returns the edge beside `fold` if `line` is a seam line that runs round the whole piece. */
function findSeamEdge(
  line: Line,
  outline: readonly PathPoint[],
  fold: InfiniteLine,
): StraightEdge | undefined {
  if (line.kind !== 'seam' || !line.closed) return undefined;
  const share = measureOutline(line.points).perimeterMm / measureOutline(outline).perimeterMm;
  return share >= MIN_SEWING_LINE_PERIMETER_SHARE ? findParallelEdge(line.points, fold) : undefined;
}

/**
 * Returns the edges across which `shape` can be unfolded, longest first. An edge that has a seam
 * allowance follows its seam line, which is the fold that keeps the size of the sewn garment.
 */
export function listFoldEdges({ outline, lines }: PieceShape): FoldEdge[] {
  return listStraightEdges(outline)
    .slice()
    .sort((first, second) => getEdgeLength(second) - getEdgeLength(first))
    .flatMap(({ start, end }): FoldEdge[] => {
      const fold = getLineThrough(start, end);
      const seamEdges = lines
        .flatMap((line) => findSeamEdge(line, outline, fold) ?? [])
        .filter((edge) => !isOnOrBeyondFold(edge.start, fold))
        .map((edge): FoldEdge => ({ start: edge.start, end: edge.end, source: 'seam' }));
      return [...seamEdges, { start, end, source: 'outline' }];
    });
}

/** Returns `line` joined to its mirror image, or null if they do not meet. */
function joinLine(line: Line, outline: readonly PathPoint[], fold: InfiniteLine): Line | null {
  const { points, closed } = line;
  if (closed) {
    const edge = findParallelEdge(points, fold);
    const isJoined =
      edge && (isOnOrBeyondFold(edge.start, fold) || findSeamEdge(line, outline, fold));
    return isJoined ? { ...line, points: joinAtBothEnds(edge.remainder, fold) } : null;
  }
  const startsOnFold = isOnOrBeyondFold(points[0], fold);
  const endsOnFold = isOnOrBeyondFold(points[points.length - 1], fold);
  if (startsOnFold && endsOnFold) {
    return { ...line, points: joinAtBothEnds(points, fold), closed: true };
  }
  if (!startsOnFold && !endsOnFold) return null;
  return { ...line, points: joinAtStart(startsOnFold ? points : points.slice().reverse(), fold) };
}

function unfoldLine(line: Line, outline: readonly PathPoint[], fold: InfiniteLine): Line[] {
  const { kind, points, closed } = line;
  if (kind === 'grainline' || points.every((point) => isOnOrBeyondFold(point, fold))) return [line];
  const joined = joinLine(line, outline, fold);
  if (joined) return [joined];
  const mirroredPoints = points.map((point) => mirrorPoint(point, fold));
  return [line, createLine(kind, mirroredPoints, closed)];
}

function unfoldMark(mark: Mark, unfoldedOutline: readonly PathPoint[], fold: InfiniteLine): Mark[] {
  if (mark.kind === 'label') return [mark];
  if (isOnOrBeyondFold(mark, fold)) {
    const centered = { ...mark, ...projectOntoLine(mark, fold) };
    const isCenterNotch = isNotchOnOutline(centered, unfoldedOutline);
    return [isCenterNotch ? snapNotch(centered, unfoldedOutline) : centered];
  }
  const position = mirrorPoint(mark, fold);
  const directionPoint = mirrorPoint(offsetPoint(mark, mark.angleDeg, 1), fold);
  return [mark, createMark(mark.kind, position, getDirectionDeg(position, directionPoint))];
}

/**
 * Completes a half piece with its mirror image across `edge`, one of `listFoldEdges(shape)`.
 * The image, the grainline and the labels stay on their half.
 */
export function unfoldShape<Shape extends PieceShape>(shape: Shape, edge: FoldEdge): Shape {
  const fold = getLineThrough(edge.start, edge.end);
  const isSameEdge = ({ start, end }: FoldEdge): boolean =>
    getDistance(start, edge.start) === 0 && getDistance(end, edge.end) === 0;
  const outlineEdge = findParallelEdge(shape.outline, fold);
  if (!outlineEdge || !listFoldEdges(shape).some(isSameEdge)) {
    throw new UserFacingError(NOT_A_FOLD_MESSAGE);
  }
  const outline = joinAtBothEnds(outlineEdge.remainder, fold);
  if (findOutlineViolation(outline)) throw new UserFacingError(NOT_A_FOLD_MESSAGE);
  return {
    ...shape,
    outline,
    lines: shape.lines.flatMap((line) => unfoldLine(line, shape.outline, fold)),
    marks: shape.marks.flatMap((mark) => unfoldMark(mark, outline, fold)),
    image: clipImageToOutline(shape, (polygon) => trimAtFold(polygon, fold)),
  };
}
