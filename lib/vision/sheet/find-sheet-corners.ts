import { greatest, least, median } from 'd3-array';

import { getDistance, interpolatePoints } from '@/lib/geometry/point';
import { getArea, getCentroid, getSignedArea } from '@/lib/geometry/polygon';
import { type RgbaImage, sampleColor } from '@/lib/vision/image/rgba-image';
import type { Point, Quadrilateral } from '@/types/geometry';

import { estimateAspectRatio, orderSheetCorners } from './order-sheet-corners';
import { refineCorners } from './refine-corners';

/** A4 and Letter. */
const SHEET_ASPECT_RATIOS = [297 / 210, 11 / 8.5];

/** Allows for curled paper and an unknown focal length. */
const MAX_ASPECT_ERROR = 0.08;

/** A region's area over its quadrilateral's. Something that lies across an edge takes a part out. */
const MIN_FILL_RATIO = 0.8;
const MAX_FILL_RATIO = 1.1;

/** White paper's darkest channel, in dim and warm light: in grey levels, and over its lightest. */
const MIN_PAPER_LEVEL = 80;
const MIN_PAPER_NEUTRALITY = 0.6;

/** From each corner towards the centre, which may have something lying on it. */
const COLOR_SAMPLE_FRACTIONS = [0.1, 0.3, 0.5];

/** Finds the four points of `region` that enclose the most area, by coordinate ascent. */
function findExtremeCorners(region: readonly Point[]): Point[] {
  const findFarthest = (origin: Point): Point =>
    greatest(region, (point) => getDistance(origin, point)) ?? origin;
  const findOtherDiagonal = ([start, end]: Point[]): Point[] =>
    [1, -1].map(
      (sign) => greatest(region, (point) => sign * getSignedArea([start, end, point])) ?? start,
    );
  const corner = findFarthest(getCentroid(region));
  const diagonal = findOtherDiagonal(findOtherDiagonal([corner, getCentroid(region)]));
  return [...diagonal, ...findOtherDiagonal(diagonal)];
}

function isPaperColored(pixels: RgbaImage, corners: Quadrilateral): boolean {
  const center = getCentroid(corners);
  const colors = corners.flatMap((corner) =>
    COLOR_SAMPLE_FRACTIONS.map((fraction) => {
      const { x, y } = interpolatePoints(corner, center, fraction);
      const color = new Float32Array(3);
      sampleColor(pixels, x, y, color, 0);
      return color;
    }),
  );
  const darkestLevel = median(colors, (color) => Math.min(...color)) ?? 0;
  const lightestLevel = median(colors, (color) => Math.max(...color)) ?? 0;
  return darkestLevel >= Math.max(MIN_PAPER_LEVEL, MIN_PAPER_NEUTRALITY * lightestLevel);
}

function fitSheet(pixels: RgbaImage, region: readonly Point[]): Quadrilateral | null {
  const corners = orderSheetCorners(findExtremeCorners(region), pixels);
  if (!corners || !isPaperColored(pixels, corners)) return null;
  const fillRatio = getArea(region) / getArea(corners);
  if (fillRatio < MIN_FILL_RATIO || fillRatio > MAX_FILL_RATIO) return null;
  return orderSheetCorners(refineCorners(pixels, corners), pixels);
}

/**
 * Returns the corners of whichever of `regions`, rough polygons in pixels, is most like a white A4
 * or Letter sheet: clockwise, a long side first. Returns null if none is.
 */
export function findSheetCorners(
  pixels: RgbaImage,
  regions: readonly (readonly Point[])[],
): Quadrilateral | null {
  const getAspectError = (corners: Quadrilateral): number => {
    const aspectRatio = estimateAspectRatio(corners, pixels);
    return Math.min(...SHEET_ASPECT_RATIOS.map((ratio) => Math.abs(aspectRatio / ratio - 1)));
  };
  const sheets = regions
    .map((region) => fitSheet(pixels, region))
    .filter((sheet) => sheet !== null);
  const likeliest = least(sheets, getAspectError);
  return likeliest && getAspectError(likeliest) <= MAX_ASPECT_ERROR ? likeliest : null;
}
