import { MAX_MARK_DISTANCE_MM, MIN_LINE_POINT_COUNT } from '@/constants/limits';
import { getDistance } from '@/lib/geometry/point';
import { memoizeByIdentity } from '@/lib/memoize';
import { createLine } from '@/lib/piece/create';
import { snapNotch } from '@/lib/piece/notch';
import type { PathPoint } from '@/types/geometry';
import type { Line, LineKind, Mark, PieceShape } from '@/types/piece';

import { endStroke } from './stroke';
import type { Trace, TracePath } from './trace';
import { trimOvershoot } from './trim-overshoot';

function createLines(kind: LineKind, paths: readonly TracePath[]): Line[] {
  return paths
    .filter(({ points }) => points.length >= MIN_LINE_POINT_COUNT)
    .map(({ points, closed }) => createLine(kind, points, closed));
}

/** A distant notch belongs to an edge that has not been traced yet, so it stays where it is. */
function attachNotch(notch: Mark, outline: readonly PathPoint[]): Mark {
  const snapped = snapNotch(notch, outline);
  return getDistance(notch, snapped) <= MAX_MARK_DISTANCE_MM ? snapped : notch;
}

/** Returns what has been traced so far, in the plane frame, with the outline closed. */
export const getTraceShape = memoizeByIdentity((trace: Trace): PieceShape => {
  const { outline: path, seam, finishedSeams, grainline, marks } = endStroke(trace);
  const outline = path.closed ? path.points : trimOvershoot(path.points);
  return {
    outline,
    lines: [
      ...createLines('seam', [...finishedSeams, seam]),
      ...createLines('grainline', [grainline]),
    ],
    marks: marks.map((mark) => (mark.kind === 'notch' ? attachNotch(mark, outline) : mark)),
    image: null,
  };
});
