import { least } from 'd3-array';

import { getBoundsCorners } from '@/lib/geometry/bounds';
import { fitHomography } from '@/lib/geometry/homography';
import { getDirectionDeg, getDistance, interpolatePoints } from '@/lib/geometry/point';
import { getSignedArea } from '@/lib/geometry/polygon';
import { getPossibleCellShapes } from '@/lib/vision/mapping/cell-shape';
import type { Point, Quadrilateral, Size } from '@/types/geometry';

/** Of the photo's longer side. A bank card seen from 1 m is twice this. */
const MIN_SIDE_RATIO = 0.025;

/** A corner sharper than 20° or flatter than 160° leaves the perspective undetermined. */
const MIN_CORNER_SINE = 0.34;

/** Standard deviations: of the angle between hand-placed sides, and of people's zoom. */
const SKEW_DEVIATION_DEG = 1;
const ZOOM_DEVIATION_OCTAVES = 0.5;

const UNIT_SQUARE = getBoundsCorners({ minX: 0, minY: 0, maxX: 1, maxY: 1 });

/** Returns the real length of a photographed rectangle's first side over that of its second. */
export function estimateAspectRatio(corners: Quadrilateral, photoSizePx: Size): number {
  const likeliestShape = least(
    getPossibleCellShapes(fitHomography(UNIT_SQUARE, corners), photoSizePx),
    ({ skewDeg, zoomOctaves }) =>
      Math.hypot(skewDeg / SKEW_DEVIATION_DEG, zoomOctaves / ZOOM_DEVIATION_OCTAVES),
  );
  return likeliestShape?.aspectRatio ?? 1;
}

function sortClockwise(corners: readonly Point[]): Quadrilateral {
  const center = interpolatePoints(
    interpolatePoints(corners[0], corners[1], 0.5),
    interpolatePoints(corners[2], corners[3], 0.5),
    0.5,
  );
  const sorted = [...corners].sort(
    (first, second) => getDirectionDeg(center, first) - getDirectionDeg(center, second),
  );
  return [sorted[0], sorted[1], sorted[2], sorted[3]];
}

function isUsableQuadrilateral(corners: Quadrilateral, minSidePx: number): boolean {
  return corners.every((corner, index) => {
    const previous = corners[(index + 3) % 4];
    const next = corners[(index + 1) % 4];
    const sidePx = getDistance(corner, next);
    const cornerSine =
      (2 * getSignedArea([previous, corner, next])) / (getDistance(previous, corner) * sidePx);
    return sidePx >= minSidePx && cornerSine >= MIN_CORNER_SINE;
  });
}

/**
 * Orders a photographed rectangle's corners clockwise, a long side first. Returns null unless
 * `corners`, in any order, are four points that form a convex quadrilateral of a usable size.
 */
export function orderSheetCorners(
  corners: readonly Point[],
  photoSizePx: Size,
): Quadrilateral | null {
  if (corners.length !== 4) return null;
  const clockwise = sortClockwise(corners);
  const minSidePx = MIN_SIDE_RATIO * Math.max(photoSizePx.width, photoSizePx.height);
  if (!isUsableQuadrilateral(clockwise, minSidePx)) return null;
  if (estimateAspectRatio(clockwise, photoSizePx) >= 1) return clockwise;
  return [clockwise[1], clockwise[2], clockwise[3], clockwise[0]];
}
