import { MIN_OUTLINE_POINT_COUNT } from '@/constants/limits';
import { createId } from '@/lib/create-id';
import { normalizeDegrees } from '@/lib/geometry/angle';
import { toPathPoint } from '@/lib/geometry/path';
import type { PathPoint, Point } from '@/types/geometry';
import type { Line, LineKind, Mark, MarkKind } from '@/types/piece';

/** A grainline keeps only the ends of `points`, and a line that is no polygon stays open. */
export function createLine(kind: LineKind, points: readonly PathPoint[], closed: boolean): Line {
  const id = createId();
  if (kind === 'grainline') {
    const ends = [points[0], points[points.length - 1]].map((end) => toPathPoint(end, false));
    return { id, kind, points: ends, closed: false };
  }
  return { id, kind, points, closed: closed && points.length >= MIN_OUTLINE_POINT_COUNT };
}

export function createMark(kind: MarkKind, { x, y }: Point, angleDeg = 0): Mark {
  return { id: createId(), kind, x, y, angleDeg: normalizeDegrees(angleDeg), text: null };
}
