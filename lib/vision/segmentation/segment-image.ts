import { least } from 'd3-array';

import { yieldToEventLoop } from '@/lib/async';
import { getArea, isPointInPolygon } from '@/lib/geometry/polygon';
import type { Point } from '@/types/geometry';


import { assembleObjects } from './assemble-objects';
import { findBackground, mergeTexture } from './find-background';
import { findGridRegion, findMatRegions } from './find-mat';
import { findRuledRegion } from './find-ruled-region';
import { partitionImage, type PartitionOptions } from './partition-image';
import { tracePieceOutline } from './piece-outline';
import { isSameMaterial } from './region-color';
import { type ClassifiedRegions, findCutOffPieces, findDiscs, selectPieces } from './select-pieces';
import { isPieceSized } from './shape-tests';
import type { SourceImage } from '../image/source-image';
import type { PlaneMapping } from '../mapping/plane-mapping';

/** Resolves a gap of 10 mm between pieces in a view 1.5 m long. */
export const CAPTURE_PIXEL_COUNT = 200_000;
export const LIVE_PIXEL_COUNT = 40_000;

/** White paper on a pale table has at least this contrast. */
const MIN_EDGE_CONTRAST = 0.07;

/** A tap says that a piece is there, so it may be fainter and smaller than one found unaided. */
const TAPPED_EDGE_CONTRASTS = [MIN_EDGE_CONTRAST, 0.03];
const TAPPED_SIZE_TOLERANCE = 0.4;

/** An image of the plane. */
export interface PlaneView {
  image: SourceImage;
  mapping: PlaneMapping;
  /** The crossings of the mat's grid in image pixels, if one was fitted. */
  crossings?: readonly Point[];
}

export interface Segmentation {
  /** Coarse outlines of the whole pieces in plane millimetres, the largest first. */
  outlines: Point[][];
  hasCutOffPiece: boolean;
}

async function classifyRegions(
  { image, mapping, crossings }: PlaneView,
  options: PartitionOptions,
): Promise<ClassifiedRegions> {
  const partition = await partitionImage(image, mapping, options);
  await yieldToEventLoop(options.signal);
  mergeTexture(partition);
  const gridRegion = crossings
    ? findGridRegion(partition, crossings)
    : findRuledRegion(partition, image.readPixels());
  const matRegions = gridRegion ? findMatRegions(partition, gridRegion) : [];
  const discs = findDiscs(partition);
  const background = findBackground(partition, matRegions, discs);
  assembleObjects(partition.graph, background, discs);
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
  // A hard shadow or a fold can separate part of a cut-off piece from the image border.
  const wholePieces = pieces.filter(
    (piece) =>
      !cutOffPieces.some((other) => piece.boundaries.has(other) && isSameMaterial(piece, other)),
  );
  return {
    outlines: wholePieces.map((piece) =>
      tracePieceOutline(regions.partition, piece, regions.background),
    ),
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
      .map((region) => tracePieceOutline(partition, region, background))
      .filter(
        (outline) =>
          isPointInPolygon(point, outline) && isPieceSized(outline, TAPPED_SIZE_TOLERANCE),
      );
    const outline = least(outlines, getArea);
    if (outline) return outline;
  }
  return null;
}
