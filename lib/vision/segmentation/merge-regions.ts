import { least } from 'd3-array';
import FlatQueue from 'flatqueue';

import { getColorMagnitude } from './log-color';
import { getColorDistance, getTextureContrast } from './region-color';
import {
  type Boundary,
  forEachBoundary,
  type Region,
  type RegionGraph,
  removeBoundary,
} from './region-graph';

/** The contrast that texture gives by chance to a boundary one pixel long. */
const TEXTURE_CONTRAST = 0.25;

/** A larger difference between superpixels counts as a step even if the edge is blurred or frayed. */
const MAX_RAMP_DIFFERENCE = 0.12;

/**
 * Returns the part of a difference that is a step. Across a ramp, such as a penumbra or glare, the
 * narrow difference is half the wide one; beside a thin line the wide difference is 0.
 */
function getStepHeight(wide: number, narrow: number): number {
  const height = 2 * narrow - wide;
  if (height * wide <= 0) return 0;
  return height * height < wide * wide ? height : wide;
}

/** Returns the mean step across `boundary`. The mean is signed, so texture cancels out. */
function getMeanStep(boundary: Boundary): number {
  const red = getStepHeight(boundary.wideRed, boundary.narrowRed);
  const green = getStepHeight(boundary.wideGreen, boundary.narrowGreen);
  const blue = getStepHeight(boundary.wideBlue, boundary.narrowBlue);
  return getColorMagnitude(red, green, blue) / boundary.lengthPx;
}

function getWideDifference({ wideRed, wideGreen, wideBlue, lengthPx }: Boundary): number {
  return getColorMagnitude(wideRed, wideGreen, wideBlue) / lengthPx;
}

/**
 * Agglomerative clustering: removes boundaries, the faintest first, until each one either exceeds
 * `minContrast` or belongs to one of `protectedRegions`.
 */
export function mergeWeakBoundaries(
  graph: RegionGraph,
  minContrast: number,
  protectedRegions?: ReadonlySet<Region>,
): void {
  const queue = new FlatQueue<{ boundary: Boundary; lengthPx: number }>();
  const enqueueIfWeak = (boundary: Boundary): void => {
    const { first, second, lengthPx } = boundary;
    if (protectedRegions?.has(first) || protectedRegions?.has(second)) return;
    const difference = getWideDifference(boundary);
    const contrast = Math.max(getMeanStep(boundary), difference - MAX_RAMP_DIFFERENCE);
    // Between two textured regions, a step as large as their texture's arises by chance.
    const texture = Math.min(getTextureContrast(first), getTextureContrast(second));
    if (contrast < minContrast + texture + TEXTURE_CONTRAST / Math.sqrt(lengthPx)) {
      queue.push({ boundary, lengthPx }, contrast + difference);
    }
  };
  forEachBoundary(graph, enqueueIfWeak);
  for (let entry = queue.pop(); entry; entry = queue.pop()) {
    const isCurrent = entry.lengthPx === entry.boundary.lengthPx;
    if (isCurrent) removeBoundary(graph, entry.boundary, enqueueIfWeak);
  }
}

export function getMeanWidthPx(region: Region): number {
  return (2 * region.areaPx) / region.perimeterPx;
}

/**
 * Merges each region, the thinnest first, into its most similar neighbour, provided that their
 * colours differ by less than `getMaxDifference(region)`.
 */
export function mergeFragments(
  graph: RegionGraph,
  getMaxDifference: (region: Region) => number,
): void {
  const queue = new FlatQueue<Region>();
  const enqueue = (region: Region): void => queue.push(region, getMeanWidthPx(region));
  graph.regions.forEach(enqueue);
  for (let region = queue.pop(); region; region = queue.pop()) {
    if (!graph.regions.has(region)) continue;
    const maxDifference = getMaxDifference(region);
    if (maxDifference === 0) continue;
    // A sliver of table between a piece and the image border must not make the piece cut off.
    const isOnBorder = region.borderLengthPx > 0;
    const candidates = [...region.boundaries.values()].filter(
      ({ first, second }) => !isOnBorder || (first.borderLengthPx > 0 && second.borderLengthPx > 0),
    );
    const weakest = least(
      candidates,
      (boundary) => getWideDifference(boundary) / Math.sqrt(boundary.lengthPx),
    );
    if (!weakest) continue;
    const neighbor = weakest.first === region ? weakest.second : weakest.first;
    if (getColorDistance(region, neighbor) < maxDifference + 2 * getTextureContrast(neighbor)) {
      enqueue(removeBoundary(graph, weakest));
    }
  }
}
