import { least } from 'd3-array';

import { yieldToEventLoop } from '@/lib/async';
import { getArea, isPointInPolygon } from '@/lib/geometry/polygon';
import type { PlaneView } from '@/lib/vision/image/plane-view';
import type { Point } from '@/types/geometry';

import { assembleObjects } from './assemble-objects';
import { findBackground, mergeTexture } from './find-background';
import { findMatRegions } from './find-mat';
import { partitionImage, type PartitionOptions } from './partition-image';
import { tracePieceOutlines } from './piece-outline';
import {
  type ClassifiedRegions,
  findCutOffPieces,
  findDiscs,
  isPartOf,
  selectPieces,
} from './select-pieces';
import { isPieceSized } from './shape-tests';

/** Resolves a gap of 10 mm between pieces in a view 1.5 m long. */
export const CAPTURE_PIXEL_COUNT = 240_000;
export const LIVE_PIXEL_COUNT = 36_000;

/** White paper on a pale table has at least this contrast. */
const MIN_EDGE_CONTRAST = 0.07;

/** A tap says that a piece is there, so it may be fainter and smaller than one found unaided. */
const TAPPED_EDGE_CONTRASTS = [MIN_EDGE_CONTRAST, 0.03];
const TAPPED_SIZE_TOLERANCE = 0.4;

export interface Segmentation {
  /** Coarse outlines of the whole pieces in plane millimetres, the largest first. */
  outlines: Point[][];
  hasCutOffPiece: boolean;
}

async function classifyRegions(
  view: PlaneView,
  options: PartitionOptions,
): Promise<ClassifiedRegions> {
  const partition = await partitionImage(view, options);
  await yieldToEventLoop(options.signal);
  mergeTexture(partition);
  const matRegions = findMatRegions(partition, view);
  const discs = findDiscs(partition);
  const background = findBackground(partition, matRegions, discs);
  assembleObjects(partition, background, discs);
  return { partition, background, matRegions, discs };
}

/** Finds the pieces in `view`, in a time that is proportional to `pixelCount`. */
export async function segmentImage(
  view: PlaneView,
  pixelCount: number,
  signal?: AbortSignal,
): Promise<Segmentation> {
  const regions = await classifyRegions(view, {
    pixelCount,
    minContrast: MIN_EDGE_CONTRAST,
    signal,
  });
  const pieces = selectPieces(regions);
  const cutOffPieces = findCutOffPieces(regions, pieces);

  const wholePieces = pieces.filter(
    (piece) => !cutOffPieces.some((other) => isPartOf(regions.partition, piece, other)),
  );
  return {
    outlines: tracePieceOutlines(regions.partition, wholePieces, regions.background),
    hasCutOffPiece: cutOffPieces.length > 0,
  };
}

/** Returns the coarse outline of the object around the plane point `point`, if there is one. */
export async function segmentAtPoint(view: PlaneView, point: Point): Promise<Point[] | null> {
  for (const minContrast of TAPPED_EDGE_CONTRASTS) {
    const { partition, background, matRegions } = await classifyRegions(view, {
      pixelCount: CAPTURE_PIXEL_COUNT,
      minContrast,
    });
    const outlines = [...partition.graph.regions]
      .filter((region) => region.borderLengthPx === 0 && !matRegions.includes(region))
      .flatMap((region) => tracePieceOutlines(partition, [region], background))
      .filter(
        (outline) =>
          isPointInPolygon(point, outline) && isPieceSized(outline, TAPPED_SIZE_TOLERANCE),
      );
    const outline = least(outlines, getArea);
    if (outline) return outline;
  }
  return null;
}
