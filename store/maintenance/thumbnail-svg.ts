import simplify from 'simplify-js';

import {
  applyAffine,
  composeAffine,
  createScaling,
  createTranslation,
} from '@/lib/geometry/affine';
import { getBoundsCenter, getBoundsSize } from '@/lib/geometry/bounds';
import { formatPathData } from '@/lib/geometry/path-data';
import { flattenOutline } from '@/lib/piece/measure';
import { getLayoutBounds, getPieceToWorld, type PlacedShape } from '@/lib/piece/placement';

const LONG_SIDE_PX = 520;
const STROKE_WIDTH_PX = 4;
const MARGIN_PX = STROKE_WIDTH_PX;
const SIMPLIFICATION_TOLERANCE_PX = 0.4;
const FILL_COLOR = '#F4E7CB';
const STROKE_COLOR = '#1C1C1E';

/**
 * Draws the outlines of `pieces`, which must not be empty. The markup is kept to what every native
 * decoder supports: a pixel size, a view box at the origin and absolute line commands.
 */
export function createThumbnailSvg(pieces: readonly PlacedShape[]): string {
  const bounds = getLayoutBounds(pieces);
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

  const paths = pieces.map((piece) => {
    const pieceToThumbnail = composeAffine(getPieceToWorld(piece), worldToThumbnail);
    const toleranceMm = SIMPLIFICATION_TOLERANCE_PX / pxPerMm;
    const polygon = simplify(flattenOutline(piece.outline).slice(), toleranceMm);
    const points = polygon.map((point) => applyAffine(pieceToThumbnail, point));
    return `<path d="${formatPathData(points, true)}"/>`;
  });

  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}" viewBox="0 0 ${widthPx} ${heightPx}">`,
    `<g fill="${FILL_COLOR}" stroke="${STROKE_COLOR}" stroke-width="${STROKE_WIDTH_PX}" stroke-linejoin="round">`,
    ...paths,
    '</g>',
    '</svg>',
  ].join('\n');
}
