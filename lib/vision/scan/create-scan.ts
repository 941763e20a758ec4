import type { Skia } from '@shopify/react-native-skia/lib/commonjs/skia/types';

import { yieldToEventLoop } from '@/lib/async';
import { flattenPath } from '@/lib/geometry/path';
import { isPointInPolygon } from '@/lib/geometry/polygon';
import { refinePiece } from '@/lib/vision/edges/refine-piece';
import type { PlaneView } from '@/lib/vision/image/plane-view';
import { type Segmentation, segmentAtPoint } from '@/lib/vision/segmentation/segment-image';
import { isPieceSized } from '@/lib/vision/segmentation/shape-measures';
import type { Point } from '@/types/geometry';
import type { DetectedPiece, Scan, ScanOptions, ScanStage } from '@/types/vision';

import type { CalibratedView } from './calibrate-view';
import { rectifyOverview, rectifyPiece } from './rectify';

/** Keeps a piece of exactly the minimum size that measures slightly small. */
const MEASURED_SIZE_TOLERANCE = 0.97;

/** Reports `stage`, and yields so that the screen can show it before the work starts. */
export async function startStage(
  stage: ScanStage,
  { onStage, signal }: ScanOptions,
): Promise<void> {
  onStage?.(stage);
  await yieldToEventLoop(signal);
}

async function detectPieceAt(
  view: PlaneView,
  knownPieces: readonly DetectedPiece[],
  point: Point,
): Promise<DetectedPiece | null> {
  const knownOutlines = knownPieces.map(({ outline }) => flattenPath(outline, true));
  if (knownOutlines.some((known) => isPointInPolygon(point, known))) return null;
  const outline = await segmentAtPoint(view, point);
  if (!outline) return null;
  const isSurface = knownOutlines.some((known) =>
    known.every((vertex) => isPointInPolygon(vertex, outline)),
  );
  return isSurface ? null : refinePiece(view.image.readPixels(), view.mapping, outline);
}

/** Measures the segmented pieces at full resolution. Disposing the scan disposes `view.image`. */
export async function createScan(
  skia: Skia,
  view: CalibratedView,
  { outlines, hasCutOffPiece }: Segmentation,
  options: ScanOptions,
): Promise<Scan> {
  await startStage('refining', options);
  const pieces: DetectedPiece[] = [];
  for (const outline of outlines) {
    const piece = refinePiece(view.image.readPixels(), view.mapping, outline);
    if (isPieceSized(flattenPath(piece.outline, true), MEASURED_SIZE_TOLERANCE)) pieces.push(piece);
    await yieldToEventLoop(options.signal);
  }
  return {
    pieces,
    hasCutOffPiece,
    scaleSource: view.scaleSource,
    grid: view.grid,
    rectifyOverview: (signal) => rectifyOverview(skia, view, signal),
    rectifyPiece: (outline, signal) => rectifyPiece(skia, view, outline, signal),
    detectPieceAt: (point) => detectPieceAt(view, pieces, point),
    dispose: view.image.dispose,
  };
}
