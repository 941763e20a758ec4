import { getPathSegment } from '@/lib/geometry/path';
import { formatSegment, joinPathData } from '@/lib/geometry/path-data';
import { getSegmentCount } from '@/lib/geometry/polyline';
import { memoizeByIdentity } from '@/lib/memoize';
import type { PathPoint } from '@/types/geometry';

import type { TracePath } from './trace';

/** A segment's shape depends on the two points after its start. */
const LOOKAHEAD_POINT_COUNT = 2;

interface FormattedPath {
  points: readonly PathPoint[];
  /** One for each segment. */
  commands: string[];
}

/** The version of a path that was formatted last. A path keeps its first point as it grows. */
const getPreviousVersion = memoizeByIdentity<PathPoint, FormattedPath>(() => ({
  points: [],
  commands: [],
}));

function getCommonPrefixLength(first: readonly PathPoint[], second: readonly PathPoint[]): number {
  const maxLength = Math.min(first.length, second.length);
  let length = 0;
  while (length < maxLength && first[length] === second[length]) length++;
  return length;
}

/** Like `formatPathData`, but formats only the segments that a tap or a sample has changed. */
export const getTracePathData = memoizeByIdentity(({ points, closed }: TracePath): string => {
  if (points.length === 0) return '';
  const version = getPreviousVersion(points[0]);
  const reusableCount = getCommonPrefixLength(points, version.points) - LOOKAHEAD_POINT_COUNT;
  const commands = version.commands.slice(0, Math.max(0, reusableCount));
  const formatCommand = (index: number): string =>
    formatSegment(getPathSegment(points, closed, index));

  // Closing or reopening a path also changes its first segment.
  if (commands.length > 0) commands[0] = formatCommand(0);
  const segmentCount = getSegmentCount(points, closed);
  while (commands.length < segmentCount) commands.push(formatCommand(commands.length));

  version.points = points;
  version.commands = commands;
  return joinPathData(points[0], commands, closed);
});
