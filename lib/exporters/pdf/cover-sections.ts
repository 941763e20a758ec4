import { getBoundsSize } from '@/lib/geometry/bounds';
import type { Bounds } from '@/types/geometry';

import { drawText, truncateText, wrapText } from './draw-text';
import type { EmbeddedFont } from './embedded-font';
import { constructPath, strokePath } from './operators';
import { ACCENT_COLOR, GUIDE_STROKE, MUTED_COLOR } from './page-styles';

/** The space above a section that its heading and rule take. */
export const HEADING_HEIGHT_MM = 9;

const BODY_FONT_SIZE_MM = 3;
const BODY_LINE_HEIGHT_MM = 4.1;
const STEP_TITLE_FONT_SIZE_MM = 3.8;
const STEP_SPACING_MM = 7.5;
const NUMBER_INDENT_MM = 5.5;

const LIST_ROW_HEIGHT_MM = 4.8;
const MIN_LIST_COLUMN_WIDTH_MM = 42;
const MAX_LIST_ROW_COUNT = 8;

/** A longer name would have to be set below 6 pt to fit its column. */
const MAX_LISTED_NAME_WIDTH_EM = 15;

const STEPS = [
  {
    title: 'Print at 100%',
    body: 'Choose “Actual size”, never “Fit to page”, and print on one side.',
  },
  {
    title: 'Measure a test square',
    body: 'Check both ways before you print the rest. Each page has a ruler too.',
  },
  {
    title: 'Join the pages',
    body: 'Trim one page on its grey line and match the marks on the next.',
  },
];

/** Draws a heading and a rule above `section`. */
export function drawHeading(font: EmbeddedFont, heading: string, section: Bounds): string {
  const start = { x: section.minX, y: section.minY - HEADING_HEIGHT_MM / 2 };
  const style = { fontSizeMm: BODY_FONT_SIZE_MM, color: ACCENT_COLOR };
  return (
    drawText(font, heading, { x: start.x, y: start.y - 2 }, style) +
    strokePath(constructPath([start, { x: section.maxX, y: start.y }]), GUIDE_STROKE)
  );
}

export function drawInstructions(font: EmbeddedFont, section: Bounds): string {
  const x = section.minX + NUMBER_INDENT_MM;
  const titleStyle = { fontSizeMm: STEP_TITLE_FONT_SIZE_MM };
  const numberStyle = { ...titleStyle, color: ACCENT_COLOR };
  const bodyStyle = { fontSizeMm: BODY_FONT_SIZE_MM, color: MUTED_COLOR };
  let y = section.minY + BODY_FONT_SIZE_MM;
  let content = '';
  for (const [index, { title, body }] of STEPS.entries()) {
    content += drawText(font, String(index + 1), { x: section.minX, y }, numberStyle);
    content += drawText(font, title, { x, y }, titleStyle);
    y += 0.5;
    for (const line of wrapText(font, body, (section.maxX - x) / BODY_FONT_SIZE_MM)) {
      y += BODY_LINE_HEIGHT_MM;
      content += drawText(font, line, { x, y }, bodyStyle);
    }
    y += STEP_SPACING_MM;
  }
  return content;
}

function getListGrid(
  pieceCount: number,
  widthMm: number,
): { rowCount: number; columnCount: number } {
  const columnCount = Math.floor(widthMm / MIN_LIST_COLUMN_WIDTH_MM);
  return {
    columnCount,
    rowCount: Math.min(MAX_LIST_ROW_COUNT, Math.ceil(pieceCount / columnCount)),
  };
}

export function getPieceListHeightMm(pieceCount: number, widthMm: number): number {
  return getListGrid(pieceCount, widthMm).rowCount * LIST_ROW_HEIGHT_MM;
}

/** Lists `names` by their numbers on the map. The last entry counts any that do not fit. */
export function drawPieceList(
  font: EmbeddedFont,
  names: readonly string[],
  section: Bounds,
): string {
  const { width } = getBoundsSize(section);
  const { rowCount, columnCount } = getListGrid(names.length, width);
  const capacity = rowCount * columnCount;
  const entries = names
    .slice(0, capacity)
    .map((name, index) => ({ number: String(index + 1), name }));
  if (names.length > capacity) {
    entries[capacity - 1] = { number: '', name: `and ${names.length - capacity + 1} more` };
  }

  const columnWidthMm = width / columnCount;
  const numberStyle = { fontSizeMm: BODY_FONT_SIZE_MM, color: ACCENT_COLOR };
  const nameStyle = {
    fontSizeMm: BODY_FONT_SIZE_MM,
    maxWidthMm: columnWidthMm - 1.5 * NUMBER_INDENT_MM,
  };
  const rows = entries.map(({ number, name }, index) => {
    const x = section.minX + Math.floor(index / rowCount) * columnWidthMm;
    const y = section.minY + BODY_FONT_SIZE_MM + (index % rowCount) * LIST_ROW_HEIGHT_MM;
    return (
      drawText(font, number, { x, y }, numberStyle) +
      drawText(
        font,
        truncateText(font, name, MAX_LISTED_NAME_WIDTH_EM),
        { x: x + NUMBER_INDENT_MM, y },
        nameStyle,
      )
    );
  });
  return rows.join('');
}
