import { findOutlineViolation } from '@/lib/piece/validate';
import type { Point } from '@/types/geometry';
import type { PieceImage, PieceShape } from '@/types/piece';

// Saving and restoring enforce the same limits, so the backup of any project can be restored.

export const MAX_PIECE_COUNT = 500;

/** Two bytes per pixel at `MAX_IMAGE_SIDE_PX`; a photo takes a fraction of one. */
export const MAX_IMAGE_BYTES = 32_000_000;

export const MAX_PROJECT_IMAGE_BYTES = 1_000_000_000;

/** Per piece, as JSON: about 30,000 points. */
const MAX_GEOMETRY_BYTES = 1_990_000;

/** Holds `MAX_PROJECT_IMAGE_BYTES` and `MAX_PIECE_COUNT` pieces of `MAX_GEOMETRY_BYTES`. */
export const MAX_BACKUP_BYTES = 2_000_000_000;

/** Far beyond any pattern piece. The cost of flattening a curve grows with its size. */
const MAX_LOCAL_COORDINATE_MM = 100_000;

interface PieceGeometry extends Omit<PieceShape, 'image'> {
  image: Pick<PieceImage, 'clipPolygon'> | null;
}

function isInRange({ x, y }: Point): boolean {
  return Math.abs(x) <= MAX_LOCAL_COORDINATE_MM && Math.abs(y) <= MAX_LOCAL_COORDINATE_MM;
}

/** Returns the message for centred geometry that cannot be saved or restored, or null. */
export function findGeometryError({ outline, lines, marks, image }: PieceGeometry): string | null {
  const pointLists: (readonly Point[])[] = [outline, marks, ...lines.map((line) => line.points)];
  if (!pointLists.every((points) => points.every(isInRange))) {
    return 'This piece is too large to save. Check its size.';
  }
  const json = JSON.stringify([outline, lines, marks, image?.clipPolygon]);
  if (new TextEncoder().encode(json).length > MAX_GEOMETRY_BYTES) {
    return 'This piece has too many points to save';
  }
  return findOutlineViolation(outline)?.message ?? null;
}
