import { least } from 'd3-array';

import { getArea, isPointInPolygon } from '@/lib/geometry/polygon';
import type { PlaneView } from '@/lib/vision/image/plane-view';
import { mapPlaneToImage } from '@/lib/vision/mapping/plane-mapping';
import type { Point } from '@/types/geometry';

import { classifyRegions } from './classify-regions';
import { tracePieceOutlines } from './piece-outline';
import { findCutOffPieces, isPartOf, selectPieces } from './select-pieces';
import { isPieceSized } from './shape-measures';
import { traceContour } from './trace-contour';

/** Resolves a gap of 10 mm between pieces in a view 1.5 m long. */
export const CAPTURE_PIXEL_COUNT = 240_000;

/** Fits the live contour's time limit on an engine without a JIT. */
export const LIVE_PIXEL_COUNT = 28_000;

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

/** Finds the pieces in `view`, on a copy of at most `pixelCount` pixels. */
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

  // Near a cut-off piece, a disc is one of its weights.
  const wholePieces = pieces.filter(
    (piece) =>
      !cutOffPieces.some(
        (other) => regions.discs.has(piece) || isPartOf(regions.partition, piece, other),
      ),
  );
  return {
    outlines: tracePieceOutlines(regions, wholePieces),
    hasCutOffPiece: cutOffPieces.length > 0,
  };
}

/** Returns the coarse outline of the object around the plane point `point`, if there is one. */
export async function segmentAtPoint(view: PlaneView, point: Point): Promise<Point[] | null> {
  for (const minContrast of TAPPED_EDGE_CONTRASTS) {
    const regions = await classifyRegions(view, {
      pixelCount: CAPTURE_PIXEL_COUNT,
      minContrast,
    });
    const { partition, matRegions, discs } = regions;
    const candidates = [...partition.graph.regions]
      .filter((region) => region.borderLengthPx === 0 && !matRegions.includes(region))
      .filter((region) =>
        isPointInPolygon(
          mapPlaneToImage(partition.mapping, point),
          traceContour(partition.graph, region),
        ),
      )
      .flatMap((region) =>
        tracePieceOutlines(regions, [region]).map((outline) => ({ region, outline })),
      )
      .filter(
        ({ outline }) =>
          isPointInPolygon(point, outline) && isPieceSized(outline, TAPPED_SIZE_TOLERANCE),
      );
    // The innermost object, unless that is a weight.
    const outline = least(candidates, (candidate) =>
      discs.has(candidate.region) ? Infinity : getArea(candidate.outline),
    )?.outline;
    if (outline) return outline;
  }
  return null;
}
