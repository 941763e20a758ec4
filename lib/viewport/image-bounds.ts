import { applyAffine } from '@/lib/geometry/affine';
import { getBounds, getBoundsCorners } from '@/lib/geometry/bounds';
import type { AffineMatrix, Bounds } from '@/types/geometry';

/** Returns the content bounds that an image covers under `imageToContent`. */
export function getImageBounds(
  { widthPx, heightPx }: { widthPx: number; heightPx: number },
  imageToContent: AffineMatrix,
): Bounds {
  const corners = getBoundsCorners({ minX: 0, minY: 0, maxX: widthPx, maxY: heightPx });
  return getBounds(corners.map((corner) => applyAffine(imageToContent, corner)));
}
