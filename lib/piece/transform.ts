import { applyAffine, composeAffine, getDeterminant } from '@/lib/geometry/affine';
import { normalizeDegrees } from '@/lib/geometry/angle';
import { getDirectionDeg, offsetPoint } from '@/lib/geometry/point';
import type { AffineMatrix, PathPoint } from '@/types/geometry';
import type { Mark, PieceShape } from '@/types/piece';

export function transformPath(points: readonly PathPoint[], matrix: AffineMatrix): PathPoint[] {
  // Calling `applyAffine` would allocate every point twice.
  const [a, b, c, d, e, f] = matrix;
  return points.map((point) => {
    const x = a * point.x + c * point.y + e;
    const y = b * point.x + d * point.y + f;
    return point.isCurve ? { x, y, isCurve: true } : { x, y };
  });
}

function transformMark(mark: Mark, matrix: AffineMatrix): Mark {
  const position = applyAffine(matrix, mark);
  const directionPoint = applyAffine(matrix, offsetPoint(mark, mark.angleDeg, 1));
  // Text is never mirrored, so a reflected label runs the other way along its baseline.
  const reversalDeg = mark.kind === 'label' && getDeterminant(matrix) < 0 ? 180 : 0;
  const angleDeg = normalizeDegrees(getDirectionDeg(position, directionPoint) + reversalDeg);
  return { ...mark, ...position, angleDeg };
}

/** Applies `matrix` to the outline, lines, marks and image together. */
export function transformShape<Shape extends PieceShape>(
  shape: Shape,
  matrix: AffineMatrix,
): Shape {
  const { outline, lines, marks, image } = shape;
  return {
    ...shape,
    outline: transformPath(outline, matrix),
    lines: lines.map((line) => ({ ...line, points: transformPath(line.points, matrix) })),
    marks: marks.map((mark) => transformMark(mark, matrix)),
    image: image && { ...image, imageToPiece: composeAffine(image.imageToPiece, matrix) },
  };
}
