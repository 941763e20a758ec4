import { getCentroid } from '@/lib/geometry/polygon';
import type { RgbaImage } from '@/lib/vision/image/rgba-image';
import {
  getMmPerPixel,
  mapPlaneToImage,
  type PlaneMapping,
} from '@/lib/vision/mapping/plane-mapping';
import { findMarks } from '@/lib/vision/marks/find-marks';
import { vectorizeContour } from '@/lib/vision/vectorize/vectorize-contour';
import type { Point } from '@/types/geometry';
import type { DetectedPiece } from '@/types/vision';

import { traceEdge } from './trace-edge';

/**
 * Measures the outline and the marks of one piece in the full-resolution `image`. `coarseOutline` is
 * in plane millimetres, in either winding order, and within a few millimetres of the edge.
 */
export function refinePiece(
  image: RgbaImage,
  mapping: PlaneMapping,
  coarseOutline: readonly Point[],
): DetectedPiece {
  const mmPerPixel = getMmPerPixel(mapping, mapPlaneToImage(mapping, getCentroid(coarseOutline)));
  const view = { image, mapping, mmPerPixel };
  const edge = traceEdge(view, coarseOutline);
  return { outline: vectorizeContour(edge), ...findMarks(edge) };
}
