import { PDFHexString } from 'pdf-lib/cjs';

import { createRotation } from '@/lib/geometry/affine';
import { offsetPoint } from '@/lib/geometry/point';
import { CAP_HEIGHT_EM } from '@/lib/piece/text-metrics';
import type { Point } from '@/types/geometry';

import { formatMatrix, formatNumber } from '../format-number';
import { TEXT_COLOR } from '../styles';
import type { EmbeddedFont } from './embedded-font';
import { formatColor } from './operators';

const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

interface TextStyle {
  fontSizeMm: number;
  color?: string;
  /** Which part of the baseline lies at the anchor. */
  align?: keyof typeof ALIGNMENT_FRACTIONS;
  angleDeg?: number;
  /** Wider text is set in smaller type. */
  maxWidthMm?: number;
}

export function drawText(
  font: EmbeddedFont,
  text: string,
  anchor: Point,
  style: TextStyle,
): string {
  const { color = TEXT_COLOR, align = 'left', angleDeg = 0, maxWidthMm = Infinity } = style;
  const drawableText = font.toDrawableText(text);
  const { glyphIds, widthEm } = font.encodeText(drawableText);
  if (widthEm === 0) return '';

  const fontSizeMm = Math.min(style.fontSizeMm, maxWidthMm / widthEm);
  const start = offsetPoint(anchor, angleDeg, -widthEm * fontSizeMm * ALIGNMENT_FRACTIONS[align]);
  const [cosine, sine] = createRotation(angleDeg);
  // Glyphs have y up, so the text matrix also reflects.
  const matrix = formatMatrix([cosine, sine, sine, -cosine, start.x, start.y]);
  const content = `BT ${formatColor(color)} rg /font ${formatNumber(fontSizeMm)} Tf ${matrix} Tm <${glyphIds}> Tj ET\n`;
  if (drawableText === text) return content;
  // Search and copy give the text as typed, not its transliteration.
  return `/Span << /ActualText ${PDFHexString.fromText(text).toString()} >> BDC\n${content}EMC\n`;
}

/** Draws horizontal `text` with the middle of its capitals at `center`. */
export function drawCenteredText(
  font: EmbeddedFont,
  text: string,
  center: Point,
  style: TextStyle,
): string {
  const anchor = { x: center.x, y: center.y + (style.fontSizeMm * CAP_HEIGHT_EM) / 2 };
  return drawText(font, text, anchor, { ...style, align: 'center' });
}

/** Returns `text`, cut short with an ellipsis if it is wider than `maxWidthEm`. */
export function truncateText(font: EmbeddedFont, text: string, maxWidthEm: number): string {
  let prefix = '';
  let widthEm = 0;
  for (const character of font.toDrawableText(text)) {
    widthEm += font.encodeText(character).widthEm;
    if (widthEm > maxWidthEm) return `${prefix.trimEnd()}…`;
    prefix += character;
  }
  return text;
}

/** Breaks `text` at spaces into lines of at most `maxWidthEm`. */
export function wrapText(font: EmbeddedFont, text: string, maxWidthEm: number): string[] {
  const [firstWord, ...otherWords] = text.split(' ');
  const lines = [firstWord];
  for (const word of otherWords) {
    const longerLine = `${lines[lines.length - 1]} ${word}`;
    if (font.encodeText(longerLine).widthEm > maxWidthEm) lines.push(word);
    else lines[lines.length - 1] = longerLine;
  }
  return lines;
}
