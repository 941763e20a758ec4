import { expandBounds, getBoundsCenter, getBoundsCorners } from '@/lib/geometry/bounds';
import { interpolatePoints, offsetPoint } from '@/lib/geometry/point';
import type { Bounds, Point } from '@/types/geometry';

import { TEXT_COLOR } from '../styles';
import { drawCenteredText, drawText } from './draw-text';
import type { EmbeddedFont } from './embedded-font';
import { applyOpacity } from './opacity';
import { constructCircle, constructPath, constructRectangle, strokePath } from './operators';
import { FINE_STROKE, GUIDE_STROKE, MUTED_COLOR, PALE_COLOR } from './page-styles';
import { HALF_OVERLAP_MM, type PagePlan, type Tile } from './plan-pages';
import { drawRulers } from './scale-checks';

// Printers leave up to 6.35 mm blank at each edge, so only the inner 3.6 mm of the margin is used.

/** Less than half of the overlap, so that both neighbours show the whole mark. */
const MARK_RADIUS_MM = 4;

const RULER_GAP_MM = 0.3;
const CAPTION_GAP_MM = 0.8;
const CAPTION_FONT_SIZE_MM = 2.8;
const MAX_TITLE_WIDTH_MM = 110;
const NEIGHBOR_LABEL_OFFSET_MM = 8.5;
const WATERMARK_FONT_SIZE_MM = 48;

/** Clockwise from the top, as the corners of a rectangle are. */
const SIDES = [
  { rowOffset: -1, columnOffset: 0, inwardDeg: 90 },
  { rowOffset: 0, columnOffset: 1, inwardDeg: 180 },
  { rowOffset: 1, columnOffset: 0, inwardDeg: 270 },
  { rowOffset: 0, columnOffset: -1, inwardDeg: 0 },
];

/** Returns the rectangle of a page along whose sides it joins its neighbours. */
export function getJoinFrame({ viewport }: PagePlan): Bounds {
  return expandBounds(viewport, -HALF_OVERLAP_MM);
}

function getSideMidpoints(frame: Bounds): Point[] {
  return getBoundsCorners(frame).map((corner, index, corners) =>
    interpolatePoints(corner, corners[(index + 1) % corners.length], 0.5),
  );
}

function getMarkTips(center: Point): Point[] {
  return SIDES.map(({ inwardDeg }) => offsetPoint(center, inwardDeg, MARK_RADIUS_MM));
}

function constructCross(center: Point): string {
  const [bottom, left, top, right] = getMarkTips(center);
  return constructPath([left, right]) + constructPath([top, bottom]);
}

/** Draws what every tile shares: the join lines, their alignment marks and the rulers. */
export function drawTileFrame(font: EmbeddedFont, plan: PagePlan): string {
  const frame = getJoinFrame(plan);
  const corners = getBoundsCorners(frame);
  const midpoints = getSideMidpoints(frame);
  const marks = [
    ...corners.map((corner) => constructCircle(corner, MARK_RADIUS_MM)),
    ...midpoints.map((midpoint) => constructPath(getMarkTips(midpoint), true)),
    ...[...corners, ...midpoints].map(constructCross),
  ];
  return (
    strokePath(constructRectangle(frame), GUIDE_STROKE) +
    strokePath(marks.join(''), FINE_STROKE) +
    drawRulers(font, frame.minX, frame.maxX, plan.viewport.maxY + RULER_GAP_MM)
  );
}

function findTile(plan: PagePlan, row: number, column: number): Tile | null {
  const { rowCount, columnCount, tiles } = plan;
  const isInGrid = row >= 0 && row < rowCount && column >= 0 && column < columnCount;
  return isInGrid ? tiles[row * columnCount + column] : null;
}

/** Names, beside each side's mark, the page that joins there. */
export function drawNeighborLabels(font: EmbeddedFont, plan: PagePlan, tile: Tile): string {
  const midpoints = getSideMidpoints(getJoinFrame(plan));
  const labels = SIDES.map(({ rowOffset, columnOffset, inwardDeg }, index) => {
    const neighbor = findTile(plan, tile.row + rowOffset, tile.column + columnOffset);
    if (!neighbor?.isPrinted) return '';
    const center = offsetPoint(midpoints[index], inwardDeg, NEIGHBOR_LABEL_OFFSET_MM);
    const style = { fontSizeMm: CAPTION_FONT_SIZE_MM, color: MUTED_COLOR };
    return drawCenteredText(font, neighbor.label, center, style);
  });
  return labels.join('');
}

/**
 * Draws the tile's label large and pale, for sorting pages on the floor. Over an image it is
 * translucent, so that it shows on any tone and hides no photographed marking.
 */
export function drawWatermark(
  font: EmbeddedFont,
  plan: PagePlan,
  tile: Tile,
  isOverImage: boolean,
): string {
  const color = isOverImage ? TEXT_COLOR : PALE_COLOR;
  const style = { fontSizeMm: WATERMARK_FONT_SIZE_MM, color };
  const content = drawCenteredText(font, tile.label, getBoundsCenter(plan.viewport), style);
  return isOverImage ? applyOpacity('watermark', content) : content;
}

/** Draws `title` and `pageLabel` at the two ends of the top margin. */
export function drawCaption(
  font: EmbeddedFont,
  plan: PagePlan,
  title: string,
  pageLabel: string,
): string {
  const { minX, maxX } = getJoinFrame(plan);
  const y = plan.viewport.minY - CAPTION_GAP_MM;
  const fontSizeMm = CAPTION_FONT_SIZE_MM;
  return (
    drawText(font, title, { x: minX, y }, { fontSizeMm, maxWidthMm: MAX_TITLE_WIDTH_MM }) +
    drawText(font, pageLabel, { x: maxX, y }, { fontSizeMm, align: 'right' })
  );
}
