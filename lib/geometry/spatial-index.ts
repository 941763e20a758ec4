import Flatbush from 'flatbush';

import type { Bounds } from '@/types/geometry';

/** Returns an R-tree whose queries give indices into `boundsList`, which must not be empty. */
export function createSpatialIndex(boundsList: readonly Bounds[]): Flatbush {
  const spatialIndex = new Flatbush(boundsList.length);
  for (const { minX, minY, maxX, maxY } of boundsList) spatialIndex.add(minX, minY, maxX, maxY);
  spatialIndex.finish();
  return spatialIndex;
}
