import { invertAffine } from '@/lib/geometry/affine';
import { memoizeByIdentity } from '@/lib/memoize';
import type { Point } from '@/types/geometry';
import type { PieceImage, PieceShape } from '@/types/piece';

import { approximatePath } from './approximate-path';
import { transformPath } from './transform';

/** Less than half the width of the seam line that is drawn along the clip. */
const CLIP_TOLERANCE_MM = 0.15;

/** Returns `image.clipPolygon` in the frame of the image's piece, in millimetres. */
export const getImageClip = memoizeByIdentity(
  ({ clipPolygon, imageToPiece }: PieceImage): Point[] | null =>
    clipPolygon && transformPath(clipPolygon, imageToPiece),
);

/**
 * Returns the image of `shape`, clipped to its outline unless it already has a clip. `trimPolygon`
 * can reduce that polygon, in millimetres.
 */
export function clipImageToOutline(
  { image, outline }: PieceShape,
  trimPolygon?: (polygon: readonly Point[]) => Point[],
): PieceImage | null {
  if (!image || (image.clipPolygon && !trimPolygon)) return image;
  const polygon = getImageClip(image) ?? approximatePath(outline, true, CLIP_TOLERANCE_MM);
  const corners = (trimPolygon?.(polygon) ?? polygon).map(({ x, y }) => ({ x, y }));
  return { ...image, clipPolygon: transformPath(corners, invertAffine(image.imageToPiece)) };
}
