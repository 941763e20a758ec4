import { getDotProduct, scaleVector, subtractVectors } from '@/lib/camera/vector3';
import { clamp } from '@/lib/geometry/scalar';

import type { Color } from './color';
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
  const squaredBackground = getDotProduct(background, background) || 1;
  const maxSquaredError = (NOISE_LEVEL + maxErrorShare * contrast) ** 2;
  return [0, maxPieceShare / 2, maxPieceShare].some((pieceShare) => {
    const remainder = subtractVectors(color, scaleVector(piece, pieceShare));
    const product = getDotProduct(remainder, background);
    const gain = clamp(
      product / squaredBackground,
      MIN_SHADOW_GAIN * (1 - pieceShare),
      1 - pieceShare,
    );
    const squaredError =
      getDotProduct(remainder, remainder) + gain * (gain * squaredBackground - 2 * product);
    return squaredError <= maxSquaredError;
  });
}
