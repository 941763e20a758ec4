import { normalizeDegrees } from '@/lib/geometry/angle';
import { offsetPoint } from '@/lib/geometry/point';
import type { Point } from '@/types/geometry';
import type { Mark, PieceShape } from '@/types/piece';

import {
  getNamePosition,
  type NameBaseline,
  type NamePosition,
  toReadableAngle,
} from './name-position';
import { CAP_HEIGHT_EM, estimateTextWidthEm, LABEL_FONT_SIZE_MM } from './text-metrics';

/** About 6 pt: a name that would need smaller type overflows its space instead. */
const MIN_NAME_FONT_SIZE_MM = 2;
const MAX_NAME_FONT_SIZE_MM = 14;

/** The total space kept clear at the two ends of a name. */
const NAME_PADDING_EM = 1;

/** A name leaves the x axis only if that makes it this many times larger. */
const MIN_LENGTHWISE_GAIN = 1.5;

/** Fewer characters before an ellipsis do not identify a piece. */
const MIN_TRUNCATED_LENGTH = 4;

/** One line of text on a piece, at true scale. */
export interface PieceText {
  text: string;
  /** The midpoint of the baseline. */
  anchor: Point;
  angleDeg: number;
  fontSizeMm: number;
  /** For a name, the clear length of its baseline, which a longer transliteration may fill. */
  clearWidthMm?: number;
}

/** Selects the baseline for `name`, with the largest font size up to `maxFontSizeMm` that it holds. */
function fitBaseline(
  name: string,
  position: NamePosition,
  maxFontSizeMm: number,
): NameBaseline & { fontSizeMm: number } {
  const widthEm = estimateTextWidthEm(name) + NAME_PADDING_EM;
  const [horizontal, lengthwise] = [position.horizontal, position.lengthwise].map((baseline) => ({
    ...baseline,
    fontSizeMm: Math.min(maxFontSizeMm, position.radiusMm, baseline.widthMm / widthEm),
  }));
  return lengthwise.fontSizeMm > horizontal.fontSizeMm * MIN_LENGTHWISE_GAIN
    ? lengthwise
    : horizontal;
}

function centerText(
  { text, angleDeg, fontSizeMm }: Omit<PieceText, 'anchor'>,
  center: Point,
  rotationDeg: number,
): PieceText {
  const readableDeg = normalizeDegrees(toReadableAngle(angleDeg + rotationDeg) - rotationDeg);
  const anchor = offsetPoint(center, readableDeg + 90, (fontSizeMm * CAP_HEIGHT_EM) / 2);
  return { text, anchor, angleDeg: readableDeg, fontSizeMm };
}

/**
 * Fits `name` into the clearest part of `shape`, in the shape's frame. The baseline is reversed if
 * the name would be upside down once the shape is turned by `rotationDeg`.
 */
export function layOutName(name: string, shape: PieceShape, rotationDeg = 0): PieceText {
  const position = getNamePosition(shape);
  const baseline = fitBaseline(name, position, MAX_NAME_FONT_SIZE_MM);
  const fontSizeMm = Math.max(baseline.fontSizeMm, MIN_NAME_FONT_SIZE_MM);
  const layout = centerText({ ...baseline, text: name, fontSizeMm }, position, rotationDeg);
  return { ...layout, clearWidthMm: baseline.widthMm - NAME_PADDING_EM * fontSizeMm };
}

/** Returns `name`, or its start with an ellipsis, within `maxWidthEm`. Null if too little fits. */
function truncateName(name: string, maxWidthEm: number): string | null {
  if (estimateTextWidthEm(name) <= maxWidthEm) return name;
  const keptCharacters: string[] = [];
  let widthEm = estimateTextWidthEm('…');
  for (const character of name) {
    widthEm += estimateTextWidthEm(character);
    if (widthEm > maxWidthEm) break;
    keptCharacters.push(character);
  }
  if (keptCharacters.length < MIN_TRUNCATED_LENGTH) return null;
  return `${keptCharacters.join('').trimEnd()}…`;
}

/**
 * Like `layOutName`, for the screen: a name that would be smaller than `minFontSizeMm` is truncated
 * at that size instead. Returns null if the shape has no room even for that.
 */
export function layOutLegibleName(
  name: string,
  shape: PieceShape,
  { minFontSizeMm, maxFontSizeMm }: { minFontSizeMm: number; maxFontSizeMm: number },
  rotationDeg = 0,
): PieceText | null {
  const position = getNamePosition(shape);
  if (minFontSizeMm > 2 * position.radiusMm) return null;
  const baseline = fitBaseline(name, position, maxFontSizeMm);
  const fontSizeMm = Math.max(baseline.fontSizeMm, minFontSizeMm);
  const text = truncateName(name, baseline.widthMm / fontSizeMm);
  if (text === null) return null;
  return centerText({ ...baseline, text, fontSizeMm }, position, rotationDeg);
}

export function layOutLabel({ text, x, y, angleDeg }: Mark): PieceText {
  return { text: text ?? '', anchor: { x, y }, angleDeg, fontSizeMm: LABEL_FONT_SIZE_MM };
}
