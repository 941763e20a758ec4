import { composeAffine, createScaling, createTranslation } from '@/lib/geometry/affine';
import { getBounds, getBoundsCenter, getBoundsSize } from '@/lib/geometry/bounds';
import { formatPolylineData } from '@/lib/geometry/path-data';
import { approximatePath } from '@/lib/piece/approximate-path';
import { getPieceToWorld, type PlacedShape } from '@/lib/piece/placement';
import { transformPath } from '@/lib/piece/transform';
import { createTimeSlicer } from '@/lib/time-slicer';
import type { Point } from '@/types/geometry';

const LONG_SIDE_PX = 520;
const STROKE_WIDTH_PX = 4;
const MARGIN_PX = STROKE_WIDTH_PX;
const SIMPLIFICATION_TOLERANCE_PX = 0.4;
const FILL_COLOR = '#F4E7CB';
const STROKE_COLOR = '#1C1C1E';

/** The tolerance holds even if the piece fills the thumbnail. */
function getSimplifiedWorldPolygon(piece: PlacedShape): Point[] {
  const { width, height } = getBoundsSize(getBounds(piece.outline));
  const toleranceMm = (SIMPLIFICATION_TOLERANCE_PX * Math.max(width, height)) / LONG_SIDE_PX;
  return transformPath(approximatePath(piece.outline, true, toleranceMm), getPieceToWorld(piece));
}

/**
 * Draws the outlines of `pieces`, which must not be empty. The markup is kept to what every native
 * decoder supports: a pixel size, a view box at the origin and absolute line commands.
 */
export async function createThumbnailSvg(pieces: readonly PlacedShape[]): Promise<string> {
  const yieldIfDue = createTimeSlicer();
  const polygons: Point[][] = [];
  for (const piece of pieces) {
    await yieldIfDue();
    polygons.push(getSimplifiedWorldPolygon(piece));
  }

  const bounds = getBounds(polygons.flat());
  const center = getBoundsCenter(bounds);
  const sizeMm = getBoundsSize(bounds);
  const pxPerMm = (LONG_SIDE_PX - 2 * MARGIN_PX) / Math.max(sizeMm.width, sizeMm.height);
  const widthPx = Math.round(sizeMm.width * pxPerMm) + 2 * MARGIN_PX;
  const heightPx = Math.round(sizeMm.height * pxPerMm) + 2 * MARGIN_PX;
  const worldToThumbnail = composeAffine(
    createTranslation(-center.x, -center.y),
    createScaling(pxPerMm),
    createTranslation(widthPx / 2, heightPx / 2),
  );

  const paths = polygons.map(
    (polygon) =>
      `<path d="${formatPolylineData(transformPath(polygon, worldToThumbnail), true)}"/>`,
  );

  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}" viewBox="0 0 ${widthPx} ${heightPx}">`,
    `<g fill="${FILL_COLOR}" stroke="${STROKE_COLOR}" stroke-width="${STROKE_WIDTH_PX}" stroke-linejoin="round">`,
    ...paths,
    '</g>',
    '</svg>',
  ].join('\n');
}
