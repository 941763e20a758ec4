import type { ClassifiedRegions } from './classify-regions';
import { getColorDistance, getTextureContrast, hasSamePattern } from './region-color';
import { getNeighbors, isLyingOn, type Region } from './region-graph';

const MAX_REPEAT_COLOR_DISTANCE = 0.25;
const MIN_REPEAT_COUNT = 8;

/** Up to this many squares of a checked cloth can merge into one region. */
const MAX_CLUSTER_SIZE = 16;

/** Between nearby squares, in perspective. */
const MAX_AREA_DIFFERENCE = 0.15;

/** Whether `region` is part of a pattern that repeats across the background, such as a check. */
export function isMotif(
  { partition, background, matRegions }: ClassifiedRegions,
  region: Region,
): boolean {
  if (matRegions.some((mat) => isLyingOn(region, mat))) return false;
  if (
    getNeighbors(region).some(
      (surface) =>
        background.has(surface) &&
        surface.areaPx > region.areaPx &&
        hasSamePattern(region, surface),
    )
  ) {
    return true;
  }

  const maxColorDistance = MAX_REPEAT_COLOR_DISTANCE + getTextureContrast(region);
  const repeats = [...partition.graph.regions].filter((other) => {
    const isRepeatSized = background.has(other)
      ? other.areaPx * MAX_CLUSTER_SIZE > region.areaPx
      : Math.abs(other.areaPx / region.areaPx - 1) < MAX_AREA_DIFFERENCE;
    return isRepeatSized && getColorDistance(region, other) < maxColorDistance;
  });
  return repeats.length >= MIN_REPEAT_COUNT;
}
