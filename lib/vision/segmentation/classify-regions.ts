import { greatest } from 'd3-array';
import { polygonContains, polygonHull } from 'd3-polygon';
import simplify from 'simplify-js';

import { yieldToEventLoop } from '@/lib/async';
import { getCentroid } from '@/lib/geometry/polygon';
import type { PlaneView } from '@/lib/vision/image/plane-view';

import { assembleObjects } from './assemble-objects';
import { findBackground, findShadows, mergeTexture } from './find-background';
import { findMatRegions } from './find-mat';
import { findDiscs } from './find-weights';
import { type Partition, partitionImage, type PartitionOptions } from './partition-image';
import type { Region, RegionGraph } from './region-graph';
import { traceContour } from './trace-contour';

const HULL_TOLERANCE_PX = 4;

/** A partition in which each region outside `background` is one object. */
export interface ClassifiedRegions {
  partition: Partition;
  /** What the pieces lie on, including `matRegions`. */
  surfaces: ReadonlySet<Region>;
  /** `surfaces`, and the shadows that objects cast on them. */
  background: ReadonlySet<Region>;
  matRegions: readonly Region[];
  discs: ReadonlySet<Region>;
  /** False for every region if there is no mat. */
  isBesideMat: (region: Region) => boolean;
}

/** Of the regions that have the mat's colour, only those that the largest object borders are surely mat. */
function findMatHull(
  graph: RegionGraph,
  matRegions: readonly Region[],
  background: ReadonlySet<Region>,
): [number, number][] | null {
  const objects = [...graph.regions].filter((region) => !background.has(region));
  const largestObject = greatest(objects, ({ areaPx }) => areaPx);
  const corners = matRegions
    .filter((region, index) => index === 0 || largestObject?.boundaries.has(region))
    .flatMap((region) => simplify(traceContour(graph, region), HULL_TOLERANCE_PX));
  return polygonHull(corners.map(({ x, y }) => [x, y]));
}

export async function classifyRegions(
  view: PlaneView,
  options: PartitionOptions,
): Promise<ClassifiedRegions> {
  const partition = await partitionImage(view, options);
  const { graph } = partition;
  await yieldToEventLoop(options.signal);
  mergeTexture(partition);
  const discs = findDiscs(partition);
  // A weight can have the colour of the mat.
  const matRegions = findMatRegions(partition, view).filter((region) => !discs.has(region));
  const surfaces = findBackground(partition, matRegions, discs);
  const shadows = findShadows(partition, surfaces, discs);
  const background = new Set([...surfaces, ...shadows]);
  assembleObjects(partition, background, discs);

  const matHull = findMatHull(graph, matRegions, background);
  const isBesideMat = (region: Region): boolean => {
    if (!matHull) return false;
    const { x, y } = getCentroid(traceContour(graph, region));
    return !polygonContains(matHull, [x, y]);
  };
  return { partition, surfaces, background, matRegions, discs, isBesideMat };
}
