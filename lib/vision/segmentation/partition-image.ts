import { yieldToEventLoop } from '@/lib/async';
import { createScaling } from '@/lib/geometry/affine';
import { toHomography } from '@/lib/geometry/homography';
import { blurRing } from '@/lib/geometry/moving-average';
import { clamp } from '@/lib/geometry/scalar';
import type { PlaneView } from '@/lib/vision/image/plane-view';
import type { RgbaImage } from '@/lib/vision/image/rgba-image';
import {
  getMmPerPixel,
  mapImageToPlane,
  type PlaneMapping,
  rescaleMapping,
} from '@/lib/vision/mapping/plane-mapping';
import type { Point } from '@/types/geometry';

import { createRegionGraph } from './create-region-graph';
import { mergeSoftEdges } from './edge-profile';
import { getMeanWidthPx, mergeFragments, mergeWeakBoundaries } from './merge-regions';
import type { Region, RegionGraph } from './region-graph';
import { getEquivalentWidth, MIN_PIECE_AREA_MM2, MIN_PIECE_WIDTH_MM } from './shape-measures';
import { detachFromBorder } from './split-contacts';
import { suppressLines } from './suppress-lines';
import { traceContour } from './trace-contour';

/** A mat's line is thinner than one such pixel, and a 10 mm gap between pieces is a superpixel wide. */
const PREFERRED_MM_PER_PX = 1.5;

/** Keeps enough detail in a close view. */
const MIN_PIXEL_COUNT = 60_000;

/** A region thinner than either of these is print, a cord or a contact shadow. */
const MIN_REGION_WIDTH_MM = 4;
const MIN_REGION_WIDTH_PX = 2;

/** The colour difference of a knot, a stain or a crease from the surface that it is part of. */
const MAX_BLEMISH_DIFFERENCE = 0.3;

/** Two rounded objects that touch appear joined over this length. */
export const MAX_BORDER_CONTACT_MM = 50;

/** A region is coarse, so it is held to this fraction of a piece's smallest dimensions. */
export const COARSE_SIZE_TOLERANCE = 0.85;

/** A reduced copy of an image, divided into regions of one surface each. */
export interface Partition {
  graph: RegionGraph;
  pixels: RgbaImage;
  /** Graph pixels for each pixel of the source image. */
  scale: number;
  /** Between graph pixels and the plane. */
  mapping: PlaneMapping;
  mmPerPx: number;
}

export interface PartitionOptions {
  /** The greatest size of the reduced copy, to which the running time is proportional. */
  pixelCount: number;
  /** The faintest step that separates two regions. */
  minContrast: number;
  signal?: AbortSignal;
}

export function isFragment({ mmPerPx }: Partition, { areaPx, perimeterPx }: Region): boolean {
  const toleratedMmPerPx = mmPerPx / COARSE_SIZE_TOLERANCE;
  // Pixel sides overstate the length of a diagonal edge by √2.
  const widthPx = getEquivalentWidth(areaPx, perimeterPx / Math.SQRT2);
  return (
    areaPx * toleratedMmPerPx ** 2 < MIN_PIECE_AREA_MM2 ||
    widthPx * toleratedMmPerPx < MIN_PIECE_WIDTH_MM
  );
}

export function mapContourToPlane({ mapping }: Partition, contour: readonly Point[]): Point[] {
  return blurRing(contour, 1).map((point) => mapImageToPlane(mapping, point));
}

/** Returns the outer contour of `region` in plane millimetres. */
export function traceOutline(partition: Partition, region: Region): Point[] {
  return mapContourToPlane(partition, traceContour(partition.graph, region));
}

/** Divides `image` along its sharp edges only, so that soft shadows and glare divide nothing. */
export async function partitionImage(
  { image, mapping: imageMapping }: PlaneView,
  { pixelCount, minContrast, signal }: PartitionOptions,
): Promise<Partition> {
  const sourceMmPerPx = getMmPerPixel(imageMapping, { x: image.width / 2, y: image.height / 2 });
  const getScale = (count: number): number =>
    Math.min(1, Math.sqrt(count / (image.width * image.height)));
  const scale = clamp(
    sourceMmPerPx / PREFERRED_MM_PER_PX,
    getScale(MIN_PIXEL_COUNT),
    getScale(pixelCount),
  );
  const width = Math.floor(image.width * scale);
  const height = Math.floor(image.height * scale);
  const mapping = rescaleMapping(imageMapping, scale);
  const mmPerPx = sourceMmPerPx / scale;
  const pixels = image.readWarped(toHomography(createScaling(scale)), { width, height });
  suppressLines(pixels);
  await yieldToEventLoop(signal);
  const graph = createRegionGraph(pixels, minContrast);
  await yieldToEventLoop(signal);

  const partition = { graph, pixels, scale, mapping, mmPerPx };
  const minWidthPx = Math.max(MIN_REGION_WIDTH_PX, MIN_REGION_WIDTH_MM / mmPerPx);
  mergeWeakBoundaries(graph, minContrast);
  mergeFragments(graph, (region) => {
    if (getMeanWidthPx(region) < minWidthPx) return Infinity;
    return isFragment(partition, region) ? MAX_BLEMISH_DIFFERENCE : 0;
  });
  mergeWeakBoundaries(graph, minContrast);
  mergeSoftEdges(graph, pixels);
  for (const region of graph.regions) {
    detachFromBorder(graph, region, MAX_BORDER_CONTACT_MM / mmPerPx);
  }
  return partition;
}
