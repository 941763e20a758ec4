import { getBoundsCenter } from '@/lib/geometry/bounds';
import { memoizeByIdentity } from '@/lib/memoize';
import type { PathPoint } from '@/types/geometry';

import { approximatePath } from './approximate-path';
import { getOutlineBounds } from './measure';

/** As much of an outline as a gesture needs. Every point of it is copied to the UI thread. */
export const getHitGeometry = memoizeByIdentity((outline: readonly PathPoint[]) => {
  const bounds = getOutlineBounds(outline);
  return {
    polygon: approximatePath(outline, true),
    topCenter: { x: getBoundsCenter(bounds).x, y: bounds.minY },
  };
});
