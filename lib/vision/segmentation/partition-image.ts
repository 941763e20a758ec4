import { yieldToEventLoop } from '@/lib/async';
import { createScaling } from '@/lib/geometry/affine';
import { toHomography } from '@/lib/geometry/homography';
import type { Point } from '@/types/geometry';


import { getMeanWidthPx, mergeFragments, mergeWeakBoundaries } from './merge-regions';
import { createRegionGraph, type Region, type RegionGraph } from './region-graph';
import { getEquivalentWidth, MIN_PIECE_AREA_MM2, MIN_PIECE_WIDTH_MM } from './shape-tests';
import { computeSuperpixels } from './superpixels';
import { smoothContour, traceContour } from './trace-contour';
import type { SourceImage } from '../image/source-image';
import {
  getMmPerPixel,
  mapImageToPlane,
  type PlaneMapping,
  rescaleMapping,
} from '../mapping/plane-mapping';

/** A region thinner than either of these is print, a cord or a contact shadow. */
const MIN_REGION_WIDTH_MM = 4;
const MIN_REGION_WIDTH_PX = 2;

/** The colour difference of a knot, a stain or a crease from the surface that it is part of. */
const MAX_BLEMISH_DIFFERENCE = 0.3;

/** A region is coarse, so it is held to this fraction of a piece's smallest dimensions. */
export const COARSE_SIZE_TOLERANCE = 0.85;

/** A reduced copy of an image, divided into regions of one surface each. */
export interface Partition {
  graph: RegionGraph;
  /** Graph pixels for each pixel of the source image. */
  scale: number;
  /** Between graph pixels and the plane. */
  mapping: PlaneMapping;
  mmPerPx: number;
}

export interface PartitionOptions {
  /** The size of the reduced copy, to which the running time is proportional. */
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
  return smoothContour(contour, 1).map((point) => mapImageToPlane(mapping, point));
}

/** Returns the outer contour of `region` in plane millimetres. */
export function traceOutline(partition: Partition, region: Region): Point[] {
  return mapContourToPlane(partition, traceContour(partition.graph, region));
}

/** Divides `image` along its sharp edges only, so that soft shadows and glare divide nothing. */
export async function partitionImage(
  image: SourceImage,
  imageMapping: PlaneMapping,
  { pixelCount, minContrast, signal }: PartitionOptions,
): Promise<Partition> {
  const scale = Math.min(1, Math.sqrt(pixelCount / (image.width * image.height)));
  const width = Math.floor(image.width * scale);
  const height = Math.floor(image.height * scale);
  const mapping = rescaleMapping(imageMapping, scale);
  const mmPerPx = getMmPerPixel(mapping, { x: width / 2, y: height / 2 });
  const pixels = image.readWarped(toHomography(createScaling(scale)), { width, height });
  await yieldToEventLoop(signal);
  const superpixels = computeSuperpixels(pixels);
  await yieldToEventLoop(signal);
  const graph = createRegionGraph(pixels, superpixels);
  await yieldToEventLoop(signal);

  const partition = { graph, scale, mapping, mmPerPx };
  const minWidthPx = Math.max(MIN_REGION_WIDTH_PX, MIN_REGION_WIDTH_MM / mmPerPx);
  mergeWeakBoundaries(graph, minContrast);
  mergeFragments(graph, (region) => {
    if (getMeanWidthPx(region) < minWidthPx) return Infinity;
    return isFragment(partition, region) ? MAX_BLEMISH_DIFFERENCE : 0;
  });
  mergeWeakBoundaries(graph, minContrast);
  return partition;
}
