import { offsetPoint } from '@/lib/geometry/point';
import { clamp } from '@/lib/geometry/scalar';
import type { Point } from '@/types/geometry';
import type { Mark, PieceShape } from '@/types/piece';

import { getNamePosition } from './name-position';
import { CAP_HEIGHT_EM, estimateTextWidthEm, LABEL_FONT_SIZE_MM } from './text-metrics';

/** About 6 pt: a name that would need smaller type overflows its space instead. */
const MIN_NAME_FONT_SIZE_MM = 2;
const MAX_NAME_FONT_SIZE_MM = 14;

/** The total space kept clear at the two ends of a name. */
const NAME_PADDING_EM = 1;

/** One line of text on a piece, at true scale. */
export interface PieceText {
  text: string;
  /** The midpoint of the baseline. */
  anchor: Point;
  angleDeg: number;
  fontSizeMm: number;
}

/** Fits `name` into the clearest part of `shape`, in the shape's frame. */
export function layOutName(name: string, shape: PieceShape): PieceText {
  const position = getNamePosition(shape);
  const { angleDeg, radiusMm, widthMm } = position;
  const fittingSizeMm = Math.min(radiusMm, widthMm / (estimateTextWidthEm(name) + NAME_PADDING_EM));
  const fontSizeMm = clamp(fittingSizeMm, MIN_NAME_FONT_SIZE_MM, MAX_NAME_FONT_SIZE_MM);
  const anchor = offsetPoint(position, angleDeg + 90, (fontSizeMm * CAP_HEIGHT_EM) / 2);
  return { text: name, anchor, angleDeg, fontSizeMm };
}

export function layOutLabel({ text, x, y, angleDeg }: Mark): PieceText {
  return { text: text ?? '', anchor: { x, y }, angleDeg, fontSizeMm: LABEL_FONT_SIZE_MM };
}
