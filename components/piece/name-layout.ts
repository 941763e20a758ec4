import { MIN_NAME_SCALE } from '@/lib/piece/display-detail';
import { layOutLegibleName, type PieceText } from '@/lib/piece/text-layout';
import type { PieceShape } from '@/types/piece';

/** Smaller text cannot be read, in points. */
export const MIN_FONT_SIZE = 6.5;

/** In points. A name is smaller where its piece is narrow, and truncated at `MIN_FONT_SIZE`. */
const NAME_FONT_SIZE = 12;

/** Returns null if no name is legible at `scale`, which is in view points per millimetre. */
export function layOutDisplayName(
  name: string,
  shape: PieceShape,
  scale: number,
  rotationDeg?: number,
): PieceText | null {
  if (scale < MIN_NAME_SCALE) return null;
  const fontSizes = { minFontSizeMm: MIN_FONT_SIZE / scale, maxFontSizeMm: NAME_FONT_SIZE / scale };
  return layOutLegibleName(name, shape, fontSizes, rotationDeg);
}
