import { MIN_OUTLINE_POINT_COUNT } from '@/constants/limits';
import { composeAffine, createScaling, createTranslation } from '@/lib/geometry/affine';
import { getDistance } from '@/lib/geometry/point';
import { getOutlineCentroid, measureOutline } from '@/lib/piece/measure';
import { transformShape } from '@/lib/piece/transform';
import { UserFacingError } from '@/lib/user-facing-error';
import type { Point } from '@/types/geometry';
import type { PieceContent, PieceShape } from '@/types/piece';

/** Over less, half a millimetre of reading error is worse than the AR scale that it corrects. */
const MIN_REFERENCE_LENGTH_MM = 40;

/** Limits of the longer side of a piece. A result beyond them comes from mistyped units. */
const MIN_PIECE_LENGTH_MM = 10;
const MAX_PIECE_LENGTH_MM = 5000;

/** Returns the longer side of the outline's bounds, or null if it is not a polygon yet. */
function getPieceLengthMm({ outline }: PieceShape): number | null {
  if (outline.length < MIN_OUTLINE_POINT_COUNT) return null;
  const { widthMm, heightMm } = measureOutline(outline);
  return Math.max(widthMm, heightMm);
}

/** On a small piece, half of its length is enough. */
function getMinReferenceLengthMm(shape: PieceShape): number {
  return Math.min(MIN_REFERENCE_LENGTH_MM, (getPieceLengthMm(shape) ?? Infinity) / 2);
}

function assertScaledSize(shape: PieceShape, factor: number): void {
  if (!(factor > 0)) throw new UserFacingError('Enter a length greater than zero');
  const lengthMm = getPieceLengthMm(shape);
  if (lengthMm === null) return;
  if (factor * lengthMm > MAX_PIECE_LENGTH_MM) {
    throw new UserFacingError('That would make the piece over 5 m (16 ft) long. Check the units.');
  }
  if (factor * lengthMm < MIN_PIECE_LENGTH_MM) {
    throw new UserFacingError('That would make the piece under 1 cm (⅜ in) long. Check the units.');
  }
}

export function scaleAboutCentroid<Shape extends PieceShape>(shape: Shape, factor: number): Shape {
  assertScaledSize(shape, factor);
  const { x, y } = getOutlineCentroid(shape.outline);
  return transformShape(
    shape,
    composeAffine(createTranslation(-x, -y), createScaling(factor), createTranslation(x, y)),
  );
}

/** Scales `content` so that `first` and `second` are `measuredMm` apart in a straight line. */
export function correctSize<Content extends PieceContent>(
  content: Content,
  first: Point,
  second: Point,
  measuredMm: number,
): Content {
  const currentMm = getDistance(first, second);
  if (currentMm <= getMinReferenceLengthMm(content)) {
    throw new UserFacingError(
      'Those points are too close together. Choose two that are far apart.',
    );
  }
  const scaled = scaleAboutCentroid(content, measuredMm / currentMm);
  return { ...scaled, scaleSource: 'measured_length', gridPitchMm: null };
}

/** Rescales a piece that was measured on a cutting mat for another size of square. */
export function changeGridPitch<Content extends PieceContent>(
  content: Content,
  gridPitchMm: number,
): Content {
  if (content.gridPitchMm === null) {
    throw new UserFacingError('This piece’s size did not come from a cutting mat');
  }
  if (content.gridPitchMm === gridPitchMm) return content;
  return { ...scaleAboutCentroid(content, gridPitchMm / content.gridPitchMm), gridPitchMm };
}
