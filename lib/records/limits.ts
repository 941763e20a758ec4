import { findOutlineViolation } from '@/lib/piece/validate';
import type { Point } from '@/types/geometry';
import type { PieceShape } from '@/types/piece';

// Saving and restoring enforce the same limits, so the backup of any project can be restored.

export const MAX_PIECE_COUNT = 500;

/** Twice the size of a JPEG of pure noise at `MAX_IMAGE_SIDE_PX`. */
export const MAX_IMAGE_BYTES = 32 * 1024 * 1024;

/** About 100,000 points. In UTF-8, at three bytes per character, it is below `MAX_IMAGE_BYTES`. */
const MAX_GEOMETRY_JSON_LENGTH = 6_000_000;

/** Far beyond any pattern piece. The cost of flattening a curve grows with its size. */
const MAX_LOCAL_COORDINATE_MM = 100_000;

type PieceGeometry = Omit<PieceShape, 'image'>;

function isInRange({ x, y }: Point): boolean {
  return Math.abs(x) <= MAX_LOCAL_COORDINATE_MM && Math.abs(y) <= MAX_LOCAL_COORDINATE_MM;
}

/** Returns the message for centred geometry that cannot be saved or restored, or null. */
export function findGeometryError({ outline, lines, marks }: PieceGeometry): string | null {
  const pointLists: (readonly Point[])[] = [outline, marks, ...lines.map((line) => line.points)];
  if (!pointLists.every((points) => points.every(isInRange))) {
    return 'This piece is too large to save. Check its size.';
  }
  if (JSON.stringify([outline, lines, marks]).length > MAX_GEOMETRY_JSON_LENGTH) {
    return 'This piece has too many points to save';
  }
  return findOutlineViolation(outline)?.message ?? null;
}
