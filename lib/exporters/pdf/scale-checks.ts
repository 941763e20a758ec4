import { toMillimeters } from '@/lib/units/convert';
import type { Point, Size } from '@/types/geometry';

import { drawText } from './draw-text';
import type { EmbeddedFont } from './embedded-font';
import { constructPath, constructRectangle, strokePath } from './operators';
import { FINE_STROKE, MUTED_COLOR } from './page-styles';

const TEST_SQUARES = [
  { label: '50 mm', sideMm: 50, offsetMm: 0 },
  { label: '2 in', sideMm: toMillimeters(2, 'in'), offsetMm: 55 },
];
const TEST_SQUARE_STROKE_WIDTH_MM = 0.3;

export const TEST_SQUARES_SIZE_MM: Size = {
  width: TEST_SQUARES[1].offsetMm + TEST_SQUARES[1].sideMm,
  height: TEST_SQUARES[1].sideMm,
};

const METRIC_RULER = { unit: 'cm', unitMm: 10, unitCount: 10, ticksPerUnit: 2 };
const INCH_RULER = { unit: 'in', unitMm: toMillimeters(1, 'in'), unitCount: 2, ticksPerUnit: 4 };
const MAJOR_TICK_MM = 3;
const MINOR_TICK_MM = 1.5;
const RULER_FONT_SIZE_MM = 2.4;

/** The room that the last number of a ruler and its unit take beyond the last tick. */
const RULER_LABEL_WIDTH_MM = 6;

export function drawTestSquares(font: EmbeddedFont, topLeft: Point, strokeWidthFactor = 1): string {
  const stroke = { ...FINE_STROKE, widthMm: TEST_SQUARE_STROKE_WIDTH_MM * strokeWidthFactor };
  const squares = TEST_SQUARES.map(({ label, sideMm, offsetMm }) => {
    const minX = topLeft.x + offsetMm;
    const square = { minX, minY: topLeft.y, maxX: minX + sideMm, maxY: topLeft.y + sideMm };
    const x = minX + sideMm / 2;
    const y = topLeft.y + TEST_SQUARES_SIZE_MM.height / 2;
    const captionStyle = { fontSizeMm: 3, align: 'center', color: MUTED_COLOR } as const;
    return (
      strokePath(constructRectangle(square), stroke) +
      drawText(font, label, { x, y }, { fontSizeMm: 6.5, align: 'center' }) +
      drawText(font, 'test square', { x, y: y + 5.5 }, captionStyle)
    );
  });
  return squares.join('');
}

function drawRuler(font: EmbeddedFont, ruler: typeof METRIC_RULER, { x, y }: Point): string {
  const { unit, unitMm, unitCount, ticksPerUnit } = ruler;
  const ticks = Array.from({ length: unitCount * ticksPerUnit + 1 }, (_, index) => {
    const top = { x: x + (index * unitMm) / ticksPerUnit, y };
    const lengthMm = index % ticksPerUnit === 0 ? MAJOR_TICK_MM : MINOR_TICK_MM;
    return constructPath([top, { x: top.x, y: y + lengthMm }]);
  });
  const numbers = Array.from({ length: unitCount + 1 }, (_, index) => {
    const label = index === unitCount ? `${index} ${unit}` : String(index);
    const anchor = { x: x + index * unitMm + 0.7, y: y + MAJOR_TICK_MM };
    return drawText(font, label, anchor, { fontSizeMm: RULER_FONT_SIZE_MM });
  });
  const end = { x: x + unitCount * unitMm, y };
  return (
    strokePath(constructPath([{ x, y }, end]) + ticks.join(''), FINE_STROKE) + numbers.join('')
  );
}

/** Draws a centimetre ruler from `minX` and an inch ruler up to `maxX`, both hanging from `y`. */
export function drawRulers(font: EmbeddedFont, minX: number, maxX: number, y: number): string {
  const inchRulerX = maxX - RULER_LABEL_WIDTH_MM - INCH_RULER.unitCount * INCH_RULER.unitMm;
  return (
    drawRuler(font, METRIC_RULER, { x: minX, y }) +
    drawRuler(font, INCH_RULER, { x: inchRulerX, y })
  );
}
