import { clamp } from '@/lib/geometry/scalar';

import { type Color, getDotProduct, getRgbDistance, scaleColor, subtractColors } from './color';
import type { ColorModel } from './color-model';

/** The walls of a cut shade the background in it down to this share of its brightness. */
const MIN_SHADOW_GAIN = 0.58;
const NOISE_LEVEL = 5;

export interface ColorTolerance {
  /** How much of the piece's colour the blur may have mixed in. */
  maxPieceShare: number;
  /** The error that may remain, as a share of the edge's contrast. */
  maxErrorShare: number;
}

/** Tells whether `color` can be the background as seen through a small cut, unlike most inks. */
export function isBackgroundColor(
  { piece, background, contrast }: Pick<ColorModel, 'piece' | 'background' | 'contrast'>,
  color: Color,
  { maxPieceShare, maxErrorShare }: ColorTolerance,
): boolean {
  return [0, maxPieceShare / 2, maxPieceShare].some((pieceShare) => {
    const remainder = subtractColors(color, scaleColor(piece, pieceShare));
    const expected = scaleColor(background, 1 - pieceShare);
    const gain = getDotProduct(remainder, expected) / (getDotProduct(expected, expected) || 1);
    const shaded = scaleColor(expected, clamp(gain, MIN_SHADOW_GAIN, 1));
    return getRgbDistance(remainder, shaded) <= NOISE_LEVEL + maxErrorShare * contrast;
  });
}
