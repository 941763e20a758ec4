import { flattenPath } from '@/lib/geometry/path';
import { memoizeByIdentity } from '@/lib/memoize';
import type { PathPoint } from '@/types/geometry';
import type { Line } from '@/types/piece';

export const flattenLine = memoizeByIdentity(({ points, closed }: Line): readonly PathPoint[] =>
  flattenPath(points, closed),
);
