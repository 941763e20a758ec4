import { normalizeDegrees } from '@/lib/geometry/angle';
import { offsetPoint } from '@/lib/geometry/point';
import { clamp } from '@/lib/geometry/scalar';
import type { Point } from '@/types/geometry';
import type { Mark, PieceShape } from '@/types/piece';

import { getNamePosition, toReadableAngle } from './name-position';
import { CAP_HEIGHT_EM, estimateTextWidthEm, LABEL_FONT_SIZE_MM } from './text-metrics';

/** About 6 pt: a name that would need smaller type overflows its space instead. */
const MIN_NAME_FONT_SIZE_MM = 2;
export const MAX_NAME_FONT_SIZE_MM = 14;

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

/**
 * Fits `name` into the clearest part of `shape`, in the shape's frame. The baseline is reversed if
 * the name would be upside down once the shape is turned by `rotationDeg`.
 */
export function layOutName(
  name: string,
  shape: PieceShape,
  maxFontSizeMm = MAX_NAME_FONT_SIZE_MM,
  rotationDeg = 0,
): PieceText {
  const position = getNamePosition(shape);
  const { radiusMm, widthMm } = position;
  const angleDeg = normalizeDegrees(toReadableAngle(position.angleDeg + rotationDeg) - rotationDeg);
  const fittingSizeMm = Math.min(radiusMm, widthMm / (estimateTextWidthEm(name) + NAME_PADDING_EM));
  const fontSizeMm = clamp(fittingSizeMm, MIN_NAME_FONT_SIZE_MM, maxFontSizeMm);
  const anchor = offsetPoint(position, angleDeg + 90, (fontSizeMm * CAP_HEIGHT_EM) / 2);
  return { text: name, anchor, angleDeg, fontSizeMm };
}

export function layOutLabel({ text, x, y, angleDeg }: Mark): PieceText {
  return { text: text ?? '', anchor: { x, y }, angleDeg, fontSizeMm: LABEL_FONT_SIZE_MM };
}
